import { getYear, type CalendarDate } from '../calendar';
import { isInPeriod, TREND_LENGTH } from './periods';
import type { DateRange } from '../reporting-period';

/** The city's heat season, from October 1 of `startYear` to May 31. */
export interface Winter {
  startYear: number;
  isComplete: boolean;
  dayCount: number;
}

function getWinterPeriod(startYear: number): DateRange {
  return { startDate: `${startYear}-10-01`, endDate: `${startYear + 1}-05-31` };
}

/** Returns the start year of the newest winter that has begun. */
function getLatestStartYear(today: CalendarDate): number {
  return today >= getWinterPeriod(getYear(today)).startDate ? getYear(today) : getYear(today) - 1;
}

/** Returns the newest winter that has ended. */
export function getLastWinterPeriod(today: CalendarDate): DateRange {
  const startYear = getLatestStartYear(today);
  return getWinterPeriod(today > getWinterPeriod(startYear).endDate ? startYear : startYear - 1);
}

/** Returns the period that contains the five latest winters. */
export function getFiveWinterPeriod(today: CalendarDate): DateRange {
  return {
    startDate: getWinterPeriod(getLatestStartYear(today) - TREND_LENGTH + 1).startDate,
    endDate: today,
  };
}

/** Counts the distinct `dates` in each of the five latest winters, oldest first. */
export function countDaysByWinter(dates: readonly CalendarDate[], today: CalendarDate): Winter[] {
  const pastDates = [...new Set(dates)].filter((date) => date <= today);
  return Array.from({ length: TREND_LENGTH }, (_, index) => {
    const startYear = getLatestStartYear(today) - TREND_LENGTH + 1 + index;
    const period = getWinterPeriod(startYear);
    return {
      startYear,
      isComplete: today > period.endDate,
      dayCount: pastDates.filter((date) => isInPeriod(date, period)).length,
    };
  });
}

/** Returns "25–26". */
export function formatWinter(startYear: number): string {
  return `${String(startYear).slice(2)}–${String(startYear + 1).slice(2)}`;
}
