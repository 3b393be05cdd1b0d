import { createViolationRow, loadReportOfRows, repeatRow } from '../../../../test/support/housing-rows';
import { findRow, getMetric, getSection } from '../../../../test/support/load-report';
import { createLotRow } from '../../../../test/support/lot-rows';

const createClassCRow = () => createViolationRow({ class: 'C' });

test('counts open violations of classes A, B and C, and only mentions class I', async () => {
  const violations = [
    ...['A', 'B', 'B', 'C', 'I'].map((name) => ({ class: name })),
    { violationstatus: 'Close' },
  ];

  const report = await loadReportOfRows({ violations: violations.map(createViolationRow) });

  expect(getMetric(report, 'openViolations')).toMatchObject({
    value: 4,
    detail: '0.33 per home · 1 class A, 2 class B, 1 class C',
  });
  expect(findRow(report, 'violationScope').text).toContain('Not counted: 1 open information order');
});

test('ranks a 12-home building among buildings with 6–19 homes', async () => {
  const report = await loadReportOfRows({ violations: repeatRow(54, () => createViolationRow()) });

  // 4.5 per home is the 90th percentile of this size class.
  expect(getMetric(report, 'openViolations').rank.sentence).toMatch(
    /^Higher than (89|90)% of NYC buildings with 6–19 homes$/,
  );
});

test('makes many class C violations the one violation standout, with the ratio to the ZIP', async () => {
  const report = await loadReportOfRows({ violations: repeatRow(80, createClassCRow) });

  expect(report.standouts.items).toMatchObject([
    {
      metricKey: 'openClassCViolations',
      text: expect.stringMatching(/^80 open class C violations.*× the rate per home in 11226/),
    },
  ]);
});

test('counts a violation that has a block and lot but no bbl', async () => {
  const violations = [createViolationRow({ bbl: null, boroid: 3, block: 5001, lot: 10 })];

  expect(getMetric(await loadReportOfRows({ violations }), 'openViolations').value).toBe(1);
});

test('names the other number of a renumbered lot', async () => {
  const violations = [createViolationRow({ boroid: 3, block: 5001, lot: 9001 })];

  expect(findRow(await loadReportOfRows({ violations }), 'violationScope').text).toContain(
    'block 5001, lot 9001',
  );
});

test('tells the open violations of the past year from older ones', async () => {
  const violations = ['2026-01-11', '2026-01-10', '2012-05-01'].map((inspectiondate) =>
    createViolationRow({ inspectiondate }),
  );

  expect(findRow(await loadReportOfRows({ violations }), 'violationsByYear').finding).toBe(
    '1 open violation was found in the past year; the 2 older ones may have been repaired.',
  );
});

test('edge case 10: charts violations, open or closed, by the year of the inspection', async () => {
  const violations = [
    { inspectiondate: '2024-12-28', novissueddate: '2025-01-04' },
    { inspectiondate: '2024-03-28', violationstatus: 'Close' },
    { inspectiondate: '2027-01-05' },
  ].map(createViolationRow);

  const { visual } = findRow(await loadReportOfRows({ violations }), 'violationsByYear');

  expect(visual.bars.map(({ label, value, isIncomplete }) => [label, value, isIncomplete])).toEqual([
    ['2023', 0, false],
    ['2024', 2, false],
    ['2025', 0, false],
    ['2026', 0, false],
    ['So far', 1, true],
  ]);
});

test('counts a future-dated violation as open but in no period', async () => {
  const violations = [createViolationRow({ inspectiondate: '9181-01-01', class: 'C', ordernumber: '570' })];

  const report = await loadReportOfRows({ violations });

  expect(getMetric(report, 'openClassCViolations')).toMatchObject({
    value: 1,
    detail: expect.not.stringContaining('past year'),
  });
  expect(getMetric(report, 'bedbugFindings').value).toBe(0);
});

test('counts open lead, mold and pest violations', async () => {
  const violations = [
    ...['616', '617', '550', '568', '569', '870'].map((ordernumber) => ({ ordernumber })),
    { ordernumber: '550', violationstatus: 'Close' },
  ];

  const report = await loadReportOfRows({ violations: violations.map(createViolationRow) });

  expect(findRow(report, 'openHealthViolations').detail).toBe(
    'Open: 2 for lead paint, 1 for mold and 3 for pests · Counted in the open violations, not ranked apart',
  );
});

test('edge case 8: compares by raw count when the unit count is implausible', async () => {
  const report = await loadReportOfRows({
    pluto: [createLotRow({ unitsres: 2, resarea: 269_858 })],
    violations: repeatRow(40, () => createViolationRow()),
  });

  expect(getMetric(report, 'openViolations')).toMatchObject({
    value: 40,
    detail: 'Compared by count, not per home · 40 class B',
    rank: { comparisonSet: 'all NYC buildings', areaComparison: null },
  });
});

test('edge case 9: ranks a lot with zero units without dividing by zero', async () => {
  const report = await loadReportOfRows({
    pluto: [createLotRow({ unitsres: 0 })],
    violations: repeatRow(3, createClassCRow),
  });

  expect(getMetric(report, 'openViolations').rank.sentence).toMatch(
    /^Higher than \d\d% of all NYC buildings$/,
  );
});

test('edge case 15: reports a row without a class as unreadable and counts the rest', async () => {
  const report = await loadReportOfRows({
    violations: [createViolationRow(), createViolationRow({ class: null })],
  });

  expect(getMetric(report, 'openViolations').value).toBe(1);
  expect(getSection(report, 'housing').rows.at(-1).text).toContain(
    '1 entry in the city’s data couldn’t be read',
  );
});

test.each([
  ['an established building', {}, ['good']],
  ['a new building', { yearbuilt: 2026 }, []],
  ['public housing', { ownername: 'NYC HOUSING AUTHORITY' }, []],
])('gives %s without violations the standouts that its coverage allows', async (_, lotRow, polarities) => {
  const report = await loadReportOfRows({ pluto: [createLotRow({ unitsres: 200, ...lotRow })] });

  expect(report.standouts.items.map((item) => item.polarity)).toEqual(polarities);
});

test('asks about class C violations and cites their count', async () => {
  const report = await loadReportOfRows({ violations: repeatRow(2, createClassCRow) });

  expect(report.questions[0]).toMatchObject({
    text: expect.stringContaining('immediately hazardous'),
    finding: '2 open class C violations',
  });
});
