import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { createNetworkSwitch } from '../services/network-switch';
import type { NetworkMonitor } from '../services/data-services';

export async function createDeviceNetworkMonitor(): Promise<NetworkMonitor> {
  const network = createNetworkSwitch();
  // An unknown state counts as online: a request then decides.
  const applyState = (state: NetworkState) => network.setOnline(state.isConnected !== false);
  addNetworkStateListener(applyState);
  await getNetworkStateAsync().then(applyState, () => undefined);
  return network;
}
