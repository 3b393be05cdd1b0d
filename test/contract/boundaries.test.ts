import { fetchBoundaries } from '../../src/api/datasets/boundaries';
import { PRECINCTS } from '../../src/domain/geo/areas';
import { createAreaLocator } from '../../src/domain/maps/area-locator';
import { MAP_AREAS } from '../../src/domain/maps/map-areas';
import { createTestEnvironment, shareSampleCity } from '../support/test-environment';
import { getDataPath } from './data-directory';

const getCity = shareSampleCity({ scale: 'empty', dataDirectories: [getDataPath('boundaries')] });

async function fetchShapes(geography) {
  const { services } = await createTestEnvironment({ city: getCity() });
  return fetchBoundaries(services.portal, geography);
}

test.each(['zip', 'precinct'])('every %s area has exactly one recorded shape', async (geography) => {
  const shapeIds = (await fetchShapes(geography)).map(({ id }) => id).filter((id) => id !== '99999');

  expect(shapeIds.sort()).toEqual(MAP_AREAS[geography].map(({ id }) => id).sort());
});

test.each([
  ['The detached block of 10004', { lat: 40.70835, lon: -74.0087 }, '10004'],
  ['Bowling Green', { lat: 40.7047, lon: -74.0137 }, '10004'],
  ['Marble Hill', { lat: 40.8761, lon: -73.9103 }, '10463'],
  ['Hoboken', { lat: 40.744, lon: -74.0324 }, null],
])('%s locates to its ZIP area', async (_name, point, expectedZip) => {
  expect(createAreaLocator(await fetchShapes('zip'))(point)).toBe(expectedZip);
});

test('every precinct’s center locates to that precinct', async () => {
  const locateArea = createAreaLocator(await fetchShapes('precinct'));

  expect(PRECINCTS.map(({ center }) => locateArea(center))).toEqual(
    PRECINCTS.map(({ precinct }) => String(precinct)),
  );
});
