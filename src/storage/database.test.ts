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
    database.runTransaction(async () => {
      // The write has no I/O, so it would finish within this task if the transaction did not block it.
      await new Promise(setImmediate);
      throw new Error('Injected failure');
    }),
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

describe('on a full disk', () => {
  const LONG_TEXT = 'x'.repeat(20_000);
  const INSERT_NOTE = `INSERT INTO notes VALUES ('${LONG_TEXT}')`;

  async function openFullDatabase(keys) {
    const database = await openMemoryDatabase();
    await database.orm.run('CREATE TABLE notes (text TEXT)');
    for (const [storedAt, key] of keys.entries())
      await writeCacheEntry(database, { ...createEntry(key, storedAt), payload: 'x'.repeat(600_000) });
    // SQLite raises the limit to the current page count.
    await database.orm.run('PRAGMA max_page_count = 1');
    return database;
  }

  function listCacheKeys({ orm }) {
    return orm.select({ key: schema.cacheEntries.key }).from(schema.cacheEntries);
  }

  test.each([
    ['a statement', (database) => database.orm.run(INSERT_NOTE)],
    ['a transaction', (database) => database.runTransaction((transaction) => transaction.run(INSERT_NOTE))],
  ])('%s succeeds by evicting only the oldest cache entry', async (_, writeNote) => {
    const database = await openFullDatabase(['oldest', 'newest']);

    await writeNote(database);

    expect(await listCacheKeys(database)).toEqual([{ key: 'newest' }]);
  });

  test('a write fails when there is nothing to evict', async () => {
    const { orm } = await openFullDatabase([]);

    await expect(orm.run(INSERT_NOTE)).rejects.toMatchObject({
      cause: { message: 'database or disk is full' },
    });
  });

  test('a cache write fails and evicts nothing', async () => {
    const database = await openFullDatabase(['oldest']);

    await expect(writeCacheEntry(database, { ...createEntry('new'), payload: LONG_TEXT })).rejects.toThrow();

    expect(await listCacheKeys(database)).toEqual([{ key: 'oldest' }]);
  });
});
