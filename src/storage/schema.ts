import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecordSummary } from '../domain/follow/new-item';
import { FOLLOWED_SOURCES } from '../domain/follow/saved-place';
import type { Place } from '../domain/place';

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
    neighborhood: text('neighborhood'),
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

/** One row for each field of `Settings` that the user has changed. */
export const settings = sqliteTable('settings', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }).notNull(),
});

/** An `id` is never reused. A row with `isRemoved` is hidden, and kept only while Undo is offered. */
export const savedPlaces = sqliteTable('saved_places', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  placeId: text('place_id').notNull().unique(),
  place: text('place', { mode: 'json' }).$type<Place>().notNull(),
  isNotificationEnabled: integer('is_notification_enabled', { mode: 'boolean' }).notNull(),
  lastSeenAt: integer('last_seen_at').notNull(),
  isRemoved: integer('is_removed', { mode: 'boolean' }).notNull(),
});

/** Deleting a saved place cascades to the rows that have these columns. */
function createPlaceSourceColumns() {
  return {
    savedPlaceId: integer('saved_place_id').notNull(),
    source: text('source', { enum: FOLLOWED_SOURCES }).notNull(),
  };
}

export const checkpoints = sqliteTable(
  'checkpoints',
  {
    ...createPlaceSourceColumns(),
    checkedAt: integer('checked_at').notNull(),
    windowStart: text('window_start').notNull(),
  },
  (table) => [primaryKey({ columns: [table.savedPlaceId, table.source] })],
);

/** The records that an update check has already read. */
export const knownRecords = sqliteTable(
  'known_records',
  {
    ...createPlaceSourceColumns(),
    recordId: text('record_id').notNull(),
    date: text('date').notNull(),
  },
  (table) => [primaryKey({ columns: [table.savedPlaceId, table.source, table.recordId] })],
);

/** The records that the user has not marked as seen. */
export const newItems = sqliteTable('new_items', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  ...createPlaceSourceColumns(),
  recordId: text('record_id').notNull(),
  date: text('date').notNull(),
  summary: text('summary', { mode: 'json' }).$type<RecordSummary>().notNull(),
  isNotificationPending: integer('is_notification_pending', { mode: 'boolean' }).notNull(),
});
