import { listSectionRows, type ReportRow, type Section, type Standout } from '../report/report-model';

export type HeadlineRow = Extract<ReportRow, { kind: 'metric' | 'status' | 'fact' | 'unavailable' }>;

const HEADLINE_COUNT = 2;

/** A summary without these rows would mislead: a standout, or a flood zone that the place is in. */
function isEssential(row: HeadlineRow, standouts: readonly Standout[]): boolean {
  if (!('metric' in row)) return false;
  const isStandout = standouts.some((standout) => standout.metricKey === row.metric.key);
  return isStandout || (row.kind === 'status' && row.metric.value > 0);
}

/**
 * Selects the rows that summarize `section`, in display order: every essential figure and missing part, and the
 * first other figures up to two in all. A section without figures, such as Owner, uses its facts.
 */
export function selectHeadlineRows(section: Section, standouts: readonly Standout[]): HeadlineRow[] {
  const rows = listSectionRows(section);
  const figures = rows.filter((row) => row.kind === 'metric' || row.kind === 'status');
  const candidates = figures.length > 0 ? figures : rows.filter((row) => row.kind === 'fact');
  const essentialRows = candidates.filter((row) => isEssential(row, standouts));
  const selectedRows = [...new Set([...essentialRows, ...candidates])].slice(
    0,
    Math.max(HEADLINE_COUNT, essentialRows.length),
  );
  return [
    ...candidates.filter((row) => selectedRows.includes(row)),
    ...rows.filter((row) => row.kind === 'unavailable'),
  ];
}
