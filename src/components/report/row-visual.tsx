import { View } from 'react-native';

import { formatCount } from '../../domain/format';
import type { Count, RowVisual } from '../../domain/report/report-model';
import { describeVisual, listTrendCounts } from '../../domain/report/report-text';
import { BarChart } from '../../ui/bar-chart';
import { StackedBar } from '../../ui/stacked-bar';
import { Text } from '../../ui/text';
import { radii, spacing, type Tone } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { createThemedStyles } from '../../ui/use-theme';

interface RowVisualViewProps {
  visual: RowVisual;
  /** The tone of a trend's highlighted bar. */
  highlightTone?: Tone;
}

/** A row's chart. The row's accessible name includes `describeVisual`. */
export function RowVisualView({ visual, highlightTone = 'neutral' }: RowVisualViewProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  switch (visual.kind) {
    case 'trend':
      // The columns of a bar chart are too narrow for large labels.
      if (isLargeText) return <Breakdown counts={listTrendCounts(visual.bars)} />;
      return (
        <BarChart
          label={describeVisual(visual)}
          bars={visual.bars.map((bar) => ({
            ...bar,
            valueText: formatCount(bar.value),
            tone: bar.isHighlighted ? highlightTone : undefined,
          }))}
        />
      );
    case 'breakdown':
      return <Breakdown counts={visual.counts} />;
    case 'grades':
      return (
        <View style={styles.stack}>
          <StackedBar
            segments={[
              { value: visual.gradeACount, color: 'gradeA' },
              { value: visual.gradeBCount, color: 'gradeB' },
              { value: visual.gradeCCount, color: 'gradeC' },
              { value: visual.pendingCount, color: 'chartMark' },
            ]}
          />
          <Text variant="caption">{describeVisual(visual)}</Text>
        </View>
      );
  }
}

function Breakdown({ counts }: { counts: Count[] }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const maxCount = Math.max(1, ...counts.map(({ count }) => count));
  return (
    <View style={styles.stack}>
      {counts.map(({ label, count }) => {
        const bar = count > 0 && <View style={[styles.bar, { width: `${(count / maxCount) * 100}%` }]} />;
        return (
          <View key={label}>
            <View style={styles.countRow}>
              <Text variant="caption" color="text" style={isLargeText ? styles.fill : styles.countLabel}>
                {label}
              </Text>
              {!isLargeText && <View style={styles.fill}>{bar}</View>}
              <Text variant="captionStrong" isTabular style={styles.count}>
                {formatCount(count)}
              </Text>
            </View>
            {isLargeText && bar}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stack: { gap: 6 },
  countRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  countLabel: { width: '52%' },
  fill: { flex: 1 },
  bar: { height: 6, minWidth: 3, borderRadius: radii.pill, backgroundColor: colors.chartMark },
  count: { minWidth: 42, textAlign: 'right' },
}));
