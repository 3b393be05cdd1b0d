import { fetchRestaurantsByName } from '../../api/datasets/restaurant-inspections';
import type { PortalClient } from '../../api/portal-client';
import { joinDetails } from '../../domain/format';
import { getRestaurantPath } from '../../domain/links';
import { searchByName, toSearchWords } from '../../domain/search/name-match';
import type { SearchHit } from '../../domain/search/search-result';

export async function searchRestaurants(portal: PortalClient, text: string): Promise<SearchHit[]> {
  const words = toSearchWords(text);
  if (words.length === 0) return [];
  const restaurants = await fetchRestaurantsByName(portal, { words, typedText: text });
  return searchByName(restaurants, (restaurant) => restaurant.name, words).map((restaurant) => ({
    kind: 'restaurant',
    title: restaurant.name,
    subtitle: joinDetails(restaurant.address, restaurant.cuisine) || 'Restaurant',
    path: getRestaurantPath(restaurant.id),
    grade: restaurant.grade,
  }));
}
