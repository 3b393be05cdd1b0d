import fc from 'fast-check';

import {
  findPointsAround,
  getCountColumn,
  getPointCoordinates,
  getPointZip,
  packCityPoints,
} from './city-points';
import { computeDistanceMeters } from '../coordinates';

const coordinatesArbitrary = fc.record({
  lat: fc.integer({ min: 40_700_000, max: 40_706_000 }).map((units) => units / 1e6),
  lon: fc.integer({ min: -73_956_000, max: -73_950_000 }).map((units) => units / 1e6),
});

function packPositions(positions) {
  return packCityPoints(
    [],
    positions.map((coordinates) => ({ coordinates, zip: null, counts: {} })),
  );
}

test('a point reads back unchanged after a round trip through JSON', async () => {
  const coordinates = { lat: 40.712345, lon: -73.987654 };
  const packed = await packCityPoints(
    ['first', 'second'],
    [{ coordinates, zip: '11226', counts: { first: 2, second: 5 } }],
  );

  const points = JSON.parse(JSON.stringify(packed));

  expect([getPointCoordinates(points, 0), getPointZip(points, 0), getCountColumn(points, 'second')]).toEqual([
    coordinates,
    '11226',
    [5],
  ]);
});

test('finds exactly the points that a full scan finds', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.option(coordinatesArbitrary), { size: 'medium' }),
      coordinatesArbitrary,
      async (positions, center) => {
        const expectedIndexes = positions.flatMap((position, index) =>
          position !== null && computeDistanceMeters(center, position) <= 250 ? [index] : [],
        );

        const [indexes] = await findPointsAround(await packPositions(positions), [center], 250);

        expect(new Set(indexes)).toEqual(new Set(expectedIndexes));
      },
    ),
  );
});

test('finds points throughout a long list', async () => {
  const center = { lat: 40.7, lon: -73.95 };
  const positions = Array.from({ length: 12_000 }, (_, index) => (index % 5_999 === 0 ? center : null));

  expect(await findPointsAround(await packPositions(positions), [center], 250)).toEqual([[0, 5_999, 11_998]]);
});
