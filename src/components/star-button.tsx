import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';

import { MAX_SAVED_PLACE_COUNT } from '../domain/follow/saved-place';
import { SAVED_PATH } from '../domain/links';
import type { Place } from '../domain/place';
import { useStar } from '../hooks/use-star';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

/** Stars or unstars `place`. It belongs in the `actions` of a screen with a band. */
export function StarButton({ place }: { place: Place }) {
  const { isStarred, toggleStar, failure, clearFailure } = useStar(place);

  function openSaved() {
    clearFailure();
    router.dismissTo(SAVED_PATH);
  }

  return (
    <>
      <IconButton
        icon={Star}
        label={isStarred ? 'Unstar' : 'Star'}
        accessibilityHint={isStarred ? 'Stops following this place' : 'Follows this place for new records'}
        isOnBand
        isFilled={isStarred}
        color={isStarred ? 'star' : 'onBand'}
        onPress={toggleStar}
      />
      <Sheet isVisible={failure === 'limitReached'} title="Your list is full" onClose={clearFailure}>
        <Text>{`You can star up to ${MAX_SAVED_PLACE_COUNT} places. Delete one in Saved to make room.`}</Text>
        <Button label="Open Saved" onPress={openSaved} />
      </Sheet>
      <Sheet isVisible={failure === 'saveFailed'} title="Couldn’t save that" onClose={clearFailure}>
        <Text>Your starred places are unchanged. Check that this phone has free storage.</Text>
        <Button label="Try again" onPress={toggleStar} />
      </Sheet>
    </>
  );
}
