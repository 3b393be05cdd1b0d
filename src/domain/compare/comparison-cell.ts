import { formatList, joinDetails } from '../format';
import type { Metric } from '../report/metric';
import {
  listSectionRows,
  type ReportRow,
  type Section,
  type UnavailableStatus,
} from '../report/report-model';

/** What one building's report says on one subject. Only a `metric` cell holds a number. */
export type ComparisonCell =
  | { kind: 'metric'; metric: Metric }
  | { kind: 'fact'; text: string; detail: string | null }
  | { kind: 'unavailable'; status: UnavailableStatus }
  | { kind: 'absent'; reason: string | null };

/** The keys of the rows that a report shows in place of a subject's own row, most specific cause first. */
const SUBSTITUTE_KEYS: Record<string, string[]> = {
  failedRatInspections: ['ratInspections'],
  harassmentFindings: ['courtCases'],
  extremeRainfallFlood: ['rainfallFlood'],
  linkedBuildings: ['ownerScope', 'ownerExempt', 'ownerUnregistered'],
  sheds: ['permits'],
  construction: ['permits'],
  elementarySchoolResults: ['nearbySchools', 'elementaryZone'],
  middleSchoolResults: ['nearbySchools', 'middleZone'],
  highSchoolResults: ['nearbySchools', 'highZone'],
};

export const OWNER_KEY = 'ownerName';

function findRow(section: Section, key: string): ReportRow | undefined {
  const rows = listSectionRows(section).filter((row) => row.kind !== 'heading');
  // A row that is keyed by the section's name stands for all of its subjects.
  const candidateKeys = [key, ...(SUBSTITUTE_KEYS[key] ?? []), section.name];
  // A suffix such as ":15K321" identifies one record of a subject.
  return candidateKeys.flatMap((candidateKey) =>
    rows.filter((row) => row.key.split(':')[0] === candidateKey),
  )[0];
}

function createOwnerCell(rows: readonly ReportRow[]): ComparisonCell {
  const names = rows.flatMap((row) => (row.kind === 'fact' && row.icon === 'owner' ? [row.label] : []));
  return names.length === 0
    ? { kind: 'absent', reason: 'The city names no owner' }
    : { kind: 'fact', text: formatList([...new Set(names)]), detail: null };
}

/** Returns what `section` says on the subject `key`. A subject that it lacks is never read as zero. */
export function createCell(section: Section | undefined, key: string): ComparisonCell {
  if (section === undefined) return { kind: 'absent', reason: null };
  if (section.status !== 'ok' && section.status !== 'empty')
    return { kind: 'unavailable', status: section.status };
  if (key === OWNER_KEY) return createOwnerCell(listSectionRows(section));

  const row = findRow(section, key);
  switch (row?.kind) {
    case 'metric':
    case 'status':
      return { kind: 'metric', metric: row.metric };
    case 'fact':
      if (row.valueText !== null) return { kind: 'fact', text: row.valueText, detail: row.detail };
      return row.key === key
        ? { kind: 'fact', text: row.label, detail: row.detail }
        : { kind: 'absent', reason: joinDetails(row.label, row.detail) };
    case 'unavailable':
      return { kind: 'unavailable', status: row.status };
    case 'note':
      return { kind: 'absent', reason: row.text };
    default:
      return { kind: 'absent', reason: null };
  }
}

/** Returns the percentile that the cell's sentence states, or null without a rank. */
export function getPercentile(cell: ComparisonCell): number | null {
  return cell.kind === 'metric' && cell.metric.rank.status === 'ranked' ? cell.metric.rank.percentile : null;
}
