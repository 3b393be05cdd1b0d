import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { recordOpenedResult } from '../../src/use-cases/search/recent-searches';
import { createFollowApp, openTab } from '../support/follow-app';
import { createBuilding, createRequestRow } from '../support/follow-fixtures';
import { TEST_BBL } from '../support/lot-rows';
import { pressButton } from '../support/screen-actions';

describe('Settings', () => {
  test('acceptance 12: after Clear recents, the empty Search screen shows no recents', async () => {
    const { services, startApp } = await createFollowApp();
    await recordOpenedResult(services, createBuilding(), true);
    await startApp('/');
    await screen.findByRole('heading', { name: 'Recent' });

    await openTab('Settings');
    await pressButton(/^Clear recents/);
    await screen.findByText('Recent searches cleared');
    await openTab('Search');

    expect(await screen.findByRole('heading', { name: 'What you can look up' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Recent' })).toBeNull();
    expect(screen.queryByText('120 Alder Street')).toBeNull();
  });

  test('after Clear cache, a starred building opens from Saved under its own address', async () => {
    await (
      await createFollowApp({ places: [createBuilding(TEST_BBL, '124 Alder Street')] })
    ).startApp('/settings');
    await pressButton(/^Clear cache/);
    await pressButton('Clear');
    await screen.findByText('Cache cleared');

    await openTab('Saved');
    await pressButton(/^124 Alder Street/);

    expect(await screen.findByRole('heading', { name: '124 Alder Street' })).toBeOnTheScreen();
  });

  test('the chosen interval governs the background check', async () => {
    const { city, system, startApp, runBackgroundCheck } = await createFollowApp({
      places: [createBuilding()],
    });
    await startApp('/settings');
    fireEvent.press(await screen.findByRole('radio', { name: '6 h' }));
    await screen.findByRole('radio', { name: '6 h', checked: true });

    await city.insertRows('serviceRequests', [createRequestRow(1)]);
    await runBackgroundCheck(6);

    expect(system.getState().sentNotifications).toHaveLength(1);
  });

  test('turning notifications off turns off the switch of each place', async () => {
    await (await createFollowApp({ places: [createBuilding()] })).startApp('/settings');

    fireEvent.press(await screen.findByRole('switch', { checked: true }));
    await screen.findByRole('switch', { checked: false });

    await openTab('Saved');
    expect(await screen.findByRole('switch', { name: /120 Alder Street/ })).not.toBeChecked();
  });

  test('a refused prompt leaves the switch off and shows the way to the system’s settings', async () => {
    const { system, startApp } = await createFollowApp({ permission: 'undetermined' });
    system.setState({ promptResult: 'denied' });
    await startApp('/settings');

    fireEvent.press(await screen.findByRole('switch'));

    expect(await screen.findByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  test('Data sources dates the datasets that the phone has read', async () => {
    await (await createFollowApp()).startApp(`/building/${TEST_BBL}`);
    await screen.findByRole('heading', { name: '120 Alder Street' });

    act(() => router.push('/data-sources'));

    await waitFor(() => expect(screen.root).toHaveTextContent(/Tax lots \(PLUTO\)As of Jan 11, 2027/));
  });
});

describe('Onboarding', () => {
  test('Get started leads to Search without asking for the permission', async () => {
    const { system, startApp } = await createFollowApp({ permission: 'undetermined' });
    await startApp('/', true);

    await pressButton('Get started');

    expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
    expect(system.getState().permission).toBe('undetermined');
  });

  test('Turn on notifications asks for the permission, then leads to Search', async () => {
    const { system, startApp } = await createFollowApp({ permission: 'undetermined' });
    await startApp('/', true);

    await pressButton('Turn on notifications');

    expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
    expect(system.getState().permission).toBe('granted');
  });

  test('it does not return at the next launch', async () => {
    const { startApp } = await createFollowApp();
    const firstLaunch = await startApp('/', true);
    await pressButton('Get started');
    await screen.findByRole('searchbox');
    firstLaunch.unmount();

    await startApp('/', true);

    expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
  });

  test('a link to a report opens first, and Back leads to Onboarding', async () => {
    await (await createFollowApp()).startApp(`/building/${TEST_BBL}`, true);
    await screen.findByRole('heading', { name: '120 Alder Street' });

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });
});
