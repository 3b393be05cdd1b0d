import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '../../src/app-providers';
import { createFakeDevice, type FakeDevice } from '../fakes/fake-device';
import type { TestEnvironment } from './test-environment';

interface RenderOptions {
  initialUrl?: string;
  device?: FakeDevice;
}

/** Starts the app on its real routes. Call `unmount` and render again to simulate a restart. */
export async function renderApp(environment: TestEnvironment, options: RenderOptions = {}) {
  const { initialUrl = '/', device = createFakeDevice() } = options;
  const services = { ...environment.services, ...device.services };
  const store = environment.createStore();
  const view = renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders services={services} store={store}>
        {children}
      </AppProviders>
    ),
  });
  // renderRouter enables fake timers, under which real I/O never completes.
  jest.useRealTimers();
  return { ...view, device, services, store };
}
