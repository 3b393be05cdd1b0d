import Unlink from 'lucide-react-native/icons/unlink';
import { GO_TO_SEARCH_ACTION } from '../../components/go-to-search-action';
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
        action={GO_TO_SEARCH_ACTION}
      />
    </ScrollScreen>
  );
}
