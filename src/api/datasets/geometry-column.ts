import type { MultiPolygon, Position } from 'geojson';
import { z } from 'zod';

import { toCityCoordinates } from '../../domain/coordinates';
import { RequestError } from '../request-error';

/** Five decimals, or about 1 m. */
const UNITS_PER_DEGREE = 100_000;

const MIN_RING_POSITION_COUNT = 4;

/** `readGeometry` validates the positions. */
export const shapeColumn = z.object({
  type: z.enum(['Polygon', 'MultiPolygon']),
  coordinates: z.array(z.unknown()),
});

const polygonsSchema = z.array(z.array(z.array(z.array(z.number()))));

function isValidRing(ring: Position[]): boolean {
  return (
    ring.length >= MIN_RING_POSITION_COUNT &&
    ring.every((position) => toCityCoordinates(position[1] ?? null, position[0] ?? null) !== null)
  );
}

function roundPosition(position: Position): Position {
  return position.map((degrees) => Math.round(degrees * UNITS_PER_DEGREE) / UNITS_PER_DEGREE);
}

/** Drops a ring with an impossible position, which would stretch the map's bounds. */
export function readGeometry(areaId: string, shape: z.infer<typeof shapeColumn>): MultiPolygon {
  // Simplification returns a Polygon for a MultiPolygon of one part.
  const polygons = polygonsSchema.safeParse(
    shape.type === 'Polygon' ? [shape.coordinates] : shape.coordinates,
  );
  if (!polygons.success) throw new RequestError('malformed', `The geometry of area ${areaId} is unreadable`);
  const coordinates = polygons.data.flatMap(([outerRing = [], ...holes]) =>
    isValidRing(outerRing)
      ? [[outerRing, ...holes.filter(isValidRing)].map((ring) => ring.map(roundPosition))]
      : [],
  );
  return { type: 'MultiPolygon', coordinates };
}
