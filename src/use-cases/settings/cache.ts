import { deleteCacheEntries } from '../../storage/cache-repository';
import { listRecentSearches } from '../../storage/recent-search-repository';
import { deleteUnstarredBuildings } from '../../storage/visited-building-repository';
import { RESOURCE_QUERY_KEY, type ResourceStore } from '../resources/resource-store';

export { readLatestSourceDates } from '../../storage/cache-repository';

/** Deletes fetched data from storage and memory. Saved places, their known ids and recent searches stay. */
export async function clearCache({ services: { database }, queryClient }: ResourceStore): Promise<void> {
  await queryClient.cancelQueries({ queryKey: [RESOURCE_QUERY_KEY] });
  await deleteCacheEntries(database);
  const recentSearches = await listRecentSearches(database);
  const recentBbls = recentSearches.flatMap((result) => (result.kind === 'building' ? [result.bbl] : []));
  await deleteUnstarredBuildings(database, recentBbls);

  queryClient.removeQueries({ type: 'inactive' });
  // Mounted screens, such as the map, load again. The command does not wait for those requests.
  void queryClient.resetQueries({ queryKey: [RESOURCE_QUERY_KEY] });
  void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== RESOURCE_QUERY_KEY });
}
