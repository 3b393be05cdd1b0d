import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Polygon } from 'geojson';

import type { BoundingBox, Coordinates } from '../coordinates';
import { createGridIndex } from '../geo/grid-index';
import { computeGeometryBounds, type AreaShape } from './geometry';

/** Returns the id of the area that contains the point or lies within about 250 m of it, or null. */
export type LocateArea = (point: Coordinates) => string | null;

interface AreaPart {
  areaId: string;
  polygon: Polygon;
  bounds: BoundingBox;
}

const INDEX_CELL_DEGREES = 0.01;

/** Boundaries stop at a simplified shoreline, so a pier or a waterfront grid cell lies just outside them. */
const SHORE_OFFSETS = [0.0004, 0.001, 0.002].flatMap((degrees) => [
  { lat: degrees, lon: 0 },
  { lat: -degrees, lon: 0 },
  { lat: 0, lon: degrees },
  { lat: 0, lon: -degrees },
]);

/** Indexes the bounding box of each polygon in a grid, so that a lookup tests one or two polygons. */
export function createAreaLocator(shapes: readonly AreaShape[]): LocateArea {
  const parts = shapes.flatMap(({ id, geometry }) =>
    geometry.coordinates.map((coordinates): AreaPart => ({
      areaId: id,
      polygon: { type: 'Polygon', coordinates },
      bounds: computeGeometryBounds([{ type: 'MultiPolygon', coordinates: [coordinates] }]),
    })),
  );
  const findParts = createGridIndex(parts, INDEX_CELL_DEGREES);

  function findContainingArea(lat: number, lon: number): string | null {
    const part = findParts(lat, lon)?.find(
      ({ bounds, polygon }) =>
        lat >= bounds.south &&
        lat <= bounds.north &&
        lon >= bounds.west &&
        lon <= bounds.east &&
        booleanPointInPolygon([lon, lat], polygon),
    );
    return part?.areaId ?? null;
  }

  return ({ lat, lon }) => {
    let areaId = findContainingArea(lat, lon);
    for (const offset of SHORE_OFFSETS) {
      if (areaId !== null) break;
      areaId = findContainingArea(lat + offset.lat, lon + offset.lon);
    }
    return areaId;
  };
}
