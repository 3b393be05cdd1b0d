import { findSoleNeighborhood, findZipArea } from './geo/areas';
import { getBorough, type Bbl, type Bin } from './bbl';
import type { Coordinates } from './coordinates';
import { joinDetails } from './format';

export interface BuildingPlace {
  kind: 'building';
  bbl: Bbl;
  bin: Bin | null;
  /** The street address in title case, such as "34-12 Juniper Court". */
  label: string;
  zip: string | null;
  /** The geocoder's name for the area. A place that was not geocoded has none. */
  neighborhood?: string;
  coordinates: Coordinates | null;
}

export interface ZipPlace {
  kind: 'zip';
  /** The id of the ZIP area, which can include other postal ZIP codes. */
  zip: string;
}

export type Place = BuildingPlace | ZipPlace;

/** Returns the BBL of a building, or "zip:11215". All addresses of one tax lot share an id. */
export function getPlaceId(place: Place): string {
  return place.kind === 'building' ? place.bbl : `zip:${place.zip}`;
}

export function getPlaceLabel(place: Place): string {
  return place.kind === 'building' ? place.label : place.zip;
}

/** Returns "Greenpoint, Brooklyn 11222" for a building and "Gowanus, Park Slope · Brooklyn" for a ZIP area. */
export function describePlace(place: Place): string {
  const area = findZipArea(place.zip);
  if (place.kind === 'zip') return joinDetails(area?.name, area?.borough);
  const boroughAndZip = [getBorough(place.bbl), place.zip].filter(Boolean).join(' ');
  return [place.neighborhood ?? findSoleNeighborhood(place.zip), boroughAndZip].filter(Boolean).join(', ');
}
