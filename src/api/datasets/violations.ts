import { groups, sum } from 'd3-array';
import { z } from 'zod';

import { joinBbl, splitBbl, type Bbl } from '../../domain/bbl';
import { getYear, type CalendarDate } from '../../domain/calendar';
import { getPastFiveYears, getPastYear, listTrendYears, TREND_LENGTH } from '../../domain/housing/periods';
import { VIOLATION_TOPICS, type ViolationTopic } from '../../domain/housing/violation-topics';
import {
  COUNTED_CLASSES,
  VIOLATION_CLASSES,
  type ViolationClass,
  type ViolationSummary,
} from '../../domain/housing/violations';
import type { Dataset, PortalClient } from '../portal-client';
import { matchAll, matchAny, soql, type SoqlExpression } from '../soql';
import { numberColumn, optionalBblColumn, optionalNumberColumn } from './column-schemas';
import {
  countMatches,
  fetchCountsByLot,
  fetchCountsByZip,
  type LotCount,
  type ZipCount,
} from './record-counts';
import type { DateRange } from '../../domain/reporting-period';
import { matchDateRange } from './date-range-queries';

export const VIOLATIONS_DATASET: Dataset = { id: 'wvxf-dwi5', source: 'violations', portal: 'cityPortal' };
const INSPECTION_DATE = soql`inspectiondate`;

export const statusColumn = z.enum(['Open', 'Close']);

/** Some rows have no `bbl`, and on a renumbered lot `bbl` differs from `block` and `lot`. */
export function matchLot(bbl: Bbl): SoqlExpression {
  const { boroughCode, block, lot } = splitBbl(bbl);
  return soql`bbl = ${bbl} OR (boroid = ${boroughCode} AND block = ${block} AND lot = ${lot})`;
}

export function matchTopic(topic: ViolationTopic): SoqlExpression {
  return soql`ordernumber in ${VIOLATION_TOPICS[topic].orderNumbers}`;
}

function matchBedbugFindings(period: DateRange): SoqlExpression {
  return matchAll(matchTopic('bedbugs'), matchDateRange(INSPECTION_DATE, period));
}

const groupRowSchema = z.object({
  bbl: optionalBblColumn,
  boroid: optionalNumberColumn,
  block: optionalNumberColumn,
  lot: optionalNumberColumn,
  class: z.enum(VIOLATION_CLASSES),
  violationstatus: statusColumn,
  trend_year: numberColumn,
  record_count: numberColumn,
  recent_count: numberColumn,
  lead_count: numberColumn,
  mold_count: numberColumn,
  pest_count: numberColumn,
  bedbug_count: numberColumn,
});
type GroupRow = z.infer<typeof groupRowSchema>;

export function listRowBbls({
  bbl,
  boroid,
  block,
  lot,
}: Pick<GroupRow, 'bbl' | 'boroid' | 'block' | 'lot'>): Bbl[] {
  const joinedBbl = boroid && block && lot ? joinBbl({ boroughCode: boroid, block, lot }) : null;
  return [bbl, joinedBbl].filter((value) => value !== null);
}

function summarizeGroups(rows: GroupRow[], bbl: Bbl, today: CalendarDate): ViolationSummary {
  const countedRows = rows.filter((row) => row.class !== 'I');
  const openRows = countedRows.filter((row) => row.violationstatus === 'Open');
  const countOpen = (violationClass: ViolationClass) =>
    sum(rows, (row) =>
      row.class === violationClass && row.violationstatus === 'Open' ? row.record_count : 0,
    );
  return {
    recordCount: sum(rows, (row) => row.record_count),
    openCount: sum(openRows, (row) => row.record_count),
    openByClass: { A: countOpen('A'), B: countOpen('B'), C: countOpen('C'), I: countOpen('I') },
    openByTopic: {
      lead: sum(openRows, (row) => row.lead_count),
      mold: sum(openRows, (row) => row.mold_count),
      pests: sum(openRows, (row) => row.pest_count),
    },
    recentOpenCount: sum(openRows, (row) => row.recent_count),
    recentOpenClassCCount: sum(openRows, (row) => (row.class === 'C' ? row.recent_count : 0)),
    bedbugFindingCount: sum(rows, (row) => row.bedbug_count),
    yearlyCounts: listTrendYears(today).map((year) => ({
      year,
      count: sum(countedRows, (row) => (row.trend_year === year ? row.record_count : 0)),
    })),
    otherBbls: [...new Set(rows.flatMap(listRowBbls))].filter((rowBbl) => rowBbl !== bbl),
  };
}

/** Counts on the portal, so the response stays at a few dozen rows for any lot. */
export async function fetchViolationSummary(
  portal: PortalClient,
  bbl: Bbl,
  today: CalendarDate,
): Promise<ViolationSummary> {
  const trendPeriod = { startDate: `${getYear(today) - TREND_LENGTH + 1}-01-01`, endDate: today };
  const columns = ['bbl', 'boroid', 'block', 'lot', 'class', 'violationstatus'];
  const group = [...columns, 'trend_year'];
  const select = [
    ...columns,
    soql`case(${matchDateRange(INSPECTION_DATE, trendPeriod)}, date_extract_y(inspectiondate), true, 0) AS trend_year`,
    'count(*) AS record_count',
    soql`${countMatches(matchDateRange(INSPECTION_DATE, getPastYear(today)))} AS recent_count`,
    soql`${countMatches(matchTopic('lead'))} AS lead_count`,
    soql`${countMatches(matchTopic('mold'))} AS mold_count`,
    soql`${countMatches(matchTopic('pests'))} AS pest_count`,
    soql`${countMatches(matchBedbugFindings(getPastFiveYears(today)))} AS bedbug_count`,
  ];
  const rows = await portal.fetchAllRows(
    VIOLATIONS_DATASET,
    { select, where: matchLot(bbl), group, order: group },
    groupRowSchema,
  );
  return summarizeGroups(rows, bbl, today);
}

export function fetchBedbugFindingsByLot(
  portal: PortalClient,
  bbls: readonly Bbl[],
  period: DateRange,
): Promise<LotCount[]> {
  return fetchCountsByLot(portal, VIOLATIONS_DATASET, bbls, matchBedbugFindings(period));
}

export function fetchBedbugFindingsByZip(portal: PortalClient, period: DateRange): Promise<ZipCount[]> {
  return fetchCountsByZip(portal, VIOLATIONS_DATASET, 'zip', matchBedbugFindings(period));
}

/** Matches a superset of `matchLot` for each of `bbls`, in a URL of bounded length. */
function matchLots(bbls: readonly Bbl[]): SoqlExpression {
  const boroughConditions = groups(bbls.map(splitBbl), (parts) => parts.boroughCode).map(
    ([boroughCode, lots]) => {
      const listValues = (key: 'block' | 'lot') => [...new Set(lots.map((parts) => parts[key]))];
      return soql`boroid = ${boroughCode} AND block in ${listValues('block')} AND lot in ${listValues('lot')}`;
    },
  );
  return matchAny(soql`bbl in ${bbls}`, ...boroughConditions);
}

const lotGroupRowSchema = groupRowSchema
  .pick({ bbl: true, boroid: true, block: true, lot: true, record_count: true })
  .extend({ class_c_count: numberColumn });

/** Counts as `fetchViolationSummary` does, for up to 200 lots. */
export async function fetchOpenViolationCountsByLot(portal: PortalClient, bbls: readonly Bbl[]) {
  const group = ['bbl', 'boroid', 'block', 'lot'];
  const select = [
    ...group,
    'count(*) AS record_count',
    soql`${countMatches(soql`class = 'C'`)} AS class_c_count`,
  ];
  const where = matchAll(matchLots(bbls), soql`violationstatus = 'Open' AND class in ${COUNTED_CLASSES}`);
  const rows = await portal.fetchAllRows(
    VIOLATIONS_DATASET,
    { select, where, group, order: group },
    lotGroupRowSchema,
  );
  const countsByBbl = new Map(bbls.map((bbl) => [bbl, { openCount: 0, openClassCCount: 0 }]));
  for (const row of rows) {
    for (const counts of [...new Set(listRowBbls(row))].flatMap((bbl) => countsByBbl.get(bbl) ?? [])) {
      counts.openCount += row.record_count;
      counts.openClassCCount += row.class_c_count;
    }
  }
  return countsByBbl;
}

/** Fetches the lots with the most open class A, B and C violations in the postal ZIP codes `zips`, most first. */
export async function fetchMostCitedLots(
  portal: PortalClient,
  zips: readonly string[],
  limit: number,
): Promise<Bbl[]> {
  const group = ['boroid', 'block', 'lot'];
  const rows = await portal.fetchRows(
    VIOLATIONS_DATASET,
    {
      select: [...group, 'count(*) AS record_count'],
      where: soql`zip in ${zips} AND violationstatus = 'Open' AND class in ${COUNTED_CLASSES} AND block > 0 AND lot > 0`,
      group,
      order: ['record_count DESC', ...group],
      limit,
    },
    z.object({ boroid: numberColumn, block: numberColumn, lot: numberColumn }),
  );
  return rows.flatMap(({ boroid, block, lot }) => joinBbl({ boroughCode: boroid, block, lot }) ?? []);
}
