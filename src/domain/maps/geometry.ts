import type { MultiPolygon } from 'geojson';

import type { BoundingBox } from '../coordinates';

/** All parts of one area. `id` is a ZIP area id, a precinct number or a school zone's id. */
export interface AreaShape {
  id: string;
  geometry: MultiPolygon;
}

export function computeGeometryBounds(geometries: readonly MultiPolygon[]): BoundingBox {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const [outerRing = []] of geometries.flatMap((geometry) => geometry.coordinates)) {
    for (const position of outerRing) {
      const lon = position[0] ?? NaN;
      const lat = position[1] ?? NaN;
      if (lat < bounds.south) bounds.south = lat;
      if (lat > bounds.north) bounds.north = lat;
      if (lon < bounds.west) bounds.west = lon;
      if (lon > bounds.east) bounds.east = lon;
    }
  }
  return bounds;
}
