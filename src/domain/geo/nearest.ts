import { computeDistanceMeters, METERS_PER_DEGREE_LATITUDE, type Coordinates } from '../coordinates';

export type WithDistance<Item> = Item & { distanceMeters: number };

/** Returns the items within `radiusMeters` of `origin`, nearest first. Items without a position are left out. */
export function selectWithinRadius<Item extends { coordinates: Coordinates | null }>(
  items: readonly Item[],
  origin: Coordinates,
  radiusMeters: number,
): WithDistance<Item>[] {
  const matches: WithDistance<Item>[] = [];
  for (const item of items) {
    if (item.coordinates === null) continue;
    const distanceMeters = computeDistanceMeters(origin, item.coordinates);
    if (distanceMeters <= radiusMeters) matches.push({ ...item, distanceMeters });
  }
  return matches.sort((first, second) => first.distanceMeters - second.distanceMeters);
}

/** Returns the `count` items nearest to `origin`, nearest first, without sorting the whole list. */
export function selectNearest<Item extends { coordinates: Coordinates | null }>(
  items: readonly Item[],
  origin: Coordinates,
  count: number,
): WithDistance<Item>[] {
  const nearest: { item: Item; distanceMeters: number }[] = [];
  let limitMeters = Infinity;
  for (const item of items) {
    if (item.coordinates === null) continue;
    // The difference in latitude alone excludes most items, at a fraction of the cost of their distance.
    const northMeters = (item.coordinates.lat - origin.lat) * METERS_PER_DEGREE_LATITUDE;
    if (northMeters >= limitMeters || -northMeters >= limitMeters) continue;
    const distanceMeters = computeDistanceMeters(origin, item.coordinates);
    if (distanceMeters >= limitMeters) continue;
    const index = nearest.findLastIndex((entry) => entry.distanceMeters <= distanceMeters) + 1;
    nearest.splice(index, 0, { item, distanceMeters });
    nearest.splice(count);
    limitMeters = nearest[count - 1]?.distanceMeters ?? Infinity;
  }
  return nearest.map(({ item, distanceMeters }) => ({ ...item, distanceMeters }));
}
