export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, chunkIndex) =>
    items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
  );
}

/** Keeps the first item of each key, in order. */
export function deduplicateBy<Item>(items: readonly Item[], getKey: (item: Item) => unknown): Item[] {
  const seenKeys = new Set<unknown>();
  return items.filter((item) => {
    const key = getKey(item);
    if (seenKeys.has(key)) return false;
    seenKeys.add(key);
    return true;
  });
}

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** About half a frame. A duration, unlike an item count, also holds on a slow phone. */
const TIME_SLICE_MS = 8;

/** Visits `items`, and yields to the event loop after each time slice so that a long list does not block touches. */
export async function forEachInSlices<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
): Promise<void> {
  let index = 0;
  let deadline = Date.now() + TIME_SLICE_MS;
  for (const item of items) {
    visitItem(item, index++);
    if (Date.now() < deadline) continue;
    await yieldToEventLoop();
    deadline = Date.now() + TIME_SLICE_MS;
  }
}

/** Maps `items` in the time slices of `forEachInSlices`. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachInSlices(items, (item, index) => results.push(mapItem(item, index)));
  return results;
}

/** Returns the set of the space-separated `words`. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.split(' '));
}

/** Returns text that sorts in numeric order: "9" before "10", and "9-12" before "10-01". */
export function createNumericSortKey(text: string): string {
  return text.replace(/\d+/g, (digits) => digits.padStart(6, '0'));
}
