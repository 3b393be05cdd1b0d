import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Polygon } from 'geojson';

import type { BoundingBox, Coordinates } from '../coordinates';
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

function toCellIndex(degrees: number): number {
  return Math.floor(degrees / INDEX_CELL_DEGREES);
}

function toCellKey(rowIndex: number, columnIndex: number): number {
  return rowIndex * 100_000 + columnIndex;
}

/** Indexes the bounding box of each polygon in a grid, so that a lookup tests one or two polygons. */
export function createAreaLocator(shapes: readonly AreaShape[]): LocateArea {
  const partsByCell = new Map<number, AreaPart[]>();
  for (const { id, geometry } of shapes) {
    for (const coordinates of geometry.coordinates) {
      const bounds = computeGeometryBounds([{ type: 'MultiPolygon', coordinates: [coordinates] }]);
      const part: AreaPart = { areaId: id, polygon: { type: 'Polygon', coordinates }, bounds };
      for (let row = toCellIndex(bounds.south); row <= toCellIndex(bounds.north); row += 1) {
        for (let column = toCellIndex(bounds.west); column <= toCellIndex(bounds.east); column += 1) {
          const key = toCellKey(row, column);
          partsByCell.set(key, [...(partsByCell.get(key) ?? []), part]);
        }
      }
    }
  }

  function findContainingArea(lat: number, lon: number): string | null {
    const part = partsByCell
      .get(toCellKey(toCellIndex(lat), toCellIndex(lon)))
      ?.find(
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
