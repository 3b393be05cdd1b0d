import type { SqlJsStatic } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { openDatabase, type Database, type ExecuteSql } from '../../src/storage/database';

let enginePromise: Promise<SqlJsStatic> | undefined;

/** Opens an empty in-memory SQLite database. */
export async function createMemoryConnection(): Promise<ExecuteSql> {
  enginePromise ??= initSqlJs();
  const connection = new (await enginePromise).Database();
  return async (statement, parameters) => connection.exec(statement, parameters)[0]?.values ?? [];
}

export async function openMemoryDatabase(): Promise<Database> {
  return openDatabase(await createMemoryConnection());
}
