import fc from 'fast-check';

import { findActiveBlockIndex, getBlockOffset } from './block-offsets';

const LAYOUT = { headerHeight: 140, blockHeights: [300, 800, 200] };

test('a block starts after the header and the blocks above it', () => {
  expect([0, 1, 2].map((index) => getBlockOffset(LAYOUT, index))).toEqual([140, 440, 1240]);
});

test.each([
  [-60, 0],
  [0, 0],
  [700, 1],
  [5000, 2],
])('at scroll offset %i, block %i is active', (scrollOffset, expectedIndex) => {
  expect(findActiveBlockIndex(LAYOUT, scrollOffset)).toBe(expectedIndex);
});

test('the block that a jump reaches is the active block', () => {
  const blockHeights = fc.array(fc.integer({ min: 100, max: 2000 }), { minLength: 1, maxLength: 11 });

  fc.assert(
    fc.property(blockHeights, fc.nat(), (heights, seed) => {
      const layout = { headerHeight: 140, blockHeights: heights };
      const index = seed % heights.length;

      expect(findActiveBlockIndex(layout, getBlockOffset(layout, index))).toBe(index);
    }),
  );
});
