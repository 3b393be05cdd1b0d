import { parseAddress } from '../address/parse-address';
import { normalizeStreet } from '../address/street';
import { getBorough } from '../bbl';
import type { BuildingPlace } from '../place';
import { searchByName, toSearchWords } from './name-match';
import { parseTypedBbl } from './parse-typed-bbl';

/** Drops the Queens hyphen and spells out abbreviations, so that "3412 Juniper Ct" finds "34-12 Juniper Court". */
function normalizeAddress(text: string): string {
  const [, houseNumber = '', street = ''] = /^([\d-]*)(.*)$/s.exec(text) ?? [];
  return `${houseNumber.replace('-', '')} ${normalizeStreet(street)}`;
}

/** Searches the buildings that were opened before, for when the geocoder cannot be reached. */
export function matchVisitedBuildings(buildings: readonly BuildingPlace[], text: string): BuildingPlace[] {
  const bbl = parseTypedBbl(text);
  if (bbl !== null) return buildings.filter((building) => building.bbl === bbl);
  const address = parseAddress(text);
  const typedAddress = address.kind === 'address' ? `${address.houseNumber} ${address.street}` : text;
  const borough = address.kind === 'address' ? address.borough : undefined;
  return searchByName(
    buildings.filter((building) => borough === undefined || getBorough(building.bbl) === borough),
    (building) => `${normalizeAddress(building.label)} ${building.label}`,
    toSearchWords(normalizeAddress(typedAddress)),
  );
}
