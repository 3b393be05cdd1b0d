import { fireEvent, screen } from '@testing-library/react-native';

import { createLotRow } from '../../../test/support/lot-rows';
import { renderApp } from '../../../test/support/render-app';
import {
  createPolygon,
  createSchoolLocationRow,
  createSchoolResultRows,
  offsetPosition,
  SQUARE_AROUND_LOT,
} from '../../../test/support/surroundings';
import { createTestEnvironment } from '../../../test/support/test-environment';

/** Holds the test lot. Its bounding box also holds 90 m north and east, which the triangle does not. */
const TRIANGLE = createPolygon([
  [-100, -100],
  [-100, 150],
  [150, -100],
]);

async function setUpSchool(zonesByTable = { elementaryZones: { the_geom: TRIANGLE } }) {
  const environment = await createTestEnvironment();
  const { city } = environment;
  await city.insertRows('schoolResults', [
    ...createSchoolResultRows('17K001', 'Elementary', [0.8, 0.3]),
    ...createSchoolResultRows('17K002', 'Elementary', [0.4, 0.5], { number_of_students: 300 }),
  ]);
  await city.insertRows('schoolLocations', [createSchoolLocationRow('17K001', 20)]);
  await city.insertRows('pluto', [
    createLotRow(),
    createLotRow({ bbl: '3050010011', address: '98 ALDER STREET' }),
    createLotRow({ bbl: '3050010012', address: '7 5 AVENUE' }),
    createLotRow({ bbl: '3050010013', address: '1 CORNER STREET', ...offsetPosition(90, 90) }),
    createLotRow({ bbl: '3050010014', address: '2 OFFICE STREET', unitsres: 0 }),
  ]);
  for (const [table, zone] of Object.entries(zonesByTable))
    await city.insertRows(table, [{ dbn: '17K002, 17K001', ...zone }]);
  return environment;
}

async function openSchool(environment, dbn = '17K001') {
  return renderApp(environment ?? (await setUpSchool()), { initialUrl: `/school/${dbn}` });
}

function listAddresses() {
  return screen.queryAllByText(/^\d+ .*(Street|Avenue)$/).map((element) => element.props.children);
}

test('compares each result with the schools of its level', async () => {
  await openSchool();

  expect(
    await screen.findByLabelText(
      /Reading at grade level: 80%.*City average 50%.*Higher than 50% of NYC elementary schools/,
    ),
  ).toBeOnTheScreen();
});

test('shows the zone with its remarks and edition', async () => {
  await openSchool(
    await setUpSchool({ elementaryZones: { the_geom: TRIANGLE, remarks: 'PS 1 and PS 2 share a zone.' } }),
  );

  expect((await screen.findByLabelText('Map of the zone of P.S. 1 Alder')).props.shapes).toHaveLength(1);
  expect(screen.getByText('PS 1 and PS 2 share a zone.')).toBeOnTheScreen();
  expect(screen.getByText(/From the 2024–25 zone map/)).toBeOnTheScreen();
});

test('lists the residential lots inside the polygon, by street and number', async () => {
  await openSchool();
  await screen.findByText('120 Alder Street');

  expect(listAddresses()).toEqual(['7 5th Avenue', '98 Alder Street', '120 Alder Street']);
});

test('filters the addresses', async () => {
  await openSchool();

  fireEvent.changeText(await screen.findByLabelText('Filter addresses'), '98 alder st');

  expect(listAddresses()).toEqual(['98 Alder Street']);
});

test('an address opens its report', async () => {
  const view = await openSchool();

  fireEvent.press(await screen.findByRole('button', { name: /98 Alder Street/ }));

  expect(view.getPathname()).toBe('/building/3050010011');
  await screen.findByRole('heading', { name: '98 Alder Street' });
});

test('a school with two zones switches between them', async () => {
  await openSchool(
    await setUpSchool({
      elementaryZones: { the_geom: TRIANGLE },
      middleZones: { the_geom: SQUARE_AROUND_LOT },
    }),
  );
  await screen.findByText('3 addresses');

  fireEvent.press(screen.getByRole('radio', { name: 'Middle' }));

  expect(await screen.findByText('1 Corner Street')).toBeOnTheScreen();
});

test('a high school’s addresses load on request', async () => {
  const environment = await setUpSchool({ highZones: { the_geom: TRIANGLE } });
  await openSchool(environment);
  const showButton = await screen.findByRole('link', { name: /Show the addresses/ });
  expect(environment.city.requests.filter(({ target }) => target === 'pluto')).toEqual([]);

  fireEvent.press(showButton);

  expect(await screen.findByText('120 Alder Street')).toBeOnTheScreen();
});

test('says that a school has no zone', async () => {
  await openSchool(await setUpSchool({}));

  expect(await screen.findByText('This school has no zone')).toBeOnTheScreen();
});

test('a withdrawn zone map makes the zone unknown', async () => {
  const environment = await setUpSchool();
  environment.city.injectFault({ target: 'elementaryZones', fault: { status: 404 } });
  await openSchool(environment);

  expect(await screen.findByText('Zone unknown')).toBeOnTheScreen();
});

test.each(['middleZones', 'pluto'])(
  'a failure of %s leaves the results and can be retried',
  async (target) => {
    const environment = await setUpSchool();
    environment.city.injectFault({ target, fault: 'malformedBody' });
    await openSchool(environment);
    const retryButton = await screen.findByRole('button', { name: /retry/ });
    expect(screen.getByText('80%')).toBeOnTheScreen();
    environment.city.clearFaults();

    fireEvent.press(retryButton);

    expect(await screen.findByText('120 Alder Street')).toBeOnTheScreen();
  },
);

test('a zoned school that no list has still shows its zone', async () => {
  await openSchool(await setUpSchool({ elementaryZones: { the_geom: TRIANGLE, dbn: '17K999' } }), '17k999');

  expect(await screen.findByText('No results published for 2024–25')).toBeOnTheScreen();
  expect(await screen.findByText('120 Alder Street')).toBeOnTheScreen();
});

test('opens the map at the school', async () => {
  const view = await openSchool();

  fireEvent.press(await screen.findByRole('link', { name: /See on the map/ }));

  expect(view.getSearchParams()).toMatchObject({ layer: 'schools', pinLabel: 'P.S. 1 Alder' });
});

test.each(['17K888', 'ps-1'])('%s is not found', async (dbn) => {
  await openSchool(undefined, dbn);

  expect(await screen.findByText('The city lists no such school')).toBeOnTheScreen();
});

test('offers a retry when the results fail', async () => {
  const environment = await setUpSchool();
  environment.city.injectFault({ target: 'schoolResults', fault: 'malformedBody' });
  await openSchool(environment);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('says that it is offline without a cached copy', async () => {
  const environment = await setUpSchool();
  environment.setOffline(true);
  await openSchool(environment);

  expect(await screen.findByText('This school loads when you reconnect.')).toBeOnTheScreen();
});
