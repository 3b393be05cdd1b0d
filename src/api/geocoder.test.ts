import { LIVE_ENDPOINTS } from './endpoints';
import { createGeocoder } from './geocoder';
import { DEFAULT_REQUEST_POLICY, createHttpClient } from './http-client';

function createFeature(pad) {
  return {
    geometry: { coordinates: [-73.99, 40.69] },
    properties: {
      name: '9 ELM ROAD',
      housenumber: '9',
      street: 'ELM ROAD',
      postalcode: '11201',
      addendum: pad && { pad },
    },
  };
}

function createGeocoderWithResponse(body, status = 200) {
  const http = createHttpClient(async () => new Response(JSON.stringify(body), { status }));
  return createGeocoder({ http, endpoints: LIVE_ENDPOINTS, policy: DEFAULT_REQUEST_POLICY });
}

afterEach(() => jest.useRealTimers());

test('maps a feature to a result', async () => {
  const geocoder = createGeocoderWithResponse({
    features: [createFeature({ bbl: '3000120007', bin: '3000456' })],
  });

  expect(await geocoder.search('9 Elm Road')).toEqual([
    {
      bbl: '3000120007',
      bin: '3000456',
      name: '9 ELM ROAD',
      houseNumber: '9',
      street: 'ELM ROAD',
      zip: '11201',
      coordinates: { lat: 40.69, lon: -73.99 },
    },
  ]);
});

test('a placeholder BIN is null', async () => {
  const geocoder = createGeocoderWithResponse({
    features: [createFeature({ bbl: '3000120007', bin: '3000000' })],
  });

  expect(await geocoder.autocomplete('9 Elm')).toMatchObject([{ bin: null }]);
});

test('a feature without an addendum is no match', async () => {
  const geocoder = createGeocoderWithResponse({ features: [createFeature(undefined)] });

  expect(await geocoder.reverse({ lat: 40.69, lon: -73.99 })).toEqual([]);
});

test.each([{}, { features: [createFeature({ lot: '7' })] }])(
  'the body %j is an error, not an empty list',
  async (body) => {
    await expect(createGeocoderWithResponse(body).search('9 Elm Road')).rejects.toMatchObject({
      kind: 'malformed',
    });
  },
);

test('an outage is reported after less than two seconds of backoff', async () => {
  jest.useFakeTimers({ now: 0 });
  const errorPromise = createGeocoderWithResponse({}, 502)
    .search('9 Elm Road')
    .catch((error) => error);

  await jest.runAllTimersAsync();

  expect(await errorPromise).toMatchObject({ status: 502 });
  expect(Date.now()).toBeLessThan(2_000);
});
