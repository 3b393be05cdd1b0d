import { fetchNearbyPermitSites } from '../../../api/datasets/permits';
import { fetchRestaurantsInBox } from '../../../api/datasets/restaurant-inspections';
import { computeBoundingBox, NEARBY_RADIUS_METERS, type Coordinates } from '../../../domain/coordinates';
import { selectWithinRadius, type WithDistance } from '../../../domain/geo/nearest';
import type { PermitKind, PermitSite } from '../../../domain/surroundings/permit';
import type { Restaurant } from '../../../domain/restaurants/restaurant';
import type { Resource } from '../../resources/resource';
import { createPointResource } from '../place-resources';

/** The restaurants within 250 m, nearest first, with or without a grade. */
export function createNearbyRestaurantsResource(origin: Coordinates): Resource<WithDistance<Restaurant>[]> {
  return createPointResource('nearby-restaurants', origin, async ({ portal }) => {
    const restaurants = await fetchRestaurantsInBox(portal, computeBoundingBox(origin, NEARBY_RADIUS_METERS));
    return selectWithinRadius(restaurants, origin, NEARBY_RADIUS_METERS);
  });
}

/** The buildings within 250 m that have an active permit, nearest first. */
export function createNearbyPermitsResource(
  origin: Coordinates,
): Resource<Record<PermitKind, WithDistance<PermitSite>[]>> {
  return createPointResource('nearby-permits', origin, ({ portal, today }) =>
    fetchNearbyPermitSites(portal, origin, today),
  );
}
