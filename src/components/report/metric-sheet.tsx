import { formatDate } from '../../domain/calendar';
import { DATA_SOURCES, type DataSourceKey } from '../../domain/data-sources';
import { formatRate, joinDetails } from '../../domain/format';
import type { Metric, Ranking } from '../../domain/report/metric';
import type { SourceDate } from '../../domain/report/report-model';
import { Button } from '../../ui/button';
import { Card, CardContent } from '../../ui/card';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';
import { MetricRow } from './metric-row';

interface MetricSheetProps {
  isVisible: boolean;
  metric: Metric;
  tone: Tone;
  sourceDates: SourceDate[];
  onOpenLink: (href: string) => void;
  onRetry: () => void;
  onClose: () => void;
}

function describeComparison({ comparisonSet, areaComparison }: Ranking, value: number): string {
  const setSentence = `${comparisonSet.charAt(0).toUpperCase()}${comparisonSet.slice(1)}.`;
  if (areaComparison === null || value === 0) return setSentence;
  return `${setSentence} It is also ${formatRate(areaComparison.ratio)}× ${areaComparison.rateName}.`;
}

function describeSource(source: DataSourceKey, sourceDates: SourceDate[]): string {
  const asOf = sourceDates.find((entry) => entry.source === source)?.asOf;
  const { name, publisher } = DATA_SOURCES[source];
  return joinDetails(name, publisher, asOf && `As of ${formatDate(asOf)}`);
}

/** Explains one figure: its period, comparison set, method and sources. */
export function MetricSheet(props: MetricSheetProps) {
  const { isVisible, metric, tone, sourceDates, onOpenLink, onRetry, onClose } = props;
  const { rank, link, explanation } = metric;
  return (
    <Sheet isVisible={isVisible} title="About this figure" onClose={onClose}>
      <Card>
        <MetricRow metric={metric} visual={null} tone={tone} />
      </Card>
      {rank.status === 'failed' && <Button variant="secondary" label="Retry the rank" onPress={onRetry} />}
      {link && <Button label={link.label} onPress={() => onOpenLink(link.href)} />}
      <Card>
        <Definition term="Period" text={explanation.period} />
        {rank.status === 'ranked' && (
          <Definition term="Compared with" text={describeComparison(rank, metric.value)} />
        )}
        <Definition term="Method" text={explanation.method} />
        <Definition
          term={explanation.sources.length === 1 ? 'Source' : 'Sources'}
          text={explanation.sources.map((source) => describeSource(source, sourceDates)).join('\n')}
        />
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
