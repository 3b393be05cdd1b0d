import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { listSavedPlaces } from '../../src/use-cases/follow/saved-places';
import { FEATURED_LOTS } from '../fakes/sample-city/featured-lots';
import { createEnvironmentWithRows } from '../support/housing-rows';
import { createLotRow, TEST_BBL } from '../support/lot-rows';
import { mapResponseBodies } from '../support/map-responses';
import { renderApp } from '../support/render-app';
import { waitForReport, withinSection } from '../support/report-screen';
import { pressButton, submitSearch, typeSearch } from '../support/screen-actions';
import { EXPECTED_SECTION_TITLES } from '../support/section-titles';
import { createTestEnvironment, shareSampleCity } from '../support/test-environment';

const NYC_ONLY_TEXT = 'Only New York City addresses are supported.';

const MANHATTAN_LOT = { bbl: '1018390001', zipcode: 10025, latitude: 40.797, longitude: -73.961 };
const QUEENS_LOT = { bbl: '4028810001', zipcode: 11373, latitude: 40.733, longitude: -73.876 };

const getSampleCity = shareSampleCity();

async function startApp(lotRows) {
  const environment = await createEnvironmentWithRows({ pluto: lotRows.map(createLotRow) });
  return { ...environment, app: await renderApp(environment) };
}

async function submitAddress(text) {
  await typeSearch(text);
  submitSearch();
}

async function openReportAndGoBack(address) {
  await submitAddress(address);
  await screen.findByRole('heading', { name: address });
  act(() => router.back());
}

test('the report of a searched address names its neighborhood', async () => {
  await renderApp(await createTestEnvironment({ city: getSampleCity() }));

  await typeSearch(FEATURED_LOTS.troubled.address);
  await pressButton(/Brooklyn 11226/);

  await waitForReport();
  expect(screen.getByText('Flatbush, Brooklyn 11226')).toBeOnTheScreen();
});

test('acceptance 1: a Brooklyn address opens a report with the standouts and eight dated sections', async () => {
  await renderApp(await createTestEnvironment({ city: getSampleCity() }));

  await typeSearch(FEATURED_LOTS.troubled.address);
  await pressButton(/Brooklyn 11226/);

  await waitForReport();
  for (const [name, title] of Object.entries({ standouts: 'What stands out', ...EXPECTED_SECTION_TITLES })) {
    expect(withinSection(name).getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(withinSection(name).getByText(/^As of /)).toBeOnTheScreen();
  }
});

test('acceptance 3: a New Jersey address gets the NYC-only message and no report', async () => {
  const { app } = await startApp([{ address: '95 WASHINGTON STREET' }]);

  await submitAddress('95 Washington Street, Hoboken, NJ 07030');

  expect(await screen.findByText(NYC_ONLY_TEXT)).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/');
});

test('edge case 1: an Ohio address is not matched with a city building', async () => {
  const { app } = await startApp([{ ...MANHATTAN_LOT, address: '1 CAPITOL SQUARE' }]);

  await submitAddress('1 Capitol Square, Columbus, OH 43215');

  expect(await screen.findByText(NYC_ONLY_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText('1 Capitol Square')).toBeNull();
  expect(app.getPathname()).toBe('/');
});

describe('one address in two boroughs', () => {
  const lotRows = [
    { address: '103 MANHATTAN AVENUE' },
    { ...MANHATTAN_LOT, address: '103 MANHATTAN AVENUE' },
  ];

  function sortBrooklynFirst(body) {
    const getBoroughCode = (feature) => Number(feature.properties.addendum.pad.bbl[0]);
    body.features?.sort((first, second) => getBoroughCode(second) - getBoroughCode(first));
    return body;
  }

  test('edge case 2: the typed borough decides which lot opens, although the geocoder lists the other first', async () => {
    const { city } = await createEnvironmentWithRows({ pluto: lotRows.map(createLotRow) });
    const app = await renderApp(
      await createTestEnvironment({ city: mapResponseBodies(city, sortBrooklynFirst) }),
    );

    await submitAddress('103 Manhattan Avenue, Manhattan');

    await waitFor(() => expect(app.getPathname()).toBe(`/building/${MANHATTAN_LOT.bbl}`));
  });

  test('edge case 2: without a borough both are offered and neither opens', async () => {
    const { app } = await startApp(lotRows);

    await submitAddress('103 Manhattan Avenue');

    expect(await screen.findAllByRole('button', { name: /^103 Manhattan Avenue/ })).toHaveLength(2);
    expect(app.getPathname()).toBe('/');
  });
});

test.each(['8503 56 Ave', '85-03 56 Ave'])(
  'edge case 3: "%s" opens the Queens building with its hyphen',
  async (text) => {
    const { app } = await startApp([{ ...QUEENS_LOT, address: '85-03 56 AVENUE' }]);

    await submitAddress(text);

    expect(await screen.findByRole('heading', { name: '85-03 56th Avenue' })).toBeOnTheScreen();
    expect(app.getPathname()).toBe(`/building/${QUEENS_LOT.bbl}`);
  },
);

test('edge case 4: a neighbor is offered and never opened', async () => {
  const { app } = await startApp([{ address: '333 TOMPKINS AVENUE' }]);

  await submitAddress('331 Tompkins Avenue');

  expect(await screen.findByText(/^No exact match/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^333 Tompkins Avenue/ })).toBeOnTheScreen();
  expect(screen.queryByText(NYC_ONLY_TEXT)).toBeNull();
  expect(app.getPathname()).toBe('/');
});

test('edge case 5: two addresses of a lot are one starred place, shown under the typed address', async () => {
  const { city, services } = await startApp([{ ...MANHATTAN_LOT, address: '911 WEST END AVENUE' }]);
  const { bbl, latitude: lat, longitude: lon } = MANHATTAN_LOT;
  city.addAddress({
    houseNumber: '915',
    street: 'WEST END AVENUE',
    bbl,
    bin: '1000000',
    zip: '10025',
    lat,
    lon,
  });
  await submitAddress('911 West End Avenue');
  await pressButton('Star');
  await screen.findByRole('button', { name: 'Unstar' });
  act(() => router.back());

  await submitAddress('915 West End Avenue');

  expect(await screen.findByRole('heading', { name: '915 West End Avenue' })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Unstar' })).toBeOnTheScreen();
  expect(await listSavedPlaces(services.database)).toMatchObject([{ placeId: bbl }]);
});

test('edge case 6: an apartment suffix is removed and the hyphen is kept', async () => {
  await startApp([{ ...QUEENS_LOT, address: '35-30 VERNON BOULEVARD' }]);

  await submitAddress('35-30 Vernon Blvd Apt 4B');

  expect(await screen.findByRole('heading', { name: '35-30 Vernon Boulevard' })).toBeOnTheScreen();
});

test('edge case 22: a geocoder outage shows opened places and recents, and never "no results"', async () => {
  const { city } = await startApp([{}]);
  await openReportAndGoBack('120 Alder Street');
  city.injectFault({ target: 'geocoder', fault: { status: 502 } });

  await typeSearch('120 alder st');

  expect(await screen.findByText(/address search isn’t responding/)).toBeOnTheScreen();
  expect(await screen.findByText('Addresses you’ve opened')).toBeOnTheScreen();
  expect(screen.getByText('Recent')).toBeOnTheScreen();
  expect(screen.queryByText(/^No (results|exact match)/)).toBeNull();
});

test('offline, an opened address is found and opens', async () => {
  const { app, setOffline } = await startApp([{}]);
  await openReportAndGoBack('120 Alder Street');
  act(() => setOffline(true));

  await typeSearch('120 ald');
  await screen.findByText(/^You’re offline/);
  fireEvent.press((await screen.findAllByRole('button', { name: /^120 Alder Street/ }))[0]);

  await waitFor(() => expect(app.getPathname()).toBe(`/building/${TEST_BBL}`));
});

test('a pasted BBL finds its lot without the geocoder', async () => {
  const { city } = await startApp([{}]);

  await typeSearch('3-05001-0010');

  expect(await screen.findByRole('button', { name: /^120 Alder Street/ })).toBeOnTheScreen();
  expect(city.requests.map((request) => request.target)).toEqual(['pluto']);
});
