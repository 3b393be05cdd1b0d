import { fetch as expoFetch } from 'expo/fetch';
import { Linking } from 'react-native';

import { createClients, type ClientOptions } from '../api/create-clients';
import { createPageClient } from '../api/page-client';
import { systemClock } from '../services/data-services';
import type { Services } from '../services/services';
import { openDeviceDatabase } from './device-database';
import { deviceExporter } from './device-exporter';
import { deviceHaptics } from './device-haptics';
import { replaceSearchIndex } from './device-module';
import { createDeviceNetworkMonitor, type DeviceNetworkMonitor } from './device-network';
import { createDeviceNotifier } from './device-notifier';
import { replaceQuickActions } from './device-quick-actions';
import { DeviceSystemEvents } from './device-system-events';
import { DeviceAreaMap } from './map/device-area-map';
import { updateWidget } from './widget';

export type DeviceOptions = Pick<ClientOptions, 'endpoints' | 'appToken'>;
export type DeviceServices = Services & { network: DeviceNetworkMonitor };

export async function createDeviceServices(options: DeviceOptions): Promise<DeviceServices> {
  const [database, network] = await Promise.all([openDeviceDatabase(), createDeviceNetworkMonitor()]);
  return {
    ...createClients({ fetch, ...options }),
    database,
    network,
    clock: systemClock,
    haptics: deviceHaptics,
    exporter: deviceExporter,
    // The page client needs `redirect: 'manual'` and a streamed body, which only Expo's fetch implements.
    pageClient: createPageClient(expoFetch),
    notifier: createDeviceNotifier(),
    updateWidget,
    replaceSearchIndex,
    replaceQuickActions,
    SystemEvents: DeviceSystemEvents,
    AreaMap: DeviceAreaMap,
    openExternalUrl: (url) => Linking.openURL(url),
  };
}
