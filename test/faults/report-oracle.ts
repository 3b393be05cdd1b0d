import { isDeepStrictEqual } from 'node:util';

import type { Metric } from '../../src/domain/report/metric';
import {
  listSectionMetrics,
  listSectionRows,
  type Report,
  type ReportRow,
  type Section,
} from '../../src/domain/report/report-model';

// Compares a report that loaded under faults with the fault-free report of the same place.

function hasUnreadableNote(section: Section): boolean {
  return listSectionRows(section).some((row) => row.kind === 'note' && row.text.includes('couldn’t be read'));
}

export function hasUnreadableRows(report: Report): boolean {
  return report.sections.some(hasUnreadableNote);
}

function showsFailure(section: Section): boolean {
  return (
    !('rows' in section) ||
    hasUnreadableNote(section) ||
    section.rows.some((row) => row.kind === 'unavailable') ||
    listSectionMetrics(section).some((metric) => metric.rank.status === 'failed')
  );
}

export function hasVisibleFailure(report: Report): boolean {
  return report.sections.some(showsFailure);
}

export function isSameReport(actual: Report, expected: Report): boolean {
  return isDeepStrictEqual({ ...actual, freshness: null }, { ...expected, freshness: null });
}

function isMetricCorrect(actual: Metric, expected: Metric): boolean {
  const hasSameFigure = actual.value === expected.value && actual.valueText === expected.valueText;
  return hasSameFigure && (actual.rank.status === 'failed' || isDeepStrictEqual(actual, expected));
}

/** Without the directory, a zoned school is named by its DBN. Without the zones, a nearby one shows its results. */
function isSchoolFallback(actual: ReportRow, expected: ReportRow): boolean {
  if (actual.kind !== 'fact' || expected.kind !== 'fact' || actual.href !== expected.href) return false;
  return (
    /^School \d\d[A-Z]\d{3}$/.test(actual.label) || Boolean(expected.detail?.includes('Zoned, see above'))
  );
}

function isRowCorrect(actual: ReportRow, expected: ReportRow | undefined): boolean {
  if (actual.kind === 'unavailable') return true;
  if (expected === undefined) return false;
  if ('metric' in actual && 'metric' in expected) {
    const hasSameVisual = isDeepStrictEqual({ ...actual, metric: null }, { ...expected, metric: null });
    return hasSameVisual && isMetricCorrect(actual.metric, expected.metric);
  }
  return isDeepStrictEqual(actual, expected) || isSchoolFallback(actual, expected);
}

function listSectionErrors(actual: Section, expected: Section | undefined): string[] {
  if (hasUnreadableNote(actual)) return [];
  const expectedRows = expected ? listSectionRows(expected) : [];
  return listSectionRows(actual).flatMap((row) => {
    const expectedRow = expectedRows.find(({ key }) => key === row.key);
    return isRowCorrect(row, expectedRow)
      ? []
      : [`Row ${row.key} is ${JSON.stringify(row)}, expected ${JSON.stringify(expectedRow)}`];
  });
}

function listPinnedStatusErrors(actual: Report, expected: Report): string[] {
  const housing = actual.sections.find(({ name }) => name === 'housing');
  return expected.pinnedStatuses.flatMap((status) => {
    const isShown = actual.pinnedStatuses.some((candidate) => isDeepStrictEqual(candidate, status));
    const isFailureShown =
      housing !== undefined &&
      (!('rows' in housing) ||
        hasUnreadableNote(housing) ||
        housing.rows.some((row) => row.kind === 'unavailable' && row.key === status.key));
    return isShown || isFailureShown ? [] : [`Pinned status ${status.key} is lost without a failure`];
  });
}

function listStandoutErrors({ standouts, sections }: Report): string[] {
  const incompleteNames = sections.filter(hasUnreadableNote).map((section) => section.name);
  return [
    ...(standouts.isLoading ? ['The settled report is still loading'] : []),
    ...(/couldn’t|offline/.test(standouts.message ?? '')
      ? []
      : [`Standouts hide the failure: ${standouts.message}`]),
    ...standouts.items
      .filter(({ polarity, sectionName }) => polarity === 'good' && incompleteNames.includes(sectionName))
      .map(({ metricKey }) => `Favorable standout ${metricKey} rests on unreadable rows`),
  ];
}

/** Each figure and rank must be right or visibly missing, and the standouts must admit what is missing. */
export function listReportErrors(actual: Report, expected: Report): string[] {
  const rowErrors = actual.sections.flatMap((section, index) =>
    listSectionErrors(section, expected.sections[index]),
  );
  if (hasVisibleFailure(actual)) {
    return [...rowErrors, ...listPinnedStatusErrors(actual, expected), ...listStandoutErrors(actual)];
  }
  return isSameReport(actual, expected) ? [] : ['The report differs without a visible failure', ...rowErrors];
}
