import { Parser } from 'htmlparser2';

import { deduplicateBy } from '../collections';
import { parseStructuredData } from './structured-data';
import { MAX_SHARED_TEXT_LENGTH, parseProse, parseSharedContent } from './parse-shared-content';
import {
  type SharedLocation,
  createPinLocation,
  isResolvedLocation,
  selectLocation,
} from './shared-location';

/** `blocked` is a challenge page that the site served instead of the listing. */
export type PageLocation = Exclude<SharedLocation, { kind: 'needsPage' }> | { kind: 'blocked' };

interface PageMetadata {
  title: string;
  /** The first content of each meta tag by name or property, and the canonical URL under "canonical". */
  tags: Map<string, string>;
  jsonLdBlocks: string[];
}

const CHALLENGE_TITLE_PATTERN =
  /access (to this page has been )?denied|just a moment|are you a (robot|human)|attention required|pardon our interruption|captcha|security check|request (blocked|could not be processed)|forbidden|too many requests|before you continue/i;
/** The scripts of bot protection vendors. Ordinary pages load them too, but ordinary pages have a title. */
const CHALLENGE_SCRIPT_PATTERN = /px-captcha|KPSDK|captcha-delivery|challenge-platform|_Incapsula_|awswaf/;

function readMetadata(html: string): PageMetadata {
  const metadata: PageMetadata = { title: '', tags: new Map(), jsonLdBlocks: [] };
  let openElement: 'title' | 'jsonLd' | null = null;
  let elementText = '';

  function addTag(name: string | undefined, content: string | undefined) {
    if (!name || !content || metadata.tags.has(name.toLowerCase())) return;
    metadata.tags.set(name.toLowerCase(), content.slice(0, MAX_SHARED_TEXT_LENGTH));
  }

  new Parser({
    onopentag(tagName, attributes) {
      if (tagName === 'meta') addTag(attributes.property ?? attributes.name, attributes.content);
      if (tagName === 'link' && attributes.rel === 'canonical') addTag('canonical', attributes.href);
      // Any later title element belongs to an inline SVG.
      if (tagName === 'title' && metadata.title === '') openElement = 'title';
      if (tagName === 'script' && attributes.type === 'application/ld+json') openElement = 'jsonLd';
    },
    ontext(text) {
      if (openElement) elementText += text;
    },
    onclosetag() {
      if (openElement === 'title')
        metadata.title = elementText.replace(/\s+/g, ' ').trim().slice(0, MAX_SHARED_TEXT_LENGTH);
      if (openElement === 'jsonLd') metadata.jsonLdBlocks.push(elementText);
      openElement = null;
      elementText = '';
    },
  }).end(html);
  return metadata;
}

function parseAddressTags(tags: PageMetadata['tags']): SharedLocation {
  const parts = ['street-address', 'locality', 'region', 'postal-code'].map(
    (name) => tags.get(`og:${name}`) ?? '',
  );
  return parts[0] ? parseProse(parts.join(', ')) : { kind: 'none' };
}

function parsePinTags(tags: PageMetadata['tags']): SharedLocation | null {
  const getNumber = (name: string) => Number(tags.get(`place:location:${name}`) ?? tags.get(`og:${name}`));
  return createPinLocation(getNumber('latitude'), getNumber('longitude'));
}

/** Returns the address that the page is about. `finalUrl` is the URL after redirects, which can hold it too. */
export function parsePage(html: string, finalUrl: string): PageLocation {
  const { title, tags, jsonLdBlocks } = readMetadata(html);
  const urls = deduplicateBy([finalUrl, tags.get('canonical'), tags.get('og:url')], (url) => url);
  const urlLocations = urls.map((url) => parseSharedContent({ url }));
  const titleLocations = [title, tags.get('og:title'), tags.get('twitter:title')].map((text) =>
    parseProse(text ?? ''),
  );
  let location = selectLocation([...urlLocations, ...titleLocations, parseAddressTags(tags)]);

  // Structured data and descriptions can also describe the broker's office or a featured listing, so they come last.
  if (location.kind !== 'outsideNyc' && location.kind !== 'bbl') {
    const isListing = urlLocations.some(({ kind }) => kind === 'needsPage');
    const description = isListing ? (tags.get('og:description') ?? tags.get('description') ?? '') : '';
    const fallbacks = [parseStructuredData(jsonLdBlocks), parseProse(description), parsePinTags(tags)];
    const hasAddress = location.kind === 'address';
    location = selectLocation([
      location,
      ...fallbacks.filter((fallback) => !hasAddress || fallback?.kind === 'address'),
    ]);
  }

  if (isResolvedLocation(location)) return location;
  const isChallenge =
    title === '' ? CHALLENGE_SCRIPT_PATTERN.test(html) : CHALLENGE_TITLE_PATTERN.test(title);
  return { kind: isChallenge ? 'blocked' : 'none' };
}
