import { joinDetails } from '../../domain/format';
import type { ReportRow } from '../../domain/report/report-model';

/** Returns the row of a school's result under the school's name, or null when the rows are not such a pair. */
function mergeSchoolResult(schoolRow: ReportRow | undefined, resultRow: ReportRow): ReportRow | null {
  if (schoolRow?.kind !== 'fact' || schoolRow.icon !== 'school' || resultRow.kind !== 'metric') return null;
  const { metric } = resultRow;
  if (metric.link?.href !== schoolRow.href) return null;
  const detail = joinDetails(schoolRow.detail, metric.detail);
  return { ...resultRow, metric: { ...metric, label: schoolRow.label, detail } };
}

function isFigureWithoutIcon(row: ReportRow): boolean {
  return row.kind === 'metric' || (row.kind === 'fact' && row.icon === null);
}

/**
 * Returns the rows of a section as its card shows them. A zoned school and its result share a row. Facts keep their
 * icons only when every figure has one, so that all labels of a card align.
 */
export function createDisplayRows(rows: readonly ReportRow[]): ReportRow[] {
  const displayRows: ReportRow[] = [];
  for (const row of rows) {
    const mergedRow = mergeSchoolResult(displayRows.at(-1), row);
    if (mergedRow !== null) displayRows.pop();
    displayRows.push(mergedRow ?? row);
  }
  if (!displayRows.some(isFigureWithoutIcon)) return displayRows;
  return displayRows.map((row) => (row.kind === 'fact' ? { ...row, icon: null } : row));
}
