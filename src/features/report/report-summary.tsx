import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AsOfHeading } from '../../components/report/as-of-heading';
import { StandoutsCard } from '../../components/report/standouts-card';
import type { CalendarDate } from '../../domain/calendar';
import type { Report } from '../../domain/report/report-model';
import { Banner } from '../../ui/banner';
import { spacing } from '../../ui/theme';

interface ReportSummaryProps extends Pick<Report, 'pinnedStatuses' | 'standouts' | 'coverageNotes'> {
  today: CalendarDate;
  onSelect: (metricKey: string) => void;
  onRetry?: () => void;
}

/** What to read first: official statuses, the limits of the records and the standouts. */
export const ReportSummary = memo(function ReportSummary(props: ReportSummaryProps) {
  const { pinnedStatuses, standouts, coverageNotes, today, onSelect, onRetry } = props;
  return (
    <View testID="section-standouts">
      {pinnedStatuses.map(({ key, title, detail }) => (
        <Banner key={key} tone="hazard" title={title} message={detail} style={styles.banner} />
      ))}
      {coverageNotes.length > 0 && <Banner message={coverageNotes.join('\n\n')} style={styles.banner} />}
      <View style={pinnedStatuses.length + coverageNotes.length === 0 && styles.firstHeading}>
        <AsOfHeading title="What stands out" asOf={standouts.asOf} today={today} />
      </View>
      <StandoutsCard summary={standouts} onSelect={onSelect} onRetry={onRetry} />
    </View>
  );
});

const styles = StyleSheet.create({
  banner: { marginTop: spacing.sm },
  firstHeading: { marginTop: -spacing.md },
});
