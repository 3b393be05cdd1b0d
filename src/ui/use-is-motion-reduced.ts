import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

let isMotionReduced = false;

function subscribeToSetting(notifyChange: () => void) {
  function updateSetting(isEnabled: boolean) {
    isMotionReduced = isEnabled;
    notifyChange();
  }
  void AccessibilityInfo.isReduceMotionEnabled().then(updateSetting);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', updateSetting);
  return () => subscription.remove();
}

/** The system's Reduce Motion setting, for scrolling. Reanimated applies it to animations by itself. */
export function useIsMotionReduced(): boolean {
  return useSyncExternalStore(subscribeToSetting, () => isMotionReduced);
}
