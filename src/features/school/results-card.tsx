import { StyleSheet } from 'react-native';

import { MetricRow } from '../../components/report/metric-row';
import type { Metric } from '../../domain/report/metric';
import { Card } from '../../ui/card';
import { StateRow } from '../../ui/state-view';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';

export function ResultsCard({ metrics, schoolYear }: { metrics: readonly Metric[]; schoolYear: string }) {
  if (metrics.length === 0) {
    return (
      <Card>
        <StateRow
          kind="empty"
          title={`No results published for ${schoolYear}`}
          message="State tests start in third grade. New, closed and specialized schools may have none."
        />
      </Card>
    );
  }
  return (
    <Card>
      {metrics.map((metric) => (
        <MetricRow key={metric.key} metric={metric} visual={null} tone="neutral" />
      ))}
      <Text variant="caption" style={styles.note}>
        School year {schoolYear}. Averages cover schools of the same level. Results reflect who attends a
        school as well as how it teaches.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md } });
