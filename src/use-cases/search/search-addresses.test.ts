import { createFakeCity } from '../../../test/fakes/fake-city';
import { TEST_POLICY } from '../../../test/support/request-policy';
import { LIVE_ENDPOINTS } from '../../api/endpoints';
import { createGeocoder } from '../../api/geocoder';
import { createHttpClient } from '../../api/http-client';
import { searchAddresses, searchAddressesNear } from './search-addresses';

const ADDRESSES = [
  ['103', 'JUNIPER AVENUE', '3000100001', '3000101', '11201'],
  ['103', 'JUNIPER AVENUE', '1000200002', '1000202', '10025'],
  ['333', 'THISTLE AVENUE', '3000300003', '3000303', '11216'],
  ['911', 'WEST LARCH AVENUE', '1000400004', '1000404', '10025'],
  ['915', 'WEST LARCH AVENUE', '1000400004', '1000404', '10025'],
  ['85-03', '56 AVENUE', '4000500005', '4000505', '11373'],
  ['7217', 'SORREL ROAD', '4000600006', '4000606', '11372'],
  ['1', 'CAPITOL SQUARE', '1000700007', '1000707', '10004'],
  ['20', 'ST ALDER PLACE', '1000800008', '1000808', '10463'],
  ['120', 'EAST 9 STREET', '1000900009', '1000909', '10003'],
];

let city;
let geocoder;

beforeAll(async () => {
  city = await createFakeCity({ now: Date.UTC(2027, 0, 11), scale: 'empty' });
  ADDRESSES.forEach(([houseNumber, street, bbl, bin, zip], index) =>
    city.addAddress({ houseNumber, street, bbl, bin, zip, lat: 40.7 + index * 0.001, lon: -73.95 }),
  );
  const policy = { ...TEST_POLICY, retryDelaysMs: [0] };
  geocoder = createGeocoder({ http: createHttpClient(city.fetch), endpoints: LIVE_ENDPOINTS, policy });
});

beforeEach(() => {
  city.clearFaults();
  city.requests.length = 0;
});

afterAll(() => city.close());

test('a complete address is verified in one request', async () => {
  expect(await searchAddresses(geocoder, '333 thistle ave')).toEqual({
    status: 'exact',
    places: [
      {
        kind: 'building',
        bbl: '3000300003',
        bin: '3000303',
        label: '333 Thistle Avenue',
        zip: '11216',
        coordinates: { lat: expect.closeTo(40.702), lon: -73.95 },
      },
    ],
  });
  expect(city.requests).toHaveLength(1);
});

test('an Ohio address is rejected without a request, although the city has its street', async () => {
  expect(await searchAddresses(geocoder, '1 Capitol Square, Columbus, OH 43215')).toEqual({
    status: 'outsideNyc',
  });
  expect(city.requests).toEqual([]);
});

test.each([
  [
    'the typed borough selects among equal addresses',
    '103 Juniper Avenue, Manhattan',
    '1000200002',
    '103 Juniper Avenue',
  ],
  [
    'the typed ZIP code selects among equal addresses',
    '103 Juniper Ave 11201',
    '3000100001',
    '103 Juniper Avenue',
  ],
  [
    'a wrong ZIP code does not override the borough',
    '333 Thistle Ave, Brooklyn 10025',
    '3000300003',
    '333 Thistle Avenue',
  ],
  [
    'a matching ZIP code outweighs its postal borough',
    '20 Saint Alder Pl, Bronx 10463',
    '1000800008',
    '20 St Alder Place',
  ],
  ['a Queens number matches with its hyphen', '85-03 56 Ave', '4000500005', '85-03 56th Avenue'],
  ['a Queens number matches without its hyphen', '8503 56 Ave', '4000500005', '85-03 56th Avenue'],
  ['the label gains a hyphen that the directory lacks', '7217 Sorrel Rd', '4000600006', '72-17 Sorrel Road'],
  ["a lot's first address keeps its label", '911 West Larch Avenue', '1000400004', '911 West Larch Avenue'],
  ["a lot's second address keeps its label", '915 West Larch Avenue', '1000400004', '915 West Larch Avenue'],
])('%s', async (_, text, bbl, label) => {
  expect(await searchAddresses(geocoder, text)).toMatchObject({ status: 'exact', places: [{ bbl, label }] });
});

test('without a borough, the address of each borough is listed', async () => {
  const { places } = await searchAddresses(geocoder, '103 Juniper Avenue');

  expect(places.map(({ bbl }) => bbl).sort()).toEqual(['1000200002', '3000100001']);
});

test('the unit is not sent to the geocoder', async () => {
  await searchAddresses(geocoder, '85-03 56 Ave Apt 4B');

  expect(new URL(city.requests[0].url).searchParams.get('text')).toBe('85-03 56th Avenue');
});

test.each([
  ['a neighbor', '331 Thistle Avenue', '333 Thistle Avenue'],
  ['the same address in another borough', '333 Thistle Avenue, Bronx', '333 Thistle Avenue'],
  ['an address whose ZIP code and borough conflict', '333 Thistle Ave, Bronx 11216', '333 Thistle Avenue'],
  ['a street with a direction that was not typed', '120 9th St', '120 East 9th Street'],
  ['the first number of a range', '120-122 E 9th St, Manhattan', '120 East 9th Street'],
  ['the completion of one word', '333 this', '333 Thistle Avenue'],
  ['the completion of a later word', '333 thistle a', '333 Thistle Avenue'],
  ['the correction of a misspelled street', '333 Thissle Ave', '333 Thistle Avenue'],
])('%s is a near miss', async (_, text, label) => {
  const { status, places } = await searchAddresses(geocoder, text);

  expect([status, places?.[0].label]).toEqual(['nearMiss', label]);
});

test('a result that shares neither the number nor the street is not offered', async () => {
  expect(await searchAddresses(geocoder, '4444 Zzqx Avenue')).toEqual({ status: 'none' });
});

test.each(['', '33', '11216', '333 Thistle Avenue'.padEnd(201)])('%j sends no request', async (text) => {
  expect(await searchAddresses(geocoder, text)).toEqual({ status: 'none' });
  expect(city.requests).toEqual([]);
});

test('an outage rejects instead of reporting no results', async () => {
  city.injectFault({ target: 'geocoder', fault: { status: 502 } });

  await expect(searchAddresses(geocoder, '333 Thistle Avenue')).rejects.toMatchObject({ status: 502 });
});

test('an aborted search rejects', async () => {
  await expect(searchAddresses(geocoder, '333 Thistle Avenue', AbortSignal.abort())).rejects.toMatchObject({
    name: 'AbortError',
  });
});

test('a pin on a building offers it first, without calling it exact', async () => {
  const { status, places } = await searchAddressesNear(geocoder, { lat: 40.702, lon: -73.95 });

  expect([status, places[0].label]).toEqual(['nearMiss', '333 Thistle Avenue']);
});

test('a pin in Hoboken is rejected without a request', async () => {
  expect(await searchAddressesNear(geocoder, { lat: 40.744, lon: -74.032 })).toEqual({
    status: 'outsideNyc',
  });
  expect(city.requests).toEqual([]);
});

test.each(['333 Thistle Ave, Nutley', '333 Thistle Ave Apt 4B, Glen Wild', '333 thistle ave nutley'])(
  '"%s" may be in another town, so the city’s building is only offered',
  async (text) => {
    expect(await searchAddresses(geocoder, text)).toMatchObject({
      status: 'nearMiss',
      places: [{ bbl: '3000300003' }],
    });
  },
);

test.each([
  'rear door',
  '2nd floor',
  'Apt 4B',
  'near the park',
  'Juniper Ave',
  'Brook',
  'NY',
  'Sunnyhill, Brooklyn',
  'Sunnyhill 11216',
])('", %s" after an address names no other town', async (remark) => {
  expect((await searchAddresses(geocoder, `333 Thistle Ave, ${remark}`)).status).toBe('exact');
});
