import { listSectionMetrics } from '../../src/domain/report/report-model';
import { resolveModel } from '../../src/use-cases/resources/model-observer';
import { FEATURED_LOTS } from '../fakes/sample-city/featured-lots';
import { buildHousingReport, loadHousingReport } from '../support/housing-rows';
import { getMetric } from '../support/load-report';
import { createTestEnvironment, shareSampleCity } from '../support/test-environment';

/** Three standard errors of a share that is estimated from 900 lots. */
const MAX_ERROR_POINTS = 5;

const FIVE_YEARS = `BETWEEN '2022-01-11' AND '2027-01-11'`;

/** One row per record, and whether the figure is ranked per home. */
const RECORD_QUERIES = {
  serviceRequests: [
    `SELECT bbl FROM "erm2-nwe9" WHERE created_date::DATE BETWEEN '2026-01-11' AND '2027-01-11'`,
    true,
  ],
  heatDays: [
    `SELECT DISTINCT bbl, created_date::DATE FROM "erm2-nwe9"
      WHERE complaint_type = 'HEAT/HOT WATER' AND created_date::DATE BETWEEN '2025-10-01' AND '2026-05-31'`,
    false,
  ],
  bedbugFindings: [
    `SELECT bbl FROM "wvxf-dwi5" WHERE ordernumber IN ('570', '870') AND inspectiondate ${FIVE_YEARS}`,
    true,
  ],
  courtCases: [`SELECT bbl FROM "59kj-x8nc" WHERE casetype != 'CONH' AND caseopendate ${FIVE_YEARS}`, true],
  harassmentFindings: [`SELECT bbl FROM "59kj-x8nc" WHERE findingofharassment LIKE 'After %'`, false],
  evictions: [
    `SELECT DISTINCT * FROM "6z8x-wfk4" WHERE residential_commercial_ind = 'Residential' AND executed_date ${FIVE_YEARS}`,
    true,
  ],
};

const getCity = shareSampleCity({ scale: 'full' });

/** Returns the percent of the size class that is below the lot, and the percent that is at or below it. */
async function computeExactPercents(bbl, minUnitCount, maxUnitCount, [recordsSql, isPerHome]) {
  const [row] = await getCity().runSql(`
    WITH counts AS (SELECT bbl::BIGINT AS bbl, count(*) AS record_count FROM (${recordsSql}) GROUP BY ALL),
    figures AS (
      SELECT lots.bbl, coalesce(record_count, 0) / ${isPerHome ? 'unitsres' : 1} AS figure
      FROM "64uk-42ks" AS lots LEFT JOIN counts USING (bbl) WHERE unitsres BETWEEN ${minUnitCount} AND ${maxUnitCount}
    )
    SELECT 100 * avg((others.figure < own.figure)::INTEGER) AS below, 100 * avg((others.figure <= own.figure)::INTEGER) AS at_or_below
    FROM figures AS others, figures AS own WHERE own.bbl = ${bbl}`);
  return [Number(row.below), Number(row.at_or_below)];
}

describe.each([
  ['ordinaryHouse', 1, 2],
  ['ordinarySmall', 3, 5],
  ['troubled', 6, 19],
  ['ordinaryLarge', 20, 49],
  ['ordinaryTower', 50, 100_000],
])('the lot %s', (lotName, minUnitCount, maxUnitCount) => {
  const { bbl } = FEATURED_LOTS[lotName];
  let report;

  beforeAll(async () => {
    report = await loadHousingReport(await createTestEnvironment({ city: getCity() }), bbl);
  });

  test('has sampled percentiles close to the exact ones', async () => {
    const errors = [];
    for (const [metricKey, recordQuery] of Object.entries(RECORD_QUERIES)) {
      const { percentile, percentAtOrBelow } = getMetric(report, metricKey).rank;
      const [below, atOrBelow] = await computeExactPercents(bbl, minUnitCount, maxUnitCount, recordQuery);
      errors.push({
        metricKey,
        points: Math.max(Math.abs(percentile - below), Math.abs(percentAtOrBelow - atOrBelow)),
      });
    }

    expect(errors.filter(({ points }) => !(points <= MAX_ERROR_POINTS))).toEqual([]);
  });

  test('has a rank in its size class for every figure', () => {
    const metrics = report.sections.flatMap(listSectionMetrics);

    expect([...new Set(metrics.map(({ rank }) => rank.comparisonSet))]).toEqual([
      expect.stringContaining(`NYC buildings with ${minUnitCount}`),
    ]);
  });
});

test('the raw figures of the largest building take at most nine requests and 100 KB', async () => {
  const { store, city } = await createTestEnvironment({ city: getCity() });

  await resolveModel(store, (read) =>
    buildHousingReport(
      store,
      (resource) => (resource.scope === 'place' ? read(resource) : { status: 'loading' }),
      FEATURED_LOTS.largest.bbl,
    ),
  );

  const requests = city.requests.filter(({ target }) => target !== 'pluto');
  expect(requests.length).toBeLessThanOrEqual(9);
  expect(requests.reduce((total, { byteCount }) => total + byteCount, 0)).toBeLessThanOrEqual(100_000);
});
