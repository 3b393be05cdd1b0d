import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { ResultRow } from '../../components/result-row';
import { formatNewCounts, type SavedPlace } from '../../domain/follow/saved-place';
import { formatCount } from '../../domain/format';
import { describePlace, getPlaceLabel } from '../../domain/place';
import { Badge } from '../../ui/badge';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { PRESSED_OPACITY, spacing } from '../../ui/theme';
import { createThemedStyles } from '../../ui/use-theme';

interface SavedPlaceRowProps {
  savedPlace: SavedPlace;
  isNotificationOn: boolean;
  /** Replaces the notification switch with a delete button, for those who cannot swipe. */
  isEditing: boolean;
  onOpen: () => void;
  onDelete: () => void;
  onNotificationChange: (isEnabled: boolean) => void;
}

function formatStatus({ newCount, newCountBySource, lastCheckedAt }: SavedPlace): string {
  if (newCount > 0) return formatNewCounts(newCountBySource);
  return lastCheckedAt === null ? 'Not checked yet' : 'Nothing new';
}

export function SavedPlaceRow(props: SavedPlaceRowProps) {
  const { savedPlace, isNotificationOn, isEditing, onOpen, onDelete, onNotificationChange } = props;
  const { place, newCount } = savedPlace;
  const styles = useStyles();
  // A press that ends a swipe, or that closes the swiped row, does not open the place.
  const [isSwiped, setIsSwiped] = useState(false);
  const label = getPlaceLabel(place);
  const status = formatStatus(savedPlace);
  const spokenStatus = newCount > 0 ? `${formatCount(newCount)} new: ${status}` : status;

  const renderDeleteAction = () => (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onDelete}
      style={({ pressed }) => [styles.deleteAction, pressed && styles.pressed]}
    >
      <Text variant="bodyStrong" color="onHazard">
        Delete
      </Text>
    </Pressable>
  );

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <View style={styles.row}>
        <ResultRow
          result={place}
          trailing={newCount > 0 && <Badge label={formatCount(newCount)} />}
          hasChevron={false}
          onPress={() => !isSwiped && onOpen()}
          aria-label={`${label}, ${describePlace(place)}, ${spokenStatus}`}
          accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
          onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete()}
          style={styles.place}
        >
          <Text variant={newCount > 0 ? 'captionStrong' : 'caption'}>{status}</Text>
        </ResultRow>
        {isEditing ? (
          <IconButton icon={Trash} label={`Delete ${label}`} color="hazard" onPress={onDelete} />
        ) : (
          <IconButton
            role="switch"
            aria-checked={isNotificationOn}
            icon={isNotificationOn ? Bell : BellOff}
            label={`Notifications for ${label}`}
            color={isNotificationOn ? 'text' : 'secondary'}
            onPress={() => onNotificationChange(!isNotificationOn)}
          />
        )}
      </View>
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs, backgroundColor: colors.card },
  place: { flex: 1, paddingRight: spacing.xxs },
  deleteAction: { justifyContent: 'center', paddingHorizontal: 18, backgroundColor: colors.hazard },
  pressed: { opacity: PRESSED_OPACITY },
}));
