import fc from 'fast-check';

import { selectNearest } from './nearest';

const ORIGIN = { lat: 40.6, lon: -73.9 };

test('selects the smallest offsets in order, and skips items without a position', () => {
  fc.assert(
    fc.property(fc.array(fc.option(fc.nat(1000))), fc.integer({ min: 1, max: 6 }), (offsets, count) => {
      const items = offsets.map((offset) => ({
        offset,
        coordinates: offset === null ? null : { ...ORIGIN, lat: ORIGIN.lat + offset / 10_000 },
      }));
      const sortedOffsets = offsets
        .filter((offset) => offset !== null)
        .sort((first, second) => first - second);

      expect(selectNearest(items, ORIGIN, count).map((item) => item.offset)).toEqual(
        sortedOffsets.slice(0, count),
      );
    }),
  );
});
