import { fireEvent, screen } from '@testing-library/react-native';

import { FEATURED_LOTS } from '../../../test/fakes/sample-city/featured-lots';
import { loadBuildingReport } from '../../../test/support/load-report';
import { renderApp } from '../../../test/support/render-app';
import { createTestEnvironment, shareSampleCity } from '../../../test/support/test-environment';
import { bblSchema } from '../../domain/bbl';
import type { BuildingPlace } from '../../domain/place';
import { saveRecentSearch } from '../../storage/recent-search-repository';

const getCity = shareSampleCity();
const { troubled, clean, vacated, publicHousing } = FEATURED_LOTS;
const PAIR_URL = `/compare?first=${troubled.bbl}&second=${clean.bbl}`;
const CLEAN_PLACE: BuildingPlace = {
  kind: 'building',
  bbl: bblSchema.parse(clean.bbl),
  bin: null,
  label: '45 Quillwort Place',
  zip: '11215',
  coordinates: null,
};

async function openCompare(initialUrl, prepare = async (_environment) => {}) {
  const environment = await createTestEnvironment({ city: getCity() });
  await prepare(environment);
  return renderApp(environment, { initialUrl });
}

function findViolationRow() {
  return screen.findByLabelText(/^Open violations/);
}

async function chooseAddress(sideName, text, label) {
  fireEvent.changeText(await screen.findByLabelText(sideName), text);
  fireEvent.press(await screen.findByText(label));
}

test('a row speaks both raw figures with their size classes', async () => {
  await openCompare(PAIR_URL);

  expect(await findViolationRow()).toHaveAccessibleName(
    /120 Alder Street: 38, .*Higher than \d+% of NYC buildings with 6–19 homes\. 45 Quillwort Place: None recorded, .* with 20–49 homes\.$/,
  );
});

test('shows the pinned statuses and coverage notes of both buildings', async () => {
  await openCompare(`/compare?first=${publicHousing.bbl}&second=${vacated.bbl}`);

  expect(await screen.findByText('Vacate order in effect')).toBeVisible();
  expect(screen.getByText(/This is public housing/)).toBeVisible();
});

test('the second building is chosen by an address search', async () => {
  const app = await openCompare(`/compare?first=${troubled.bbl}`);

  await chooseAddress('Second building', clean.address, '45 Quillwort Place');

  await findViolationRow();
  expect(app.getSearchParams()).toEqual({ first: troubled.bbl, second: clean.bbl, secondBin: clean.bin });
});

test('the second building is chosen from the recent searches', async () => {
  await openCompare(`/compare?first=${troubled.bbl}`, ({ services }) =>
    saveRecentSearch(services.database, CLEAN_PLACE),
  );

  fireEvent.press(await screen.findByText('45 Quillwort Place'));

  expect(await findViolationRow()).toHaveAccessibleName(/45 Quillwort Place: None recorded/);
});

test('changing a building drops the BIN of the previous one', async () => {
  const app = await openCompare(
    `/compare?first=${vacated.bbl}&firstBin=${vacated.bin}&second=${troubled.bbl}`,
    ({ services }) => saveRecentSearch(services.database, CLEAN_PLACE),
  );

  fireEvent.press(await screen.findByLabelText(/^First building/));
  fireEvent.press(await screen.findByText('45 Quillwort Place'));

  await findViolationRow();
  expect(app.getSearchParams()).toEqual({ first: clean.bbl, second: troubled.bbl });
});

test('Cancel keeps the current building', async () => {
  await openCompare(PAIR_URL);

  fireEvent.press(await screen.findByLabelText(/^Second building/));
  fireEvent.press(await screen.findByText('Cancel'));

  expect(await findViolationRow()).toHaveAccessibleName(/45 Quillwort Place/);
});

test('choosing another building of the same lot is refused with the reason', async () => {
  await openCompare(`/compare?first=${FEATURED_LOTS.twoBuildings.bbl}`);
  fireEvent.changeText(await screen.findByLabelText('Second building'), '152 Siskin Street, Brooklyn');

  fireEvent.press(await screen.findByRole('button', { name: /^152 Siskin Street/ }));

  expect(await screen.findByText(/on the same tax lot/)).toBeVisible();
});

test.each([
  [troubled.bbl, /on the same tax lot/],
  ['not-a-lot', /doesn’t name a building/],
  ['3999990001', /lists no such lot/],
])('a link with second=%s explains the problem and offers a search', async (second, expectedMessage) => {
  await openCompare(`/compare?first=${troubled.bbl}&second=${second}`);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(screen.getByLabelText('Second building')).toBeVisible();
});

test('a failed section reads as failed for that building, and Retry loads it', async () => {
  await openCompare(PAIR_URL, async ({ store, city }) => {
    await loadBuildingReport(store, clean.bbl);
    city.injectFault({ target: 'violations', fault: { status: 500 } });
  });
  expect(await findViolationRow()).toHaveAccessibleName(/120 Alder Street: Couldn’t load\./);

  getCity().clearFaults();
  fireEvent.press(screen.getByText('Retry'));

  expect(await screen.findByLabelText(/^Open violations.*120 Alder Street: 38/)).toBeVisible();
});

test('offline, cached reports are compared and an uncached one is named as unavailable', async () => {
  await openCompare(PAIR_URL, async ({ store, setOffline }) => {
    await loadBuildingReport(store, troubled.bbl);
    setOffline(true);
  });

  expect(await findViolationRow()).toHaveAccessibleName(/120 Alder Street: 38, .*: Not available offline\.$/);
});

test('offline without a cached report, the screen says so', async () => {
  await openCompare(PAIR_URL, async ({ setOffline }) => setOffline(true));

  expect(await screen.findByText(/Neither report is on this phone/)).toBeVisible();
});
