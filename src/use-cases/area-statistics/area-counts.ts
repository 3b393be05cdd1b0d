import { range } from 'd3-array';

import { findZipArea } from '../../domain/geo/areas';
import {
  getCountColumn,
  getPointCoordinates,
  getPointZip,
  type CityPoints,
} from '../../domain/geo/city-points';
import { mapInSlices, yieldToEventLoop } from '../../domain/collections';
import type { AreaShape } from '../../domain/maps/geometry';
import { locateItems } from './boundaries';

/** Keyed by area id. An area without records is absent. */
export type AreaCounts = Record<string, number>;

/** Returns the ZIP area that a postal ZIP code is merged into, or null. */
export function toZipAreaId(postalZip: string | null): string | null {
  return findZipArea(postalZip)?.zip ?? null;
}

/** `counts` is parallel to `areaIds`. A count without an area is dropped. */
export async function sumByArea(
  areaIds: readonly (string | null)[],
  counts: readonly number[],
): Promise<AreaCounts> {
  await yieldToEventLoop();
  const totals: AreaCounts = {};
  areaIds.forEach((areaId, index) => {
    const count = counts[index];
    if (areaId !== null && count) totals[areaId] = (totals[areaId] ?? 0) + count;
  });
  return totals;
}

export function sumPointsByArea<CountName extends string>(
  points: CityPoints<CountName>,
  areaIds: readonly (string | null)[],
  countName: NoInfer<CountName>,
): Promise<AreaCounts> {
  return sumByArea(areaIds, getCountColumn(points, countName));
}

/** Returns each point's ZIP area by its postal ZIP code, which needs no boundaries. */
export function listPointZipAreas(points: CityPoints<string>): Promise<(string | null)[]> {
  return mapInSlices(range(points.zips.length), (index) => toZipAreaId(getPointZip(points, index)));
}

/** Returns each point's area: its entry of `knownAreaIds` or, without one, the area at its position. */
export async function locatePoints(
  points: CityPoints<string>,
  shapes: readonly AreaShape[],
  knownAreaIds: readonly (string | null)[] = [],
): Promise<(string | null)[]> {
  await yieldToEventLoop();
  const areaIds = points.lats.map((_, index) => knownAreaIds[index] ?? null);
  const unknownIndexes = range(areaIds.length).filter((index) => areaIds[index] === null);
  const locatedIds = await locateItems(shapes, unknownIndexes, (index) => getPointCoordinates(points, index));
  unknownIndexes.forEach((pointIndex, index) => (areaIds[pointIndex] = locatedIds[index] ?? null));
  return areaIds;
}
