import { findAddress } from '../address/parse-address';
import { parseBbl } from '../bbl';
import { type Link, parseLink, splitLinks } from './link';
import { parseListingLink } from './listing-links';
import { parseMapLink } from './map-links';
import { parsePropertyRecordLink } from './property-record-links';
import {
  type SharedLocation,
  createBblLocation,
  findDegreesPin,
  parsePin,
  selectLocation,
} from './shared-location';

export type { SharedLocation } from './shared-location';

export const MAX_SHARED_TEXT_LENGTH = 10_000;

export interface SharedContent {
  text?: string | null;
  url?: string | null;
  title?: string | null;
}

const SHORT_LINK_PATTERN =
  /^(maps\.app\.goo\.gl|goo\.gl|g\.co|g\.page|share\.google|redf\.in|bit\.ly|tinyurl\.com|t\.co|yelp\.to|apts\.com|[a-z]+\.app\.link)\/./;

export function exceedsSharedTextLimit({ text, url, title }: SharedContent): boolean {
  return [text, url, title].some((value) => (value?.length ?? 0) > MAX_SHARED_TEXT_LENGTH);
}

function parseLinkLocation(link: Link): SharedLocation {
  if (SHORT_LINK_PATTERN.test(link.host + link.path)) return { kind: 'needsPage' };
  return parseMapLink(link) ?? parsePropertyRecordLink(link) ?? parseListingLink(link);
}

/** Parses a message or a page title that holds no link. */
export function parseProse(prose: string): SharedLocation {
  const bbl = parseBbl(/\bBBL\W{1,3}(\d{10})\b/i.exec(prose)?.[1] ?? prose.trim());
  const pinText = /(?:^|[^\d.-])(-?\d{1,2}\.\d{3,15}, {0,2}-?\d{1,3}\.\d{3,15})/.exec(prose)?.[1];
  // A title ends with the site's name: "The Longwood - Boston, MA | Zillow".
  const address = findAddress(prose) ?? findAddress(prose.slice(0, Math.max(0, prose.lastIndexOf('|'))));
  return selectLocation([
    createBblLocation(bbl),
    address,
    pinText ? parsePin(pinText) : findDegreesPin(prose),
  ]);
}

function isInCity(location: SharedLocation): boolean {
  if (location.kind === 'address') return location.borough !== undefined;
  return location.kind === 'bbl' || location.kind === 'coordinates';
}

function readContent({ text, url, title }: SharedContent): { links: Link[]; proseTexts: string[] } {
  const urlLink = parseLink(url ?? '');
  const parts = [urlLink ? '' : url, title, text].map((value) => splitLinks(value ?? ''));
  return {
    links: [...(urlLink ? [urlLink] : []), ...parts.flatMap((part) => part.links)],
    proseTexts: parts.map((part) => part.prose),
  };
}

/** Returns what `content` identifies without a network request. Content over the length limit is `none`, unread. */
export function parseSharedContent(content: SharedContent): SharedLocation {
  if (exceedsSharedTextLimit(content)) return { kind: 'none' };
  const { links, proseTexts } = readContent(content);
  const linkLocation = selectLocation(links.map(parseLinkLocation));
  // A remark about another town does not override a link that points into the city.
  const proseLocations = proseTexts
    .map(parseProse)
    .filter(({ kind }) => kind !== 'outsideNyc' || !isInCity(linkLocation));
  return selectLocation([linkLocation, ...proseLocations]);
}

/** Returns the link that a `needsPage` result refers to or, failing that, the first web link in `content`. */
export function extractUrl(content: SharedContent): string | null {
  if (exceedsSharedTextLimit(content)) return null;
  const webLinks = readContent(content).links.filter((link) => !link.isGeoUri);
  return (webLinks.find((link) => parseLinkLocation(link).kind === 'needsPage') ?? webLinks[0])?.href ?? null;
}
