import { startFakeCityServer, type FakeCityServer } from '../../dev/portal/server';
import { shareSampleCity } from './test-environment';

/** Serves the sample city on loopback for the calling test file. */
export function serveSampleCity() {
  const getCity = shareSampleCity();
  let server: FakeCityServer;
  beforeAll(async () => {
    server = await startFakeCityServer(getCity(), { port: 0 });
  });
  afterAll(() => server.close());
  return { getCity, getServerUrl: () => server.url };
}
