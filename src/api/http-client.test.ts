import { createHttpClient, DEFAULT_REQUEST_POLICY } from './http-client';

const REQUEST = {
  url: 'https://portal.test/resource',
  query: { text: '12 Private Street' },
  timeoutMs: DEFAULT_REQUEST_POLICY.timeoutMs,
  retryDelaysMs: DEFAULT_REQUEST_POLICY.retryDelaysMs,
};

/** Responds with each status in turn and then repeats the last. Records the fake clock at each attempt. */
function createFakeFetch(statuses) {
  const attemptTimesMs = [];
  async function fetch() {
    const status = statuses[attemptTimesMs.length] ?? statuses.at(-1);
    attemptTimesMs.push(Date.now());
    return new Response('[1]', { status });
  }
  return { fetch, attemptTimesMs };
}

function createUnresponsiveFetch() {
  return jest.fn((_, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)));
}

/** Resolves to the response or to the error. */
function startRequest(fetch, overrides = {}) {
  return createHttpClient(fetch)
    .fetchJson({ ...REQUEST, ...overrides })
    .catch((error) => error);
}

async function runRequest(fetch) {
  const outcome = startRequest(fetch);
  await jest.runAllTimersAsync();
  return outcome;
}

beforeEach(() => jest.useFakeTimers({ now: 0, doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

test('backs off 2, 4 and 8 seconds and then reports the status', async () => {
  const { fetch, attemptTimesMs } = createFakeFetch([503]);

  expect(await runRequest(fetch)).toMatchObject({ kind: 'status', status: 503 });
  expect(attemptTimesMs).toEqual([0, 2_000, 6_000, 14_000]);
});

test.each([202, 429, 500, 503])('retries status %i', async (status) => {
  const { fetch, attemptTimesMs } = createFakeFetch([status, 200]);

  expect((await runRequest(fetch)).body).toEqual([1]);
  expect(attemptTimesMs).toHaveLength(2);
});

test.each([400, 403, 404])('does not retry status %i', async (status) => {
  const { fetch, attemptTimesMs } = createFakeFetch([status, 200]);

  expect(await runRequest(fetch)).toMatchObject({ kind: 'status', status });
  expect(attemptTimesMs).toHaveLength(1);
});

test('times out after 15 seconds without a retry', async () => {
  const fetch = createUnresponsiveFetch();

  expect(await runRequest(fetch)).toMatchObject({ kind: 'timeout' });
  expect(Date.now()).toBe(15_000);
  expect(fetch).toHaveBeenCalledTimes(1);
});

test('reports a failure without a response as a network error', async () => {
  expect(await runRequest(() => Promise.reject(new TypeError('offline')))).toMatchObject({ kind: 'network' });
});

test.each(['', '[{"a":', '<html></html>'])('reports the body %p as malformed', async (bodyText) => {
  expect(await runRequest(async () => new Response(bodyText))).toMatchObject({ kind: 'malformed' });
});

test('an error message does not hold the query', async () => {
  const error = await runRequest((url) => Promise.reject(new TypeError(`Failed to fetch ${url}`)));

  expect(error.message).not.toContain('Private');
});

test('sends no cookies', async () => {
  const fetch = jest.fn(async () => new Response('[]'));

  await runRequest(fetch);

  expect(fetch.mock.calls[0][1].credentials).toBe('omit');
});

test('sends text that was cut inside an emoji', async () => {
  const fetch = jest.fn(async () => new Response('[]'));

  await startRequest(fetch, { query: { text: 'pizza 🍕🍕'.slice(0, -1) } });

  expect(new URL(fetch.mock.calls[0][0]).searchParams.get('text')).toBe('pizza 🍕');
});

describe('cancellation', () => {
  test('an aborted signal sends no request', async () => {
    const fetch = createUnresponsiveFetch();

    expect(await startRequest(fetch, { signal: AbortSignal.abort() })).toMatchObject({ name: 'AbortError' });
    expect(fetch).not.toHaveBeenCalled();
  });

  test.each([
    ['a pending request', createUnresponsiveFetch],
    ['a backoff', () => jest.fn(createFakeFetch([503]).fetch)],
  ])('aborting ends %s and leaves no timer', async (_, createFetch) => {
    const fetch = createFetch();
    const abortController = new AbortController();
    const outcome = startRequest(fetch, { signal: abortController.signal });
    await jest.advanceTimersByTimeAsync(1_000);

    abortController.abort();

    expect(await outcome).toMatchObject({ name: 'AbortError' });
    expect(fetch).toHaveBeenCalledTimes(1);
    expect(jest.getTimerCount()).toBe(0);
  });
});
