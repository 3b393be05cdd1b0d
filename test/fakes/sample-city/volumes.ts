export type SampleCityScale = 'small' | 'full';

export interface Volumes {
  lotCount: number;
  /** The blocks of a ZIP area: a fixed number, plus one for each `residentsPerBlock` residents. */
  minBlocksPerZip: number;
  residentsPerBlock: number;
  /** The shares of lots with 0, 1-2, 3-5, 6-19, 20-49 and 50+ homes. */
  sizeClassShares: number[];
  /** Multiplies the violations and requests of the largest featured lot. */
  largestLotMultiplier: number;
  /** Sizes of the two largest portfolios, in lots. */
  largePortfolioLotCounts: [number, number];
  yearlyStreetRequestCount: number;
  /** Yearly court cases and evictions without a BBL. */
  yearlyUnmatchedCaseCount: number;
  yearlyUnmatchedEvictionCount: number;
  yearlyCrashCount: number;
  restaurantCount: number;
  shedCount: number;
  constructionSiteCount: number;
  schoolsPerZip: number;
}

export const VOLUMES: Record<SampleCityScale, Volumes> = {
  small: {
    lotCount: 8000,
    minBlocksPerZip: 3,
    residentsPerBlock: 40_000,
    sizeClassShares: [0.06, 0.34, 0.22, 0.2, 0.1, 0.08],
    largestLotMultiplier: 1,
    largePortfolioLotCounts: [60, 150],
    yearlyStreetRequestCount: 60_000,
    yearlyUnmatchedCaseCount: 5,
    yearlyUnmatchedEvictionCount: 50,
    yearlyCrashCount: 5000,
    restaurantCount: 4000,
    shedCount: 600,
    constructionSiteCount: 1100,
    schoolsPerZip: 5,
  },
  full: {
    lotCount: 860_000,
    minBlocksPerZip: 10,
    residentsPerBlock: 250,
    sizeClassShares: [0.1062, 0.693, 0.1211, 0.0477, 0.0182, 0.0138],
    largestLotMultiplier: 10,
    largePortfolioLotCounts: [1000, 10_000],
    yearlyStreetRequestCount: 1_500_000,
    yearlyUnmatchedCaseCount: 100,
    yearlyUnmatchedEvictionCount: 1000,
    yearlyCrashCount: 85_000,
    restaurantCount: 31_000,
    shedCount: 7000,
    constructionSiteCount: 25_000,
    schoolsPerZip: 10,
  },
};
