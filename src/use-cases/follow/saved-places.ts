import { max } from 'd3-array';

import type { NewItem } from '../../domain/follow/new-item';
import { isAddressUnknown, type SavedPlace } from '../../domain/follow/saved-place';
import type { Place } from '../../domain/place';
import type { FollowServices } from '../../services/follow-services';
import { deleteSeenItems } from '../../storage/new-item-repository';
import {
  deleteRemovedPlaces,
  deleteSavedPlace,
  insertSavedPlace,
  markPlaceRemoved,
  unmarkPlaceRemoved,
  updateSavedPlace,
  type SaveOutcome,
} from '../../storage/saved-place-repository';
import { saveVisitedBuilding } from '../../storage/visited-building-repository';
import { dismissPlaceNotification } from './notifications';
import { publishNewCounts, publishSavedPlaces } from './publish-changes';

export { listNewItems } from '../../storage/new-item-repository';
export {
  deleteRemovedPlaces,
  listSavedPlaces,
  writePlaceNotification,
} from '../../storage/saved-place-repository';

/** Links from the widget and system search carry only ids, and the report reads the address stored here. */
async function storeAddress({ database, clock }: FollowServices, place: Place): Promise<void> {
  if (place.kind === 'building' && !isAddressUnknown(place))
    await saveVisitedBuilding(database, place, clock.getTime());
}

/** The caller then runs the place's first check, which records the existing ids as known. */
export async function starPlace(services: FollowServices, place: Place): Promise<SaveOutcome> {
  await storeAddress(services, place);
  const outcome = await insertSavedPlace(services.database, place, services.clock.getTime());
  await publishSavedPlaces(services);
  return outcome;
}

/** Gives a saved place the address of `place`. */
export async function updatePlaceAddress(services: FollowServices, place: Place): Promise<void> {
  await storeAddress(services, place);
  await updateSavedPlace(services.database, place);
  await publishSavedPlaces(services);
}

export async function unstarPlace(services: FollowServices, placeId: string): Promise<void> {
  await deleteSavedPlace(services.database, placeId);
  await dismissPlaceNotification(services, placeId);
  await publishSavedPlaces(services);
}

/** Unstars the place in a way that `restorePlace` can undo, until `deleteRemovedPlaces` or the next launch. */
export async function removePlace(services: FollowServices, placeId: string): Promise<void> {
  await markPlaceRemoved(services.database, placeId);
  await dismissPlaceNotification(services, placeId);
  await publishSavedPlaces(services);
}

export async function restorePlace(services: FollowServices, placeId: string): Promise<SaveOutcome> {
  const outcome = await unmarkPlaceRemoved(services.database, placeId);
  await publishSavedPlaces(services);
  return outcome;
}

/** Clears `shownItems`. An item that a check has added since they were read stays new. */
export async function markItemsSeen(
  services: FollowServices,
  { id, placeId }: SavedPlace,
  shownItems: readonly NewItem[],
): Promise<void> {
  const lastItemId = max(shownItems, (item) => item.id) ?? 0;
  await deleteSeenItems(services.database, { savedPlaceId: id, lastItemId }, services.clock.getTime());
  await dismissPlaceNotification(services, placeId);
  await publishNewCounts(services);
}

/** Runs once for each launch with screens. It never rejects. */
export async function synchronizeSavedPlaces(services: FollowServices): Promise<void> {
  // A removed place stays hidden, and the next launch tries again.
  await deleteRemovedPlaces(services.database).catch(() => undefined);
  await publishSavedPlaces(services);
}
