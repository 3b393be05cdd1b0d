import { NEARBY_RADIUS_TEXT, type Coordinates } from '../../../domain/coordinates';
import { formatCount, formatShare } from '../../../domain/format';
import { getRecordsPath } from '../../../domain/links';
import { createFactRow } from '../../../domain/report/fact-row';
import { createMetricRow, NONE_RECORDED, type Metric, type Rank } from '../../../domain/report/metric';
import { SHARE_WORDING } from '../../../domain/report/ranking';
import type { ReportRow } from '../../../domain/report/report-model';
import {
  countGraded,
  countGrades,
  MIN_RANKED_RESTAURANT_COUNT,
  type GradeCounts,
} from '../../../domain/restaurants/restaurant';
import { getAsOf, type ReadResource } from '../../resources/resource';
import type { BuildingContext } from '../building-context';
import { describeRecordsLink } from '../count-metric';
import type { SectionPart } from '../section-parts';
import { readSurroundingsRank, SURROUNDINGS_RANK_METHOD } from '../surroundings-rank';
import { createNearbyRestaurantsResource } from './nearby-resources';

const SUBJECT = { key: 'restaurantAShare', label: 'Restaurants graded A' };

const TOO_FEW_RANK: Rank = {
  status: 'withheld',
  reason: `Not ranked: fewer than ${MIN_RANKED_RESTAURANT_COUNT} graded restaurants`,
};

function createAShareMetric(context: BuildingContext, read: ReadResource, counts: GradeCounts): Metric {
  const gradedCount = countGraded(counts);
  const share = counts.gradeACount / gradedCount;
  const valueText = `${formatCount(counts.gradeACount)} of ${formatCount(gradedCount)}`;
  return {
    ...SUBJECT,
    value: Math.round(share * 100),
    valueText,
    detail: `Within ${NEARBY_RADIUS_TEXT}`,
    direction: 'higherBetter',
    isHazard: false,
    rank:
      gradedCount < MIN_RANKED_RESTAURANT_COUNT
        ? TOO_FEW_RANK
        : readSurroundingsRank(context, read, {
            measure: 'restaurantAShare',
            value: share,
            wording: SHARE_WORDING,
          }),
    standout: {
      topic: 'restaurants',
      rule: 'rate',
      headline: `${valueText} graded restaurants nearby have an A`,
      badgeText: formatShare(share),
      canBeFavorable: true,
    },
    explanation: {
      period: 'Each restaurant’s latest grade',
      method: `The share of A grades among the open restaurants within ${NEARBY_RADIUS_TEXT} whose grade is A, B, C or pending. ${SURROUNDINGS_RANK_METHOD} Only buildings near ${MIN_RANKED_RESTAURANT_COUNT} or more graded restaurants are compared.`,
      sources: ['restaurantInspections'],
    },
    link: { label: 'See the restaurants', href: getRecordsPath(context, 'restaurants') },
  };
}

export function buildRestaurantPart(
  context: BuildingContext,
  read: ReadResource,
  origin: Coordinates,
): SectionPart {
  const restaurants = read(createNearbyRestaurantsResource(origin));
  if (restaurants.status !== 'ready')
    return { status: restaurants.status, key: SUBJECT.key, label: 'Restaurant grades' };

  const restaurantCount = restaurants.data.length;
  const counts = countGrades(restaurants.data.map((restaurant) => restaurant.grade));
  const rows: ReportRow[] = [
    countGraded(counts) > 0
      ? createMetricRow(createAShareMetric(context, read, counts), { kind: 'grades', ...counts })
      : createFactRow(SUBJECT.key, 'Graded restaurants', {
          detail: `Within ${NEARBY_RADIUS_TEXT}`,
          valueText: NONE_RECORDED,
        }),
  ];
  if (restaurantCount > 0) {
    const label = describeRecordsLink(restaurantCount, 'restaurant');
    rows.push({ kind: 'link', key: 'restaurantList', label, href: getRecordsPath(context, 'restaurants') });
  }
  return { status: 'ready', asOf: getAsOf(restaurants, 'restaurantInspections'), rows };
}
