import { descending, max, sum } from 'd3-array';

import type { CalendarDate } from '../calendar';
import { deduplicateBy } from '../collections';

/** An owner's yearly report for one building. */
export interface BedbugFiling {
  buildingId: string | null;
  filedOn: CalendarDate | null;
  periodEndDate: CalendarDate;
  unitCount: number | null;
  infestedUnitCount: number | null;
}

export interface BedbugFilingSummary {
  periodEndDate: CalendarDate;
  /** Null when a filing states no count, or more infested homes than homes. */
  infestedUnitCount: number | null;
}

function hasValidCount({ infestedUnitCount, unitCount }: BedbugFiling): boolean {
  return infestedUnitCount !== null && infestedUnitCount >= 0 && infestedUnitCount <= (unitCount ?? Infinity);
}

/** Sums the newest period over the lot's buildings. A building's later filing replaces its earlier one. */
export function summarizeBedbugFilings(filings: readonly BedbugFiling[]): BedbugFilingSummary | null {
  const periodEndDate = max(filings, (filing) => filing.periodEndDate);
  if (periodEndDate === undefined) return null;
  const periodFilings = filings
    .filter((filing) => filing.periodEndDate === periodEndDate)
    .sort((first, second) => descending(first.filedOn ?? '', second.filedOn ?? ''));
  const latestFilings = deduplicateBy(periodFilings, (filing) => filing.buildingId);
  return {
    periodEndDate,
    infestedUnitCount: latestFilings.every(hasValidCount)
      ? sum(latestFilings, (filing) => filing.infestedUnitCount)
      : null,
  };
}
