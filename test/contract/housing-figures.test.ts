import { findSpecificTitle } from '../../src/domain/housing/violation-title';
import { loadHousingReport } from '../support/housing-rows';
import { findRow, getMetric } from '../support/load-report';
import { createTestEnvironment, shareSampleCity } from '../support/test-environment';
import { getDataPath, readDataJson } from './data-directory';

const expectedReports = readDataJson('expected-reports.json');
const now = Date.parse(expectedReports.now);
const getCity = shareSampleCity({ now, scale: 'empty', dataDirectories: [getDataPath('rows')] });

// The dates in the SQL below assume that `now` is January 1, 2027.
describe.each(expectedReports.buildings)('$address', ({ bbl, values, percentiles, isPublicHousing }) => {
  const loadReport = async () =>
    loadHousingReport(await createTestEnvironment({ city: getCity(), now }), bbl);

  async function countInSql(datasetId, condition, aggregate = 'count(*)') {
    const [row] = await getCity().runSql(
      `SELECT ${aggregate} AS total FROM "${datasetId}" WHERE bbl = '${bbl}' AND (${condition})`,
    );
    return Number(row.total);
  }

  const countViolations = (condition) => countInSql('wvxf-dwi5', `class != 'I' AND (${condition})`);
  const countOpenViolations = (condition) => countViolations(`violationstatus = 'Open' AND (${condition})`);

  test('has the expected counts', async () => {
    const report = await loadReport();

    expect(Object.fromEntries(Object.keys(values).map((key) => [key, getMetric(report, key).value]))).toEqual(
      values,
    );
  });

  test.each(['openViolations', 'openClassCViolations'])('has the expected rank for %s', async (key) => {
    const { rank } = getMetric(await loadReport(), key);

    if (isPublicHousing) expect(rank.status).toBe('withheld');
    else expect(Math.abs(rank.percentile - percentiles[key])).toBeLessThanOrEqual(1);
  });

  test('has the heat days of each winter', async () => {
    const expectedCounts = await Promise.all(
      [2022, 2023, 2024, 2025, 2026].map((year) =>
        countInSql(
          'erm2-nwe9',
          `complaint_type ILIKE 'heat/hot water' AND month(created_date) NOT BETWEEN 6 AND 9 AND year(created_date - INTERVAL 9 MONTH) = ${year}`,
          'count(DISTINCT created_date::DATE)',
        ),
      ),
    );

    const { visual } = findRow(await loadReport(), 'heatDays');

    expect(visual?.bars.map((bar) => bar.value) ?? [0, 0, 0, 0, 0]).toEqual(expectedCounts);
  });

  test('has the violations of each year', async () => {
    const expectedCounts = await Promise.all(
      [2023, 2024, 2025, 2026, 2027].map((year) => countViolations(`year(inspectiondate) = ${year}`)),
    );

    const { visual } = findRow(await loadReport(), 'violationsByYear');

    expect(visual?.bars.map((bar) => bar.value) ?? [0, 0, 0, 0, 0]).toEqual(expectedCounts);
  });

  test('states how many open violations were found in the past year', async () => {
    const recentCount = await countOpenViolations(`inspectiondate >= '2026-01-01'`);
    const specialTexts = {
      0: 'Every open violation is over a year old',
      [values.openViolations]: 'Every open violation was found',
    };

    const row = findRow(await loadReport(), 'violationsByYear');

    expect(row.finding ?? row.text).toMatch(
      new RegExp(`^${specialTexts[recentCount] ?? `${recentCount} open violations? w`}`),
    );
  });

  test.each([
    ['lead paint', 'LEAD.BASED PAINT|LEAD PAINT'],
    ['mold', 'MOLD CONDITION'],
    ['pests', 'CONSISTING OF (VERMIN|RODENTS|ROACHES|MICE|BEDBUGS)'],
  ])('counts the open violations whose text is about %s', async (topicName, pattern) => {
    const expectedCount = await countOpenViolations(`regexp_matches(novdescription, '${pattern}')`);

    const detail = findRow(await loadReport(), 'openHealthViolations')?.detail ?? '';

    expect(Number(new RegExp(`(\\d+) for ${topicName}`).exec(detail)?.[1] ?? 0)).toBe(expectedCount);
  });

  test('has the failed rat inspections, or was never inspected', async () => {
    const rowCount = await countInSql('p937-wjvj', 'true');
    const failedCount = await countInSql(
      'p937-wjvj',
      `contains(result, 'Rat Activity') AND year(inspection_date) >= 2023`,
    );

    const report = await loadReport();

    const figure =
      findRow(report, 'failedRatInspections')?.metric.value ?? findRow(report, 'ratInspections').valueText;
    expect(figure).toBe(rowCount === 0 ? 'Never inspected' : failedCount);
  });

  test('shows “Filed zero” exactly when the owner’s filings report no bedbugs', async () => {
    const filingCount = await countInSql(
      'wz6d-d3jb',
      `filling_period_end_date >= '2024-01-01' AND infested_dwelling_unit_count = 0`,
    );

    expect(findRow(await loadReport(), 'bedbugFiling')?.valueText === 'Filed zero').toBe(filingCount > 0);
  });

  test('pins the statuses in effect', async () => {
    const counts = {
      vacateOrder: await countInSql('tb8q-a3ar', 'actual_rescind_date IS NULL'),
      alternativeEnforcement: await countInSql('hcir-3275', 'discharge_date IS NULL'),
    };

    expect((await loadReport()).pinnedStatuses.map(({ key }) => key)).toEqual(
      Object.keys(counts).filter((key) => counts[key] > 0),
    );
  });

  test('has the harassment findings', async () => {
    const findingCount = await countInSql('59kj-x8nc', `findingofharassment LIKE 'After %'`);

    expect(getMetric(await loadReport(), 'harassmentFindings').value).toBe(findingCount);
  });
});

test('at least 90% of the real violations get a specific title', () => {
  const rows = readDataJson('rows', 'wvxf-dwi5.json');

  const titledRows = rows.filter(
    (row) => findSpecificTitle({ orderNumber: row.ordernumber, description: row.novdescription }) !== null,
  );

  expect(titledRows.length / rows.length).toBeGreaterThanOrEqual(0.9);
});
