import { sum } from 'd3-array';

import { findPrecinct } from '../geo/areas';
import { addCalendarDays, getYear, type CalendarDate } from '../calendar';
import { createYearEndingOn, describeDateRange, describeYear, type DateRange } from '../reporting-period';

/** The seven major felonies, with the police's offense codes. */
export const MAJOR_FELONIES = [
  { code: 101, label: 'Murder' },
  { code: 104, label: 'Rape' },
  { code: 105, label: 'Robbery' },
  { code: 106, label: 'Felony assault' },
  { code: 107, label: 'Burglary' },
  { code: 109, label: 'Grand larceny' },
  { code: 110, label: 'Vehicle theft' },
];

export type OffenseLevel = 'felony' | 'misdemeanor' | 'violation';

/** The complaints of one precinct, level and major felony. */
export interface ComplaintGroup {
  precinct: number | null;
  level: OffenseLevel | null;
  majorFelonyCode: number | null;
  complaintCount: number;
  latestDate: CalendarDate;
}

export interface CrimeCounts {
  complaintCount: number;
  countByLevel: Record<OffenseLevel, number>;
  majorFelonyCount: number;
  /** In the order of `MAJOR_FELONIES`. */
  majorFelonyCounts: number[];
}

export interface CrimePeriod extends DateRange {
  /** The days of the period that neither table holds yet. */
  missingRange: DateRange | null;
}

/** Precincts whose complaints largely involve visitors, with the name of the destination. */
const VISITOR_DESTINATIONS: Record<number, string> = { 14: 'Midtown', 18: 'Midtown', 113: 'JFK Airport' };

/** Splits the 12 months ending on `latestDate` at January 1, where the police's two tables meet. */
export function splitCrimePeriod(latestDate: CalendarDate): {
  current: DateRange;
  historic: DateRange | null;
} {
  const { startDate } = createYearEndingOn(latestDate);
  const splitDate = `${getYear(latestDate)}-01-01`;
  return {
    current: { startDate: splitDate, endDate: latestDate },
    historic: startDate < splitDate ? { startDate, endDate: addCalendarDays(splitDate, -1) } : null,
  };
}

/** Returns the end of `range` that follows its newest record. `latestDate` is null when it has no record. */
export function findMissingRange(range: DateRange, latestDate: CalendarDate | null): DateRange | null {
  if (latestDate === null) return range;
  return latestDate < range.endDate ? { ...range, startDate: addCalendarDays(latestDate, 1) } : null;
}

export function sumComplaints(groups: readonly ComplaintGroup[]): CrimeCounts {
  const sumWhere = (predicate: (group: ComplaintGroup) => boolean) =>
    sum(groups, (group) => (predicate(group) ? group.complaintCount : 0));
  const majorFelonyCounts = MAJOR_FELONIES.map(({ code }) =>
    sumWhere((group) => group.majorFelonyCode === code),
  );
  return {
    complaintCount: sum(groups, (group) => group.complaintCount),
    countByLevel: {
      felony: sumWhere((group) => group.level === 'felony'),
      misdemeanor: sumWhere((group) => group.level === 'misdemeanor'),
      violation: sumWhere((group) => group.level === 'violation'),
    },
    majorFelonyCount: sum(majorFelonyCounts),
    majorFelonyCounts,
  };
}

/** Returns `count` per 1,000 residents, or null for a precinct without a known population, such as 22. */
export function computePrecinctRate(precinct: number, count: number): number | null {
  const population = findPrecinct(precinct)?.population;
  return population ? (count * 1000) / population : null;
}

export function describeCrimePeriod(period: CrimePeriod): string {
  const { missingRange } = period;
  if (missingRange === null) return describeYear(period);
  return missingRange.startDate === period.startDate
    ? describeDateRange({ startDate: addCalendarDays(missingRange.endDate, 1), endDate: period.endDate })
    : `Part of the ${describeYear(period)}`;
}

export function describeMissingComplaints({ missingRange }: CrimePeriod): string | null {
  if (missingRange === null) return null;
  return `This is less than a full year: the police haven’t published ${describeDateRange(missingRange)}. Every precinct lacks the same days.`;
}

export function describeVisitorEffect(precinct: number): string | null {
  const destination = VISITOR_DESTINATIONS[precinct];
  if (destination === undefined) return null;
  return `This precinct covers ${destination}. Its complaints include those of visitors and workers, but the rate divides by residents only, so it runs high.`;
}
