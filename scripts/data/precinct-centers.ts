import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { cross, greatest, least, mean, range } from 'd3-array';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { computeDistanceMeters, type Coordinates } from '../../src/domain/coordinates';
import { countCellSchema } from './csv-table';

const GRID_STEP_DEGREES = 0.001;

const boundaryRowSchema = z.object({
  precinct: countCellSchema,
  the_geom: z.object({ coordinates: z.array(z.array(z.array(z.array(z.number())))) }),
});

export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(5)), lon: Number(lon.toFixed(5)) };
}

function listInteriorGridPoints(rings: number[][][]): Coordinates[] {
  const polygon = { type: 'Polygon' as const, coordinates: rings };
  const [west, south, east, north] = bbox(polygon);
  const latitudes = range(south, north, GRID_STEP_DEGREES);
  const longitudes = range(west, east, GRID_STEP_DEGREES);
  return cross(latitudes, longitudes, (lat, lon) => roundCoordinates({ lat, lon })).filter(({ lat, lon }) =>
    booleanPointInPolygon([lon, lat], polygon),
  );
}

/** Returns the interior grid point nearest to the largest polygon's centroid, which itself can be in water. */
function findInteriorCenter(polygons: number[][][][]): Coordinates | undefined {
  const points = greatest(polygons.map(listInteriorGridPoints), (gridPoints) => gridPoints.length) ?? [];
  const centroid = { lat: mean(points, ({ lat }) => lat) ?? 0, lon: mean(points, ({ lon }) => lon) ?? 0 };
  return least(points, (point) => computeDistanceMeters(point, centroid));
}

export function readPrecinctCenters(dataDirectory: string): Map<number, Coordinates | undefined> {
  const text = readFileSync(path.join(dataDirectory, 'boundaries/y76i-bdw7.json'), 'utf8');
  const rows = z.array(boundaryRowSchema).parse(JSON.parse(text));
  return new Map(rows.map((row) => [row.precinct, findInteriorCenter(row.the_geom.coordinates)]));
}
