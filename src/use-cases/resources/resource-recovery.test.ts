import { z } from 'zod';

import { createTestEnvironment } from '../../../test/support/test-environment';
import { waitUntil } from '../../../test/support/wait-until';
import { DAY_MS } from '../../domain/calendar';
import { observeModel, resolveModel } from './model-observer';

function createResource(key, fetch, scope = 'place') {
  return { key, version: 1, scope, fetch };
}

/** Each fetch stays pending until the test resolves it. */
function createDeferredResource(key, scope = 'place') {
  const calls = [];
  const resource = createResource(
    key,
    ({ signal }) => new Promise((resolve) => calls.push({ signal, resolve })),
    scope,
  );
  async function waitForCall(index) {
    await waitUntil(() => calls[index] !== undefined);
    return calls[index];
  }
  return { resource, calls, waitForCall };
}

/** Returns the function that closes the screen. */
function openScreen(store, resource) {
  return observeModel(store, (read) => read(resource)).subscribe(() => undefined);
}

function resolveState(store, resource) {
  return resolveModel(store, (read) => read(resource));
}

describe('cancellation', () => {
  test('a query that two screens share continues when one of them closes', async () => {
    const { store } = await createTestEnvironment();
    const { resource, waitForCall } = createDeferredResource('shared');
    const closeScreen = openScreen(store, resource);
    const state = resolveState(store, resource);
    const call = await waitForCall(0);

    closeScreen();
    call.resolve('data');

    expect(await state).toMatchObject({ data: 'data' });
  });

  test('a dependency continues when another screen that reads it closes', async () => {
    const { store } = await createTestEnvironment();
    const { resource, waitForCall } = createDeferredResource('input');
    const closeScreen = openScreen(store, resource);
    const call = await waitForCall(0);
    const derived = createResource('derived', ({ load }) => {
      const data = load(resource);
      closeScreen();
      call.resolve('data');
      return data;
    });

    expect(await resolveState(store, derived)).toMatchObject({ data: 'data' });
  });

  test('a screen that closes and opens again ignores the canceled fetch', async () => {
    const { store } = await createTestEnvironment();
    const { resource, waitForCall } = createDeferredResource('place');
    const closeScreen = openScreen(store, resource);
    const canceledCall = await waitForCall(0);

    closeScreen();
    const state = resolveState(store, resource);
    canceledCall.resolve('canceled');
    (await waitForCall(1)).resolve('current');

    expect(await state).toMatchObject({ data: 'current' });
  });

  test('a baseline that outlives its screen is downloaded once', async () => {
    const { store } = await createTestEnvironment();
    const { resource, calls, waitForCall } = createDeferredResource('baseline', 'baseline');
    const closeScreen = openScreen(store, resource);
    const call = await waitForCall(0);

    closeScreen();
    const state = resolveState(store, resource);
    call.resolve('data');

    expect(await state).toMatchObject({ data: 'data' });
    expect(calls).toHaveLength(1);
  });
});

test('after a restart, an interrupted baseline does not download its finished dependencies again', async () => {
  const { store, createStore } = await createTestEnvironment();
  const finished = createResource('finished', jest.fn().mockResolvedValue(1), 'baseline');
  const fetchInterrupted = jest
    .fn()
    .mockRejectedValueOnce(new Error('Injected failure'))
    .mockResolvedValue(2);
  const interrupted = createResource('interrupted', fetchInterrupted, 'baseline');
  const total = createResource(
    'total',
    async ({ load }) => (await load(finished)) + (await load(interrupted)),
    'baseline',
  );
  await resolveState(store, total);

  expect(await resolveState(createStore(), total)).toMatchObject({ data: 3 });
  expect(finished.fetch).toHaveBeenCalledTimes(1);
});

test('the data of a closed screen leaves memory', async () => {
  const { store } = await createTestEnvironment();
  store.queryClient.setQueryDefaults(['resource'], { gcTime: 0 });
  const input = createResource('input', async () => 1, 'baseline');
  const queryCache = store.queryClient.getQueryCache();

  await resolveState(
    store,
    createResource('derived', ({ load }) => load(input)),
  );
  await new Promise((resolve) => queryCache.subscribe(() => queryCache.getAll().length === 0 && resolve()));

  expect(queryCache.getAll()).toEqual([]);
});

describe('a stored copy of the wrong shape', () => {
  const names = createResource('names', async () => ['a', 'b']);
  const joinNames = (read) => {
    const state = read(names);
    return state.status === 'ready' ? state.data.join() : state.status;
  };

  async function createEnvironment() {
    const environment = await createTestEnvironment();
    await environment.createStore().load({ ...names, fetch: async () => 7 });
    return environment;
  }

  test('is fetched again when the model throws on it', async () => {
    const { store } = await createEnvironment();

    expect(await resolveModel(store, joinNames)).toBe('a,b');
  });

  test('is unavailable offline', async () => {
    const { store, setOffline } = await createEnvironment();
    setOffline(true);

    expect(await resolveModel(store, joinNames)).toBe('offline');
  });

  test('does not fail the retry of a resource that depends on it', async () => {
    const { store } = await createEnvironment();
    const derived = createResource('derived', async ({ load }) => (await load(names)).join());
    await resolveState(store, derived);

    expect(await resolveState(store, derived)).toMatchObject({ data: 'a,b' });
  });

  test('does not hide a model that also throws on fetched data', async () => {
    const { store } = await createEnvironment();

    await expect(resolveModel(store, (read) => read(names).data?.toFixed().join())).rejects.toThrow(
      TypeError,
    );
  });
});

describe('a baseline with one unreadable row', () => {
  const baseline = createResource(
    'baseline',
    async ({ portal }) => {
      const dataset = { id: 'wvxf-dwi5', source: 'violations', portal: 'cityPortal' };
      return (await portal.fetchAllRows(dataset, { select: ['violationid'], order: [':id'] }, z.object({})))
        .length;
    },
    'baseline',
  );

  async function createEnvironment(rowCount) {
    const environment = await createTestEnvironment();
    await environment.city.runSql(
      `INSERT INTO "wvxf-dwi5" (violationid) SELECT range FROM range(${rowCount})`,
    );
    environment.city.injectFault({ target: 'all', fault: 'unreadableRow', count: 1 });
    return environment;
  }

  test('fails when it has as few rows as a table of ZIP totals', async () => {
    const { store } = await createEnvironment(177);

    expect(await resolveState(store, baseline)).toEqual({ status: 'error' });
  });

  test('is used when it has as many rows as the comparison sample', async () => {
    const { store } = await createEnvironment(900);

    expect(await resolveState(store, baseline)).toMatchObject({ data: 899, unreadableRowCount: 1 });
  });

  test('is downloaded again after a day', async () => {
    const { store, clock } = await createEnvironment(900);
    await store.load(baseline);

    clock.advance(DAY_MS);

    expect(await store.load(baseline)).toMatchObject({ data: 900, unreadableRowCount: 0 });
  });
});
