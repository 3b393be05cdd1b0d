import { groups, max } from 'd3-array';
import { z } from 'zod';

import { parseBin } from '../../domain/bbl';
import type { CalendarDate } from '../../domain/calendar';
import { packCityPoints, type CityPoint, type CityPoints } from '../../domain/geo/city-points';
import {
  computeBoundingBox,
  NEARBY_RADIUS_METERS,
  toCityCoordinates,
  type Coordinates,
} from '../../domain/coordinates';
import { selectWithinRadius, type WithDistance } from '../../domain/geo/nearest';
import { getSiteKey, type PermitKind, type PermitSite } from '../../domain/surroundings/permit';
import type { Dataset, PortalClient } from '../portal-client';
import { matchAll, matchBoundingBox, soql } from '../soql';
import {
  formatAddressColumns,
  optionalBinColumn,
  optionalDateColumn,
  optionalNumberColumn,
  optionalTextColumn,
} from './column-schemas';
import { pointColumns, POSITION_ALIASES, readPoint } from './point-columns';

const DATASET: Dataset = { id: 'rbx6-tga4', source: 'permits', portal: 'cityPortal' };

const WORK_TYPES: Record<PermitKind, string[]> = {
  sheds: ['Sidewalk Shed'],
  construction: [
    'General Construction',
    'Foundation',
    'Structural',
    'Earth Work',
    'Support of Excavation',
    'Full Demolition',
  ],
};

/** An expired permit keeps the status "Permit Issued". */
function matchActivePermits(workTypes: readonly string[], today: CalendarDate) {
  return soql`permit_status = 'Permit Issued' AND expired_date >= ${today} AND work_type IN ${workTypes}`;
}

const permitRowSchema = z
  .object({
    bin: optionalBinColumn,
    house_no: optionalTextColumn,
    street_name: optionalTextColumn,
    latitude: optionalNumberColumn,
    longitude: optionalNumberColumn,
    work_type: z.string(),
    issued_on: optionalDateColumn,
    expires_on: optionalDateColumn,
  })
  .transform((row) => ({ ...row, coordinates: toCityCoordinates(row.latitude, row.longitude) }));

type PermitRow = WithDistance<z.infer<typeof permitRowSchema>>;

/** Merges the permits of each building. `rows` is sorted by distance, and so is the result. */
function createSites(rows: readonly PermitRow[]): WithDistance<PermitSite>[] {
  return groups(rows, (row) => getSiteKey(row.bin, row.coordinates)).flatMap(([key, siteRows]) =>
    siteRows.slice(0, 1).map(({ house_no, street_name, coordinates, distanceMeters }) => ({
      key,
      address: formatAddressColumns(house_no, street_name),
      coordinates,
      distanceMeters,
      workTypes: [...new Set(siteRows.map((row) => row.work_type))].sort(),
      issuedOn: max(siteRows, (row) => row.issued_on) ?? null,
      expiresOn: max(siteRows, (row) => row.expires_on) ?? null,
    })),
  );
}

/** Fetches the buildings near `origin` that have an active permit, nearest first. */
export async function fetchNearbyPermitSites(
  portal: PortalClient,
  origin: Coordinates,
  today: CalendarDate,
): Promise<Record<PermitKind, WithDistance<PermitSite>[]>> {
  const group = ['bin', 'house_no', 'street_name', 'latitude', 'longitude', 'work_type'];
  const query = {
    select: [...group, 'max(issued_date) AS issued_on', 'max(expired_date) AS expires_on'],
    where: matchAll(
      matchActivePermits(Object.values(WORK_TYPES).flat(), today),
      matchBoundingBox(computeBoundingBox(origin, NEARBY_RADIUS_METERS)),
    ),
    group,
    order: group,
  };
  const rowsInBox = await portal.fetchAllRows(DATASET, query, permitRowSchema);
  const rows = selectWithinRadius(rowsInBox, origin, NEARBY_RADIUS_METERS);
  const listSites = (kind: PermitKind) =>
    createSites(rows.filter((row) => WORK_TYPES[kind].includes(row.work_type)));
  return { sheds: listSites('sheds'), construction: listSites('construction') };
}

const permitPointSchema = z.object({ ...pointColumns, b: z.string().optional() });
const ONE_BUILDING = { buildingCount: 1 };

/** Fetches one point for each building of the city that has an active permit of `kind`. */
export async function fetchPermitPoints(
  portal: PortalClient,
  kind: PermitKind,
  today: CalendarDate,
): Promise<CityPoints<'buildingCount'>> {
  const group = ['latitude', 'longitude', 'zip_code', 'bin'];
  const query = {
    select: [...POSITION_ALIASES, 'zip_code AS z', 'bin AS b'],
    where: matchActivePermits(WORK_TYPES[kind], today),
    group,
    order: group,
  };
  const pointBySiteKey = new Map<string, CityPoint<'buildingCount'>>();
  await portal.visitAllRows(DATASET, query, permitPointSchema, (row) => {
    const point = readPoint(row, ONE_BUILDING);
    const key = getSiteKey(parseBin(row.b), point.coordinates);
    if (!pointBySiteKey.get(key)?.coordinates) pointBySiteKey.set(key, point);
  });
  return packCityPoints(['buildingCount'], [...pointBySiteKey.values()]);
}
