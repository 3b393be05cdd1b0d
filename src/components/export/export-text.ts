import { formatDate, toCalendarDate, type CalendarDate } from '../../domain/calendar';
import type { Report } from '../../domain/report/report-model';

export const PRODUCT_NAME = 'City Address Report';
export const TRACK_LEGEND =
  'The dot is the rank among comparable places, low to high. The tick is the median.';

/** Names the day of the download too when the report is a stored copy from an earlier day. */
export function describeExportDate({ freshness }: Report, today: CalendarDate): string {
  const fetchDate = freshness.fetchedAt === null ? today : toCalendarDate(freshness.fetchedAt);
  return fetchDate === today
    ? formatDate(today)
    : `${formatDate(today)}, from a copy of ${formatDate(fetchDate)}`;
}
