import { formatQuantity } from '../format';
import { formatLotLabel } from '../lot';
import type { Place } from '../place';

export const MAX_SAVED_PLACE_COUNT = 100;

/** The datasets that an update check reads. */
export const FOLLOWED_SOURCES = ['violations', 'serviceRequests'] as const;
export type FollowedSource = (typeof FOLLOWED_SOURCES)[number];

export interface SavedPlace {
  /** Identifies one starring. A place that is unstarred and starred again has a new `id`. */
  id: number;
  placeId: string;
  place: Place;
  /** The user's choice for this place. Delivery also needs the app's setting and the system's permission. */
  isNotificationEnabled: boolean;
  /** The older of the datasets' last successful checks. Null until both have succeeded once. */
  lastCheckedAt: number | null;
  /** When the user starred the place or last marked its items as seen. */
  lastSeenAt: number;
  newCount: number;
  newCountBySource: Record<FollowedSource, number>;
}

/** True for a building that is labeled by its lot number, as before its address has loaded. */
export function isAddressUnknown(place: Place): boolean {
  return place.kind === 'building' && place.label === formatLotLabel(place.bbl, null);
}

/** Returns "2 violations, 1 service request", or an empty string without new items. */
export function formatNewCounts({ violations, serviceRequests }: SavedPlace['newCountBySource']): string {
  return [
    violations > 0 && formatQuantity(violations, 'violation'),
    serviceRequests > 0 && formatQuantity(serviceRequests, 'service request'),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Puts the highest new count first. Places with equal counts keep their order. */
export function sortByNewCount(savedPlaces: readonly SavedPlace[]): SavedPlace[] {
  return [...savedPlaces].sort((first, second) => second.newCount - first.newCount);
}
