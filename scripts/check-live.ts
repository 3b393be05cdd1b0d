import { parseArgs } from 'node:util';

import { createClients } from '../src/api/create-clients';
import { parseBbl } from '../src/domain/bbl';
import { toCalendarDate } from '../src/domain/calendar';
import { createQueryRunner, type CheckResult } from './check-live/query-runner';
import { formatResultLine, formatSummary, hasFailed } from './check-live/result-text';
import { runChecks } from './check-live/run-checks';
import { resolveTarget } from './report/resolve-target';
import { CITY_OPTIONS, parseCityOptions } from './support/city-options';
import { readAppToken, readLiveEndpoints } from './support/live-endpoints';
import { runCommand } from './support/run-command';

/** 530 Parkside Avenue, Brooklyn, which has a registration, violations, 311 requests and court cases. */
const DEFAULT_BBL = '3050560014';
const DEFAULT_SLOW_THRESHOLD_MS = '5000';

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      bbl: { type: 'string' },
      address: { type: 'string' },
      'slow-ms': { type: 'string', default: DEFAULT_SLOW_THRESHOLD_MS },
      now: CITY_OPTIONS.now,
    },
  });
  const { now } = parseCityOptions(values);
  if (values.bbl !== undefined && values.address !== undefined)
    throw new Error('--bbl and --address exclude each other');
  if (values.bbl !== undefined && parseBbl(values.bbl) === null) {
    throw new Error(`--bbl must be a 10-digit BBL, received "${values.bbl}"`);
  }
  if (!/^\d+$/.test(values['slow-ms'])) {
    throw new Error(`--slow-ms must be a whole number, received "${values['slow-ms']}"`);
  }

  const clientOptions = {
    fetch,
    endpoints: readLiveEndpoints(process.env),
    appToken: readAppToken(process.env),
  };
  const { bbl } = await resolveTarget(
    createClients(clientOptions).geocoder,
    values.address ?? values.bbl ?? DEFAULT_BBL,
  );
  console.log(`Checking BBL ${bbl} on ${clientOptions.endpoints.cityPortal}\n`);

  const results: CheckResult[] = [];
  const runner = createQueryRunner({
    ...clientOptions,
    slowThresholdMs: Number(values['slow-ms']),
    onResult(result) {
      results.push(result);
      console.log(formatResultLine(result));
    },
  });
  await runChecks(runner, bbl, toCalendarDate(now));

  console.log(`\n${formatSummary(results)}`);
  if (results.some(hasFailed)) process.exitCode = 1;
});
