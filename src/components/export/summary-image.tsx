import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '../../domain/calendar';
import { DATA_CAVEAT } from '../../domain/data-sources';
import { describeReportGaps, listReportGaps } from '../../domain/export/report-gaps';
import { joinDetails } from '../../domain/format';
import type { Report, Standout } from '../../domain/report/report-model';
import { Band } from '../../ui/band';
import { Card } from '../../ui/card';
import { lightTheme, radii, spacing, TONE_COLORS } from '../../ui/theme';
import { ThemeOverrideContext } from '../../ui/use-theme';
import { getStandoutTone } from '../report/standout-tone';
import { describeExportDate, PRODUCT_NAME, TRACK_LEGEND } from './export-text';
import { ImageText } from './image-text';
import { SectionSummary } from './section-summary';

const IMAGE_WIDTH = 520;
const { colors } = lightTheme;

interface SummaryImageProps {
  ref: Ref<View>;
  report: Report;
  today: CalendarDate;
  onLayout: () => void;
}

/** The view that the PNG captures. It lies off screen, always in the light theme. */
export function SummaryImage({ ref, report, today, onLayout }: SummaryImageProps) {
  const { standouts } = report;
  const gapText = describeReportGaps(listReportGaps(report));
  return (
    <ThemeOverrideContext value={lightTheme}>
      <View aria-hidden style={styles.offScreen}>
        <View ref={ref} testID="summary-image" collapsable={false} onLayout={onLayout} style={styles.image}>
          <View style={styles.masthead}>
            <ImageText variant="captionStrong" color="onBand">
              {PRODUCT_NAME}
            </ImageText>
            <ImageText variant="caption" color="onBandSecondary">
              {describeExportDate(report, today)}
            </ImageText>
          </View>
          <Band>
            <ImageText variant="display" color="onBand">
              {report.title}
            </ImageText>
            <ImageText color="onBand">{report.subtitle}</ImageText>
            <ImageText variant="caption" color="onBandSecondary">
              {joinDetails(...report.headerFacts)}
            </ImageText>
          </Band>
          <View style={styles.body}>
            {report.pinnedStatuses.map(({ key, title, detail }) => (
              <View key={key} style={styles.pinnedStatus}>
                <ImageText variant="bodyStrong" color="hazard">
                  {title}
                </ImageText>
                <ImageText variant="caption" color="text">
                  {detail}
                </ImageText>
              </View>
            ))}
            <ImageText variant="heading">What stands out</ImageText>
            <Card>
              {standouts.items.map((standout) => (
                <StandoutLine key={standout.metricKey} standout={standout} />
              ))}
              {standouts.message !== null && (
                <ImageText style={styles.message}>{standouts.message}</ImageText>
              )}
            </Card>
            <ImageText variant="heading" style={styles.laterHeading}>
              Main figures
            </ImageText>
            <Card>
              {report.sections.map((section) => (
                <SectionSummary key={section.name} section={section} standouts={standouts.items} />
              ))}
            </Card>
            {gapText !== null && <ImageText variant="captionStrong">{gapText}</ImageText>}
            <ImageText variant="micro">
              {[...report.coverageNotes, TRACK_LEGEND, DATA_CAVEAT].join('\n')}
            </ImageText>
          </View>
        </View>
      </View>
    </ThemeOverrideContext>
  );
}

function StandoutLine({ standout }: { standout: Standout }) {
  const { foreground, background } = TONE_COLORS[getStandoutTone(standout)];
  return (
    <View style={styles.standout}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        <ImageText variant="bodyStrong" color={foreground}>
          {standout.badgeText}
        </ImageText>
      </View>
      <View style={styles.fill}>
        <ImageText variant="label">{standout.headline}</ImageText>
        <ImageText variant="caption">{standout.comparison}</ImageText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: 0, left: -2 * IMAGE_WIDTH },
  image: { width: IMAGE_WIDTH, backgroundColor: colors.ground },
  masthead: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.band,
  },
  body: { padding: spacing.lg, gap: spacing.sm },
  pinnedStatus: { padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.hazardTint },
  standout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  badge: { minWidth: 60, alignItems: 'center', padding: spacing.sm, borderRadius: radii.tile },
  message: { padding: spacing.md },
  laterHeading: { marginTop: spacing.sm },
  fill: { flex: 1 },
});
