import { matchLocalityName } from './locality-index';
import { readLocality } from './locality';
import { type StreetMatch, matchStreet } from './street';
import { SEPARATOR, isBoundary, isStreetNumber } from './tokenize';
import {
  COMPANY_SUFFIXES,
  DIRECTIONS,
  FLOOR_DESIGNATORS,
  SPELLED_HOUSE_NUMBERS,
  STREET_TYPES,
  UNIT_DESIGNATORS,
} from './vocabulary';

/** A house number followed by words that can be a street. */
export interface AddressCandidate extends Omit<StreetMatch, 'tokenCount'> {
  houseNumber: string;
  startIndex: number;
  /** The tokens after the street, which hold the unit and the locality. */
  trailingTokens: string[];
}

const HOUSE_NUMBER_PATTERN = /^\d{1,5}(-\d{1,4})?[A-Z]?$/;
const MAX_TRAILING_TOKEN_COUNT = 24;
/** Bounds the time spent on a table of numbers, in which every cell reads as a house number. */
const MAX_CANDIDATE_COUNT = 300;

function parseHouseNumber(token: string): string | null {
  if (HOUSE_NUMBER_PATTERN.test(token)) return token;
  return SPELLED_HOUSE_NUMBERS.get(token)?.toString() ?? null;
}

/** Returns whether the number at `index` is a unit ("Apt 4") or part of a street ("West 42 Street"). */
function belongsToPreviousWord(tokens: readonly string[], index: number): boolean {
  const previousWord = tokens[index - 1] ?? '';
  if (FLOOR_DESIGNATORS.has(previousWord))
    return !isStreetNumber(tokens[index - 2] ?? '') && /^\d\d?$/.test(tokens[index] ?? '');
  // "#393 Dean St" has no other number.
  if (previousWord === '#' && index === 1) return /^[\d,]/.test(tokens[index + 1] ?? '');
  if (previousWord === 'BUILDING') return /^[\d,]/.test(tokens[index + 1] ?? '');
  return (
    UNIT_DESIGNATORS.has(previousWord) ||
    (DIRECTIONS.has(previousWord) && STREET_TYPES.has(tokens[index + 1] ?? ''))
  );
}

/** Returns the text that `tokens[index]` adds to the house number before it, or null. */
function readHouseNumberSuffix(tokens: readonly string[], index: number): string | null {
  const token = tokens[index] ?? '';
  const nextToken = tokens[index + 1] ?? '';
  if (token === '1/2') return ' 1/2';
  // "141 Front Street" and "34 42 Street" have no suffix.
  const precedesType = STREET_TYPES.has(nextToken) && !STREET_TYPES.has(tokens[index + 2] ?? '');
  const isLetteredAvenue = /^AV/.test(nextToken) && /^[A-Z]$/.test(tokens[index + 2] ?? '');
  if (precedesType && !(isLetteredAvenue && !isStreetNumber(token))) return null;
  if (!matchStreet(tokens, index + 1)?.isComplete) return null;

  if (/^(REAR|FRONT|GARAGE)$/.test(token)) return ` ${token}`;
  // "B 116th Street" is Beach 116th Street.
  if (/^[ACD]$/.test(token) || (token === 'B' && !isStreetNumber(nextToken))) return token;
  return /^\d\d[A-Z]?$/.test(token) && /^\d{1,3}$/.test(tokens[index - 1] ?? '') ? `-${token}` : null;
}

function readCandidate(tokens: readonly string[], startIndex: number): AddressCandidate | null {
  const number = parseHouseNumber(tokens[startIndex] ?? '');
  if (number === null || belongsToPreviousWord(tokens, startIndex)) return null;

  const startsPhrase = isBoundary(tokens, startIndex - 1);
  const suffix = readHouseNumberSuffix(tokens, startIndex + 1);
  let streetIndex = startIndex + (suffix === null ? 1 : 2);
  // "393, Dean Street"
  if (startIndex === 0 && tokens[streetIndex] === SEPARATOR) streetIndex += 1;
  const match = matchStreet(tokens, streetIndex);
  if (!match) return null;

  const endIndex = streetIndex + match.tokenCount;
  if (COMPANY_SUFFIXES.has(tokens[endIndex] ?? '')) return null;
  // "2 Broadway tickets"
  if (/^(TICKET|SHOW|MUSICAL|PLAY)S$/.test(tokens[endIndex] ?? '')) return null;
  // "11215 Park Slope" names no street, but "100 Flushing" can be a half-typed avenue.
  if (!match.isComplete && number.length === 5 && matchLocalityName(tokens, streetIndex)) return null;
  const trailingTokens = tokens.slice(endIndex, endIndex + MAX_TRAILING_TOKEN_COUNT);
  // Outside Queens, the first of two numbers ends a building's name: "Tower 28 57 Elm St, Brooklyn".
  if (
    suffix?.startsWith('-') &&
    !startsPhrase &&
    (readLocality(trailingTokens).borough ?? 'Queens') !== 'Queens'
  ) {
    return null;
  }
  const { street, isComplete } = match;
  return { houseNumber: number + (suffix ?? ''), street, isComplete, startIndex, trailingTokens };
}

/** Lists the readings of `tokens` as a house number and a street, in text order. */
export function findAddressCandidates(tokens: readonly string[]): AddressCandidate[] {
  const candidates: AddressCandidate[] = [];
  for (let index = 0; index < tokens.length && candidates.length < MAX_CANDIDATE_COUNT; index += 1) {
    const candidate = readCandidate(tokens, index);
    if (candidate) candidates.push(candidate);
  }
  return candidates;
}
