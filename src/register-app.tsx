import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';

import { AppProviders } from './app-providers';
import { StartupFailureScreen } from './features/shell/startup-failure-screen';
import { Routes } from './routes';
import type { Services } from './services/services';
import { createResourceStore, type ResourceStore } from './use-cases/resources/resource-store';

type Startup =
  { status: 'loading' | 'error' } | { status: 'ready'; services: Services; store: ResourceStore };

function App({ loadServices }: { loadServices: () => Promise<Services> }) {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const isLoading = startup.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    loadServices().then(
      (services) => setStartup({ status: 'ready', services, store: createResourceStore(services) }),
      () => setStartup({ status: 'error' }),
    );
  }, [isLoading, loadServices]);

  if (startup.status === 'error')
    return <StartupFailureScreen onRetry={() => setStartup({ status: 'loading' })} />;
  if (startup.status !== 'ready') return null;
  return (
    <AppProviders services={startup.services} store={startup.store}>
      <Routes />
    </AppProviders>
  );
}

/** Registers the root component. The splash screen stays up until `loadServices` settles. */
export function registerApp(loadServices: () => Promise<Services>): void {
  registerRootComponent(() => <App loadServices={loadServices} />);
}
