import pLimit from 'p-limit';

import { formatNewCounts, type SavedPlace } from '../../domain/follow/saved-place';
import { formatQuantity } from '../../domain/format';
import { getWhatsNewPath } from '../../domain/links';
import { getPlaceLabel } from '../../domain/place';
import type { FollowServices, LocalNotification } from '../../services/follow-services';
import { clearPendingNotification, listPendingRanges } from '../../storage/new-item-repository';
import { listSavedPlaces } from '../../storage/saved-place-repository';
import { readSettings } from '../../storage/settings-repository';

// One delivery at a time, so that overlapping checks do not both send the same pending items.
const scheduleDelivery = pLimit(1);

/** True when both the app's setting and the system allow notifications. */
export async function canSendNotifications({ database, notifier }: FollowServices): Promise<boolean> {
  const [settings, permission] = await Promise.all([readSettings(database), notifier.getPermission()]);
  return settings.areNotificationsEnabled && permission === 'granted';
}

/** It replaces the place's earlier notification, so it counts all unseen items, as the badge does. */
function createNotification({ placeId, place, newCount, newCountBySource }: SavedPlace): LocalNotification {
  return {
    id: placeId,
    title: `${formatQuantity(newCount, 'new item')} at ${getPlaceLabel(place)}`,
    body: formatNewCounts(newCountBySource),
    path: getWhatsNewPath(placeId),
  };
}

/**
 * Sends one notification for each place with pending items. An item stays pending until the system accepts
 * its notification, so the next check recovers from a crash between the commit and the delivery.
 */
export function deliverPendingNotifications(services: FollowServices): Promise<void> {
  const { database, notifier } = services;
  return scheduleDelivery(async () => {
    const pendingRanges = await listPendingRanges(database);
    if (pendingRanges.length === 0) return;
    const [savedPlaces, isAllowed] = await Promise.all([
      listSavedPlaces(database),
      canSendNotifications(services),
    ]);
    for (const range of pendingRanges) {
      const savedPlace = savedPlaces.find(({ id }) => id === range.savedPlaceId);
      if (isAllowed && savedPlace?.isNotificationEnabled && savedPlace.newCount > 0) {
        await notifier.showNotification(createNotification(savedPlace));
      }
      await clearPendingNotification(database, range);
    }
  });
}

/** Removes the place's notification from the system's list. It never rejects. */
export async function dismissPlaceNotification({ notifier }: FollowServices, placeId: string): Promise<void> {
  await scheduleDelivery(() => notifier.dismissNotification(placeId)).catch(() => undefined);
}
