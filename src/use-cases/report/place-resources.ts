import type { Bbl } from '../../domain/bbl';
import type { Coordinates } from '../../domain/coordinates';
import type { Resource } from '../resources/resource';

/** Creates the resource of one dataset's records at a tax lot. */
export function createLotRecordsResource<Data>(
  name: string,
  bbl: Bbl,
  fetch: Resource<Data>['fetch'],
  version = 1,
): Resource<Data> {
  return { key: `${name}:${bbl}`, version, scope: 'place', fetch };
}

/** Creates a resource that depends on a position only. */
export function createPointResource<Data>(
  name: string,
  { lat, lon }: Coordinates,
  fetch: Resource<Data>['fetch'],
  version = 1,
): Resource<Data> {
  return { key: `${name}:${lat},${lon}`, version, scope: 'place', fetch };
}
