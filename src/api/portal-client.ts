import pLimit from 'p-limit';
import { z, type ZodType } from 'zod';

import { toCalendarDate, type CalendarDate } from '../domain/calendar';
import { forEachInSlices } from '../domain/collections';
import type { DataSourceKey } from '../domain/data-sources';
import type { Endpoints } from './endpoints';
import { throwIfAborted, type HttpClient, type JsonResponse, type RequestPolicy } from './http-client';
import { RequestError } from './request-error';
import { listOutputNames, serializeQuery, type SoqlQuery } from './soql';

export interface Dataset {
  id: string;
  source: DataSourceKey;
  portal: 'cityPortal' | 'statePortal';
}

/** `order` must identify rows uniquely: the portal's row order is otherwise undefined between pages. */
export type PagedQuery = Omit<SoqlQuery, 'limit' | 'offset'> & { order: readonly string[] };

export interface PageSummary {
  source: DataSourceKey;
  /** The dataset's publication date, or null when the response states none. */
  asOf: CalendarDate | null;
  rowCount: number;
  unreadableRowCount: number;
}

export interface RequestScope {
  signal?: AbortSignal;
  /** Bulk requests have the long timeout and their own concurrency slots, so they never delay a report. */
  isBulk?: boolean;
  /** Gives a citywide aggregate that a report waits for the long timeout, in the report's own slots. */
  hasLongTimeout?: boolean;
  onPage?: (page: PageSummary) => void;
}

type VisitRow<Row> = (row: Row) => void;

export interface PortalClient {
  /** Fetches at most `query.limit` rows. Never derive a total from the length of the result. */
  fetchRows<Row>(dataset: Dataset, query: SoqlQuery, rowSchema: ZodType<Row>): Promise<Row[]>;
  /** Fetches every matching row, page by page. */
  fetchAllRows<Row>(dataset: Dataset, query: PagedQuery, rowSchema: ZodType<Row>): Promise<Row[]>;
  /** Passes every matching row to `visitRow` and retains none, for downloads that would fill the heap. */
  visitAllRows<Row>(
    dataset: Dataset,
    query: PagedQuery,
    rowSchema: ZodType<Row>,
    visitRow: VisitRow<Row>,
  ): Promise<void>;
  /** Returns a client whose requests use `scope`. It shares this client's concurrency slots. */
  withScope(scope: RequestScope): PortalClient;
}

export interface PortalClientOptions {
  http: HttpClient;
  endpoints: Endpoints;
  policy: RequestPolicy;
  appToken?: string;
}

const PAGE_ROW_COUNT = 10_000;
/** From this page size on, compiling the row schema takes less time than it saves. */
const MIN_COMPILED_ROW_COUNT = 100;
const INTERACTIVE_CONCURRENCY = 16;
const BULK_CONCURRENCY = 8;

function readPublicationDate(headers: Headers): CalendarDate | null {
  const epochMs = Date.parse(
    headers.get('Last-Modified') ?? headers.get('X-SODA2-Truth-Last-Modified') ?? '',
  );
  return Number.isNaN(epochMs) ? null : toCalendarDate(epochMs);
}

/**
 * A row omits its null columns, so only `X-SODA2-Fields` tells a dropped column from a null value. The portal
 * omits that header on wide results, and then nothing can be verified.
 */
function verifyColumns(dataset: Dataset, query: SoqlQuery, headers: Headers): void {
  const fieldsText = headers.get('X-SODA2-Fields');
  if (fieldsText === null) return;
  const missingNames = listOutputNames(query).filter((name) => !fieldsText.includes(`"${name}"`));
  if (missingNames.length > 0) {
    throw new RequestError('malformed', `Dataset ${dataset.id} omitted columns: ${missingNames.join(', ')}`);
  }
}

/** Passes each readable row of `body` to `visitRow`, and returns their count. */
async function visitReadableRows<Row>(
  body: readonly unknown[],
  rowSchema: ZodType<Row>,
  visitRow: VisitRow<Row>,
): Promise<number> {
  const schema = body.length >= MIN_COMPILED_ROW_COUNT ? z.compile(rowSchema) : rowSchema;
  let readableRowCount = 0;
  await forEachInSlices(body, (row) => {
    const result = schema.safeParse(row);
    if (!result.success) return;
    readableRowCount += 1;
    visitRow(result.data);
  });
  return readableRowCount;
}

async function collectRows<Row>(visitRows: (visitRow: VisitRow<Row>) => Promise<unknown>): Promise<Row[]> {
  const rows: Row[] = [];
  await visitRows((row) => rows.push(row));
  return rows;
}

export function createPortalClient({ http, endpoints, policy, appToken }: PortalClientOptions): PortalClient {
  const scheduleInteractive = pLimit(INTERACTIVE_CONCURRENCY);
  const scheduleBulk = pLimit(BULK_CONCURRENCY);
  let acceptedToken = appToken;

  async function sendQuery(dataset: Dataset, query: SoqlQuery, scope: RequestScope): Promise<JsonResponse> {
    const sentToken = acceptedToken;
    try {
      return await http.fetchJson({
        url: `${endpoints[dataset.portal]}/resource/${dataset.id}.json`,
        query: serializeQuery(query),
        headers: sentToken ? { 'X-App-Token': sentToken } : undefined,
        signal: scope.signal,
        timeoutMs: scope.isBulk || scope.hasLongTimeout ? policy.bulkTimeoutMs : policy.timeoutMs,
        retryDelaysMs: policy.retryDelaysMs,
        scheduleAttempt: scope.isBulk ? scheduleBulk : scheduleInteractive,
      });
    } catch (error) {
      // The portal rejects a revoked token with 403, but answers the same query anonymously.
      if (!sentToken || !(error instanceof RequestError) || error.status !== 403) throw error;
      acceptedToken = undefined;
      return sendQuery(dataset, query, scope);
    }
  }

  async function visitPage<Row>(
    dataset: Dataset,
    query: SoqlQuery,
    rowSchema: ZodType<Row>,
    visitRow: VisitRow<Row>,
    scope: RequestScope,
  ) {
    const { body, headers } = await sendQuery(dataset, query, scope);
    if (!Array.isArray(body)) throw new RequestError('malformed', `Dataset ${dataset.id} returned no array`);
    verifyColumns(dataset, query, headers);
    const readableRowCount = await visitReadableRows(body, rowSchema, visitRow);
    throwIfAborted(scope.signal);
    // Without one readable row, a changed column would otherwise read as "None recorded".
    if (readableRowCount === 0 && body.length > 0) {
      throw new RequestError('malformed', `All ${body.length} rows of dataset ${dataset.id} are unreadable`);
    }
    scope.onPage?.({
      source: dataset.source,
      asOf: readPublicationDate(headers),
      rowCount: body.length,
      unreadableRowCount: body.length - readableRowCount,
    });
    return { isFull: body.length >= query.limit };
  }

  function createScopedClient(scope: RequestScope): PortalClient {
    const visitAllRows: PortalClient['visitAllRows'] = async (dataset, query, rowSchema, visitRow) => {
      for (let offset = 0; ; offset += PAGE_ROW_COUNT) {
        const pageQuery = { ...query, limit: PAGE_ROW_COUNT, offset };
        const { isFull } = await visitPage(dataset, pageQuery, rowSchema, visitRow, scope);
        if (!isFull) return;
      }
    };
    return {
      fetchRows: (dataset, query, rowSchema) =>
        collectRows((visitRow) => visitPage(dataset, query, rowSchema, visitRow, scope)),
      fetchAllRows: (dataset, query, rowSchema) =>
        collectRows((visitRow) => visitAllRows(dataset, query, rowSchema, visitRow)),
      visitAllRows,
      withScope: (nestedScope) => createScopedClient({ ...scope, ...nestedScope }),
    };
  }

  return createScopedClient({});
}
