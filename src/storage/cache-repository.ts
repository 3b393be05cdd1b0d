import { sql } from 'drizzle-orm/sql';

import type { Database } from './database';
import { cacheEntries } from './schema';

/** The bound on the sum of all payload lengths, in characters. */
export const MAX_CACHE_LENGTH = 40_000_000;

export interface CacheEntry {
  key: string;
  version: number;
  storedAt: number;
  payload: string;
}

type EntryRow = [key: string, version: number, payload: string];

interface ReadBatch {
  keys: string[];
  rows: Promise<EntryRow[]>;
}

const openBatches = new WeakMap<Database, ReadBatch>();

/** Opens a batch that collects keys until the next microtask, and then reads them with one statement. */
function openReadBatch(database: Database): ReadBatch {
  const keys: string[] = [];
  const rows = Promise.resolve().then(() => {
    openBatches.delete(database);
    return database.orm.values<EntryRow>(sql`
      SELECT key, version, payload FROM cache_entries
      WHERE key IN (SELECT value FROM json_each(${JSON.stringify(keys)}))`);
  });
  const batch = { keys, rows };
  openBatches.set(database, batch);
  return batch;
}

/**
 * Returns null when there is no entry of that `version`. Reads that start together also end together, so that
 * a cached report is built a few times, not once for each of its 40 entries.
 */
export async function readCachePayload(
  database: Database,
  key: string,
  version: number,
): Promise<string | null> {
  const batch = openBatches.get(database) ?? openReadBatch(database);
  batch.keys.push(key);
  const row = (await batch.rows).find(([rowKey, rowVersion]) => rowKey === key && rowVersion === version);
  return row?.[2] ?? null;
}

/** Stores `entry`, then deletes the oldest entries beyond `maxCacheLength`. */
export async function writeCacheEntry(
  { cacheOrm }: Database,
  entry: CacheEntry,
  maxCacheLength = MAX_CACHE_LENGTH,
) {
  const insertion = cacheOrm.run(sql`
    INSERT OR REPLACE INTO cache_entries (key, version, stored_at, payload_length, payload)
    VALUES (${entry.key}, ${entry.version}, ${entry.storedAt}, ${entry.payload.length}, ${entry.payload})`);
  const eviction = cacheOrm.run(sql`
    DELETE FROM cache_entries WHERE key IN (
      SELECT key FROM (
        SELECT key, sum(payload_length) OVER (ORDER BY stored_at DESC, rowid DESC) AS cumulative_length
        FROM cache_entries
      ) WHERE cumulative_length > ${maxCacheLength}
    )`);
  // Queued together, so that the first response of a report does not wait for the insertions of all the others.
  await Promise.all([insertion, eviction]);
}

/** Expires the entries whose key has the segment `keySegment` and whose payload lists `source`. They stay readable. */
export async function expireCacheEntries({ cacheOrm }: Database, keySegment: string, source: string) {
  await cacheOrm.run(sql`
    UPDATE cache_entries SET payload = json_set(payload, '$.expiresAt', stored_at)
    WHERE instr(key || ':', ${`:${keySegment}:`}) > 0 AND EXISTS (
      SELECT 1 FROM json_each(CASE WHEN json_valid(payload) THEN payload ELSE '{}' END, '$.sources') AS entry
      WHERE json_extract(entry.value, '$.source') = ${source}
    )`);
}

export async function deleteCacheEntries({ orm }: Database): Promise<void> {
  await orm.delete(cacheEntries);
}

/** Returns the newest `asOf` of each `source` among the `sources` arrays of all payloads. */
export async function readLatestSourceDates({ orm }: Database): Promise<Map<string, string>> {
  const rows = await orm.values<[string, string]>(sql`
    SELECT json_extract(entry.value, '$.source'), max(json_extract(entry.value, '$.asOf'))
    FROM cache_entries, json_each(CASE WHEN json_valid(payload) THEN payload ELSE '{}' END, '$.sources') AS entry
    GROUP BY 1`);
  return new Map(rows);
}
