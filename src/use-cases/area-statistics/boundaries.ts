import { fetchBoundaries } from '../../api/datasets/boundaries';
import { DAY_MS } from '../../domain/calendar';
import { mapInSlices, yieldToEventLoop } from '../../domain/collections';
import type { Coordinates } from '../../domain/coordinates';
import { createAreaLocator } from '../../domain/maps/area-locator';
import type { AreaShape } from '../../domain/maps/geometry';
import type { Geography } from '../../domain/maps/map-layers';
import type { Resource } from '../resources/resource';

export function createBoundariesResource(geography: Geography): Resource<AreaShape[]> {
  return {
    key: `boundaries:${geography}`,
    version: 1,
    scope: 'citywide',
    maxAgeMs: 90 * DAY_MS,
    fetch: ({ portal }) => fetchBoundaries(portal, geography),
  };
}

/** Returns the area id of each item, or null for an item without a position or outside every area. */
export async function locateItems<Item>(
  shapes: readonly AreaShape[],
  items: readonly Item[],
  getCoordinates: (item: Item) => Coordinates | null,
): Promise<(string | null)[]> {
  await yieldToEventLoop();
  const locateArea = createAreaLocator(shapes);
  return mapInSlices(items, (item) => {
    const coordinates = getCoordinates(item);
    return coordinates && locateArea(coordinates);
  });
}
