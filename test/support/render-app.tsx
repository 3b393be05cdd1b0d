import { getSettingsQueryOptions } from '../../src/hooks/use-settings';
import { writeSettings } from '../../src/storage/settings-repository';
import { createFakeDevice, type FakeDevice } from '../fakes/fake-device';
import { renderRoutes } from './render-routes';
import type { TestEnvironment } from './test-environment';

interface RenderOptions {
  initialUrl?: string;
  device?: FakeDevice;
  /** True leaves the stored settings as they are. By default, Onboarding is marked as complete. */
  isFirstLaunch?: boolean;
}

/** Starts the app on its real routes. Call `unmount` and render again to simulate a restart. */
export async function renderApp(environment: TestEnvironment, options: RenderOptions = {}) {
  const { initialUrl = '/', device = createFakeDevice(), isFirstLaunch = false } = options;
  const services = { ...environment.services, ...device.services };
  const store = environment.createStore();
  if (!isFirstLaunch) await writeSettings(services.database, { isOnboardingComplete: true });
  await store.queryClient.prefetchQuery(getSettingsQueryOptions(services));
  const view = renderRoutes('./src/app', { services, store, initialUrl });
  return { ...view, device, services, store };
}
