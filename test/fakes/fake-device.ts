import { createPageClient } from '../../src/api/page-client';
import type { DataServices } from '../../src/services/data-services';
import type { Services } from '../../src/services/services';
import { FakeAreaMap } from './fake-area-map';
import { createFakeExporter } from './fake-exporter';
import { createFakeFollowDevice } from './fake-follow-device';
import { createFakeWeb } from './fake-web';

/** Stand-ins for the phone's own services, which record what the app asks of them. */
export function createFakeDevice() {
  const playedHaptics: string[] = [];
  const openedUrls: string[] = [];
  const { services: followServices, system } = createFakeFollowDevice();
  const web = createFakeWeb();

  const services = {
    ...followServices,
    haptics: {
      playSelection: () => void playedHaptics.push('selection'),
      playSuccess: () => void playedHaptics.push('success'),
    },
    exporter: createFakeExporter(),
    pageClient: createPageClient(web.fetch),
    AreaMap: FakeAreaMap,
    openExternalUrl: async (url) => void openedUrls.push(url),
  } satisfies Omit<Services, keyof DataServices>;

  return { services, web, system, playedHaptics, openedUrls };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
