import { z } from 'zod';

import { bblColumn, numberColumn } from '../../src/api/datasets/column-schemas';
import { LIVE_ENDPOINTS } from '../../src/api/endpoints';
import { createHttpClient, DEFAULT_REQUEST_POLICY } from '../../src/api/http-client';
import { createPortalClient } from '../../src/api/portal-client';
import { readDataJson } from './data-directory';

const DATASET = { id: '64uk-42ks', source: 'pluto', portal: 'cityPortal' };

/** Runs one query whose requests receive the named recordings, in order. */
async function replayRecordings(names, rowSchema, appToken) {
  const recordings = names.map((name) => readDataJson('recorded', 'soda', `${name}.json`));
  const http = createHttpClient(async () => {
    const { status, headers, body } = recordings.shift();
    return new Response(JSON.stringify(body), { status, headers });
  });
  const pages = [];
  const rows = await createPortalClient({
    http,
    endpoints: LIVE_ENDPOINTS,
    policy: DEFAULT_REQUEST_POLICY,
    appToken,
  })
    .withScope({ onPage: (page) => pages.push(page) })
    .fetchRows(DATASET, { select: ['*'], limit: 10 }, rowSchema);
  return { rows, asOf: pages[0].asOf };
}

test('reads a count and its publication date', async () => {
  expect(await replayRecordings(['200_count_with_headers'], z.object({ n: numberColumn }))).toEqual({
    rows: [{ n: 666 }],
    asOf: '2026-10-20',
  });
});

test('reads a numeric BBL with a fraction', async () => {
  const { rows } = await replayRecordings(['200_number_with_decimals'], z.object({ bbl: bblColumn }));

  expect(rows).toEqual([{ bbl: '1000010010' }, { bbl: '1000010100' }]);
});

test('ignores the columns that a schema does not name', async () => {
  expect(await replayRecordings(['200_headers_64uk-42ks'], z.object({ bbl: bblColumn }))).toEqual({
    rows: [{ bbl: '3052960043' }],
    asOf: '2026-08-24',
  });
});

test('reads an empty result without headers', async () => {
  expect(await replayRecordings(['200_empty'], z.unknown())).toEqual({ rows: [], asOf: null });
});

test.each([
  ['400_no_such_column', 400],
  ['400_no_such_column_on_view', 400],
  ['400_type_mismatch', 400],
  ['403_non_tabular', 403],
  ['404_dataset_missing', 404],
])('reports %s as status %i', async (name, status) => {
  await expect(replayRecordings([name], z.unknown())).rejects.toMatchObject({ kind: 'status', status });
});

test('repeats a query whose app token is invalid', async () => {
  const { rows } = await replayRecordings(
    ['403_invalid_app_token', '200_count_with_headers'],
    z.unknown(),
    'token-1',
  );

  expect(rows).toEqual([{ n: '666' }]);
});
