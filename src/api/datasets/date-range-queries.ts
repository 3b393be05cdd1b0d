import { z } from 'zod';

import { addCalendarDays, type CalendarDate } from '../../domain/calendar';
import type { DateRange } from '../../domain/reporting-period';
import type { Dataset, PortalClient } from '../portal-client';
import { RequestError } from '../request-error';
import { soql, type SoqlExpression } from '../soql';
import { dateColumn } from './column-schemas';

/** Matches the rows whose timestamp `column` falls on a day of `range`. */
export function matchDateRange(column: SoqlExpression, range: DateRange): SoqlExpression {
  return soql`${column} >= ${range.startDate} AND ${column} < ${addCalendarDays(range.endDate, 1)}`;
}

/** Fetches the date of the newest record. Dates after `today` are typos and are ignored. */
export async function fetchLatestDate(
  portal: PortalClient,
  dataset: Dataset,
  column: SoqlExpression,
  today: CalendarDate,
): Promise<CalendarDate> {
  const [row] = await portal.fetchRows(
    dataset,
    {
      select: [soql`max(${column}) AS latest_date`],
      where: soql`${column} < ${addCalendarDays(today, 1)}`,
      limit: 1,
    },
    z.object({ latest_date: dateColumn }),
  );
  if (row === undefined) throw new RequestError('malformed', `Dataset ${dataset.id} has no dated row`);
  return row.latest_date;
}
