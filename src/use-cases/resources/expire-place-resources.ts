import type { DataSourceKey } from '../../domain/data-sources';
import type { Place } from '../../domain/place';
import { expireCacheEntries } from '../../storage/cache-repository';
import type { Database } from '../../storage/database';
import type { Snapshot } from './resource';
import { RESOURCE_QUERY_KEY, type ResourceStore } from './resource-store';

// The background task has no store of its own, but can run in the process of one.
const registeredStores = new Set<ResourceStore>();

/** Lets `expirePlaceResources` reach the copies in the memory of `store`. Returns the function that undoes it. */
export function registerResourceStore(store: ResourceStore): () => void {
  registeredStores.add(store);
  return () => registeredStores.delete(store);
}

/**
 * Makes the next read fetch each resource that has the BBL or ZIP code of `place` in its key and data from `source`.
 * The old copy stays for offline use. It never rejects: an entry that cannot be updated expires within a day.
 */
export async function expirePlaceResources(
  database: Database,
  place: Place,
  source: DataSourceKey,
): Promise<void> {
  const keySegment = place.kind === 'building' ? place.bbl : place.zip;
  await expireCacheEntries(database, keySegment, source).catch(() => undefined);
  for (const { queryClient } of registeredStores) {
    void queryClient.invalidateQueries({
      queryKey: [RESOURCE_QUERY_KEY, 'place'],
      predicate({ queryKey }) {
        const sources = queryClient.getQueryData<Snapshot<unknown>>(queryKey)?.sources ?? [];
        return (
          String(queryKey.at(-1)).split(':').includes(keySegment) &&
          sources.some((entry) => entry.source === source)
        );
      },
    });
  }
}
