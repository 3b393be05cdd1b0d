import {
  AndroidImportance,
  dismissNotificationAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
} from 'expo-notifications';
import { Linking } from 'react-native';

import type { NotificationPermission, Notifier } from '../services/follow-services';

const CHANNEL_ID = 'new-items';

function toPermission({ granted, canAskAgain }: NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  // Before its first prompt, Android reports the status "denied" with `canAskAgain`.
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android needs the channel before the permission prompt and before a notification. iOS ignores the call. */
async function createChannel(): Promise<void> {
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'New items at starred places',
    importance: AndroidImportance.DEFAULT,
  });
}

export function createDeviceNotifier(): Notifier {
  // In the foreground the Saved tab's badge shows the change, so a notification only joins the system's list.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      // A refusal counts as denied even where the system would prompt again.
      return (await requestPermissionsAsync()).granted ? 'granted' : 'denied';
    },
    openSystemSettings: () => Linking.openSettings(),
    async showNotification({ id, title, body, path }) {
      await createChannel();
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { path } },
        trigger: { channelId: CHANNEL_ID },
      });
    },
    dismissNotification: (id) => dismissNotificationAsync(id),
  };
}
