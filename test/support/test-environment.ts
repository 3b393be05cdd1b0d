import { createClients } from '../../src/api/create-clients';
import type { RequestPolicy } from '../../src/api/http-client';
import { createNetworkSwitch } from '../../src/services/network-switch';
import { createResourceStore, type ResourceStore } from '../../src/use-cases/resources/resource-store';
import { createFakeCity, type FakeCity } from '../fakes/fake-city';
import { createFakeClock } from '../fakes/fake-clock';
import { openMemoryDatabase } from '../fakes/memory-database';
import { TEST_POLICY } from './request-policy';

export const TEST_TIME = Date.parse('2027-01-11T12:00:00-05:00');

const cleanupCallbacks: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanupCallbacks.splice(0).reverse()) await cleanUp();
});

/** Generates the sample city once for the calling test file. Rows that a test inserts stay for later tests. */
export function shareSampleCity(options: Partial<Parameters<typeof createFakeCity>[0]> = {}): () => FakeCity {
  let city: FakeCity;
  beforeAll(async () => {
    city = await createFakeCity({ now: TEST_TIME, ...options });
  });
  afterEach(() => {
    city.clearFaults();
    city.setOffline(false);
    city.requests.length = 0;
  });
  afterAll(() => city.close());
  return () => city;
}

/** Aborts every request when the test ends, so that none reaches a shared city or keeps a timer running afterwards. */
function createTestScopedFetch(city: FakeCity): typeof fetch {
  const controller = new AbortController();
  cleanupCallbacks.push(() => controller.abort());
  return (input, init) => {
    const signal = AbortSignal.any([controller.signal, ...(init?.signal ? [init.signal] : [])]);
    return city.fetch(input, { ...init, signal });
  };
}

export interface TestOptions {
  /** Defaults to an empty city of this test's own, to fill with `city.insertRows`. */
  city?: FakeCity;
  now?: number;
  policy?: Partial<RequestPolicy>;
}

/** Creates the real clients and an empty database over a fake city. */
export async function createTestEnvironment(options: TestOptions = {}) {
  const { now = TEST_TIME } = options;
  const city = options.city ?? (await createFakeCity({ now, scale: 'empty' }));
  if (options.city === undefined) cleanupCallbacks.push(() => city.close());

  const clock = createFakeClock(now);
  const network = createNetworkSwitch();
  const clients = createClients({
    fetch: createTestScopedFetch(city),
    policy: { ...TEST_POLICY, ...options.policy },
  });
  const services = { ...clients, database: await openMemoryDatabase(), clock, network };

  /** Each store starts with empty memory over the same database, as after a restart of the app. */
  function createStore(): ResourceStore {
    const store = createResourceStore(services);
    const { queries, mutations } = store.queryClient.getDefaultOptions();
    // Garbage collection timers would keep the test process alive.
    store.queryClient.setDefaultOptions({
      queries: { ...queries, gcTime: Infinity },
      mutations: { ...mutations, gcTime: Infinity },
    });
    cleanupCallbacks.push(() => store.queryClient.clear());
    return store;
  }

  function setOffline(isOffline: boolean): void {
    city.setOffline(isOffline);
    network.setOnline(!isOffline);
  }

  return { city, clock, services, store: createStore(), createStore, setOffline };
}

export type TestEnvironment = Awaited<ReturnType<typeof createTestEnvironment>>;
