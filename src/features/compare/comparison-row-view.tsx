import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { EXPLANATION_HINT, joinSpokenParts } from '../../components/report/spoken-text';
import { ViolationClassTag } from '../../components/violation-class-tag';
import type { ComparisonRow } from '../../domain/compare/compare-reports';
import { getPercentile, type ComparisonCell } from '../../domain/compare/comparison-cell';
import {
  createRowText,
  listRowMetrics,
  type CellText,
  type RowText,
} from '../../domain/compare/comparison-text';
import { mapPair, SIDES, type Pair, type Side } from '../../domain/compare/pair';
import { joinDetails } from '../../domain/format';
import { describeRank, hasRecords } from '../../domain/report/metric';
import { DetailText } from '../../ui/detail-text';
import { RowContainer } from '../../ui/row-container';
import { Text, type TextProps } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { ComparisonTrack } from './comparison-track';
import { SideMarker } from './side-marker';

interface ComparisonRowViewProps {
  row: ComparisonRow;
  names: Pair<string>;
  onExplain?: (rowKey: string) => void;
}

function describeRow(row: ComparisonRow, text: RowText, names: Pair<string>, isHazard: boolean): string {
  const cellSentences = mapPair(row.cells, (cell, side) => {
    const { valueText, detail } = text.cells[side];
    return joinDetails(
      `${names[side]}: ${valueText}`,
      detail,
      cell.kind === 'metric' && describeRank(cell.metric.rank),
    );
  });
  return joinSpokenParts(joinDetails(isHazard && 'Class C', row.label, text.caption), ...cellSentences);
}

function getValueStyle(cell: ComparisonCell): Pick<TextProps, 'variant' | 'color'> {
  if (cell.kind === 'fact') return { variant: 'label' };
  if (cell.kind !== 'metric' || !hasRecords(cell.metric)) return { variant: 'label', color: 'secondary' };
  const isNumber = /^\d/.test(cell.metric.valueText);
  return { variant: isNumber ? 'value' : 'bodyStrong', color: cell.metric.isHazard ? 'hazard' : 'text' };
}

/** One subject for both buildings: two columns, or one above the other at large text sizes. */
export const ComparisonRowView = memo(function ComparisonRowView({
  row,
  names,
  onExplain,
}: ComparisonRowViewProps) {
  const isLargeText = useIsLargeText();
  const text = createRowText(row);
  const metrics = listRowMetrics(row);
  const isHazard = metrics.some((metric) => metric.isHazard);
  const hasAnyRecord = metrics.some((metric) => metric.value > 0);
  // The bare track stays while a rank loads or fails, so that the rows below do not move.
  const hasTrack = hasAnyRecord && metrics.some((metric) => metric.rank.status !== 'withheld');

  return (
    <RowContainer
      aria-label={describeRow(row, text, names, isHazard)}
      accessibilityHint={onExplain && EXPLANATION_HINT}
      onPress={onExplain && (() => onExplain(row.key))}
      style={styles.row}
    >
      <View style={styles.labelLine}>
        {isHazard && <ViolationClassTag letter="C" hasRecords={hasAnyRecord} />}
        <Text variant="bodyStrong" style={styles.fill}>
          {row.label}
        </Text>
      </View>
      {text.caption !== null && <DetailText text={text.caption} />}
      <View style={[styles.cells, !isLargeText && styles.inlineCells]}>
        {SIDES.map((side) => (
          <View key={side} style={!isLargeText && styles.fill}>
            <CellView
              cell={row.cells[side]}
              text={text.cells[side]}
              side={side}
              name={isLargeText ? names[side] : null}
            />
          </View>
        ))}
      </View>
      {hasTrack && <ComparisonTrack percentiles={mapPair(row.cells, getPercentile)} />}
      {(hasTrack || text.comparisonSetText !== null) && (
        <DetailText text={text.comparisonSetText ?? 'Not ranked yet'} />
      )}
    </RowContainer>
  );
});

interface CellViewProps {
  cell: ComparisonCell;
  text: CellText;
  side: Side;
  /** Shown above the value when no column heading names the building. */
  name: string | null;
}

function CellView({ cell, text, side, name }: CellViewProps) {
  const isRanked = getPercentile(cell) !== null;
  const valueStyle = getValueStyle(cell);
  return (
    <>
      <View style={styles.valueLine}>
        <SideMarker side={side} size={name === null ? 10 : 14} />
        <Text {...(name === null ? valueStyle : { variant: 'captionStrong' })} style={styles.fill}>
          {name ?? text.valueText}
        </Text>
      </View>
      {name !== null && <Text {...valueStyle}>{text.valueText}</Text>}
      {text.rankText !== null && (
        <Text variant={isRanked ? 'captionStrong' : 'caption'}>{text.rankText}</Text>
      )}
      {text.detail !== null && <DetailText text={text.detail} isStacked />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14, gap: 1 },
  labelLine: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  cells: { gap: spacing.md, marginTop: 6, marginBottom: spacing.xs },
  inlineCells: { flexDirection: 'row' },
  // As tall as a number's line, so that a number and a phrase keep their ranks on one line.
  valueLine: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
});
