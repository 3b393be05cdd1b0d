import {
  buildHousingReport,
  createCaseRow,
  createEnvironmentWithRows,
  createEvictionRow,
  createRequestRow,
  loadHousingReport,
  loadReportOfRows,
  repeatRow,
} from '../../../test/support/housing-rows';
import { getMetric } from '../../../test/support/load-report';
import { createLotRow, TEST_BBL } from '../../../test/support/lot-rows';
import { listSectionMetrics } from '../../domain/report/report-model';
import { ZIP_TOTALS } from '../baselines/zip-totals';
import { resolveModel } from '../resources/model-observer';

/** The index 0 is `TEST_BBL`. */
const getBbl = (index) => String(Number(TEST_BBL) + index);

function createLots(lotCount, createOverrides = (_index) => ({})) {
  return repeatRow(lotCount, (index) =>
    createLotRow({ bbl: getBbl(index), unitsres: 10, ...createOverrides(index) }),
  );
}

const listMetrics = (report) => report.sections.flatMap(listSectionMetrics);

test('ranks per home across every batch of the sample, with lots without records as zero', async () => {
  // The last 100 lots have twice the requests. The 60 of them with 6 homes have a higher rate than the first lot.
  const pluto = createLots(400, (index) => ({ unitsres: index === 0 || index >= 340 ? 6 : 19 }));
  const serviceRequests = [
    createRequestRow(),
    ...repeatRow(200, (index) => createRequestRow({ bbl: getBbl(300 + (index % 100)) })),
  ];

  const { rank } = getMetric(await loadReportOfRows({ pluto, serviceRequests }), 'serviceRequests');

  expect(rank.sentence).toBe('Higher than 85% of NYC buildings with 6–19 homes');
});

test('gives the reason when the sample has fewer than 100 lots', async () => {
  const { rank } = getMetric(await loadReportOfRows({ pluto: createLots(99) }), 'evictions');

  expect(rank).toEqual({ status: 'withheld', reason: 'Not ranked: too few similar buildings to compare' });
});

test('withholds every rank of public housing', async () => {
  const report = await loadReportOfRows({
    pluto: createLots(100, () => ({ ownername: 'NYC HOUSING AUTHORITY' })),
  });

  expect(new Set(listMetrics(report).map(({ rank }) => rank.reason))).toEqual(
    new Set(['Not ranked: public housing records are incomplete']),
  );
});

test('ranks a lot with unknown units by raw count among all buildings', async () => {
  const pluto = createLots(101, (index) => ({ unitsres: index === 0 ? 0 : 500 }));
  const litigations = [
    createCaseRow(),
    ...repeatRow(40, (index) => createCaseRow({ bbl: getBbl(1 + (index % 20)) })),
  ];

  const { rank } = getMetric(await loadReportOfRows({ pluto, litigations }), 'courtCases');

  expect(rank.sentence).toBe('Higher than 80% of all NYC buildings');
});

test('compares with the rate of the whole ZIP area, member ZIP codes included', async () => {
  const pluto = createLots(100, (index) => ({ zipcode: index < 50 ? 11249 : 11211 }));
  const litigations = [
    ...repeatRow(5, () => createCaseRow({ zip: '11249' })),
    ...repeatRow(20, () => createCaseRow({ bbl: null, zip: '11211' })),
  ];

  const { rank } = getMetric(await loadReportOfRows({ pluto, litigations }), 'courtCases');

  // 5 cases in 10 homes, against 25 in 1,000.
  expect(rank.areaComparison).toMatchObject({ ratio: 20, rateName: 'the rate per home in 11211' });
});

test('makes one harassment finding a standout when findings are rare', async () => {
  const litigations = [createCaseRow({ findingofharassment: 'After Trial' })];

  const report = await loadReportOfRows({ pluto: createLots(100), litigations });

  expect(report.standouts.items.map((item) => item.text)).toEqual([
    'A court found tenant harassment (1 case). True of 1% of NYC buildings with 6–19 homes.',
  ]);
});

test('counts a repeated eviction once in the comparison sample', async () => {
  const repeatedRows = repeatRow(50, (index) => createEvictionRow({ bbl: getBbl(index + 1) }));
  const evictions = [createEvictionRow(), createEvictionRow(), ...repeatedRows, ...repeatedRows];

  const { rank } = getMetric(await loadReportOfRows({ pluto: createLots(100), evictions }), 'evictions');

  expect(rank.percentile).toBe(99);
});

test('counts a repeated eviction once in the ZIP totals, and a reused index number twice', async () => {
  const bronxRow = createEvictionRow({ court_index_number: '1/24', borough: 'BRONX', eviction_zip: '10456' });
  const queensRow = { ...bronxRow, borough: 'QUEENS', eviction_zip: '11372' };
  const { store } = await createEnvironmentWithRows({ evictions: [bronxRow, bronxRow, bronxRow, queensRow] });

  expect((await store.load(ZIP_TOTALS.evictions)).data).toEqual({ 10456: 1, 11372: 1 });
});

test('keeps the raw figure when its baseline fails', async () => {
  const environment = await createEnvironmentWithRows({
    pluto: createLots(100),
    litigations: [createCaseRow()],
  });
  environment.city.injectFault({ target: (url) => /59kj-x8nc.*\bzip/.test(url), fault: { status: 500 } });

  expect(getMetric(await loadHousingReport(environment), 'courtCases')).toMatchObject({
    value: 1,
    rank: { status: 'failed' },
  });
});

test('shows every raw figure while the baselines are still loading', async () => {
  const { store } = await createEnvironmentWithRows({ pluto: createLots(100) });

  const report = await resolveModel(store, (read) =>
    buildHousingReport(store, (resource) =>
      resource.scope === 'baseline' ? { status: 'loading' } : read(resource),
    ),
  );

  expect(listMetrics(report).map(({ key, rank }) => `${key} ${rank.status}`)).toEqual([
    'openViolations ranked',
    'openClassCViolations ranked',
    'heatDays loading',
    'bedbugFindings loading',
    'courtCases loading',
    'harassmentFindings loading',
    'evictions loading',
    'serviceRequests loading',
  ]);
});
