import { StyleSheet, View } from 'react-native';

import { describeRank, hasRecords, type Metric } from '../../domain/report/metric';
import type { RowIcon, RowVisual } from '../../domain/report/report-model';
import { describeVisual } from '../../domain/report/report-text';
import { DetailText } from '../../ui/detail-text';
import { PercentileTrack } from '../../ui/percentile-track';
import { RowContainer } from '../../ui/row-container';
import { Text } from '../../ui/text';
import { spacing, TONE_COLORS, type Tone } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { ViolationClassTag } from '../violation-class-tag';
import { FactRow } from './fact-row';
import { RowVisualView } from './row-visual';
import { EXPLANATION_HINT, joinSpokenParts } from './spoken-text';

/** As long as a typical rank sentence, so that both wrap to the same number of lines. */
const RANK_PLACEHOLDER = 'Comparing with similar places in New York City…';

interface MetricRowProps {
  metric: Metric;
  /** Not `neutral` when the metric is a standout. */
  tone: Tone;
  onPress?: () => void;
}

function describeMetric(metric: Metric, visual: RowVisual | null): string {
  return joinSpokenParts(
    `${metric.isHazard ? 'Class C, ' : ''}${metric.label}: ${metric.valueText}`,
    metric.detail,
    describeRank(metric.rank),
    visual && describeVisual(visual),
  );
}

/** A figure: its label, raw value, position among its peers and the sentence that states it. */
export function MetricRow({ metric, visual, tone, onPress }: MetricRowProps & { visual: RowVisual | null }) {
  const isLargeText = useIsLargeText();
  const { rank } = metric;
  const isRecorded = hasRecords(metric);
  // The bare track stays while a rank loads or fails, so that the rows below do not move.
  const hasTrack = isRecorded && rank.status !== 'withheld';
  const isHazardPresent = metric.isHazard && isRecorded;

  return (
    <RowContainer
      aria-label={describeMetric(metric, visual)}
      accessibilityHint={onPress && EXPLANATION_HINT}
      onPress={onPress}
      style={styles.row}
    >
      <View style={!isLargeText && styles.inlineSummary}>
        <View style={[styles.labelLine, !isLargeText && styles.fill]}>
          {metric.isHazard && <ViolationClassTag letter="C" hasRecords={isRecorded} />}
          <Text variant="bodyStrong" style={styles.fill}>
            {metric.label}
          </Text>
        </View>
        {isRecorded ? (
          <Text
            variant="value"
            isTabular
            color={isHazardPresent ? 'hazard' : TONE_COLORS[tone].foreground}
            style={!isLargeText && styles.inlineValue}
          >
            {metric.valueText}
          </Text>
        ) : (
          <Text color="secondary" style={styles.noneRecorded}>
            {metric.valueText}
          </Text>
        )}
      </View>
      {metric.detail ? <DetailText text={metric.detail} /> : null}
      {hasTrack && (
        <View style={styles.track}>
          <PercentileTrack percentile={rank.status === 'ranked' ? rank.percentile : null} tone={tone} />
        </View>
      )}
      <DetailText text={describeRank(rank) ?? RANK_PLACEHOLDER} />
      {visual && (
        <View style={styles.visual}>
          <RowVisualView visual={visual} highlightTone={tone} />
        </View>
      )}
    </RowContainer>
  );
}

/** A yes-or-no figure, such as a flood zone. */
export function StatusRow({ metric, icon, tone, onPress }: MetricRowProps & { icon: RowIcon }) {
  const isUnfavorable = metric.value > 0 && metric.direction === 'higherWorse';
  return (
    <FactRow
      aria-label={describeMetric(metric, null)}
      accessibilityHint={onPress && EXPLANATION_HINT}
      icon={icon}
      label={metric.label}
      valueText={metric.valueText}
      valueColor={isUnfavorable ? 'worse' : TONE_COLORS[tone].foreground}
      details={[metric.detail, describeRank(metric.rank) ?? 'Comparing…']}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14, gap: 1 },
  inlineSummary: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  labelLine: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  fill: { flex: 1 },
  // The value's line is taller than the label's, and must not push the detail away from the label.
  inlineValue: { maxWidth: '50%', marginVertical: -3, textAlign: 'right' },
  noneRecorded: { fontSize: 15 },
  track: { marginTop: 6, marginBottom: spacing.xs },
  visual: { marginTop: spacing.md },
});
