import { queryOptions, useQuery } from '@tanstack/react-query';

import type { Settings } from '../domain/settings';
import type { DataServices } from '../services/data-services';
import { useServices } from '../services/services-context';
import { getNotificationPermission, readSettings, writeSettings } from '../use-cases/settings/settings';
import { FOLLOW_QUERY_KEY, useFollowMutation } from './use-saved-places';

/** The entry prefetches this query, so that the first frame is already Onboarding or the tabs. */
export function getSettingsQueryOptions({ database }: DataServices) {
  return queryOptions({ queryKey: [...FOLLOW_QUERY_KEY, 'settings'], queryFn: () => readSettings(database) });
}

export function useSettings() {
  return useQuery(getSettingsQueryOptions(useServices()));
}

export function useUpdateSettings() {
  return useFollowMutation(({ database }, changes: Partial<Settings>) => writeSettings(database, changes));
}

/** "blocked" is the system's refusal; "off" is the app's own setting, or a permission not yet asked for. */
export type NotificationStatus = 'on' | 'off' | 'blocked';

/** Null while loading. The permission is read again on each return to the foreground. */
export function useNotificationStatus(): NotificationStatus | null {
  const services = useServices();
  const { data: settings } = useSettings();
  const { data: permission } = useQuery({
    queryKey: [...FOLLOW_QUERY_KEY, 'permission'],
    queryFn: () => getNotificationPermission(services),
  });
  if (settings === undefined || permission === undefined) return null;
  if (permission === 'denied') return 'blocked';
  return permission === 'granted' && settings.areNotificationsEnabled ? 'on' : 'off';
}
