import { readdirSync } from 'node:fs';
import path from 'node:path';

import { FEATURED_LOTS } from '../../test/fakes/sample-city/featured-lots';
import { TABLE_NAMES } from '../../test/fakes/tables';
import { runAppQueries } from '../../test/support/run-app-queries';
import { shareSampleCity } from '../../test/support/test-environment';

const DATASET_DIRECTORY = path.join(__dirname, '../../src/api/datasets');
/** Only `data:build` downloads these, and it takes many minutes. */
const EXCLUDED_FILE_NAME = 'citywide-lots.ts';

const getCity = shareSampleCity();

afterEach(() => jest.restoreAllMocks());

function runQueries() {
  return runAppQueries(getCity(), FEATURED_LOTS.troubled.bbl);
}

async function listFindings() {
  return (await runQueries()).flatMap(({ name, findings }) =>
    findings.map((finding) => ({ name, ...finding })),
  );
}

function spyOnFetchFunctions() {
  return readdirSync(DATASET_DIRECTORY)
    .filter((fileName) => !fileName.includes('.test.') && fileName !== EXCLUDED_FILE_NAME)
    .flatMap((fileName) => {
      const datasetModule = jest.requireActual(path.join(DATASET_DIRECTORY, fileName));
      return Object.keys(datasetModule)
        .filter((name) => name.startsWith('fetch'))
        .map((name) => ({ name, spy: jest.spyOn(datasetModule, name) }));
    });
}

test.each([
  ['succeeds', () => undefined],
  ['fails', () => getCity().injectFault({ target: 'all', fault: 'malformedBody' })],
])('every fetch function of the dataset modules runs when each query %s', async (_, prepareCity) => {
  const spies = spyOnFetchFunctions();
  prepareCity();

  await runQueries();

  expect(spies.length).toBeGreaterThan(50);
  expect(spies.filter(({ spy }) => spy.mock.calls.length === 0).map(({ name }) => name)).toEqual([]);
});

test('every table and service is queried', async () => {
  await runQueries();

  const targets = new Set(getCity().requests.map(({ target }) => target));
  expect(targets).toEqual(new Set([...TABLE_NAMES, 'geocoder', 'rainfallFlood']));
});

test('a withdrawn dataset is an error, although the app recovers from it', async () => {
  getCity().injectFault({ target: 'highZones', fault: { status: 404 }, count: 1 });

  expect(await listFindings()).toEqual([
    { name: 'fetchZoneAt (ruu9-egea)', kind: 'error', text: 'Dataset ruu9-egea has been withdrawn' },
  ]);
});

test('an unreadable row is listed with its query', async () => {
  getCity().injectFault({ target: 'subwayStations', fault: 'unreadableRow' });

  expect(await listFindings()).toEqual([
    {
      name: 'fetchStations (39hk-dx4f)',
      kind: 'unreadableRows',
      text: expect.stringMatching(/^1 of \d+ rows$/),
    },
  ]);
});

test('a request that needed a retry is listed', async () => {
  getCity().injectFault({ target: 'subwayStations', fault: { status: 429 }, count: 1 });

  expect(await listFindings()).toEqual([
    { name: 'fetchStations (39hk-dx4f)', kind: 'retried', text: 'An attempt returned status 429' },
  ]);
});
