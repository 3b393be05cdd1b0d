import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import { ScrollScreen } from '../../ui/scroll-screen';
import { StateView } from '../../ui/state-view';

/** Shown instead of a report when a link names no known building or ZIP area. */
export function MissingPlaceScreen({ title, message }: { title: string; message: string }) {
  return (
    <ScrollScreen variant="band" title="No report">
      <StateView
        kind="empty"
        icon={MapPinOff}
        title={title}
        message={message}
        action={{ label: 'Go to Search', onPress: () => router.dismissTo('/') }}
      />
    </ScrollScreen>
  );
}
