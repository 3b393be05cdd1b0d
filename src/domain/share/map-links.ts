import { findAddress } from '../address/parse-address';
import { type Link, isOnDomain } from './link';
import { type SharedLocation, createPinLocation, parsePin, selectLocation } from './shared-location';

/** Parameters that hold the place itself, as text or as coordinates. The origin of a route is not among them. */
const PLACE_PARAMETERS = [
  'address',
  'destination',
  'daddr',
  'to',
  'q',
  'query',
  'where1',
  'endaddress',
  'name',
];
const PIN_PARAMETERS = ['coordinate', 'll', 'latlng', 'viewpoint', 'endcoord'];
const PLACE_ID_PARAMETERS = ['cid', 'ftid', 'query_place_id', 'place-id', 'auid', 'venue_id', 'place'];

const GEOHASH_ALPHABET = '0123456789bcdefghjkmnpqrstuvwxyz';
const NEEDS_PAGE: SharedLocation = { kind: 'needsPage' };

function parsePlaceText(text: string): SharedLocation {
  // "40.72,-74.00(12 Elm St)" is a pin with a label.
  const pin = parsePin(text);
  const label = pin ? (/\((.*)/.exec(text)?.[1] ?? '') : text;
  return selectLocation([pin, findAddress(label), NEEDS_PAGE]);
}

function parseParameters({ parameters }: Link): (SharedLocation | null)[] {
  const getValues = (names: string[]) => names.flatMap((name) => parameters.get(name) || []);
  const [placeText, ...otherTexts] = getValues(PLACE_PARAMETERS);
  const pins = getValues(PIN_PARAMETERS).map(parsePin);
  // A second text is a place's name. "Little Italy" or "Hoboken" there says nothing about where the place is.
  const otherLocations = otherTexts.map(parsePlaceText).filter(({ kind }) => kind !== 'outsideNyc');
  return [
    placeText === undefined ? null : parsePlaceText(placeText),
    ...otherLocations,
    ...pins,
    getValues(PLACE_ID_PARAMETERS).length > 0 ? NEEDS_PAGE : null,
  ];
}

/** Reads the last pin in the `data=` segment: "!3d<lat>!4d<lon>" for a place, "!1d<lon>!2d<lat>" for a route. */
function parseGoogleDataPin({ href, segments }: Link): SharedLocation | null {
  const data = href.replace(/%21/g, '!');
  if (segments[1] === 'dir') {
    const waypoint = [...data.matchAll(/!1d(-?[\d.]+)!2d(-?[\d.]+)/g)].at(-1);
    if (waypoint) return createPinLocation(Number(waypoint[2]), Number(waypoint[1]));
  }
  const pin = [...data.matchAll(/!3d(-?[\d.]+)!4d(-?[\d.]+)/g)].at(-1);
  return pin ? createPinLocation(Number(pin[1]), Number(pin[2])) : null;
}

function parseGoogleMapsLink(link: Link): SharedLocation {
  const [, mode, ...restSegments] = link.segments;
  const texts = restSegments.filter((segment) => !/^(@|data=|am=)/.test(segment));
  const text = mode === 'dir' ? texts.at(-1) : texts[0];
  const textLocation = text === undefined ? null : parsePlaceText(text.replace(/^'|'$/g, ''));
  const isSearchForName = mode === 'search' && textLocation?.kind === 'needsPage';
  const location = selectLocation([
    parseGoogleDataPin(link),
    isSearchForName ? null : textLocation,
    ...parseParameters(link),
    mode === 'place' ? NEEDS_PAGE : null,
  ]);

  // "@" is the center of the viewport, which can be a kilometer from the place.
  const viewport = parsePin(link.segments.find((segment) => segment.startsWith('@')) ?? '');
  if (!viewport || (location.kind !== 'needsPage' && location.kind !== 'none')) return location;
  // A dropped pin is named by its position in degrees and minutes, and the viewport is centered on it.
  const isViewportThePlace = mode?.startsWith('@') || /^\d+°/.test(text ?? '');
  return viewport.kind === 'outsideNyc' || isViewportThePlace ? viewport : location;
}

/** Returns the center of the geohash's cell. Its bits alternate between longitude and latitude. */
function parseGeohash(geohash: string): SharedLocation | null {
  const bits = [...geohash]
    .map((digit) => GEOHASH_ALPHABET.indexOf(digit).toString(2).padStart(5, '0'))
    .join('');
  function decodeFraction(parity: number): number {
    const axisBits = [...bits].filter((_, index) => index % 2 === parity).join('');
    return (parseInt(axisBits, 2) + 0.5) / 2 ** axisBits.length;
  }
  return createPinLocation(decodeFraction(1) * 180 - 90, decodeFraction(0) * 360 - 180);
}

function parseWazeLink(link: Link): SharedLocation {
  const geohash = /^\/ul\/h([\db-hjkmnp-z]{5,12})$/.exec(link.path)?.[1];
  const isPlacePage = link.segments.includes('directions') && link.segments.at(-1) !== 'directions';
  return selectLocation([
    geohash ? parseGeohash(geohash) : null,
    ...parseParameters(link),
    isPlacePage ? NEEDS_PAGE : null,
  ]);
}

function isGoogleMapsLink({ host, segments }: Link): boolean {
  const match = /^(maps\.)?google(\.[a-z]{2,3}){1,2}$/.exec(host);
  return match !== null && (match[1] !== undefined || segments[0] === 'maps');
}

/** Returns null when `link` belongs to no map app. */
export function parseMapLink(link: Link): SharedLocation | null {
  if (link.isGeoUri) return selectLocation([...parseParameters(link), parsePin(link.segments[0] ?? '')]);
  if (isGoogleMapsLink(link)) return parseGoogleMapsLink(link);
  if (isOnDomain(link, 'waze.com')) return parseWazeLink(link);
  if (link.host === 'maps.apple.com' || link.host === 'maps.apple') {
    return selectLocation([...parseParameters(link), link.segments[0] === 'p' ? NEEDS_PAGE : null]);
  }
  if (isOnDomain(link, 'citymapper.com')) return selectLocation(parseParameters(link));
  if (isOnDomain(link, 'bing.com') && link.segments[0] === 'maps') {
    // `cp` is the center of the viewport, which stands for the place only when the link names none.
    const location = selectLocation(parseParameters(link));
    const center = parsePin(link.parameters.get('cp')?.replace('~', ',') ?? '');
    return location.kind === 'none' ? (center ?? location) : location;
  }
  if (isOnDomain(link, 'openstreetmap.org')) {
    return selectLocation([
      parsePin(`${link.parameters.get('mlat')},${link.parameters.get('mlon')}`),
      ...parseParameters(link),
    ]);
  }
  return null;
}
