/**
 * Each entry holds the statements that raise the schema by one version, stored in `PRAGMA user_version`.
 * Never edit a released entry: append a new one.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE cache_entries (
      key TEXT PRIMARY KEY NOT NULL,
      version INTEGER NOT NULL,
      stored_at INTEGER NOT NULL,
      payload_length INTEGER NOT NULL,
      payload TEXT NOT NULL
    )`,
    `CREATE TABLE visited_buildings (
      bbl TEXT NOT NULL,
      bin TEXT NOT NULL,
      label TEXT NOT NULL,
      zip TEXT,
      neighborhood TEXT,
      lat REAL,
      lon REAL,
      visited_at INTEGER NOT NULL,
      PRIMARY KEY (bbl, bin)
    )`,
    `CREATE TABLE recent_searches (
      id INTEGER PRIMARY KEY,
      result_id TEXT NOT NULL UNIQUE,
      result TEXT NOT NULL
    )`,
    `CREATE TABLE settings (
      key TEXT PRIMARY KEY NOT NULL,
      value TEXT NOT NULL
    )`,
    `CREATE TABLE saved_places (
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      place_id TEXT NOT NULL UNIQUE,
      place TEXT NOT NULL,
      is_notification_enabled INTEGER NOT NULL,
      last_seen_at INTEGER NOT NULL,
      is_removed INTEGER NOT NULL
    )`,
    `CREATE TABLE checkpoints (
      saved_place_id INTEGER NOT NULL REFERENCES saved_places (id) ON DELETE CASCADE,
      source TEXT NOT NULL,
      checked_at INTEGER NOT NULL,
      window_start TEXT NOT NULL,
      PRIMARY KEY (saved_place_id, source)
    )`,
    `CREATE TABLE known_records (
      saved_place_id INTEGER NOT NULL REFERENCES saved_places (id) ON DELETE CASCADE,
      source TEXT NOT NULL,
      record_id TEXT NOT NULL,
      date TEXT NOT NULL,
      PRIMARY KEY (saved_place_id, source, record_id)
    ) WITHOUT ROWID`,
    `CREATE TABLE new_items (
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      saved_place_id INTEGER NOT NULL REFERENCES saved_places (id) ON DELETE CASCADE,
      source TEXT NOT NULL,
      record_id TEXT NOT NULL,
      date TEXT NOT NULL,
      summary TEXT NOT NULL,
      is_notification_pending INTEGER NOT NULL,
      UNIQUE (saved_place_id, source, record_id)
    )`,
  ],
];
