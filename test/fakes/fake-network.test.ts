import { createFakeCity } from './fake-city';

const PLUTO_URL = 'https://data.cityofnewyork.us/resource/64uk-42ks.json';
const GEOCODER_URL = 'https://geosearch.planninglabs.nyc/v2/search?text=1+Main+Street';

let city;

beforeEach(async () => {
  city = await createFakeCity({ now: Date.UTC(2027, 0, 11), scale: 'empty' });
});
afterEach(async () => {
  jest.useRealTimers();
  await city.close();
});

test('logs each request with its target, status and size', async () => {
  await city.fetch(PLUTO_URL, { headers: { 'X-App-Token': 'token-1' } });

  expect(city.requests).toMatchObject([
    { url: PLUTO_URL, headers: { 'x-app-token': 'token-1' }, target: 'pluto', status: 200, byteCount: 2 },
  ]);
});

test('a fault leaves other targets alone', async () => {
  city.injectFault({ target: 'geocoder', fault: { status: 502 } });

  expect([(await city.fetch(GEOCODER_URL)).status, (await city.fetch(PLUTO_URL)).status]).toEqual([502, 200]);
});

test.each(['truncatedBody', 'malformedBody'])(
  'the fault %s has status 200 and no valid JSON',
  async (fault) => {
    city.injectFault({ target: 'pluto', fault });

    const response = await city.fetch(PLUTO_URL);

    expect(response.status).toBe(200);
    await expect(response.json()).rejects.toMatchObject({ name: 'SyntaxError' });
  },
);

test('the fault missingColumn is the error of a renamed column', async () => {
  city.injectFault({ target: 'pluto', fault: 'missingColumn' });

  expect((await (await city.fetch(PLUTO_URL)).json()).errorCode).toBe('query.soql.no-such-column');
});

test('requests fail while offline', async () => {
  city.setOffline(true);

  await expect(city.fetch(PLUTO_URL)).rejects.toThrow(TypeError);
});

test('a response waits for the latency', async () => {
  jest.useFakeTimers({ now: 0 });
  city.setLatencyMs(200);

  const response = city.fetch(PLUTO_URL);
  await jest.runAllTimersAsync();

  expect([(await response).status, Date.now()]).toEqual([200, 200]);
});

test('closing the city settles pending requests', async () => {
  const outcomes = Promise.allSettled([city.fetch(PLUTO_URL), city.fetch(GEOCODER_URL)]);

  await city.close();

  await expect(outcomes).resolves.toHaveLength(2);
});
