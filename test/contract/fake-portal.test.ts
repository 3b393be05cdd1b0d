import { createFakeCity } from '../fakes/fake-city';
import { REVOKED_APP_TOKEN } from '../fakes/portal/fake-portal';
import { TABLES } from '../fakes/tables';
import { getDataPath, readDataJson } from './data-directory';

let city;

beforeAll(async () => {
  const dataDirectories = [getDataPath('rows'), getDataPath('boundaries')];
  city = await createFakeCity({ now: Date.UTC(2027, 0, 1), scale: 'empty', dataDirectories });
});
afterAll(() => city.close());

function fetchQuery(datasetId, parameters, init) {
  return city.fetch(
    `https://data.cityofnewyork.us/resource/${datasetId}.json?${new URLSearchParams(parameters)}`,
    init,
  );
}

function readRecording(name) {
  return readDataJson('recorded', 'soda', `${name}.json`);
}

function readColumnTypes(datasetId) {
  const { columns } = readDataJson('schemas', `${datasetId}.json`);
  return Object.fromEntries(columns.map((column) => [column.fieldName, column.dataType]));
}

test.each(Object.entries(TABLES))('%s has the domain, column names and types of its schema', (_, table) => {
  expect(readDataJson('schemas', `${table.id}.json`).domain).toBe(table.domain);
  expect(readColumnTypes(table.id)).toMatchObject(table.columns);
});

test('accepts every recorded query that names only its tables and columns', async () => {
  const queries = readDataJson('recorded', 'soql-queries.json').filter(({ datasetId, parameters }) => {
    const table = Object.values(TABLES).find(({ id }) => id === datasetId);
    if (!table) return false;
    const realColumns = readColumnTypes(datasetId);
    const words = Object.values(parameters).join(' ').match(/\w+/g);
    return words.every((word) => !(word in realColumns) || word in table.columns);
  });

  const rejections = [];
  for (const { datasetId, parameters } of queries) {
    const response = await fetchQuery(datasetId, parameters);
    if (!response.ok) rejections.push({ parameters, body: await response.json() });
  }

  expect(queries.length).toBeGreaterThan(50);
  expect(rejections).toEqual([]);
});

test.each([
  ['400_no_such_column', { $select: 'nonexistent_col' }],
  ['400_type_mismatch', { $where: 'address = 1' }],
])('an error has the status, fields and code of %s', async (name, parameters) => {
  const recording = readRecording(name);

  const response = await fetchQuery(TABLES.pluto.id, parameters);

  expect(response.status).toBe(recording.status);
  expect(await response.json()).toEqual({
    errorCode: recording.body.errorCode,
    message: expect.stringContaining(recording.body.message.split(';')[0]),
    data: expect.any(Object),
  });
});

test.each([
  ['404_dataset_missing', 'whpb-ebtd', {}],
  ['403_invalid_app_token', TABLES.pluto.id, { 'X-App-Token': REVOKED_APP_TOKEN }],
])('an error has the status and body of %s', async (name, datasetId, headers) => {
  const { status, body } = readRecording(name);

  const response = await fetchQuery(datasetId, {}, { headers });

  expect([response.status, await response.json()]).toEqual([status, body]);
});

test('a count has the recorded field and type headers', async () => {
  const { url, headers } = readRecording('200_count_with_headers');

  const response = await city.fetch(url);

  expect(response.headers.get('x-soda2-fields')).toBe(headers['x-soda2-fields']);
  expect(response.headers.get('x-soda2-types')).toBe(headers['x-soda2-types']);
});

test('serves recorded violations as they were recorded', async () => {
  const { id, columns } = TABLES.violations;
  const expectedRows = readDataJson('rows', `${id}.json`).map((row) =>
    Object.fromEntries(Object.entries(row).filter(([name]) => name in columns)),
  );

  const response = await fetchQuery(id, { $order: ':id', $limit: expectedRows.length + 1 });

  expect(await response.json()).toEqual(expectedRows);
});

test('the geocoder finds every recorded lot by its address and ZIP', async () => {
  const lots = readDataJson('rows', `${TABLES.pluto.id}.json`).filter(
    (lot) => /^\d/.test(lot.address) && lot.latitude,
  );

  const missedAddresses = [];
  for (const { address, zipcode = '', bbl } of lots) {
    const parameters = new URLSearchParams({ text: `${address}, ${zipcode}` });
    const { features } = await (
      await city.fetch(`https://geosearch.planninglabs.nyc/v2/search?${parameters}`)
    ).json();
    if (!features.some(({ properties }) => bbl.startsWith(properties.addendum.pad.bbl)))
      missedAddresses.push(address);
  }

  expect(lots.length).toBeGreaterThan(100);
  expect(missedAddresses).toEqual([]);
});
