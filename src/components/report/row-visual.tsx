import { View } from 'react-native';

import { formatCount } from '../../domain/format';
import type { Count, RowVisual } from '../../domain/report/report-model';
import { describeVisual } from '../../domain/report/report-text';
import { BarChart } from '../../ui/bar-chart';
import { StackedBar } from '../../ui/stacked-bar';
import { Text } from '../../ui/text';
import { radii, spacing, type Tone } from '../../ui/theme';
import { createThemedStyles } from '../../ui/use-theme';

interface RowVisualViewProps {
  visual: RowVisual;
  /** The tone of a trend's highlighted bar. */
  highlightTone?: Tone;
}

/** A row's chart. The row's accessible name includes `describeVisual`. */
export function RowVisualView({ visual, highlightTone = 'neutral' }: RowVisualViewProps) {
  const styles = useStyles();
  switch (visual.kind) {
    case 'trend':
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
  const maxCount = Math.max(1, ...counts.map(({ count }) => count));
  return (
    <View style={styles.stack}>
      {counts.map(({ label, count }) => (
        <View key={label} style={styles.countRow}>
          <Text variant="caption" color="text" style={styles.countLabel}>
            {label}
          </Text>
          <View style={styles.barRange}>
            {count > 0 && <View style={[styles.bar, { width: `${(count / maxCount) * 100}%` }]} />}
          </View>
          <Text variant="captionStrong" isTabular style={styles.count}>
            {formatCount(count)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stack: { gap: 6 },
  countRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  countLabel: { width: '52%' },
  barRange: { flex: 1 },
  bar: { height: 6, minWidth: 3, borderRadius: radii.pill, backgroundColor: colors.chartMark },
  count: { minWidth: 42, textAlign: 'right' },
}));
