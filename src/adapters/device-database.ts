import { open } from '@op-engineering/op-sqlite';

import { openDatabase, type Database } from '../storage/database';
import { excludeFromBackup } from './device-module';

/** The database has its own directory, so that one flag excludes it and its journal from backups. */
const DATABASE_DIRECTORY = 'storage';
const DATABASE_FILE_NAME = 'city-address-report.sqlite';

export function openDeviceDatabase(): Promise<Database> {
  const connection = open({ name: DATABASE_FILE_NAME, location: DATABASE_DIRECTORY });
  // File operations can reset the flag, so it is set at each launch.
  excludeFromBackup(connection.getDbPath().slice(0, -DATABASE_FILE_NAME.length));
  return openDatabase(
    async (statement, parameters) => (await connection.executeRaw(statement, parameters)).rawRows,
  );
}
