import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { DAY_MS } from '../../src/domain/calendar';
import {
  createCorporateOwner,
  createPersonContact,
  getTestBbl,
  insertRegisteredBuildings,
} from '../support/owner-rows';
import { renderApp } from '../support/render-app';
import { pressButton, typeSearch } from '../support/screen-actions';
import { createTestEnvironment } from '../support/test-environment';

const OAK = createCorporateOwner("O'PLOVER & OAK LLC");
const OFFICER = createPersonContact('HeadOfficer', 'ALEX EXAMPLE');
const LANDLORD_URL = `/landlord?company=${encodeURIComponent(OAK.corporationname)}`;
const BUILDINGS = [
  { lot: 1, contacts: [OAK, OFFICER], openClasses: 'A' },
  { lot: 2, contacts: [OFFICER], openClasses: 'BCC' },
  { lot: 3, contacts: [OAK], openClasses: 'AB' },
  { lot: 4, contacts: [{ ...OFFICER, businesszip: '10016' }], openClasses: 'AAAAA' },
];

async function createEnvironment(buildings = BUILDINGS) {
  const environment = await createTestEnvironment();
  await insertRegisteredBuildings(environment.city, buildings);
  return environment;
}

test('acceptance 6: an owner’s buildings are sorted by open violations, and one opens its report', async () => {
  const app = await renderApp(await createEnvironment());
  await typeSearch('oplover oak');
  await pressButton(/^O'Plover & Oak LLC/);

  const rows = await screen.findAllByRole('button', { name: /open violation/ });
  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    '2 Alder Street, 3 open violations, 2 class C. Brooklyn · 12 homes · Same head officer',
    '3 Alder Street, 2 open violations, 0 class C. Brooklyn · 12 homes · Same name',
    '1 Alder Street, 1 open violation, 0 class C. Brooklyn · 12 homes · Same name',
  ]);
  fireEvent.press(rows[0]);

  await waitFor(() => expect(app.getPathname()).toBe(`/building/${getTestBbl(2)}`));
});

test('a name with characters that URLs reserve opens its buildings from the report', async () => {
  const contacts = [createCorporateOwner('A+B 100%25 OAK & ELM #2/3 LLC')];
  const environment = await createEnvironment([1, 2].map((lot) => ({ lot, contacts, openClasses: 'AB' })));
  await renderApp(environment, { initialUrl: `/building/${getTestBbl(1)}` });

  fireEvent.press(await screen.findByText('See all 2 buildings'));

  expect(await screen.findByLabelText('Open violations: 4')).toBeOnTheScreen();
});

test('edge case 16: one name at two business ZIP codes is two landlords with their own totals', async () => {
  await renderApp(await createEnvironment());
  await typeSearch('Example, Alex');

  await pressButton(/Business ZIP 11219/);
  expect(await screen.findByLabelText('Open violations: 4')).toBeOnTheScreen();
  act(() => router.back());
  await pressButton(/Business ZIP 10016/);
  expect(await screen.findByLabelText('Open violations: 5')).toBeOnTheScreen();
});

test('edge case 17: a registration without an owner is incomplete, not absent', async () => {
  const environment = await createEnvironment([
    { lot: 1, contacts: [createPersonContact('Agent', 'SAM SAMPLE')] },
  ]);

  await renderApp(environment, { initialUrl: `/building/${getTestBbl(1)}` });

  expect(await screen.findByText('Registration incomplete')).toBeOnTheScreen();
  expect(screen.queryByText(/No registration found|Registration not required/)).toBeNull();
});

test('the Owner section opens the same buildings on the Landlord screen', async () => {
  await renderApp(await createEnvironment(), { initialUrl: `/building/${getTestBbl(1)}` });

  fireEvent.press(await screen.findByText('See all 3 buildings'));

  expect(await screen.findByLabelText('Buildings: 3')).toBeOnTheScreen();
});

test('a lot that PLUTO lacks still opens its report', async () => {
  await renderApp(await createEnvironment([{ lot: 1, contacts: [OAK], lotRow: null }]), {
    initialUrl: LANDLORD_URL,
  });

  await pressButton(/^1 Alder Street.*Homes unknown/);

  expect(await screen.findByRole('heading', { name: '1 Alder Street' })).toBeOnTheScreen();
});

test('a failure offers a retry', async () => {
  const environment = await createEnvironment();
  environment.city.injectFault({ target: 'violations', fault: { status: 400 }, count: 1 });
  await renderApp(environment, { initialUrl: LANDLORD_URL });

  await pressButton('Retry');

  expect(await screen.findByLabelText('Buildings: 3')).toBeOnTheScreen();
});

test('offline after a restart, the stored buildings show with their age', async () => {
  const environment = await createEnvironment();
  const app = await renderApp(environment, { initialUrl: LANDLORD_URL });
  await screen.findByLabelText('Buildings: 3');
  app.unmount();
  environment.setOffline(true);
  environment.clock.advance(2 * DAY_MS);

  await renderApp(environment, { initialUrl: LANDLORD_URL });

  expect(await screen.findByText('You’re offline. This copy is 2 days old.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Buildings: 3')).toBeOnTheScreen();
});

test.each([
  ['/landlord?company=NOBODY%20LLC', 'No buildings found'],
  ['/landlord?person=ALEX', 'This link names no landlord'],
])('%s says "%s"', async (initialUrl, expectedText) => {
  await renderApp(await createEnvironment(), { initialUrl });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
