/** A ring around a square whose south-west corner is `lat`, `lon`. */
export function createSquareRing(lat: number, lon: number, sideDegrees = 0.02) {
  const [north, east] = [lat + sideDegrees, lon + sideDegrees];
  return [
    [lon, lat],
    [east, lat],
    [east, north],
    [lon, north],
    [lon, lat],
  ];
}

/** Creates a MultiPolygon with one part for each ring. */
export function createGeometry(...outerRings: number[][][]) {
  return { type: 'MultiPolygon' as const, coordinates: outerRings.map((ring) => [ring]) };
}

/** Creates `count` complaints of grand larceny, a major felony. */
export function createComplaintRows(count: number, overrides: Record<string, unknown>) {
  const row = {
    rpt_dt: '2026-12-31T00:00:00',
    addr_pct_cd: 70,
    law_cat_cd: 'FELONY',
    ky_cd: 109,
    ...overrides,
  };
  return Array.from({ length: count }, () => row);
}
