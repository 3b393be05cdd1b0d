import { forEachInSlices, yieldToEventLoop } from '../collections';
import { computeBoundingBox, computeDistanceMeters, type Coordinates } from '../coordinates';
import { createGridIndex } from './grid-index';

/** Records at one position. `coordinates` is null when the city's position is missing or impossible. */
export interface CityPoint<CountName extends string> {
  coordinates: Coordinates | null;
  /** The postal ZIP code. Map it with `findZipArea`. */
  zip: string | null;
  counts: Record<CountName, number>;
}

/** Points as parallel arrays of integers, which serialize and parse several times faster than objects. */
export interface CityPoints<CountName extends string> {
  countNames: readonly CountName[];
  /** Ten-millionths of a degree (about 1 cm), or 0 without a position. */
  lats: number[];
  lons: number[];
  /** 0 without a ZIP code. */
  zips: number[];
  /** One array for each of `countNames`. */
  countColumns: number[][];
}

const UNITS_PER_DEGREE = 10_000_000;
/** About 200 m. */
const INDEX_CELL_DEGREES = 0.002;

export function createCityPoints<CountName extends string>(
  countNames: readonly CountName[],
): CityPoints<CountName> {
  return { countNames, lats: [], lons: [], zips: [], countColumns: countNames.map(() => []) };
}

export function appendCityPoint<CountName extends string>(
  points: CityPoints<CountName>,
  { coordinates, zip, counts }: CityPoint<CountName>,
): void {
  points.lats.push(Math.round((coordinates?.lat ?? 0) * UNITS_PER_DEGREE));
  points.lons.push(Math.round((coordinates?.lon ?? 0) * UNITS_PER_DEGREE));
  points.zips.push(Number(zip) || 0);
  let columnIndex = 0;
  for (const name of points.countNames) points.countColumns[columnIndex++]?.push(counts[name]);
}

export async function packCityPoints<CountName extends string>(
  countNames: readonly CountName[],
  points: readonly CityPoint<CountName>[],
): Promise<CityPoints<CountName>> {
  const packedPoints = createCityPoints(countNames);
  await forEachInSlices(points, (point) => appendCityPoint(packedPoints, point));
  return packedPoints;
}

export function getPointCoordinates(points: CityPoints<string>, index: number): Coordinates | null {
  const lat = points.lats[index];
  const lon = points.lons[index];
  return lat && lon ? { lat: lat / UNITS_PER_DEGREE, lon: lon / UNITS_PER_DEGREE } : null;
}

export function getPointZip(points: CityPoints<string>, index: number): string | null {
  return points.zips[index] ? String(points.zips[index]) : null;
}

/** Returns the count named `countName` of every point, by point index. */
export function getCountColumn<CountName extends string>(
  points: CityPoints<CountName>,
  countName: NoInfer<CountName>,
): number[] {
  return points.countColumns[points.countNames.indexOf(countName)] ?? [];
}

/** Returns, for each of `centers`, the indexes of the points within `radiusMeters` of it. */
export async function findPointsAround(
  points: CityPoints<string>,
  centers: readonly Coordinates[],
  radiusMeters: number,
): Promise<number[][]> {
  // The caller's task has just parsed or serialized the points.
  await yieldToEventLoop();
  const searches = centers.map((center) => ({
    center,
    bounds: computeBoundingBox(center, radiusMeters),
    pointIndexes: new Array<number>(),
  }));
  // There are up to a hundred times more points than centers, so the index holds the centers.
  const findSearches = createGridIndex(searches, INDEX_CELL_DEGREES);
  await forEachInSlices(points.lats, (_, index) => {
    const coordinates = getPointCoordinates(points, index);
    const candidates = coordinates && findSearches(coordinates.lat, coordinates.lon);
    if (!candidates) return;
    for (const { center, pointIndexes } of candidates) {
      if (computeDistanceMeters(center, coordinates) <= radiusMeters) pointIndexes.push(index);
    }
  });
  return searches.map((search) => search.pointIndexes);
}
