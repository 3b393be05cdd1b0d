import { NEIGHBORHOOD_NICKNAMES } from '../address/city-localities';
import { parseAddress } from '../address/parse-address';
import { findZipArea, NEIGHBORHOODS, ZIP_AREAS } from '../areas';
import { deduplicateBy } from '../collections';
import { joinDetails } from '../format';
import { getZipPath } from '../links';
import { createIndexEntry, searchIndex, toSearchWords } from './name-match';
import type { SearchHit, SearchResult } from './search-result';

const NEIGHBORHOOD_INDEX = NEIGHBORHOODS.map((neighborhood) =>
  createIndexEntry(neighborhood, neighborhood.name, toSearchWords(neighborhood.borough)),
);

const WORDS_BY_NICKNAME = new Map(
  Object.entries(NEIGHBORHOOD_NICKNAMES).map(([nickname, name]) => [
    toSearchWords(nickname).join(''),
    toSearchWords(name),
  ]),
);

/** Returns one result for each ZIP report of the matching neighborhoods. */
export function searchNeighborhoods(text: string): SearchResult[] {
  const typedWords = toSearchWords(text).map((word) => (word === 'saint' ? 'st' : word));
  const nicknameWords = WORDS_BY_NICKNAME.get(typedWords.join('')) ?? [];
  const rows = [nicknameWords, typedWords]
    .flatMap((words) => searchIndex(NEIGHBORHOOD_INDEX, words))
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
