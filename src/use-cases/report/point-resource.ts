import type { Coordinates } from '../../domain/coordinates';
import type { Resource } from '../resources/resource';

/** Creates a place resource that depends on a position only. */
export function createPointResource<Data>(
  name: string,
  version: number,
  { lat, lon }: Coordinates,
  fetch: Resource<Data>['fetch'],
): Resource<Data> {
  return { key: `${name}:${lat},${lon}`, version, scope: 'place', fetch };
}
