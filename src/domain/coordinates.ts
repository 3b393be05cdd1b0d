export interface Coordinates {
  lat: number;
  lon: number;
}

export interface BoundingBox {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const CITY_BOUNDING_BOX: BoundingBox = { south: 40.47, west: -74.27, north: 40.93, east: -73.68 };
export const NEARBY_RADIUS_METERS = 250;
export const NEARBY_RADIUS_TEXT = 'about 3 blocks (820 ft)';

export const METERS_PER_DEGREE_LATITUDE = 111_195;

function computeMetersPerDegreeLongitude(lat: number): number {
  return METERS_PER_DEGREE_LATITUDE * Math.cos((lat * Math.PI) / 180);
}

/** Returns null for missing or impossible source values, such as 0, 0. */
export function toCityCoordinates(lat: number | null, lon: number | null): Coordinates | null {
  if (lat === null || lon === null) return null;
  const { south, west, north, east } = CITY_BOUNDING_BOX;
  return lat >= south && lat <= north && lon >= west && lon <= east ? { lat, lon } : null;
}

/** Equirectangular distance, which equals the great-circle distance to 0.01% at city scale. */
export function computeDistanceMeters(from: Coordinates, to: Coordinates): number {
  return Math.hypot(
    (to.lat - from.lat) * METERS_PER_DEGREE_LATITUDE,
    (to.lon - from.lon) * computeMetersPerDegreeLongitude((from.lat + to.lat) / 2),
  );
}

/** Returns the smallest box that contains the circle. */
export function computeBoundingBox({ lat, lon }: Coordinates, radiusMeters: number): BoundingBox {
  const latDelta = radiusMeters / METERS_PER_DEGREE_LATITUDE;
  const lonDelta = radiusMeters / computeMetersPerDegreeLongitude(lat);
  return { south: lat - latDelta, west: lon - lonDelta, north: lat + latDelta, east: lon + lonDelta };
}
