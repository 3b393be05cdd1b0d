import BellOff from 'lucide-react-native/icons/bell-off';
import type { StyleProp, ViewStyle } from 'react-native';

import { useServices } from '../services/services-context';
import { Banner } from '../ui/banner';

export function NotificationsBlockedBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const { notifier } = useServices();
  return (
    <Banner
      icon={BellOff}
      message="This phone blocks the app’s notifications. New items still appear in Saved when you open the app."
      action={{ label: 'Open system settings', onPress: () => void notifier.openSystemSettings() }}
      style={style}
    />
  );
}
