import { matchLocalityName } from './locality-index';
import { isBoundary, isStreetNumber, tokenizeAddress } from './tokenize';
import {
  COMPANY_SUFFIXES,
  DIRECTIONS,
  NAME_ABBREVIATIONS,
  NON_STREET_WORDS,
  REMARK_WORDS,
  SECONDARY_STREET_TYPES,
  STANDALONE_STREETS,
  STREET_NICKNAMES,
  STREET_SUFFIXES,
  STREET_TYPES,
  UNIT_DESIGNATORS,
} from './vocabulary';

export interface StreetMatch {
  /** The canonical form, such as "WEST 42 STREET". */
  street: string;
  tokenCount: number;
  /** False when nothing marks the words as a street, as in "530 Parkside". */
  isComplete: boolean;
}

const MAX_STREET_TOKEN_COUNT = 8;

function formatStreetWord(words: readonly string[], index: number): string {
  const word = words[index] ?? '';
  const nextWord = words[index + 1];
  const followsLeadingAvenue = index === 1 && STREET_TYPES.get(words[0] ?? '') === 'AVENUE';
  if (isStreetNumber(word)) return String(parseInt(word, 10));
  if (followsLeadingAvenue && word.length === 1) return word;
  if (word === 'ST' && nextWord && (index === 0 || followsLeadingAvenue)) return 'SAINT';
  if (word === 'DR' && nextWord && index === 0) return word;
  if (word === 'B' && index === 0 && isStreetNumber(nextWord ?? '')) return 'BEACH';

  // A single letter inside a name is an initial: "Thomas S Boyland Street".
  const direction = DIRECTIONS.get(word);
  if (direction) return index === 0 || !nextWord || isStreetNumber(nextWord) ? direction : word;
  const spellingMaps = [
    STREET_TYPES,
    SECONDARY_STREET_TYPES,
    STANDALONE_STREETS,
    STREET_SUFFIXES,
    NAME_ABBREVIATIONS,
  ];
  const nickname = words.length === 1 ? STREET_NICKNAMES.get(word) : undefined;
  return nickname ?? spellingMaps.find((spellings) => spellings.has(word))?.get(word) ?? word;
}

function formatStreet(words: readonly string[]): string {
  return words.map((_, index) => formatStreetWord(words, index)).join(' ');
}

/** Returns the canonical form of a street name: "WEST 42 STREET" for "W. 42nd St". */
export function normalizeStreet(text: string): string {
  return formatStreet(tokenizeAddress(text));
}

function isStreetWord(tokens: readonly string[], index: number): boolean {
  const word = tokens[index] ?? '';
  if (isBoundary(tokens, index)) return false;
  if (/\d/.test(word)) return isStreetNumber(word);
  if (word === 'THE') return tokens[index - 1] === 'OF' || STANDALONE_STREETS.has(tokens[index + 1] ?? '');
  return ![UNIT_DESIGNATORS, REMARK_WORDS, NON_STREET_WORDS, COMPANY_SUFFIXES].some((words) =>
    words.has(word),
  );
}

/** Counts the words of "Avenue J", "Avenue of the Americas", "Avenue St John" or "Route 46"; otherwise 0. */
function countLeadingTypeWords([first = '', second = '', third]: readonly string[]): number {
  if (/^(ROUTE|RTE?|HIGHWAY|HWY)$/.test(first) && isStreetNumber(second)) return 2;
  if (STREET_TYPES.get(first) !== 'AVENUE') return 0;
  if (/^[A-Z]$/.test(second)) return 2;
  if (!third) return 0;
  if (second === 'OF') return third === 'THE' || third === 'PUERTO' ? 4 : 3;
  return second === 'ST' || second === 'SAINT' ? 3 : 0;
}

/** Returns whether `words[index]`, which follows a street type, still belongs to the street. */
function continuesStreet(words: readonly string[], index: number): boolean {
  const word = words[index] ?? '';
  const previousWord = words[index - 1] ?? '';
  const previousType = STREET_TYPES.get(previousWord) ?? STANDALONE_STREETS.get(previousWord) ?? previousWord;
  const startsLocality = matchLocalityName(words, index) !== null;

  const direction = word === 'NO' ? undefined : DIRECTIONS.get(word);
  if (direction) {
    // Brooklyn has a Plaza Street East and a Plaza Street West.
    if (words[0] === 'PLAZA') return true;
    // No other street of the city has these endings, so the word is a unit or begins a locality.
    if (previousType === 'STREET' || previousType === 'BROADWAY') return false;
    // The only numbered avenue with a direction is Seventh Avenue South.
    if (previousType === 'AVENUE' && isStreetNumber(words[0] ?? '') && direction !== 'SOUTH') return false;
    // "Union Square East New York" keeps its direction; "Atlantic Avenue East New York" does not.
    return !startsLocality || !/^(AVENUE|BOULEVARD|ROAD|PLACE|BOWERY)$/.test(previousType);
  }
  if (startsLocality) return false;
  if (STREET_SUFFIXES.has(word)) return true;
  return STREET_TYPES.has(word) && previousType !== 'STREET' && previousType !== 'AVENUE';
}

/** Returns the index of the word that marks `words` as a street, or -1. */
function findTypeIndex(words: readonly string[]): number {
  const typeIndex = words.findIndex((word, index) => {
    if (STANDALONE_STREETS.has(word)) return index <= 1;
    if (index === 0) return STREET_NICKNAMES.has(word);
    if (words[0] === 'COLUMBIA' && NAME_ABBREVIATIONS.get(word) === 'HEIGHTS') return true;
    // "Central Park West", "Concourse Village East"
    return (
      STREET_TYPES.has(word) || (/^(PARK|PK|VILLAGE)$/.test(word) && DIRECTIONS.has(words[index + 1] ?? ''))
    );
  });
  if (typeIndex >= 0) return typeIndex;
  return words.findIndex((word, index) => index > 0 && index <= 2 && SECONDARY_STREET_TYPES.has(word));
}

/** Counts the words of a street that has a type; otherwise 0. */
function countCompleteStreetWords(words: readonly string[]): number {
  const leadingTypeWordCount = countLeadingTypeWords(words);
  if (leadingTypeWordCount > 0) return Math.min(leadingTypeWordCount, words.length);

  const typeIndex = findTypeIndex(words);
  // A number inside a street comes right before the type. Any other is the house number of a later address.
  if (typeIndex < 0 || words.slice(0, Math.max(0, typeIndex - 1)).some(isStreetNumber)) return 0;
  if (STANDALONE_STREETS.has(words[typeIndex] ?? '') && isStreetNumber(words[0] ?? '')) return 0;
  let wordCount = typeIndex + 1;
  while (wordCount < words.length && continuesStreet(words, wordCount)) wordCount += 1;
  return wordCount;
}

/** Reads the street that starts at `tokens[startIndex]`, up to the unit, locality or remark that follows it. */
export function matchStreet(tokens: readonly string[], startIndex: number): StreetMatch | null {
  const words: string[] = [];
  while (words.length < MAX_STREET_TOKEN_COUNT && isStreetWord(tokens, startIndex + words.length)) {
    words.push(tokens[startIndex + words.length] ?? '');
  }
  const [firstWord = '', secondWord = ''] = words;
  // In "42 Street" and "5 Avenue Brooklyn" the number names the street.
  const startsWithType = /^(STREET|AVENUE)$/.test(STREET_TYPES.get(firstWord) ?? '');
  const startsWithSaint = firstWord === 'ST' && /^[A-Z]{3}/.test(secondWord) && !matchLocalityName(words, 1);
  if (startsWithType && !startsWithSaint && countLeadingTypeWords(words) === 0) return null;

  const wordCount = countCompleteStreetWords(words);
  if (wordCount > 0)
    return { street: formatStreet(words.slice(0, wordCount)), tokenCount: wordCount, isComplete: true };

  // A street can be named after a place: "West Houston", "Fort Washington", "New Jersey".
  const hasPrefix = DIRECTIONS.has(firstWord) || /^(FORT|FT|MOUNT|MT|SAINT|ST|NEW|OLD)$/.test(firstWord);
  const nameIndex = hasPrefix ? 1 : 0;
  const localityIndex = words.findIndex(
    (_, index) => matchLocalityName(words, index) !== null && index > nameIndex,
  );
  const nameWords = localityIndex < 0 ? words : words.slice(0, localityIndex);
  if (nameWords.length === 0 || (nameWords.length === 1 && STREET_TYPES.has(firstWord))) return null;
  const street = formatStreet(nameWords);
  // "W 42nd" is how people abbreviate a crosstown street.
  const isCrossStreet = /^(EAST|WEST) \d+$/.test(street) && /\D$/.test(secondWord);
  return {
    street: isCrossStreet ? `${street} STREET` : street,
    tokenCount: nameWords.length,
    isComplete: isCrossStreet,
  };
}

/** Returns false for a street that lacks its type, such as "PARKSIDE". */
export function isCompleteStreet(street: string): boolean {
  return matchStreet(tokenizeAddress(street), 0)?.isComplete ?? false;
}
