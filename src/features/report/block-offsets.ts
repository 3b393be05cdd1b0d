import { sum } from 'd3-array';

/** A block counts as being read once its top is this close to the chips. */
const READING_LINE_OFFSET = 96;

export interface BlockLayout {
  headerHeight: number;
  /** In display order. */
  blockHeights: readonly number[];
}

/** Returns the scroll offset that puts a block's top directly under the sticky chips. */
export function getBlockOffset({ headerHeight, blockHeights }: BlockLayout, blockIndex: number): number {
  return headerHeight + sum(blockHeights.slice(0, blockIndex));
}

export function findActiveBlockIndex(layout: BlockLayout, scrollOffset: number): number {
  const index = layout.blockHeights.findLastIndex(
    (_, blockIndex) => getBlockOffset(layout, blockIndex) <= scrollOffset + READING_LINE_OFFSET,
  );
  return Math.max(0, index);
}
