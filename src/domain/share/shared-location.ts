import type { OutsideNyc, StreetAddress } from '../address/parse-address';
import type { Bbl } from '../bbl';
import { isInsideCity } from '../geo/city-limits';

export type SharedLocation =
  | OutsideNyc
  | { kind: 'bbl'; bbl: Bbl }
  | StreetAddress
  /** A pin without a numbered address. */
  | { kind: 'coordinates'; lat: number; lon: number }
  /** One listing or place that only its page, or the target of its short link, can identify. */
  | { kind: 'needsPage' }
  | { kind: 'none' };

/** A location that needs no page to be read. */
export type ResolvedLocation = Exclude<SharedLocation, { kind: 'needsPage' | 'none' }>;

export function isResolvedLocation(location: SharedLocation): location is ResolvedLocation {
  return location.kind !== 'needsPage' && location.kind !== 'none';
}

const KINDS_BY_PRIORITY: readonly SharedLocation['kind'][] = [
  'outsideNyc',
  'bbl',
  'address',
  'coordinates',
  'needsPage',
];

/** Completes `address` with the borough and ZIP code of another mention of it. */
function mergeAddress(address: StreetAddress, other: SharedLocation | null): StreetAddress {
  const isSameAddress =
    other?.kind === 'address' &&
    other.street === address.street &&
    other.houseNumber.replace('-', '') === address.houseNumber.replace('-', '');
  return isSameAddress ? { ...other, ...address } : address;
}

/** Returns the first of `locations` that has the most decisive kind. */
export function selectLocation(locations: readonly (SharedLocation | null)[]): SharedLocation {
  const [location] = KINDS_BY_PRIORITY.flatMap(
    (kind) => locations.find((candidate) => candidate?.kind === kind) ?? [],
  );
  if (!location) return { kind: 'none' };
  return location.kind === 'address' ? locations.reduce(mergeAddress, location) : location;
}

/** Returns null for an impossible position, and for 0, 0, which links use to mean "no position". */
export function createPinLocation(lat: number, lon: number): SharedLocation | null {
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180) || (lat === 0 && lon === 0)) return null;
  return isInsideCity({ lat, lon }) ? { kind: 'coordinates', lat, lon } : { kind: 'outsideNyc' };
}

/** Reads "40.7231,-74.0028" at the start of `text`, with the prefixes and labels that map links add. */
export function parsePin(text: string): SharedLocation | null {
  const match =
    /^(?:ll\.|loc: ?|[@(])?(-?\d{1,2}(?:\.\d+)?)(?:, {0,2}| (?=-))(-?\d{1,3}(?:\.\d+)?)(?:$|[,;)]| ?\()/.exec(
      text.trim(),
    );
  return match ? createPinLocation(Number(match[1]), Number(match[2])) : null;
}

const ANGLE_SOURCE = String.raw`(\d{1,3}(?:\.\d{1,15})?)° ?(?:(\d\d?)['′’] ?(?:(\d\d?(?:\.\d{1,6})?)["″”] ?)?)?`;
const DEGREES_PIN_PATTERN = new RegExp(`${ANGLE_SOURCE}([NS]),? {0,2}${ANGLE_SOURCE}([EW])`);

function convertToDegrees([degrees, minutes = '0', seconds = '0', hemisphere]: string[]): number {
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return hemisphere === 'S' || hemisphere === 'W' ? -magnitude : magnitude;
}

/** Finds a position as map apps copy it: `40°40'57.4"N 73°58'31.4"W` or `40.6826° N, 73.9754° W`. */
export function findDegreesPin(text: string): SharedLocation | null {
  const match = DEGREES_PIN_PATTERN.exec(text);
  return match && createPinLocation(convertToDegrees(match.slice(1, 5)), convertToDegrees(match.slice(5)));
}

export function createBblLocation(bbl: Bbl | null): SharedLocation | null {
  return bbl && { kind: 'bbl', bbl };
}
