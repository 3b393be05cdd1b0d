import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { createCityDatabase, type CityDatabase } from '../database';
import { TABLE_NAMES, TABLES, type TableName } from '../tables';
import { populateSampleCity, type SampleCityOptions } from '.';
import { FEATURED_LOTS } from './featured-lots';

const NOW = Date.parse('2027-01-11T15:00:00Z');
const databases: CityDatabase[] = [];

async function generateCity(options: Partial<SampleCityOptions> = {}, threadCount = 2) {
  const database = await createCityDatabase();
  databases.push(database);
  await database.runSql(`SET threads = ${threadCount}`);
  const result = await database.withConnection((connection) =>
    populateSampleCity(connection, {
      now: NOW,
      seed: 1,
      scale: 'small',
      tableNames: TABLE_NAMES,
      ...options,
    }),
  );
  return { ...result, runSql: database.runSql };
}

type City = Awaited<ReturnType<typeof generateCity>>;

function quoteTable(tableName: TableName) {
  return `"${TABLES[tableName].id}"`;
}

function computeChecksums({ runSql }: City, tableNames: readonly TableName[] = TABLE_NAMES) {
  return Promise.all(
    tableNames.map((name) => runSql(`SELECT '${name}', sum(hash(t))::TEXT FROM ${quoteTable(name)} AS t`)),
  );
}

let city: City;

async function countRows(tableName: TableName, condition = 'true', { runSql } = city) {
  const [row] = await runSql(`SELECT count(*) AS row_count FROM ${quoteTable(tableName)} WHERE ${condition}`);
  return row.row_count;
}

beforeAll(async () => {
  city = await generateCity();
});

afterAll(() => databases.forEach((database) => database.close()));

describe('generation', () => {
  test.each(TABLE_NAMES)('fills %s', async (tableName) => {
    expect(await countRows(tableName)).toBeGreaterThan(0);
  });

  test('a seed gives the same rows with any number of threads', async () => {
    expect(await computeChecksums(await generateCity({}, 1))).toEqual(await computeChecksums(city));
  });

  test('another seed gives other lots', async () => {
    const otherCity = await generateCity({ seed: 2, tableNames: ['pluto'] });

    expect(await computeChecksums(otherCity, ['pluto'])).not.toEqual(await computeChecksums(city, ['pluto']));
  });

  test('without PLUTO among the tables, it stays empty and no address is featured', async () => {
    const partialCity = await generateCity({ tableNames: ['vacateOrders'] });

    expect(await countRows('pluto', 'true', partialCity)).toBe(0);
    expect(partialCity.featuredAddresses).toEqual([]);
  });
});

describe('lots', () => {
  test("every block number is above the city's highest, 16350", async () => {
    expect(await countRows('pluto', 'bbl % 1e9 / 1e4 < 20000')).toBe(0);
  });

  test('an address is unique in its borough', async () => {
    expect(
      await city.runSql(
        `SELECT borough, address FROM ${quoteTable('pluto')} GROUP BY ALL HAVING count(*) > 1`,
      ),
    ).toEqual([]);
  });

  test.each([
    ['zipBoundaries', 'modzcta', 'zipcode', 177],
    ['precinctBoundaries', 'precinct', 'policeprct', 77],
  ] as const)('each lot lies inside its area of %s', async (tableName, areaColumn, lotColumn, areaCount) => {
    const areas = await city.runSql(`
      SELECT the_geom, list([longitude, latitude]) AS positions
      FROM ${quoteTable(tableName)} JOIN ${quoteTable('pluto')} ON ${areaColumn}::DOUBLE = ${lotColumn} GROUP BY ALL`);

    const outsidePositions = areas.flatMap(({ the_geom, positions }) => {
      const boundary = JSON.parse(the_geom);
      return positions.filter((position) => !booleanPointInPolygon(position, boundary));
    });

    expect(areas).toHaveLength(areaCount);
    expect(outsidePositions).toEqual([]);
  });

  test.each([
    [3, 5, 0.509, 4.67],
    [6, 19, 0.327, 4.5],
    [20, 49, 0.214, 2.64],
    [50, 9999, 0.218, 1.28],
  ])("open violations of lots with %i to %i homes follow the city's", async (min, max, zeroShare, p90) => {
    const [row] = await city.runSql(`
      SELECT count(*) AS lot_count, avg((open_count IS NULL)::INTEGER) AS zero_share,
        quantile_cont(coalesce(open_count, 0) / unitsres, 0.9) AS p90
      FROM ${quoteTable('pluto')} LEFT JOIN (
        SELECT bbl::DOUBLE AS bbl, count(*) AS open_count FROM ${quoteTable('violations')}
        WHERE violationstatus = 'Open' AND class <> 'I' GROUP BY ALL
      ) USING (bbl)
      WHERE unitsres BETWEEN ${min} AND ${max}`);

    expect(row.lot_count).toBeGreaterThanOrEqual(500);
    expect(row.zero_share).toBeCloseTo(zeroShare, 1);
    expect(row.p90 / p90).toBeCloseTo(1, 1);
  });
});

describe('publication lag', () => {
  test.each([
    ['currentComplaints', 'rpt_dt', '2026-09-30'],
    ['historicComplaints', 'rpt_dt', '2025-12-31'],
    ['crashes', 'crash_date', '2027-01-08'],
  ] as const)('the newest record of %s by %s is from %s', async (tableName, column, expectedDate) => {
    expect(
      await city.runSql(`SELECT max(${column})::DATE::TEXT AS date FROM ${quoteTable(tableName)}`),
    ).toEqual([{ date: expectedDate }]);
  });
});

describe('featured lots', () => {
  const isTroubled = `bbl = '${FEATURED_LOTS.troubled.bbl}'`;

  test.each(Object.entries(FEATURED_LOTS))('%s has its address in PLUTO', async (_name, { address, bbl }) => {
    expect(await city.runSql(`SELECT address FROM ${quoteTable('pluto')} WHERE bbl = ${bbl}`)).toEqual([
      { address: address.split(',')[0].toUpperCase() },
    ]);
  });

  test('the troubled lot has 38 open violations, 14 of them class C', async () => {
    expect(await countRows('violations', `${isTroubled} AND violationstatus = 'Open'`)).toBe(38);
    expect(await countRows('violations', `${isTroubled} AND violationstatus = 'Open' AND class = 'C'`)).toBe(
      14,
    );
  });

  test('the troubled lot has 41 requests in the past year', async () => {
    expect(await countRows('serviceRequests', `${isTroubled} AND created_date >= '2026-01-11'`)).toBe(41);
  });

  test("the troubled lot's head officer has 13 other buildings, and a namesake at another ZIP", async () => {
    const officers = await city.runSql(`
      SELECT businesszip, count(*) AS building_count FROM ${quoteTable('registrationContacts')}
      WHERE type = 'HeadOfficer' AND upper(lastname) = 'VANTERPOLE' GROUP BY ALL ORDER BY building_count DESC`);

    expect(officers.map((officer) => officer.building_count)).toEqual([14, 3]);
  });

  test.each(['violations', 'serviceRequests', 'litigations', 'evictions'] as const)(
    'the clean lot has no %s',
    async (tableName) => {
      expect(await countRows(tableName, `bbl = '${FEATURED_LOTS.clean.bbl}'`)).toBe(0);
    },
  );

  test('the harassment lot has a finding, bedbug findings and active enforcement', async () => {
    const isLot = `bbl = '${FEATURED_LOTS.harassment.bbl}'`;

    expect(await countRows('litigations', `${isLot} AND findingofharassment LIKE 'After %'`)).toBe(1);
    expect(await countRows('violations', `${isLot} AND ordernumber = '570'`)).toBe(4);
    expect(await countRows('alternativeEnforcement', `${isLot} AND current_status = 'AEP Active'`)).toBe(1);
  });

  test('the flooded lot is in the floodplain and the Sandy area', async () => {
    const [lot] = await city.runSql(
      `SELECT * FROM ${quoteTable('pluto')} WHERE bbl = ${FEATURED_LOTS.flooded.bbl}`,
    );
    const sandyAreas = await city.runSql(`SELECT the_geom FROM ${quoteTable('sandyInundation')}`);

    expect(lot.pfirm15_flag).toBe(1);
    expect(
      sandyAreas.filter(({ the_geom }) =>
        booleanPointInPolygon([lot.longitude, lot.latitude], JSON.parse(the_geom)),
      ),
    ).toHaveLength(1);
  });
});
