import { sum } from 'd3-array';

import {
  CITY_FLOOD_SHARES,
  findPrecinct,
  findSoleNeighborhood,
  findZipArea,
  NEIGHBORHOODS,
  PRECINCTS,
  ZIP_AREAS,
} from './areas';

test('the city has 177 ZIP areas and 78 precincts', () => {
  expect([ZIP_AREAS.length, PRECINCTS.length]).toEqual([177, 78]);
});

test('the populations sum to their survey totals', () => {
  expect([sum(ZIP_AREAS, (area) => area.population), sum(PRECINCTS, (area) => area.population)]).toEqual([
    8_443_636, 8_483_843,
  ]);
});

test.each([
  ['11226', '11226'],
  ['11249', '11211'],
  ['10118', '10001'],
  ['10271', '10005'],
  ['11439', '11432'],
])('postal ZIP %s belongs to area %s', (postalZip, expectedZip) => {
  expect(findZipArea(postalZip).zip).toBe(expectedZip);
});

test.each(['07030', '99999', '', 'constructor'])('"%s" belongs to no area', (postalZip) => {
  expect(findZipArea(postalZip)).toBeNull();
});

test('every area is found by its own ZIP', () => {
  expect(ZIP_AREAS.filter((area) => findZipArea(area.zip) !== area)).toEqual([]);
});

test('a ZIP area is named after its neighborhoods', () => {
  expect(findZipArea('11226').name).toBe('Flatbush, Prospect Lefferts Gardens');
});

test("the precinct shares of each ZIP area's homes sum to 1", () => {
  for (const area of ZIP_AREAS) expect(sum(area.precincts, ({ share }) => share)).toBeCloseTo(1, 3);
});

test.each([
  [71, '71st Precinct'],
  [112, '112th Precinct'],
  [14, 'Midtown South Precinct'],
])('precinct %i is the %s', (precinct, expectedName) => {
  expect(findPrecinct(precinct).name).toBe(expectedName);
});

test('only Central Park has no residents', () => {
  expect(PRECINCTS.filter((area) => area.population === 0).map((area) => area.precinct)).toEqual([22]);
});

test('an unused precinct number finds nothing', () => {
  expect(findPrecinct(2)).toBeNull();
});

test('every neighborhood lists only existing ZIP areas, and at least one', () => {
  expect(NEIGHBORHOODS.filter(({ zips }) => zips.length === 0 || !zips.every(findZipArea))).toEqual([]);
});

test('neighborhoods with one name in two boroughs stay apart', () => {
  const boroughs = NEIGHBORHOODS.filter(({ name }) => name === 'Murray Hill').map(({ borough }) => borough);

  expect(boroughs).toEqual(['Manhattan', 'Queens']);
});

test('7.6% of lots are in the floodplain and 6.9% were flooded by Sandy', () => {
  expect(CITY_FLOOD_SHARES).toMatchObject({
    floodplain: expect.closeTo(0.076, 3),
    sandy: expect.closeTo(0.069, 3),
  });
});

test.each([
  ['11222', 'Greenpoint'],
  // Carroll Gardens, Cobble Hill and Red Hook share this ZIP code.
  ['11231', null],
  [null, null],
])('the sole neighborhood of ZIP code %s is %s', (zip, expected) => {
  expect(findSoleNeighborhood(zip)).toBe(expected);
});
