import { z } from 'zod';

import { findAddress } from '../address/parse-address';
import { deduplicateBy } from '../collections';
import { type SharedLocation, createPinLocation, selectLocation } from './shared-location';

/** Nodes that list other places, or that describe the publisher rather than the subject of the page. */
const IGNORED_TYPE_PATTERN =
  /ItemList|SearchResultsPage|CollectionPage|Organization|Corporation|RealEstateAgent|Person|WebSite/;
/** The properties that lead from a page or an offer to its subject. */
const SUBJECT_PROPERTIES = [
  '@graph',
  'mainEntity',
  'about',
  'itemOffered',
  'offers',
  'location',
  'containedInPlace',
];
const MAX_DEPTH = 8;
const MAX_PLACE_COUNT = 50;

const optionalText = z.string().max(200).optional().catch(undefined);

const postalAddressSchema = z
  .object({
    streetAddress: optionalText,
    addressLocality: optionalText,
    addressRegion: optionalText,
    postalCode: optionalText,
  })
  .transform(({ streetAddress = '', addressLocality = '', addressRegion = '', postalCode = '' }) =>
    [streetAddress, addressLocality, `${addressRegion} ${postalCode}`].join(', '),
  );

const degreesSchema = z.union([z.number(), z.string().transform(Number)]);

const nodeSchema = z.looseObject({
  '@type': z.union([z.string(), z.array(z.string())]).catch(''),
  address: z
    .union([z.string().max(200), postalAddressSchema])
    .optional()
    .catch(undefined),
  geo: z.object({ latitude: degreesSchema, longitude: degreesSchema }).optional().catch(undefined),
});
type JsonLdNode = z.infer<typeof nodeSchema>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function collectPlaceNodes(value: unknown, depth: number): JsonLdNode[] {
  if (depth > MAX_DEPTH || typeof value !== 'object') return [];
  if (Array.isArray(value))
    return value.slice(0, MAX_PLACE_COUNT).flatMap((item) => collectPlaceNodes(item, depth + 1));
  const node = nodeSchema.safeParse(value).data;
  if (!node || IGNORED_TYPE_PATTERN.test(String(node['@type']))) return [];
  if (node.address || node.geo) return [node];
  return SUBJECT_PROPERTIES.flatMap((property) => collectPlaceNodes(node[property], depth + 1));
}

function parsePlaceNode({ address, geo }: JsonLdNode): SharedLocation {
  return selectLocation([
    findAddress(address ?? ''),
    geo ? createPinLocation(geo.latitude, geo.longitude) : null,
  ]);
}

/** Returns the one place that the JSON-LD blocks describe. Several different places mean a search page: `none`. */
export function parseStructuredData(jsonLdBlocks: readonly string[]): SharedLocation {
  const locations = collectPlaceNodes(jsonLdBlocks.map(parseJson), 0)
    .slice(0, MAX_PLACE_COUNT)
    .map(parsePlaceNode);
  const location = selectLocation(locations);
  const comparableLocations = locations.filter(({ kind }) => kind === location.kind || kind === 'address');
  const placeCount = deduplicateBy(comparableLocations, (candidate) =>
    candidate.kind === 'address' ? `${candidate.houseNumber} ${candidate.street}` : JSON.stringify(candidate),
  ).length;
  return placeCount === 1 ? location : { kind: 'none' };
}
