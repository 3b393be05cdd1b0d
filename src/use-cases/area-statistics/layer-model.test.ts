import { createTestEnvironment, shareSampleCity } from '../../../test/support/test-environment';
import { ZIP_AREAS } from '../../domain/geo/areas';
import { DAY_MS } from '../../domain/calendar';
import { GEOGRAPHIES, MAP_LAYERS } from '../../domain/maps/map-layers';
import { resolveModel } from '../resources/model-observer';
import { buildLayerModel } from './layer-model';

const getCity = shareSampleCity();

const ZIP_AREAS_SQL = `(VALUES ${ZIP_AREAS.flatMap((area) => area.memberZips.map((zip) => `('${zip}', '${area.zip}')`))}) areas (postal_zip, id)`;
const PAST_YEAR_SQL = `created_date >= '2026-01-11' AND created_date < '2027-01-12'`;
const MAJOR_FELONIES_SQL = `(FROM "5uac-w243" UNION ALL FROM "qgea-i56i")
  WHERE ky_cd IN (101, 104, 105, 106, 107, 109, 110) AND rpt_dt >= '2025-10-01'`;
const CURRENT_GRADES_SQL = `(SELECT any_value(zipcode) AS postal_zip, first(grade ORDER BY inspection_date DESC, grade) AS grade
  FROM "43nn-pn8j" WHERE grade IS NOT NULL GROUP BY camis)`;

function loadLayer(store, layer, geography) {
  return resolveModel(store, (read) => buildLayerModel(layer, geography, read));
}

async function loadRanking(layer, geography) {
  const { store } = await createTestEnvironment({ city: getCity() });
  return (await loadLayer(store, layer, geography)).ranking;
}

function mapNonZeroFigures({ statistics }, name) {
  return Object.fromEntries(
    statistics.flatMap(({ area, figure }) => (figure[name] > 0 ? [[area.id, figure[name]]] : [])),
  );
}

async function countInSql(sql) {
  return Object.fromEntries(
    (await getCity().runSql(sql)).map((row) => [String(Number(row.id)), Number(row.total)]),
  );
}

test.each([
  ['11216', 2.03, 1],
  ['11226', 1.45, 16],
])('%s has about %d open violations per home, at position %d of 177', async (zip, ratio, position) => {
  const ranking = await loadRanking('violations', 'zip');

  const { rank } = ranking.statistics.find(({ area }) => area.id === zip);
  expect(rank).toMatchObject({ ratio: expect.closeTo(ratio, 2), position });
  expect(ranking.sortedRatios).toHaveLength(177);
});

test.each([
  [
    'requests',
    'zip',
    'count',
    `SELECT id, count(*) AS total FROM "erm2-nwe9" JOIN ${ZIP_AREAS_SQL} ON postal_zip = incident_zip WHERE ${PAST_YEAR_SQL} GROUP BY 1`,
  ],
  [
    'requests',
    'precinct',
    'count',
    `SELECT police_precinct[10:] AS id, count(*) AS total FROM "erm2-nwe9" WHERE police_precinct LIKE 'Precinct %' AND ${PAST_YEAR_SQL} GROUP BY 1`,
  ],
  [
    'crime',
    'precinct',
    'count',
    `SELECT addr_pct_cd AS id, count(*) AS total FROM ${MAJOR_FELONIES_SQL} GROUP BY 1`,
  ],
  [
    'restaurants',
    'zip',
    'count',
    `SELECT id, count(*) AS total FROM ${CURRENT_GRADES_SQL} JOIN ${ZIP_AREAS_SQL} USING (postal_zip) WHERE grade = 'A' GROUP BY 1`,
  ],
  [
    'restaurants',
    'zip',
    'denominator',
    `SELECT id, count(*) AS total FROM ${CURRENT_GRADES_SQL} JOIN ${ZIP_AREAS_SQL} USING (postal_zip) WHERE grade != 'N' GROUP BY 1`,
  ],
])('%s by %s: each %s equals a separate count in SQL', async (layer, geography, name, sql) => {
  const expectedCounts = await countInSql(sql);

  expect(Object.keys(expectedCounts).length).toBeGreaterThan(70);
  expect(mapNonZeroFigures(await loadRanking(layer, geography), name)).toEqual(expectedCounts);
});

test('the crime estimate by ZIP accounts for at least 98% of the major felonies, and none twice', async () => {
  const { 0: expectedCount } = await countInSql(
    `SELECT 0 AS id, count(*) AS total FROM ${MAJOR_FELONIES_SQL}`,
  );

  const { cityFigure } = await loadRanking('crime', 'zip');

  expect(cityFigure.count).toBeLessThanOrEqual(expectedCount);
  expect(cityFigure.count).toBeGreaterThan(expectedCount * 0.98);
});

test('the schools of all precincts together have the student-weighted mean of SQL', async () => {
  const [{ share }] = await getCity().runSql(`
    SELECT sum(metric_value * number_of_students) / sum(number_of_students) AS share FROM "dnpx-dfnc"
    WHERE metric_variable_name IN ('prof_pct_ela_all', 'prof_pct_mth_all') AND metric_value IS NOT NULL
      AND report_type = 'EMS' AND school_year = (SELECT max(school_year) FROM "dnpx-dfnc")`);

  expect((await loadRanking('schools', 'precinct')).cityFigure.ratio).toBeCloseTo(Number(share), 2);
});

test('Central Park has no crime rate, and says why', async () => {
  const { statistics } = await loadRanking('crime', 'precinct');

  expect(statistics.find(({ area }) => area.id === '22').rank).toEqual({
    status: 'unranked',
    reason: 'Not ranked: no residents',
  });
});

async function loadAllLayers(store) {
  const choices = MAP_LAYERS.flatMap((layer) => GEOGRAPHIES.map((geography) => [layer, geography]));
  return Promise.all(
    choices.map(async ([layer, geography]) => ({
      name: `${layer} by ${geography}`,
      ...(await loadLayer(store, layer, geography)),
    })),
  );
}

test('without boundaries, only the layers that locate records fail', async () => {
  const { store, city } = await createTestEnvironment({ city: getCity() });
  city.injectFault({ target: 'zipBoundaries', fault: { status: 500 } });
  city.injectFault({ target: 'precinctBoundaries', fault: { status: 500 } });

  const layers = await loadAllLayers(store);

  expect(layers.filter(({ status }) => status !== 'ready').map(({ name }) => name)).toEqual([
    'restaurants by precinct',
    'schools by zip',
    'schools by precinct',
    'crime by zip',
  ]);
});

test('cached layers open after a restart without a request', async () => {
  const { store, createStore, city } = await createTestEnvironment({ city: getCity() });
  const layers = await loadAllLayers(store);
  city.requests.length = 0;

  expect(await loadAllLayers(createStore())).toEqual(layers);
  expect(city.requests).toEqual([]);
});

test('a weekly refresh of the figures keeps the cached boundaries', async () => {
  const { store, createStore, city, clock } = await createTestEnvironment({ city: getCity() });
  await loadLayer(store, 'schools', 'zip');
  city.requests.length = 0;
  clock.advance(89 * DAY_MS);

  await loadLayer(createStore(), 'schools', 'zip');

  expect(new Set(city.requests.map((request) => request.target))).toEqual(
    new Set(['schoolResults', 'schoolLocations']),
  );
});
