import { and, eq, sql } from 'drizzle-orm/sql';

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

/** Returns null when there is no entry of that `version`. */
export async function readCachePayload(
  { orm }: Database,
  key: string,
  version: number,
): Promise<string | null> {
  const [entry] = await orm
    .select({ payload: cacheEntries.payload })
    .from(cacheEntries)
    .where(and(eq(cacheEntries.key, key), eq(cacheEntries.version, version)));
  return entry?.payload ?? null;
}

/** Stores `entry`, then deletes the oldest entries beyond `maxCacheLength`. */
export async function writeCacheEntry(
  { cacheOrm }: Database,
  entry: CacheEntry,
  maxCacheLength = MAX_CACHE_LENGTH,
) {
  await cacheOrm.run(sql`
    INSERT OR REPLACE INTO cache_entries (key, version, stored_at, payload_length, payload)
    VALUES (${entry.key}, ${entry.version}, ${entry.storedAt}, ${entry.payload.length}, ${entry.payload})`);
  await cacheOrm.run(sql`
    DELETE FROM cache_entries WHERE key IN (
      SELECT key FROM (
        SELECT key, sum(payload_length) OVER (ORDER BY stored_at DESC, rowid DESC) AS cumulative_length
        FROM cache_entries
      ) WHERE cumulative_length > ${maxCacheLength}
    )`);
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
