import { formatCount, formatQuantity, formatRate } from '../../domain/format';
import { formatRecordCount, type Metric, type StandoutTemplate } from '../../domain/report/metric';
import type { LotProfile } from './lot-ranks';

interface CountMetricOptions extends Pick<
  Metric,
  'key' | 'label' | 'value' | 'rank' | 'explanation' | 'link'
> {
  /** An empty text is no detail. */
  detail: string;
  isHazard?: boolean;
  standout: Pick<StandoutTemplate, 'topic' | 'rule' | 'headline'>;
}

/** Creates the metric of a lot's record count, of which more is worse. */
export function createCountMetric(profile: LotProfile, options: CountMetricOptions): Metric {
  const { value, detail, isHazard = false, standout } = options;
  return {
    ...options,
    valueText: formatRecordCount(value),
    detail: detail || null,
    direction: 'higherWorse',
    isHazard,
    standout: {
      ...standout,
      badgeText: formatCount(value),
      canBeFavorable: profile.status === 'ready' && !profile.hasCoverageGap,
    },
  };
}

/** Returns "3.2 per home", or says that the raw count is compared instead. */
export function describeRatePerHome(profile: LotProfile, count: number): string | null {
  if (profile.status !== 'ready' || count === 0) return null;
  if (profile.unitCount === null) return 'Compared by count, not per home';
  return profile.unitCount === 1 ? null : `${formatRate(count / profile.unitCount)} per home`;
}

/** Returns "No evictions", "1 eviction" or "2 evictions", to start a sentence. */
export function describeCount(count: number, singular: string, plural = `${singular}s`): string {
  return count === 0 ? `No ${plural}` : formatQuantity(count, singular, plural);
}

/** Returns "See the case" or "See all 7 cases". */
export function describeRecordsLink(count: number, singular: string): string {
  return count === 1 ? `See the ${singular}` : `See all ${formatQuantity(count, singular)}`;
}
