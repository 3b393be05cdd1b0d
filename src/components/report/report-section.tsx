import { Fragment } from 'react';
import { View } from 'react-native';

import type { CalendarDate } from '../../domain/calendar';
import { NONE_RECORDED } from '../../domain/report/metric';
import type { Section } from '../../domain/report/report-model';
import { Card, CardContent, Hairline } from '../../ui/card';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';
import { AsOfHeading } from './as-of-heading';
import { createDisplayRows } from './display-rows';
import type { ReportCommands } from './report-commands';
import { ReportRowView } from './report-row';
import { SectionSkeleton } from './section-skeleton';
import { UnavailableRow } from './unavailable-row';

export interface ReportSectionProps {
  section: Section;
  /** The tones of this section's standouts. */
  toneByMetricKey: Record<string, Tone>;
  today: CalendarDate;
  commands: ReportCommands;
  onRetry: () => void;
}

export function ReportSection(props: ReportSectionProps) {
  const { section, today } = props;
  return (
    <View testID={`section-${section.name}`}>
      <AsOfHeading title={section.title} asOf={'asOf' in section ? section.asOf : null} today={today} />
      <SectionCard {...props} />
    </View>
  );
}

function SectionCard({ section, toneByMetricKey, commands, onRetry }: ReportSectionProps) {
  if (!('rows' in section)) {
    if (section.status === 'loading') return <SectionSkeleton name={section.name} title={section.title} />;
    return (
      <Card>
        <UnavailableRow failure={section.status} onRetry={onRetry} />
      </Card>
    );
  }

  const rows = createDisplayRows(section.rows);
  if (rows.length === 0) {
    return (
      <Card>
        <CardContent>
          <Text color="secondary">{NONE_RECORDED}</Text>
        </CardContent>
      </Card>
    );
  }

  return (
    <Card>
      <View>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && rows[index - 1]?.kind !== 'heading' && <Hairline />}
            <ReportRowView
              row={row}
              tone={('metric' in row && toneByMetricKey[row.metric.key]) || 'neutral'}
              commands={commands}
              onRetry={onRetry}
            />
          </Fragment>
        ))}
      </View>
    </Card>
  );
}
