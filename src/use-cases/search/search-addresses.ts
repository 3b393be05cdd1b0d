import { rollup, sort } from 'd3-array';

import type { Geocoder, GeocoderResult } from '../../api/geocoder';
import {
  MATCH_LEVELS,
  type MatchLevel,
  computeHouseNumberDistance,
  computeMatchLevel,
  formatHouseNumber,
} from '../../domain/address/match-address';
import {
  MAX_SEARCH_TEXT_LENGTH,
  type StreetAddress,
  mayNameOtherTown,
  parseAddress,
} from '../../domain/address/parse-address';
import { isCompleteStreet, normalizeStreet } from '../../domain/address/street';
import { SEPARATOR, tokenizeAddress } from '../../domain/address/tokenize';
import { getBorough } from '../../domain/bbl';
import { isInsideCity } from '../../domain/geo/city-limits';
import { deduplicateBy } from '../../domain/collections';
import type { Coordinates } from '../../domain/coordinates';
import type { BuildingPlace } from '../../domain/place';
import type { UnavailableStatus } from '../../domain/report/report-model';
import { formatName, formatStreetAddress } from '../../domain/text/text-case';

export type AddressSearchResult =
  | { status: 'outsideNyc' }
  /** House number, street and borough are verified. Only a single place may be opened without asking. */
  | { status: 'exact'; places: BuildingPlace[] }
  /** Suggestions and neighbors, best first. They are offered and never opened without asking. */
  | { status: 'nearMiss'; places: BuildingPlace[] }
  | { status: 'none' };

/** Returns the place that may be opened without asking: the only exact match. */
export function findSoleExactMatch(
  result: AddressSearchResult | { status: UnavailableStatus } | undefined,
): BuildingPlace | null {
  return result?.status === 'exact' && result.places.length === 1 ? (result.places[0] ?? null) : null;
}

const MAX_SUGGESTION_COUNT = 6;
const MIN_SUGGESTION_TEXT_LENGTH = 3;

function createPlace({
  bbl,
  bin,
  name,
  houseNumber,
  street,
  zip,
  neighborhood,
  coordinates,
}: GeocoderResult): BuildingPlace {
  const label =
    houseNumber === null
      ? formatName(name)
      : formatStreetAddress(`${formatHouseNumber(houseNumber, getBorough(bbl))} ${street}`);
  return { kind: 'building', bbl, bin, label, zip, neighborhood, coordinates };
}

/** Returns one place per building, in the order of `results`, under the spelling that `rankSpelling` ranks lowest. */
function createPlaces(
  results: GeocoderResult[],
  rankSpelling: (result: GeocoderResult) => number,
): BuildingPlace[] {
  const lotsWithBin = new Set(results.filter(({ bin }) => bin !== null).map(({ bbl }) => bbl));
  const buildingResults = results.filter(({ bbl, bin }) => bin !== null || !lotsWithBin.has(bbl));
  return deduplicateBy(buildingResults, ({ bbl, bin }) => `${bbl}:${bin}`).map((firstResult) => {
    const spellings = buildingResults.filter(
      ({ bbl, bin, houseNumber }) =>
        bbl === firstResult.bbl &&
        bin === firstResult.bin &&
        houseNumber?.replace('-', '') === firstResult.houseNumber?.replace('-', ''),
    );
    return createPlace(sort(spellings, rankSpelling)[0] ?? firstResult);
  });
}

/** Ranks "BROADWAY" before "B'WAY", and "85-03" before "8503". */
function rankCanonicalSpelling({ houseNumber, street }: GeocoderResult): number {
  return (street === normalizeStreet(street) ? 0 : 2) + (houseNumber?.includes('-') ? 0 : 1);
}

/** An odd spelling such as "BERGAN STREET" appears less often in a list of neighbors than the usual one. */
function createSuggestions(results: GeocoderResult[], allResults = results): AddressSearchResult {
  const streetCounts = rollup(
    allResults,
    (group) => group.length,
    ({ street }) => street,
  );
  const places = createPlaces(
    results.filter(({ houseNumber }) => !houseNumber?.endsWith('GARAGE')),
    (result) => rankCanonicalSpelling(result) * allResults.length - (streetCounts.get(result.street) ?? 0),
  );
  return places.length > 0
    ? { status: 'nearMiss', places: places.slice(0, MAX_SUGGESTION_COUNT) }
    : { status: 'none' };
}

function computeResultLevel(
  address: StreetAddress,
  { bbl, houseNumber, street, zip }: GeocoderResult,
): MatchLevel {
  if (houseNumber === null) return 'unrelated';
  return computeMatchLevel(address, { houseNumber, street, zip, borough: getBorough(bbl) });
}

function verifyResults(address: StreetAddress, results: GeocoderResult[]): AddressSearchResult {
  const matches = results.map((result) => ({ result, level: computeResultLevel(address, result) }));
  const exactResults = matches.filter(({ level }) => level === 'exact').map(({ result }) => result);
  if (exactResults.length > 0) {
    return { status: 'exact', places: createPlaces(exactResults, rankCanonicalSpelling) };
  }
  const nearMatches = sort(
    matches.filter(({ level }) => level !== 'unrelated'),
    ({ level }) => MATCH_LEVELS.indexOf(level),
    ({ result }) => (getBorough(result.bbl) === address.borough ? 0 : 1),
    ({ result }) =>
      computeHouseNumberDistance(address.houseNumber, result.houseNumber ?? '', getBorough(result.bbl)),
  );
  return createSuggestions(
    nearMatches.map(({ result }) => result),
    results,
  );
}

/** The ZIP code is never sent: in the geocoder a wrong one overrides both the street and the borough. */
function formatQuery({ houseNumber, street, borough }: StreetAddress): string {
  const streetAddress = formatStreetAddress(`${houseNumber} ${street}`);
  return borough ? `${streetAddress}, ${borough}` : streetAddress;
}

/** The directory lists some Queens numbers without their hyphen, and a range ("120-122") under its first number. */
function removeHyphen(address: StreetAddress): StreetAddress {
  const isQueens = (address.borough ?? 'Queens') === 'Queens';
  return { ...address, houseNumber: address.houseNumber.replace(isQueens ? '-' : /-.*/, '') };
}

/** Searches for an address that is already parsed. Rejects when the geocoder fails. */
export async function searchParsedAddress(
  geocoder: Geocoder,
  address: StreetAddress,
  signal?: AbortSignal,
): Promise<AddressSearchResult> {
  if (!isCompleteStreet(address.street)) {
    const suggestions = await geocoder.autocomplete(formatQuery({ ...address, borough: undefined }), signal);
    const result = verifyResults(address, suggestions);
    if (result.status !== 'none') return result;
  }

  const results = await geocoder.search(formatQuery(address), signal);
  const result = verifyResults(address, results);
  if (result.status === 'exact' || !address.houseNumber.includes('-')) return result;

  const retryResults = await geocoder.search(formatQuery(removeHyphen(address)), signal);
  return verifyResults(address, [...results, ...retryResults]);
}

/** Returns whether each typed word begins a word of the result's name, in either's spelling. */
function matchesTypedWords(typedWords: string[], { name }: GeocoderResult): boolean {
  const nameWords = [...tokenizeAddress(name), ...normalizeStreet(name).split(' ')].map((word) =>
    word.replace('-', ''),
  );
  const canonicalWords = normalizeStreet(typedWords.join(' ')).split(' ');
  return typedWords.every((typedWord, index) =>
    [typedWord, canonicalWords[index] ?? typedWord].some((word) =>
      nameWords.some((nameWord) => nameWord.startsWith(word.replace('-', ''))),
    ),
  );
}

/** Suggests buildings for a half-typed street ("530 ocean par") or the name of a landmark. */
async function suggestBuildings(
  geocoder: Geocoder,
  text: string,
  signal?: AbortSignal,
): Promise<AddressSearchResult> {
  const tokens = tokenizeAddress(text);
  const typedWords = tokens.includes(SEPARATOR) ? tokens.slice(0, tokens.indexOf(SEPARATOR)) : tokens;
  const query = typedWords.join(' ');
  if (query.length < MIN_SUGGESTION_TEXT_LENGTH || !/[A-Z]/.test(query)) return { status: 'none' };

  const suggestions = await geocoder.autocomplete(query, signal);
  const result = createSuggestions(
    suggestions.filter((suggestion) => matchesTypedWords(typedWords, suggestion)),
  );
  const houseNumber = /^\d[\d-]*/.exec(query)?.[0].replace('-', '');
  if (result.status !== 'none' || houseNumber === undefined) return result;

  // Autocomplete misses some addresses and every misspelling.
  const results = await geocoder.search(query, signal);
  return createSuggestions(
    results.filter((candidate) => candidate.houseNumber?.replace('-', '') === houseNumber),
  );
}

/**
 * Searches for the address in `text`. The geocoder answers any text with some city building, so the text is
 * classified before the request and each result is verified after it. Rejects when the geocoder fails.
 */
export async function searchAddresses(
  geocoder: Geocoder,
  text: string,
  signal?: AbortSignal,
): Promise<AddressSearchResult> {
  if (text.length > MAX_SEARCH_TEXT_LENGTH) return { status: 'none' };
  const parsedAddress = parseAddress(text);
  switch (parsedAddress.kind) {
    case 'outsideNyc':
      return { status: 'outsideNyc' };
    case 'zip':
      return { status: 'none' };
    case 'address': {
      const result = await searchParsedAddress(geocoder, parsedAddress, signal);
      const isTownAmbiguous = parsedAddress.borough === undefined && mayNameOtherTown(text);
      return result.status === 'exact' && isTownAmbiguous ? { ...result, status: 'nearMiss' } : result;
    }
    case 'other':
      return suggestBuildings(geocoder, text, signal);
  }
}

/** Lists the buildings around a pin, nearest first. The status is never `exact`: the nearest can be a neighbor. */
export async function searchAddressesNear(
  geocoder: Geocoder,
  coordinates: Coordinates,
  signal?: AbortSignal,
): Promise<AddressSearchResult> {
  if (!isInsideCity(coordinates)) return { status: 'outsideNyc' };
  const results = await geocoder.reverse(coordinates, signal);
  // A building is listed under its street address when it has one besides its names.
  const numberedLots = new Set(
    results.filter(({ houseNumber }) => houseNumber !== null).map(({ bbl }) => bbl),
  );
  return createSuggestions(
    results.filter(({ bbl, houseNumber }) => houseNumber !== null || !numberedLots.has(bbl)),
  );
}
