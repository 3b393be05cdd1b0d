import { OTHER_STATE_CODES } from '../address/outside-localities';
import { findAddress } from '../address/parse-address';
import { normalizeStreet } from '../address/street';
import { type Link, isOnDomain } from './link';
import { type SharedLocation, selectLocation } from './shared-location';

interface ListingSite {
  /** Matches the path of one listing or building. Other paths are searches and articles. */
  listingPath: RegExp;
  /** Returns the phrases that can hold the address. The default is each path segment. */
  extractPhrases?: (link: Link) => string[];
}

/** Replaces a slug's separators with spaces, and sets off its state and ZIP code from what precedes and follows. */
function convertSlug(slug: string): string {
  const words = slug.toUpperCase().split(/[-_ ,]+/);
  const stateIndex = words.findLastIndex(
    (word, index) =>
      index > 0 && (word === 'NY' || OTHER_STATE_CODES.has(word)) && isStatePosition(words, index),
  );
  if (stateIndex < 0) return words.join(' ');
  const zip = /^\d{5}$/.exec(words[stateIndex + 1] ?? '')?.[0] ?? '';
  return `${words.slice(0, stateIndex).join(' ')}, ${words[stateIndex]} ${zip}`;
}

/** Returns whether `words[index]` is where a slug has its state: after a town, and before a ZIP code, unit or id. */
function isStatePosition(words: string[], index: number): boolean {
  const [previousWord = '', word, nextWord] = words.slice(index - 1, index + 2);
  if (word === 'NY') return words.length - index <= 3 || /^(\d{5}|UNIT)$/.test(nextWord ?? '');
  if (words.includes('NY') || !/^[A-Z]{3,}$/.test(previousWord) || /^(UNIT|APT)$/.test(previousWord))
    return false;
  if (/^\d{5}$/.test(nextWord ?? '')) return true;
  // "20-kyle-ct" ends in a street type, "20-elm-st-greenwich-ct" in a state.
  if (word === 'CT' && !/ (ST|AVE|RD|DR|LN|PL|BLVD|STREET|AVENUE|ROAD) /.test(words.join(' '))) return false;
  return nextWord === undefined || nextWord === 'UNIT' || (index === words.length - 2 && /\d/.test(nextWord));
}

/** "/b/<slug>-<id>" ends in a mixed-case id, and "/apartments/<town>-<state>/<name>/<id>" has the town first. */
function extractZillowPhrases({ segments }: Link): string[] {
  const [type, slug = '', name = ''] = segments;
  if (type === 'b') return [convertSlug(slug.replace(/(-[a-z]{2})-[A-Za-z\d]{6}$/, '$1'))];
  return type === 'apartments' ? [convertSlug(`${name}-${slug}`)] : segments.map(convertSlug);
}

/** A slug keeps its Queens hyphen as "_", and its "-new_york" suffix means Manhattan. */
function extractStreetEasyPhrases({ segments: [type, slug = ''] }: Link): string[] {
  const addressSlug = type === 'building' ? slug : slug.replace(/^\d+-?/, '');
  return [
    addressSlug
      .replace(/-new_york$/i, '-manhattan')
      .replace(/-/g, ' ')
      .replace(/(\d)_(?=\d)/g, '$1-')
      .replace(/_/g, ' '),
  ];
}

/** "/NY/Queens/34-12-Juniper-Ct-11372/unit-2/home/123456" */
function extractRedfinPhrases({ segments }: Link): string[] {
  const [state = '', town = '', slug = ''] = segments;
  if (state.length !== 2) return segments.map(convertSlug);
  const [, addressSlug = slug, zip = ''] = /^(.*)-(\d{5})$/.exec(slug) ?? [];
  return [`${addressSlug.replace(/-/g, ' ')}, ${town.replace(/-/g, ' ')}, ${state} ${zip}`];
}

/** "120-Alder-St-Apt-4B_Brooklyn_NY_11226_M12345-67890" */
function extractRealtorPhrases({ segments }: Link): string[] {
  return segments.map((segment) =>
    segment
      .replace(/(^|_)M\d.*/, '')
      .replace(/-/g, ' ')
      .replace(/_(?=\d{5}$)/, ' ')
      .replace(/_/g, ', '),
  );
}

/** The path can start with an id: "/property/3012345-12-Elm-St-Brooklyn-NY-11201". */
function extractTruliaPhrases({ segments }: Link): string[] {
  return segments.map((segment) =>
    convertSlug(segments[0] === 'property' ? segment.replace(/^\d+-/, '') : segment),
  );
}

const LISTING_SITES: Readonly<Record<string, ListingSite>> = {
  'streeteasy.com': {
    listingPath: /^\/(nyc\/)?((building|complex|property)\/.|(rental|sale|closing)\/\d)/,
    extractPhrases: (link) =>
      extractStreetEasyPhrases({ ...link, segments: link.segments.filter((segment) => segment !== 'nyc') }),
  },
  'zillow.com': {
    listingPath: /^\/(homedetails\/.|b\/.|apartments\/[^/]+\/[^/]+\/.)|_zpid/,
    extractPhrases: extractZillowPhrases,
  },
  'redfin.com': { listingPath: /\/(home|apartment|building)\/\d/, extractPhrases: extractRedfinPhrases },
  'realtor.com': {
    listingPath: /^\/(realestateandhomes-detail|rentals\/details)\/./,
    extractPhrases: extractRealtorPhrases,
  },
  'trulia.com': {
    listingPath: /^\/(home|building|p|c|property|rental)\/./,
    extractPhrases: extractTruliaPhrases,
  },
  // A listing's id has seven characters. These filters of a search page have as many.
  'apartments.com': {
    listingPath: /^\/(?!blog\/)[^/]+\/(?!studios|parking|balcony|laundry|doorman)[a-z\d]{7}$/,
  },
  'compass.com': { listingPath: /^\/(app\/)?(listing|homedetails|building)\/./ },
  'corcoran.com': { listingPath: /\/(listing|building)\/./ },
  'elliman.com': { listingPath: /\/(listing|detail|building)\/./ },
  'bhsusa.com': { listingPath: /\/\d{6,}$/ },
  'rent.com': { listingPath: /-4-[a-z]*\d+$|^\/(apartment|r)\/./ },
  'renthop.com': { listingPath: /^\/(listings|building)\/./ },
  'openigloo.com': { listingPath: /^\/(building|unit|listing)\/./ },
  'homes.com': { listingPath: /^\/(property|building)\/./ },
  'zumper.com': { listingPath: /^\/(address|apartment-buildings|listings)\/.|^\/apartments-for-rent\/\d/ },
  'hotpads.com': { listingPath: /\/(pad|building|pad-for-sublet)$/ },
  'facebook.com': { listingPath: /^\/(marketplace\/item|share)\/./ },
  'airbnb.com': { listingPath: /^\/rooms\/\d/ },
  'yelp.com': { listingPath: /^\/biz\/./ },
};

/** On other sites, these paths usually name one listing. */
const GENERIC_LISTING_PATH =
  /\/(listings?|property|properties|buildings?|rental|homedetails|address)\/[^/]*\d/;

/** The areas of newyork.craigslist.org that lie outside the city. */
const OUTSIDE_CRAIGSLIST_AREAS = /^(wch|lgi|jsy|fct)$/;

function parseCraigslistLink({ host, path, segments }: Link): SharedLocation {
  const isOtherRegion =
    !/^(newyork\.)?craigslist\.org$/.test(host) || OUTSIDE_CRAIGSLIST_AREAS.test(segments[0] ?? '');
  if (isOtherRegion) return { kind: 'outsideNyc' };
  if (!/\/\d+\.html$/.test(path)) return { kind: 'none' };
  // The slug is the ad's title, where a single digit counts rooms: "sunny-2-park-slope-gem".
  const address = findAddress((segments.at(-2) ?? '').replace(/-/g, ' '));
  return address?.kind === 'address' && address.houseNumber.length > 1 ? address : { kind: 'needsPage' };
}

function parsePhrase(phrase: string): SharedLocation | null {
  const address = findAddress(phrase);
  if (address) return address;
  // A listing without a numbered address can still end in another state: "the longwood boston, MA".
  const state = /, ([A-Z]{2})(?: \d{5}| ?)$/.exec(phrase)?.[1] ?? '';
  return OTHER_STATE_CODES.has(state) ? { kind: 'outsideNyc' } : null;
}

/** A bare name ("the-boston") or id ("12345") can look like a place elsewhere, so it decides nothing. */
function parsePhrases(phrases: string[]): (SharedLocation | null)[] {
  return phrases
    .filter((phrase) => /[\d,]/.test(phrase) && /[a-z]{2}/i.test(phrase) && phrase.includes(' '))
    .map(parsePhrase);
}

/** Parses a link to a listing site or to any other web page. */
export function parseListingLink(link: Link): SharedLocation {
  if (isOnDomain(link, 'craigslist.org')) return parseCraigslistLink(link);
  const site = Object.entries(LISTING_SITES).find(([domain]) => isOnDomain(link, domain))?.[1];
  const isListing = (site?.listingPath ?? GENERIC_LISTING_PATH).test(link.path);
  const phrases =
    site?.extractPhrases?.(link) ??
    link.segments.map((segment) => convertSlug(segment.replace(/\.\w{3,4}$/, '')));
  const location = selectLocation([...parsePhrases(phrases), isListing ? { kind: 'needsPage' } : null]);
  if (isListing) return location;

  // Outside a listing, a slug must end in its street or name its town: "5-lessons-wall-street-learned" is none.
  const namesTown = phrases.some(
    (phrase) => phrase.includes(', ') && (site !== undefined || /\d/.test(phrase)),
  );
  const isDelimitedAddress =
    location.kind === 'address' &&
    (location.borough !== undefined ||
      phrases.some((phrase) => normalizeStreet(phrase).endsWith(location.street)));
  return namesTown || isDelimitedAddress ? location : { kind: 'none' };
}
