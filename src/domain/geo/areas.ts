import { z } from 'zod';

import areas from '../../../assets/data/areas.json';
import population from '../../../assets/data/population.json';
import { BOROUGHS, type Borough } from '../bbl';
import type { Coordinates } from '../coordinates';
import { formatOrdinal } from '../format';

/** Fractions of an area's `lotCount` lots. `anyHazard` is moderate rain, the floodplain or Sandy. */
export interface FloodShares {
  lotCount: number;
  anyHazard: number;
  moderateRain: number;
  extremeRain: number;
  floodplain: number;
  sandy: number;
}

/** One of the health department's ZIP areas, which merge small postal ZIPs into a larger neighbor. */
export interface ZipArea {
  zip: string;
  name: string;
  neighborhoods: string[];
  borough: Borough;
  center: Coordinates;
  population: number;
  /** Every postal ZIP of the area, `zip` included. Sum a dataset over all of them. */
  memberZips: string[];
  /** `share` is the fraction of the area's homes in that precinct. Largest first. */
  precincts: { precinct: number; share: number }[];
  flood: FloodShares;
}

export interface Precinct {
  precinct: number;
  name: string;
  neighborhoods: string[];
  borough: Borough;
  /** A point on land inside the precinct. */
  center: Coordinates;
  /** Zero for precinct 22, Central Park. */
  population: number;
  /** The ZIP areas that hold the precinct's homes, largest share first. */
  zips: string[];
  flood: FloodShares;
}

export interface Neighborhood {
  name: string;
  borough: Borough;
  zips: string[];
}

const PRECINCT_NAMES: Record<number, string> = {
  14: 'Midtown South',
  18: 'Midtown North',
  22: 'Central Park',
};

const boroughSchema = z.enum(BOROUGHS);
const populationByZip: Record<string, number> = population.byZip;
const populationByPrecinct: Record<string, number> = population.byPrecinct;

export const ZIP_AREAS: ZipArea[] = areas.zipAreas.map((area) => ({
  ...area,
  name: area.neighborhoods.join(', '),
  borough: boroughSchema.parse(area.borough),
  population: populationByZip[area.zip] ?? 0,
}));

export const PRECINCTS: Precinct[] = areas.precincts.map((area) => ({
  ...area,
  name: `${PRECINCT_NAMES[area.precinct] ?? formatOrdinal(area.precinct)} Precinct`,
  borough: boroughSchema.parse(area.borough),
  population: populationByPrecinct[area.precinct] ?? 0,
}));

export const NEIGHBORHOODS: Neighborhood[] = areas.neighborhoods.map((neighborhood) => ({
  ...neighborhood,
  borough: boroughSchema.parse(neighborhood.borough),
}));

export const POPULATION_VINTAGE: { zip: string; precinct: string } = population.vintage;
export const CITY_FLOOD_SHARES: FloodShares = areas.cityFlood;

const zipAreaByPostalZip = new Map(ZIP_AREAS.flatMap((area) => area.memberZips.map((zip) => [zip, area])));
const precinctByNumber = new Map(PRECINCTS.map((area) => [area.precinct, area]));

/** Null does not mean outside the city: many single-building and post office ZIPs belong to no area. */
export function findZipArea(postalZip: string | null): ZipArea | null {
  return zipAreaByPostalZip.get(postalZip ?? '') ?? null;
}

/** Returns null when the ZIP area spans several neighborhoods, since any one of them can be wrong for an address. */
export function findSoleNeighborhood(postalZip: string | null): string | null {
  const [name = null, ...otherNames] = findZipArea(postalZip)?.neighborhoods ?? [];
  return otherNames.length === 0 ? name : null;
}

export function findPrecinct(precinct: number): Precinct | null {
  return precinctByNumber.get(precinct) ?? null;
}
