import { findZipArea } from '../geo/areas';
import type { Borough } from '../bbl';

const BOROUGH_ZIP_PATTERNS: readonly (readonly [Borough, RegExp])[] = [
  ['Manhattan', /^10[012]/],
  ['Staten Island', /^103/],
  ['Bronx', /^104/],
  ['Brooklyn', /^112/],
  ['Queens', /^11(00[45]|[134]|6)/],
];

/** Returns the five digits of a ZIP or ZIP+4 token, or null. */
export function parseZip(token: string): string | null {
  return /^\d{5}(-\d{1,4}|\d{4})?$/.test(token) ? token.slice(0, 5) : null;
}

/** Goes by prefix, because many single-building ZIP codes belong to no ZIP area. */
export function findZipBorough(zip: string): Borough | null {
  return BOROUGH_ZIP_PATTERNS.find(([, pattern]) => pattern.test(zip))?.[0] ?? null;
}

/** Returns whether `zip` is a Nassau County ZIP code that includes a few blocks of Queens, such as 11001. */
export function isBorderZip(zip: string): boolean {
  return findZipBorough(zip) === null && Boolean(findZipArea(zip));
}
