import { z } from 'zod';

import type { CalendarDate } from '../../domain/calendar';
import { CITY_BOUNDING_BOX, toCityCoordinates } from '../../domain/coordinates';
import { MAJOR_FELONIES, type ComplaintGroup, type OffenseLevel } from '../../domain/surroundings/crime';
import type { DateRange } from '../../domain/reporting-period';
import type { Dataset, PortalClient } from '../portal-client';
import { matchAll, matchBoundingBox, soql } from '../soql';
import { dateColumn, numberColumn, optionalNumberColumn, optionalTextColumn } from './column-schemas';
import { fetchLatestDate, matchDateRange } from './date-range-queries';

/** The police publish the newest year in one table and all earlier years in another, with the same columns. */
export type ComplaintTable = 'current' | 'historic';

const DATASETS: Record<ComplaintTable, Dataset> = {
  current: { id: '5uac-w243', source: 'currentComplaints', portal: 'cityPortal' },
  historic: { id: 'qgea-i56i', source: 'historicComplaints', portal: 'cityPortal' },
};

/** The tables split on the report date. The occurrence date has typos. */
const REPORT_DATE = soql`rpt_dt`;
const IS_MAJOR_FELONY = soql`ky_cd IN ${MAJOR_FELONIES.map(({ code }) => code)}`;

const LEVELS = new Map<string | null, OffenseLevel>([
  ['FELONY', 'felony'],
  ['MISDEMEANOR', 'misdemeanor'],
  ['VIOLATION', 'violation'],
]);

const complaintGroupSchema = z
  .object({
    addr_pct_cd: optionalNumberColumn,
    law_cat_cd: optionalTextColumn,
    major_code: optionalNumberColumn,
    complaint_count: numberColumn,
    latest_date: dateColumn,
  })
  .transform((row): ComplaintGroup => ({
    precinct: row.addr_pct_cd,
    level: LEVELS.get(row.law_cat_cd) ?? null,
    majorFelonyCode: row.major_code,
    complaintCount: row.complaint_count,
    latestDate: row.latest_date,
  }));

export function fetchLatestComplaintDate(portal: PortalClient, today: CalendarDate): Promise<CalendarDate> {
  return fetchLatestDate(portal, DATASETS.current, REPORT_DATE, today);
}

/** Fetches the city's complaints of `range`, counted by precinct, level and major felony. */
export function fetchComplaintGroups(
  portal: PortalClient,
  table: ComplaintTable,
  range: DateRange,
): Promise<ComplaintGroup[]> {
  const group = ['addr_pct_cd', 'law_cat_cd', 'major_code'];
  const select = [
    'addr_pct_cd',
    'law_cat_cd',
    soql`case(${IS_MAJOR_FELONY}, ky_cd) AS major_code`,
    'count(*) AS complaint_count',
    'max(rpt_dt) AS latest_date',
  ];
  const query = { select, where: matchDateRange(REPORT_DATE, range), group, order: group };
  return portal.fetchAllRows(DATASETS[table], query, complaintGroupSchema);
}

/** About 220 by 170 m. */
const GRID_CELL_DEGREES = 0.002;

// `%` truncates toward zero, so a cell is named by its south-east corner.
const cellSchema = z
  .object({ y: z.string(), x: z.string(), n: z.string().regex(/^\d+$/) })
  .transform((row) => ({
    center: toCityCoordinates(Number(row.y) + GRID_CELL_DEGREES / 2, Number(row.x) - GRID_CELL_DEGREES / 2),
    complaintCount: Number(row.n),
  }));

/** Fetches the major felonies of `range` that have a position in the city, counted by grid cell. */
export function fetchMajorFelonyCells(portal: PortalClient, table: ComplaintTable, range: DateRange) {
  const select = [
    soql`latitude - latitude % ${GRID_CELL_DEGREES} AS y`,
    soql`longitude - longitude % ${GRID_CELL_DEGREES} AS x`,
    'count(*) AS n',
  ];
  const where = matchAll(
    matchDateRange(REPORT_DATE, range),
    IS_MAJOR_FELONY,
    matchBoundingBox(CITY_BOUNDING_BOX),
  );
  return portal.fetchAllRows(
    DATASETS[table],
    { select, where, group: ['y', 'x'], order: ['y', 'x'] },
    cellSchema,
  );
}
