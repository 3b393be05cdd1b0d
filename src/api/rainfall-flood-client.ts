import { z } from 'zod';

import type { Coordinates } from '../domain/coordinates';
import type { Endpoints } from './endpoints';
import type { HttpClient, RequestPolicy } from './http-client';
import { RequestError } from './request-error';

const LAYER_NAMES = {
  moderate: 'Moderate_Flood_Map_Current_Sea_Levels',
  extreme: 'NYC_Stormwater_Flood_Map___Extreme_Flood_with_2080_Sea_Level_Rise',
};

export type RainfallScenario = keyof typeof LAYER_NAMES;

export interface RainfallFlooding {
  /** "shallow" is 4 inches to 1 foot, and "deep" is 1 foot or more. */
  depth: 'none' | 'shallow' | 'deep';
  /** The extreme layer also maps future high tides, which are not rainfall. */
  isInFutureHighTide: boolean;
}

export interface RainfallFloodClient {
  fetchFlooding(
    scenario: RainfallScenario,
    point: Coordinates,
    signal?: AbortSignal,
  ): Promise<RainfallFlooding>;
}

/** The model cuts buildings out of the flooded area, so a plain point test would miss most affected lots. */
const SEARCH_RADIUS_METERS = 30;

const responseSchema = z.object({
  features: z.array(z.object({ attributes: z.object({ Flooding_C: z.literal([1, 2, 3]) }) })),
});

export function createRainfallFloodClient(options: {
  http: HttpClient;
  endpoints: Endpoints;
  policy: RequestPolicy;
}): RainfallFloodClient {
  const { http, endpoints, policy } = options;
  return {
    async fetchFlooding(scenario, { lat, lon }, signal) {
      const { body } = await http.fetchJson({
        url: `${endpoints.rainfallFlood}/${LAYER_NAMES[scenario]}/FeatureServer/0/query`,
        query: {
          f: 'json',
          geometry: `${lon},${lat}`,
          geometryType: 'esriGeometryPoint',
          inSR: '4326',
          spatialRel: 'esriSpatialRelIntersects',
          distance: String(SEARCH_RADIUS_METERS),
          units: 'esriSRUnit_Meter',
          outFields: 'Flooding_C',
          returnGeometry: 'false',
        },
        signal,
        timeoutMs: policy.timeoutMs,
        retryDelaysMs: policy.retryDelaysMs,
      });
      // ArcGIS reports a failure as status 200 with an `error` body.
      const response = responseSchema.safeParse(body);
      if (!response.success) {
        throw new RequestError('malformed', `Rainfall layer "${scenario}" returned no readable features`);
      }
      const categories = new Set(response.data.features.map((feature) => feature.attributes.Flooding_C));
      const shallowOrNone = categories.has(1) ? 'shallow' : 'none';
      return { depth: categories.has(2) ? 'deep' : shallowOrNone, isInFutureHighTide: categories.has(3) };
    },
  };
}
