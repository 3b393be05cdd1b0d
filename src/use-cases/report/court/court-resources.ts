import { fetchEvictionDates } from '../../../api/datasets/evictions';
import { fetchCourtSummary } from '../../../api/datasets/litigations';
import type { Bbl } from '../../../domain/bbl';
import type { CalendarDate } from '../../../domain/calendar';
import { getPastFiveYears, isInPeriod } from '../../../domain/housing/periods';
import { createLotRecordsResource } from '../place-resources';

/** One date per eviction, newest first. */
export interface EvictionHistory {
  /** In the past five years. */
  recentDates: CalendarDate[];
  olderDates: CalendarDate[];
}

export function createCourtSummaryResource(bbl: Bbl) {
  return createLotRecordsResource('court-summary', bbl, ({ portal, today }) =>
    fetchCourtSummary(portal, bbl, getPastFiveYears(today)),
  );
}

export function createEvictionsResource(bbl: Bbl) {
  return createLotRecordsResource('evictions', bbl, async ({ portal, today }): Promise<EvictionHistory> => {
    const dates = await fetchEvictionDates(portal, bbl, today);
    const period = getPastFiveYears(today);
    return {
      recentDates: dates.filter((date) => isInPeriod(date, period)),
      olderDates: dates.filter((date) => !isInPeriod(date, period)),
    };
  });
}
