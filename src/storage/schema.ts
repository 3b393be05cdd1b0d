import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// `migrations.ts` creates these tables. Times are epoch milliseconds.

/** Disposable copies of fetched data. */
export const cacheEntries = sqliteTable('cache_entries', {
  key: text('key').primaryKey(),
  version: integer('version').notNull(),
  storedAt: integer('stored_at').notNull(),
  payloadLength: integer('payload_length').notNull(),
  payload: text('payload').notNull(),
});

/** The address under which each building was last opened. `bin` is empty when the building has none. */
export const visitedBuildings = sqliteTable(
  'visited_buildings',
  {
    bbl: text('bbl').notNull(),
    bin: text('bin').notNull(),
    label: text('label').notNull(),
    zip: text('zip'),
    lat: real('lat'),
    lon: real('lon'),
    visitedAt: integer('visited_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.bbl, table.bin] })],
);

/** A higher `id` is a newer search. `result` is a `SearchResult`. */
export const recentSearches = sqliteTable('recent_searches', {
  id: integer('id').primaryKey(),
  resultId: text('result_id').notNull().unique(),
  result: text('result', { mode: 'json' }).notNull(),
});
