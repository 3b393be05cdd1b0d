import { LIVE_ENDPOINTS, type Endpoints } from '../../src/api/endpoints';

/** Returns the endpoints of the fake city server at `baseUrl`. Each live host becomes a path segment. */
export function createLoopbackEndpoints(baseUrl: string): Endpoints {
  const toLoopbackUrl = (liveUrl: string) =>
    `${baseUrl.replace(/\/$/, '')}/${liveUrl.replace('https://', '')}`;
  return {
    cityPortal: toLoopbackUrl(LIVE_ENDPOINTS.cityPortal),
    statePortal: toLoopbackUrl(LIVE_ENDPOINTS.statePortal),
    geoSearch: toLoopbackUrl(LIVE_ENDPOINTS.geoSearch),
    rainfallFlood: toLoopbackUrl(LIVE_ENDPOINTS.rainfallFlood),
  };
}
