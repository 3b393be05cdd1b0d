import { z } from 'zod';

import type { Bbl } from '../../domain/bbl';
import { addCalendarDays, type CalendarDate } from '../../domain/calendar';
import type { Dataset, PortalClient } from '../portal-client';
import { matchAll, soql, type SoqlExpression } from '../soql';
import { bblColumn, dateColumn } from './column-schemas';
import { fetchCountsByZip, zipCountRowSchema, type LotCount, type ZipCount } from './record-counts';
import type { DateRange } from '../../domain/reporting-period';
import { matchDateRange } from './date-range-queries';

const DATASET: Dataset = { id: '6z8x-wfk4', source: 'evictions', portal: 'cityPortal' };

/**
 * The dataset has no row id and repeats some rows, and index numbers recur across boroughs. Grouping by these
 * columns yields one row per eviction. Those that identify a household are never selected.
 */
const IDENTITY_COLUMNS = [
  'executed_date',
  'bbl',
  'borough',
  'eviction_zip',
  'eviction_address',
  'eviction_apt_num',
  'court_index_number',
  'docket_number',
];
const ONE_ROW_PER_EVICTION = { group: IDENTITY_COLUMNS, order: IDENTITY_COLUMNS };

const IS_RESIDENTIAL = soql`residential_commercial_ind = 'Residential'`;

function matchEvictions(period: DateRange): SoqlExpression {
  return matchAll(IS_RESIDENTIAL, matchDateRange(soql`executed_date`, period));
}

/** Fetches the date of each residential eviction at the lot up to `today`, newest first. */
export async function fetchEvictionDates(
  portal: PortalClient,
  bbl: Bbl,
  today: CalendarDate,
): Promise<CalendarDate[]> {
  const where = matchAll(IS_RESIDENTIAL, soql`bbl = ${bbl} AND executed_date < ${addCalendarDays(today, 1)}`);
  const query = { select: ['executed_date'], where, ...ONE_ROW_PER_EVICTION };
  const rows = await portal.fetchAllRows(DATASET, query, z.object({ executed_date: dateColumn }));
  return rows.map((row) => row.executed_date).reverse();
}

/** Returns one entry per eviction. */
export async function fetchEvictionsByLot(
  portal: PortalClient,
  bbls: readonly Bbl[],
  period: DateRange,
): Promise<LotCount[]> {
  const where = matchAll(soql`bbl in ${bbls}`, matchEvictions(period));
  const query = { select: ['bbl'], where, ...ONE_ROW_PER_EVICTION };
  const rows = await portal.fetchAllRows(DATASET, query, z.object({ bbl: bblColumn }));
  return rows.map(({ bbl }) => ({ bbl, count: 1 }));
}

/** Returns each ZIP code's row count, then a negative entry for the surplus copies of each repeated row. */
export async function fetchEvictionsByZip(portal: PortalClient, period: DateRange): Promise<ZipCount[]> {
  const where = matchEvictions(period);
  const repeatQuery = {
    select: ['eviction_zip AS postal_zip', 'count(*) AS record_count'],
    where,
    having: soql`count(*) > 1`,
    ...ONE_ROW_PER_EVICTION,
  };
  const [rowCounts, repeats] = await Promise.all([
    fetchCountsByZip(portal, DATASET, 'eviction_zip', where),
    portal.fetchAllRows(DATASET, repeatQuery, zipCountRowSchema),
  ]);
  return [...rowCounts, ...repeats.map(({ zip, count }) => ({ zip, count: 1 - count }))];
}
