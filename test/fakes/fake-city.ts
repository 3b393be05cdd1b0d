import { loadDataDirectories } from './data-directories';
import { createCityDatabase, type InputRow } from './database';
import { createFakeNetwork, type FakeNetwork } from './fake-network';
import { createFakeRainfallFlood, type FakeRainfallFlood } from './flood/fake-rainfall-flood';
import { createFakeGeocoder, type FakeGeocoder } from './geocoder/fake-geocoder';
import { createFakePortal } from './portal/fake-portal';
import { populateSampleCity, type SampleCity } from './sample-city';
import { TABLE_NAMES, TABLES, type TableName } from './tables';

export interface FakeCityOptions {
  /** Epoch milliseconds. Sample records are dated relative to it, and it is every dataset's `Last-Modified`. */
  now: number;
  scale?: 'empty' | 'small' | 'full';
  seed?: number;
  /** A dataset with a file in one of these directories is served from that file alone. */
  dataDirectories?: readonly string[];
}

export type FeaturedAddress = SampleCity['featuredAddresses'][number];

export interface FakeCity extends FakeNetwork {
  now: number;
  /** Rejects, and inserts nothing, when a row has an unknown column or a value of the wrong type. */
  insertRows(tableName: TableName, rows: readonly InputRow[]): Promise<void>;
  /** Runs DuckDB SQL. A table is named by its quoted dataset id. */
  runSql(sql: string): Promise<Record<string, unknown>[]>;
  /** Adds a geocoder entry that PLUTO lacks: an alias, or another building of a lot. */
  addAddress: FakeGeocoder['addAddress'];
  addRainfallFlood: FakeRainfallFlood['addFlood'];
  /** The tables that hold generated rows. */
  sampleTableNames: TableName[];
  featuredAddresses: FeaturedAddress[];
  close(): Promise<void>;
}

const DEFAULT_SEED = 1;
const EMPTY_SAMPLE_CITY: SampleCity = { featuredAddresses: [], rainfallFloods: [], extraAddresses: [] };

/** Creates the open data portals, the geocoder and the rainfall flood layers behind one `fetch`. */
export async function createFakeCity({
  now,
  scale = 'small',
  seed = DEFAULT_SEED,
  dataDirectories = [],
}: FakeCityOptions): Promise<FakeCity> {
  const database = await createCityDatabase();
  const geocoder = createFakeGeocoder(database);
  const rainfallFlood = createFakeRainfallFlood();
  const network = createFakeNetwork({ portal: createFakePortal(database, now), geocoder, rainfallFlood });

  const loadedData = await loadDataDirectories(dataDirectories, database, rainfallFlood);
  const sampleTableNames =
    scale === 'empty' ? [] : TABLE_NAMES.filter((name) => !loadedData.tableNames.includes(name));
  const sampleCity =
    scale === 'empty'
      ? EMPTY_SAMPLE_CITY
      : await database.withConnection((connection) =>
          populateSampleCity(connection, { now, seed, scale, tableNames: sampleTableNames }),
        );
  sampleCity.extraAddresses.forEach(geocoder.addAddress);
  for (const { scenario, category, geometry } of sampleCity.rainfallFloods) {
    if (!loadedData.rainfallScenarios.includes(scenario))
      rainfallFlood.addFlood(scenario, category, geometry);
  }

  return {
    ...network,
    now,
    async insertRows(tableName, rows) {
      const unknownColumn = rows.flatMap(Object.keys).find((name) => !(name in TABLES[tableName].columns));
      if (unknownColumn) throw new RangeError(`Table ${tableName} has no column ${unknownColumn}`);
      await database.appendRows(tableName, rows);
    },
    runSql: database.runSql,
    addAddress: geocoder.addAddress,
    addRainfallFlood: rainfallFlood.addFlood,
    sampleTableNames,
    featuredAddresses: sampleCity.featuredAddresses,
    async close() {
      network.setOffline(true);
      await database.close();
    },
  };
}
