import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import { GO_TO_SEARCH_ACTION } from '../../components/go-to-search-action';
import { ScrollScreen } from '../../ui/scroll-screen';
import { StateView } from '../../ui/state-view';

/** Shown instead of a report when a link names no known building or ZIP area. */
export function MissingPlaceScreen({ title, message }: { title: string; message: string }) {
  return (
    <ScrollScreen variant="band" title="No report">
      <StateView kind="empty" icon={MapPinOff} title={title} message={message} action={GO_TO_SEARCH_ACTION} />
    </ScrollScreen>
  );
}
