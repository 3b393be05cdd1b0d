import type { DuckDBConnection } from '@duckdb/node-api';

import { toCalendarDate } from '../../../src/domain/calendar';
import { geocoderAddressSchema, type GeocoderAddress } from '../geocoder/address-index';
import { TABLES, type TableName } from '../tables';
import { BLOCKS_SQL } from './blocks';
import { CRIME_QUERIES } from './crime';
import { buildEnforcementQueries } from './enforcement';
import { FEATURED_LOTS } from './featured-lots';
import { FEATURED_PROFILES } from './featured-profiles';
import { FLOOD_QUERIES, readRainfallFloods, type RainfallFlood } from './floods';
import { BOUNDARY_QUERIES, createGeographyTables } from './geography';
import { buildLotsSql } from './lots';
import { NAME_MACRO_SQL } from './names';
import { buildOwnersSql, OWNER_QUERIES } from './owners';
import { buildRestaurantQueries } from './restaurants';
import { buildSchoolsSql, SCHOOL_QUERIES } from './schools';
import { buildServiceRequestQueries } from './service-requests';
import { buildMacroSql, createWorkingTable, type TableQueries } from './sql';
import { buildStreetQueries } from './streets';
import { VIOLATION_QUERIES } from './violations';
import { VOLUMES, type SampleCityScale, type Volumes } from './volumes';

export type { RainfallFlood, SampleCityScale };

export interface SampleCityOptions {
  now: number;
  seed: number;
  scale: SampleCityScale;
  /** The tables to fill. They must exist already. */
  tableNames: readonly TableName[];
}

export interface SampleCity {
  featuredAddresses: { address: string; bbl: string; description: string }[];
  rainfallFloods: RainfallFlood[];
  /** The buildings that share a lot with another, whose address is the one in PLUTO. */
  extraAddresses: GeocoderAddress[];
}

const WORKING_SCHEMA = 'sample_city';

async function createWorkingTables(connection: DuckDBConnection, { now, seed, scale }: SampleCityOptions) {
  const volumes = VOLUMES[scale];
  await connection.run(buildMacroSql(seed, toCalendarDate(now)) + NAME_MACRO_SQL);
  await createGeographyTables(connection, volumes);
  await createWorkingTable(connection, 'featured_lots', FEATURED_PROFILES);
  await connection.run(
    BLOCKS_SQL + buildLotsSql(volumes) + buildOwnersSql(volumes) + buildSchoolsSql(volumes),
  );
}

function buildTableQueries(volumes: Volumes): TableQueries {
  return {
    ...BOUNDARY_QUERIES,
    ...OWNER_QUERIES,
    ...VIOLATION_QUERIES,
    ...buildEnforcementQueries(volumes),
    ...buildServiceRequestQueries(volumes),
    ...CRIME_QUERIES,
    ...buildStreetQueries(volumes),
    ...buildRestaurantQueries(volumes),
    ...SCHOOL_QUERIES,
    ...FLOOD_QUERIES,
  };
}

async function readExtraAddresses(connection: DuckDBConnection) {
  const reader = await connection.runAndReadAll(`
    SELECT house_number AS houseNumber, street, bbl::TEXT AS bbl, bin::TEXT AS bin, zip, latitude AS lat,
    longitude AS lon
    FROM buildings WHERE building_index > 0 ORDER BY bin`);
  return geocoderAddressSchema.array().parse(reader.getRowObjectsJS());
}

/**
 * Fills the portal tables with a city of invented streets, owners, schools and restaurants. Its BBLs and ids
 * lie above the real ranges, so its records never attach to a real lot that another table holds.
 */
export async function populateSampleCity(
  connection: DuckDBConnection,
  options: SampleCityOptions,
): Promise<SampleCity> {
  await connection.run(`CREATE SCHEMA ${WORKING_SCHEMA}; SET schema = '${WORKING_SCHEMA}'`);
  try {
    await createWorkingTables(connection, options);
    const queries = buildTableQueries(VOLUMES[options.scale]);
    for (const tableName of options.tableNames) {
      const query = queries[tableName];
      if (query === undefined) throw new Error(`The sample city has no query for table ${tableName}`);
      await connection.run(`INSERT INTO main."${TABLES[tableName].id}" BY NAME (${query})`);
    }

    const hasSampleLots = options.tableNames.includes('pluto');
    const featuredAddresses = Object.values(FEATURED_LOTS).map(({ address, bbl, description }) => ({
      address,
      bbl,
      description,
    }));
    return {
      featuredAddresses: hasSampleLots ? featuredAddresses : [],
      rainfallFloods: await readRainfallFloods(connection),
      extraAddresses: hasSampleLots ? await readExtraAddresses(connection) : [],
    };
  } finally {
    await connection.run(`SET schema = 'main'; DROP SCHEMA ${WORKING_SCHEMA} CASCADE`);
  }
}
