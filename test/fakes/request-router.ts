import type { RequestTarget } from './faults';
import type { FakeRainfallFlood } from './flood/fake-rainfall-flood';
import type { FakeGeocoder } from './geocoder/fake-geocoder';
import { createMissingDatasetResponse, type FakePortal } from './portal/fake-portal';
import { createJsonResponse, type ServiceResponse } from './service-response';
import { TABLE_NAMES, TABLES } from './tables';

export interface FakeServices {
  portal: FakePortal;
  geocoder: FakeGeocoder;
  rainfallFlood: FakeRainfallFlood;
}

export interface Route {
  /** Null when no service has the URL. */
  target: RequestTarget | null;
  getResponse(): Promise<ServiceResponse>;
}

/** A portal's domain is the segment before `/resource`: the host of a live URL, or part of a loopback path. */
export function routeRequest(services: FakeServices, url: URL, headers: Record<string, string>): Route {
  const { host, pathname, searchParams } = url;

  const [, domain, datasetId] = /([^/]+)\/resource\/([^/]+)\.json$/.exec(host + pathname) ?? [];
  if (datasetId) {
    const tableName = TABLE_NAMES.find(
      (name) => TABLES[name].id === datasetId && TABLES[name].domain === domain,
    );
    return {
      target: tableName ?? null,
      getResponse: async () =>
        tableName
          ? services.portal.handleQuery(tableName, searchParams, headers['x-app-token'])
          : createMissingDatasetResponse(datasetId),
    };
  }

  const endpoint = (['search', 'autocomplete', 'reverse'] as const).find((name) =>
    pathname.endsWith(`/v2/${name}`),
  );
  if (endpoint) {
    return { target: 'geocoder', getResponse: () => services.geocoder.handleQuery(endpoint, searchParams) };
  }

  const [, serviceName] = /\/rest\/services\/([^/]+)\/FeatureServer\/0\/query$/.exec(pathname) ?? [];
  if (serviceName) {
    return {
      target: 'rainfallFlood',
      getResponse: async () => services.rainfallFlood.handleQuery(serviceName, searchParams),
    };
  }

  return {
    target: null,
    getResponse: async () => createJsonResponse(404, { error: true, message: 'Not found' }),
  };
}
