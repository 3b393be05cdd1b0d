import { and, desc, eq, lte, max } from 'drizzle-orm/sql';

import type { NewItem } from '../domain/follow/new-item';
import type { Database } from './database';
import { newItems, savedPlaces } from './schema';

/** The items of one saved place up to `lastItemId`. An item that a check adds meanwhile is outside the range. */
export interface ItemRange {
  savedPlaceId: number;
  lastItemId: number;
}

function matchRange({ savedPlaceId, lastItemId }: ItemRange) {
  return and(eq(newItems.savedPlaceId, savedPlaceId), lte(newItems.id, lastItemId));
}

/** Lists the latest date first. */
export async function listNewItems({ orm }: Database, savedPlaceId: number): Promise<NewItem[]> {
  const rows = await orm
    .select()
    .from(newItems)
    .where(eq(newItems.savedPlaceId, savedPlaceId))
    .orderBy(desc(newItems.date), desc(newItems.id));
  return rows.map(({ id, source, recordId, date, summary }) => ({ id, source, recordId, date, ...summary }));
}

export function deleteSeenItems(database: Database, range: ItemRange, lastSeenAt: number): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.delete(newItems).where(matchRange(range));
    await transaction.update(savedPlaces).set({ lastSeenAt }).where(eq(savedPlaces.id, range.savedPlaceId));
  });
}

/** Returns one range for each place that has items without a notification. */
export function listPendingRanges({ orm }: Database): Promise<ItemRange[]> {
  return orm
    .select({ savedPlaceId: newItems.savedPlaceId, lastItemId: max(newItems.id).mapWith(Number) })
    .from(newItems)
    .where(eq(newItems.isNotificationPending, true))
    .groupBy(newItems.savedPlaceId);
}

export async function clearPendingNotification({ orm }: Database, range: ItemRange): Promise<void> {
  await orm.update(newItems).set({ isNotificationPending: false }).where(matchRange(range));
}
