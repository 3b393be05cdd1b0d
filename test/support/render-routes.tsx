import { renderRouter, type MockContextConfig } from 'expo-router/testing-library';

import { AppProviders } from '../../src/app-providers';
import type { Services } from '../../src/services/services';
import type { ResourceStore } from '../../src/use-cases/resources/resource-store';

interface RouteOptions {
  services: Services;
  store: ResourceStore;
  initialUrl?: string;
}

/** Renders `routes` inside the app's providers, with real timers. */
export function renderRoutes(routes: MockContextConfig, { services, store, initialUrl }: RouteOptions) {
  // Responses from the SQL engines update the screen during any `await` of a test, so no `act` scope can cover them.
  // React documents this flag for such tests. `render`, `fireEvent` and `act` still flush their own updates.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  return renderRouter(routes, {
    initialUrl,
    wrapper({ children }) {
      // `renderRouter` always enables fake timers. A timer that the first render set on them would never fire.
      jest.useRealTimers();
      return (
        <AppProviders services={services} store={store}>
          {children}
        </AppProviders>
      );
    },
  });
}
