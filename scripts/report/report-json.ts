import type { Metric } from '../../src/domain/report/metric';
import { listSectionMetrics, listSectionRows, type Report } from '../../src/domain/report/report-model';

function toMetricJson({ key, label, value, valueText, detail, direction, rank }: Metric) {
  const rankFields =
    rank.status === 'ranked'
      ? { percentile: rank.percentile, comparisonSet: rank.comparisonSet, sentence: rank.sentence }
      : { unrankedReason: rank.status === 'loading' ? undefined : rank.reason };
  return { key, label, value, valueText, detail, direction, ...rankFields };
}

/** Returns the documented output of `report --json`. */
export function toReportJson(report: Report) {
  const { place, headerFacts, pinnedStatuses, coverageNotes, questions, officialLinks, sources } = report;
  const sections = report.sections.map((section) => [
    section.name,
    {
      status: section.status,
      asOf: 'asOf' in section ? section.asOf : null,
      metrics: listSectionMetrics(section).map(toMetricJson),
      details: listSectionRows(section).filter((row) => !('metric' in row)),
    },
  ]);
  return {
    place,
    headerFacts,
    pinnedStatuses,
    coverageNotes,
    standouts: report.standouts.items.map(({ metricKey, text, polarity }) => ({ metricKey, text, polarity })),
    standoutMessage: report.standouts.message,
    sections: Object.fromEntries(sections),
    questions,
    officialLinks,
    sources,
  };
}
