import { screen } from '@testing-library/react-native';

import { expectAccessibleControls } from '../support/accessible-controls';
import { createFollowApp } from '../support/follow-app';
import { createBuilding, createViolationRow } from '../support/follow-fixtures';
import { TEST_BBL } from '../support/lot-rows';
import { renderApp } from '../support/render-app';
import { createTestEnvironment, shareSampleCity } from '../support/test-environment';

const getSampleCity = shareSampleCity();

test.each([
  ['/', 'What you can look up'],
  ['/?q=alder', 'Show more'],
  ['/landlord?company=HARBOR LANTERN REALTY LLC', 'Most open violations first'],
  ['/share?text=120 Alder Street, Brooklyn', 'Open the report'],
  ['/share?text=https://listings.example.com/1', 'One more step'],
  ['/lookup?q=120 Alder Street', 'Which one?'],
  ['/no-such-screen', 'Go to Search'],
  ['/maps', 'Citywide'],
  ['/maps?area=11226', 'Open ZIP report'],
  ['/ranked-list', 'Highest'],
  ['/settings', 'Check at most every'],
  ['/data-sources', 'Built into the app'],
  ['/about', 'What leaves this phone'],
])('every control of %s has a role, a name and its state', async (initialUrl, loadedText) => {
  await renderApp(await createTestEnvironment({ city: getSampleCity() }), { initialUrl });

  await screen.findAllByText(loadedText);

  expectAccessibleControls();
});

test.each([
  ['/', '1 new'],
  ['/saved', '1 violation'],
  [`/whats-new/${TEST_BBL}`, 'Mark all seen'],
])('with a new item, every control of %s has a role, a name and its state', async (path, loadedText) => {
  const app = await createFollowApp({ places: [createBuilding()] });
  await app.city.insertRows('violations', [createViolationRow(1)]);
  await app.runBackgroundCheck();
  await app.startApp(path);

  await screen.findByText(loadedText);

  expectAccessibleControls();
});

test('every control of Onboarding has a role and a name', async () => {
  await renderApp(await createTestEnvironment(), { isFirstLaunch: true });

  await screen.findByText('Get started');

  expectAccessibleControls();
});
