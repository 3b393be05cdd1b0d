import type { DuckDBConnection } from '@duckdb/node-api';
import type { MultiPolygon, Polygon } from 'geojson';
import { z } from 'zod';

import { BLOCK_HEIGHT_DEGREES, BLOCK_WIDTH_DEGREES } from './geography';
import type { TableQueries } from './sql';

export interface RainfallFlood {
  scenario: 'moderate' | 'extreme';
  /** 1 is nuisance flooding, 2 is deep flooding and 3 is future high tide. */
  category: 1 | 2 | 3;
  geometry: Polygon | MultiPolygon;
}

/** Returns the rings of a rectangle inside a block. The insets are fractions of the block's size. */
function buildRectangleSql(horizontalInset: number, verticalInset: number): string {
  const toLongitude = (fraction: number) => `round(west + ${BLOCK_WIDTH_DEGREES * fraction}, 6)`;
  const toLatitude = (fraction: number) => `round(south + ${BLOCK_HEIGHT_DEGREES * fraction}, 6)`;
  const [west, east] = [toLongitude(horizontalInset), toLongitude(1 - horizontalInset)];
  const [south, north] = [toLatitude(verticalInset), toLatitude(1 - verticalInset)];
  return `[[[${west}, ${south}], [${east}, ${south}], [${east}, ${north}], [${west}, ${north}], [${west}, ${south}]]]`;
}

export const FLOOD_QUERIES: TableQueries = {
  sandyInundation: `
    SELECT json_object('type', 'MultiPolygon', 'coordinates',
      list(${buildRectangleSql(0.01, 0.01)} ORDER BY block_id)) AS the_geom, 0 AS id
    FROM blocks WHERE coastal_rank < 0.06 OR coastal_rank BETWEEN 0.076 AND 0.085 GROUP BY zip`,
};

const rainfallRowSchema = z.object({
  scenario: z.enum(['moderate', 'extreme']),
  category: z.literal([1, 2, 3]),
  coordinates: z.array(z.array(z.array(z.array(z.number())))),
});

/** Like the city's model, the polygons cover the street and leave out the buildings beside it. */
export async function readRainfallFloods(connection: DuckDBConnection): Promise<RainfallFlood[]> {
  const reader = await connection.runAndReadAll(`
    SELECT scenario, category, list(${buildRectangleSql(0.2, 0.42)} ORDER BY block_id) AS coordinates
    FROM (
      SELECT *, 'moderate' AS scenario,
      if(rainfall_rank < 0.025, 2, 1) AS category FROM blocks WHERE rainfall_rank < 0.075
      UNION ALL
      SELECT *, 'extreme', if(rainfall_rank < 0.12, 2, 1) FROM blocks WHERE rainfall_rank < 0.29
      UNION ALL
      SELECT *, 'extreme', 3 FROM blocks WHERE coastal_rank < 0.02
    )
    GROUP BY scenario, category, zip ORDER BY scenario, category, zip`);
  return reader.getRowObjectsJS().map((row) => {
    const { scenario, category, coordinates } = rainfallRowSchema.parse(row);
    return { scenario, category, geometry: { type: 'MultiPolygon', coordinates } };
  });
}
