import type { Bbl, Bin } from './bbl';
import { serializeLandlord, type Landlord } from './owner/landlord';
import type { Coordinates } from './coordinates';
import type { Geography, MapLayer } from './maps/map-layers';
import type { Place } from './place';
import { removeUnpairedSurrogates } from './text/unpaired-surrogates';

// Paths of the app's routes. Each is also a deep link: see `toDeepLink`.

export const APP_SCHEME = 'cityaddress';

export const RECORD_KINDS = [
  'violations',
  'service-requests',
  'court-cases',
  'evictions',
  'restaurants',
  'sheds',
  'construction',
] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

type PathParameters = Record<string, string | null | undefined>;

/** Appends the parameters that have a value. */
export function createPath(pathname: string, parameters: PathParameters): string {
  const pairs = Object.entries(parameters).flatMap(([name, value]) =>
    value ? [`${name}=${encodeURIComponent(removeUnpairedSurrogates(value))}`] : [],
  );
  return pairs.length === 0 ? pathname : `${pathname}?${pairs.join('&')}`;
}

/** `text` fills the search box. */
export function getSearchPath(text?: string): string {
  return createPath('/', { q: text });
}

export function getBuildingPath(bbl: Bbl, bin: Bin | null = null): string {
  return createPath(`/building/${bbl}`, { bin });
}

export function getZipPath(zip: string): string {
  return `/zip/${zip}`;
}

export function getPlacePath(place: Place): string {
  return place.kind === 'building' ? getBuildingPath(place.bbl, place.bin) : getZipPath(place.zip);
}

/** `filters` preselects the violation list's `class` and `topic`. */
export function getRecordsPath(
  building: { bbl: Bbl; bin: Bin | null },
  kind: RecordKind,
  filters: PathParameters = {},
): string {
  return createPath(`/building/${building.bbl}/${kind}`, { bin: building.bin, ...filters });
}

type BuildingIds = { bbl: Bbl; bin: Bin | null };

/** Without `second`, the screen asks for it. */
export function getComparePath(first: BuildingIds, second?: BuildingIds): string {
  return createPath('/compare', {
    first: first.bbl,
    firstBin: first.bin,
    second: second?.bbl,
    secondBin: second?.bin,
  });
}

export function getLandlordPath(landlord: Landlord): string {
  return createPath('/landlord', serializeLandlord(landlord));
}

export function getRestaurantPath(restaurantId: string): string {
  return `/restaurant/${encodeURIComponent(restaurantId)}`;
}

export function getSchoolPath(dbn: string): string {
  return `/school/${encodeURIComponent(dbn)}`;
}

export interface MapPathOptions {
  layer?: MapLayer;
  geography?: Geography;
  /** The ZIP code or precinct number to select and zoom to. */
  area?: string | null;
  /** A point to mark and zoom to. Without `area`, the area around it is selected. */
  pin?: Coordinates | null;
  /** The name of what `pin` marks. */
  pinLabel?: string | null;
}

/** Open it with `router.navigate`. */
export function getMapPath({ layer, geography, area, pin, pinLabel }: MapPathOptions = {}): string {
  return createPath('/maps', { layer, geography, area, pin: pin && `${pin.lat},${pin.lon}`, pinLabel });
}

export function getRankedListPath(layer: MapLayer, geography: Geography): string {
  return createPath('/ranked-list', { layer, geography });
}

export function getSharePath(content: { text?: string | null; title?: string | null } = {}): string {
  return createPath('/share', content);
}

export const SAVED_PATH = '/saved';
export const DATA_SOURCES_PATH = '/data-sources';
export const ABOUT_PATH = '/about';

/** `placeId` is the result of `getPlaceId`. */
export function getWhatsNewPath(placeId: string): string {
  return `/whats-new/${encodeURIComponent(placeId)}`;
}

export function toDeepLink(path: string): string {
  return `${APP_SCHEME}:/${path}`;
}
