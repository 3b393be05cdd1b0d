import { fetchLot } from '../../api/datasets/pluto';
import { formatLotLabel } from '../../domain/lot';
import { parseTypedBbl } from '../../domain/search/parse-typed-bbl';
import type { DataServices } from '../../services/data-services';
import { searchAddresses, type AddressSearchResult } from './search-addresses';

/** Looks up a typed BBL in PLUTO, and any other text in the geocoder. */
export async function searchBuildings(
  { portal, geocoder }: Pick<DataServices, 'portal' | 'geocoder'>,
  text: string,
  signal?: AbortSignal,
): Promise<AddressSearchResult> {
  const bbl = parseTypedBbl(text);
  if (bbl === null) return searchAddresses(geocoder, text, signal);
  const lot = await fetchLot(portal.withScope({ signal }), bbl);
  if (lot === null) return { status: 'none' };
  const { address, zip, coordinates } = lot;
  const label = formatLotLabel(bbl, address);
  return { status: 'exact', places: [{ kind: 'building', bbl, bin: null, label, zip, coordinates }] };
}
