import { z } from 'zod';

import type { FakeCity } from '../../test/fakes/fake-city';
import { NAMED_FAULTS } from '../../test/fakes/faults';
import { TABLE_NAMES } from '../../test/fakes/tables';

const rowsSchema = z.object({
  tableName: z.enum(TABLE_NAMES),
  rows: z.array(z.record(z.string(), z.unknown())),
});
const faultRuleSchema = z.object({
  target: z.enum([...TABLE_NAMES, 'geocoder', 'rainfallFlood', 'all']),
  fault: z.union([z.enum(NAMED_FAULTS), z.object({ status: z.int().min(200).max(599) })]),
  count: z.int().positive().optional(),
});
const latencySchema = z.object({ latencyMs: z.number().nonnegative() });

/** Takes the request's JSON body and returns the response's. Throws when the body is invalid. */
type ControlRoute = (body: unknown) => unknown;

/** The routes by which the preview's frame and the end-to-end tests change the fake city. */
export function createControlRoutes(city: FakeCity): Record<string, ControlRoute> {
  return {
    'GET /control/status': () => ({
      sampleTableNames: city.sampleTableNames,
      featuredAddresses: city.featuredAddresses,
      now: city.now,
    }),
    'POST /control/rows': (body) => {
      const { tableName, rows } = rowsSchema.parse(body);
      return city.insertRows(tableName, rows);
    },
    'POST /control/faults': (body) => city.injectFault(faultRuleSchema.parse(body)),
    'POST /control/clear-faults': () => city.clearFaults(),
    'POST /control/latency': (body) => city.setLatencyMs(latencySchema.parse(body).latencyMs),
  };
}
