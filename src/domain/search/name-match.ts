import { sort } from 'd3-array';

import { createWordSet } from '../collections';
import { foldText } from '../text/fold-text';

const IGNORED_WORDS = createWordSet('the and');

/** Splits a name into comparable words: "P.S. 011" gives "ps" and "11", and "Joe’s Café" gives "joes" and "cafe". */
export function toSearchWords(text: string): string[] {
  const words = foldText(text)
    .replace(/'/g, '')
    .replace(/\b([a-z])\. ?(?=[a-z]\b)/g, '$1')
    .replace(/\b(ps|is|ms|hs|jhs)(?=\d)/g, '$1 ')
    .replace(/\b0+(?=\d)/g, '')
    .split(/[^a-z\d]+/)
    .filter(Boolean);
  const significantWords = words.filter((word) => !IGNORED_WORDS.has(word));
  return significantWords.length > 0 ? significantWords : words;
}

export interface IndexEntry<Item> {
  item: Item;
  words: string[];
  /** `words` without spaces, so that "parkslope" finds "Park Slope". */
  compactName: string;
  /** Words that can narrow a match but not make one, such as the borough. */
  contextWords: string[];
}

export function createIndexEntry<Item>(
  item: Item,
  name: string,
  contextWords: string[] = [],
): IndexEntry<Item> {
  const words = toSearchWords(name);
  return { item, words, compactName: words.join(''), contextWords };
}

function hasPrefix(words: readonly string[], prefix: string): boolean {
  return words.some((word) => word.startsWith(prefix));
}

/** Returns null for no match. Lower is closer: the whole name, whole words, then the beginnings of words. */
function computeMatchRank(
  queryWords: string[],
  compactQuery: string,
  entry: IndexEntry<unknown>,
): number | null {
  const { words, compactName, contextWords } = entry;
  if (compactName === compactQuery) return 0;
  const isNamePrefix = compactName.startsWith(compactQuery);
  if (!isNamePrefix) {
    if (!queryWords.some((word) => compactName.includes(word) && hasPrefix(words, word))) return null;
    if (!queryWords.every((word) => hasPrefix(words, word) || hasPrefix(contextWords, word))) return null;
    if (queryWords.filter((word) => !contextWords.includes(word)).join('') === compactName) return 0;
  }
  const hasWholeWords = queryWords.every((word) => words.includes(word) || contextWords.includes(word));
  return (hasWholeWords ? 1 : 3) + (isNamePrefix ? 0 : 1);
}

/** Returns the items whose names match `queryWords` in any order, closest first. Ties keep the index's order. */
export function searchIndex<Item>(index: readonly IndexEntry<Item>[], queryWords: string[]): Item[] {
  if (queryWords.length === 0) return [];
  const compactQuery = queryWords.join('');
  const matches: { item: Item; rank: number }[] = [];
  for (const entry of index) {
    const rank = computeMatchRank(queryWords, compactQuery, entry);
    if (rank !== null) matches.push({ item: entry.item, rank });
  }
  return sort(matches, (match) => match.rank).map((match) => match.item);
}

/** Filters and orders a short list that has no prebuilt index. */
export function searchByName<Item>(
  items: readonly Item[],
  getName: (item: Item) => string,
  queryWords: string[],
) {
  return searchIndex(
    items.map((item) => createIndexEntry(item, getName(item))),
    queryWords,
  );
}
