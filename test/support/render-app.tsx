import { act, renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '../../src/app-providers';
import { getSettingsQueryOptions } from '../../src/hooks/use-settings';
import { writeSettings } from '../../src/storage/settings-repository';
import { createFakeDevice, type FakeDevice } from '../fakes/fake-device';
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
  const view = renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders services={services} store={store}>
        {children}
      </AppProviders>
    ),
  });
  // renderRouter enables fake timers, under which real I/O never completes. Leaving them drops pending timers.
  // One second covers a debounce, without firing the timeout of a request that the first render started.
  act(() => jest.advanceTimersByTime(1_000));
  jest.useRealTimers();
  return { ...view, device, services, store };
}
