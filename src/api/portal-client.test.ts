import fc from 'fast-check';
import { z } from 'zod';

import { createFakeCity } from '../../test/fakes/fake-city';
import { REVOKED_APP_TOKEN } from '../../test/fakes/portal/fake-portal';
import { TEST_POLICY } from '../../test/support/request-policy';
import { LIVE_ENDPOINTS } from './endpoints';
import { createHttpClient } from './http-client';
import { createPortalClient } from './portal-client';
import { soql } from './soql';

// 10 p.m. on January 10 in New York.
const NOW = Date.parse('2027-01-11T03:00:00Z');
const DATASET = { id: 'wvxf-dwi5', source: 'violations', portal: 'cityPortal' };
const QUERY = { select: ['violationid', 'class'], order: ['violationid'], limit: 10 };
const rowSchema = z.object({ violationid: z.string(), class: z.string() });

let city;

beforeEach(async () => {
  city = await createFakeCity({ now: NOW, scale: 'empty' });
});
afterEach(() => city.close());

function createClient(overrides = {}) {
  return createPortalClient({
    http: createHttpClient(city.fetch),
    endpoints: LIVE_ENDPOINTS,
    policy: TEST_POLICY,
    ...overrides,
  });
}

function insertViolations(rowCount) {
  return city.runSql(
    `INSERT INTO "wvxf-dwi5" (violationid, class) SELECT range, 'C' FROM range(${rowCount})`,
  );
}

function flushPromises() {
  return new Promise(setImmediate);
}

test('any text reaches the portal unchanged', async () => {
  const characterArbitrary = fc.oneof(fc.constantFrom(...'\'"\\%&+#=?;- \n'), fc.fullUnicode());
  const textArbitrary = fc.stringOf(characterArbitrary.filter((character) => character !== '\0'));
  await insertViolations(1);

  await fc.assert(
    fc.asyncProperty(textArbitrary, async (text) => {
      const query = { select: [soql`${text} AS echo`], limit: 1 };

      expect(await createClient().fetchRows(DATASET, query, z.object({ echo: z.string() }))).toEqual([
        { echo: text },
      ]);
    }),
  );
});

describe('paging', () => {
  test.each([
    [0, 1],
    [10_000, 2],
    [20_001, 3],
  ])('fetches each of %i rows once in %i requests', async (rowCount, expectedRequestCount) => {
    await insertViolations(rowCount);

    const rows = await createClient().fetchAllRows(DATASET, QUERY, rowSchema);

    expect(rows.map((row) => Number(row.violationid))).toEqual([...Array(rowCount).keys()]);
    expect(city.requests).toHaveLength(expectedRequestCount);
  });

  test('an unreadable row does not end the paging early', async () => {
    await insertViolations(10_001);
    await city.runSql('UPDATE "wvxf-dwi5" SET class = NULL WHERE violationid = 0');

    expect(await createClient().fetchAllRows(DATASET, QUERY, rowSchema)).toHaveLength(10_000);
  });

  test('a failed page fails the whole result', async () => {
    await insertViolations(10_001);
    city.injectFault({ target: (url) => url.includes('offset'), fault: { status: 500 } });

    await expect(createClient().fetchAllRows(DATASET, QUERY, rowSchema)).rejects.toMatchObject({
      status: 500,
    });
  });

  test('aborting stops before the next page', async () => {
    await insertViolations(10_001);
    const abortController = new AbortController();
    const client = createClient().withScope({
      signal: abortController.signal,
      onPage: () => abortController.abort(),
    });

    await expect(client.fetchAllRows(DATASET, QUERY, rowSchema)).rejects.toMatchObject({
      name: 'AbortError',
    });
    expect(city.requests).toHaveLength(1);
  });
});

describe('validation', () => {
  test('reports unreadable rows and the publication date in New York', async () => {
    await city.insertRows('violations', [{ violationid: 1, class: 'A' }, { violationid: 2 }]);
    const onPage = jest.fn();

    await createClient().withScope({ onPage }).fetchRows(DATASET, QUERY, rowSchema);

    expect(onPage.mock.calls).toEqual([
      [{ source: 'violations', asOf: '2027-01-10', rowCount: 2, unreadableRowCount: 1 }],
    ]);
  });

  test('a page without a readable row is an error, not an empty result', async () => {
    await city.insertRows('violations', [{ violationid: 1 }]);

    await expect(createClient().fetchRows(DATASET, QUERY, rowSchema)).rejects.toMatchObject({
      kind: 'malformed',
    });
  });

  test('a column that the response omits is an error, although its schema allows null', async () => {
    await city.insertRows('violations', [{ violationid: 1, class: 'A' }]);
    city.injectFault({ target: 'all', fault: 'droppedColumn' });

    await expect(createClient().fetchRows(DATASET, QUERY, rowSchema.partial())).rejects.toThrow(
      'Dataset wvxf-dwi5 omitted columns: class',
    );
  });

  test('a column that is null in every row is not an omitted column', async () => {
    await city.insertRows('violations', [{ violationid: 1 }]);

    expect(await createClient().fetchRows(DATASET, QUERY, rowSchema.partial())).toEqual([
      { violationid: '1' },
    ]);
  });

  test('a response without a field list is accepted', async () => {
    const http = createHttpClient(async () => Response.json([{ violationid: '1', class: 'A' }]));

    expect(await createClient({ http }).fetchRows(DATASET, QUERY, rowSchema)).toHaveLength(1);
  });

  test('a body that is not an array is an error', async () => {
    city.injectFault({ target: 'all', fault: { status: 200 } });

    await expect(createClient().fetchRows(DATASET, QUERY, rowSchema)).rejects.toMatchObject({
      kind: 'malformed',
    });
  });
});

describe('app token', () => {
  const getSentTokens = () => city.requests.map((request) => request.headers['x-app-token']);

  test('is sent as a header', async () => {
    await createClient({ appToken: 'token-1' }).fetchRows(DATASET, QUERY, rowSchema);

    expect(getSentTokens()).toEqual(['token-1']);
  });

  test('is dropped for this and later queries once the portal rejects it', async () => {
    const client = createClient({ appToken: REVOKED_APP_TOKEN });

    await client.fetchRows(DATASET, QUERY, rowSchema);
    await client.fetchRows(DATASET, QUERY, rowSchema);

    expect(getSentTokens()).toEqual([REVOKED_APP_TOKEN, undefined, undefined]);
  });

  test('status 403 without a token is an error', async () => {
    city.injectFault({ target: 'all', fault: { status: 403 } });

    await expect(
      createClient({ appToken: 'token-1' }).fetchRows(DATASET, QUERY, rowSchema),
    ).rejects.toMatchObject({ status: 403 });
    expect(getSentTokens()).toEqual(['token-1', undefined]);
  });
});

describe('concurrency', () => {
  /** Starts queries that stay pending, and returns a function that aborts them. */
  async function startPendingQueries(client, queryCount) {
    const abortController = new AbortController();
    const scopedClient = client.withScope({ signal: abortController.signal });
    city.injectFault({ target: 'violations', fault: 'timeout' });
    const outcomes = Promise.allSettled(
      Array.from({ length: queryCount }, () => scopedClient.fetchRows(DATASET, QUERY, rowSchema)),
    );
    await flushPromises();
    return () => {
      abortController.abort();
      return outcomes;
    };
  }

  test.each([
    [false, 16],
    [true, 8],
  ])(
    'with isBulk %p, sends %i requests at once and none of the canceled queue',
    async (isBulk, expectedCount) => {
      const abortQueries = await startPendingQueries(createClient().withScope({ isBulk }), 40);
      await abortQueries();

      expect(city.requests).toHaveLength(expectedCount);
    },
  );

  test('pending bulk requests do not delay an interactive one', async () => {
    const client = createClient();
    const abortQueries = await startPendingQueries(client.withScope({ isBulk: true }), 40);
    city.clearFaults();

    expect(await client.fetchRows(DATASET, QUERY, rowSchema)).toEqual([]);
    await abortQueries();
  });

  test('a bulk request uses the bulk timeout', async () => {
    const policy = { timeoutMs: 1, bulkTimeoutMs: 2, retryDelaysMs: [] };
    city.injectFault({ target: 'all', fault: 'timeout' });

    const rows = createClient({ policy }).withScope({ isBulk: true }).fetchRows(DATASET, QUERY, rowSchema);

    await expect(rows).rejects.toThrow('timeoutMs 2');
  });
});
