import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createComplaintRows, createGeometry, createSquareRing } from '../support/area-rows';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/screen-actions';
import { createTestEnvironment } from '../support/test-environment';

const ZIP_ROWS = [
  { modzcta: '11226', the_geom: createGeometry(createSquareRing(40.64, -73.96)) },
  {
    modzcta: '10004',
    the_geom: createGeometry(createSquareRing(40.7, -74.02), createSquareRing(40.67, -74.03)),
  },
  {
    modzcta: '10463',
    the_geom: createGeometry(createSquareRing(40.87, -73.92), createSquareRing(40.87, -73.89)),
  },
];
const PRECINCT_ROWS = [
  { precinct: 14, the_geom: createGeometry(createSquareRing(40.74, -74)) },
  { precinct: 70, the_geom: createGeometry(createSquareRing(40.64, -73.96)) },
  { precinct: 75, the_geom: createGeometry(createSquareRing(40.65, -73.89)) },
];

async function createEnvironment() {
  const environment = await createTestEnvironment();
  await environment.city.insertRows('zipBoundaries', ZIP_ROWS);
  await environment.city.insertRows('precinctBoundaries', PRECINCT_ROWS);
  // The 14th has 24,070 residents. The 70th and the 75th have between 140,000 and 220,000.
  await environment.city.insertRows('currentComplaints', [
    ...createComplaintRows(24, { addr_pct_cd: 14 }),
    ...createComplaintRows(20, { addr_pct_cd: 70, latitude: 40.65, longitude: -73.95 }),
    ...createComplaintRows(90, { addr_pct_cd: 75 }),
  ]);
  return environment;
}

const getMap = () => screen.getByLabelText(/^Map: /);
const listShapeIds = () => getMap().props.shapes.map((shape) => shape.id);
const listRowLabels = () =>
  screen.queryAllByLabelText(/ of \d+ |Not ranked/).map((row) => row.props.accessibilityLabel);

async function openMap(initialUrl = '/maps', environment?) {
  const app = await renderApp(environment ?? (await createEnvironment()), { initialUrl });
  await waitFor(() => expect(listShapeIds()).not.toEqual([]));
  return app;
}

async function openList(query = '') {
  const app = await renderApp(await createEnvironment(), { initialUrl: `/ranked-list${query}` });
  await waitFor(() => expect(listRowLabels()).not.toEqual([]));
  return app;
}

test('acceptance 7: the crime layer redraws by precinct, and its list is ranked by value', async () => {
  await openMap();
  fireEvent.press(screen.getByRole('tab', { name: 'Crime' }));
  expect(
    await screen.findByRole('heading', { name: 'Major felonies per 1,000 residents (estimate)' }),
  ).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('radio', { name: 'Precinct' }));

  await waitFor(() => expect(listShapeIds()).toEqual(['14', '70', '75']));
  expect(getMap().props.colorsByAreaId).toEqual({ 14: '#810F7C', 75: '#8C96C6', 70: '#F3FAFD' });
  await pressButton('List');
  await waitFor(() =>
    expect(listRowLabels().slice(0, 4)).toEqual([
      expect.stringMatching(/^Midtown South Precinct.* 1\.0 per 1,000 residents\. Highest of 3 precincts/),
      expect.stringMatching(/^75th Precinct.*2nd highest/),
      expect.stringMatching(/^70th Precinct.*Lowest of 3/),
      expect.stringMatching(/^1st Precinct.*Not ranked: no figures published/),
    ]),
  );
});

test('edge case 18: the report for 11249 counts both merged ZIP codes and states the merge', async () => {
  const environment = await createEnvironment();
  await environment.city.insertRows(
    'serviceRequests',
    ['11211', '11249', '11249', '11226'].map((zip, index) => ({
      unique_key: String(index),
      created_date: '2027-01-02T10:00:00',
      incident_zip: zip,
    })),
  );

  await renderApp(environment, { initialUrl: '/zip/11249' });

  // 3 requests among the 102,624 residents of both ZIP codes.
  expect(
    await screen.findByLabelText(/^Requests to 311, past year: 3\. 0\.03 per 1,000 residents/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/counts ZIP codes 11211 and 11249 as one area/)).toBeOnTheScreen();
});

describe.each(['10004', '10463'])('edge case 19: %s, which has several parts,', (zip) => {
  test('has one ranked row', async () => {
    await openList();

    fireEvent.changeText(screen.getByRole('searchbox'), zip);

    await waitFor(() => expect(listRowLabels()).toEqual([expect.stringContaining(zip)]));
  });

  test('is filled and selected as one shape with every part', async () => {
    await openMap();

    fireEvent(getMap(), 'areaPress', zip);

    expect(await screen.findByRole('heading', { name: zip })).toBeOnTheScreen();
    const { shapes, colorsByAreaId, selectedAreaId } = getMap().props;
    expect(
      shapes.filter(({ id }) => id === selectedAreaId).map(({ geometry }) => geometry.coordinates.length),
    ).toEqual([2]);
    expect(colorsByAreaId).toHaveProperty(zip);
  });
});

test('edge case 20: impossible coordinates are left out of a ZIP’s figures without failing the section', async () => {
  const environment = await createEnvironment();
  const positions = [
    { latitude: 40.65, longitude: -73.95 },
    { latitude: 40.65, longitude: -201.2371 },
    { latitude: 0, longitude: 0 },
    {},
  ];
  await environment.city.insertRows(
    'crashes',
    positions.map((position) => ({ crash_date: '2027-01-02T00:00:00', ...position })),
  );
  await environment.city.insertRows(
    'currentComplaints',
    positions.flatMap((position) => createComplaintRows(1, position)),
  );

  await renderApp(environment, { initialUrl: '/zip/11226' });

  expect(await screen.findByLabelText(/^Traffic crashes: 1\. /)).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Major felonies \(estimate\): 21\. /)).toBeOnTheScreen();
});

test.each(['40.65,-201.2371', '0,0', 'null'])(
  'edge case 20: the pin %s stays out of the map’s bounds',
  async (pin) => {
    await openMap(`/maps?pin=${pin}`);

    const { pins, camera } = getMap().props;
    expect(pins).toEqual([]);
    expect(camera.bounds).toMatchObject({ west: expect.closeTo(-74.26, 1), south: expect.closeTo(40.5, 1) });
  },
);

test('a tapped ZIP shows its value, rank and date, and opens its report', async () => {
  const app = await openMap();

  fireEvent(getMap(), 'areaPress', '11226');

  expect(await screen.findByText('1.45')).toBeOnTheScreen();
  expect(screen.getByText('16th highest of 177 ZIP codes')).toBeOnTheScreen();
  expect(screen.getByText(/ homes · As of Oct 5/)).toBeOnTheScreen();
  await pressButton('Open ZIP report');
  await waitFor(() => expect(app.getPathname()).toBe('/zip/11226'));
});

test('a tap does not move the camera', async () => {
  await openMap();
  const { camera } = getMap().props;

  fireEvent(getMap(), 'areaPress', '11226');

  await screen.findByRole('heading', { name: '11226' });
  expect(getMap().props.camera).toEqual(camera);
});

test('a pin selects the area around it', async () => {
  await openMap('/maps?layer=flood&pin=40.65,-73.95&pinLabel=Plover%20Diner');

  expect(getMap().props).toMatchObject({ selectedAreaId: '11226', pins: [{ lat: 40.65, lon: -73.95 }] });
  expect(screen.getByText('Plover Diner')).toBeOnTheScreen();
});

test('a pin’s label keeps the characters that URLs reserve', async () => {
  const pinLabel = '100%25 Tea & Co #1 + A/B';

  await openMap(`/maps?pin=40.65,-73.95&pinLabel=${encodeURIComponent(pinLabel)}`);

  expect(screen.getByText(pinLabel)).toBeOnTheScreen();
});

test('when tiles fail, the areas stay and a retry clears the banner', async () => {
  await openMap();

  fireEvent(getMap(), 'tileError');

  expect(screen.getByText('Couldn’t load the street map.')).toBeOnTheScreen();
  expect(listShapeIds()).toHaveLength(3);
  await pressButton('Retry');
  expect(screen.queryByText('Couldn’t load the street map.')).toBeNull();
});

test('when the boundaries fail, the list still works', async () => {
  const environment = await createEnvironment();
  environment.city.injectFault({ target: 'zipBoundaries', fault: { status: 500 } });
  await renderApp(environment, { initialUrl: '/maps' });
  await screen.findByText('Couldn’t load the map. The list still works.');

  await pressButton('List');

  await waitFor(() =>
    expect(listRowLabels()[0]).toMatch(/^11216.* 2\.03 per home\. Highest of 177 ZIP codes/),
  );
});

test('a failed layer has no colors, and loads on retry', async () => {
  const environment = await createEnvironment();
  environment.city.injectFault({ target: 'serviceRequests', fault: { status: 500 } });
  await openMap('/maps?layer=requests', environment);
  const retryButton = await screen.findByRole('button', { name: /Couldn’t load — retry/ });
  expect(getMap().props.colorsByAreaId).toEqual({});

  environment.city.clearFaults();
  fireEvent.press(retryButton);

  expect(
    await screen.findByRole('heading', { name: 'Service requests per 1,000 residents' }),
  ).toBeOnTheScreen();
});

test('the list sorts lowest first', async () => {
  await openList();

  fireEvent.press(screen.getByRole('radio', { name: 'Lowest' }));

  await waitFor(() => expect(listRowLabels()[0]).toMatch(/Lowest of 177/));
});

test('a ZIP row opens the ZIP report', async () => {
  const app = await openList();

  fireEvent.press(screen.getByLabelText(/^11216/));

  await waitFor(() => expect(app.getPathname()).toBe('/zip/11216'));
});

test('a precinct row opens the precinct on the map with its ZIP codes', async () => {
  await openList('?layer=crime&geography=precinct');

  fireEvent.press(screen.getByLabelText(/^70th Precinct/));

  expect(await screen.findByRole('button', { name: '11226' })).toBeOnTheScreen();
  expect(getMap().props.selectedAreaId).toBe('70');
});
