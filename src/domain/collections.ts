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

/** Maps `items`, yielding to the event loop between chunks so that a long list does not block touches. */
export async function mapInChunks<Item, Result>(
  items: readonly Item[],
  chunkSize: number,
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const chunk of splitIntoChunks(items, chunkSize)) {
    if (items.length > chunkSize) await yieldToEventLoop();
    for (const item of chunk) results.push(mapItem(item));
  }
  return results;
}

/** Returns the set of the space-separated `words`. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.split(' '));
}
