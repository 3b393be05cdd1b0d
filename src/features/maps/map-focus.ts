import { computeBoundingBox, type BoundingBox, type Coordinates } from '../../domain/coordinates';
import { createAreaLocator } from '../../domain/maps/area-locator';
import { computeGeometryBounds, type AreaShape } from '../../domain/maps/geometry';

/** From the tip of Staten Island to the top of the Bronx and the Nassau County line. */
const CITY_BOUNDS: BoundingBox = { south: 40.495, west: -74.256, north: 40.916, east: -73.7 };
const PIN_RADIUS_METERS = 1_500;
/** Keeps the neighbors of an area in view, which its color is read against. */
const AREA_MARGIN_DEGREES = 0.025;

/** Returns the area that a link selects, and the bounds that show it or the link's pin. */
export function findMapFocus(shapes: readonly AreaShape[], areaId: string | null, pin: Coordinates | null) {
  if (pin !== null) {
    return {
      areaId: areaId ?? createAreaLocator(shapes)(pin),
      bounds: computeBoundingBox(pin, PIN_RADIUS_METERS),
    };
  }
  const shape = shapes.find((candidate) => candidate.id === areaId);
  if (shape === undefined) return { areaId, bounds: CITY_BOUNDS };
  const { south, west, north, east } = computeGeometryBounds([shape.geometry]);
  const margin = AREA_MARGIN_DEGREES;
  return {
    areaId,
    bounds: { south: south - margin, west: west - margin, north: north + margin, east: east + margin },
  };
}
