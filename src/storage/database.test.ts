import { getTableConfig } from 'drizzle-orm/sqlite-core';

import { createMemoryConnection, openMemoryDatabase } from '../../test/fakes/memory-database';
import { readCachePayload, writeCacheEntry } from './cache-repository';
import { openDatabase } from './database';
import { MIGRATIONS } from './migrations';
import * as schema from './schema';

function createEntry(key, storedAt = 0) {
  return { key, version: 1, storedAt, payload: '0123456789' };
}

test.each(Object.values(schema).map(getTableConfig))(
  'the migrations create the columns of $name',
  async (table) => {
    const executeSql = await createMemoryConnection();
    await openDatabase(executeSql);

    const columnNames = (await executeSql('SELECT name FROM pragma_table_info(?)', [table.name])).flat();

    expect(columnNames.sort()).toEqual(table.columns.map((column) => column.name).sort());
  },
);

test('a later migration keeps the stored rows', async () => {
  const executeSql = await createMemoryConnection();
  await writeCacheEntry(await openDatabase(executeSql), createEntry('lot'));

  const database = await openDatabase(executeSql, [...MIGRATIONS, ['CREATE TABLE added (id TEXT)']]);

  expect(await readCachePayload(database, 'lot', 1)).toBe('0123456789');
});

test('a failed migration leaves the previous version, so that it can run again', async () => {
  const executeSql = await createMemoryConnection();
  const createTable = 'CREATE TABLE added (id TEXT)';
  await expect(openDatabase(executeSql, [...MIGRATIONS, [createTable, 'INVALID']])).rejects.toThrow();

  await openDatabase(executeSql, [...MIGRATIONS, [createTable]]);

  expect(await executeSql('PRAGMA user_version', [])).toEqual([[MIGRATIONS.length + 1]]);
});

test('a rollback does not undo a concurrent write', async () => {
  const database = await openMemoryDatabase();

  await Promise.allSettled([
    database.runTransaction(
      () => new Promise((_, reject) => setTimeout(reject, 5, new Error('Injected failure'))),
    ),
    writeCacheEntry(database, createEntry('lot')),
  ]);

  expect(await readCachePayload(database, 'lot', 1)).not.toBeNull();
});

test('the cache deletes its oldest entries beyond the size bound', async () => {
  const database = await openMemoryDatabase();
  const keys = ['oldest', 'middle', 'newest'];

  for (const [storedAt, key] of keys.entries())
    await writeCacheEntry(database, createEntry(key, storedAt), 25);

  const payloads = await Promise.all(keys.map((key) => readCachePayload(database, key, 1)));
  expect(payloads).toEqual([null, '0123456789', '0123456789']);
});
