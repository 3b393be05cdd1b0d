import { FreshnessBanner } from '../../components/report/freshness-banner';
import { MetricSheet } from '../../components/report/metric-sheet';
import { getStandoutTone } from '../../components/report/standout-tone';
import { computeLoadProgress } from '../../domain/export/report-gaps';
import {
  listSectionMetrics,
  listSectionRows,
  type Section,
  type SectionName,
  type Standout,
} from '../../domain/report/report-model';
import { useIsOnline } from '../../hooks/use-is-online';
import type { ObservedModel } from '../../hooks/use-model';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { useToday } from '../../hooks/use-today';
import { ScreenFrame } from '../../ui/screen-frame';
import { Snackbar } from '../../ui/snackbar';
import type { Tone } from '../../ui/theme';
import type { AssembledReport } from '../../use-cases/report/assemble-report';
import { HeaderDetails } from './header-details';
import { QuestionsSection } from './questions-section';
import { ReportActions } from './report-actions';
import { ReportFooter } from './report-footer';
import { ReportSummary } from './report-summary';
import { RetryableSection } from './retryable-section';
import { SectionedScrollView, type Block } from './sectioned-scroll-view';
import { useReportCommands } from './use-report-commands';

const CHIP_LABELS: Record<SectionName, string> = {
  housing: 'Housing',
  owner: 'Owner',
  court: 'Court',
  serviceRequests: 'Requests',
  crime: 'Crime',
  flood: 'Flood',
  schools: 'Schools',
  nearby: 'Nearby',
};

function mapTonesByMetricKey(standouts: Standout[]): Record<string, Tone> {
  return Object.fromEntries(standouts.map((standout) => [standout.metricKey, getStandoutTone(standout)]));
}

function hasFailedPart(section: Section): boolean {
  return (
    section.status === 'error' ||
    listSectionRows(section).some((row) => row.kind === 'unavailable' && row.status === 'error') ||
    listSectionMetrics(section).some((metric) => metric.rank.status === 'failed')
  );
}

/** The Report screen of a building or a ZIP area. */
export function ReportView({ model, retry, refresh }: ObservedModel<AssembledReport>) {
  const { report, resourceKeysBySection } = model;
  const { sections, standouts, questions } = report;
  const today = useToday();
  const isOnline = useIsOnline();
  const pullToRefresh = usePullToRefresh(refresh);
  const { commands, explainedMetricKey, isSheetVisible, closeSheet, hasLinkFailed, dismissLinkFailure } =
    useReportCommands();
  const explainedRow = sections
    .flatMap(listSectionRows)
    .filter((row) => 'metric' in row)
    .find((row) => row.metric.key === explainedMetricKey);
  const retryAll = () => void retry();

  const summaryBlock: Block = {
    key: 'standouts',
    chipLabel: 'Standouts',
    content: (
      <ReportSummary
        pinnedStatuses={report.pinnedStatuses}
        standouts={standouts}
        coverageNotes={report.coverageNotes}
        today={today}
        onSelect={commands.explainMetric}
        onRetry={isOnline && sections.some(hasFailedPart) ? retryAll : undefined}
      />
    ),
  };
  const sectionBlocks = sections.map((section) => ({
    key: section.name,
    chipLabel: CHIP_LABELS[section.name],
    content: (
      <RetryableSection
        section={section}
        toneByMetricKey={mapTonesByMetricKey(
          standouts.items.filter((item) => item.sectionName === section.name),
        )}
        today={today}
        commands={commands}
        resourceKeys={resourceKeysBySection[section.name]}
        retry={retry}
      />
    ),
  }));
  const questionsBlock: Block = {
    key: 'questions',
    chipLabel: 'Questions',
    content: <QuestionsSection questions={questions} />,
  };
  const footerBlock: Block = {
    key: 'sources',
    chipLabel: 'Sources',
    content: (
      <ReportFooter
        relatedLinks={report.relatedLinks}
        officialLinks={report.officialLinks}
        sources={report.sources}
        onOpenLink={commands.openLink}
      />
    ),
  };

  return (
    <>
      <ScreenFrame
        variant="band"
        title={report.title}
        isTitleLoading={report.isTitleLoading}
        subtitle={report.subtitle}
        headerContent={<HeaderDetails report={report} onRefresh={() => void refresh()} />}
        actions={<ReportActions report={report} />}
        refresh={pullToRefresh}
        renderContent={({ header, scrollProps }) => (
          <SectionedScrollView
            {...scrollProps}
            loadProgress={standouts.isLoading ? computeLoadProgress(report) : null}
            header={
              <>
                {header}
                <FreshnessBanner freshness={report.freshness} onRetry={retryAll} />
              </>
            }
            blocks={[
              summaryBlock,
              ...sectionBlocks,
              ...(questions.length > 0 ? [questionsBlock] : []),
              footerBlock,
            ]}
          />
        )}
      />
      {explainedRow && (
        <MetricSheet
          isVisible={isSheetVisible}
          row={explainedRow}
          tone={mapTonesByMetricKey(standouts.items)[explainedRow.metric.key] ?? 'neutral'}
          sourceDates={report.sources}
          onOpenLink={commands.openLink}
          onRetry={retryAll}
          onClose={closeSheet}
        />
      )}
      {hasLinkFailed && (
        <Snackbar message="Couldn’t open the link in a browser." onDismiss={dismissLinkFailure} />
      )}
    </>
  );
}
