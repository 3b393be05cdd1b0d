import { NEIGHBORHOOD_NICKNAMES } from '../address/city-localities';
import { parseAddress } from '../address/parse-address';
import { findZipArea, NEIGHBORHOODS, ZIP_AREAS } from '../geo/areas';
import { deduplicateBy } from '../collections';
import { joinDetails } from '../format';
import { getZipPath } from '../links';
import { createIndexEntry, searchIndex, toSearchWords } from './name-match';
import type { SearchHit, SearchResult } from './search-result';
import { correctSpelling } from './spelling';

const NEIGHBORHOOD_INDEX = NEIGHBORHOODS.map((neighborhood) =>
  createIndexEntry(neighborhood, neighborhood.name, toSearchWords(neighborhood.borough)),
);

const NEIGHBORHOOD_WORDS = [...new Set(NEIGHBORHOOD_INDEX.flatMap((entry) => entry.words))];

const WORDS_BY_NICKNAME = new Map(
  Object.entries(NEIGHBORHOOD_NICKNAMES).map(([nickname, name]) => [
    toSearchWords(nickname).join(''),
    toSearchWords(name),
  ]),
);

function findNeighborhoods(words: string[]) {
  const neighborhoods = searchIndex(NEIGHBORHOOD_INDEX, words);
  if (neighborhoods.length > 0) return neighborhoods;
  const correctedWords = words.map((word) => correctSpelling(word, NEIGHBORHOOD_WORDS));
  return searchIndex(NEIGHBORHOOD_INDEX, correctedWords);
}

/** Returns one result for each ZIP report of the matching neighborhoods. */
export function searchNeighborhoods(text: string): SearchResult[] {
  const typedWords = toSearchWords(text).map((word) => (word === 'saint' ? 'st' : word));
  const nicknameWords = WORDS_BY_NICKNAME.get(typedWords.join('')) ?? [];
  const rows = [nicknameWords, typedWords]
    .flatMap(findNeighborhoods)
    .flatMap((neighborhood) => neighborhood.zips.map((zip) => ({ ...neighborhood, zip })));
  return deduplicateBy(rows, (row) => row.zip).map(({ name, borough, zip }) => ({
    kind: 'neighborhood',
    title: name,
    subtitle: joinDetails(`ZIP ${zip}`, borough),
    path: getZipPath(zip),
  }));
}

/** Finds the area of a whole ZIP code, or the areas that begin with the typed digits. */
export function searchZipAreas(text: string): SearchHit[] {
  const parsedText = parseAddress(text);
  if (parsedText.kind !== 'zip')
    return ZIP_AREAS.flatMap(({ zip }) => (zip.startsWith(text) ? [{ kind: 'zip', zip }] : []));
  const zip = findZipArea(parsedText.zip)?.zip;
  if (zip === undefined) return [];
  return [
    zip === parsedText.zip ? { kind: 'zip', zip } : { kind: 'zip', zip, note: `Includes ${parsedText.zip}` },
  ];
}
