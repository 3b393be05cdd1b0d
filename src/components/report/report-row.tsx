import { StyleSheet, View } from 'react-native';

import type { ReportRow } from '../../domain/report/report-model';
import { describeVisual } from '../../domain/report/report-text';
import { LinkRow } from '../../ui/link-row';
import { RowContainer } from '../../ui/row-container';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { spacing, type Tone } from '../../ui/theme';
import { FactRow } from './fact-row';
import { MetricRow, StatusRow } from './metric-row';
import { isExternalLink, type ReportCommands } from './report-commands';
import { RowVisualView } from './row-visual';
import { joinSpokenParts } from './spoken-text';
import { StationRow } from './station-row';
import { UnavailableRow } from './unavailable-row';

interface ReportRowViewProps {
  row: ReportRow;
  /** The tone of the row's metric. */
  tone: Tone;
  commands: ReportCommands;
  onRetry: () => void;
}

export function ReportRowView({ row, tone, commands, onRetry }: ReportRowViewProps) {
  switch (row.kind) {
    case 'metric':
      return (
        <MetricRow
          metric={row.metric}
          visual={row.visual}
          tone={tone}
          onPress={() => commands.explainMetric(row.metric.key)}
        />
      );
    case 'status':
      return (
        <StatusRow
          metric={row.metric}
          icon={row.icon}
          tone={tone}
          onPress={() => commands.explainMetric(row.metric.key)}
        />
      );
    case 'fact': {
      const { icon, label, detail, valueText, href } = row;
      return (
        <FactRow
          icon={icon}
          label={label}
          valueText={valueText}
          details={[detail]}
          href={href}
          onPress={href ? () => commands.openLink(href) : undefined}
        />
      );
    }
    case 'chart':
      return (
        <RowContainer
          aria-label={joinSpokenParts(row.label, row.finding, describeVisual(row.visual))}
          style={styles.chart}
        >
          <Text variant="bodyStrong">{row.label}</Text>
          <Text variant="caption">{row.finding}</Text>
          <View style={styles.visual}>
            <RowVisualView visual={row.visual} />
          </View>
        </RowContainer>
      );
    case 'station':
      return <StationRow station={row} />;
    case 'heading':
      return (
        <Text role="heading" variant="captionStrong" color="secondary" style={styles.heading}>
          {row.text}
        </Text>
      );
    case 'note':
      return (
        <Text variant="caption" style={styles.note}>
          {row.text}
        </Text>
      );
    case 'link':
      return (
        <LinkRow
          label={row.label}
          isExternal={isExternalLink(row.href)}
          onPress={() => commands.openLink(row.href)}
        />
      );
    case 'unavailable':
      return row.status === 'loading' ? (
        <LoadingRow label={row.label} />
      ) : (
        <UnavailableRow failure={row.status} label={row.label} onRetry={onRetry} />
      );
  }
}

function LoadingRow({ label }: { label: string }) {
  return (
    <SkeletonGroup label={`${label}: loading`}>
      <View style={styles.loading}>
        <Text variant="bodyStrong" color="secondary">
          {label}
        </Text>
        <Skeleton width="45%" height={10} />
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  chart: { paddingVertical: 14, gap: 1 },
  visual: { marginTop: spacing.md },
  heading: { paddingHorizontal: spacing.lg, paddingTop: 14 },
  note: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  loading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
});
