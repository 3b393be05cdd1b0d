import { getMetric, getSection } from '../../../../test/support/load-report';
import { createTestEnvironment, shareSampleCity } from '../../../../test/support/test-environment';
import { ZIP_AREAS } from '../../../domain/geo/areas';
import { listSectionMetrics } from '../../../domain/report/report-model';
import { resolveModel } from '../../resources/model-observer';
import { buildZipReport } from './zip-report';

const getCity = shareSampleCity();
const TODAY = '2027-01-11';

function loadResult(store, zip) {
  return resolveModel(store, (read) => buildZipReport({ zip, today: TODAY }, read));
}

async function loadReport(zip, { isOffline = false } = {}) {
  const environment = await createTestEnvironment({ city: getCity() });
  environment.setOffline(isOffline);
  return (await loadResult(environment.store, zip)).report;
}

test('all eight sections load, and every figure is ranked among the ZIP codes', async () => {
  const report = await loadReport('11226');

  expect(report.sections.map(({ status }) => status)).toEqual(Array(8).fill('ok'));
  const metrics = report.sections.flatMap(listSectionMetrics);
  expect(metrics.length).toBeGreaterThan(20);
  expect(metrics.filter(({ rank }) => rank.comparisonSet !== 'NYC ZIP codes')).toEqual([]);
});

test('open violations state the rate, the city’s rate and the percentile', async () => {
  const report = await loadReport('11226', { isOffline: true });

  const { detail, rank } = getMetric(report, 'openViolations');
  expect(rank.sentence).toBe('Higher than 91% of NYC ZIP codes');
  expect(detail).toBe('1.45 per home (NYC 0.70)');
});

test('a high class C rate stands out with its ratio to the city', async () => {
  const report = await loadReport('11216', { isOffline: true });

  expect(report.standouts.items).toContainEqual(
    expect.objectContaining({
      isHazard: true,
      comparison: expect.stringMatching(/× the city’s rate$/),
    }),
  );
});

test('offline, Housing and Flood come from the bundle and the other sections say so', async () => {
  const report = await loadReport('11215', { isOffline: true });

  expect(report.sections.filter(({ status }) => status !== 'offline').map(({ name }) => name)).toEqual([
    'housing',
    'flood',
  ]);
});

test('the Owner section lists the five lots with the most open violations in SQL, each opening its report', async () => {
  const expectedLots = await getCity().runSql(`
    SELECT (boroid * 1e9 + block * 1e4 + lot)::BIGINT::TEXT AS lot_id, count(*)::INT AS total FROM "wvxf-dwi5"
    WHERE zip IN ('11211', '11249') AND violationstatus = 'Open' AND class != 'I'
    GROUP BY 1 ORDER BY 2 DESC, 1 LIMIT 5`);

  const rows = getSection(await loadReport('11211'), 'owner').rows.filter((row) => row.kind === 'fact');

  expect(rows.map(({ href, valueText }) => [href, valueText])).toEqual(
    expectedLots.map((lot) => [`/building/${lot.lot_id}`, `${lot.total} open`]),
  );
});

test.each([
  [
    'courtCases',
    `SELECT count(*) FROM "59kj-x8nc" WHERE zip = '11226' AND casetype != 'CONH' AND caseopendate BETWEEN '2022-01-11' AND '2027-01-11'`,
  ],
  [
    'noiseRequests',
    `SELECT count(*) FROM "erm2-nwe9" WHERE incident_zip = '11226' AND complaint_type ILIKE 'noise%' AND created_date >= '2026-01-11'`,
  ],
  [
    'sheds',
    `SELECT count(DISTINCT bin) FROM "rbx6-tga4" WHERE zip_code = '11226' AND work_type = 'Sidewalk Shed' AND permit_status = 'Permit Issued' AND expired_date >= '2027-01-11'`,
  ],
])('%s equals a separate count in SQL', async (key, sql) => {
  const [{ total }] = await getCity().runSql(`SELECT (${sql})::INT AS total`);

  expect(total).toBeGreaterThan(0);
  expect(getMetric(await loadReport('11226'), key).value).toBe(total);
});

test('a failed dataset is an unavailable row, not a zero', async () => {
  getCity().injectFault({ target: 'evictions', fault: { status: 500 } });

  const { rows } = getSection(await loadReport('11215'), 'court');

  expect(rows.find((row) => row.key === 'evictions')).toMatchObject({ kind: 'unavailable', status: 'error' });
});

test('no ZIP area’s report has a blocked word, a broken number or a repeated row key', async () => {
  const { store } = await createTestEnvironment({ city: getCity() });
  await loadResult(store, '11215');

  for (const { zip } of ZIP_AREAS) {
    const { report } = buildZipReport({ zip, today: TODAY }, store.getState);
    const rows = report.sections.flatMap((section) => section.rows ?? []);
    expect(JSON.stringify(report.standouts)).not.toMatch(/safe|dangerous/i);
    expect(JSON.stringify(rows)).not.toMatch(/NaN|Infinity|undefined|\(false\)/);
    expect(new Set(rows.map((row) => row.key)).size).toBe(rows.length);
  }
});

test.each(['07030', '99999', '1121', ''])('%j has no report', async (zip) => {
  const { store } = await createTestEnvironment({ city: getCity() });

  expect(await loadResult(store, zip)).toEqual({ status: 'notFound' });
});

test('a rate of the portal’s records divides by the portal’s homes', async () => {
  const [{ homes }] = await getCity().runSql(
    `SELECT sum(unitsres)::INT AS homes FROM "64uk-42ks" WHERE zipcode = 11226`,
  );

  const { value, detail } = getMetric(await loadReport('11226'), 'courtCases');

  expect(value).toBeGreaterThan(0);
  expect(parseFloat(detail)).toBeCloseTo((value * 1000) / homes, 0);
});

test('the flood shares show no date, because they have none', async () => {
  const report = await loadReport('11215', { isOffline: true });

  expect(getSection(report, 'flood').asOf).toBeNull();
  expect(report.sources.map(({ source }) => source)).toEqual(['violations']);
});
