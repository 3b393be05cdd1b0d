import { BOROUGHS, type Borough } from '../bbl';
import { type LocalityName, matchLocalityName } from './locality-index';
import { AMBIGUOUS_STATE_CODES, OTHER_STATE_CODES } from './outside-localities';
import { SEPARATOR, isBoundary } from './tokenize';
import { FLOOR_DESIGNATORS, REMARK_WORDS, STREET_TYPES, UNIT_DESIGNATORS, UNIT_WORDS } from './vocabulary';
import { findZipBorough, isBorderZip, parseZip } from './zip-code';

export interface Locality {
  /** `border` is a town or ZIP code that Queens shares with Nassau County. */
  region: 'city' | 'border' | 'outside' | 'unknown';
  borough: Borough | null;
  zip: string | null;
  /** False when the text also holds words that are no place name, state or ZIP code. */
  isFullyRecognized: boolean;
}

type LocalityPart =
  | LocalityName
  | { kind: 'zip'; zip: string }
  | { kind: 'word'; word: string }
  | { kind: 'separator' | 'ignored' };

/** British and Canadian postal codes: "SW1A 2AA", "M5V 3L9". */
const FOREIGN_POSTAL_CODE_PATTERN = /^([A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}|[A-Z]\d[A-Z] \d[A-Z]\d)$/;

/** The start of one of these is half-typed, and no other town. */
const CITY_NAMES = [...BOROUGHS, 'New York'].map((name) => name.toUpperCase());

function isTownName(part: LocalityPart | undefined): boolean {
  if (part?.kind === 'word') return /^[A-Z]{3,}$/.test(part.word) && !UNIT_WORDS.has(part.word);
  return part !== undefined && /^(borough|neighborhood|borderTown|outsidePlace|otherState)$/.test(part.kind);
}

/** A two-letter word is a state only after a town: "Miami FL", but not "9th FL" or a half-typed "Flushing". */
function isStateCode(tokens: readonly string[], index: number, parts: readonly LocalityPart[]): boolean {
  const code = tokens[index] ?? '';
  if (!OTHER_STATE_CODES.has(code)) return false;
  if (code === 'NJ') return true;
  const followsSeparator = parts.at(-1)?.kind === 'separator';
  const town = parts.at(followsSeparator ? -2 : -1);
  const zip = parseZip(tokens[index + 1] ?? '');
  if (zip) return findZipBorough(zip) === null;
  if (!isTownName(town) || (town?.kind === 'borough' && code === 'NE')) return false;
  const endsPhrase =
    isBoundary(tokens, index + 1) || matchLocalityName(tokens, index + 1)?.kind === 'country';
  if (AMBIGUOUS_STATE_CODES.has(code))
    return endsPhrase && (followsSeparator || town?.kind === 'outsidePlace');
  return endsPhrase || code !== 'FL';
}

/** Counts the tokens of a unit such as "APT # 4B", or of a remark up to the next separator; otherwise 0. */
function countIgnoredTokens(tokens: readonly string[], startIndex: number): number {
  let index = startIndex;
  if (REMARK_WORDS.has(tokens[index] ?? '')) {
    while (!isBoundary(tokens, index)) index += 1;
    return index - startIndex;
  }
  while (UNIT_DESIGNATORS.has(tokens[index] ?? '')) index += 1;
  if (index === startIndex) return 0;
  // In "3rd floor Brooklyn" the id comes first.
  const lacksId =
    FLOOR_DESIGNATORS.has(tokens[index - 1] ?? '') && !/^\d{1,3}[A-Z]{0,2}$/.test(tokens[index] ?? '');
  const startsName = (tokens[index] ?? '').length > 2 && matchLocalityName(tokens, index) !== null;
  return index - startIndex + (lacksId || startsName || isBoundary(tokens, index) ? 0 : 1);
}

function readPart(
  tokens: readonly string[],
  index: number,
  parts: readonly LocalityPart[],
): [LocalityPart, number] {
  const token = tokens[index] ?? '';
  if (token === SEPARATOR) return [{ kind: 'separator' }, 1];
  const zip = parseZip(token);
  if (zip) return [{ kind: 'zip', zip }, 1];

  const name = matchLocalityName(tokens, index);
  if (name) {
    // "Georgia Ave" is a cross street, but "Stamford CT" is a town.
    const nextWord = tokens[index + name.tokenCount] ?? '';
    const namesStreet = STREET_TYPES.has(nextWord) && nextWord !== 'CT';
    return namesStreet ? [{ kind: 'ignored' }, name.tokenCount + 1] : [name, name.tokenCount];
  }
  if (isStateCode(tokens, index, parts)) return [{ kind: 'otherState' }, 1];
  const ignoredTokenCount = countIgnoredTokens(tokens, index);
  if (ignoredTokenCount > 0) return [{ kind: 'ignored' }, ignoredTokenCount];
  if (FOREIGN_POSTAL_CODE_PATTERN.test(`${token} ${tokens[index + 1]}`)) return [{ kind: 'outsidePlace' }, 2];
  return [{ kind: 'word', word: token }, 1];
}

function readParts(tokens: readonly string[]): LocalityPart[] {
  const parts: LocalityPart[] = [];
  for (let index = 0; index < tokens.length;) {
    const [part, tokenCount] = readPart(tokens, index, parts);
    // A state and a ZIP code end an address. Whatever follows belongs to another sentence.
    const endsAddress = part.kind === 'zip' && /^(newYork|otherState)$/.test(parts.at(-1)?.kind ?? '');
    parts.push(part);
    index += tokenCount;
    if (endsAddress) break;
  }
  return parts;
}

function findPartRegion(
  part: LocalityPart,
  previousPart: LocalityPart | undefined,
): Locality['region'] | null {
  switch (part.kind) {
    case 'borough':
    case 'neighborhood':
    case 'newYorkCity':
      return 'city';
    case 'newYork':
      return previousPart?.kind === 'newYork' ? 'city' : null;
    case 'borderTown':
      return 'border';
    case 'outsidePlace':
    case 'otherState':
      return 'outside';
    case 'zip':
      if (findZipBorough(part.zip)) return 'city';
      return isBorderZip(part.zip) ? 'border' : 'outside';
    default:
      return null;
  }
}

/** An address runs from the specific to the general, so the last place decides: "Chelsea, London". */
function findRegion(parts: readonly LocalityPart[]): Locality['region'] {
  const kinds = parts.map((part) => part.kind);
  if (kinds.lastIndexOf('otherState') > kinds.lastIndexOf('newYork')) return 'outside';
  // The outside ZIP code of "Brooklyn, NY 12215" is a typing error.
  if (kinds.includes('borough') && kinds.includes('newYork')) return 'city';
  const region =
    parts.flatMap((part, index) => findPartRegion(part, parts[index - 1]) ?? []).at(-1) ?? 'unknown';
  return region === 'border' && kinds.includes('borough') ? 'city' : region;
}

/** Returns whether `tokens` end in an unlisted town of New York State: "Pine Plains, NY". */
export function hasUnlistedStateTown(tokens: readonly string[]): boolean {
  const parts = readParts(tokens);
  const stateIndex = parts.findIndex((part) => part.kind === 'newYork');
  if (stateIndex < 0) return false;
  const hasSeparator = parts[stateIndex - 1]?.kind === 'separator';
  // Without a comma, the words before "New York" are more likely a remark than a town.
  if (!hasSeparator && !tokens.includes('NY')) return false;
  const precedingParts = parts.slice(0, hasSeparator ? stateIndex - 1 : stateIndex);
  const townParts = precedingParts.slice(
    precedingParts.map((part) => part.kind).lastIndexOf('separator') + 1,
  );
  const words = townParts.flatMap((part) => (part.kind === 'word' ? [part.word] : []));
  return (
    isTownName(townParts.at(-1)) &&
    (words.at(-1) ?? '').length > 3 &&
    words.length <= 3 &&
    !words.some((word) => UNIT_WORDS.has(word))
  );
}

/** Returns whether `tokens` name no place in the city, but hold words that can be an unlisted town: ", Nutley". */
export function hasUnknownTown(tokens: readonly string[]): boolean {
  const parts = readParts(tokens);
  if (findRegion(parts) !== 'unknown') return false;
  const phrases = parts
    .map((part) => (part.kind === 'word' ? part.word : SEPARATOR))
    .join(' ')
    .split(SEPARATOR);
  return phrases.some((phrase) => {
    const name = phrase.trim();
    const words = name.split(' ');
    return (
      isTownName({ kind: 'word', word: words.at(-1) ?? '' }) &&
      !words.some((word) => UNIT_WORDS.has(word) || STREET_TYPES.has(word)) &&
      !CITY_NAMES.some((cityName) => cityName.startsWith(name))
    );
  });
}

/** Reads the town, borough, state and ZIP code in `tokens`, which must not include the address's own street. */
export function readLocality(tokens: readonly string[]): Locality {
  const parts = readParts(tokens).filter((part) => part.kind !== 'separator');
  const zip =
    parts
      .flatMap((part) =>
        part.kind === 'zip' && findPartRegion(part, undefined) !== 'outside' ? [part.zip] : [],
      )
      .at(-1) ?? null;
  const [namedBorough] = parts.flatMap((part) => (part.kind === 'borough' ? [part.borough] : []));
  const [neighborhoodBorough] = parts.flatMap((part) => (part.kind === 'neighborhood' ? [part.borough] : []));
  return {
    region: findRegion(parts),
    borough: namedBorough ?? (zip === null ? null : findZipBorough(zip)) ?? neighborhoodBorough ?? null,
    zip,
    isFullyRecognized: parts.every((part) => part.kind !== 'word' && part.kind !== 'ignored'),
  };
}
