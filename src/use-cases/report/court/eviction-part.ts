import { joinDetails } from '../../../domain/format';
import { getRecordsPath } from '../../../domain/links';
import { createMetricRow } from '../../../domain/report/metric';
import type { ReadResource } from '../../resources/resource';
import type { BuildingContext } from '../building-context';
import { createCountMetric, describeCount, describeRatePerHome } from '../count-metric';
import { readSampleRank, type LotProfile } from '../lot-ranks';
import type { PartContent } from '../section-parts';
import type { EvictionHistory } from './court-resources';

export const EVICTIONS_LABEL = 'Evictions';

const MIN_QUESTION_EVICTION_COUNT = 3;

export function buildEvictionPart(
  { recentDates, olderDates }: EvictionHistory,
  context: BuildingContext,
  profile: LotProfile,
  read: ReadResource,
): PartContent {
  const count = recentDates.length;
  const headline = `${describeCount(count, 'eviction')} in 5 years`;
  const metric = createCountMetric(profile, {
    key: 'evictions',
    label: EVICTIONS_LABEL,
    value: count,
    detail: joinDetails('Carried out, past 5 years', describeRatePerHome(profile, count)),
    rank: readSampleRank(profile, 'evictions', count, read),
    standout: { topic: 'evictions', rule: 'count', headline },
    explanation: {
      period: 'The past 5 years',
      method:
        'Evictions from homes that a city marshal carried out. Eviction cases that ended another way are not in the city’s data. Ranked per home.',
      sources: ['evictions', 'pluto'],
    },
    link:
      count + olderDates.length > 0
        ? { label: 'See the eviction dates', href: getRecordsPath(context, 'evictions') }
        : null,
  });
  const text = 'How long do tenants usually stay, and what happens if the rent is late?';
  return {
    rows: [createMetricRow(metric)],
    questions:
      count >= MIN_QUESTION_EVICTION_COUNT
        ? [{ key: 'evictions', text, finding: headline, priority: 38 }]
        : [],
  };
}
