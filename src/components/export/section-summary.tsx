import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectHeadlineRows, type HeadlineRow } from '../../domain/export/headline-rows';
import { joinDetails } from '../../domain/format';
import { hasRecords, NONE_RECORDED } from '../../domain/report/metric';
import type { Section, Standout } from '../../domain/report/report-model';
import { UNAVAILABLE_TEXT } from '../../domain/report/report-text';
import { PercentileTrack } from '../../ui/percentile-track';
import { spacing, TONE_COLORS, type ColorToken } from '../../ui/theme';
import { getFigureTones } from './figure-tones';
import { ImageText } from './image-text';

function describeEmptySection(section: Section): string {
  if (!('rows' in section)) return UNAVAILABLE_TEXT[section.status];
  return section.rows.find((row) => row.kind === 'note')?.text ?? NONE_RECORDED;
}

/** One section of the summary image, reduced to its headline figures. */
export function SectionSummary({ section, standouts }: { section: Section; standouts: readonly Standout[] }) {
  const rows = selectHeadlineRows(section, standouts);
  return (
    <View style={styles.section}>
      <ImageText variant="captionStrong" style={styles.title}>
        {section.title}
      </ImageText>
      <View style={styles.rows}>
        {rows.map((row) => (
          <HeadlineFigure key={row.key} row={row} standouts={standouts} />
        ))}
        {rows.length === 0 && <ImageText variant="caption">{describeEmptySection(section)}</ImageText>}
      </View>
    </View>
  );
}

function HeadlineFigure({ row, standouts }: { row: HeadlineRow; standouts: readonly Standout[] }) {
  if (row.kind === 'heading') return <ImageText variant="caption">{row.text}</ImageText>;
  if (row.kind === 'unavailable') {
    return <FigureLines label={row.label} detail={UNAVAILABLE_TEXT[row.status]} valueText={null} />;
  }
  if (row.kind === 'fact')
    return <FigureLines label={row.label} detail={row.detail} valueText={row.valueText} />;

  const { label, detail, valueText, rank, isHazard } = row.metric;
  const { trackTone, valueTone } = getFigureTones(row, standouts);
  return (
    <FigureLines
      label={label}
      detail={joinDetails(isHazard && 'Class C', detail)}
      valueText={valueText}
      valueColor={TONE_COLORS[valueTone].foreground}
    >
      {row.kind === 'metric' && hasRecords(row.metric) && rank.status === 'ranked' && (
        <View style={styles.track}>
          <PercentileTrack percentile={rank.percentile} tone={trackTone} />
        </View>
      )}
    </FigureLines>
  );
}

interface FigureLinesProps {
  label: string;
  detail: string | null;
  valueText: string | null;
  valueColor?: ColorToken;
  /** Goes between the label and the value. */
  children?: ReactNode;
}

function FigureLines({ label, detail, valueText, valueColor = 'text', children }: FigureLinesProps) {
  const isNone = valueText === NONE_RECORDED;
  return (
    <View>
      <View style={styles.line}>
        <ImageText variant="caption" color="text" style={styles.label}>
          {label}
        </ImageText>
        {children}
        {valueText !== null && (
          <ImageText
            variant={isNone ? 'caption' : 'label'}
            color={isNone ? 'secondary' : valueColor}
            style={styles.value}
          >
            {valueText}
          </ImageText>
        )}
      </View>
      {detail ? <ImageText variant="micro">{detail}</ImageText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.md, paddingVertical: 10 },
  title: { width: 64 },
  rows: { flex: 1, gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  track: { width: 104 },
  value: { minWidth: 72, maxWidth: '50%', textAlign: 'right' },
});
