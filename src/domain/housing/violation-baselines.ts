import baselines from '../../../assets/data/baselines.json';
import type { CalendarDate } from '../calendar';
import type { SizeClass } from '../size-class';

export interface CutoffDistribution {
  lotCount: number;
  /** The fraction of lots whose value is zero. */
  zeroShare: number;
  /** 100 ascending, unrounded values. The percentile of a value is the number of cutoffs strictly below it. */
  cutoffs: readonly number[];
}

export interface MetricDistributions {
  bySizeClass: Record<SizeClass, CutoffDistribution>;
  /** Raw counts over every residential lot, for a building whose unit count is unknown. */
  allBuildings: CutoffDistribution;
}

export interface ViolationTotals {
  lotCount: number;
  unitCount: number;
  openViolations: number;
  openClassCViolations: number;
}

/** Statistics over every residential tax lot in the city. Open violations are classes A, B and C. */
export interface ViolationBaselines {
  asOf: CalendarDate;
  /** `bySizeClass` holds counts per home. */
  openViolations: MetricDistributions;
  /** `bySizeClass` holds counts per home. */
  openClassCViolations: MetricDistributions;
  /** `bySizeClass` holds counts per building, from `startDate` to its own `asOf`. */
  failedRatInspections: MetricDistributions & { startDate: CalendarDate; asOf: CalendarDate };
  totals: {
    city: ViolationTotals;
    /** Keyed by ZIP area id, with the member ZIPs summed. */
    byZip: Record<string, ViolationTotals>;
    byPrecinct: Record<string, ViolationTotals>;
  };
}

export const VIOLATION_BASELINES: ViolationBaselines = baselines;
