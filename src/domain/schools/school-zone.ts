import type { MultiPolygon } from 'geojson';

import type { Bbl } from '../bbl';
import type { ZoneLevel } from './school';
import { toSearchWords } from '../search/name-match';

export interface SchoolZone {
  level: ZoneLevel;
  geometry: MultiPolygon;
  remarks: string[];
}

export interface ZoneLot {
  bbl: Bbl;
  /** Empty when the city lists the lot by its street alone. */
  houseNumber: string;
  unitCount: number | null;
}

export interface ZoneStreet {
  name: string;
  /** `toSearchWords(name)` */
  words: string[];
  /** In the order of their house numbers. */
  lots: ZoneLot[];
}

const STREET_ABBREVIATIONS = new Map([
  ['blvd', 'boulevard'],
  ['ct', 'court'],
  ['ln', 'lane'],
  ['pkwy', 'parkway'],
  ['rd', 'road'],
]);

/** Splits the city's "34-12 31 AVENUE". In "31 AVENUE" the number belongs to the street. */
export function splitHouseNumber(address: string): { houseNumber: string; street: string } {
  const [, houseNumber = '', street = address] =
    /^(\d\S*(?: 1\/2)?) (?!(?:STREET|AVENUE|ROAD|DRIVE|PLACE|LANE)$)(.+)$/.exec(address) ?? [];
  return { houseNumber, street };
}

function removeOrdinalSuffix(word: string): string {
  return word.replace(/^(\d+)(st|nd|rd|th)$/, '$1');
}

function matchesStreet(street: ZoneStreet, queryWords: readonly string[]): boolean {
  const streetWords = street.words.map(removeOrdinalSuffix);
  return queryWords.every((queryWord) => {
    const word = STREET_ABBREVIATIONS.get(queryWord) ?? removeOrdinalSuffix(queryWord);
    return streetWords.some((streetWord) =>
      /^\d+$/.test(word) ? streetWord === word : streetWord.startsWith(word),
    );
  });
}

/** Keeps the streets that `text` names, and the lots whose house number starts like that of `text`. */
export function filterZoneStreets(streets: readonly ZoneStreet[], text: string): readonly ZoneStreet[] {
  const queryWords = toSearchWords(text);
  if (queryWords.length === 0) return streets;
  const [, typedNumber, typedStreet = ''] = /^\s*(\d[\d-]*[a-z]?)(?:\s+(.*))?$/i.exec(text) ?? [];
  const numberPrefix = typedNumber?.replaceAll('-', '').toUpperCase();
  const streetWords = toSearchWords(typedStreet);
  return streets.flatMap((street) => {
    if (matchesStreet(street, queryWords)) return [street];
    if (numberPrefix === undefined || !matchesStreet(street, streetWords)) return [];
    const lots = street.lots.filter((lot) => lot.houseNumber.replaceAll('-', '').startsWith(numberPrefix));
    return lots.length === 0 ? [] : [{ ...street, lots }];
  });
}
