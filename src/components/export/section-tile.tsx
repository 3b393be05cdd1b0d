import { StyleSheet, View } from 'react-native';

import { selectHeadlineRows, type HeadlineRow } from '../../domain/export/headline-rows';
import { NONE_RECORDED } from '../../domain/report/metric';
import type { Section, Standout } from '../../domain/report/report-model';
import { UNAVAILABLE_TEXT } from '../../domain/report/report-text';
import { PercentileTrack } from '../../ui/percentile-track';
import { lightTheme, radii, spacing, TONE_COLORS, type ColorToken } from '../../ui/theme';
import { getFigureTones } from './figure-tones';
import { ImageText } from './image-text';

function describeEmptySection(section: Section): string {
  if (!('rows' in section)) return UNAVAILABLE_TEXT[section.status];
  return section.rows.find((row) => row.kind === 'note')?.text ?? NONE_RECORDED;
}

/** One section of the summary image, reduced to its headline figures. */
export function SectionTile({ section, standouts }: { section: Section; standouts: readonly Standout[] }) {
  const rows = selectHeadlineRows(section, standouts);
  return (
    <View style={styles.tile}>
      <ImageText variant="bodyStrong">{section.title}</ImageText>
      {rows.map((row) => (
        <HeadlineFigure key={row.key} row={row} standouts={standouts} />
      ))}
      {rows.length === 0 && <ImageText variant="caption">{describeEmptySection(section)}</ImageText>}
    </View>
  );
}

function HeadlineFigure({ row, standouts }: { row: HeadlineRow; standouts: readonly Standout[] }) {
  if (row.kind === 'unavailable') {
    return <FigureLines label={row.label} detail={UNAVAILABLE_TEXT[row.status]} valueText={null} />;
  }
  if (row.kind === 'fact')
    return <FigureLines label={row.label} detail={row.detail} valueText={row.valueText} />;

  const { label, detail, valueText, rank, isHazard } = row.metric;
  const { trackTone, valueTone } = getFigureTones(row, standouts);
  return (
    <View>
      <FigureLines
        label={isHazard ? `${label} (class C)` : label}
        detail={detail}
        valueText={valueText}
        valueColor={TONE_COLORS[valueTone].foreground}
      />
      {row.kind === 'metric' && valueText !== NONE_RECORDED && rank.status === 'ranked' && (
        <PercentileTrack percentile={rank.percentile} tone={trackTone} />
      )}
    </View>
  );
}

interface FigureLinesProps {
  label: string;
  detail: string | null;
  valueText: string | null;
  valueColor?: ColorToken;
}

function FigureLines({ label, detail, valueText, valueColor = 'text' }: FigureLinesProps) {
  const isNone = valueText === NONE_RECORDED;
  return (
    <View>
      <View style={styles.line}>
        <ImageText variant="caption" color="text" style={styles.label}>
          {label}
        </ImageText>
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
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: lightTheme.colors.card,
  },
  line: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
});
