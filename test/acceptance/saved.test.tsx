import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFollowApp } from '../support/follow-app';
import { createBuilding, createRequestRow, createViolationRow } from '../support/follow-fixtures';
import { TEST_BBL } from '../support/lot-rows';
import { pressButton } from '../support/screen-actions';

const NOTIFICATION_SWITCH = { name: 'Notifications for 120 Alder Street' };

async function followBuildingWithViolation() {
  const app = await createFollowApp({ places: [createBuilding()] });
  await app.city.insertRows('violations', [createViolationRow(1)]);
  await app.runBackgroundCheck();
  return app;
}

describe('Saved', () => {
  test('without places, it says how to follow one', async () => {
    await (await createFollowApp()).startApp('/saved');

    expect(await screen.findByText('Star an address or ZIP to follow it.')).toBeOnTheScreen();
  });

  test('a manual check finds a record before the interval has elapsed', async () => {
    const { city, startApp } = await createFollowApp({ places: [createBuilding()] });
    await startApp('/saved');
    await screen.findByText('Nothing new');
    await city.insertRows('violations', [createViolationRow(1)]);

    await pressButton('Check now');

    expect(await screen.findByText('1 violation')).toBeOnTheScreen();
  });

  test('a manual check that fails says so', async () => {
    const { city, startApp } = await createFollowApp({ places: [createBuilding()] });
    await startApp('/saved');
    city.injectFault({ target: 'violations', fault: { status: 500 } });

    await pressButton('Check now');

    expect(await screen.findByText(/didn’t answer in full/)).toBeOnTheScreen();
  });

  test('Edit deletes a place without a swipe', async () => {
    const { system, startApp } = await followBuildingWithViolation();
    await startApp('/saved');

    await pressButton('Edit');
    await pressButton('Delete 120 Alder Street');

    await screen.findByText('Nothing saved yet');
    await waitFor(() => expect(system.getState().widgetRows).toEqual([]));
  });

  test('Undo restores a deleted place with its new items', async () => {
    await (await followBuildingWithViolation()).startApp('/saved');
    const row = await screen.findByRole('button', { name: /^120 Alder Street/ });
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await screen.findByText('Nothing saved yet');

    await pressButton('Undo');

    expect(await screen.findByText('1 violation')).toBeOnTheScreen();
  });

  test('a place whose switch is turned off gets no notification', async () => {
    const { city, system, startApp, runBackgroundCheck } = await createFollowApp({
      places: [createBuilding()],
    });
    await startApp('/saved');
    fireEvent.press(await screen.findByRole('switch', { ...NOTIFICATION_SWITCH, checked: true }));
    await screen.findByRole('switch', { ...NOTIFICATION_SWITCH, checked: false });

    await city.insertRows('violations', [createViolationRow(1)]);
    await runBackgroundCheck();

    expect(system.getState().sentNotifications).toEqual([]);
  });

  test('with the permission denied, a switch stays off', async () => {
    await (await createFollowApp({ places: [createBuilding()], permission: 'denied' })).startApp('/saved');

    fireEvent.press(await screen.findByRole('switch', NOTIFICATION_SWITCH));

    await screen.findByText('Allow notifications in system settings first.');
    expect(screen.getByRole('switch', NOTIFICATION_SWITCH)).not.toBeChecked();
  });

  test('with the permission denied, a banner opens the system’s settings', async () => {
    const { system, startApp } = await createFollowApp({ places: [createBuilding()], permission: 'denied' });
    await startApp('/saved');

    await pressButton('Open system settings');

    expect(system.getState().systemSettingsOpenCount).toBe(1);
  });
});

describe('What’s New', () => {
  test('a place with new items opens them under their day', async () => {
    await (await followBuildingWithViolation()).startApp('/saved');

    await pressButton(/^120 Alder Street/);

    expect(await screen.findByRole('heading', { name: 'Jan 10' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'No hot water' })).toHaveTextContent(
      /Immediately hazardous · Apt 2B/,
    );
  });

  test('Mark all seen clears the list, the widget’s count and the notification', async () => {
    const { system, startApp } = await followBuildingWithViolation();
    await startApp(`/whats-new/${TEST_BBL}`);

    await pressButton('Mark all seen');

    await screen.findByText('You’re all caught up');
    await waitFor(() =>
      expect(system.getState()).toMatchObject({ widgetRows: [{ newCount: 0 }], visibleNotifications: [] }),
    );
  });

  test('hundreds of items of a ZIP are summarized by type, and a type expands to its addresses', async () => {
    const { city, startApp, runBackgroundCheck } = await createFollowApp({
      places: [{ kind: 'zip', zip: '11226' }],
    });
    await city.insertRows('serviceRequests', [
      ...Array.from({ length: 300 }, (_, index) => createRequestRow(index)),
      createRequestRow(300, { complaint_type: 'Rodent', incident_address: '7 PIPIT LANE' }),
    ]);
    await runBackgroundCheck();
    await startApp('/whats-new/zip:11226');
    await screen.findByRole('button', { name: 'Heat or hot water, 300' });

    await pressButton('Rats or mice, 1');

    expect(await screen.findByText('7 Pipit Lane')).toBeOnTheScreen();
  });

  test('a link to a place that is not starred says so', async () => {
    await (await createFollowApp()).startApp('/whats-new/unknown');

    expect(await screen.findByText('This place isn’t starred')).toBeOnTheScreen();
  });
});
