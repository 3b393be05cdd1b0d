import { NEIGHBORHOOD_NICKNAMES } from '../address/city-localities';
import { findZipArea, PRECINCTS, ZIP_AREAS } from '../geo/areas';
import type { Borough } from '../bbl';
import { foldText } from '../text/fold-text';
import { formatList, joinDetails } from '../format';
import type { Geography } from './map-layers';

/** A ZIP area or a precinct, as maps and ranked lists show it. */
export interface MapArea {
  /** The ZIP area's id or the precinct's number. */
  id: string;
  title: string;
  /** "Flatbush, Prospect Lefferts Gardens · Brooklyn" */
  subtitle: string;
  neighborhoods: string[];
  population: number;
  /** The postal ZIP codes of a ZIP area, or the ZIP areas that hold a precinct's homes. */
  zips: string[];
}

const NAMED_NEIGHBORHOOD_COUNT = 2;

function describeLocation({ neighborhoods, borough }: { neighborhoods: string[]; borough: Borough }): string {
  return joinDetails(neighborhoods.slice(0, NAMED_NEIGHBORHOOD_COUNT).join(', '), borough);
}

export const MAP_AREAS: Record<Geography, MapArea[]> = {
  zip: ZIP_AREAS.map((area) => ({
    id: area.zip,
    title: area.zip,
    subtitle: describeLocation(area),
    neighborhoods: area.neighborhoods,
    population: area.population,
    zips: area.memberZips,
  })),
  precinct: PRECINCTS.map((area) => ({
    id: String(area.precinct),
    title: area.name,
    subtitle: describeLocation(area),
    neighborhoods: area.neighborhoods,
    population: area.population,
    zips: area.zips,
  })),
};

export const GEOGRAPHY_NAMES: Record<Geography, { label: string; singular: string; plural: string }> = {
  zip: { label: 'ZIP', singular: 'ZIP code', plural: 'ZIP codes' },
  precinct: { label: 'Precinct', singular: 'precinct', plural: 'precincts' },
};

/** A member ZIP code, such as 11249, finds the area that it is merged into. */
export function findMapArea(geography: Geography, id: string): MapArea | null {
  const areaId = geography === 'zip' ? findZipArea(id)?.zip : id;
  return MAP_AREAS[geography].find((area) => area.id === areaId) ?? null;
}

/** Returns "Includes 11249", or null for a ZIP area with one postal ZIP code. */
export function describeMergedZips({ id, zips }: Pick<MapArea, 'id' | 'zips'>): string | null {
  const otherZips = zips.filter((zip) => zip !== id);
  return otherZips.length > 0 ? `Includes ${formatList(otherZips)}` : null;
}

function splitWords(text: string): string[] {
  return (
    foldText(text)
      .replace(/['.]/g, '')
      .match(/[\p{L}\d]+/gu) ?? []
  );
}

const wordsByArea = new Map<MapArea, string[]>();

function listAreaWords(area: MapArea): string[] {
  const words =
    wordsByArea.get(area) ??
    splitWords([area.id, area.title, area.subtitle, ...area.neighborhoods, 'ZIP'].join(' '));
  wordsByArea.set(area, words);
  return words;
}

function matchesWord(area: MapArea, typedWord: string): boolean {
  return area.zips.includes(typedWord) || listAreaWords(area).some((word) => word.startsWith(typedWord));
}

const NAMES_BY_NICKNAME = new Map(Object.entries(NEIGHBORHOOD_NICKNAMES));

/** Matches an area by a nickname, or when each word of `filterText` begins its number or a name, or is one of its ZIP codes. */
export function createAreaFilter(filterText: string): (area: MapArea) => boolean {
  const typedWords = splitWords(filterText.replace(/(\d{5})-\d{4}/, '$1')).filter((word) => word !== 'the');
  const fullName = NAMES_BY_NICKNAME.get(typedWords.join(' '));
  const wordLists = fullName === undefined ? [typedWords] : [typedWords, splitWords(fullName)];
  return (area) => wordLists.some((words) => words.every((word) => matchesWord(area, word)));
}
