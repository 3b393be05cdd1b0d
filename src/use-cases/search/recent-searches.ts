import type { SearchResult } from '../../domain/search/search-result';
import type { DataServices } from '../../services/data-services';
import type { Database } from '../../storage/database';
import { deleteRecentSearches, saveRecentSearch } from '../../storage/recent-search-repository';
import { deleteUnstarredBuildings, saveVisitedBuilding } from '../../storage/visited-building-repository';

/** Stores what the next screen and the recents list need. It never rejects: a full disk must not block a result. */
export async function recordOpenedResult(
  { database, clock }: Pick<DataServices, 'database' | 'clock'>,
  result: SearchResult,
  isSearch: boolean,
): Promise<void> {
  await Promise.allSettled([
    result.kind === 'building' && saveVisitedBuilding(database, result, clock.getTime()),
    isSearch && saveRecentSearch(database, result),
  ]);
}

/** Also deletes the visited buildings, which an offline search would otherwise list. */
export async function clearRecentSearches(database: Database): Promise<void> {
  await deleteRecentSearches(database);
  await deleteUnstarredBuildings(database);
}

export { listRecentSearches } from '../../storage/recent-search-repository';
export { listVisitedBuildings } from '../../storage/visited-building-repository';
