import { LIVE_ENDPOINTS, type Endpoints } from './endpoints';
import { createGeocoder, type Geocoder } from './geocoder';
import { createHttpClient, DEFAULT_REQUEST_POLICY, type RequestPolicy } from './http-client';
import { createPortalClient, type PortalClient } from './portal-client';
import { createRainfallFloodClient, type RainfallFloodClient } from './rainfall-flood-client';

export interface Clients {
  portal: PortalClient;
  geocoder: Geocoder;
  rainfallFlood: RainfallFloodClient;
}

export interface ClientOptions {
  fetch: typeof globalThis.fetch;
  endpoints?: Endpoints;
  policy?: RequestPolicy;
  appToken?: string;
}

export function createClients(options: ClientOptions): Clients {
  const { fetch, endpoints = LIVE_ENDPOINTS, policy = DEFAULT_REQUEST_POLICY, appToken } = options;
  const http = createHttpClient(fetch);
  return {
    portal: createPortalClient({ http, endpoints, policy, appToken }),
    geocoder: createGeocoder({ http, endpoints, policy }),
    rainfallFlood: createRainfallFloodClient({ http, endpoints, policy }),
  };
}
