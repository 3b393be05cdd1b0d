import { router, useLocalSearchParams } from 'expo-router';
import Star from 'lucide-react-native/icons/star';

import { SAVED_PATH } from '../../domain/links';
import { useSavedPlaces } from '../../hooks/use-saved-places';
import { ScrollScreen } from '../../ui/scroll-screen';
import { SkeletonList } from '../../ui/skeleton';
import { StateView } from '../../ui/state-view';
import { SavedPlacesError } from './saved-places-error';
import { WhatsNewView } from './whats-new-view';

export function WhatsNewScreen() {
  const { placeId } = useLocalSearchParams();
  const query = useSavedPlaces();
  const savedPlace = query.data?.find((candidate) => candidate.placeId === placeId);
  if (savedPlace !== undefined) return <WhatsNewView key={savedPlace.id} savedPlace={savedPlace} />;

  return (
    <ScrollScreen variant="plain" title="What’s new">
      {query.isPending && <SkeletonList label="Loading new items" />}
      {query.isLoadingError && <SavedPlacesError onRetry={() => void query.refetch()} />}
      {query.data !== undefined && (
        <StateView
          kind="empty"
          icon={Star}
          title="This place isn’t starred"
          message="New items are kept only for the places in Saved."
          action={{ label: 'Go to Saved', onPress: () => router.dismissTo(SAVED_PATH) }}
        />
      )}
    </ScrollScreen>
  );
}
