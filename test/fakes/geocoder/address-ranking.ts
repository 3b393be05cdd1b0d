import { removeHyphen, type AddressIndex, type GeocoderAddress } from './address-index';
import { isGenericToken, type SearchText } from './search-text';

const CANDIDATE_STREET_COUNT = 10;

// A house number in the typed ZIP outranks the right street, and the borough only breaks ties.
const STREET_SCORE = 10;
const HOUSE_SCORE = 6;
const HOUSE_IN_ZIP_SCORE = 11;
const BOROUGH_SCORE = 0.1;

function sumWeights(tokens: string[]): number {
  return tokens.reduce((sum, token) => sum + (isGenericToken(token) ? 1 : 4), 0);
}

/** The weighted share of words that the input and the street have in common, from 0 to 1. */
function computeSimilarity(inputTokens: string[], streetTokens: string[]): number {
  const sharedWeight = sumWeights(streetTokens.filter((token) => inputTokens.includes(token)));
  return sharedWeight === 0 ? 0 : (2 * sharedWeight) / (sumWeights(inputTokens) + sumWeights(streetTokens));
}

/** Autocomplete needs every typed word in the street; the last one may be incomplete. */
function isCompletion(
  { streetText, streetTokens: inputTokens }: SearchText,
  streetTokens: string[],
): boolean {
  const lastWord = /\w*$/.exec(streetText)?.[0] ?? '';
  return inputTokens.every(
    (token, index) =>
      streetTokens.includes(token) ||
      (index === inputTokens.length - 1 && streetTokens.some((word) => word.startsWith(lastWord || token))),
  );
}

/** Returns matches, best first. A search falls back to any address that shares a word or the house number. */
export async function rankAddresses(
  index: AddressIndex,
  input: SearchText,
  mode: 'search' | 'autocomplete',
): Promise<GeocoderAddress[]> {
  const streetScores = new Map<string, number>();
  for (const [street, tokens] of await index.getStreets()) {
    const similarity = computeSimilarity(input.streetTokens, tokens);
    const isMatch = mode === 'search' ? similarity > 0 : isCompletion(input, tokens);
    if (isMatch) streetScores.set(street, STREET_SCORE * similarity);
  }
  const bestStreets = [...streetScores]
    .sort(
      ([firstName, firstScore], [secondName, secondScore]) =>
        secondScore - firstScore || (firstName < secondName ? -1 : 1),
    )
    .slice(0, CANDIDATE_STREET_COUNT)
    .map(([street]) => street);

  function isSameHouse(address: GeocoderAddress): boolean {
    return (
      input.houseNumber !== null && removeHyphen(address.houseNumber) === removeHyphen(input.houseNumber)
    );
  }

  function isResult(address: GeocoderAddress): boolean {
    if (mode === 'search') return streetScores.has(address.street) || isSameHouse(address);
    return streetScores.has(address.street) && (input.houseNumber === null || isSameHouse(address));
  }

  function computeScore(address: GeocoderAddress): number {
    return (
      (streetScores.get(address.street) ?? 0) +
      (isSameHouse(address) ? HOUSE_SCORE : 0) +
      (isSameHouse(address) && address.zip === input.zip ? HOUSE_IN_ZIP_SCORE : 0) +
      (Number(address.bbl[0]) === input.boroughCode ? BOROUGH_SCORE : 0)
    );
  }

  return (await index.findCandidates(input.houseNumber, bestStreets))
    .filter(isResult)
    .map((address) => ({ address, score: computeScore(address) }))
    .sort(
      (first, second) => second.score - first.score || Number(first.address.bbl) - Number(second.address.bbl),
    )
    .map(({ address }) => address);
}
