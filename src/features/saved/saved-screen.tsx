import { router, useIsFocused } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Star from 'lucide-react-native/icons/star';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { NotificationsBlockedBanner } from '../../components/notifications-blocked-banner';
import type { SavedPlace } from '../../domain/follow/saved-place';
import { getWhatsNewPath } from '../../domain/links';
import { useIsOnline } from '../../hooks/use-is-online';
import { useOpenResult } from '../../hooks/use-open-result';
import { useSavedPlaces } from '../../hooks/use-saved-places';
import { useNotificationStatus } from '../../hooks/use-settings';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { CardListItem } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { ListScreen } from '../../ui/list-screen';
import { SkeletonList } from '../../ui/skeleton';
import { Snackbar } from '../../ui/snackbar';
import { StateView } from '../../ui/state-view';
import { spacing } from '../../ui/theme';
import { formatLastCheck } from './check-text';
import { SavedPlaceRow } from './saved-place-row';
import { SavedPlacesError } from './saved-places-error';
import { useManualCheck } from './use-manual-check';
import { useSavedCommands } from './use-saved-commands';

export function SavedScreen() {
  const { clock } = useServices();
  const query = useSavedPlaces();
  const notificationStatus = useNotificationStatus();
  const isOnline = useIsOnline();
  const openResult = useOpenResult({ isSearch: false });
  const { refresh, failureMessage, clearFailure } = useManualCheck('all');
  const { notice, dismissNotice, deletePlace, setPlaceNotification } = useSavedCommands();
  const [isEditing, setIsEditing] = useState(false);
  // The tab stays mounted. This renders it again on each return, which updates the age of the last check.
  useIsFocused();

  const savedPlaces = query.data ?? [];
  const hasPlaces = savedPlaces.length > 0;
  if (isEditing && !hasPlaces) setIsEditing(false);

  function openPlace({ place, placeId, newCount }: SavedPlace) {
    if (newCount > 0) router.navigate(getWhatsNewPath(placeId));
    else openResult(place);
  }

  const renderItem = ({ item, index }: { item: SavedPlace; index: number }) => (
    <CardListItem isFirst={index === 0} isLast={index === savedPlaces.length - 1}>
      <SavedPlaceRow
        // A recycled row would otherwise keep another place's swipe offset.
        key={item.id}
        savedPlace={item}
        isNotificationOn={notificationStatus === 'on' && item.isNotificationEnabled}
        isEditing={isEditing}
        onOpen={() => openPlace(item)}
        onDelete={() => deletePlace(item)}
        onNotificationChange={(isEnabled) => setPlaceNotification(item, isEnabled)}
      />
    </CardListItem>
  );

  const actions = (
    <>
      <Button variant="text" label={isEditing ? 'Done' : 'Edit'} onPress={() => setIsEditing(!isEditing)} />
      <IconButton
        icon={RefreshCw}
        label="Check now"
        isDisabled={refresh.isRefreshing}
        onPress={refresh.onRefresh}
      />
    </>
  );

  return (
    <>
      <ListScreen
        variant="plain"
        title="Saved"
        caption={refresh.isRefreshing ? 'Checking…' : formatLastCheck(savedPlaces, clock.getTime())}
        hasBackButton={false}
        actions={hasPlaces && actions}
        refresh={refresh}
        list={{ data: savedPlaces, renderItem, keyExtractor: (savedPlace) => savedPlace.placeId }}
      >
        {query.isPending && <SkeletonList label="Loading starred places" />}
        {query.isLoadingError && <SavedPlacesError onRetry={() => void query.refetch()} />}
        {query.data?.length === 0 && (
          <StateView
            kind="empty"
            icon={Star}
            title="Nothing saved yet"
            message="Star an address or ZIP to follow it."
            action={{ label: 'Look up an address', onPress: () => router.navigate('/') }}
          />
        )}
        {hasPlaces && !isOnline && (
          <Banner
            icon={WifiOff}
            message="You’re offline. Checks resume when you reconnect."
            style={styles.banner}
          />
        )}
        {hasPlaces && notificationStatus === 'blocked' && (
          <NotificationsBlockedBanner style={styles.banner} />
        )}
      </ListScreen>
      {notice && <Snackbar message={notice.message} action={notice.action} onDismiss={dismissNotice} />}
      {!notice && failureMessage && <Snackbar message={failureMessage} onDismiss={clearFailure} />}
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.md } });
