import { desc, eq, notInArray } from 'drizzle-orm/sql';

import { getResultId, searchResultSchema, type SearchResult } from '../domain/search/search-result';
import type { Database } from './database';
import { recentSearches } from './schema';

const MAX_RECENT_SEARCH_COUNT = 20;

/** Puts `result` first, and drops its earlier entry and the entries beyond the limit. */
export function saveRecentSearch(database: Database, result: SearchResult): Promise<void> {
  const resultId = getResultId(result);
  return database.runTransaction(async (transaction) => {
    await transaction.delete(recentSearches).where(eq(recentSearches.resultId, resultId));
    await transaction.insert(recentSearches).values({ resultId, result });
    const newestIds = transaction
      .select({ id: recentSearches.id })
      .from(recentSearches)
      .orderBy(desc(recentSearches.id))
      .limit(MAX_RECENT_SEARCH_COUNT);
    await transaction.delete(recentSearches).where(notInArray(recentSearches.id, newestIds));
  });
}

/** Lists the newest search first. */
export async function listRecentSearches({ orm }: Database): Promise<SearchResult[]> {
  const rows = await orm.select().from(recentSearches).orderBy(desc(recentSearches.id));
  return rows.flatMap((row) => searchResultSchema.safeParse(row.result).data ?? []);
}

export async function deleteRecentSearches({ orm }: Database): Promise<void> {
  await orm.delete(recentSearches);
}
