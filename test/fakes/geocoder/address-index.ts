import { z } from 'zod';

import type { Coordinates } from '../../../src/domain/coordinates';
import type { CityDatabase } from '../database';
import { quoteText } from '../portal/typed-sql';
import { TABLES } from '../tables';
import { tokenizeStreet } from './search-text';

export const geocoderAddressSchema = z.object({
  houseNumber: z.string(),
  street: z.string(),
  bbl: z.string(),
  bin: z.string(),
  zip: z.string(),
  lat: z.number(),
  lon: z.number(),
});
export type GeocoderAddress = z.infer<typeof geocoderAddressSchema>;

export interface AddressIndex {
  addAddress(address: GeocoderAddress): void;
  /** Returns the tokens of every street, by name. */
  getStreets(): Promise<Map<string, string[]>>;
  /** Returns every address with `houseNumber`, and some addresses of each of `streets`. */
  findCandidates(houseNumber: string | null, streets: string[]): Promise<GeocoderAddress[]>;
  /** Returns the `count` lots nearest to `point`, and the added addresses, in no order. */
  findNearby(point: Coordinates, count: number): Promise<GeocoderAddress[]>;
}

const ADDRESSES_PER_STREET = 40;

/** A lot takes the BIN registered at its house number, then any BIN on record, then the placeholder. */
const BUILD_INDEX_SQL = `
  CREATE OR REPLACE TABLE geocoder_addresses AS
  WITH lots AS (
    SELECT regexp_extract(address, '^(\\d\\S*(?: 1/2)?) ', 1) AS houseNumber,
      regexp_replace(trim(address[length(houseNumber) + 1:]), ' +', ' ', 'g') AS street,
      bbl::BIGINT::VARCHAR AS bbl, coalesce(zipcode::BIGINT::VARCHAR, '') AS zip, latitude AS lat, longitude AS lon
    FROM "${TABLES.pluto.id}"
    WHERE address IS NOT NULL AND bbl IS NOT NULL AND latitude IS NOT NULL AND longitude IS NOT NULL
  ), buildings AS (
    SELECT (boroid * 1e9 + block * 1e4 + lot)::BIGINT::VARCHAR AS bbl, housenumber, bin::BIGINT::VARCHAR AS bin
    FROM "${TABLES.registrations.id}"
    UNION SELECT bbl, housenumber, bin FROM "${TABLES.violations.id}"
  )
  SELECT lots.*, coalesce(at_address.bin, on_lot.bin, lots.bbl[1] || '000000') AS bin
  FROM lots
  LEFT JOIN (SELECT bbl, housenumber, max(bin) AS bin FROM buildings GROUP BY ALL) AS at_address
    ON at_address.bbl = lots.bbl AND at_address.housenumber = lots.houseNumber
  LEFT JOIN (SELECT bbl, max(bin) AS bin FROM buildings GROUP BY ALL) AS on_lot ON on_lot.bbl = lots.bbl`;

/** The hyphen of a Queens house number is optional. */
export function removeHyphen(houseNumber: string): string {
  return houseNumber.replace('-', '');
}

/** Indexes the address of every PLUTO row, on the first request after a write. */
export function createAddressIndex(database: CityDatabase): AddressIndex {
  const addedAddresses: GeocoderAddress[] = [];
  let previousBuild: Promise<unknown> = Promise.resolve();

  const getLotStreets = database.cacheUntilWrite(async () => {
    // Two concurrent replacements of one table conflict.
    previousBuild = previousBuild.then(() =>
      database.withConnection((connection) => connection.run(BUILD_INDEX_SQL)),
    );
    await previousBuild;
    const rows = await database.runSql('SELECT DISTINCT street FROM geocoder_addresses');
    return rows.map((row) => createStreetEntry(String(row.street)));
  });

  function createStreetEntry(street: string): [string, string[]] {
    return [street, tokenizeStreet(street.toUpperCase())];
  }

  async function selectAddresses(clauses: string): Promise<GeocoderAddress[]> {
    await getLotStreets();
    const rows = await database.runSql(`SELECT * FROM geocoder_addresses ${clauses}`);
    return [...rows.map((row) => geocoderAddressSchema.parse(row)), ...addedAddresses];
  }

  return {
    addAddress: (address) => void addedAddresses.push(address),
    async getStreets() {
      return new Map([
        ...(await getLotStreets()),
        ...addedAddresses.map(({ street }) => createStreetEntry(street)),
      ]);
    },
    findCandidates(houseNumber, streets) {
      const isSameHouse = houseNumber
        ? `replace(houseNumber, '-', '') = ${quoteText(removeHyphen(houseNumber))}`
        : 'false';
      return selectAddresses(`
        WHERE ${isSameHouse} OR street IN (${['NULL', ...streets.map(quoteText)].join(',')})
        QUALIFY ${isSameHouse} OR row_number() OVER (PARTITION BY street ORDER BY bbl) <= ${ADDRESSES_PER_STREET}`);
    },
    findNearby: ({ lat, lon }, count) =>
      selectAddresses(
        `ORDER BY compute_distance_meters(lat, lon, ${lat}::DOUBLE, ${lon}::DOUBLE) LIMIT ${count}`,
      ),
  };
}
