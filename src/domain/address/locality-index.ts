import { NEIGHBORHOODS } from '../geo/areas';
import { BOROUGHS, type Borough } from '../bbl';
import {
  BORDER_TOWN_NAMES,
  BOROUGH_MISSPELLING_PATTERNS,
  BOROUGH_NAMES,
  NEIGHBORHOOD_NAMES,
  NEIGHBORHOOD_NICKNAMES,
} from './city-localities';
import { OTHER_STATE_NAMES, OUTSIDE_PLACE_NAMES } from './outside-localities';
import { isBoundary } from './tokenize';
import { NAME_ABBREVIATIONS } from './vocabulary';

export type LocalityName =
  | { kind: 'borough' | 'neighborhood'; borough: Borough }
  /** `newYork` is the city or the state. */
  | { kind: 'newYork' | 'newYorkCity' | 'country' | 'borderTown' | 'outsidePlace' | 'otherState' };

export type LocalityNameMatch = LocalityName & { tokenCount: number };

const MAX_NAME_TOKEN_COUNT = 4;

function normalizeNameWord(word: string): string {
  return word === 'ST' ? 'SAINT' : (NAME_ABBREVIATIONS.get(word) ?? word);
}

function createNameKey(name: string): string {
  return name.toUpperCase().replace(/['.]/g, '').split(/[ -]/).map(normalizeNameWord).join(' ');
}

function buildNameIndex(): ReadonlyMap<string, LocalityName> {
  const nameIndex = new Map<string, LocalityName>();
  function addNames(names: string, localityName: LocalityName) {
    for (const name of names.split(', ')) nameIndex.set(createNameKey(name), localityName);
  }

  // A later entry replaces an earlier one of the same name.
  for (const { name, borough } of NEIGHBORHOODS) {
    // A bundled name can be a qualified or compound one: "Astoria (North)-Ditmars-Steinway".
    const plainName = name.replace(/ \(\w+\)/g, '');
    addNames(`${plainName}, ${plainName.replace(/-(?=[A-Z])/g, ', ')}`, { kind: 'neighborhood', borough });
  }
  addNames(OUTSIDE_PLACE_NAMES, { kind: 'outsidePlace' });
  addNames(OTHER_STATE_NAMES, { kind: 'otherState' });
  addNames(BORDER_TOWN_NAMES, { kind: 'borderTown' });
  for (const borough of BOROUGHS) {
    addNames(NEIGHBORHOOD_NAMES[borough], { kind: 'neighborhood', borough });
    addNames(BOROUGH_NAMES[borough], { kind: 'borough', borough });
  }
  for (const [nickname, name] of Object.entries(NEIGHBORHOOD_NICKNAMES)) {
    const neighborhood = nameIndex.get(createNameKey(name));
    if (neighborhood) addNames(nickname, neighborhood);
  }
  addNames('New York, NY, NewYork, New York State, Nueva York', { kind: 'newYork' });
  addNames('New York City, NYC', { kind: 'newYorkCity' });
  addNames('US, USA, United States, United States of America', { kind: 'country' });
  return nameIndex;
}

const NAME_INDEX = buildNameIndex();

/** Matches the longest known place name that starts at `tokens[startIndex]`. */
export function matchLocalityName(tokens: readonly string[], startIndex: number): LocalityNameMatch | null {
  let longestMatch: LocalityNameMatch | null = null;
  let key = '';
  for (let tokenCount = 1; tokenCount <= MAX_NAME_TOKEN_COUNT; tokenCount += 1) {
    const index = startIndex + tokenCount - 1;
    if (isBoundary(tokens, index)) break;
    const word = normalizeNameWord(tokens[index] ?? '');
    key = tokenCount === 1 ? word : `${key} ${word}`;
    const localityName = NAME_INDEX.get(key);
    if (localityName) longestMatch = { ...localityName, tokenCount };
  }
  if (longestMatch) return longestMatch;
  const borough = BOROUGH_MISSPELLING_PATTERNS.find(([, pattern]) =>
    pattern.test(tokens[startIndex] ?? ''),
  )?.[0];
  return borough ? { kind: 'borough', borough, tokenCount: 1 } : null;
}
