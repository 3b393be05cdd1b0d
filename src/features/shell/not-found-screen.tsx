import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { ScrollScreen } from '../../ui/scroll-screen';
import { StateView } from '../../ui/state-view';

export function NotFoundScreen() {
  return (
    <ScrollScreen variant="plain" title="Not found">
      <StateView
        kind="empty"
        icon={Unlink}
        title="This link leads nowhere"
        message="It may be incomplete. Search for the address instead."
        action={{ label: 'Go to Search', onPress: () => router.dismissTo('/') }}
      />
    </ScrollScreen>
  );
}
