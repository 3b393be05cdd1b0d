import { setTimeout as delay } from 'node:timers/promises';

import { createClients } from '../../src/api/create-clients';
import { bblSchema } from '../../src/domain/bbl';
import { toCalendarDate } from '../../src/domain/calendar';
import type { Report } from '../../src/domain/report/report-model';
import { createNetworkSwitch } from '../../src/services/network-switch';
import { openDatabase, type SqlParameter } from '../../src/storage/database';
import { buildBuildingReport } from '../../src/use-cases/report/building-report';
import { buildZipReport } from '../../src/use-cases/report/zip/zip-report';
import { observeModel } from '../../src/use-cases/resources/model-observer';
import type { ReadResource, ResourceScope } from '../../src/use-cases/resources/resource';
import { createResourceStore } from '../../src/use-cases/resources/resource-store';
import { createMemoryConnection } from '../fakes/memory-database';
import { TEST_TIME } from '../support/test-environment';
import { createFaultyFetch, type GetResponse } from './faulty-fetch';

export type ReportTarget = { bbl: string } | { zip: string };

const POLICY = { timeoutMs: 5, bulkTimeoutMs: 5, geocoderTimeoutMs: 5, retryDelaysMs: [0, 0, 0] };

function buildReport(target: ReportTarget, read: ReadResource): Report {
  const today = toCalendarDate(TEST_TIME);
  const result =
    'zip' in target
      ? buildZipReport({ zip: target.zip, today }, read)
      : buildBuildingReport(
          { bbl: bblSchema.parse(target.bbl), bin: null, searchedPlace: null, today },
          read,
        );
  if (result.status === 'notFound') throw new Error(`No report for ${JSON.stringify(target)}`);
  return result.report;
}

export interface CacheRow {
  key: string;
  version: number;
  payload: string;
}

/** One phone with its own database, the real clients and a connection that can fail. */
export async function createFaultyDevice(getResponse: GetResponse) {
  const executeSql = await createMemoryConnection();
  const network = createNetworkSwitch();
  const connection = createFaultyFetch(getResponse, () => network.setOnline(false));
  const services = {
    ...createClients({ fetch: connection.fetch, policy: POLICY }),
    database: await openDatabase(executeSql),
    clock: { getTime: () => TEST_TIME },
    network,
  };

  /** Starts the app with empty memory, and keeps the report on screen until `close`. */
  function openReport(target: ReportTarget) {
    const store = createResourceStore(services);
    store.queryClient.setDefaultOptions({
      queries: { ...store.queryClient.getDefaultOptions().queries, gcTime: Infinity },
    });
    const scopesByKey = new Map<string, ResourceScope>();
    const observer = observeModel(store, (read) =>
      buildReport(target, (resource) => {
        scopesByKey.set(resource.key, resource.scope);
        return read(resource);
      }),
    );
    let onSettled = () => {};
    const close = observer.subscribe((isSettled) => isSettled && onSettled());

    async function waitUntilSettled(): Promise<Report> {
      await new Promise<void>((resolve) => (onSettled = resolve));
      return observer.getModel();
    }

    return {
      waitUntilSettled,
      /** The dependencies of a resource that has failed can still be loading. */
      async waitUntilIdle() {
        while (store.queryClient.isFetching() > 0) await delay(1);
      },
      refresh() {
        void observer.refresh();
        return waitUntilSettled();
      },
      /** Presses every retry button, and returns the current report when there is none. */
      async retry() {
        void observer.retry();
        return store.queryClient.isFetching() > 0 ? waitUntilSettled() : observer.getModel();
      },
      /** The resources that the report has read, without their dependencies. */
      scopesByKey,
      close,
    };
  }

  return {
    connection,
    network,
    openReport,
    async readCache(): Promise<CacheRow[]> {
      const rows = await executeSql('SELECT key, version, payload FROM cache_entries', []);
      return rows.map(([key, version, payload]) => ({
        key: String(key),
        version: Number(version),
        payload: String(payload),
      }));
    },
    async writeCache(rows: readonly CacheRow[]) {
      for (const { key, version, payload } of rows) {
        const parameters: SqlParameter[] = [key, version, TEST_TIME, payload.length, payload];
        await executeSql(
          'INSERT OR REPLACE INTO cache_entries (key, version, stored_at, payload_length, payload) VALUES (?, ?, ?, ?, ?)',
          parameters,
        );
      }
    },
  };
}

/** Expires the entry without moving the clock, so that the fault-free report stays the same. */
export function expireCacheRow(row: CacheRow): CacheRow {
  return { ...row, payload: row.payload.replace(/"expiresAt":\d+/, `"expiresAt":${TEST_TIME}`) };
}

export function isIncomplete(row: CacheRow): boolean {
  return !row.payload.endsWith('"unreadableRowCount":0}');
}
