import { z } from 'zod';

import type { Bbl } from '../../domain/bbl';
import { toCityCoordinates, type BoundingBox, type Coordinates } from '../../domain/coordinates';
import type { Lot } from '../../domain/lot';
import type { ComparisonGroup } from '../../domain/report/ranking';
import { SIZE_CLASS_RANGES, validateUnitCount } from '../../domain/size-class';
import type { Dataset, PortalClient } from '../portal-client';
import { matchAll, matchBoundingBox, soql, type SoqlExpression } from '../soql';
import { bblColumn, numberColumn, optionalNumberColumn, optionalTextColumn } from './column-schemas';
import { fetchCountsByZip, type ZipCount } from './record-counts';

export const PLUTO_DATASET: Dataset = { id: '64uk-42ks', source: 'pluto', portal: 'cityPortal' };

/** Building classes of houses, apartment buildings and mixed residences. */
const RESIDENTIAL_CLASS_PATTERN = /^[ABCDS]/;

const lotColumns = z.object({
  bbl: bblColumn,
  address: optionalTextColumn,
  zipcode: optionalNumberColumn,
  policeprct: optionalNumberColumn,
  latitude: optionalNumberColumn,
  longitude: optionalNumberColumn,
  unitsres: optionalNumberColumn,
  resarea: optionalNumberColumn,
  numbldgs: optionalNumberColumn,
  bldgclass: optionalTextColumn,
  yearbuilt: optionalNumberColumn,
  ownername: optionalTextColumn,
  firm07_flag: optionalNumberColumn,
  pfirm15_flag: optionalNumberColumn,
});

const lotRowSchema = lotColumns.transform((row): Lot => ({
  bbl: row.bbl,
  address: row.address,
  zip: row.zipcode ? String(row.zipcode) : null,
  precinct: row.policeprct || null,
  coordinates: toCityCoordinates(row.latitude, row.longitude),
  unitCount: validateUnitCount(row.unitsres, row.resarea),
  hasResidentialUse:
    Boolean(row.unitsres || row.resarea) || RESIDENTIAL_CLASS_PATTERN.test(row.bldgclass ?? ''),
  buildingCount: row.numbldgs,
  buildingClass: row.bldgclass,
  yearBuilt: row.yearbuilt || null,
  ownerName: row.ownername === 'UNAVAILABLE OWNER' ? null : row.ownername,
  isPublicHousing: /HOUSING AUTH|\bNYCHA\b/i.test(row.ownername ?? ''),
  isIn2007Floodplain: row.firm07_flag === 1,
  isIn2015Floodplain: row.pfirm15_flag === 1,
}));

/** Returns null when PLUTO has no row for the lot. */
export async function fetchLot(portal: PortalClient, bbl: Bbl): Promise<Lot | null> {
  const query = { select: Object.keys(lotColumns.shape), where: soql`bbl = ${Number(bbl)}`, limit: 1 };
  const [lot] = await portal.fetchRows(PLUTO_DATASET, query, lotRowSchema);
  return lot ?? null;
}

export type LotSummary = Pick<Lot, 'bbl' | 'address' | 'unitCount'>;

const lotSummaryColumns = lotColumns.pick({ bbl: true, address: true, unitsres: true, resarea: true });

const lotSummaryRowSchema = lotSummaryColumns.transform((row): LotSummary => ({
  bbl: row.bbl,
  address: row.address,
  unitCount: validateUnitCount(row.unitsres, row.resarea),
}));

/** A lot that PLUTO does not list is absent from the result. */
export function fetchLotSummaries(portal: PortalClient, bbls: readonly Bbl[]): Promise<LotSummary[]> {
  const query = { select: Object.keys(lotSummaryColumns.shape), where: soql`bbl IN ${bbls.map(Number)}` };
  return portal.fetchRows(PLUTO_DATASET, { ...query, limit: bbls.length }, lotSummaryRowSchema);
}

function matchComparisonGroup(group: ComparisonGroup): SoqlExpression {
  if (group === 'all') return soql`unitsres >= 1`;
  const { minUnitCount, maxUnitCount } = SIZE_CLASS_RANGES[group];
  return maxUnitCount === Infinity
    ? soql`unitsres >= ${minUnitCount}`
    : soql`unitsres BETWEEN ${minUnitCount} AND ${maxUnitCount}`;
}

export async function fetchLotCount(portal: PortalClient, group: ComparisonGroup): Promise<number> {
  const [row] = await portal.fetchRows(
    PLUTO_DATASET,
    { select: ['count(*) AS lot_count'], where: matchComparisonGroup(group), limit: 1 },
    z.object({ lot_count: numberColumn }),
  );
  return row?.lot_count ?? 0;
}

export interface SampleLot {
  bbl: Bbl;
  unitCount: number;
  coordinates: Coordinates | null;
}

const sampleLotColumns = z.object({
  bbl: bblColumn,
  unitsres: numberColumn,
  latitude: optionalNumberColumn,
  longitude: optionalNumberColumn,
});

/** Fetches the lots of `group` whose BBL is a multiple of `modulus`. */
export async function fetchSampleLots(
  portal: PortalClient,
  group: ComparisonGroup,
  modulus: number,
): Promise<SampleLot[]> {
  const where = matchAll(matchComparisonGroup(group), modulus > 1 ? soql`bbl % ${modulus} = 0` : null);
  const query = { select: Object.keys(sampleLotColumns.shape), where, order: ['bbl'] };
  const rows = await portal.fetchAllRows(PLUTO_DATASET, query, sampleLotColumns);
  return rows.map((row) => ({
    bbl: row.bbl,
    unitCount: row.unitsres,
    coordinates: toCityCoordinates(row.latitude, row.longitude),
  }));
}

/** Sums the homes of each postal ZIP code. */
export function fetchUnitCountsByZip(portal: PortalClient): Promise<ZipCount[]> {
  return fetchCountsByZip(portal, PLUTO_DATASET, 'zipcode', soql`unitsres >= 1`, soql`sum(unitsres)`);
}

export type LocatedLot = LotSummary & Pick<Lot, 'coordinates'>;

const locatedLotColumns = lotSummaryColumns.extend({ latitude: numberColumn, longitude: numberColumn });

const locatedLotRowSchema = locatedLotColumns.transform((row): LocatedLot => ({
  bbl: row.bbl,
  address: row.address,
  unitCount: validateUnitCount(row.unitsres, row.resarea),
  coordinates: toCityCoordinates(row.latitude, row.longitude),
}));

/** Fetches every lot with at least one home whose center is in `box`. */
export function fetchResidentialLotsInBox(portal: PortalClient, box: BoundingBox): Promise<LocatedLot[]> {
  const where = matchAll(matchComparisonGroup('all'), matchBoundingBox(box));
  const query = { select: Object.keys(locatedLotColumns.shape), where, order: ['bbl'] };
  return portal.fetchAllRows(PLUTO_DATASET, query, locatedLotRowSchema);
}
