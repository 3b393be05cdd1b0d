import { bisectLeft, bisectRight } from 'd3-array';

import { formatSizeClass, type SizeClass } from '../size-class';
import type { AreaComparison, Rank, Ranking } from './metric';
import type { UnavailableStatus } from './report-model';

/** A size class, or all residential lots for a building whose unit count is unknown. */
export type ComparisonGroup = SizeClass | 'all';

const MIN_SAMPLE_LOT_COUNT = 100;

export interface RankOptions {
  /** The value to rank, in the unit of `sortedValues`. */
  value: number;
  /** Every value of the comparison set, or its 100 cutoffs, in ascending order. */
  sortedValues: readonly number[];
  comparisonSet: string;
  areaComparison?: AreaComparison | null;
  wording?: RankWording;
}

export interface RankWording {
  higher: string;
  lowest: string;
  /** Null where zero is an ordinary value, such as a share or a distance. */
  zero: string | null;
}

export const COUNT_WORDING: RankWording = {
  higher: 'Higher than',
  lowest: 'Among the lowest of',
  zero: 'None',
};
export const SHARE_WORDING: RankWording = { ...COUNT_WORDING, zero: null };

export function describeComparisonGroup(group: ComparisonGroup): string {
  return group === 'all' ? 'all NYC buildings' : `NYC buildings with ${formatSizeClass(group)} homes`;
}

/** Formats a rounded share of a comparison set without claiming that it is none or all of the set. */
export function formatPercentOfSet(percent: number): string {
  if (percent <= 0) return 'under 1%';
  return percent >= 100 ? 'over 99%' : `${percent}%`;
}

export function sortAscending(values: readonly number[]): number[] {
  return Array.from(Float64Array.from(values).sort());
}

export function computeRanking(options: RankOptions): Ranking {
  const { value, sortedValues, comparisonSet, areaComparison = null, wording = COUNT_WORDING } = options;
  if (sortedValues.length === 0) throw new RangeError('sortedValues must not be empty');
  const toPercent = (count: number) => Math.round((count * 100) / sortedValues.length);
  const percentile = toPercent(bisectLeft(sortedValues, value));
  const percentAtOrBelow = toPercent(bisectRight(sortedValues, value));

  function createSentence(): string {
    if (value === 0 && wording.zero !== null) {
      return `${wording.zero}, like ${formatPercentOfSet(percentAtOrBelow)} of ${comparisonSet}`;
    }
    if (percentile === 0) return `${wording.lowest} ${comparisonSet}`;
    return `${wording.higher} ${Math.min(percentile, 99)}% of ${comparisonSet}`;
  }

  return {
    status: 'ranked',
    percentile,
    percentAtOrBelow,
    percentAboveZero: 100 - toPercent(bisectRight(sortedValues, 0)),
    comparisonSet,
    sentence: createSentence(),
    areaComparison,
  };
}

/** Ranks against a comparison sample of lots, unless the sample is too small. */
export function computeSampleRank(options: RankOptions): Rank {
  return options.sortedValues.length < MIN_SAMPLE_LOT_COUNT
    ? { status: 'withheld', reason: 'Not ranked: too few similar buildings to compare' }
    : computeRanking(options);
}

/** Returns the rank of a figure whose baseline has not arrived. */
export function createMissingRank(status: UnavailableStatus): Rank {
  if (status === 'loading') return { status };
  return {
    status: 'failed',
    reason: status === 'offline' ? 'Rank not available offline' : 'Couldn’t load the rank',
  };
}

interface RecordRate {
  recordCount: number;
  /** Homes or residents. */
  denominator: number;
}

/** Returns null when either rate is undefined, or when the area has no record. */
export function compareWithArea(
  place: RecordRate,
  area: RecordRate,
  rateName: string,
): AreaComparison | null {
  if (place.denominator <= 0 || area.denominator <= 0 || area.recordCount <= 0) return null;
  const expectedCount = (area.recordCount / area.denominator) * place.denominator;
  return {
    ratio: place.recordCount / expectedCount,
    expectedCount,
    areaRecordCount: area.recordCount,
    rateName,
  };
}
