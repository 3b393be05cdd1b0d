import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { AppProviders } from './app-providers';
import { StartupFailureScreen } from './features/shell/startup-failure-screen';
import { getSettingsQueryOptions } from './hooks/use-settings';
import { Routes } from './routes';
import type { Services } from './services/services';
import { loadFonts } from './ui/load-fonts';
import { createResourceStore, type ResourceStore } from './use-cases/resources/resource-store';

type Startup =
  { status: 'loading' | 'error' } | { status: 'ready'; services: Services; store: ResourceStore };

async function startApp(loadServices: () => Promise<Services>): Promise<Startup> {
  // The root layout must render its navigator at once: a link that arrives before then is lost.
  const [services] = await Promise.all([loadServices(), loadFonts()]);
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

/** Registers the root component. The splash screen stays up until the first screen hides it. */
export function registerApp(loadServices: () => Promise<Services>): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <App loadServices={loadServices} />);
}
