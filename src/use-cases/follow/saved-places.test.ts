import {
  createBuilding,
  createBuildings,
  createFollowEnvironment,
  createRequestRow,
  followPlaces,
  listNewRecordIds,
  publishRequestAtFollowedBuilding,
} from '../../../test/support/follow-fixtures';
import { TEST_BBL } from '../../../test/support/lot-rows';
import type { PortalClient } from '../../api/portal-client';
import type { FollowServices } from '../../services/follow-services';
import { knownRecords, savedPlaces } from '../../storage/schema';
import {
  listNewItems,
  listSavedPlaces,
  markItemsSeen,
  removePlace,
  restorePlace,
  starPlace,
  synchronizeSavedPlaces,
  unstarPlace,
} from './saved-places';
import { MANUAL_CHECK, runUpdateCheck } from './update-check';

/** Runs a check in which `applyChange` happens once, after the places are read and before any commit. */
function checkDuringChange(services: FollowServices, applyChange: () => Promise<unknown>) {
  let change: Promise<unknown> | undefined;
  const portal: PortalClient = {
    ...services.portal,
    withScope: (scope) => ({
      ...services.portal,
      async fetchAllRows(dataset, query, rowSchema) {
        await (change ??= applyChange());
        return services.portal.withScope(scope).fetchAllRows(dataset, query, rowSchema);
      },
    }),
  };
  return runUpdateCheck({ ...services, portal }, MANUAL_CHECK);
}

test('edge case 5: two addresses of one lot are one saved place', async () => {
  const { services } = await createFollowEnvironment();

  await starPlace(services, createBuilding(TEST_BBL, '120 Alder Street'));
  await starPlace(services, createBuilding(TEST_BBL, '124 Alder Street'));

  expect(await listSavedPlaces(services.database)).toMatchObject([{ place: { label: '120 Alder Street' } }]);
});

test('Undo does not exceed the limit of 100 places', async () => {
  const { services } = await createFollowEnvironment();
  await starPlace(services, createBuilding());
  await removePlace(services, TEST_BBL);
  for (const building of createBuildings(100)) await starPlace(services, building);

  expect(await restorePlace(services, TEST_BBL)).toBe('limitReached');
});

test('a check stores nothing for a place that is unstarred while it runs', async () => {
  const { services, system } = await publishRequestAtFollowedBuilding();

  const outcome = await checkDuringChange(services, () => unstarPlace(services, TEST_BBL));

  expect(outcome).toBe('complete');
  expect(await services.database.orm.select().from(knownRecords)).toEqual([]);
  expect(system.getState().sentNotifications).toEqual([]);
});

test('a place that is starred again while a check runs starts without new items', async () => {
  const { services } = await publishRequestAtFollowedBuilding();

  await checkDuringChange(services, () =>
    unstarPlace(services, TEST_BBL).then(() => starPlace(services, createBuilding())),
  );

  expect(await listSavedPlaces(services.database)).toMatchObject([{ newCount: 0, lastCheckedAt: null }]);
});

test('Undo restores the items that a check found while the place was removed', async () => {
  const { services } = await publishRequestAtFollowedBuilding();
  await checkDuringChange(services, () => removePlace(services, TEST_BBL));

  await restorePlace(services, TEST_BBL);

  expect(await listNewRecordIds(services)).toEqual(['1']);
});

test('a launch deletes the places that were left removed', async () => {
  const { services } = await publishRequestAtFollowedBuilding();
  await removePlace(services, TEST_BBL);

  await synchronizeSavedPlaces(services);

  expect(await services.database.orm.select().from(savedPlaces)).toEqual([]);
});

test('marking items as seen keeps an item that arrived after they were shown', async () => {
  const { city, services } = await publishRequestAtFollowedBuilding();
  await runUpdateCheck(services, MANUAL_CHECK);
  const [savedPlace] = await listSavedPlaces(services.database);
  const shownItems = await listNewItems(services.database, savedPlace.id);
  await city.insertRows('serviceRequests', [createRequestRow(2)]);
  await runUpdateCheck(services, MANUAL_CHECK);

  await markItemsSeen(services, savedPlace, shownItems);

  expect(await listNewRecordIds(services)).toEqual(['2']);
});

test('the widget lists the three places with the most new items', async () => {
  const { city, services, system } = await createFollowEnvironment();
  const buildings = createBuildings(4);
  await followPlaces(services, buildings);
  const bbls = [buildings[0].bbl, buildings[1].bbl, buildings[1].bbl];
  await city.insertRows(
    'serviceRequests',
    bbls.map((bbl, index) => createRequestRow(index, { bbl })),
  );

  await runUpdateCheck(services, MANUAL_CHECK);

  expect(system.getState().widgetRows).toEqual([
    { label: '2 Pipit Lane', newCount: 2, url: 'cityaddress://whats-new/3050020002' },
    { label: '1 Pipit Lane', newCount: 1, url: 'cityaddress://whats-new/3050020001' },
    { label: '4 Pipit Lane', newCount: 0, url: 'cityaddress://building/3050020004' },
  ]);
});

test('the quick actions are Search and the three latest places', async () => {
  const { services, system } = await createFollowEnvironment();

  for (const building of createBuildings(4)) await starPlace(services, building);

  expect(system.getState().quickActions.map(({ title }) => title)).toEqual([
    'Look up an address',
    '4 Pipit Lane',
    '3 Pipit Lane',
    '2 Pipit Lane',
  ]);
});

test('an unstarred place leaves the widget, system search and the quick actions', async () => {
  const { services, system } = await createFollowEnvironment();
  await starPlace(services, { kind: 'zip', zip: '11215' });
  await starPlace(services, createBuilding());

  await unstarPlace(services, TEST_BBL);

  expect(system.getState()).toMatchObject({
    widgetRows: [{ label: '11215' }],
    searchIndexEntries: [{ title: '11215', url: 'cityaddress://zip/11215' }],
    quickActions: [{ path: '/' }, { path: '/zip/11215' }],
  });
});

test('a widget that fails to update does not fail the star', async () => {
  const { services } = await createFollowEnvironment();
  const updateWidget = () => Promise.reject(new Error('No widget host'));

  expect(await starPlace({ ...services, updateWidget }, createBuilding())).toBe('saved');
});
