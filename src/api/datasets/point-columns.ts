import { z } from 'zod';

import type { CityPoint } from '../../domain/geo/city-points';
import { toCityCoordinates } from '../../domain/coordinates';

// Citywide downloads have up to 80,000 rows. They use the one-letter aliases y (latitude), x (longitude) and
// z (ZIP code), and validate each column as text only, because a transform per column triples the parse time.

export const POSITION_ALIASES = ['latitude AS y', 'longitude AS x'];

export const optionalCountText = z.string().regex(/^\d+$/).optional();

export const pointColumns = { y: z.string().optional(), x: z.string().optional(), z: z.string().optional() };

export function readPoint<CountName extends string>(
  row: { y?: string; x?: string; z?: string },
  counts: Record<CountName, number>,
): CityPoint<CountName> {
  return { coordinates: toCityCoordinates(Number(row.y), Number(row.x)), zip: row.z ?? null, counts };
}
