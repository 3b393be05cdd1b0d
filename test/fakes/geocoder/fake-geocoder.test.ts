import { createFakeCity } from '../fake-city';

let city;

beforeEach(async () => {
  city = await createFakeCity({ now: Date.UTC(2027, 0, 11), scale: 'empty' });
  await city.insertRows('pluto', [
    { bbl: 3000010001, address: '530 2 STREET', zipcode: 11215, latitude: 40.67, longitude: -73.97 },
    { bbl: 1000020001, address: '530 WEST 27 STREET', zipcode: 10001, latitude: 40.75, longitude: -74 },
    { bbl: 2000030001, address: '12 QUILLEN ROAD', zipcode: 10459, latitude: 40.82, longitude: -73.89 },
    { bbl: 4000040001, address: '33-43 14 AVENUE', zipcode: 11106, latitude: 40.76, longitude: -73.93 },
  ]);
});
afterEach(() => city.close());

async function fetchProperties(endpoint, parameters) {
  const response = await city.fetch(
    `https://geosearch.planninglabs.nyc/v2/${endpoint}?${new URLSearchParams(parameters)}`,
  );
  return (await response.json()).features.map((feature) => feature.properties);
}

test.each([
  ['an ordinal and an abbreviation', '530 2nd St, Brooklyn, NY 11215', '530 2 STREET'],
  ['a borough without a comma', '530 w 27th st manhattan', '530 WEST 27 STREET'],
  ['a Queens number without its hyphen', '3343 14th Ave', '33-43 14 AVENUE'],
  ['an unknown house number', '99999 Quillen Road', '12 QUILLEN ROAD'],
  ['an unknown street', '12 Zzqqxx Lane', '12 QUILLEN ROAD'],
  ['the wrong borough', '12 Quillen Rd, Brooklyn', '12 QUILLEN ROAD'],
  ['the wrong ZIP', '530 2nd Street, Brooklyn, NY 10001', '530 WEST 27 STREET'],
  ['no known word', 'zzqx qqzz nowhere', undefined],
])('a search with %s, %p, first returns %s', async (_, text, expectedName) => {
  expect((await fetchProperties('search', { text }))[0]?.name).toBe(expectedName);
});

test('a building is repeated under another spelling', async () => {
  const results = await fetchProperties('search', { text: '12 Quillen Road' });

  expect(results.map(({ name, addendum }) => [name, addendum.pad.bbl])).toEqual([
    ['12 QUILLEN ROAD', '2000030001'],
    ['12 QUILLAN ROAD', '2000030001'],
  ]);
});

test.each([
  ['12 quil', '12 QUILLEN ROAD'],
  ['530 west 27 str', '530 WEST 27 STREET'],
  ['13 quil', undefined],
])('autocomplete of %p first returns %s', async (text, expectedName) => {
  expect((await fetchProperties('autocomplete', { text }))[0]?.name).toBe(expectedName);
});

test('a lot has the placeholder BIN until a registration names one', async () => {
  const fetchBin = async () =>
    (await fetchProperties('search', { text: '12 Quillen Road' }))[0].addendum.pad.bin;
  expect(await fetchBin()).toBe('2000000');

  await city.insertRows('registrations', [{ boroid: 2, block: 3, lot: 1, bin: 2000777 }]);

  expect(await fetchBin()).toBe('2000777');
});

test('an added address is found', async () => {
  city.addAddress({
    houseNumber: '5',
    street: 'ODELL WALK',
    bbl: '2000030001',
    bin: '2000778',
    zip: '10459',
    lat: 40.82,
    lon: -73.89,
  });

  const [result] = await fetchProperties('search', { text: '5 Odell Walk' });

  expect(result.addendum.pad).toMatchObject({ bbl: '2000030001', bin: '2000778' });
});

test('reverse geocoding returns the lots within 1 km, with the distance in km', async () => {
  const results = await fetchProperties('reverse', { 'point.lat': 40.671, 'point.lon': -73.97 });

  expect(results).toMatchObject([{ name: '530 2 STREET', distance: 0.111 }]);
});

test('empty text is rejected', async () => {
  expect((await city.fetch('https://geosearch.planninglabs.nyc/v2/search?text=')).status).toBe(400);
});
