import { z } from 'zod';

import { bblSchema, binSchema } from '../bbl';
import { getPlacePath } from '../links';
import { describePlace, getPlaceLabel, type Place } from '../place';
import type { RestaurantGrade } from '../restaurants/restaurant';

export const MAX_GROUP_RESULT_COUNT = 25;

const buildingPlaceSchema = z.object({
  kind: z.literal('building'),
  bbl: bblSchema,
  bin: binSchema.nullable(),
  label: z.string(),
  zip: z.string().nullable(),
  neighborhood: z.string().optional(),
  coordinates: z.object({ lat: z.number(), lon: z.number() }).nullable(),
});

const listedResultSchema = z.object({
  kind: z.enum(['neighborhood', 'restaurant', 'school', 'landlord']),
  title: z.string(),
  subtitle: z.string(),
  path: z.string(),
});

/** Recent searches are stored in this shape, so a change to it needs a migration. */
export const searchResultSchema = z.union([
  buildingPlaceSchema,
  z.object({ kind: z.literal('zip'), zip: z.string() }),
  listedResultSchema,
]);

/** Anything that the search box can open. */
export type SearchResult = Place | z.infer<typeof listedResultSchema>;

/** A result with details that hold only for this search, which the recent searches leave out. */
export type SearchHit = SearchResult & { grade?: RestaurantGrade; note?: string };

function isPlace(result: SearchResult): result is Place {
  return result.kind === 'building' || result.kind === 'zip';
}

export function getResultTitle(result: SearchResult): string {
  return isPlace(result) ? getPlaceLabel(result) : result.title;
}

export function getResultSubtitle(result: SearchResult): string {
  return isPlace(result) ? describePlace(result) : result.subtitle;
}

export function getResultPath(result: SearchResult): string {
  return isPlace(result) ? getPlacePath(result) : result.path;
}

/** All addresses of one building share an id. Two neighborhoods of one ZIP area do not. */
export function getResultId(result: SearchResult): string {
  return result.kind === 'neighborhood' ? `${result.path}#${result.title}` : getResultPath(result);
}
