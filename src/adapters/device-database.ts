import { open } from '@op-engineering/op-sqlite';

import { openDatabase, type Database } from '../storage/database';

/** The database has its own directory, so that one flag excludes it and its journal from backups. */
const DATABASE_DIRECTORY = 'storage';

export function openDeviceDatabase(): Promise<Database> {
  const connection = open({ name: 'city-address-report.sqlite', location: DATABASE_DIRECTORY });
  return openDatabase(
    async (statement, parameters) => (await connection.executeRaw(statement, parameters)).rawRows,
  );
}
