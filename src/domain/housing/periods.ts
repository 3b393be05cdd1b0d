import { addCalendarDays, addCalendarYears, getYear, type CalendarDate } from '../calendar';
import type { DateRange } from '../reporting-period';

export const TREND_LENGTH = 5;

export function getPastYear(today: CalendarDate): DateRange {
  return { startDate: addCalendarDays(today, -365), endDate: today };
}

export function getPastFiveYears(today: CalendarDate): DateRange {
  return { startDate: addCalendarYears(today, -5), endDate: today };
}

export function isInPeriod(date: CalendarDate | null, { startDate, endDate }: DateRange): boolean {
  return date !== null && date >= startDate && date <= endDate;
}

/** Returns the five calendar years that end with the year of `today`, oldest first. */
export function listTrendYears(today: CalendarDate): number[] {
  return Array.from({ length: TREND_LENGTH }, (_, index) => getYear(today) - TREND_LENGTH + 1 + index);
}
