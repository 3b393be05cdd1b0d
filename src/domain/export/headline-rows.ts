import { listSectionRows, type ReportRow, type Section, type Standout } from '../report/report-model';

export type HeadlineRow = Extract<
  ReportRow,
  { kind: 'metric' | 'status' | 'fact' | 'heading' | 'unavailable' }
>;

const HEADLINE_COUNT = 2;
const PORTFOLIO_ROW_KEY = 'linkedBuildings';

/** A summary without these rows would mislead: a standout, class C, a flood zone or the owner's other buildings. */
function isEssential(row: HeadlineRow, standouts: readonly Standout[]): boolean {
  if (!('metric' in row)) return row.key === PORTFOLIO_ROW_KEY;
  const { key, value, isHazard } = row.metric;
  return (
    isHazard || (row.kind === 'status' && value > 0) || standouts.some(({ metricKey }) => metricKey === key)
  );
}

/**
 * Selects the rows that summarize `section`, in display order: its first figure, each essential one and each missing
 * part. Other figures fill it up to two, those with records first. A section without figures uses its facts.
 */
export function selectHeadlineRows(section: Section, standouts: readonly Standout[]): HeadlineRow[] {
  const rows = listSectionRows(section);
  const figures = rows.filter((row) => row.kind === 'metric' || row.kind === 'status');
  const candidates: HeadlineRow[] = figures.length > 0 ? figures : rows.filter((row) => row.kind === 'fact');
  const selectedRows = new Set(candidates.filter((row, index) => index === 0 || isEssential(row, standouts)));
  for (const row of [...figures.filter(({ metric }) => metric.value > 0), ...candidates]) {
    if (selectedRows.size < HEADLINE_COUNT) selectedRows.add(row);
  }
  return [
    // A leading heading says what the rows under it are.
    ...rows.slice(0, 1).filter((row) => row.kind === 'heading'),
    ...candidates.filter((row) => selectedRows.has(row)),
    ...rows.filter((row) => row.kind === 'unavailable'),
  ];
}
