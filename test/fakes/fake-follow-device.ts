import { useEffect } from 'react';

import type { WidgetRow } from '../../src/domain/follow/widget-row';
import type { DataServices } from '../../src/services/data-services';
import type {
  FollowServices,
  LocalNotification,
  NotificationPermission,
  QuickAction,
  SearchIndexEntry,
} from '../../src/services/follow-services';
import type { SystemEventsProps } from '../../src/services/services';

export interface FakeSystemState {
  permission: NotificationPermission;
  /** What the user chooses when the app asks for the permission. */
  promptResult: 'granted' | 'denied';
  /** Every notification that the app has sent, oldest first. */
  sentNotifications: LocalNotification[];
  /** The notifications in the system's list. */
  visibleNotifications: LocalNotification[];
  systemSettingsOpenCount: number;
  widgetRows: readonly WidgetRow[];
  searchIndexEntries: readonly SearchIndexEntry[];
  quickActions: readonly QuickAction[];
}

/** Stand-ins for notifications, the widget, system search and quick actions. */
export function createFakeFollowDevice() {
  let state: FakeSystemState = {
    permission: 'undetermined',
    promptResult: 'granted',
    sentNotifications: [],
    visibleNotifications: [],
    systemSettingsOpenCount: 0,
    widgetRows: [],
    searchIndexEntries: [],
    quickActions: [],
  };
  const listeners = new Set<() => void>();
  let openPathInApp: SystemEventsProps['onOpenPath'] | null = null;
  let launchPath: string | null = null;

  function setState(changes: Partial<FakeSystemState>): void {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function listOtherNotifications(id: string): LocalNotification[] {
    return state.visibleNotifications.filter((notification) => notification.id !== id);
  }

  /** While the app is not mounted, the path waits for the next start, as after a cold start. */
  function openPath(path: string): void {
    if (openPathInApp === null) launchPath = path;
    else openPathInApp(path);
  }

  function tapNotification({ id, path }: LocalNotification): void {
    setState({ visibleNotifications: listOtherNotifications(id) });
    openPath(path);
  }

  function FakeSystemEvents({ onOpenPath }: SystemEventsProps) {
    useEffect(() => {
      openPathInApp = onOpenPath;
      if (launchPath !== null) onOpenPath(launchPath);
      launchPath = null;
      return () => {
        openPathInApp = null;
      };
    }, [onOpenPath]);
    return null;
  }

  const followServices: Omit<FollowServices, keyof DataServices> = {
    notifier: {
      getPermission: async () => state.permission,
      async requestPermission() {
        if (state.permission === 'undetermined') setState({ permission: state.promptResult });
        return state.permission;
      },
      openSystemSettings: async () =>
        setState({ systemSettingsOpenCount: state.systemSettingsOpenCount + 1 }),
      showNotification: async (notification) =>
        setState({
          sentNotifications: [...state.sentNotifications, notification],
          visibleNotifications: [...listOtherNotifications(notification.id), notification],
        }),
      dismissNotification: async (id) => setState({ visibleNotifications: listOtherNotifications(id) }),
    },
    updateWidget: async (widgetRows) => setState({ widgetRows }),
    replaceSearchIndex: async (searchIndexEntries) => setState({ searchIndexEntries }),
    replaceQuickActions: async (quickActions) => setState({ quickActions }),
  };

  return {
    services: { ...followServices, SystemEvents: FakeSystemEvents },
    system: { getState: () => state, setState, subscribe, openPath, tapNotification },
  };
}

export type FakeSystem = ReturnType<typeof createFakeFollowDevice>['system'];
