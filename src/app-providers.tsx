import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { ResourceStoreContext } from './hooks/resource-store-context';
import type { Services } from './services/services';
import { ServicesContext } from './services/services-context';
import type { ResourceStore } from './use-cases/resources/resource-store';

interface AppProvidersProps {
  services: Services;
  store: ResourceStore;
  children: ReactNode;
}

export function AppProviders({ services, store, children }: AppProvidersProps) {
  const { network } = services;
  const { queryClient } = store;

  // On return to the foreground, TanStack Query refreshes the expired resources on screen.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(
    () =>
      network.subscribe(() => {
        if (!network.isOnline()) return;
        void queryClient.refetchQueries({
          type: 'active',
          predicate: ({ state }) => state.status === 'error',
        });
      }),
    [network, queryClient],
  );

  return (
    <ServicesContext value={services}>
      <ResourceStoreContext value={store}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ResourceStoreContext>
    </ServicesContext>
  );
}
