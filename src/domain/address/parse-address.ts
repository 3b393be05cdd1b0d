import type { Borough } from '../bbl';
import { isNameWord } from '../text/name-words';
import { type AddressCandidate, findAddressCandidates } from './address-candidates';
import { type Locality, hasUnknownTown, hasUnlistedStateTown, readLocality } from './locality';
import { AMBIGUOUS_PLACE_NAMES, OTHER_STATE_CODES } from './outside-localities';
import { isBoundary, tokenizeAddress } from './tokenize';
import { STREET_TYPES } from './vocabulary';
import { parseZip } from './zip-code';

export const MAX_SEARCH_TEXT_LENGTH = 200;

/** What the text states, in the style of the city's Property Address Directory. The building may not exist. */
export interface StreetAddress {
  kind: 'address';
  /** Keeps its suffix and its Queens hyphen: "12A", "12 1/2", "35-01". */
  houseNumber: string;
  /** Upper case, full words and bare numerals: "WEST 42 STREET". */
  street: string;
  borough?: Borough;
  zip?: string;
}

export interface OutsideNyc {
  kind: 'outsideNyc';
}

/** `other` is a name, a neighborhood, an intersection or a street without a number. */
export type ParsedAddress = StreetAddress | OutsideNyc | { kind: 'zip'; zip: string } | { kind: 'other' };

/** A Queens number has a hyphen; listing sites drop it, which leaves more digits than Nassau County uses. */
const QUEENS_HOUSE_NUMBER_PATTERN = /^(\d+-\d|\d{5}|[78]\d{3})/;
const MAX_LEADING_TOKEN_COUNT = 6;
const MAX_ENDING_TOKEN_COUNT = 12;

/** A name that can stand for a street without its type: "Parkside", "North 7", "Adam Clayton Powell Jr". */
const UNTYPED_STREET_PATTERN = /^([A-Z]+ ){0,2}\S+( JR)?$/;

/** Reads the locality after the street or, when there is none, before the number: "Brooklyn, 393 Dean St". */
function readCandidateLocality(
  tokens: readonly string[],
  { startIndex, trailingTokens }: AddressCandidate,
): Locality {
  const locality = readLocality(trailingTokens);
  if (locality.region !== 'unknown') return locality;
  if (hasUnlistedStateTown(trailingTokens)) return { ...locality, region: 'outside' };
  if (startIndex > MAX_LEADING_TOKEN_COUNT) return locality;
  const leadingLocality = readLocality(tokens.slice(0, startIndex));
  return leadingLocality.isFullyRecognized ? leadingLocality : locality;
}

function resolveCandidate(
  tokens: readonly string[],
  candidate: AddressCandidate,
): StreetAddress | OutsideNyc {
  const { houseNumber, street } = candidate;
  const { region, borough: namedBorough, zip } = readCandidateLocality(tokens, candidate);
  if (region === 'outside' || (region === 'border' && !QUEENS_HOUSE_NUMBER_PATTERN.test(houseNumber))) {
    return { kind: 'outsideNyc' };
  }
  const borough = region === 'border' ? 'Queens' : namedBorough;
  return { kind: 'address', houseNumber, street, ...(borough && { borough }), ...(zip && { zip }) };
}

/** Prefers digits to a spelled number, which is often a building's name: "One Manhattan Square, 252 South St". */
function selectCandidate(tokens: readonly string[], candidates: readonly AddressCandidate[]) {
  const completeCandidates = candidates.filter((candidate) => candidate.isComplete);
  return (
    completeCandidates.find(({ startIndex }) => /^\d/.test(tokens[startIndex] ?? '')) ??
    completeCandidates[0] ??
    candidates.find(({ startIndex, trailingTokens }) => {
      if (!isBoundary(tokens, startIndex - 1)) return false;
      const { zip, isFullyRecognized } = readLocality(trailingTokens);
      return zip !== null && isFullyRecognized;
    })
  );
}

/** Returns whether `tokens[index]` can be the first word of the locality that ends a text. */
function canStartLocality(tokens: readonly string[], index: number, hasAddressWord: boolean): boolean {
  const token = tokens[index] ?? '';
  const startsPhrase = isBoundary(tokens, index - 1);
  // A number at the end of a name is no ZIP code: "Order 12345".
  if (parseZip(token)) return startsPhrase || STREET_TYPES.has(tokens[index - 1] ?? '');
  if (hasAddressWord || token === 'NJ') return true;
  // "Smith, Elizabeth" is a person.
  if (index === tokens.length - 1 && AMBIGUOUS_PLACE_NAMES.has(token)) return false;
  return startsPhrase || /^(NY|NJ|CT)$/.test(tokens.at(-1) ?? '');
}

/** Returns whether text without a street address ends in an outside place: "Carlo's Bakery, Hoboken". */
function endsInOutsidePlace(allTokens: readonly string[]): boolean {
  const tokens = allTokens.slice(-MAX_ENDING_TOKEN_COUNT);
  if (readLocality(tokens).region !== 'outside') return false;
  // "Tempe, AZ" and "Tempe AZ 85281" name a state, although the town is not listed.
  const stateCode = /(?:, ([A-Z]{2})| ([A-Z]{2}) \d{5})$/.exec(tokens.join(' '))?.slice(1).join('') ?? '';
  if (OTHER_STATE_CODES.has(stateCode)) return true;

  const hasAddressWord = tokens.some((token) => /^\d/.test(token) || STREET_TYPES.has(token));
  return tokens.some((_, index) => {
    if (!canStartLocality(tokens, index, hasAddressWord)) return false;
    const { region, isFullyRecognized } = readLocality(tokens.slice(index));
    return region === 'outside' && isFullyRecognized;
  });
}

/**
 * Finds an address inside longer text, such as a message, a page title or the words of a URL. Unlike `parseAddress`
 * it has no length limit, and it needs a street type or a ZIP code, so "2 stops away" is no address.
 */
export function findAddress(text: string): StreetAddress | OutsideNyc | null {
  const tokens = tokenizeAddress(text);
  const candidate = selectCandidate(tokens, findAddressCandidates(tokens));
  if (candidate) return resolveCandidate(tokens, candidate);
  // Without a state code or a number, a place name can be the name of a restaurant or a building.
  const hasStateOrNumber = /\b[A-Z]{2}\b|\d/.test(text);
  return hasStateOrNumber && endsInOutsidePlace(tokens) ? { kind: 'outsideNyc' } : null;
}

/** Typed text can also start with a number and a street without its type: "530 Parkside". */
function findTypedCandidate(tokens: readonly string[]): AddressCandidate | undefined {
  const candidates = findAddressCandidates(tokens);
  return (
    selectCandidate(tokens, candidates) ??
    candidates.find(
      ({ startIndex, street }) =>
        startIndex === 0 &&
        /^\d/.test(tokens[0] ?? '') &&
        UNTYPED_STREET_PATTERN.test(street) &&
        !street.split(' ').some(isNameWord),
    )
  );
}

/** Returns whether the address in typed `text` may lie in a town that the parser lacks: "12 Elm St, Nutley". */
export function mayNameOtherTown(text: string): boolean {
  const candidate = findTypedCandidate(tokenizeAddress(text));
  return candidate !== undefined && hasUnknownTown(candidate.trailingTokens);
}

/** Classifies typed or pasted `text`. Text longer than `MAX_SEARCH_TEXT_LENGTH` is `other`, without being read. */
export function parseAddress(text: string): ParsedAddress {
  if (text.length > MAX_SEARCH_TEXT_LENGTH) return { kind: 'other' };
  const tokens = tokenizeAddress(text);
  const candidate = findTypedCandidate(tokens);
  if (candidate) return resolveCandidate(tokens, candidate);
  if (endsInOutsidePlace(tokens)) return { kind: 'outsideNyc' };

  const { zip, isFullyRecognized } = readLocality(tokens);
  return zip !== null && isFullyRecognized ? { kind: 'zip', zip } : { kind: 'other' };
}
