import pLimit from 'p-limit';

import { sortByNewCount, type SavedPlace } from '../../domain/follow/saved-place';
import { getPlacePath, getWhatsNewPath, toDeepLink } from '../../domain/links';
import { describePlace, getPlaceLabel } from '../../domain/place';
import type { WidgetRow } from '../../domain/follow/widget-row';
import type { FollowServices, QuickAction, SearchIndexEntry } from '../../services/follow-services';
import type { Database } from '../../storage/database';
import { listSavedPlaces } from '../../storage/saved-place-repository';

const WIDGET_ROW_COUNT = 3;
/** The system's menu holds four actions, and Search is one of them. */
const PLACE_ACTION_COUNT = 3;
const SEARCH_ACTION: QuickAction = { kind: 'search', title: 'Look up an address', path: '/' };

const changeListeners = new Set<() => void>();
// One update at a time, so that an older list never overwrites a newer one.
const scheduleUpdate = pLimit(1);

/** Calls `listener` after saved places or their items change. Returns the function that unsubscribes it. */
export function subscribeToSavedPlaces(listener: () => void): () => void {
  changeListeners.add(listener);
  return () => changeListeners.delete(listener);
}

export async function loadWidgetRows(database: Database): Promise<WidgetRow[]> {
  const savedPlaces = sortByNewCount(await listSavedPlaces(database));
  return savedPlaces.slice(0, WIDGET_ROW_COUNT).map(({ place, placeId, newCount }) => ({
    label: getPlaceLabel(place),
    newCount,
    url: toDeepLink(newCount > 0 ? getWhatsNewPath(placeId) : getPlacePath(place)),
  }));
}

function toSearchIndexEntry({ place }: SavedPlace): SearchIndexEntry {
  return {
    url: toDeepLink(getPlacePath(place)),
    title: getPlaceLabel(place),
    subtitle: describePlace(place),
  };
}

function toQuickAction({ place }: SavedPlace): QuickAction {
  return { kind: 'place', title: getPlaceLabel(place), path: getPlacePath(place) };
}

/** Updates the screens and the widget. It never rejects: the change is already stored, and the next call retries. */
export async function publishNewCounts({ database, updateWidget }: FollowServices): Promise<void> {
  changeListeners.forEach((listener) => listener());
  await scheduleUpdate(async () => updateWidget(await loadWidgetRows(database))).catch(() => undefined);
}

/** Also updates system search and the quick actions, so it is for the foreground only. It never rejects. */
export async function publishSavedPlaces(services: FollowServices): Promise<void> {
  await publishNewCounts(services);
  await scheduleUpdate(async () => {
    const savedPlaces = await listSavedPlaces(services.database);
    await Promise.allSettled([
      services.replaceSearchIndex(savedPlaces.map(toSearchIndexEntry)),
      services.replaceQuickActions([
        SEARCH_ACTION,
        ...savedPlaces.slice(0, PLACE_ACTION_COUNT).map(toQuickAction),
      ]),
    ]);
  }).catch(() => undefined);
}
