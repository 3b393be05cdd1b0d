import { createRequestRow, loadReportOfRows, repeatRow } from '../../../../test/support/housing-rows';
import { findRow, getMetric, getSection } from '../../../../test/support/load-report';

function createRequests(countByType) {
  return Object.entries(countByType).flatMap(([type, count]) =>
    repeatRow(count, () => createRequestRow({ complaint_type: type })),
  );
}

test('counts from New York midnight 365 days ago to the end of today', async () => {
  const dates = ['2026-01-11T00:00:00', '2027-01-11T23:59:00', '2026-01-10T23:59:59', '2027-01-12T00:00:00'];

  const report = await loadReportOfRows({
    serviceRequests: dates.map((date) => createRequestRow({ created_date: date })),
  });

  expect(getMetric(report, 'serviceRequests').value).toBe(2);
});

test('lists the top types in plain words and sums the rest', async () => {
  const serviceRequests = createRequests({
    'HEAT/HOT WATER': 6,
    ELEVATOR: 3,
    Elevator: 2,
    'Noise - Residential': 4,
    PLUMBING: 3,
    Sewer: 1,
    Graffiti: 1,
  });

  expect(findRow(await loadReportOfRows({ serviceRequests }), 'serviceRequests').visual.counts).toEqual([
    { label: 'Heat or hot water', count: 6 },
    { label: 'Elevator', count: 5 },
    { label: 'Noise from neighbors', count: 4 },
    { label: 'Plumbing', count: 3 },
    { label: 'Everything else', count: 2 },
  ]);
});

test('asks about noise after ten complaints of any noise type', async () => {
  const report = await loadReportOfRows({
    serviceRequests: createRequests({ 'Noise - Residential': 6, 'Noise - Vehicle': 4 }),
  });

  expect(report.questions.map((question) => question.finding)).toContain(
    '10 noise complaints in the past year',
  );
});

test('is empty without a request', async () => {
  const report = await loadReportOfRows({});

  expect(getSection(report, 'serviceRequests')).toMatchObject({
    status: 'empty',
    rows: [{ metric: { valueText: 'None recorded' } }],
  });
});
