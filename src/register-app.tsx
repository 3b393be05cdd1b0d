import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';

import { AppProviders } from './app-providers';
import { StartupFailureScreen } from './features/shell/startup-failure-screen';
import { getSettingsQueryOptions } from './hooks/use-settings';
import { Routes } from './routes';
import type { Services } from './services/services';
import { createResourceStore, type ResourceStore } from './use-cases/resources/resource-store';

type Startup =
  { status: 'loading' | 'error' } | { status: 'ready'; services: Services; store: ResourceStore };

async function startApp(loadServices: () => Promise<Services>): Promise<Startup> {
  const services = await loadServices();
  const store = createResourceStore(services);
  await store.queryClient.prefetchQuery(getSettingsQueryOptions(services));
  return { status: 'ready', services, store };
}

function App({ loadServices }: { loadServices: () => Promise<Services> }) {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const isLoading = startup.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    startApp(loadServices).then(setStartup, () => setStartup({ status: 'error' }));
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
