import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { pointToPolygonDistance } from '@turf/point-to-polygon-distance';
import type { MultiPolygon, Polygon } from 'geojson';

import { computeBoundingBox, type Coordinates } from '../../src/domain/coordinates';

export type Area = Polygon | MultiPolygon;

/** Returns whether the area is within `distanceMeters` of `point`. */
export type ProximityTest = (point: Coordinates, distanceMeters: number) => boolean;

export function toMultiPolygon(area: Area): MultiPolygon {
  return area.type === 'Polygon' ? { type: 'MultiPolygon', coordinates: [area.coordinates] } : area;
}

/** Computes the bounds of each part once, so that a test visits only the parts near the point. */
export function createProximityTest(area: Area): ProximityTest {
  const parts = toMultiPolygon(area).coordinates.map((coordinates) => {
    const polygon: Polygon = { type: 'Polygon', coordinates };
    return { polygon, bounds: bbox(polygon) };
  });
  return (point, distanceMeters) => {
    const { south, west, north, east } = computeBoundingBox(point, distanceMeters);
    const position = [point.lon, point.lat];
    return parts.some(({ polygon, bounds: [minLon, minLat, maxLon, maxLat] }) => {
      if (minLon > east || maxLon < west || minLat > north || maxLat < south) return false;
      if (booleanPointInPolygon(position, polygon)) return true;
      return (
        distanceMeters > 0 && pointToPolygonDistance(position, polygon, { units: 'meters' }) <= distanceMeters
      );
    });
  };
}
