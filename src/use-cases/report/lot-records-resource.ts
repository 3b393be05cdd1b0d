import type { Bbl } from '../../domain/bbl';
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
