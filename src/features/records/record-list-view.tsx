import { Redirect, router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FreshnessBanner } from '../../components/report/freshness-banner';
import { getBuildingPath } from '../../domain/links';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import type { Action } from '../../ui/action';
import { CardListItem } from '../../ui/card';
import { GroupLabel } from '../../ui/headings';
import { ListScreen } from '../../ui/list-screen';
import { NO_BREAK_SPACE } from '../../ui/text';
import { spacing } from '../../ui/theme';
import type { RecordDetails, RecordEntry, RecordListDefinition } from '../../use-cases/records/record-list';
import type { BuildingTarget } from '../../use-cases/report/building-context';
import { RecordListFooter } from './record-list-footer';
import { RecordListStatus } from './record-list-status';
import { RecordRow } from './record-row';
import { RecordSheet } from './record-sheet';
import { useRecordList } from './use-record-list';

interface RecordListViewProps {
  target: BuildingTarget;
  definition: RecordListDefinition;
  /** Controls above the list. */
  filters?: ReactNode;
  /** Offered when the list is empty. */
  emptyAction?: Action;
}

export function RecordListView({ target, definition, filters, emptyAction }: RecordListViewProps) {
  const { isLotMissing, address, officialLink, list, loadNextPage, retry, refresh } = useRecordList(
    target,
    definition,
  );
  const pullToRefresh = usePullToRefresh(refresh);
  // The record outlives the sheet's visibility, so that the sheet keeps its content while it fades out.
  const [sheet, setSheet] = useState<{ title: string; details: RecordDetails; isVisible: boolean } | null>(
    null,
  );
  if (isLotMissing) return <Redirect href={getBuildingPath(target.bbl, target.bin)} />;
  const entries = list.status === 'ready' ? list.entries : [];

  function openEntry({ title, destination }: RecordEntry) {
    if (destination === null) return;
    if ('path' in destination) router.push(destination.path);
    else setSheet({ title, details: destination.details, isVisible: true });
  }

  function renderEntry({ item, index }: { item: RecordEntry; index: number }) {
    const isFirst = index === 0 || entries[index - 1]?.groupLabel !== item.groupLabel;
    const isLast = index === entries.length - 1 || entries[index + 1]?.groupLabel !== item.groupLabel;
    return (
      <>
        {isFirst && item.groupLabel ? (
          <View style={styles.groupLabel}>
            <GroupLabel title={item.groupLabel} />
          </View>
        ) : null}
        <CardListItem isFirst={isFirst} isLast={isLast}>
          <RecordRow entry={item} onPress={item.destination === null ? undefined : () => openEntry(item)} />
        </CardListItem>
      </>
    );
  }

  return (
    <>
      <ListScreen
        variant="band"
        title={definition.title}
        subtitle={address ?? NO_BREAK_SPACE}
        refresh={pullToRefresh}
        list={{
          data: entries,
          keyExtractor: (entry) => entry.id,
          renderItem: renderEntry,
          onEndReached: loadNextPage,
          onEndReachedThreshold: 2,
          ListFooterComponent:
            list.status === 'ready' ? (
              <RecordListFooter
                list={list}
                footnote={definition.footnote}
                officialLink={officialLink}
                onLoadMore={loadNextPage}
                onRetry={retry}
              />
            ) : null,
        }}
      >
        {list.status === 'ready' && (
          <View style={styles.fullBleed}>
            <FreshnessBanner freshness={list.freshness} onRetry={retry} />
          </View>
        )}
        {filters}
        <RecordListStatus
          list={list}
          emptyMessage={definition.emptyMessage}
          emptyAction={emptyAction}
          onRetry={retry}
        />
      </ListScreen>
      {sheet && <RecordSheet {...sheet} onClose={() => setSheet({ ...sheet, isVisible: false })} />}
    </>
  );
}

const styles = StyleSheet.create({
  fullBleed: { marginHorizontal: -spacing.lg },
  groupLabel: { paddingHorizontal: spacing.lg },
});
