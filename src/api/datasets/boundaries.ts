import type { MultiPolygon, Position } from 'geojson';
import { z } from 'zod';

import { mapInSlices } from '../../domain/collections';
import { toCityCoordinates } from '../../domain/coordinates';
import type { AreaShape } from '../../domain/maps/geometry';
import type { Geography } from '../../domain/maps/map-layers';
import type { Dataset, PortalClient } from '../portal-client';
import { RequestError } from '../request-error';
import { soql } from '../soql';
import { numberColumn } from './column-schemas';

const BOUNDARY_TABLES: Record<Geography, { dataset: Dataset; idColumn: string }> = {
  zip: { dataset: { id: 'pri4-ifjk', source: 'zipBoundaries', portal: 'cityPortal' }, idColumn: 'modzcta' },
  precinct: {
    dataset: { id: 'y76i-bdw7', source: 'precinctBoundaries', portal: 'cityPortal' },
    idColumn: 'precinct',
  },
};

/** About 20 m, which reduces 3.5 MB of geometry to a tenth. */
const SIMPLIFY_TOLERANCE_DEGREES = 0.0002;
/** Five decimals, or about 1 m. */
const UNITS_PER_DEGREE = 100_000;
const MIN_RING_POSITION_COUNT = 4;

// `readGeometry` validates the positions.
export const shapeColumn = z.object({
  type: z.enum(['Polygon', 'MultiPolygon']),
  coordinates: z.array(z.unknown()),
});

const rowSchema = z.object({
  area_id: numberColumn.transform(String),
  shape: shapeColumn,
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
export function readGeometry({ area_id, shape }: z.infer<typeof rowSchema>): MultiPolygon {
  // Simplification returns a Polygon for a MultiPolygon of one part.
  const polygons = polygonsSchema.safeParse(
    shape.type === 'Polygon' ? [shape.coordinates] : shape.coordinates,
  );
  if (!polygons.success) throw new RequestError('malformed', `The geometry of area ${area_id} is unreadable`);
  const coordinates = polygons.data.flatMap(([outerRing = [], ...holes]) =>
    isValidRing(outerRing)
      ? [[outerRing, ...holes.filter(isValidRing)].map((ring) => ring.map(roundPosition))]
      : [],
  );
  return { type: 'MultiPolygon', coordinates };
}

/** The ZIP table also has area 99999, which is Central Park and other land without residents. */
export async function fetchBoundaries(portal: PortalClient, geography: Geography): Promise<AreaShape[]> {
  const { dataset, idColumn } = BOUNDARY_TABLES[geography];
  const select = [
    `${idColumn} AS area_id`,
    soql`simplify_preserve_topology(the_geom, ${SIMPLIFY_TOLERANCE_DEGREES}) AS shape`,
  ];
  const rows = await portal.fetchAllRows(dataset, { select, order: [idColumn] }, rowSchema);
  const shapes = await mapInSlices(rows, (row) => ({
    id: row.area_id,
    geometry: readGeometry(row),
  }));
  const drawableShapes = shapes.filter(({ geometry }) => geometry.coordinates.length > 0);
  // An empty copy would stay cached for months, and would count every area's records as zero.
  if (drawableShapes.length === 0)
    throw new RequestError('malformed', `Dataset ${dataset.id} has no boundary`);
  return drawableShapes;
}
