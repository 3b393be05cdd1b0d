import BellOff from 'lucide-react-native/icons/bell-off';
import type { StyleProp, ViewStyle } from 'react-native';

import { useServices } from '../services/services-context';
import { Banner } from '../ui/banner';

export function NotificationsBlockedBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const { notifier } = useServices();
  return (
    <Banner
      icon={BellOff}
      message="Notifications are off in system settings. New items still appear in Saved."
      action={{ label: 'Open system settings', onPress: () => void notifier.openSystemSettings() }}
      style={style}
    />
  );
}
