import { max, sum } from 'd3-array';
import { z } from 'zod';

import { createClients, type ClientOptions, type Clients } from '../../src/api/create-clients';
import type { PageSummary, PortalClient } from '../../src/api/portal-client';

export interface Finding {
  kind: 'renamedColumn' | 'error' | 'unreadableRows' | 'retried' | 'slow';
  text: string;
}

export interface CheckResult {
  name: string;
  /** Null for a service that is not a portal. */
  rowCount: number | null;
  /** The longest wait for the headers of one response. */
  durationMs: number;
  findings: Finding[];
}

type RunQuery = <Arguments extends unknown[], Result>(
  fetchData: (portal: PortalClient, ...args: Arguments) => Promise<Result>,
  ...args: Arguments
) => Promise<Result | null>;

/** Each method reports one `CheckResult`, and resolves to null when the query fails. */
export interface QueryRunner {
  runQuery: RunQuery;
  /** Allows the timeout of baselines and citywide aggregates. */
  runBulkQuery: RunQuery;
  runRequest<Result>(
    name: string,
    sendRequest: (clients: Clients) => Promise<Result>,
  ): Promise<Result | null>;
}

interface Attempt {
  datasetId: string | null;
  status: number;
  durationMs: number;
  /** Empty for status 200. */
  errorText: string;
}

const MAX_MESSAGE_LENGTH = 300;

const errorBodySchema = z.object({
  message: z.string(),
  errorCode: z.string().optional(),
  data: z.object({ column: z.string().optional() }).optional(),
});

function parseErrorBody(text: string) {
  try {
    return errorBodySchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** The app's errors omit the response body, which names the cause. */
function describeFailure(error: unknown, attempts: readonly Attempt[]): Finding {
  const attempt = attempts.findLast(({ status }) => status !== 200);
  const body = parseErrorBody(attempt?.errorText ?? '');
  const portalMessage = body?.message.slice(0, MAX_MESSAGE_LENGTH);
  if (body?.errorCode === 'query.soql.no-such-column') {
    const column = body.data?.column ?? portalMessage;
    return { kind: 'renamedColumn', text: `Dataset ${attempt?.datasetId} has no column ${column}` };
  }
  const message = error instanceof Error ? error.message : String(error);
  return { kind: 'error', text: portalMessage ? `${message}: ${portalMessage}` : message };
}

/** The app recovers from these responses, so the query itself succeeded. */
function describeRecovery({ datasetId, status }: Attempt): Finding {
  return status === 404
    ? { kind: 'error', text: `Dataset ${datasetId} has been withdrawn` }
    : { kind: 'retried', text: `An attempt returned status ${status}` };
}

export interface RunnerOptions extends ClientOptions {
  slowThresholdMs: number;
  onResult(result: CheckResult): void;
}

export function createQueryRunner({
  slowThresholdMs,
  onResult,
  ...clientOptions
}: RunnerOptions): QueryRunner {
  async function runCheck<Result>(
    name: string,
    isBulk: boolean,
    sendRequest: (clients: Clients) => Promise<Result>,
  ) {
    const attempts: Attempt[] = [];
    const pages: PageSummary[] = [];
    const findings: Finding[] = [];

    const clients = createClients({
      ...clientOptions,
      async fetch(input, init) {
        const startMs = performance.now();
        const response = await clientOptions.fetch(input, init);
        attempts.push({
          datasetId: /\/resource\/([\w-]+)\.json/.exec(String(input))?.[1] ?? null,
          status: response.status,
          durationMs: Math.round(performance.now() - startMs),
          errorText: response.status === 200 ? '' : await response.clone().text(),
        });
        return response;
      },
    });
    const portal = clients.portal.withScope({ isBulk, onPage: (page) => pages.push(page) });

    let result: Result | null = null;
    try {
      result = await sendRequest({ ...clients, portal });
      findings.push(...attempts.filter(({ status }) => status !== 200).map(describeRecovery));
    } catch (error) {
      findings.push(describeFailure(error, attempts));
    }

    const rowCount = pages.length === 0 ? null : sum(pages, (page) => page.rowCount);
    const unreadableRowCount = sum(pages, (page) => page.unreadableRowCount);
    const durationMs = max(attempts, (attempt) => attempt.durationMs) ?? 0;
    if (unreadableRowCount > 0)
      findings.push({ kind: 'unreadableRows', text: `${unreadableRowCount} of ${rowCount} rows` });
    if (durationMs > slowThresholdMs) findings.push({ kind: 'slow', text: `${durationMs} ms` });
    const datasetId = attempts[0]?.datasetId;
    onResult({ name: datasetId ? `${name} (${datasetId})` : name, rowCount, durationMs, findings });
    return result;
  }

  return {
    runQuery: (fetchData, ...args) =>
      runCheck(fetchData.name, false, ({ portal }) => fetchData(portal, ...args)),
    runBulkQuery: (fetchData, ...args) =>
      runCheck(fetchData.name, true, ({ portal }) => fetchData(portal, ...args)),
    runRequest: (name, sendRequest) => runCheck(name, false, sendRequest),
  };
}
