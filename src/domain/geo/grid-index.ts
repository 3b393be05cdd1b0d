import type { BoundingBox } from '../coordinates';

/** Returns the items whose bounds touch the grid cell of the position, in their original order. */
export type FindCandidates<Item> = (lat: number, lon: number) => readonly Item[] | undefined;

/** Exceeds the number of columns around the globe, for any cell of 0.001 degrees or more. */
const CELL_KEY_ROW_STRIDE = 1_000_000;

/** Indexes boxes for point queries. A lookup is one hash, where a tree costs several times more on Hermes. */
export function createGridIndex<Item extends { bounds: BoundingBox }>(
  items: readonly Item[],
  cellDegrees: number,
): FindCandidates<Item> {
  const toCellIndex = (degrees: number) => Math.floor(degrees / cellDegrees);
  const itemsByCell = new Map<number, Item[]>();
  for (const item of items) {
    const { south, west, north, east } = item.bounds;
    for (let row = toCellIndex(south); row <= toCellIndex(north); row += 1) {
      for (let column = toCellIndex(west); column <= toCellIndex(east); column += 1) {
        const key = row * CELL_KEY_ROW_STRIDE + column;
        const cellItems = itemsByCell.get(key) ?? [];
        cellItems.push(item);
        itemsByCell.set(key, cellItems);
      }
    }
  }
  return (lat, lon) => itemsByCell.get(toCellIndex(lat) * CELL_KEY_ROW_STRIDE + toCellIndex(lon));
}
