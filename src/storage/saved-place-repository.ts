import { and, count, desc, eq } from 'drizzle-orm/sql';

import {
  FOLLOWED_SOURCES,
  MAX_SAVED_PLACE_COUNT,
  type FollowedSource,
  type SavedPlace,
} from '../domain/follow/saved-place';
import { getPlaceId, type Place } from '../domain/place';
import type { Database, Orm } from './database';
import { checkpoints, newItems, savedPlaces } from './schema';

export type SaveOutcome = 'saved' | 'limitReached';

const IS_VISIBLE = eq(savedPlaces.isRemoved, false);

/** Lists the most recently starred place first. */
export function listSavedPlaces(database: Database): Promise<SavedPlace[]> {
  return database.runTransaction(async (transaction) => {
    const rows = await transaction.select().from(savedPlaces).where(IS_VISIBLE).orderBy(desc(savedPlaces.id));
    const checkpointRows = await transaction.select().from(checkpoints);
    const countRows = await transaction
      .select({ savedPlaceId: newItems.savedPlaceId, source: newItems.source, itemCount: count() })
      .from(newItems)
      .groupBy(newItems.savedPlaceId, newItems.source);

    return rows.map(({ id, placeId, place, isNotificationEnabled, lastSeenAt }) => {
      const checkTimes = checkpointRows.filter((row) => row.savedPlaceId === id).map((row) => row.checkedAt);
      const countItems = (source: FollowedSource) =>
        countRows.find((row) => row.savedPlaceId === id && row.source === source)?.itemCount ?? 0;
      const violations = countItems('violations');
      const serviceRequests = countItems('serviceRequests');
      return {
        id,
        placeId,
        place,
        isNotificationEnabled,
        lastSeenAt,
        lastCheckedAt: checkTimes.length === FOLLOWED_SOURCES.length ? Math.min(...checkTimes) : null,
        newCount: violations + serviceRequests,
        newCountBySource: { violations, serviceRequests },
      };
    });
  });
}

async function listVisiblePlaceIds(transaction: Orm): Promise<string[]> {
  const rows = await transaction.select({ placeId: savedPlaces.placeId }).from(savedPlaces).where(IS_VISIBLE);
  return rows.map((row) => row.placeId);
}

/** A place that is already saved, under any address of its lot, stays as it is. */
export function insertSavedPlace(database: Database, place: Place, starredAt: number): Promise<SaveOutcome> {
  const placeId = getPlaceId(place);
  return database.runTransaction(async (transaction) => {
    const placeIds = await listVisiblePlaceIds(transaction);
    if (placeIds.includes(placeId)) return 'saved';
    if (placeIds.length >= MAX_SAVED_PLACE_COUNT) return 'limitReached';
    // A removed row can still hold this `placeId`.
    await transaction.delete(savedPlaces).where(eq(savedPlaces.placeId, placeId));
    await transaction
      .insert(savedPlaces)
      .values({ placeId, place, isNotificationEnabled: true, lastSeenAt: starredAt, isRemoved: false });
    return 'saved';
  });
}

export async function updateSavedPlace({ orm }: Database, place: Place): Promise<void> {
  await orm
    .update(savedPlaces)
    .set({ place })
    .where(eq(savedPlaces.placeId, getPlaceId(place)));
}

export async function deleteSavedPlace({ orm }: Database, placeId: string): Promise<void> {
  await orm.delete(savedPlaces).where(eq(savedPlaces.placeId, placeId));
}

/** Hides the place, and keeps its items and checkpoints for `unmarkPlaceRemoved`. */
export async function markPlaceRemoved({ orm }: Database, placeId: string): Promise<void> {
  await orm.update(savedPlaces).set({ isRemoved: true }).where(eq(savedPlaces.placeId, placeId));
}

export function unmarkPlaceRemoved(database: Database, placeId: string): Promise<SaveOutcome> {
  return database.runTransaction(async (transaction) => {
    const otherPlaceIds = (await listVisiblePlaceIds(transaction)).filter((id) => id !== placeId);
    if (otherPlaceIds.length >= MAX_SAVED_PLACE_COUNT) return 'limitReached';
    await transaction.update(savedPlaces).set({ isRemoved: false }).where(eq(savedPlaces.placeId, placeId));
    return 'saved';
  });
}

/** Without `placeId`, deletes every place that is marked as removed. */
export async function deleteRemovedPlaces({ orm }: Database, placeId?: string): Promise<void> {
  const isSelected = placeId === undefined ? undefined : eq(savedPlaces.placeId, placeId);
  await orm.delete(savedPlaces).where(and(eq(savedPlaces.isRemoved, true), isSelected));
}

export async function writePlaceNotification(
  { orm }: Database,
  placeId: string,
  isNotificationEnabled: boolean,
): Promise<void> {
  await orm.update(savedPlaces).set({ isNotificationEnabled }).where(eq(savedPlaces.placeId, placeId));
}
