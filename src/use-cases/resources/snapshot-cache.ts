import { z } from 'zod';

import { yieldToEventLoop } from '../../domain/collections';
import { DATA_SOURCES, type DataSourceKey } from '../../domain/data-sources';
import { readCachePayload, writeCacheEntry } from '../../storage/cache-repository';
import type { Database } from '../../storage/database';
import type { Resource, Snapshot } from './resource';

/** Entries that are read together are parsed in one task, except those longer than this. */
const MAX_SHARED_TASK_PAYLOAD_LENGTH = 750_000;

const sourceKeySchema = z.custom<DataSourceKey>((key) => typeof key === 'string' && key in DATA_SOURCES);

const payloadSchema = z.object({
  data: z.custom((data) => data !== undefined),
  fetchedAt: z.number(),
  expiresAt: z.number(),
  sources: z.array(z.object({ source: sourceKeySchema, asOf: z.string() })),
  unreadableRowCount: z.number(),
});

/** Returns null for a missing or unreadable entry, which the next fetch replaces. */
export async function readSnapshot<Data>(database: Database, resource: Resource<Data>) {
  try {
    const payload = await readCachePayload(database, resource.key, resource.version);
    if (payload === null) return null;
    if (payload.length > MAX_SHARED_TASK_PAYLOAD_LENGTH) await yieldToEventLoop();
    const snapshot = payloadSchema.parse(JSON.parse(payload));
    // The app wrote `data` after validating it, and `resource.version` identifies its shape.
    return { ...snapshot, data: snapshot.data as Data, isStored: true } satisfies Snapshot<Data>;
  } catch {
    return null;
  }
}

/** A failed write, as on a full disk, leaves the data usable and sets `isStored` to false. */
export async function storeSnapshot<Data>(
  database: Database,
  { key, version, scope }: Resource<Data>,
  snapshot: Omit<Snapshot<Data>, 'isStored'>,
): Promise<Snapshot<Data>> {
  // A baseline can be megabytes long, so serializing it gets a task of its own.
  if (scope === 'baseline') await yieldToEventLoop();
  try {
    await writeCacheEntry(database, {
      key,
      version,
      storedAt: snapshot.fetchedAt,
      payload: JSON.stringify(snapshot),
    });
    return { ...snapshot, isStored: true };
  } catch {
    return { ...snapshot, isStored: false };
  }
}
