import fc from 'fast-check';

import { createFakeCity } from '../fake-city';
import { TABLES } from '../tables';

const SQUARE = {
  type: 'MultiPolygon',
  coordinates: [
    [
      [
        [-74, 40],
        [-73.5, 40.0001],
        [-73, 40],
        [-73, 41],
        [-74, 41],
        [-74, 40],
      ],
    ],
  ],
};

let city;

beforeAll(async () => {
  city = await createFakeCity({ now: Date.UTC(2027, 0, 11), scale: 'empty' });
  await city.insertRows('violations', [
    {
      violationid: 1,
      class: 'A',
      zip: '10001',
      apartment: 'Rear',
      inspectiondate: '2025-03-02T10:30:00.000',
    },
    { violationid: 2, class: 'C', zip: '10001', inspectiondate: '2026-07-09T00:00:00.000' },
    { violationid: 3, class: 'C', zip: '10002' },
  ]);
  await city.insertRows('pluto', [{ bbl: '1000010010', unitsres: 4 }]);
  await city.insertRows('elementaryZones', [{ dbn: '01M001', the_geom: SQUARE }]);
  // 0.002 degrees of latitude are 222 m, and 0.003 are 334 m.
  await city.insertRows(
    'crashes',
    [40.702, 40.703].map((latitude) => ({ latitude, longitude: -74 })),
  );
  await city.runSql(
    `INSERT INTO "${TABLES.permits.id}" (bbl, work_type) SELECT range, 'Sign' FROM range(1500)`,
  );
});
afterAll(() => city.close());

function fetchQuery(tableName, parameters) {
  const { domain, id } = TABLES[tableName];
  return city.fetch(`https://${domain}/resource/${id}.json?${new URLSearchParams(parameters)}`);
}

async function fetchBody(tableName, parameters) {
  return (await fetchQuery(tableName, parameters)).json();
}

describe('responses', () => {
  test('numbers and timestamps are strings, and nulls are omitted', async () => {
    const rows = await fetchBody('violations', {
      $select: 'violationid,inspectiondate,apartment',
      $where: 'violationid = 2',
    });

    expect(rows).toEqual([{ violationid: '2', inspectiondate: '2026-07-09T00:00:00.000' }]);
  });

  test('the BBL of PLUTO has eight fraction digits', async () => {
    expect(await fetchBody('pluto', {})).toEqual([{ bbl: '1000010010.00000000', unitsres: '4' }]);
  });

  test('an aggregate of no rows has a count and no sum', async () => {
    expect(await fetchBody('pluto', { $select: 'count(*),sum(unitsres)', $where: 'bbl = 0' })).toEqual([
      { count: '0' },
    ]);
  });

  test('the default limit is 1,000 rows', async () => {
    expect(await fetchBody('permits', {})).toHaveLength(1_000);
  });

  test.each([
    ['work_type', false],
    [':id', true],
  ])('paging in the order of %s returns every row: %p', async ($order, isComplete) => {
    const pages = await Promise.all([0, 1_000].map(($offset) => fetchBody('permits', { $order, $offset })));

    expect(new Set(pages.flat().map((row) => row.bbl)).size === 1_500).toBe(isComplete);
  });

  test('a descending order starts with nulls', async () => {
    const rows = await fetchBody('violations', { $select: 'violationid', $order: 'inspectiondate DESC' });

    expect(rows.map((row) => row.violationid)).toEqual(['3', '2', '1']);
  });

  test('concurrent queries get their own results', async () => {
    const bbls = Array.from({ length: 50 }, (_, index) => String(index));

    const results = await Promise.all(bbls.map((bbl) => fetchBody('permits', { $where: `bbl = ${bbl}` })));

    expect(results.map(([row]) => row.bbl)).toEqual(bbls);
  });

  test.each(['data.cityofnewyork.us/resource/none-none', 'data.cityofnewyork.us/resource/39hk-dx4f'])(
    '%s is not found',
    async (path) => {
      expect((await city.fetch(`https://${path}.json`)).status).toBe(404);
    },
  );
});

describe('expressions', () => {
  test.each([
    ["violationid = '2'", [2]],
    ["class = 'c'", []],
    ["class IN ('A')", [1]],
    ["violationid NOT IN ('1', 2)", [3]],
    ["class = 'A' OR class = 'C' AND zip = '10002'", [1, 3]],
    ["NOT class = 'A' AND violationid <> 3", [2]],
    ["violationid BETWEEN 2 AND 3 AND zip = '10001'", [2]],
    ["inspectiondate >= '2026-07-09'", [2]],
    ['inspectiondate IS NULL', [3]],
    ["apartment IS NOT NULL AND upper(apartment) LIKE 'R%R'", [1]],
    ["zip NOT LIKE '%1'", [3]],
    ["starts_with(apartment, 'R_a')", [1]],
    ['zip::number > 10001', [3]],
    ["violationid::text = '1'", [1]],
    ['violationid % 2 = 0', [2]],
  ])('%s matches the violations %j', async ($where, expectedIds) => {
    const rows = await fetchBody('violations', { $select: 'violationid', $where, $order: 'violationid' });

    expect(rows.map((row) => Number(row.violationid))).toEqual(expectedIds);
  });

  test.each([
    ['10 - 2 - 3 * 2 + 1', '3'],
    ['7 / 2', '3.5'],
    ['0.1 + 0.2', '0.3'],
    ['-7.5 % 2', '-1.5'],
    ['length(apartment)', '4'],
    ['date_trunc_y(inspectiondate)', '2025-01-01T00:00:00.000'],
    ['date_trunc_ym(inspectiondate)', '2025-03-01T00:00:00.000'],
    ['date_trunc_ymd(inspectiondate)', '2025-03-02T00:00:00.000'],
    ['date_extract_y(inspectiondate) * 100 + date_extract_m(inspectiondate)', '202503'],
    ["case(class = 'C', 'high', true, 'low')", 'low'],
  ])('%s is %s', async (expression, expectedValue) => {
    const rows = await fetchBody('violations', {
      $select: `${expression} AS value`,
      $where: 'violationid = 1',
    });

    expect(rows).toEqual([{ value: expectedValue }]);
  });

  test('a grid cell is the exact multiple toward zero', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 13_000, max: 25_000 }),
        fc.constantFrom(0, 1, 2_999),
        fc.constantFrom(1, -1),
        async (cellIndex, offsetMicrodegrees, sign) => {
          const degrees = (sign * (cellIndex * 3_000 + offsetMicrodegrees)) / 1e6;

          const [row] = await fetchBody('pluto', { $select: `${degrees} - ${degrees} % 0.003 AS cell` });

          expect(Number(row.cell)).toBe((sign * cellIndex * 3) / 1_000);
        },
      ),
    );
  });

  test('aliases apply in $group, $having and $order', async () => {
    const rows = await fetchBody('violations', {
      $select: 'zip AS area, count(distinct class) AS class_count, avg(violationid) AS mean_id',
      $group: 'area',
      $having: 'class_count > 1',
      $order: 'mean_id',
    });

    expect(rows).toEqual([{ area: '10001', class_count: '2', mean_id: '1.5' }]);
  });

  test('DISTINCT removes repeated rows', async () => {
    expect(await fetchBody('violations', { $select: 'distinct class', $order: 'class' })).toEqual([
      { class: 'A' },
      { class: 'C' },
    ]);
  });
});

describe('geometry', () => {
  test('within_circle measures meters', async () => {
    const rows = await fetchBody('crashes', {
      $select: 'latitude',
      $where: 'within_circle(location, 40.7, -74, 250)',
    });

    expect(rows).toEqual([{ latitude: '40.702' }]);
  });

  test.each([
    ['POINT(-73.5 40.5)', 1],
    ['POINT(40.5 -73.5)', 0],
  ])('%s intersects %i polygons', async (point, expectedCount) => {
    expect(await fetchBody('elementaryZones', { $where: `intersects(the_geom, '${point}')` })).toHaveLength(
      expectedCount,
    );
  });

  test('simplification drops a vertex within the tolerance', async () => {
    const [row] = await fetchBody('elementaryZones', {
      $select: 'simplify_preserve_topology(the_geom, 0.001) AS shape',
    });

    expect(row.shape.coordinates[0][0]).toHaveLength(5);
  });
});

test.each([
  [{ $select: 'borough_name' }, 'query.soql.no-such-column'],
  [{ $order: 'rowid' }, 'query.soql.no-such-column'],
  [{ $where: 'zip = 10001' }, 'query.soql.type-mismatch'],
  [{ $where: "zip IN ('10001', 10002)" }, 'query.soql.type-mismatch'],
  [{ $where: "violationid = 'one'" }, 'query.soql.type-mismatch'],
  [{ $where: "violationid LIKE '1%'" }, 'query.soql.type-mismatch'],
  [{ $where: "inspectiondate > '2026-01-01T00:00:00.000Z'" }, 'query.soql.type-mismatch'],
  [{ $where: 'within_circle(zip, 40, -74, 250)' }, 'query.soql.type-mismatch'],
  [{ $where: 'class' }, 'query.soql.type-mismatch'],
  [{ $select: 'sum(zip)' }, 'query.soql.type-mismatch'],
  [{ $select: 'floor(violationid)' }, 'query.soql.no-such-function'],
  [{ $select: 'zip, count(*)' }, 'query.soql.column-not-in-group-bys'],
  [{ $select: 'zip, class', $group: 'zip' }, 'query.soql.column-not-in-group-bys'],
  [{ $select: 'zip', $group: 'zip', $order: ':id' }, 'query.soql.column-not-in-group-bys'],
  [{ $select: 'max(zip) AS zip', $where: "zip = '1'" }, 'query.soql.aggregate-in-ungrouped-context'],
  [{ $select: 'zip, class AS zip' }, 'query.soql.duplicate-alias'],
  [{ $select: 'class::number' }, 'query.execution.failed'],
  [{ $select: "CASE WHEN class = 'A' THEN 1 END" }, 'query.compiler.malformed'],
  [{ $select: 'count(*) OVER ()' }, 'query.compiler.malformed'],
  [{ $select: 'zip class' }, 'query.compiler.malformed'],
  [{ $select: 'distinct zip', $order: 'class' }, 'query.compiler.malformed'],
  [{ $where: "class = 'A" }, 'query.compiler.malformed'],
  [{ $where: "class ILIKE 'a'" }, 'query.compiler.malformed'],
  [{ $where: 'class IN ()' }, 'query.compiler.malformed'],
  [{ $where: 'zip IN (SELECT zip)' }, 'query.compiler.malformed'],
  [{ $limit: '-1' }, 'query.compiler.malformed'],
  [{ $query: 'SELECT zip |> SELECT zip' }, 'query.compiler.malformed'],
])('rejects %j with %s', async (parameters, expectedCode) => {
  const response = await fetchQuery('violations', parameters);
  const body = await response.json();

  expect([response.status, body.errorCode ?? body.code]).toEqual([400, expectedCode]);
});
