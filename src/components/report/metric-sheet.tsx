import { View } from 'react-native';

import { formatDate } from '../../domain/calendar';
import { DATA_SOURCES, type DataSourceKey } from '../../domain/data-sources';
import { formatRate, joinDetails } from '../../domain/format';
import type { Ranking } from '../../domain/report/metric';
import type { ReportRow, SourceDate } from '../../domain/report/report-model';
import { capitalizeFirstLetter } from '../../domain/text/text-case';
import { Button } from '../../ui/button';
import { Card, CardContent } from '../../ui/card';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';
import { MetricRow, StatusRow } from './metric-row';

interface MetricSheetProps {
  isVisible: boolean;
  row: Extract<ReportRow, { kind: 'metric' | 'status' }>;
  tone: Tone;
  sourceDates: SourceDate[];
  onOpenLink: (href: string) => void;
  onRetry: () => void;
  onClose: () => void;
}

function describeComparison({ comparisonSet, areaComparison }: Ranking, value: number): string {
  const setSentence = `${capitalizeFirstLetter(comparisonSet)}.`;
  if (areaComparison === null || value === 0) return setSentence;
  return `${setSentence} It is also ${formatRate(areaComparison.ratio)}× ${areaComparison.rateName}.`;
}

/** Explains one figure: its period, comparison set, method and sources. */
export function MetricSheet(props: MetricSheetProps) {
  const { isVisible, row, tone, sourceDates, onOpenLink, onRetry, onClose } = props;
  const { metric } = row;
  const { rank, link, explanation } = metric;
  return (
    <Sheet isVisible={isVisible} title="About this figure" onClose={onClose}>
      <Card>
        {row.kind === 'status' ? (
          <StatusRow metric={metric} icon={row.icon} tone={tone} />
        ) : (
          <MetricRow metric={metric} visual={null} tone={tone} />
        )}
      </Card>
      {rank.status === 'failed' && <Button variant="secondary" label="Retry the rank" onPress={onRetry} />}
      {link && <Button label={link.label} onPress={() => onOpenLink(link.href)} />}
      <Card>
        <Definition term="Period" text={explanation.period} />
        {rank.status === 'ranked' && (
          <Definition term="Compared with" text={describeComparison(rank, metric.value)} />
        )}
        <Definition term="Method" text={explanation.method} />
        {explanation.sources.length > 0 && (
          <CardContent accessible>
            <Text variant="captionStrong" color="secondary">
              {explanation.sources.length === 1 ? 'Source' : 'Sources'}
            </Text>
            {explanation.sources.map((source) => (
              <Source key={source} source={source} sourceDates={sourceDates} />
            ))}
          </CardContent>
        )}
      </Card>
    </Sheet>
  );
}

function Definition({ term, text }: { term: string; text: string }) {
  return (
    <CardContent accessible>
      <Text variant="captionStrong" color="secondary">
        {term}
      </Text>
      <Text>{text}</Text>
    </CardContent>
  );
}

function Source({ source, sourceDates }: { source: DataSourceKey; sourceDates: SourceDate[] }) {
  const asOf = sourceDates.find((entry) => entry.source === source)?.asOf;
  const { name, publisher } = DATA_SOURCES[source];
  return (
    <View>
      <Text>{name}</Text>
      <Text variant="caption">{joinDetails(publisher, asOf && formatDate(asOf))}</Text>
    </View>
  );
}
