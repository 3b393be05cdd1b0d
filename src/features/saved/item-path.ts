import type { NewItem } from '../../domain/follow/new-item';
import { getRecordsPath } from '../../domain/links';
import type { Place } from '../../domain/place';

/** Returns the path of the record list that shows `item`. A request on a street or in a park has no lot, and no list. */
export function getItemListPath(place: Place, { bbl, source, violationClass }: NewItem): string | null {
  const building = place.kind === 'building' ? place : bbl && { bbl, bin: null };
  if (building === null) return null;
  if (source === 'serviceRequests') return getRecordsPath(building, 'service-requests');
  // The violation list shows class I only under its own filter.
  return getRecordsPath(building, 'violations', { class: violationClass === 'I' ? 'I' : null });
}
