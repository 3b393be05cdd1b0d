import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeDevice } from '../../../test/fakes/fake-device';
import { createEnvironmentWithRows, createViolationRow, repeatRow } from '../../../test/support/housing-rows';
import { loadBuildingReport } from '../../../test/support/load-report';
import { createLotRow, TEST_BBL } from '../../../test/support/lot-rows';
import { renderApp } from '../../../test/support/render-app';
import { bblSchema } from '../../domain/bbl';
import type { BuildingPlace } from '../../domain/place';
import { saveRecentSearch } from '../../storage/recent-search-repository';
import { starPlace } from '../../use-cases/follow/saved-places';

const CLEAN_BBL = '3050020020';
const PUBLIC_HOUSING_BBL = '3050030030';
const PAIR_URL = `/compare?first=${TEST_BBL}&second=${CLEAN_BBL}`;
const CLEAN_PLACE: BuildingPlace = {
  kind: 'building',
  bbl: bblSchema.parse(CLEAN_BBL),
  bin: null,
  label: '45 Quillwort Place',
  zip: '11226',
  coordinates: null,
};

async function openCompare(initialUrl, prepare = async (_environment): Promise<unknown> => null) {
  const environment = await createEnvironmentWithRows({
    pluto: [
      createLotRow(),
      createLotRow({ bbl: CLEAN_BBL, address: '45 QUILLWORT PLACE', unitsres: 32 }),
      createLotRow({
        bbl: PUBLIC_HOUSING_BBL,
        address: '500 SANDPIPER AVENUE',
        ownername: 'NYC HOUSING AUTHORITY',
      }),
    ],
    violations: repeatRow(38, () => createViolationRow()),
    vacateOrders: [{ bbl: TEST_BBL, vacate_type: 'Partial', vacate_effective_date: '2026-04-17' }],
  });
  await prepare(environment);
  return { ...(await renderApp(environment, { initialUrl })), city: environment.city };
}

function addCleanRecent({ services }) {
  return saveRecentSearch(services.database, CLEAN_PLACE);
}

function findViolationRow() {
  return screen.findByLabelText(/^Open violations/);
}

async function selectSecondBuilding(address) {
  fireEvent.changeText(await screen.findByLabelText('Second building'), `${address}, Brooklyn`);
  const resultRow = await waitFor(() => {
    // The first building's slot can show the same address.
    const slot = screen.getByLabelText(/^First building/);
    const rows = screen
      .queryAllByRole('button', { name: new RegExp(`^${address}`) })
      .filter((row) => row !== slot);
    expect(rows.length).toBe(1);
    return rows[0];
  });
  fireEvent.press(resultRow);
}

describe('figures', () => {
  test('a row speaks both raw figures with their size classes', async () => {
    await openCompare(PAIR_URL);

    expect(
      await screen.findByLabelText(
        /^Open violations.*120 Alder Street: 38, .*Higher than \d+% of NYC buildings with 6–19 homes\. 45 Quillwort Place: None recorded, .* with 20–49 homes\.$/,
      ),
    ).toBeVisible();
  });

  test('the pinned statuses and coverage notes of both buildings show', async () => {
    await openCompare(`/compare?first=${PUBLIC_HOUSING_BBL}&second=${TEST_BBL}`);

    expect(await screen.findByText('Vacate order in effect')).toBeVisible();
    expect(await screen.findByText(/This is public housing/)).toBeVisible();
  });

  test('a failed section reads as failed for that building, and Retry loads it', async () => {
    const { city } = await openCompare(PAIR_URL, async ({ store, city }) => {
      await loadBuildingReport(store, CLEAN_BBL);
      city.injectFault({ target: 'violations', fault: { status: 500 } });
    });
    expect(await screen.findByLabelText(/^Open violations.*120 Alder Street: Couldn’t load\./)).toBeVisible();

    city.clearFaults();
    fireEvent.press(screen.getByText('Retry'));

    expect(await screen.findByLabelText(/^Open violations.*120 Alder Street: 38/)).toBeVisible();
  });

  test('offline, a cached report shows its figures and an uncached one shows none', async () => {
    await openCompare(PAIR_URL, async ({ store, setOffline }) => {
      await loadBuildingReport(store, TEST_BBL);
      setOffline(true);
    });

    expect(
      await screen.findByLabelText(/^Open violations.*120 Alder Street: 38, .*: Not available offline\.$/),
    ).toBeVisible();
  });

  test('offline without a cached report, the screen says so', async () => {
    await openCompare(PAIR_URL, async ({ setOffline }) => setOffline(true));

    expect(await screen.findByText(/Neither report is on this phone/)).toBeVisible();
  });
});

describe('choosing a building', () => {
  test('an address search fills the empty side', async () => {
    const app = await openCompare(`/compare?first=${TEST_BBL}`);

    await selectSecondBuilding('45 Quillwort Place');

    await findViolationRow();
    expect(app.getSearchParams()).toMatchObject({ first: TEST_BBL, second: CLEAN_BBL });
  });

  test('a building that is both starred and recent is offered once, as starred', async () => {
    await openCompare(`/compare?first=${TEST_BBL}`, async ({ services }) => {
      await addCleanRecent({ services });
      await starPlace({ ...services, ...createFakeDevice().services }, CLEAN_PLACE);
    });

    await screen.findByText('Starred');

    expect(screen.getAllByText('45 Quillwort Place')).toHaveLength(1);
  });

  test('a recent building replaces the chosen one and its BIN', async () => {
    const app = await openCompare(
      `/compare?first=${PUBLIC_HOUSING_BBL}&firstBin=3100030&second=${TEST_BBL}`,
      addCleanRecent,
    );

    fireEvent.press(await screen.findByLabelText(/^First building/));
    fireEvent.press(await screen.findByText('45 Quillwort Place'));

    await findViolationRow();
    expect(app.getSearchParams()).toEqual({ first: CLEAN_BBL, second: TEST_BBL });
  });

  test('Cancel keeps the current building', async () => {
    await openCompare(PAIR_URL);

    fireEvent.press(await screen.findByLabelText(/^Second building/));
    fireEvent.press(await screen.findByText('Cancel'));

    expect(await findViolationRow()).toHaveAccessibleName(/45 Quillwort Place/);
  });

  test('the other side’s lot is refused with the reason', async () => {
    await openCompare(`/compare?first=${TEST_BBL}`);

    await selectSecondBuilding('120 Alder Street');

    expect(await screen.findByText(/on the same tax lot/)).toBeVisible();
  });

  test.each([
    [TEST_BBL, /on the same tax lot/],
    ['not-a-lot', /doesn’t name a building/],
    ['3999990001', /lists no such lot/],
  ])('a link with second=%s explains the problem and offers a search', async (second, expectedMessage) => {
    await openCompare(`/compare?first=${TEST_BBL}&second=${second}`);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(screen.getByLabelText('Second building')).toBeVisible();
  });
});
