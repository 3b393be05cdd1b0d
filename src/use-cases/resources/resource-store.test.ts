import { createTestEnvironment } from '../../../test/support/test-environment';
import { DAY_MS, HOUR_MS } from '../../domain/calendar';
import { cacheEntries } from '../../storage/schema';
import { observeModel, resolveModel } from './model-observer';

/** Each fetch returns the next number, starting from 1. */
function createCounterResource(overrides = {}) {
  let fetchCount = 0;
  return { key: 'counter', version: 1, scope: 'place', fetch: async () => (fetchCount += 1), ...overrides };
}

function resolveState(store, resource) {
  return resolveModel(store, (read) => read(resource));
}

const rejectFetch = () => Promise.reject(new Error('Injected failure'));

async function createCachedCounter() {
  const environment = await createTestEnvironment();
  const resource = createCounterResource();
  await environment.store.load(resource);
  return { ...environment, resource };
}

test('a copy under 24 hours old is served after a restart', async () => {
  const { clock, createStore, resource } = await createCachedCounter();
  clock.advance(23 * HOUR_MS);

  expect(await resolveState(createStore(), resource)).toMatchObject({ data: 1 });
});

test('an expired copy is shown until its replacement arrives', async () => {
  const { clock, createStore, resource } = await createCachedCounter();
  clock.advance(DAY_MS);
  const store = createStore();
  const fetch = async () => `replaces ${store.getState(resource).data}`;

  expect(await resolveState(store, { ...resource, fetch })).toMatchObject({ data: 'replaces 1' });
});

test('a refresh ignores the cache', async () => {
  const { store, resource } = await createCachedCounter();

  await store.refresh([resource]);

  expect(store.getState(resource)).toMatchObject({ data: 2 });
});

test('a failed refresh keeps the last good copy', async () => {
  const { clock, createStore, resource } = await createCachedCounter();
  clock.advance(DAY_MS);

  const state = await resolveState(createStore(), { ...resource, fetch: rejectFetch });

  expect(state).toMatchObject({ status: 'ready', data: 1, refreshFailure: 'error' });
});

test('offline, an expired copy opens', async () => {
  const { clock, createStore, resource, setOffline } = await createCachedCounter();
  clock.advance(30 * DAY_MS);
  setOffline(true);

  expect(await resolveState(createStore(), resource)).toMatchObject({ data: 1, refreshFailure: 'offline' });
});

test('offline, an uncached resource is offline and not an error', async () => {
  const { store, setOffline } = await createTestEnvironment();
  setOffline(true);

  expect(await resolveState(store, createCounterResource())).toEqual({ status: 'offline' });
});

test('a copy of another version is fetched again', async () => {
  const { createStore, resource } = await createCachedCounter();

  expect(await resolveState(createStore(), { ...resource, version: 2 })).toMatchObject({ data: 2 });
});

test.each(['{"data":', '{}', 'null'])('the unreadable cache entry %s is fetched again', async (payload) => {
  const { createStore, resource, services } = await createCachedCounter();
  await services.database.orm.update(cacheEntries).set({ payload });

  expect(await resolveState(createStore(), resource)).toMatchObject({ data: 2 });
});

test('data that cannot be stored is shown and marked', async () => {
  const { store, services } = await createTestEnvironment();
  await services.database.orm.run('PRAGMA query_only = ON');

  expect(await resolveState(store, createCounterResource())).toMatchObject({ data: 1, isStored: false });
});

test('a derived resource expires with its input', async () => {
  const { clock, store } = await createTestEnvironment();
  const input = createCounterResource({ scope: 'baseline' });
  const derived = { key: 'derived', version: 1, scope: 'baseline', fetch: ({ load }) => load(input) };
  await store.load(input);
  clock.advance(6 * DAY_MS);
  await store.load(derived);
  clock.advance(2 * DAY_MS);

  expect(await store.load(derived)).toMatchObject({ data: 2 });
});

test('closing a screen cancels the requests of its place', async () => {
  const { store } = await createTestEnvironment();
  let unsubscribe;

  const signal = await new Promise((resolve) => {
    const resource = createCounterResource({
      fetch: (context) => new Promise(() => resolve(context.signal)),
    });
    unsubscribe = observeModel(store, (read) => read(resource)).subscribe(() => undefined);
  });
  unsubscribe();

  expect(signal.aborted).toBe(true);
});
