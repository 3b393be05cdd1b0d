import { computeDistanceMeters, type Coordinates } from './coordinates';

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
  for (const item of items) {
    if (item.coordinates === null) continue;
    const distanceMeters = computeDistanceMeters(origin, item.coordinates);
    if (distanceMeters >= (nearest[count - 1]?.distanceMeters ?? Infinity)) continue;
    nearest.push({ item, distanceMeters });
    nearest.sort((first, second) => first.distanceMeters - second.distanceMeters).splice(count);
  }
  return nearest.map(({ item, distanceMeters }) => ({ ...item, distanceMeters }));
}
