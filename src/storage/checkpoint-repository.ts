import { and, eq, lt, sql } from 'drizzle-orm/sql';

import { toCalendarDate } from '../domain/calendar';
import { splitIntoChunks } from '../domain/collections';
import {
  advanceCheckpoint,
  getPruneDate,
  selectNewRecords,
  type RecordFetch,
} from '../domain/follow/checkpoint';
import type { FollowedRecord } from '../domain/follow/new-item';
import type { FollowedSource } from '../domain/follow/saved-place';
import type { Database, Orm } from './database';
import { checkpoints, knownRecords, newItems, savedPlaces } from './schema';

/** Bounds the parameters of one statement, and the time that building it blocks the JavaScript thread. */
const INSERT_CHUNK_ROW_COUNT = 200;

export interface CheckpointKey {
  savedPlaceId: number;
  source: FollowedSource;
}

function matchKey(table: typeof checkpoints | typeof knownRecords, { savedPlaceId, source }: CheckpointKey) {
  return and(eq(table.savedPlaceId, savedPlaceId), eq(table.source, source));
}

export async function listCheckpoints({ orm }: Database) {
  return orm.select().from(checkpoints);
}

async function readKnownDatesById(transaction: Orm, key: CheckpointKey): Promise<Map<string, string>> {
  const rows = await transaction
    .select({ recordId: knownRecords.recordId, date: knownRecords.date })
    .from(knownRecords)
    .where(matchKey(knownRecords, key));
  return new Map(rows.map(({ recordId, date }) => [recordId, date]));
}

async function upsertKnownRecords(transaction: Orm, key: CheckpointKey, records: readonly FollowedRecord[]) {
  for (const chunk of splitIntoChunks(records, INSERT_CHUNK_ROW_COUNT)) {
    await transaction
      .insert(knownRecords)
      .values(chunk.map(({ recordId, date }) => ({ ...key, recordId, date })))
      .onConflictDoUpdate({
        target: [knownRecords.savedPlaceId, knownRecords.source, knownRecords.recordId],
        set: { date: sql`max(date, excluded.date)` },
      });
  }
}

async function insertNewItems(
  transaction: Orm,
  key: CheckpointKey,
  records: readonly FollowedRecord[],
  foundAt: number,
) {
  const foundOn = toCalendarDate(foundAt);
  for (const chunk of splitIntoChunks(records, INSERT_CHUNK_ROW_COUNT)) {
    const rows = chunk.map(({ recordId, date, summary }) => ({
      ...key,
      recordId,
      date: date < foundOn ? date : foundOn,
      summary,
      isNotificationPending: true,
    }));
    await transaction.insert(newItems).values(rows).onConflictDoNothing();
  }
}

/**
 * Stores the new items, the known ids and the checkpoint of one place and dataset in one transaction.
 * It compares with the state at commit time, so overlapping checks can commit in any order.
 * It does nothing when the place was deleted during the fetch. Returns the number of new records.
 */
export function commitRecordFetch(
  database: Database,
  key: CheckpointKey,
  recordFetch: RecordFetch,
): Promise<number> {
  return database.runTransaction(async (transaction) => {
    const [savedPlace] = await transaction
      .select({ id: savedPlaces.id })
      .from(savedPlaces)
      .where(eq(savedPlaces.id, key.savedPlaceId));
    if (savedPlace === undefined) return 0;

    const [checkpoint = null] = await transaction
      .select()
      .from(checkpoints)
      .where(matchKey(checkpoints, key));
    const knownDatesById = await readKnownDatesById(transaction, key);
    const newRecords = selectNewRecords(checkpoint, recordFetch.records, knownDatesById);
    const changedRecords = recordFetch.records.filter(
      ({ recordId, date }) => knownDatesById.get(recordId) !== date,
    );
    const nextCheckpoint = advanceCheckpoint(checkpoint, recordFetch);

    await insertNewItems(transaction, key, newRecords, recordFetch.startedAt);
    await upsertKnownRecords(transaction, key, changedRecords);
    await transaction
      .delete(knownRecords)
      .where(and(matchKey(knownRecords, key), lt(knownRecords.date, getPruneDate(nextCheckpoint))));
    await transaction
      .insert(checkpoints)
      .values({ ...key, ...nextCheckpoint })
      .onConflictDoUpdate({ target: [checkpoints.savedPlaceId, checkpoints.source], set: nextCheckpoint });
    return newRecords.length;
  });
}
