import type { DataServices } from '../../src/services/data-services';
import type { Services } from '../../src/services/services';
import { FakeAreaMap } from './fake-area-map';
import { createFakeFollowDevice } from './fake-follow-device';

/** Stand-ins for the phone's own services, which record what the app asks of them. */
export function createFakeDevice() {
  const playedHaptics: string[] = [];
  const openedUrls: string[] = [];
  const { services: followServices, system } = createFakeFollowDevice();

  const services = {
    ...followServices,
    haptics: {
      playSelection: () => void playedHaptics.push('selection'),
      playSuccess: () => void playedHaptics.push('success'),
    },
    AreaMap: FakeAreaMap,
    openExternalUrl: async (url) => void openedUrls.push(url),
  } satisfies Omit<Services, keyof DataServices>;

  return { services, system, playedHaptics, openedUrls };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
