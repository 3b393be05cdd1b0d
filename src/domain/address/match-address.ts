import type { Borough } from '../bbl';
import type { StreetAddress } from './parse-address';
import { normalizeStreet } from './street';
import { findZipBorough } from './zip-code';

/** An address as the Property Address Directory spells it. */
export interface DirectoryAddress {
  houseNumber: string;
  street: string;
  borough: Borough;
  zip: string | null;
}

/** How a directory address relates to a typed one, from the closest relation to none. */
export const MATCH_LEVELS = [
  'exact',
  'otherBorough',
  'similarStreet',
  'sameStreet',
  'sameNumber',
  'unrelated',
] as const;
export type MatchLevel = (typeof MATCH_LEVELS)[number];

/** Equal for all spellings of a street: "B'WAY" and "BROADWAY", "METRO TECH CENTRE" and "METROTECH CENTER". */
function createStreetKey(street: string): string {
  return normalizeStreet(street)
    .replace(/\bCENTRE\b/g, 'CENTER')
    .replace(/\bDOCTOR\b/g, 'DR')
    .replace(/^AVENUE OF (THE )?AMERICAS$/, '6 AVENUE')
    .replace(/\bTHE\b| /g, '');
}

/** In Queens "85-03" and "8503" are one number. Elsewhere a hyphen marks a range. */
function createHouseNumberKey(houseNumber: string, borough: Borough): string {
  return houseNumber.replace(borough === 'Queens' ? /[ -]/g : / /g, '');
}

export function computeMatchLevel(typed: StreetAddress, listed: DirectoryAddress): MatchLevel {
  const hasSameNumber =
    createHouseNumberKey(typed.houseNumber, listed.borough) ===
    createHouseNumberKey(listed.houseNumber, listed.borough);
  const typedStreetKey = createStreetKey(typed.street);
  const listedStreetKey = createStreetKey(listed.street);
  // A few ZIP codes cross a borough line: mail to Marble Hill, Manhattan, says "Bronx, NY 10463".
  const isPostalBorough = typed.zip === listed.zip && findZipBorough(typed.zip) === typed.borough;
  const hasSameBorough = !typed.borough || typed.borough === listed.borough || isPostalBorough;

  if (typedStreetKey === listedStreetKey) {
    if (!hasSameNumber) return 'sameStreet';
    return hasSameBorough ? 'exact' : 'otherBorough';
  }
  if (!hasSameNumber) return 'unrelated';
  return listedStreetKey.includes(typedStreetKey) ? 'similarStreet' : 'sameNumber';
}

/** Returns how far apart two house numbers of `borough` are, ignoring suffixes and the end of a range. */
export function computeHouseNumberDistance(first: string, second: string, borough: Borough): number {
  const parseNumber = (houseNumber: string) =>
    parseInt(borough === 'Queens' ? houseNumber.replace('-', '') : houseNumber, 10);
  return Math.abs(parseNumber(first) - parseNumber(second)) || 0;
}

/** Restores the hyphen of a Queens number. Three digits are left alone: the Rockaways have both "250" and "2-50". */
export function formatHouseNumber(houseNumber: string, borough: Borough): string {
  return borough === 'Queens' ? houseNumber.replace(/^(\d{2,3})(\d\d)(?![\d-])/, '$1-$2') : houseNumber;
}
