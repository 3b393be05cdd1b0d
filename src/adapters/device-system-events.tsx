import { clearLastNotificationResponse, useLastNotificationResponse } from 'expo-notifications';
import { useQuickActionCallback } from 'expo-quick-actions/hooks';
import type { Action } from 'expo-quick-actions';
import { useCallback, useEffect } from 'react';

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

function useQuickActions(onOpenPath: OpenPath): void {
  // The library repeats the action that launched the app whenever the callback changes.
  const openAction = useCallback(
    ({ params }: Action) => {
      if (typeof params?.path === 'string') onOpenPath(params.path);
    },
    [onOpenPath],
  );
  useQuickActionCallback(openAction);
}

/** Hosts one hook for each device library that can ask the app to open a screen. */
export function DeviceSystemEvents({ onOpenPath }: SystemEventsProps) {
  useNotificationTaps(onOpenPath);
  useQuickActions(onOpenPath);
  useSharedContent(onOpenPath);
  return null;
}
