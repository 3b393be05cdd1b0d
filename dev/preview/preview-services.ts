import { router } from 'expo-router';

import { createClients } from '../../src/api/create-clients';
import type { NotificationPermission } from '../../src/services/follow-services';
import { createNetworkSwitch } from '../../src/services/network-switch';
import type { Services } from '../../src/services/services';
import { writeSettings } from '../../src/storage/settings-repository';
import { publishNewCounts } from '../../src/use-cases/follow/publish-changes';
import { createFakeDevice, type FakeDevice } from '../../test/fakes/fake-device';
import { openMemoryDatabase } from '../../test/fakes/memory-database';
import { createFollowControls, type FollowControls } from './follow-controls';
import { PreviewAreaMap } from './preview-area-map';
import { createPreviewExporter } from './preview-exporter';
import { CLOCK_OFFSET_MS, IS_ONBOARDING_SKIPPED, readEndpoints } from './preview-settings';

/** What the frame and the browser tests can do to the running app. */
export interface PreviewControls extends FollowControls {
  services: Services;
  device: FakeDevice;
  setOffline(isOffline: boolean): void;
  advanceClock(durationMs: number): void;
  openPath(path: string): void;
  setNotificationPermission(permission: NotificationPermission): void;
}

declare global {
  interface Window {
    previewControls?: PreviewControls;
  }
}

export async function createPreviewServices(): Promise<Services> {
  const network = createNetworkSwitch();
  const device = createFakeDevice();
  let clockOffsetMs = CLOCK_OFFSET_MS;

  const fetchWhenOnline: typeof fetch = (input, init) =>
    network.isOnline() ? fetch(input, init) : Promise.reject(new TypeError('The preview is offline'));

  const services: Services = {
    ...createClients({ fetch: fetchWhenOnline, endpoints: readEndpoints() }),
    ...device.services,
    database: await openMemoryDatabase(),
    clock: { getTime: () => Date.now() + clockOffsetMs },
    network,
    exporter: createPreviewExporter(device.services.exporter),
    AreaMap: PreviewAreaMap,
    openExternalUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  };

  if (IS_ONBOARDING_SKIPPED) await writeSettings(services.database, { isOnboardingComplete: true });

  window.previewControls = {
    ...createFollowControls(services),
    services,
    device,
    setOffline: (isOffline) => network.setOnline(!isOffline),
    advanceClock: (durationMs) => void (clockOffsetMs += durationMs),
    openPath: (path) => router.push(path),
    setNotificationPermission(permission) {
      device.system.setState({ permission });
      // On a phone, the return from the system's settings makes the screens read the permission again.
      void publishNewCounts(services);
    },
  };
  return services;
}
