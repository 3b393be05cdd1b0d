import { parseAddress } from '../address/parse-address';
import { findZipArea } from '../geo/areas';
import type { Bbl } from '../bbl';
import type { ZipPlace } from '../place';
import { parseTypedBbl } from '../search/parse-typed-bbl';
import { planSearch, type SearchPlan } from '../search/search-plan';

/** `name` is any other text, such as a neighborhood or a landlord, which only Search can answer. */
export type LookupPlan =
  | Exclude<SearchPlan, { kind: 'sources' }>
  | { kind: 'bbl'; bbl: Bbl }
  | ZipPlace
  | { kind: 'address' }
  | { kind: 'name' };

/** Classifies the `q` parameter of a lookup link, without a request. */
export function planLookup(text: string): LookupPlan {
  const searchPlan = planSearch(text);
  if (searchPlan.kind !== 'sources') return searchPlan;
  const bbl = parseTypedBbl(text);
  if (bbl !== null) return { kind: 'bbl', bbl };

  const address = parseAddress(text);
  const zipArea = address.kind === 'zip' ? findZipArea(address.zip) : null;
  if (zipArea !== null) return { kind: 'zip', zip: zipArea.zip };
  return { kind: address.kind === 'address' ? 'address' : 'name' };
}
