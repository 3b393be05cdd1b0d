import { createBasemapStyle } from '../../src/adapters/map/basemap-style';
import { shareSampleCity } from '../support/test-environment';
import { EARLIER_SEARCH, EARLIER_STAR, recordFullRun } from './record-full-run';

const RUN_TIMEOUT_MS = 900_000;
const DATA_HOSTS = [
  'data.cityofnewyork.us',
  'data.ny.gov',
  'geosearch.planninglabs.nyc',
  'services6.arcgis.com',
];
const MAP_HOSTS = ['tiles.openfreemap.org'];
const QUERY_PARAMETER_NAMES = [
  ...['$select', '$where', '$group', '$having', '$order', '$limit', '$offset'],
  ...['text', 'size'],
  ...[
    'f',
    'geometry',
    'geometryType',
    'inSR',
    'spatialRel',
    'distance',
    'units',
    'outFields',
    'returnGeometry',
  ],
];

const getCity = shareSampleCity();
const sendOutsideClients = jest.fn();
let run;

beforeAll(async () => {
  Object.assign(globalThis, {
    fetch: sendOutsideClients,
    XMLHttpRequest: sendOutsideClients,
    WebSocket: sendOutsideClients,
  });
  run = await recordFullRun(getCity());
}, RUN_TIMEOUT_MS);

function collectValues(getValues, requests = run.requests) {
  return [...new Set(requests.flatMap(getValues))].sort();
}

function listRequestsWith(text) {
  return run.requests.filter((request) => request.text.includes(text.toUpperCase()));
}

const getStepName = (request) => request.stepName;
const getTarget = (request) => request.target;

test('the run sends requests for every feature that needs data', () => {
  expect(collectValues(getStepName)).toEqual(
    expect.arrayContaining([
      ...['launch', 'name search', 'building report', 'star', 'records', 'landlord', 'restaurant', 'school'],
      ...['compare', 'ZIP report', 'shared address', 'maps', 'update check'],
    ]),
  );
});

describe('hosts', () => {
  test('requests go only to the four data services, over https', () => {
    expect(collectValues(({ url }) => new URL(url).origin)).toEqual(
      DATA_HOSTS.map((host) => `https://${host}`),
    );
  });

  test.each(['light', 'dark'])('the %s map style loads only from the tile server', (scheme) => {
    // An attribution is a link that the user can tap, not a request.
    const styleText = JSON.stringify(createBasemapStyle(scheme), (name, value) =>
      name === 'attribution' ? undefined : value,
    );

    expect(collectValues((origin) => origin, styleText.match(/\w+:\/\/[^/"]+/g))).toEqual(
      MAP_HOSTS.map((host) => `https://${host}`),
    );
  });

  test('nothing uses the network except through the app’s clients', () => {
    expect(sendOutsideClients).not.toHaveBeenCalled();
  });

  test('a shared link is neither fetched nor opened without a tap', () => {
    expect([...run.pageRequests, ...run.openedUrls, ...listRequestsWith('streeteasy')]).toEqual([]);
  });
});

describe('every request', () => {
  test('is a GET without a body', () => {
    expect(run.requests.filter(({ method, hasBody }) => method !== 'GET' || hasBody)).toEqual([]);
  });

  test('omits cookies', () => {
    expect(collectValues(({ credentials }) => credentials)).toEqual(['omit']);
  });

  test('sets no header', () => {
    expect(collectValues(({ headers }) => Object.keys(headers))).toEqual([]);
  });

  test('has only the parameters of its query', () => {
    const names = collectValues(({ url }) => [...new URL(url).searchParams.keys()]);

    expect(names.filter((name) => !QUERY_PARAMETER_NAMES.includes(name))).toEqual([]);
  });
});

describe('searches', () => {
  test('typed text goes only into the queries of that search', () => {
    const requests = listRequestsWith('xanthium');

    expect(collectValues(getStepName, requests)).toEqual(['name search']);
    expect(collectValues(getTarget, requests)).toEqual([
      'geocoder',
      'registrationContacts',
      'restaurantInspections',
    ]);
  });

  test('an apartment number is never sent', () => {
    expect(run.requests.filter(({ text }) => /\b17Q\b/.test(text))).toEqual([]);
  });

  test('the words around a shared address are never sent', () => {
    expect(listRequestsWith('Ottoline')).toEqual([]);
  });

  test('an earlier search is never sent', () => {
    expect([...listRequestsWith(EARLIER_SEARCH.bbl), ...listRequestsWith('Zebrawood')]).toEqual([]);
  });
});

describe('a starred place', () => {
  test('is named only in the two queries of an update check', () => {
    const requests = listRequestsWith(EARLIER_STAR.bbl);

    expect(collectValues(getStepName, requests)).toEqual(['launch', 'update check']);
    expect(collectValues(getTarget, requests)).toEqual(['serviceRequests', 'violations']);
  });

  test('is never sent with its address', () => {
    expect(listRequestsWith('Yellowthroat')).toEqual([]);
  });
});

test.each(['export', 'saved', 'settings', 'shared link'])('the step "%s" sends nothing', (stepName) => {
  expect(run.requests.filter((request) => request.stepName === stepName)).toEqual([]);
});
