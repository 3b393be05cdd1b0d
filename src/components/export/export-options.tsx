import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { computeLoadProgress, describeReportGaps, listReportGaps } from '../../domain/export/report-gaps';
import type { Report } from '../../domain/report/report-model';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card, CardContent } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { ExportFailure, ExportProgress } from './export-status';
import { ExportTask, type ReportFormat } from './export-task';

type ExportState = { status: 'idle' } | { status: 'waiting' | 'exporting' | 'failed'; format: ReportFormat };

const FORMAT_OPTIONS = [
  { format: 'pdf', icon: FileText, title: 'PDF', subtitle: 'The whole report, to print or send' },
  { format: 'png', icon: Image, title: 'Image', subtitle: 'A short summary for a chat' },
] as const;

const FORMAT_NAMES: Record<ReportFormat, string> = { pdf: 'PDF', png: 'image' };

/** The content of the export sheet. A chosen format waits for the parts that are still loading. */
export function ExportOptions({ report }: { report: Report }) {
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const gaps = listReportGaps(report);
  const gapText = describeReportGaps(gaps);
  const isLoading = gaps.some((gap) => gap.status === 'loading');

  if (state.status === 'waiting' && !isLoading) setState({ ...state, status: 'exporting' });

  if (state.status === 'waiting') {
    return (
      <>
        <Card>
          <CardContent aria-live="polite" style={styles.progress}>
            <Text variant="bodyStrong">Finishing the report first</Text>
            <ProgressBar label="Loading the report" progress={computeLoadProgress(report)} />
            <Text variant="caption">{gapText}</Text>
          </CardContent>
        </Card>
        <Button
          variant="secondary"
          label="Export without waiting"
          onPress={() => setState({ ...state, status: 'exporting' })}
        />
      </>
    );
  }

  if (state.status === 'exporting') {
    return (
      <>
        <ExportProgress formatName={FORMAT_NAMES[state.format]} />
        <ExportTask
          format={state.format}
          report={report}
          onSuccess={() => setState({ status: 'idle' })}
          onFailure={() => setState({ ...state, status: 'failed' })}
        />
      </>
    );
  }

  return (
    <>
      {state.status === 'failed' && <ExportFailure formatName={FORMAT_NAMES[state.format]} />}
      <Card>
        {FORMAT_OPTIONS.map(({ format, ...rowProps }) => (
          <ListRow key={format} {...rowProps} onPress={() => setState({ status: 'waiting', format })} />
        ))}
      </Card>
      {gapText !== null && (
        <Banner message={isLoading ? gapText : `${gapText} The export says what is missing.`} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.md } });
