import { LIVE_ENDPOINTS, type Endpoints } from '../../src/api/endpoints';

type Environment = Record<string, string | undefined>;

/** Returns the base URLs set in `env`. An unset variable defaults to the city's real service. */
export function readLiveEndpoints(env: Environment): Endpoints {
  return {
    cityPortal: env.CITY_PORTAL_URL ?? LIVE_ENDPOINTS.cityPortal,
    statePortal: env.STATE_PORTAL_URL ?? LIVE_ENDPOINTS.statePortal,
    geoSearch: env.GEOSEARCH_URL ?? LIVE_ENDPOINTS.geoSearch,
    rainfallFlood: env.RAINFALL_FLOOD_URL ?? LIVE_ENDPOINTS.rainfallFlood,
  };
}

export function readAppToken(env: Environment): string | undefined {
  return env.EXPO_PUBLIC_SOCRATA_APP_TOKEN || undefined;
}
