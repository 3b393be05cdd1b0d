import type { Geocoder } from '../../src/api/geocoder';
import { getBorough, parseBbl } from '../../src/domain/bbl';
import type { BuildingPlace } from '../../src/domain/place';
import type { BuildingTarget } from '../../src/use-cases/report/building-context';
import { searchAddresses } from '../../src/use-cases/search/search-addresses';

function listCandidates(places: readonly BuildingPlace[]): string {
  return places.map(({ label, bbl }) => `\n  ${label}, ${getBorough(bbl)} (BBL ${bbl})`).join('');
}

/** Rejects unless `query` is a BBL or the exact address of one tax lot. */
export async function resolveTarget(geocoder: Geocoder, query: string): Promise<BuildingTarget> {
  const bbl = parseBbl(query);
  if (bbl !== null) return { bbl, bin: null, searchedPlace: null };

  const result = await searchAddresses(geocoder, query);
  if (result.status === 'outsideNyc') throw new Error('Only New York City addresses are supported.');
  if (result.status === 'nearMiss')
    throw new Error(`No exact match. Closest:${listCandidates(result.places)}`);
  const [place, ...otherPlaces] = result.status === 'exact' ? result.places : [];
  if (place === undefined) throw new Error(`No address matches "${query}".`);
  if (otherPlaces.some((other) => other.bbl !== place.bbl)) {
    throw new Error(`Several buildings match. Add the borough:${listCandidates([place, ...otherPlaces])}`);
  }
  return { bbl: place.bbl, bin: place.bin, searchedPlace: place };
}
