import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../services/services';

// Both calls reject on a device without a haptic engine, which needs no handling.
export const deviceHaptics: Haptics = {
  playSelection: () => void selectionAsync().catch(() => undefined),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(() => undefined),
};
