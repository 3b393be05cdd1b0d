import { readdirSync } from 'node:fs';

import { LIVE_ENDPOINTS } from '../../src/api/endpoints';
import { createGeocoder } from '../../src/api/geocoder';
import { DEFAULT_REQUEST_POLICY, createHttpClient } from '../../src/api/http-client';
import { searchAddresses, searchAddressesNear } from '../../src/use-cases/search/search-addresses';
import { getDataPath, readDataJson } from './data-directory';

const recordings = readdirSync(getDataPath('recorded', 'geosearch'))
  .filter((fileName) => !fileName.startsWith('_'))
  .map((fileName) => readDataJson('recorded', 'geosearch', fileName));

/** Responds to every request with the recorded body. */
function createReplayGeocoder({ body }) {
  const http = createHttpClient(async () => new Response(JSON.stringify(body)));
  return createGeocoder({ http, endpoints: LIVE_ENDPOINTS, policy: DEFAULT_REQUEST_POLICY });
}

function searchRecordedText(text) {
  return searchAddresses(
    createReplayGeocoder(recordings.find(({ request }) => request.query.text === text)),
    text,
  );
}

test('every recorded feature is read with its BBL', async () => {
  for (const recording of recordings) {
    const results = await createReplayGeocoder(recording).search('text');

    expect(results.map(({ bbl }) => bbl)).toEqual(
      recording.body.features.map(({ properties }) => properties.addendum.pad.bbl),
    );
  }
});

test('a recorded neighborhood is read without its borough', async () => {
  const results = await Promise.all(
    recordings.map((recording) => createReplayGeocoder(recording).search('text')),
  );

  expect(results.flat().map(({ neighborhood }) => neighborhood)).toEqual(
    expect.arrayContaining(['Park Slope', 'Bay Terrace']),
  );
});

test('the 106 recorded placeholder BINs are null', async () => {
  const results = await Promise.all(
    recordings.map((recording) => createReplayGeocoder(recording).search('text')),
  );

  expect(results.flat().filter(({ bin }) => bin === null)).toHaveLength(106);
});

test.each([
  ['1279 37 street brooklyn', ['3 1279 37th Street']],
  ['1279 First Avenue, Manhattan', ['1 1279 First Avenue']],
  ['100 Broadway, Manhattan', ['1 100 Broadway']],
  ['100 Broadway', ['3 100 Broadway', '1 100 Broadway']],
  ['1A Centre Street, Manhattan', ['1 1A Centre Street']],
  ['33-43 14th Street, Astoria, NY 11106', ['4 33-43 14th Street']],
  ['3343 14th St, Queens', ['4 33-43 14th Street']],
  ['250 Beach 15th Street, Queens', ['4 250 Beach 15th Street']],
  ['25 Bay Terrace, Staten Island, NY 10306', ['5 25 Bay Terrace']],
  ['350 5th Avenue, New York, NY 10118', ['1 350 5th Avenue']],
])('%s is verified as (borough code, label) %j', async (text, expected) => {
  const { status, places } = await searchRecordedText(text);

  expect([status, places.map(({ bbl, label }) => `${bbl[0]} ${label}`)]).toEqual(['exact', expected]);
});

test.each([
  '1279 zzqqxx street brooklyn',
  '99999 37 street brooklyn',
  '99999 Broadway, Queens',
  '1134 West Farms Rd, Brooklyn',
  '530 2nd Street, Brooklyn, NY 10001',
  '530 2nd Street, Manhattan',
  '3-11 Beach 32nd Street, Queens',
  'zzqx qqzz nowhere',
])('the wrong buildings returned for %s are not exact', async (text) => {
  expect((await searchRecordedText(text)).status).toMatch(/^(nearMiss|none)$/);
});

test('a pin offers each building once', async () => {
  const recording = recordings.find(({ request }) => request.query['point.lat'] === '40.7128');

  const { places } = await searchAddressesNear(createReplayGeocoder(recording), {
    lat: 40.7128,
    lon: -74.006,
  });

  expect(places[0].label).toBe('254 Broadway');
  expect(new Set(places.map(({ bbl, bin }) => `${bbl} ${bin}`)).size).toBe(places.length);
});
