import { createFakeCity } from '../../test/fakes/fake-city';
import { createLoopbackEndpoints } from './endpoints';
import { startFakeCityServer } from './server';

const NOW = Date.UTC(2027, 0, 11);

let city;
let server;

beforeEach(async () => {
  city = await createFakeCity({ now: NOW, scale: 'empty' });
  server = await startFakeCityServer(city, { port: 0 });
});
afterEach(async () => {
  await server.close();
  await city.close();
});

function postControl(name, body) {
  return fetch(`${server.url}/control/${name}`, { method: 'POST', body: JSON.stringify(body) });
}

function fetchStations() {
  return fetch(`${createLoopbackEndpoints(server.url).statePortal}/resource/39hk-dx4f.json`);
}

test('serves a row that was posted to the control route', async () => {
  await postControl('rows', { tableName: 'subwayStations', rows: [{ stop_name: 'Quillen Rd' }] });

  expect(await (await fetchStations()).json()).toEqual([{ stop_name: 'Quillen Rd' }]);
});

test('a browser of any origin may read a response, and may not cache it', async () => {
  expect(Object.fromEntries((await fetchStations()).headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'cache-control': 'no-store',
    'last-modified': 'Mon, 11 Jan 2027 00:00:00 GMT',
  });
});

test('the status route describes the city', async () => {
  const response = await fetch(`${server.url}/control/status`);

  expect(await response.json()).toEqual({ sampleTableNames: [], featuredAddresses: [], now: NOW });
});

test('a fault with a count applies that many times', async () => {
  await postControl('faults', { target: 'subwayStations', fault: { status: 503 }, count: 1 });

  expect([(await fetchStations()).status, (await fetchStations()).status]).toEqual([503, 200]);
});

test('a network fault closes the connection until the faults are cleared', async () => {
  await postControl('faults', { target: 'all', fault: 'network' });
  await expect(fetchStations()).rejects.toThrow('fetch failed');

  await postControl('clear-faults');

  expect((await fetchStations()).status).toBe(200);
});

test.each([
  ['an unknown column', { stop_title: 'B' }],
  ['a value of the wrong type', { gtfs_latitude: 'north' }],
])('rows with %s are all rejected', async (_, invalidRow) => {
  const response = await postControl('rows', {
    tableName: 'subwayStations',
    rows: [{ stop_name: 'A' }, invalidRow],
  });

  expect(response.status).toBe(400);
  expect(await (await fetchStations()).json()).toEqual([]);
});
