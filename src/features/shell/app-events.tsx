import { useQueryClient } from '@tanstack/react-query';
import { router, useSegments } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { SAVED_PATH } from '../../domain/links';
import { useResourceStore } from '../../hooks/resource-store-context';
import { FOLLOW_QUERY_KEY } from '../../hooks/use-saved-places';
import { useServices } from '../../services/services-context';
import { subscribeToSavedPlaces } from '../../use-cases/follow/publish-changes';
import { synchronizeSavedPlaces } from '../../use-cases/follow/saved-places';
import { FOREGROUND_CHECK, runUpdateCheck } from '../../use-cases/follow/update-check';
import { registerResourceStore } from '../../use-cases/resources/expire-place-resources';

const TAB_PATHS = ['/', SAVED_PATH];

/** Returns a function of stable identity that opens a route. */
function useOpenPath(): (path: string) => void {
  const isTabVisible = useSegments()[0] === '(tabs)';
  const isTabVisibleRef = useRef(isTabVisible);
  useEffect(() => {
    isTabVisibleRef.current = isTabVisible;
  }, [isTabVisible]);

  return useCallback((path) => {
    // `navigate` would push a second set of tabs over an open report.
    if (TAB_PATHS.includes(path) && !isTabVisibleRef.current) router.dismissTo(path);
    else router.navigate(path);
  }, []);
}

/** Checks the places that are due at launch, on return to the foreground and when the connection returns. */
function useForegroundChecks(): void {
  const services = useServices();
  useEffect(() => {
    // iOS also mounts the screens when it launches the app for the background task.
    const startCheck = () => {
      if (AppState.currentState !== 'background') void runUpdateCheck(services, FOREGROUND_CHECK);
    };
    void synchronizeSavedPlaces(services).then(startCheck);
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') startCheck();
    });
    const unsubscribeFromNetwork = services.network.subscribe(() => {
      if (services.network.isOnline()) startCheck();
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
    };
  }, [services]);
}

/** Connects the screens to what happens outside them. It draws nothing. */
export function AppEvents() {
  const { SystemEvents } = useServices();
  const queryClient = useQueryClient();
  useEffect(
    () => subscribeToSavedPlaces(() => void queryClient.invalidateQueries({ queryKey: FOLLOW_QUERY_KEY })),
    [queryClient],
  );
  const store = useResourceStore();
  useEffect(() => registerResourceStore(store), [store]);
  useForegroundChecks();
  const openPath = useOpenPath();
  return <SystemEvents onOpenPath={openPath} />;
}
