import type { ResolvedLocation } from '../../domain/share/shared-location';
import type { DataServices } from '../../services/data-services';
import {
  searchAddressesNear,
  searchParsedAddress,
  type AddressSearchResult,
} from '../search/search-addresses';
import { searchBuildings } from '../search/search-buildings';

/** Finds the buildings at a shared location. Only the parsed location reaches the city, never the shared text. */
export async function searchLocation(
  services: DataServices,
  location: ResolvedLocation,
  signal?: AbortSignal,
): Promise<AddressSearchResult> {
  switch (location.kind) {
    case 'outsideNyc':
      return { status: 'outsideNyc' };
    case 'bbl':
      return searchBuildings(services, location.bbl, signal);
    case 'address':
      return searchParsedAddress(services.geocoder, location, signal);
    case 'coordinates':
      return searchAddressesNear(services.geocoder, location, signal);
  }
}
