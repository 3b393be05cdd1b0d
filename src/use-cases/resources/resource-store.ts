import { hashKey, QueryClient, QueryObserver, type FetchQueryOptions } from '@tanstack/query-core';

import type { PageSummary } from '../../api/portal-client';
import type { DataServices } from '../../services/data-services';
import { fetchSnapshot } from './fetch-snapshot';
import type { Resource, ResourceState, Snapshot } from './resource';
import { readSnapshot, storeSnapshot } from './snapshot-cache';

/** The first element of the query key of every resource. */
export const RESOURCE_QUERY_KEY = 'resource';

const MAX_BASELINE_DELAY_MS = 1_000;
const BASELINE_POLL_INTERVAL_MS = 25;

class OfflineError extends Error {}

/** Holds the in-memory state of every resource, over the SQLite cache and the network. */
export interface ResourceStore {
  services: DataServices;
  queryClient: QueryClient;
  getQueryOptions<Data>(resource: Resource<Data>): FetchQueryOptions<Snapshot<Data>>;
  getState<Data>(resource: Resource<Data>): ResourceState<Data>;
  /** Returns a fresh copy, or the last good copy when the fetch fails. Rejects when there is neither. */
  load<Data>(resource: Resource<Data>): Promise<Snapshot<Data>>;
  /** Fetches the resources regardless of their age. A failure shows in their state. */
  refresh(resources: readonly Resource<unknown>[]): Promise<void>;
  /**
   * Call it when code throws on the data of `resources`. Their copies from SQLite, whose shape is not validated,
   * then count as missing and are fetched again. Returns false when there is no such copy left to reject.
   */
  rejectStoredCopies(resources: readonly Resource<unknown>[]): boolean;
  /** Calls `listener` for each downloaded page, to show progress. Returns the function that unsubscribes it. */
  subscribeToPages(listener: (page: PageSummary) => void): () => void;
}

export function createResourceStore(services: DataServices): ResourceStore {
  const { database, clock, network } = services;
  const pageListeners = new Set<(page: PageSummary) => void>();
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always' },
      mutations: { networkMode: 'always' },
    },
  });

  const storedCopyStatuses = new WeakMap<Snapshot<unknown>, 'accepted' | 'rejected'>();

  function isUsable<Data>(snapshot: Snapshot<Data> | undefined): snapshot is Snapshot<Data> {
    return snapshot !== undefined && storedCopyStatuses.get(snapshot) !== 'rejected';
  }

  function isFresh({ fetchedAt, expiresAt }: Snapshot<unknown>): boolean {
    const now = clock.getTime();
    return now >= fetchedAt && now < expiresAt;
  }

  function getQueryKey(resource: Resource<unknown>) {
    return [RESOURCE_QUERY_KEY, resource.scope, resource.key];
  }

  async function pollPlaceRequests(): Promise<void> {
    const deadline = performance.now() + MAX_BASELINE_DELAY_MS;
    while (
      performance.now() < deadline &&
      queryClient.isFetching({ queryKey: [RESOURCE_QUERY_KEY, 'place'] }) > 0
    ) {
      await new Promise((resolve) => setTimeout(resolve, BASELINE_POLL_INTERVAL_MS));
    }
  }

  let placeRequestsPoll: Promise<void> | null = null;

  /** Baselines share one deadline, so that one that a report reads late does not also start late. */
  function waitForPlaceRequests(): Promise<void> {
    placeRequestsPoll ??= pollPlaceRequests().finally(() => (placeRequestsPoll = null));
    return placeRequestsPoll;
  }

  async function runQuery<Data>(
    resource: Resource<Data>,
    signal: AbortSignal | undefined,
    isDependency: boolean,
  ) {
    const queryKey = getQueryKey(resource);
    // With a copy in memory, this run is a refresh and skips the cache.
    if (queryClient.getQueryData(queryKey) === undefined) {
      const cachedSnapshot = await readSnapshot(database, resource);
      if (cachedSnapshot !== null) {
        storedCopyStatuses.set(cachedSnapshot, 'accepted');
        if (isFresh(cachedSnapshot)) return cachedSnapshot;
        queryClient.setQueryData(queryKey, cachedSnapshot);
      }
    }
    if (!network.isOnline()) throw new OfflineError('The device is offline');
    // The resource that loads a dependency has already waited.
    if (resource.scope === 'baseline' && !isDependency) await waitForPlaceRequests();
    const dependencies: Resource<unknown>[] = [];
    function loadSnapshot<DependencyData>(dependency: Resource<DependencyData>) {
      dependencies.push(dependency);
      return load(dependency, true);
    }
    try {
      const onPage = (page: PageSummary) => pageListeners.forEach((listener) => listener(page));
      const snapshot = await fetchSnapshot(services, resource, { signal, loadSnapshot, onPage });
      return await storeSnapshot(database, resource, snapshot);
    } catch (error) {
      if (error instanceof TypeError) rejectStoredCopies(dependencies);
      throw network.isOnline() ? error : new OfflineError('The device went offline');
    }
  }

  function getQueryOptions<Data>(
    resource: Resource<Data>,
    isDependency = false,
  ): FetchQueryOptions<Snapshot<Data>> {
    return {
      queryKey: getQueryKey(resource),
      // TanStack Query cancels an unobserved query only if its function has read `context.signal`.
      queryFn: (context) =>
        runQuery(resource, resource.scope === 'place' ? context.signal : undefined, isDependency),
      staleTime: ({ state }) => (isUsable(state.data) && isFresh(state.data) ? Infinity : 0),
      structuralSharing: false,
    };
  }

  function getState<Data>(resource: Resource<Data>): ResourceState<Data> {
    // A report reads about 70 states on each update, and `getQueryState` merges the default options for each.
    const state = queryClient.getQueryCache().get<Snapshot<Data>>(hashKey(getQueryKey(resource)))?.state;
    const isFetching = state?.fetchStatus === 'fetching';
    const hasFailed = state?.status === 'error' && !isFetching;
    const failure = state?.error instanceof OfflineError ? 'offline' : 'error';
    const snapshot = state?.data;
    if (!isUsable(snapshot)) return { status: hasFailed ? failure : 'loading' };
    return {
      ...snapshot,
      status: 'ready',
      isRefreshing: isFetching,
      refreshFailure: hasFailed ? failure : null,
    };
  }

  async function load<Data>(resource: Resource<Data>, isDependency = false): Promise<Snapshot<Data>> {
    const options = getQueryOptions(resource, isDependency);
    // Without an observer of its own, the query is canceled when a screen that also reads the resource closes.
    const unsubscribe = new QueryObserver(queryClient, { ...options, enabled: false }).subscribe(
      () => undefined,
    );
    try {
      return await queryClient.fetchQuery(options);
    } catch (error) {
      const lastGoodSnapshot = queryClient.getQueryData<Snapshot<Data>>(getQueryKey(resource));
      if (!isUsable(lastGoodSnapshot)) throw error;
      return lastGoodSnapshot;
    } finally {
      unsubscribe();
    }
  }

  async function refresh(resources: readonly Resource<unknown>[]): Promise<void> {
    await Promise.all(
      resources.map((resource) => queryClient.prefetchQuery({ ...getQueryOptions(resource), staleTime: 0 })),
    );
  }

  function rejectStoredCopies(resources: readonly Resource<unknown>[]): boolean {
    const rejectedResources: Resource<unknown>[] = [];
    for (const resource of resources) {
      const snapshot = queryClient.getQueryData<Snapshot<unknown>>(getQueryKey(resource));
      if (snapshot === undefined || storedCopyStatuses.get(snapshot) !== 'accepted') continue;
      storedCopyStatuses.set(snapshot, 'rejected');
      rejectedResources.push(resource);
    }
    void refresh(rejectedResources);
    return rejectedResources.length > 0;
  }

  return {
    services,
    queryClient,
    getQueryOptions,
    getState,
    load: (resource) => load(resource),
    refresh,
    rejectStoredCopies,
    subscribeToPages(listener) {
      pageListeners.add(listener);
      return () => pageListeners.delete(listener);
    },
  };
}
