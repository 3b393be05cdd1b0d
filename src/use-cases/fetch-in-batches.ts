import { splitIntoChunks } from '../domain/collections';

/** Fetches the distinct `keys` in parallel batches of `batchSize`, which bounds the length of each URL. */
export async function fetchInBatches<Key, Row>(
  keys: readonly Key[],
  batchSize: number,
  fetchBatch: (batchKeys: Key[]) => Promise<Row[]>,
): Promise<Row[]> {
  return (await Promise.all(splitIntoChunks([...new Set(keys)], batchSize).map(fetchBatch))).flat();
}
