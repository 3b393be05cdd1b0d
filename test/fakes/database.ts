import { DuckDBInstance, type DuckDBConnection } from '@duckdb/node-api';

import { TABLES, type ColumnType, type TableDefinition, type TableName } from './tables';

/** A row as the portal's JSON holds it. Numbers may be numbers or strings, and geometry is GeoJSON. */
export type InputRow = Record<string, unknown>;

export interface CityDatabase {
  /** Runs `operation` on a connection of its own, because a connection runs one query at a time. */
  withConnection<Result>(operation: (connection: DuckDBConnection) => Promise<Result>): Promise<Result>;
  /** Runs any SQL. Values derived from the tables are recomputed unless it is a SELECT. */
  runSql(sql: string): Promise<Record<string, unknown>[]>;
  /** Appends the columns of `rows` that the table has, and ignores the others. */
  appendRows(tableName: TableName, rows: readonly InputRow[]): Promise<void>;
  /** Returns a getter that calls `computeValue` again only after a write. */
  cacheUntilWrite<Value>(computeValue: () => Promise<Value>): () => Promise<Value>;
  /** Waits for the running queries. A later query rejects. */
  close(): Promise<void>;
}

const STORAGE_TYPES: Record<ColumnType, string> = {
  floating_timestamp: 'TIMESTAMP',
  location: 'VARCHAR',
  multipolygon: 'VARCHAR',
  number: 'DOUBLE',
  text: 'VARCHAR',
};

const HAVERSINE_MACRO = `
  CREATE MACRO compute_distance_meters(lat1, lon1, lat2, lon2) AS 2 * 6371008.8 * asin(sqrt(
    pow(sin(radians(lat2 - lat1) / 2), 2)
    + cos(radians(lat1)) * cos(radians(lat2)) * pow(sin(radians(lon2 - lon1) / 2), 2)))`;

function buildCreateTableSql({ id, columns }: TableDefinition): string {
  const definitions = Object.entries(columns).map(([name, type]) => `"${name}" ${STORAGE_TYPES[type]}`);
  return `CREATE TABLE "${id}" (${definitions.join(', ')})`;
}

function convertBigInts(row: Record<string, unknown>): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(row).map(([name, value]) => [name, typeof value === 'bigint' ? Number(value) : value]),
  );
}

/** Creates an in-memory DuckDB database with one empty table per dataset. */
export async function createCityDatabase(): Promise<CityDatabase> {
  const instance = await DuckDBInstance.create(':memory:', {
    autoinstall_known_extensions: 'false',
    threads: '2',
  });
  let writeCount = 0;
  let isClosed = false;
  const runningOperations = new Set<Promise<unknown>>();

  async function runWithConnection<Result>(operation: (connection: DuckDBConnection) => Promise<Result>) {
    const connection = await instance.connect();
    try {
      return await operation(connection);
    } finally {
      connection.closeSync();
    }
  }

  async function withConnection<Result>(operation: (connection: DuckDBConnection) => Promise<Result>) {
    if (isClosed) throw new Error('The city database is closed');
    const result = runWithConnection(operation);
    runningOperations.add(result);
    return result.finally(() => runningOperations.delete(result));
  }

  const schemaSql = [HAVERSINE_MACRO, ...Object.values(TABLES).map(buildCreateTableSql)].join(';');
  await withConnection((connection) => connection.run(schemaSql));

  return {
    withConnection,
    async runSql(sql) {
      const reader = await withConnection((connection) => connection.runAndReadAll(sql));
      if (!/^\s*SELECT\b/i.test(sql)) writeCount += 1;
      return reader.getRowObjectsJS().map(convertBigInts);
    },
    async appendRows(tableName, rows) {
      const { id, columns } = TABLES[tableName];
      await withConnection(async (connection) => {
        // Closing the connection rolls back, so a value of the wrong type inserts no row at all.
        await connection.run('BEGIN');
        const appender = await connection.createAppender(id);
        for (const row of rows) {
          for (const value of Object.keys(columns).map((name) => row[name])) {
            if (value === undefined || value === null) appender.appendNull();
            else appender.appendVarchar(typeof value === 'string' ? value : JSON.stringify(value));
          }
          appender.endRow();
        }
        appender.closeSync();
        await connection.run('COMMIT');
      });
      writeCount += 1;
    },
    cacheUntilWrite<Value>(computeValue: () => Promise<Value>) {
      let cached: { writeCount: number; value: Promise<Value> } | undefined;
      return () => {
        if (cached?.writeCount !== writeCount) cached = { writeCount, value: computeValue() };
        return cached.value;
      };
    },
    async close() {
      isClosed = true;
      // DuckDB connects on a worker thread, which must not use a closed instance.
      await Promise.allSettled(runningOperations);
      instance.closeSync();
    },
  };
}
