import { addCalendarDays, addCalendarYears, formatDate, type CalendarDate } from './calendar';

/** Both dates are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** Returns the 12 months whose last day is `endDate`. */
export function createYearEndingOn(endDate: CalendarDate): DateRange {
  return { startDate: addCalendarYears(addCalendarDays(endDate, 1), -1), endDate };
}

/** Returns "12 months to Sep 30, 2026". */
export function describeYear({ endDate }: DateRange): string {
  return `12 months to ${formatDate(endDate)}`;
}

export function describeDateRange({ startDate, endDate }: DateRange): string {
  return `${formatDate(startDate)} to ${formatDate(endDate)}`;
}
