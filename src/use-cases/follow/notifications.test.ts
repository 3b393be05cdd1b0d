import {
  createRequestRow,
  createViolationRow,
  publishRequestAtFollowedBuilding,
} from '../../../test/support/follow-fixtures';
import { TEST_BBL } from '../../../test/support/lot-rows';
import { writeSettings } from '../settings/settings';
import { unstarPlace, writePlaceNotification } from './saved-places';
import { BACKGROUND_CHECK, MANUAL_CHECK, runUpdateCheck } from './update-check';

test('one notification counts the items of both datasets', async () => {
  const { city, services, system } = await publishRequestAtFollowedBuilding();
  await city.insertRows('violations', [createViolationRow(2), createViolationRow(3)]);

  await runUpdateCheck(services, MANUAL_CHECK);

  expect(system.getState().sentNotifications).toEqual([
    {
      id: TEST_BBL,
      title: '3 new items at 120 Alder Street',
      body: '2 violations, 1 service request',
      path: `/whats-new/${TEST_BBL}`,
    },
  ]);
});

test('a later notification replaces the earlier one and counts all unseen items', async () => {
  const { city, services, system } = await publishRequestAtFollowedBuilding();
  await runUpdateCheck(services, MANUAL_CHECK);
  await city.insertRows('serviceRequests', [createRequestRow(2)]);

  await runUpdateCheck(services, MANUAL_CHECK);

  expect(system.getState().visibleNotifications).toMatchObject([
    { title: '2 new items at 120 Alder Street' },
  ]);
});

test('overlapping checks send one notification', async () => {
  const { services, system } = await publishRequestAtFollowedBuilding();

  await Promise.all([runUpdateCheck(services, MANUAL_CHECK), runUpdateCheck(services, MANUAL_CHECK)]);

  expect(system.getState().sentNotifications).toHaveLength(1);
});

test('a notification that was lost after the commit is sent by the next check, even with no place due', async () => {
  const { services, system } = await publishRequestAtFollowedBuilding();
  const notifier = {
    ...services.notifier,
    showNotification: () => Promise.reject(new Error('Process ended')),
  };
  await runUpdateCheck({ ...services, notifier }, MANUAL_CHECK);

  await runUpdateCheck(services, BACKGROUND_CHECK);

  expect(system.getState().sentNotifications).toMatchObject([{ title: '1 new item at 120 Alder Street' }]);
});

test('the app’s setting turns notifications off', async () => {
  const { services, system } = await publishRequestAtFollowedBuilding();
  await writeSettings(services.database, { areNotificationsEnabled: false });

  await runUpdateCheck(services, MANUAL_CHECK);

  expect(system.getState().sentNotifications).toEqual([]);
});

test('items that were found with notifications off are not announced after they are turned on', async () => {
  const { services, system } = await publishRequestAtFollowedBuilding();
  await writePlaceNotification(services.database, TEST_BBL, false);
  await runUpdateCheck(services, MANUAL_CHECK);

  await writePlaceNotification(services.database, TEST_BBL, true);
  await runUpdateCheck(services, MANUAL_CHECK);

  expect(system.getState().sentNotifications).toEqual([]);
});

test('unstarring removes the place’s notification', async () => {
  const { services, system } = await publishRequestAtFollowedBuilding();
  await runUpdateCheck(services, MANUAL_CHECK);

  await unstarPlace(services, TEST_BBL);

  expect(system.getState()).toMatchObject({
    sentNotifications: [{ id: TEST_BBL }],
    visibleNotifications: [],
  });
});
