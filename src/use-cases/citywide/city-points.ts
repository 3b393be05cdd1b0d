import { fetchCrashPoints, type CrashCountName } from '../../api/datasets/crashes';
import { fetchPermitPoints } from '../../api/datasets/permits';
import { fetchRestaurantPoints } from '../../api/datasets/restaurant-inspections';
import type { CityPoints } from '../../domain/geo/city-points';
import type { PermitKind } from '../../domain/surroundings/permit';
import type { DateRange } from '../../domain/reporting-period';
import type { GradeCountName } from '../../domain/restaurants/restaurant';
import type { Resource } from '../resources/resource';
import { CRASH_PERIOD_RESOURCE } from './crash-period';

// These are the largest downloads. Load them inside another resource's `fetch`, and show only the reduction.

/** Crashes by position. Many have a position and no ZIP code. */
export const CRASH_POINTS_RESOURCE: Resource<CityPoints<CrashCountName> & { period: DateRange }> = {
  key: 'crash-points',
  version: 1,
  scope: 'baseline',
  async fetch({ portal, load }) {
    const period = await load(CRASH_PERIOD_RESOURCE);
    return { ...(await fetchCrashPoints(portal, period)), period };
  },
};

/** One point per graded restaurant. */
export const RESTAURANT_POINTS_RESOURCE: Resource<CityPoints<GradeCountName>> = {
  key: 'restaurant-points',
  version: 1,
  scope: 'baseline',
  fetch: ({ portal }) => fetchRestaurantPoints(portal),
};

/** One point per building with an active permit of `kind`. */
export function createPermitPointsResource(kind: PermitKind): Resource<CityPoints<'buildingCount'>> {
  return {
    key: `permit-points:${kind}`,
    version: 1,
    scope: 'baseline',
    fetch: ({ portal, today }) => fetchPermitPoints(portal, kind, today),
  };
}
