import { clearLastNotificationResponse, useLastNotificationResponse } from 'expo-notifications';
import { addListener, initial, type Action } from 'expo-quick-actions';
import { useEffect } from 'react';

import type { SystemEventsProps } from '../services/services';
import { useSharedContent } from './use-shared-content';

type OpenPath = SystemEventsProps['onOpenPath'];

/** The last response includes the tap that launched the app. */
function useNotificationTaps(onOpenPath: OpenPath): void {
  const response = useLastNotificationResponse();
  useEffect(() => {
    if (!response) return;
    // The hook ignores a response with the id of the previous one, and each place reuses its id.
    clearLastNotificationResponse();
    const path = response.notification.request.content.data?.path;
    if (typeof path === 'string') onOpenPath(path);
  }, [response, onOpenPath]);
}

/**
 * The library's hook repeats the action that launched the process at each mount. Android mounts the app again
 * whenever it recreates the activity, as after a change of font size.
 */
let pendingLaunchAction = initial;

function useQuickActions(onOpenPath: OpenPath): void {
  useEffect(() => {
    function openAction({ params }: Action) {
      if (typeof params?.path === 'string') onOpenPath(params.path);
    }
    if (pendingLaunchAction) openAction(pendingLaunchAction);
    pendingLaunchAction = undefined;
    const subscription = addListener(openAction);
    return () => subscription.remove();
  }, [onOpenPath]);
}

/** Hosts one hook for each device library that can ask the app to open a screen. */
export function DeviceSystemEvents({ onOpenPath }: SystemEventsProps) {
  useNotificationTaps(onOpenPath);
  useQuickActions(onOpenPath);
  useSharedContent(onOpenPath);
  return null;
}
