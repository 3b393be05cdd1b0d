import { z } from 'zod';

import { mapInSlices } from '../../domain/collections';
import type { AreaShape } from '../../domain/maps/geometry';
import type { Geography } from '../../domain/maps/map-layers';
import type { Dataset, PortalClient } from '../portal-client';
import { RequestError } from '../request-error';
import { soql } from '../soql';
import { numberColumn } from './column-schemas';
import { readGeometry, shapeColumn } from './geometry-column';

const BOUNDARY_TABLES: Record<Geography, { dataset: Dataset; idColumn: string }> = {
  zip: { dataset: { id: 'pri4-ifjk', source: 'zipBoundaries', portal: 'cityPortal' }, idColumn: 'modzcta' },
  precinct: {
    dataset: { id: 'y76i-bdw7', source: 'precinctBoundaries', portal: 'cityPortal' },
    idColumn: 'precinct',
  },
};

/** About 20 m, which reduces 3.5 MB of geometry to a tenth. */
const SIMPLIFY_TOLERANCE_DEGREES = 0.0002;

const rowSchema = z.object({
  area_id: numberColumn.transform(String),
  shape: shapeColumn,
});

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
    geometry: readGeometry(row.area_id, row.shape),
  }));
  const drawableShapes = shapes.filter(({ geometry }) => geometry.coordinates.length > 0);
  // An empty copy would stay cached for months, and would count every area's records as zero.
  if (drawableShapes.length === 0)
    throw new RequestError('malformed', `Dataset ${dataset.id} has no boundary`);
  return drawableShapes;
}
