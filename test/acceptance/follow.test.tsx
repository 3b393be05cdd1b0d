import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import { DAY_MS } from '../../src/domain/calendar';
import { listSavedPlaces } from '../../src/use-cases/follow/saved-places';
import { writeSettings } from '../../src/use-cases/settings/settings';
import { createFollowApp, openTab } from '../support/follow-app';
import {
  createBuilding,
  createBuildings,
  createRequestRow,
  createViolationRow,
} from '../support/follow-fixtures';
import { TEST_BBL } from '../support/lot-rows';
import { pressButton } from '../support/screen-actions';

const REPORT_PATH = `/building/${TEST_BBL}`;
const ONE_REQUEST_ROW = { name: '120 Alder Street, Brooklyn 11226, 1 new: 1 service request' };

async function waitForFirstCheck({ database }) {
  await waitFor(async () =>
    expect(await listSavedPlaces(database)).toMatchObject([{ lastCheckedAt: expect.any(Number) }]),
  );
}

test('acceptance 8: a new service request at a starred address gives one notification, a badge and a widget row', async () => {
  const { city, services, system, startApp, runBackgroundCheck } = await createFollowApp({
    permission: 'undetermined',
  });
  await city.insertRows('serviceRequests', [createRequestRow(1)]);
  await startApp(REPORT_PATH);
  await screen.findByRole('heading', { name: '120 Alder Street' });
  await pressButton('Star');
  await waitForFirstCheck(services);

  await city.insertRows('serviceRequests', [createRequestRow(2)]);
  await runBackgroundCheck();

  expect(system.getState().sentNotifications).toMatchObject([{ title: '1 new item at 120 Alder Street' }]);
  expect(system.getState().widgetRows).toMatchObject([{ label: '120 Alder Street', newCount: 1 }]);
  act(() => router.back());
  await openTab('Saved, 1 new');
  expect(await screen.findByRole('button', ONE_REQUEST_ROW)).toBeOnTheScreen();
});

test('edge case 11: a request created before one check and published after it is one new item', async () => {
  const now = Date.parse('2027-01-11T09:00:00-05:00');
  const { city, services, startApp, runBackgroundCheck } = await createFollowApp({
    places: [createBuilding()],
    now,
  });
  await writeSettings(services.database, { checkIntervalHours: 6 });
  await city.insertRows('serviceRequests', [
    createRequestRow(1, { created_date: '2027-01-11T08:00:00.000' }),
  ]);

  await runBackgroundCheck(6);

  await startApp('/saved');
  expect(await screen.findByRole('button', ONE_REQUEST_ROW)).toBeOnTheScreen();
});

test('edge case 12: an id that two checks return, once with a changed status, is one item and one notification', async () => {
  const { city, system, startApp, runBackgroundCheck } = await createFollowApp({
    places: [createBuilding()],
  });
  await city.insertRows('serviceRequests', [createRequestRow(1)]);
  await runBackgroundCheck();

  await city.runSql(`UPDATE "erm2-nwe9" SET status = 'Closed'`);
  await runBackgroundCheck();

  await startApp('/saved');
  expect(await screen.findByRole('button', ONE_REQUEST_ROW)).toBeOnTheScreen();
  expect(system.getState().sentNotifications).toHaveLength(1);
});

test('edge case 13: after 311 returns 503, its checkpoint is unchanged and the next check recovers its rows', async () => {
  const { city, startApp, runBackgroundCheck } = await createFollowApp({ places: [createBuilding()] });
  await city.insertRows('violations', [createViolationRow(1)]);
  await city.insertRows('serviceRequests', [createRequestRow(2)]);
  city.injectFault({ target: 'serviceRequests', fault: { status: 503 } });
  await runBackgroundCheck(12);
  await startApp('/saved');
  expect(await screen.findByText('1 violation')).toBeOnTheScreen();
  expect(screen.getByText('Last checked 12 hours ago')).toBeOnTheScreen();

  city.clearFaults();
  await runBackgroundCheck(1);

  expect(await screen.findByText('1 violation, 1 service request')).toBeOnTheScreen();
});

describe('the star', () => {
  test('a second press unstars the place', async () => {
    const { services, startApp } = await createFollowApp({ places: [createBuilding()] });
    await startApp(REPORT_PATH);

    await pressButton('Unstar');

    await screen.findByRole('button', { name: 'Star' });
    await waitFor(async () => expect(await listSavedPlaces(services.database)).toEqual([]));
  });

  test('a ZIP report can be starred, with a haptic', async () => {
    const { device, system, startApp } = await createFollowApp();
    await startApp('/zip/11215');

    await pressButton('Star');

    await waitFor(() => expect(device.playedHaptics).toEqual(['success']));
    expect(system.getState().widgetRows).toMatchObject([{ label: '11215' }]);
  });

  test('the 101st place is refused with the limit', async () => {
    const { startApp } = await createFollowApp({ places: createBuildings(100) });
    await startApp(REPORT_PATH);

    await pressButton('Star');

    expect(await screen.findByText(/You can star up to 100 places/)).toBeOnTheScreen();
  });

  test('a failed save is shown, and the place stays unstarred', async () => {
    const { services, startApp } = await createFollowApp();
    await startApp(REPORT_PATH);
    await screen.findByRole('heading', { name: '120 Alder Street' });
    await services.database.orm.run('PRAGMA query_only = ON');

    await pressButton('Star');

    expect(await screen.findByRole('heading', { name: 'Couldn’t save that' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Star')).toBeOnTheScreen();
  });

  test('a building that is starred offline gets its address and first check when the connection returns', async () => {
    const { services, system, setOffline, startApp } = await createFollowApp();
    setOffline(true);
    await startApp(REPORT_PATH);
    await pressButton('Star');
    await waitFor(() => expect(system.getState().widgetRows).toHaveLength(1));

    act(() => setOffline(false));

    await waitForFirstCheck(services);
    await waitFor(() => expect(system.getState().widgetRows).toMatchObject([{ label: '120 Alder Street' }]));
  });
});

describe('system events', () => {
  test('a tap on a notification opens What’s New from a cold start', async () => {
    const { city, system, startApp, runBackgroundCheck } = await createFollowApp({
      places: [{ kind: 'zip', zip: '11226' }],
    });
    await city.insertRows('serviceRequests', [createRequestRow(1)]);
    await runBackgroundCheck();

    system.tapNotification(system.getState().visibleNotifications[0]);
    await startApp('/');

    expect(await screen.findByRole('button', { name: /Heat or hot water/ })).toBeOnTheScreen();
  });

  test('the Search quick action closes an open report', async () => {
    const { system, startApp } = await createFollowApp();
    await startApp(REPORT_PATH);
    await screen.findByRole('heading', { name: '120 Alder Street' });

    act(() => system.openPath(system.getState().quickActions[0].path));

    expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
    expect(router.canDismiss()).toBe(false);
  });

  test('a return to the foreground updates the badge, also with the permission denied', async () => {
    const { city, clock, startApp } = await createFollowApp({
      places: [createBuilding()],
      permission: 'denied',
    });
    const addEventListener = jest.spyOn(AppState, 'addEventListener');
    addEventListener.mockClear();
    await startApp('/saved');
    await screen.findByText('Nothing new');
    await city.insertRows('serviceRequests', [createRequestRow(1)]);
    clock.advance(DAY_MS);

    act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

    expect(await screen.findByLabelText('Saved, 1 new')).toBeOnTheScreen();
  });
});
