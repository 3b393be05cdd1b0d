import { fetchRestaurantDetails } from '../../api/datasets/restaurant-inspections';
import type { RestaurantDetails } from '../../domain/restaurants/restaurant-inspection';
import type { Resource } from '../resources/resource';

/** The data is null when the city lists no such restaurant. */
export function createRestaurantResource(id: string): Resource<RestaurantDetails | null> {
  return {
    key: `restaurant:${id}`,
    version: 1,
    scope: 'place',
    fetch: ({ portal }) => fetchRestaurantDetails(portal, id),
  };
}
