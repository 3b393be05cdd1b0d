import {
  createCaseRow,
  createEnvironmentWithRows,
  createEvictionRow,
  loadHousingReport,
  loadReportOfRows,
} from '../../../../test/support/housing-rows';
import { findRow, getMetric, getSection } from '../../../../test/support/load-report';

const HARASSMENT = { casetype: 'Tenant Action/Harrassment' };

test('counts the cases opened in the past five years', async () => {
  const litigations = ['2022-01-11', '2027-01-11', '2022-01-10', '2030-01-01', null].map((caseopendate) =>
    createCaseRow({ caseopendate }),
  );

  expect(getMetric(await loadReportOfRows({ litigations }), 'courtCases').value).toBe(2);
});

test('counts a case without a type, and no application for a certificate', async () => {
  const litigations = [createCaseRow({ casetype: null }), createCaseRow({ casetype: 'CONH' })];

  expect(getMetric(await loadReportOfRows({ litigations }), 'courtCases').value).toBe(1);
});

test('counts harassment findings of any date apart from allegations', async () => {
  const litigations = [
    { findingofharassment: 'After Trial', caseopendate: '2012-02-01' },
    { findingofharassment: 'After Inquest', casestatus: 'PENDING' },
    { findingofharassment: 'No Harassment' },
    {},
    {},
  ].map((row) => createCaseRow({ ...HARASSMENT, ...row }));

  expect(getMetric(await loadReportOfRows({ litigations }), 'harassmentFindings')).toMatchObject({
    value: 2,
    detail: 'By a court, all years · 3 allegations without a finding',
  });
});

test('counts the residential evictions of the past five years', async () => {
  const evictions = [
    {},
    {},
    { residential_commercial_ind: 'Commercial' },
    { executed_date: '2019-01-01' },
    { executed_date: '2070-01-01' },
  ];

  expect(
    getMetric(await loadReportOfRows({ evictions: evictions.map(createEvictionRow) }), 'evictions').value,
  ).toBe(2);
});

test('never downloads the apartment or the index number of an eviction', async () => {
  const environment = await createEnvironmentWithRows({ evictions: [createEvictionRow()] });

  await loadHousingReport(environment);

  const selections = environment.city.requests
    .filter(({ target }) => target === 'evictions')
    .map(({ url }) => new URL(url).searchParams.get('$select'));
  expect(selections).toContain('executed_date');
  expect(selections.join()).not.toMatch(/apt|index|docket|address/);
});

test('is empty without any record', async () => {
  expect(getSection(await loadReportOfRows({}), 'court').status).toBe('empty');
});

test('links to older records that the counts leave out', async () => {
  const report = await loadReportOfRows({ litigations: [createCaseRow({ caseopendate: '2010-01-01' })] });

  expect(findRow(report, 'courtCasesLink').href).toBe('/building/3050010010/court-cases');
});

test('keeps the cases when the evictions fail', async () => {
  const environment = await createEnvironmentWithRows({ litigations: [createCaseRow()] });
  environment.city.injectFault({ target: 'evictions', fault: { status: 503 } });

  const report = await loadHousingReport(environment);

  expect(getMetric(report, 'courtCases').value).toBe(1);
  expect(findRow(report, 'evictions')).toMatchObject({ kind: 'unavailable', status: 'error' });
});
