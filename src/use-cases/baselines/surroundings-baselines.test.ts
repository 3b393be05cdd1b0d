import { FEATURED_LOTS } from '../../../test/fakes/sample-city/featured-lots';
import { loadSections } from '../../../test/support/surroundings';
import { createTestEnvironment, shareSampleCity } from '../../../test/support/test-environment';
import { listSectionMetrics, listSectionRows } from '../../domain/report/report-model';
import { CRIME_SECTION } from '../report/crime/crime-section';
import { FLOOD_SECTION } from '../report/flood/flood-section';
import { NEARBY_SECTION } from '../report/nearby/nearby-section';
import { SCHOOLS_SECTION } from '../report/schools/schools-section';
import { createSurroundingsBaselineResource } from './surroundings-baselines';

const SECTIONS = [CRIME_SECTION, FLOOD_SECTION, SCHOOLS_SECTION, NEARBY_SECTION];
const getCity = shareSampleCity();

// The small sample city has so few towers that the comparison sample holds all of them.
const TOWERS = `(SELECT bbl, latitude, longitude FROM "64uk-42ks" WHERE unitsres >= 50 AND latitude IS NOT NULL) lot`;
const IS_NEARBY =
  'compute_distance_meters(lot.latitude, lot.longitude, item.latitude, item.longitude) <= 250';
const IS_ACTIVE = `permit_status = 'Permit Issued' AND expired_date >= '2027-01-11'`;

const EXPECTED_VALUE_SQL = {
  crashes: `SELECT count(collision_id) AS value FROM ${TOWERS} LEFT JOIN "h9gi-nx95" item ON ${IS_NEARBY}
    AND crash_date > (SELECT max(crash_date) - INTERVAL 1 YEAR FROM "h9gi-nx95") GROUP BY lot.bbl`,
  sheds: `SELECT count(DISTINCT bin) AS value FROM ${TOWERS} LEFT JOIN "rbx6-tga4" item ON ${IS_NEARBY}
    AND ${IS_ACTIVE} AND work_type = 'Sidewalk Shed' GROUP BY lot.bbl`,
  construction: `SELECT count(DISTINCT bin) AS value FROM ${TOWERS} LEFT JOIN "rbx6-tga4" item ON ${IS_NEARBY}
    AND ${IS_ACTIVE} AND work_type NOT IN ('Sidewalk Shed', 'Plumbing', 'Mechanical Systems', 'Solar') GROUP BY lot.bbl`,
  restaurantAShare: `SELECT count_if(grade = 'A') / count(*) AS value FROM ${TOWERS} JOIN (
      SELECT latitude, longitude, arg_max(grade, inspection_date) AS grade FROM "43nn-pn8j" GROUP BY camis, latitude, longitude
    ) item ON ${IS_NEARBY} AND grade <> 'N' GROUP BY lot.bbl HAVING count(*) >= 10`,
  subwayDistance: `SELECT round(min(compute_distance_meters(latitude, longitude, gtfs_latitude, gtfs_longitude))) AS value
    FROM ${TOWERS}, "39hk-dx4f" GROUP BY lot.bbl`,
};

test.each(Object.entries(EXPECTED_VALUE_SQL))(
  'the %s baseline equals a separate count in SQL',
  async (measure, sql) => {
    const { city, store } = await createTestEnvironment({ city: getCity() });
    const rows = await city.runSql(`${sql} ORDER BY value`);

    const { data } = await store.load(createSurroundingsBaselineResource(measure, '50+'));

    expect(rows.length).toBeGreaterThan(100);
    expect(data).toEqual(rows.map((row) => Number(row.value)));
  },
);

test.each(['ordinaryHouse', 'ordinarySmall', 'ordinaryMedium', 'ordinaryLarge', 'ordinaryTower'])(
  'every figure of %s has a rank',
  async (name) => {
    const { store } = await createTestEnvironment({ city: getCity() });

    const report = await loadSections(store, SECTIONS, { bbl: FEATURED_LOTS[name].bbl });

    const metrics = report.sections.flatMap(listSectionMetrics);
    expect(metrics.length).toBeGreaterThanOrEqual(9);
    expect(metrics.filter((metric) => metric.rank.status !== 'ranked')).toEqual([]);
  },
);

test('no raw figure depends on the comparison sample', async () => {
  const { store } = await createTestEnvironment({ city: getCity() });
  getCity().injectFault({ target: (url) => url.includes('lot_count'), fault: { status: 500 } });

  const report = await loadSections(store, SECTIONS, { bbl: FEATURED_LOTS.ordinaryMedium.bbl });

  expect(report.sections.map((section) => section.status)).toEqual(['ok', 'ok', 'ok', 'ok']);
  expect(report.sections.flatMap(listSectionRows).filter((row) => row.kind === 'unavailable')).toEqual([]);
});

test('a second building of the same size needs its lot and nine more requests', async () => {
  const { city, store } = await createTestEnvironment({ city: getCity() });
  await loadSections(store, SECTIONS, { bbl: FEATURED_LOTS.ordinaryMedium.bbl });
  city.requests.length = 0;

  await loadSections(store, SECTIONS, { bbl: FEATURED_LOTS.troubled.bbl });

  expect(city.requests).toHaveLength(10);
});
