import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { NetworkMonitor } from '../services/data-services';
import { createNetworkSwitch } from '../services/network-switch';

export interface DeviceNetworkMonitor extends NetworkMonitor {
  /**
   * Reads the state from the system. Android reports an app whose background traffic is blocked as disconnected,
   * and expo-network sends no event when the block ends. Never rejects.
   */
  refreshState(): Promise<void>;
}

export async function createDeviceNetworkMonitor(): Promise<DeviceNetworkMonitor> {
  const network = createNetworkSwitch();
  // An unknown state counts as online: a request then decides.
  const applyState = (state: NetworkState) => network.setOnline(state.isConnected !== false);
  const refreshState = () => getNetworkStateAsync().then(applyState, () => applyState({}));

  addNetworkStateListener(applyState);
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void refreshState();
  });
  await refreshState();
  return { ...network, refreshState };
}
