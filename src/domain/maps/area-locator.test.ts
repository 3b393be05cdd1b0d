import fc from 'fast-check';

import { createGeometry, createSquareRing } from '../../../test/support/area-rows';
import { createAreaLocator } from './area-locator';

const locateArea = createAreaLocator([
  {
    id: 'outer',
    geometry: {
      type: 'MultiPolygon',
      coordinates: [[createSquareRing(40.6, -74, 0.1), createSquareRing(40.64, -73.96)]],
    },
  },
  { id: 'islands', geometry: createGeometry(createSquareRing(40.64, -73.96), createSquareRing(40.8, -73.9)) },
]);

test('a point belongs to the area that fills a hole, and otherwise to the area around it', () => {
  const offsetArbitrary = fc.nat(99).map((step) => (step + 0.5) / 1000);
  fc.assert(
    fc.property(offsetArbitrary, offsetArbitrary, (latOffset, lonOffset) => {
      const isInHole = [latOffset, lonOffset].every((offset) => offset > 0.04 && offset < 0.06);
      expect(locateArea({ lat: 40.6 + latOffset, lon: -74 + lonOffset })).toBe(
        isInHole ? 'islands' : 'outer',
      );
    }),
  );
});

test('every part of an area locates to it', () => {
  expect(locateArea({ lat: 40.81, lon: -73.89 })).toBe('islands');
});

test('a point 100 m off the shore belongs to the area on the shore', () => {
  expect(locateArea({ lat: 40.5991, lon: -73.95 })).toBe('outer');
});

test('a point 1 km off the shore belongs to no area', () => {
  expect(locateArea({ lat: 40.59, lon: -73.95 })).toBeNull();
});
