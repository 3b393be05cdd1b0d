import type { DataSourceKey } from '../data-sources';
import { formatCount } from '../format';
import type { ReportLink, ReportRow, RowVisual } from './report-model';

/** A figure against the rate of the surrounding ZIP area, or of the city in a ZIP report. */
export interface AreaComparison {
  /** The place's rate ÷ the area's rate. */
  ratio: number;
  /** The record count that the area's rate predicts for this place. */
  expectedCount: number;
  areaRecordCount: number;
  /** Completes "4.3× …", such as "the rate per home in 11226". */
  rateName: string;
}

export interface Ranking {
  status: 'ranked';
  /** The share of the comparison set with a lower value, from 0 to 100. */
  percentile: number;
  percentAtOrBelow: number;
  /** The share of the comparison set with a value above zero. */
  percentAboveZero: number;
  /** "NYC buildings with 6–19 homes" */
  comparisonSet: string;
  /** "Higher than 85% of NYC buildings with 6–19 homes" */
  sentence: string;
  areaComparison: AreaComparison | null;
}

export type Rank =
  | Ranking
  | { status: 'loading' }
  /** The baseline could not be loaded. A retry can rank the figure. */
  | { status: 'failed'; reason: string }
  /** A rule gives the figure no rank. */
  | { status: 'withheld'; reason: string };

export interface StandoutTemplate {
  /** At most one standout is shown per topic. */
  topic: string;
  /** "count" needs a value of 3 to be high. "finding" qualifies at 1 when it is rare. */
  rule: 'count' | 'rate' | 'finding';
  /** States the raw figure, such as "41 service requests in the past year". */
  headline: string;
  /** The raw figure in a few characters. */
  badgeText: string;
  /** False where few records prove nothing, as in public housing. */
  canBeFavorable: boolean;
}

export interface Metric {
  key: string;
  label: string;
  /** The raw figure. */
  value: number;
  /** "38", "18 of 22", "Outside" or `NONE_RECORDED`. */
  valueText: string;
  /** "3.2 per home" */
  detail: string | null;
  direction: 'higherWorse' | 'higherBetter';
  /** True for class C violations only. */
  isHazard: boolean;
  rank: Rank;
  standout: StandoutTemplate | null;
  explanation: { period: string; method: string; sources: DataSourceKey[] };
  /** The records or the screen behind the figure. */
  link: ReportLink | null;
}

export const NONE_RECORDED = 'None recorded';

/** Returns the `valueText` of a record count. */
export function formatRecordCount(count: number): string {
  return count === 0 ? NONE_RECORDED : formatCount(count);
}

export function hasRecords({ valueText }: Metric): boolean {
  return valueText !== NONE_RECORDED;
}

export function createMetricRow(metric: Metric, visual: RowVisual | null = null): ReportRow {
  return { kind: 'metric', key: metric.key, metric, visual };
}

/** Returns the rank's sentence or the reason that there is none, and null while it loads. */
export function describeRank(rank: Rank): string | null {
  if (rank.status === 'loading') return null;
  return rank.status === 'ranked' ? rank.sentence : rank.reason;
}
