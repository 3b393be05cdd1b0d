import { setImmediate } from 'node:timers/promises';

/** Creates the monitor over a system that changes its state without an event. */
async function createMonitor(getNetworkStateAsync) {
  const appStateListeners = [];
  jest.resetModules();
  jest.doMock('expo-network', () => ({ addNetworkStateListener: () => undefined, getNetworkStateAsync }));
  jest.doMock('react-native', () => ({
    AppState: { addEventListener: (_, listener) => appStateListeners.push(listener) },
  }));
  const { createDeviceNetworkMonitor } = jest.requireActual('../../src/adapters/device-network');
  return {
    network: await createDeviceNetworkMonitor(),
    setAppState: (appState) => appStateListeners.forEach((listener) => listener(appState)),
  };
}

test('the monitor reads the network state again on return to the foreground', async () => {
  let isConnected = false;
  const { network, setAppState } = await createMonitor(async () => ({ isConnected }));
  expect(network.isOnline()).toBe(false);

  isConnected = true;
  setAppState('active');
  await setImmediate();

  expect(network.isOnline()).toBe(true);
});

test('an unreadable network state counts as online', async () => {
  const getState = jest.fn().mockResolvedValueOnce({ isConnected: false }).mockRejectedValue(new Error());
  const { network } = await createMonitor(getState);

  await network.refreshState();

  expect(network.isOnline()).toBe(true);
});
