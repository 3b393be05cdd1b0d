import type { CityDatabase } from '../database';
import { createProximityTest } from '../polygons';
import { createJsonResponse, type ServiceResponse } from '../service-response';
import { TABLES, type TableDefinition, type TableName } from '../tables';
import { compileQuery } from './query-compiler';
import { serializeRow } from './row-serializer';
import { createErrorResponse, SoqlError } from './soql-error';
import { parseQuery } from './soql-parser';

export interface FakePortal {
  handleQuery(tableName: TableName, parameters: URLSearchParams, appToken?: string): Promise<ServiceResponse>;
}

/** The portal accepts every app token but this one. */
export const REVOKED_APP_TOKEN = 'revoked-app-token';

/** Grouping rules and value conversions are left to DuckDB, whose errors become the portal's. */
function translateDatabaseError(error: unknown): never {
  const message = String(error);
  if (message.includes('must appear in the GROUP BY')) {
    throw new SoqlError('query.soql.column-not-in-group-bys', message);
  }
  if (/cannot contain aggregates|cannot be nested/.test(message)) {
    throw new SoqlError('query.soql.aggregate-in-ungrouped-context', message);
  }
  throw new SoqlError('query.execution.failed', message);
}

export function createMissingDatasetResponse(id: string): ServiceResponse {
  return createJsonResponse(404, {
    code: 'dataset.missing',
    error: true,
    message: 'Not found',
    data: { id },
  });
}

/** Serves SODA 2.1 queries from `database`. Every dataset was last modified at `lastModifiedMs`. */
export function createFakePortal(database: CityDatabase, lastModifiedMs: number): FakePortal {
  const lastModified = new Date(lastModifiedMs).toUTCString();

  async function loadPolygons(datasetId: string) {
    const rows = await database.runSql(
      `SELECT rowid, the_geom FROM "${datasetId}" WHERE the_geom IS NOT NULL`,
    );
    return rows.map((row) => ({
      rowId: Number(row.rowid),
      isNear: createProximityTest(JSON.parse(String(row.the_geom))),
    }));
  }

  const polygonGetters = new Map(
    Object.values(TABLES)
      .filter(({ columns }) => 'the_geom' in columns)
      .map(({ id }) => [id, database.cacheUntilWrite(() => loadPolygons(id))]),
  );

  async function runQuery(table: TableDefinition, parameters: URLSearchParams): Promise<ServiceResponse> {
    const polygons = (await polygonGetters.get(table.id)?.()) ?? [];
    const { sql, columns } = compileQuery(parseQuery(parameters), table, (point) =>
      polygons.filter(({ isNear }) => isNear(point, 0)).map(({ rowId }) => rowId),
    );
    const reader = await database.withConnection((connection) =>
      connection.runAndReadAll(sql).catch(translateDatabaseError),
    );
    const rows = reader.getRowsJS().map((values) => serializeRow(table.id, columns, values));
    return createJsonResponse(200, rows, {
      'Last-Modified': lastModified,
      'X-SODA2-Truth-Last-Modified': lastModified,
      'X-SODA2-Data-Out-Of-Date': 'false',
      'X-SODA2-Fields': JSON.stringify(columns.map(({ name }) => name)),
      'X-SODA2-Types': JSON.stringify(columns.map(({ type }) => type)),
    });
  }

  return {
    async handleQuery(tableName, parameters, appToken) {
      if (appToken === REVOKED_APP_TOKEN) {
        const body = { code: 'permission_denied', error: true, message: 'Invalid app_token specified' };
        return createJsonResponse(403, body);
      }
      try {
        return await runQuery(TABLES[tableName], parameters);
      } catch (error) {
        if (error instanceof SoqlError) return createErrorResponse(error);
        throw error;
      }
    },
  };
}
