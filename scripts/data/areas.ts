import { group, rollups, sort, sum } from 'd3-array';
import { z } from 'zod';

import { BOROUGHS } from '../../src/domain/bbl';
import { deduplicateBy } from '../../src/domain/collections';
import { roundShare } from './baselines';
import { countCellSchema, decimalCellSchema, readCsvTable } from './csv-table';
import { computeFloodShares, readPrecinctFloodCounts, readZipFloodCounts } from './flood-shares';
import { readPrecinctCenters, roundCoordinates } from './precinct-centers';
import type { ResidentialLot } from './residential-lots';

/** The crosswalk's id for parks and other land without residents. */
const UNPOPULATED_AREA_ID = '99999';
const RESIDENTIAL_NTA_TYPE = '0';
/** Smaller overlaps come from a few lots on a boundary or from a mistyped ZIP. */
const MIN_HOME_SHARE = 0.01;
const MIN_NTA_AREA_SHARE = 0.15;

function createListCellSchema(separator: string) {
  return z.string().transform((text) => text.split(separator).flatMap((item) => item.trim() || []));
}

const zipAreaRowSchema = z.object({
  modzcta: z.string(),
  neighborhood_name: createListCellSchema('/'),
  borough: z.enum(BOROUGHS),
  label: createListCellSchema(','),
  latitude: decimalCellSchema,
  longitude: decimalCellSchema,
});
const precinctRowSchema = z.object({
  precinct: countCellSchema,
  borough: z.enum(BOROUGHS),
  main_neighborhoods: createListCellSchema(';'),
});
const ntaRowSchema = z.object({
  nta2020: z.string(),
  name: z.string(),
  borough: z.string(),
  ntatype: z.string(),
});
const ntaOverlapRowSchema = z.object({
  nta2020: z.string(),
  modzcta: z.string(),
  approximate_area_share: decimalCellSchema,
});

function readZipAreaRows(dataDirectory: string) {
  return readCsvTable(dataDirectory, 'geography/modzcta_neighborhood_names.csv', zipAreaRowSchema);
}

/** Maps each postal ZIP to the id of its ZIP area. The official crosswalk omits some, such as 11249. */
export function readZipCrosswalk(dataDirectory: string): Map<string, string> {
  const zctaRowSchema = z.object({ zcta: z.string(), modzcta: z.string() });
  const supplementRowSchema = z.object({ zip: z.string(), modzcta: z.string() });
  const pairs = [
    ...readZipAreaRows(dataDirectory).flatMap(({ label, modzcta }) => label.map((zip) => ({ zip, modzcta }))),
    ...readCsvTable(dataDirectory, 'geography/zip_to_modzcta_supplement.csv', supplementRowSchema),
    ...readCsvTable(dataDirectory, 'geography/zcta_to_modzcta.csv', zctaRowSchema).map(
      ({ zcta, modzcta }) => ({
        zip: zcta,
        modzcta,
      }),
    ),
  ];
  const mappedPairs = pairs.filter(({ modzcta }) => modzcta !== '' && modzcta !== UNPOPULATED_AREA_ID);
  return new Map(mappedPairs.map(({ zip, modzcta }) => [zip, modzcta]));
}

/** Returns each key's share of the homes on `lots`, largest first. The shares sum to 1. */
function computeHomeShares<Key>(
  lots: readonly ResidentialLot[],
  getKey: (lot: ResidentialLot) => Key | null,
) {
  const countHomes = (groupLots: readonly ResidentialLot[]) => sum(groupLots, (lot) => lot.unitCount);
  const minUnitCount = countHomes(lots) * MIN_HOME_SHARE;
  const overlaps = rollups(lots, countHomes, getKey).flatMap(([key, unitCount]) =>
    key !== null && unitCount >= minUnitCount ? [{ key, unitCount }] : [],
  );
  const totalUnitCount = sum(overlaps, (overlap) => overlap.unitCount);
  return sort(overlaps, (overlap) => -overlap.unitCount).map(({ key, unitCount }) => ({
    key,
    share: roundShare(unitCount / totalUnitCount),
  }));
}

function buildZipAreas(dataDirectory: string, lots: readonly ResidentialLot[]) {
  const crosswalk = [...readZipCrosswalk(dataDirectory)];
  const floodRows = readZipFloodCounts(dataDirectory);
  const lotsByZip = group(lots, (lot) => lot.zip);
  return readZipAreaRows(dataDirectory).map((row) => ({
    zip: row.modzcta,
    neighborhoods: row.neighborhood_name,
    borough: row.borough,
    center: roundCoordinates({ lat: row.latitude, lon: row.longitude }),
    memberZips: sort(crosswalk.flatMap(([zip, areaId]) => (areaId === row.modzcta ? [zip] : []))),
    precincts: computeHomeShares(lotsByZip.get(row.modzcta) ?? [], (lot) => lot.precinct).map(
      ({ key, share }) => ({ precinct: key, share }),
    ),
    flood: computeFloodShares(floodRows.filter((floodRow) => floodRow.modzcta === row.modzcta)),
  }));
}

function buildPrecincts(dataDirectory: string, lots: readonly ResidentialLot[]) {
  const centers = readPrecinctCenters(dataDirectory);
  const floodRows = readPrecinctFloodCounts(dataDirectory);
  const lotsByPrecinct = group(lots, (lot) => lot.precinct);
  return readCsvTable(dataDirectory, 'geography/precinct_population.csv', precinctRowSchema).map((row) => {
    const center = centers.get(row.precinct);
    if (!center) throw new Error(`Precinct ${row.precinct} has no boundary polygon`);
    return {
      precinct: row.precinct,
      neighborhoods: row.main_neighborhoods,
      borough: row.borough,
      center,
      zips: computeHomeShares(lotsByPrecinct.get(row.precinct) ?? [], (lot) => lot.zip).map(({ key }) => key),
      flood: computeFloodShares(floodRows.filter((floodRow) => floodRow.precinct === row.precinct)),
    };
  });
}

/** Lists the health department's names, then the residential Neighborhood Tabulation Areas that add a name. */
function buildNeighborhoods(dataDirectory: string) {
  const overlapRows = readCsvTable(dataDirectory, 'geography/nta_to_modzcta.csv', ntaOverlapRowSchema).filter(
    (row) => row.modzcta !== UNPOPULATED_AREA_ID && row.approximate_area_share >= MIN_NTA_AREA_SHARE,
  );
  const ntaEntries = readCsvTable(dataDirectory, 'geography/nta_names_population.csv', ntaRowSchema)
    .filter((nta) => nta.ntatype === RESIDENTIAL_NTA_TYPE)
    .map(({ nta2020, name, borough }) => ({
      name,
      borough,
      zips: overlapRows.filter((row) => row.nta2020 === nta2020).map((row) => row.modzcta),
    }));
  const namedAreas = readZipAreaRows(dataDirectory).flatMap((row) =>
    row.neighborhood_name.map((name) => ({ name, borough: row.borough, zip: row.modzcta })),
  );
  const healthEntries = namedAreas.map(({ name, borough }) => ({
    name,
    borough,
    zips: namedAreas.filter((area) => area.name === name && area.borough === borough).map((area) => area.zip),
  }));
  const entries = deduplicateBy(
    [...healthEntries, ...ntaEntries],
    ({ name, borough }) => `${name}|${borough}`,
  );
  return sort(entries, (entry) => entry.name);
}

export function buildAreas(dataDirectory: string, lots: readonly ResidentialLot[]) {
  return {
    zipAreas: buildZipAreas(dataDirectory, lots),
    precincts: buildPrecincts(dataDirectory, lots),
    neighborhoods: buildNeighborhoods(dataDirectory),
    cityFlood: computeFloodShares(readPrecinctFloodCounts(dataDirectory)),
  };
}
