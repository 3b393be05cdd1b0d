import type { AreaComparison, Metric, StandoutTemplate } from '../../src/domain/report/metric';

interface MetricOptions extends Partial<Pick<Metric, 'key' | 'value' | 'direction' | 'isHazard'>> {
  percentile: number;
  percentAtOrBelow?: number;
  percentAboveZero?: number;
  area?: Partial<AreaComparison>;
  template?: Partial<StandoutTemplate>;
}

/** Creates a ranked metric that can become a standout. */
export function createMetric(options: MetricOptions): Metric {
  const {
    key = 'serviceRequests',
    value = 10,
    direction = 'higherWorse',
    isHazard = false,
    percentile,
  } = options;
  const { percentAtOrBelow = percentile, percentAboveZero = 60, area, template } = options;
  return {
    key,
    label: key,
    value,
    valueText: String(value),
    detail: null,
    direction,
    isHazard,
    rank: {
      status: 'ranked',
      percentile,
      percentAtOrBelow,
      percentAboveZero,
      comparisonSet: 'NYC buildings',
      sentence: `Higher than ${percentile}% of NYC buildings`,
      areaComparison: area
        ? { ratio: 1, expectedCount: 30, areaRecordCount: 500, rateName: 'the rate in 11226', ...area }
        : null,
    },
    standout: {
      topic: key,
      rule: 'count',
      headline: `${value} records`,
      badgeText: String(value),
      canBeFavorable: true,
      ...template,
    },
    explanation: { period: 'Past year', method: 'Counted', sources: [] },
    link: null,
  };
}
