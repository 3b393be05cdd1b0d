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
  ],
];
