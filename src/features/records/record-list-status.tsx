import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { StyleSheet, View } from 'react-native';

import { UnavailableView } from '../../components/unavailable-view';
import { NONE_RECORDED } from '../../domain/report/metric';
import { describeAsOf, describeUnreadableRows } from '../../domain/report/report-text';
import { useToday } from '../../hooks/use-today';
import type { Action } from '../../ui/action';
import { Banner } from '../../ui/banner';
import { SectionHeading } from '../../ui/headings';
import { SkeletonList } from '../../ui/skeleton';
import { StateView } from '../../ui/state-view';
import { spacing } from '../../ui/theme';
import type { LoadedRecordList, RecordList } from '../../use-cases/records/record-list';

interface RecordListStatusProps {
  list: RecordList;
  emptyMessage: string;
  emptyAction: Action | undefined;
  onRetry: () => void;
}

/** What goes above the entries: the total, or the state that replaces them. */
export function RecordListStatus({ list, emptyMessage, emptyAction, onRetry }: RecordListStatusProps) {
  switch (list.status) {
    case 'loading':
      return (
        <View style={styles.skeleton}>
          <SkeletonList label="Loading records" rowCount={7} hasIcons={false} />
        </View>
      );
    case 'error':
    case 'offline':
      return (
        <UnavailableView
          failure={list.status}
          offlineMessage="This list loads when you reconnect."
          onRetry={onRetry}
        />
      );
    case 'noPosition':
      return (
        <StateView
          kind="empty"
          icon={MapPinOff}
          title="Location unknown"
          message="The city has no map position for this lot, so nothing nearby can be listed."
        />
      );
    case 'ready':
      return list.entries.length === 0 && list.unreadableRowCount === 0 ? (
        <StateView kind="empty" title={NONE_RECORDED} message={emptyMessage} action={emptyAction} />
      ) : (
        <ListSummary list={list} />
      );
  }
}

function ListSummary({ list }: { list: LoadedRecordList }) {
  const today = useToday();
  const { unreadableRowCount, entries } = list;
  return (
    <>
      {unreadableRowCount > 0 && (
        <Banner message={describeUnreadableRows(unreadableRowCount)} style={styles.banner} />
      )}
      <View style={entries[0]?.groupLabel !== undefined && styles.aboveGroupLabel}>
        <SectionHeading
          title={list.summary ?? 'Newest first'}
          trailingText={describeAsOf(list.asOf, today)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The height of the heading that appears with the entries.
  skeleton: { marginTop: 53 },
  banner: { marginTop: spacing.lg },
  aboveGroupLabel: { marginBottom: -spacing.lg },
});
