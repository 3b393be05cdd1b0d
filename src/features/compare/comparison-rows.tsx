import { router } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Comparison } from '../../domain/compare/compare-reports';
import { mapPair, SIDES } from '../../domain/compare/pair';
import { DATA_CAVEAT } from '../../domain/data-sources';
import { getPlacePath } from '../../domain/links';
import { UNAVAILABLE_TEXT } from '../../domain/report/report-text';
import { useIsOnline } from '../../hooks/use-is-online';
import { Card, CardContent } from '../../ui/card';
import { SectionHeading } from '../../ui/headings';
import { ListRow } from '../../ui/list-row';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { StateView } from '../../ui/state-view';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { ComparisonNotices } from './comparison-notices';
import { ComparisonRowView } from './comparison-row-view';
import { FigureSheet } from './figure-sheet';
import { SideMarker } from './side-marker';
import { useRowOrder } from './use-row-order';

const SORTED_TITLE = 'Largest differences first';
const METHOD_NOTE =
  'Rows are ordered by the gap between the two percentiles, which isn’t a measure of how much a figure matters. The figures don’t add up to a score.';

export function ComparisonRows({ comparison, onRetry }: { comparison: Comparison; onRetry: () => void }) {
  const { buildings, factRows } = comparison;
  const order = useRowOrder(comparison);
  // The key outlives the sheet's visibility, so that the sheet keeps its content while it fades out.
  const [sheet, setSheet] = useState({ isVisible: false, rowKey: '' });
  const explainRow = useCallback((rowKey: string) => setSheet({ isVisible: true, rowKey }), []);
  const names = useMemo(() => mapPair(buildings, (building) => building.name), [buildings]);
  if (order.status === 'waiting') return <RowsSkeleton />;
  if (order.rows.length === 0) return <NoFiguresView onRetry={onRetry} />;

  const explainedRow = order.rows.find((row) => row.key === sheet.rowKey);
  const closeSheet = () => setSheet({ ...sheet, isVisible: false });

  function openPath(path: string) {
    closeSheet();
    router.push(path);
  }

  return (
    <>
      <ComparisonNotices comparison={comparison} onRetry={onRetry} />
      <SectionHeading
        title={order.status === 'sorted' ? SORTED_TITLE : 'Side by side'}
        trailingText={order.status === 'provisional' ? 'Still loading…' : null}
        action={
          order.status === 'outdated' ? { label: 'Sort by difference', onPress: order.sortRows } : undefined
        }
      />
      <Card testID="compared-figures">
        {order.rows.map((row) => (
          <ComparisonRowView key={row.key} row={row} names={names} onExplain={explainRow} />
        ))}
      </Card>
      {factRows.length > 0 && (
        <>
          <SectionHeading title="Also on record" />
          <Card>
            {factRows.map((row) => (
              <ComparisonRowView key={row.key} row={row} names={names} />
            ))}
          </Card>
        </>
      )}
      <SectionHeading title="Full reports" />
      <Card>
        {SIDES.map((side) => (
          <ListRow
            key={side}
            leading={<SideMarker side={side} />}
            title={names[side]}
            onPress={() => openPath(getPlacePath(buildings[side].place))}
          />
        ))}
      </Card>
      <Text variant="caption" style={styles.note}>
        {METHOD_NOTE} {DATA_CAVEAT}
      </Text>
      {explainedRow && (
        <FigureSheet
          isVisible={sheet.isVisible}
          row={explainedRow}
          names={names}
          onOpenPath={openPath}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

function NoFiguresView({ onRetry }: { onRetry: () => void }) {
  return useIsOnline() ? (
    <StateView
      kind="error"
      title="Couldn’t load these buildings"
      message="The city’s data isn’t responding."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  ) : (
    <StateView
      kind="offline"
      title={UNAVAILABLE_TEXT.offline}
      message="Neither report is on this phone yet. Both load when you reconnect."
    />
  );
}

function RowsSkeleton() {
  return (
    <>
      <SectionHeading title={SORTED_TITLE} />
      <Card>
        <SkeletonGroup label="Comparing the buildings">
          {[0, 1, 2].map((index) => (
            <CardContent key={index} style={styles.skeletonRow}>
              <Skeleton width={index % 2 === 0 ? '48%' : '62%'} height={14} />
              <View style={styles.skeletonCells}>
                {SIDES.map((side) => (
                  <View key={side} style={styles.skeletonCell}>
                    <Skeleton width="36%" height={22} />
                    <Skeleton width="76%" height={10} />
                  </View>
                ))}
              </View>
              <Skeleton height={6} />
              <Skeleton width="70%" height={10} />
            </CardContent>
          ))}
        </SkeletonGroup>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.lg },
  skeletonRow: { paddingVertical: 18, gap: spacing.lg },
  skeletonCells: { flexDirection: 'row', gap: spacing.md },
  skeletonCell: { flex: 1, gap: spacing.sm },
});
