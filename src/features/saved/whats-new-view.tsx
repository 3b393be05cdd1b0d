import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SAVE_FAILURE_TEXT } from '../../components/settings-messages';
import { formatShortDate, toCalendarDate } from '../../domain/calendar';
import type { NewItem } from '../../domain/follow/new-item';
import { formatNewCounts, type SavedPlace } from '../../domain/follow/saved-place';
import { formatCount, joinDetails } from '../../domain/format';
import { getPlaceLabel } from '../../domain/place';
import { useOpenResult } from '../../hooks/use-open-result';
import { FOLLOW_QUERY_KEY, useFollowMutation } from '../../hooks/use-saved-places';
import { useToday } from '../../hooks/use-today';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { CardListItem } from '../../ui/card';
import { GroupLabel } from '../../ui/headings';
import { ListScreen } from '../../ui/list-screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { SkeletonList } from '../../ui/skeleton';
import { Snackbar } from '../../ui/snackbar';
import { StateView } from '../../ui/state-view';
import { spacing } from '../../ui/theme';
import { listNewItems, markItemsSeen } from '../../use-cases/follow/saved-places';
import { formatLastCheck } from './check-text';
import { listEntriesByDay, listEntriesByType, type ListEntry } from './item-list';
import { getItemListPath } from './item-path';
import { NestedItemRow, NewItemRow, TypeSummaryRow } from './new-item-rows';
import { useManualCheck } from './use-manual-check';

/** A longer list opens as a summary by type. */
const MAX_UNSUMMARIZED_ITEM_COUNT = 15;
const NO_ITEMS: NewItem[] = [];
const GROUPING_OPTIONS = [
  { value: 'type', label: 'By type' },
  { value: 'day', label: 'By day' },
] as const;

export function WhatsNewView({ savedPlace }: { savedPlace: SavedPlace }) {
  const { id, place, placeId, newCountBySource, lastSeenAt, lastCheckedAt } = savedPlace;
  const { database, clock, haptics } = useServices();
  const today = useToday();
  const openResult = useOpenResult({ isSearch: false });
  const { refresh, failureMessage, clearFailure } = useManualCheck({ placeId });
  const [grouping, setGrouping] = useState<'type' | 'day'>('type');
  const [expandedKey, setExpandedKey] = useState<string | null>(null);

  const query = useQuery({
    queryKey: [...FOLLOW_QUERY_KEY, 'items', id],
    queryFn: () => listNewItems(database, id),
  });
  const items = query.data ?? NO_ITEMS;
  const markSeen = useFollowMutation((services) => markItemsSeen(services, savedPlace, items));

  const canSummarize = items.length > MAX_UNSUMMARIZED_ITEM_COUNT;
  const isSummarized = canSummarize && grouping === 'type';
  const entries = useMemo(
    () => (isSummarized ? listEntriesByType(items, expandedKey) : listEntriesByDay(items, today)),
    [isSummarized, items, expandedKey, today],
  );

  function renderItemRow(item: NewItem) {
    const path = getItemListPath(place, item);
    const onPress = path === null ? undefined : () => router.navigate(path);
    const rowProps = { item, location: place.kind === 'zip' ? item.address : null, onPress };
    if (!isSummarized) return <NewItemRow {...rowProps} />;
    return <NestedItemRow {...rowProps} dateText={formatShortDate(item.date, today)} />;
  }

  function renderEntry({ item: entry, index }: { item: ListEntry; index: number }) {
    if (entry.kind === 'heading') {
      return (
        <View style={styles.heading}>
          <GroupLabel title={entry.title} trailingText={canSummarize ? formatCount(entry.itemCount) : null} />
        </View>
      );
    }
    const isLast = (entries[index + 1]?.kind ?? 'heading') === 'heading';
    return (
      <CardListItem isFirst={entries[index - 1]?.kind === 'heading'} isLast={isLast}>
        {entry.kind === 'item' ? (
          renderItemRow(entry.item)
        ) : (
          <TypeSummaryRow row={entry} onPress={() => setExpandedKey(entry.isExpanded ? null : entry.key)} />
        )}
      </CardListItem>
    );
  }

  const reportAction = { label: 'Open report', onPress: () => openResult(place) };
  return (
    <>
      <ListScreen
        variant="band"
        title={getPlaceLabel(place)}
        subtitle={`What’s new since ${formatShortDate(toCalendarDate(lastSeenAt), today)}`}
        caption={joinDetails(
          formatNewCounts(newCountBySource),
          formatLastCheck([savedPlace], clock.getTime()),
        )}
        refresh={refresh}
        list={{
          data: entries,
          renderItem: renderEntry,
          keyExtractor: (entry) => entry.key,
          getItemType: (entry) => entry.kind,
        }}
      >
        <View style={styles.controls}>
          {query.isPending && <SkeletonList label="Loading new items" />}
          {query.isLoadingError && (
            <StateView
              kind="error"
              title="Couldn’t read the new items"
              action={{ label: 'Retry', onPress: () => void query.refetch() }}
            />
          )}
          {query.data?.length === 0 && (
            <StateView
              kind="empty"
              icon={lastCheckedAt === null ? undefined : Check}
              title={lastCheckedAt === null ? 'Not checked yet' : 'You’re all caught up'}
              message="New violations and service requests appear here, usually a day or two after they are filed."
              action={reportAction}
            />
          )}
          {items.length > 0 && (
            <View style={styles.buttons}>
              <Button
                label="Mark all seen"
                isDisabled={markSeen.isPending}
                onPress={() => markSeen.mutate(undefined, { onSuccess: haptics.playSuccess })}
                style={styles.button}
              />
              <Button variant="secondary" {...reportAction} style={styles.button} />
            </View>
          )}
          {canSummarize && (
            <SegmentedControl
              label="Group items"
              options={GROUPING_OPTIONS}
              selectedValue={grouping}
              onSelect={setGrouping}
            />
          )}
        </View>
      </ListScreen>
      {markSeen.isError && <Snackbar message={SAVE_FAILURE_TEXT} onDismiss={markSeen.reset} />}
      {!markSeen.isError && failureMessage && <Snackbar message={failureMessage} onDismiss={clearFailure} />}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: spacing.lg, gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
  heading: { paddingHorizontal: spacing.lg },
});
