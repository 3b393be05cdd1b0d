import { ScrollView, View } from 'react-native';

import { FreshnessBanner } from '../../components/report/freshness-banner';
import type { ComparedBuilding, Comparison } from '../../domain/compare/compare-reports';
import { SIDES, type Pair, type Side } from '../../domain/compare/pair';
import type { ObservedModel } from '../../hooks/use-model';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { ScreenFrame } from '../../ui/screen-frame';
import { TextSkeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { createThemedStyles } from '../../ui/use-theme';
import type { SideReport } from '../../use-cases/compare/build-comparison';
import { BuildingSlot } from './building-slot';
import { ComparisonRows } from './comparison-rows';
import { SideMarker } from './side-marker';

interface ComparisonViewProps extends Pick<ObservedModel<unknown>, 'retry' | 'refresh'> {
  sides: Pair<SideReport>;
  comparison: Comparison;
  onChange: (side: Side) => void;
}

export function ComparisonView({ sides, comparison, retry, refresh, onChange }: ComparisonViewProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const pullToRefresh = usePullToRefresh(refresh);
  const retryAll = () => void retry();
  const hasColumns = comparison.isLoading || comparison.metricRows.length > 0;
  const slots = SIDES.map((side) => {
    const current = sides[side];
    return (
      <BuildingSlot
        key={side}
        side={side}
        report={current.status === 'selected' ? current.report : null}
        onPress={() => onChange(side)}
      />
    );
  });

  return (
    <ScreenFrame
      variant="band"
      title="Compare"
      headerContent={slots}
      refresh={pullToRefresh}
      renderContent={({ header, scrollProps }) => (
        <ScrollView {...scrollProps} stickyHeaderIndices={[1]}>
          <View>
            {header}
            <FreshnessBanner freshness={comparison.freshness} onRetry={retryAll} />
          </View>
          {/* At large text sizes each row names the buildings itself. */}
          <View aria-hidden>
            {!isLargeText && hasColumns && (
              <View style={styles.columnHeadings}>
                {SIDES.map((side) => (
                  <View key={side} style={styles.columnHeading}>
                    <SideMarker side={side} size={10} />
                    <ColumnName building={comparison.buildings[side]} />
                  </View>
                ))}
              </View>
            )}
          </View>
          <View style={styles.content}>
            <ComparisonRows comparison={comparison} onRetry={retryAll} />
          </View>
        </ScrollView>
      )}
    />
  );
}

function ColumnName({ building }: { building: ComparedBuilding }) {
  return (
    <View style={useStyles().name}>
      {building.isTitleLoading ? (
        <TextSkeleton variant="captionStrong" width="70%" />
      ) : (
        <Text variant="captionStrong" numberOfLines={2}>
          {building.name}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The side padding is the screen's margin plus the card's, so that each name stands over its column.
  columnHeadings: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: 2 * spacing.lg,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.ground,
  },
  columnHeading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flex: 1 },
  content: { paddingHorizontal: spacing.lg },
}));
