import KDBush from 'kdbush';

import { mapInChunks, yieldToEventLoop } from './collections';
import { computeBoundingBox, computeDistanceMeters, type Coordinates } from './coordinates';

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
const PACK_CHUNK_POINT_COUNT = 4_000;
/** Building one spatial index is a single task, so a long list gets several. */
const INDEX_POINT_COUNT = 5_000;
const QUERY_CHUNK_CENTER_COUNT = 300;

export async function packCityPoints<CountName extends string>(
  countNames: readonly CountName[],
  points: readonly CityPoint<CountName>[],
): Promise<CityPoints<CountName>> {
  const lats: number[] = [];
  const lons: number[] = [];
  const zips: number[] = [];
  const columns = countNames.map((name) => ({ name, values: new Array<number>() }));
  await mapInChunks(points, PACK_CHUNK_POINT_COUNT, ({ coordinates, zip, counts }) => {
    lats.push(Math.round((coordinates?.lat ?? 0) * UNITS_PER_DEGREE));
    lons.push(Math.round((coordinates?.lon ?? 0) * UNITS_PER_DEGREE));
    zips.push(Number(zip) || 0);
    for (const { name, values } of columns) values.push(counts[name]);
  });
  return { countNames, lats, lons, zips, countColumns: columns.map(({ values }) => values) };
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

function buildSpatialIndex(points: CityPoints<string>, startIndex: number): KDBush {
  const lons = points.lons.slice(startIndex, startIndex + INDEX_POINT_COUNT);
  const spatialIndex = new KDBush(lons.length, undefined, Int32Array);
  lons.forEach((lon, offset) => spatialIndex.add(lon, points.lats[startIndex + offset] ?? 0));
  return spatialIndex.finish();
}

/** Returns, for each of `centers`, the indexes of the points within `radiusMeters` of it. */
export async function findPointsAround(
  points: CityPoints<string>,
  centers: readonly Coordinates[],
  radiusMeters: number,
): Promise<number[][]> {
  const searches = centers.map((center) => ({
    center,
    box: computeBoundingBox(center, radiusMeters),
    pointIndexes: new Array<number>(),
  }));
  for (let startIndex = 0; startIndex < points.lats.length; startIndex += INDEX_POINT_COUNT) {
    await yieldToEventLoop();
    const spatialIndex = buildSpatialIndex(points, startIndex);
    await mapInChunks(searches, QUERY_CHUNK_CENTER_COUNT, ({ center, box, pointIndexes }) => {
      const offsets = spatialIndex.range(
        box.west * UNITS_PER_DEGREE,
        box.south * UNITS_PER_DEGREE,
        box.east * UNITS_PER_DEGREE,
        box.north * UNITS_PER_DEGREE,
      );
      for (const offset of offsets) {
        const coordinates = getPointCoordinates(points, startIndex + offset);
        if (coordinates !== null && computeDistanceMeters(center, coordinates) <= radiusMeters) {
          pointIndexes.push(startIndex + offset);
        }
      }
    });
  }
  return searches.map((search) => search.pointIndexes);
}
