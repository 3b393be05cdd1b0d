import { formatCount, formatQuantity, formatRate } from '../format';
import { MIN_RANKED_RESTAURANT_COUNT } from '../restaurants/restaurant';

/** An area's `count` of records among its `denominator` of homes, residents, restaurants, students or lots. */
export interface AreaFigure {
  count: number;
  denominator: number;
  /** `count ÷ denominator`, or null when the denominator is zero. */
  ratio: number | null;
}

/** How one kind of ratio is written, and the smallest denominator that is ranked. */
export interface Measure {
  formatRatio(ratio: number): string;
  /** Follows a formatted ratio, such as "per home". Empty for a share. */
  unitText: string;
  denominatorName: string;
  minDenominator: number;
}

export function createFigure(count: number, denominator: number): AreaFigure {
  return { count, denominator, ratio: denominator > 0 ? count / denominator : null };
}

/** Keeps `share` exact, so that equal shares tie. */
export function createShareFigure(share: number, denominator: number): AreaFigure {
  return { count: Math.round(share * denominator), denominator, ratio: denominator > 0 ? share : null };
}

/** Keeps trailing zeros, so that a column aligns. A value above zero never reads as zero. */
function formatFixed(value: number, digitCount: number): string {
  return value > 0 && value < 10 ** -digitCount ? formatRate(value) : value.toFixed(digitCount);
}

function formatPerThousand(ratio: number): string {
  const rate = ratio * 1000;
  return rate >= 99.95 ? formatCount(rate) : formatFixed(rate, 1);
}

function createShareMeasure(denominatorName: string, minDenominator: number): Measure {
  const formatRatio = (share: number) =>
    share === 0 || share === 1 ? `${share * 100}%` : `${formatFixed(Math.min(share * 100, 99.9), 1)}%`;
  return { formatRatio, unitText: '', denominatorName, minDenominator };
}

const HOMES = { denominatorName: 'home', minDenominator: 500 };
const RESIDENTS = { denominatorName: 'resident', minDenominator: 1_000 };

export const MEASURES = {
  perHome: { ...HOMES, unitText: 'per home', formatRatio: (ratio) => formatFixed(ratio, 2) },
  perThousandHomes: { ...HOMES, unitText: 'per 1,000 homes', formatRatio: formatPerThousand },
  perThousandResidents: { ...RESIDENTS, unitText: 'per 1,000 residents', formatRatio: formatPerThousand },
  perHundredThousandResidents: {
    ...RESIDENTS,
    unitText: 'per 100,000 residents',
    formatRatio: (ratio) => formatPerThousand(ratio * 100),
  },
  restaurantShare: createShareMeasure('graded restaurant', MIN_RANKED_RESTAURANT_COUNT),
  testShare: createShareMeasure('state test result', 100),
  graduateShare: createShareMeasure('high school senior', 30),
  // The flood maps cover every lot, so a share of a few lots is exact, not a sample.
  lotShare: createShareMeasure('lot', 10),
} satisfies Record<string, Measure>;

/** Returns why `figure` has no rank, or null when it has one. */
export function findUnrankedReason({ denominator }: AreaFigure, measure: Measure): string | null {
  if (denominator >= measure.minDenominator) return null;
  return denominator === 0
    ? `Not ranked: no ${measure.denominatorName}s`
    : `Not ranked: only ${formatQuantity(denominator, measure.denominatorName)}`;
}
