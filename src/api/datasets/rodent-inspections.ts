import { max, sum } from 'd3-array';
import { z } from 'zod';

import type { Bbl } from '../../domain/bbl';
import { addCalendarDays, type CalendarDate } from '../../domain/calendar';
import type { Dataset, PortalClient } from '../portal-client';
import { soql } from '../soql';
import { dateColumn, numberColumn } from './column-schemas';
import { countMatches } from './record-counts';
import type { DateRange } from '../../domain/reporting-period';
import { matchDateRange } from './date-range-queries';

const DATASET: Dataset = { id: 'p937-wjvj', source: 'rodentInspections', portal: 'cityPortal' };

export interface RatInspectionSummary {
  inspectionCount: number;
  /** The inspections that found signs of rats. */
  failedCount: number;
  /** Of any date. It is null when the lot was never inspected. */
  lastInspectedOn: CalendarDate | null;
}

const resultRowSchema = z.object({ result: z.string(), record_count: numberColumn, last_date: dateColumn });

/** Counts the inspections in `period`. Treatments, such as "Bait applied", are not inspections. */
export async function fetchRatInspectionSummary(
  portal: PortalClient,
  bbl: Bbl,
  period: DateRange,
): Promise<RatInspectionSummary> {
  const query = {
    select: [
      'result',
      soql`${countMatches(matchDateRange(soql`inspection_date`, period))} AS record_count`,
      'max(inspection_date) AS last_date',
    ],
    where: soql`bbl = ${bbl} AND inspection_date < ${addCalendarDays(period.endDate, 1)}
      AND (result = 'Passed' OR result like 'Failed%')`,
    group: ['result'],
    order: ['result'],
  };
  const rows = await portal.fetchAllRows(DATASET, query, resultRowSchema);
  return {
    inspectionCount: sum(rows, (row) => row.record_count),
    failedCount: sum(rows, (row) =>
      row.result.startsWith('Failed for Rat Activity') ? row.record_count : 0,
    ),
    lastInspectedOn: max(rows, (row) => row.last_date) ?? null,
  };
}
