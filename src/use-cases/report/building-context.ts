import { fetchLot } from '../../api/datasets/pluto';
import type { Bbl, Bin } from '../../domain/bbl';
import type { CalendarDate } from '../../domain/calendar';
import type { Coordinates } from '../../domain/coordinates';
import type { Lot } from '../../domain/lot';
import type { BuildingPlace } from '../../domain/place';
import type { UnavailableStatus } from '../../domain/report/report-model';
import type { ReadResource, ResourceState } from '../resources/resource';
import { createLotRecordsResource } from './place-resources';

export interface BuildingTarget {
  bbl: Bbl;
  bin: Bin | null;
  /** The geocoded address. It is null when a link or a list opened the lot. */
  searchedPlace: BuildingPlace | null;
}

export interface BuildingContext extends BuildingTarget {
  today: CalendarDate;
}

/** The data is null when PLUTO has no row for the lot. */
export function readLot({ bbl }: BuildingTarget, read: ReadResource): ResourceState<Lot | null> {
  return read(createLotRecordsResource('lot', bbl, ({ portal }) => fetchLot(portal, bbl)));
}

/** True when neither PLUTO nor the geocoder lists the lot. Its zero counts would read as a clean record. */
export function readIsLotMissing(target: BuildingTarget, read: ReadResource): boolean {
  const lot = readLot(target, read);
  return lot.status === 'ready' && lot.data === null && target.searchedPlace === null;
}

/** Prefers the geocoder's point, which lies on the searched building and needs no request. */
export function readCoordinates(
  target: BuildingTarget,
  read: ReadResource,
): { status: 'ready'; coordinates: Coordinates | null } | { status: UnavailableStatus } {
  if (target.searchedPlace?.coordinates)
    return { status: 'ready', coordinates: target.searchedPlace.coordinates };
  const lot = readLot(target, read);
  return lot.status === 'ready' ? { status: 'ready', coordinates: lot.data?.coordinates ?? null } : lot;
}

/** Returns the postal ZIP code. PLUTO's comes first, because it is the same for every address of the lot. */
export function getPostalZip(target: BuildingTarget, lot: Lot | null): string | null {
  return lot?.zip ?? target.searchedPlace?.zip ?? null;
}
