import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Platform } from 'react-native';

import { newItems, savedPlaces } from '../../src/storage/schema';
import { createLotRow } from '../support/lot-rows';
import { createCorporateOwner } from '../support/owner-rows';
import { renderApp } from '../support/render-app';
import { pressButton, submitSearch, typeSearch } from '../support/screen-actions';
import { createTestEnvironment } from '../support/test-environment';

const GROUP_TITLE_PATTERN = /^(Addresses|ZIP codes|Neighborhoods|Restaurants|Schools|Landlords)$/;

const SCHOOL_RESULT = {
  dbn: '17K001',
  school_name: 'P.S. 001 Sorrel',
  school_year: 2024,
  report_type: 'EMS',
  school_type: 'Elementary',
  metric_variable_name: 'prof_pct_ela_all',
  metric_value: 0.5,
  number_of_students: 100,
};

async function startApp() {
  const environment = await createTestEnvironment();
  const { city } = environment;
  await city.insertRows('pluto', [createLotRow()]);
  await city.insertRows('registrationContacts', [
    { ...createCorporateOwner('120 ALDER LLC'), registrationid: 1 },
  ]);
  await city.insertRows('restaurantInspections', [
    { camis: '50', dba: 'ALDER NOODLE HOUSE', grade: 'A', inspection_date: '2026-03-01T00:00:00.000' },
  ]);
  await city.insertRows('schoolResults', [SCHOOL_RESULT]);
  return { ...environment, app: await renderApp(environment) };
}

function listGroupTitles() {
  return screen
    .getAllByRole('heading', { name: GROUP_TITLE_PATTERN })
    .map((heading) => heading.props.children);
}

test('a first launch says what can be searched', async () => {
  await startApp();

  expect(await screen.findByText('What you can look up')).toBeOnTheScreen();
});

test('a word finds addresses, restaurants and landlords', async () => {
  await startApp();

  await typeSearch('alder');

  for (const title of ['120 Alder Street', 'Alder Noodle House', '120 Alder LLC'])
    expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('a failed group offers a retry while the others show', async () => {
  const { city } = await startApp();
  city.injectFault({ target: 'restaurantInspections', fault: { status: 400 }, count: 1 });
  await typeSearch('alder');
  await screen.findByText('120 Alder LLC');

  await pressButton(/Couldn’t load/);

  expect(await screen.findByText('Alder Noodle House')).toBeOnTheScreen();
});

test('a group that never responds is listed below the others', async () => {
  const { city } = await startApp();
  city.injectFault({ target: 'restaurantInspections', fault: 'timeout' });

  await typeSearch('alder');
  await screen.findByText('120 Alder LLC');
  await screen.findByText('120 Alder Street');

  await waitFor(() => expect(listGroupTitles().at(-1)).toBe('Restaurants'));
});

test('quick typing sends only the final address, and only to the geocoder', async () => {
  const { city } = await startApp();
  const searchBox = await screen.findByRole('searchbox');

  for (const text of ['120 Alder S', '120 Alder Str', '120 Alder Street'])
    fireEvent.changeText(searchBox, text);
  await screen.findByRole('button', { name: /^120 Alder Street/ });

  expect(city.requests.map((request) => request.target)).toEqual(['geocoder']);
});

test('an edit removes the results of the previous text at once', async () => {
  await startApp();
  await typeSearch('120 Alder Street');
  await screen.findByRole('button', { name: /^120 Alder Street/ });

  await typeSearch('9 Alder Street');

  expect(screen.queryByRole('button', { name: /^120 Alder Street/ })).toBeNull();
});

test('an edit after Enter opens nothing', async () => {
  const { app } = await startApp();
  await typeSearch('120 Alder Street');

  submitSearch();
  fireEvent.changeText(screen.getByRole('searchbox'), 'noodle');
  await screen.findByText('Alder Noodle House');

  expect(app.getPathname()).toBe('/');
});

test('a company that is named after an address is found on request', async () => {
  await startApp();
  await typeSearch('120 alder');

  fireEvent.press(await screen.findByRole('link', { name: 'Search landlords and restaurants too' }));

  expect(await screen.findByText('120 Alder LLC')).toBeOnTheScreen();
});

test('a neighborhood is found at once while offline', async () => {
  const { setOffline } = await startApp();
  act(() => setOffline(true));

  await typeSearch('UWS');

  expect(screen.getAllByRole('button', { name: /^Upper West Side/ })).not.toHaveLength(0);
});

test('schools are found offline once their list is stored', async () => {
  const { setOffline } = await startApp();
  await typeSearch('sorrel');
  await screen.findByText('P.S. 1 Sorrel');
  act(() => setOffline(true));

  await typeSearch('PS 1');

  expect(screen.getByText('P.S. 1 Sorrel')).toBeOnTheScreen();
});

test('text over the limit is refused at once and kept', async () => {
  await startApp();

  await typeSearch('a'.repeat(201));

  expect(screen.getByText(/The limit is 200 characters/)).toBeOnTheScreen();
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('a'.repeat(201));
});

test('a pasted description over the limit can be read for its address', async () => {
  await startApp();
  await typeSearch(`120 Alder Street, Brooklyn. ${'Sunny two-bedroom. '.repeat(12)}`);

  await pressButton('Find the address in it');

  expect(await screen.findByText('You shared')).toBeOnTheScreen();
});

test('offline, a search with nothing to show says that it waits for a connection', async () => {
  const { setOffline } = await startApp();
  act(() => setOffline(true));

  await typeSearch('120 Alder Street');

  expect(await screen.findByText('Waiting for a connection')).toBeOnTheScreen();
});

test('a pasted listing opens the share screen with its whole text', async () => {
  const { app } = await startApp();
  const text = `${'Sunny & quiet #2. '.repeat(20)}https://example.com/homes?id=1&ref=2`;
  await typeSearch(text);

  await pressButton(/^Find the address in this link/);

  expect([app.getPathname(), app.getSearchParams().text]).toEqual(['/share', text]);
});

test('a link to Search fills the search box', async () => {
  await startApp();

  act(() => router.navigate('/?q=park%20slope'));

  await waitFor(() => expect(screen.getByRole('searchbox')).toHaveDisplayValue('park slope'));
});

test('a starred place shows its count of new items', async () => {
  const environment = await createTestEnvironment();
  const { orm } = environment.services.database;
  const place = { kind: 'zip', zip: '11215' };
  await orm.insert(savedPlaces).values({
    id: 1,
    placeId: 'zip:11215',
    place,
    isNotificationEnabled: false,
    lastSeenAt: 0,
    isRemoved: false,
  });
  const item = {
    savedPlaceId: 1,
    source: 'serviceRequests',
    date: '2027-01-10',
    summary: {},
    isNotificationPending: false,
  };
  await orm.insert(newItems).values(['1', '2', '3'].map((recordId) => ({ ...item, recordId })));

  await renderApp(environment);

  expect(within(await screen.findByRole('button', { name: '11215' })).getByText('3 new')).toBeOnTheScreen();
});

describe('after opening a ZIP code', () => {
  beforeEach(async () => {
    const { app } = await startApp();
    await typeSearch('11215');
    submitSearch();
    await waitFor(() => expect(app.getPathname()).toBe('/zip/11215'));
    act(() => router.back());
    await pressButton('Cancel');
  });

  test('it is a recent search', async () => {
    expect(await screen.findByRole('button', { name: /^11215/ })).toBeOnTheScreen();
  });

  test('Clear all removes it', async () => {
    await pressButton('Clear all');

    await waitFor(() => expect(screen.queryByText('11215')).toBeNull());
  });
});

if (Platform.OS === 'android') {
  test('the back button cancels the search', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await startApp();
    await typeSearch('112');

    act(() => void addListener.mock.lastCall[1]());

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  });
}
