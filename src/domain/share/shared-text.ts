import { MAX_SEARCH_TEXT_LENGTH } from '../address/parse-address';
import { formatStreetAddress } from '../text/text-case';
import { splitLinks } from './link';
import type { SharedContent, SharedLocation } from './parse-shared-content';

/** Returns the distinct parts of `content`, one per line. */
export function joinSharedText({ title, text, url }: SharedContent): string {
  return [...new Set([title, text, url].flatMap((part) => part?.trim() || []))].join('\n');
}

/** Returns what the search box starts with: the address, else the shared words, else the link. */
export function createSearchText(content: SharedContent, location: SharedLocation): string {
  if (location.kind === 'bbl') return location.bbl;
  if (location.kind === 'address') {
    const streetAddress = formatStreetAddress(`${location.houseNumber} ${location.street}`);
    return location.borough ? `${streetAddress}, ${location.borough}` : streetAddress;
  }
  const { links, prose } = splitLinks(joinSharedText(content));
  const words = prose.replace(/\s+/g, ' ').trim().slice(0, MAX_SEARCH_TEXT_LENGTH);
  return words || (links[0]?.href ?? '');
}
