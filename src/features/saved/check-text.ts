import { min } from 'd3-array';

import { MINUTE_MS } from '../../domain/calendar';
import type { SavedPlace } from '../../domain/follow/saved-place';
import { formatDuration } from '../../domain/format';

/** States the oldest check among `savedPlaces`. Null when none has been checked. */
export function formatLastCheck(savedPlaces: readonly SavedPlace[], now: number): string | null {
  const checkedAt = min(savedPlaces, (savedPlace) => savedPlace.lastCheckedAt);
  if (checkedAt === undefined) return null;
  return now - checkedAt < MINUTE_MS
    ? 'Last checked just now'
    : `Last checked ${formatDuration(now - checkedAt)} ago`;
}
