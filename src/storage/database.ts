import { sql } from 'drizzle-orm/sql';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';

import { MIGRATIONS } from './migrations';

export type SqlParameter = string | number | null;

/** Runs one statement on a SQLite connection and returns its rows as positional values. */
export type ExecuteSql = (statement: string, parameters: SqlParameter[]) => Promise<unknown[][]>;

export type Orm = SqliteRemoteDatabase;

export interface Database {
  /** On a full disk, a write evicts the oldest cache entries and runs once more. So does a transaction. */
  orm: Orm;
  /** Evicts nothing on a full disk, where a write that cannot fit would only destroy good entries. */
  cacheOrm: Orm;
  /** Runs `callback` alone on the connection. Inside it, use only `transaction`: `orm` would wait forever. */
  runTransaction<Result>(callback: (transaction: Orm) => Promise<Result>): Promise<Result>;
}

/** Enough for thousands of user rows. SQLite keeps the freed pages in its file and reuses them. */
const EVICTED_PAYLOAD_LENGTH = 500_000;

const EVICTION_STATEMENT = `
  DELETE FROM cache_entries WHERE key IN (
    SELECT key FROM (
      SELECT key, sum(payload_length) OVER (ORDER BY stored_at, rowid) - payload_length AS preceding_length
      FROM cache_entries
    ) WHERE preceding_length < ${EVICTED_PAYLOAD_LENGTH}
  )`;

/** Matches the message of SQLITE_FULL. Drizzle wraps the driver's error in one of its own. */
function isDiskFull(error: unknown): boolean {
  if (error instanceof Error && error.cause !== undefined) return isDiskFull(error.cause);
  return String(error).includes('database or disk is full');
}

function createOrm(executeSql: ExecuteSql): Orm {
  return drizzle(async (statement, parameters) => ({ rows: await executeSql(statement, parameters) }));
}

/** Migrates the database to the current schema. Query with `.limit(1)`: drizzle's `.get()` is not supported. */
export async function openDatabase(executeSql: ExecuteSql, migrations = MIGRATIONS): Promise<Database> {
  // One queue orders statements and transactions, so that no statement joins another caller's transaction.
  const enqueue = pLimit(1);
  const transactionOrm = createOrm(executeSql);

  function enqueueWithEviction<Result>(runStatements: () => Promise<Result>): Promise<Result> {
    return enqueue(async () => {
      try {
        return await runStatements();
      } catch (error) {
        if (!isDiskFull(error)) throw error;
        await executeSql(EVICTION_STATEMENT, []).catch(() => Promise.reject(error));
        return runStatements();
      }
    });
  }

  const database: Database = {
    orm: createOrm((statement, parameters) => enqueueWithEviction(() => executeSql(statement, parameters))),
    cacheOrm: createOrm((statement, parameters) => enqueue(() => executeSql(statement, parameters))),
    runTransaction: (callback) =>
      enqueueWithEviction(async () => {
        await executeSql('BEGIN IMMEDIATE', []);
        try {
          const result = await callback(transactionOrm);
          await executeSql('COMMIT', []);
          return result;
        } catch (error) {
          // After SQLITE_FULL, SQLite has already rolled back, and ROLLBACK itself fails.
          await executeSql('ROLLBACK', []).catch(() => undefined);
          throw error;
        }
      }),
  };

  await executeSql('PRAGMA foreign_keys = ON', []);
  // Overwrites deleted rows, so that cleared searches do not stay readable in the file.
  await executeSql('PRAGMA secure_delete = ON', []);
  const currentVersion = Number((await executeSql('PRAGMA user_version', []))[0]?.[0]);
  for (const [index, statements] of migrations.entries()) {
    if (index < currentVersion) continue;
    await database.runTransaction(async (transaction) => {
      for (const statement of [...statements, `PRAGMA user_version = ${index + 1}`]) {
        await transaction.run(sql.raw(statement));
      }
    });
  }
  return database;
}
