import {
  createEnvironmentWithRows,
  createRequestRow,
  createViolationRow,
  loadHousingReport,
  loadReportOfRows,
} from '../../../../test/support/housing-rows';
import { findRow, getMetric, getSection } from '../../../../test/support/load-report';
import { createLotRow, TEST_BBL } from '../../../../test/support/lot-rows';
import { createVacateStatus } from './pinned-statuses';

const VACATE_ORDER = {
  bbl: TEST_BBL,
  vacate_type: 'Partial',
  vacate_effective_date: '2026-04-17',
  primary_vacate_reason: 'Fire Damage',
};
const FILING = {
  bbl: TEST_BBL,
  building_id: '1',
  of_dwelling_units: 12,
  filing_date: '2025-12-05',
  filling_period_end_date: '2025-10-31',
};

async function loadReportWithFault(target, rowsByTable = {}) {
  const environment = await createEnvironmentWithRows(rowsByTable);
  environment.city.injectFault({ target, fault: { status: 500 } });
  return loadHousingReport(environment);
}

describe('pinned statuses', () => {
  test('pins a vacate order that has not been rescinded', async () => {
    const vacateOrders = [VACATE_ORDER, { ...VACATE_ORDER, actual_rescind_date: '2026-08-01' }];

    expect((await loadReportOfRows({ vacateOrders })).pinnedStatuses).toMatchObject([
      { title: 'Vacate order in effect', detail: 'Part of the building, since Apr 17, 2026. Fire damage.' },
    ]);
  });

  test('keeps a vacate order pinned when the violations fail', async () => {
    const report = await loadReportWithFault('violations', { vacateOrders: [VACATE_ORDER] });

    expect(getSection(report, 'housing').status).toBe('error');
    expect(report.pinnedStatuses).toMatchObject([{ key: 'vacateOrder' }]);
  });

  test('does not say that nothing stands out when the vacate orders fail', async () => {
    const report = await loadReportWithFault('vacateOrders');

    expect(report.standouts.message).toContain('couldn’t load');
  });

  test('says when the order is for another building on the lot', () => {
    const order = { bin: '3000002', extent: 'entire', effectiveOn: null, reason: null };

    expect(createVacateStatus([order], { bin: '3000001', today: '2027-01-11' }).detail).toBe(
      'Another building on this lot.',
    );
  });

  test.each([
    ['AEP Active', 1],
    ['AEP Discharged', 0],
  ])('pins the enforcement program by its status %s', async (status, pinnedCount) => {
    const alternativeEnforcement = [{ bbl: TEST_BBL, current_status: status, aep_start_date: '2026-01-31' }];

    expect((await loadReportOfRows({ alternativeEnforcement })).pinnedStatuses).toHaveLength(pinnedCount);
  });
});

describe('failed requests', () => {
  test.each([
    ['vacateOrders', 'vacateOrder'],
    ['alternativeEnforcement', 'alternativeEnforcement'],
    ['serviceRequests', 'heatDays'],
    ['bedbugFilings', 'bedbugFiling'],
    ['rodentInspections', 'ratInspections'],
  ])('shows failed %s as one unavailable row', async (target, key) => {
    const { rows } = getSection(await loadReportWithFault(target), 'housing');

    expect(rows.filter((row) => row.kind === 'unavailable')).toMatchObject([{ key, status: 'error' }]);
  });

  test('keeps the raw counts when PLUTO fails, with a failed rank', async () => {
    const report = await loadReportWithFault('pluto', { violations: [createViolationRow()] });

    expect(getMetric(report, 'openViolations')).toMatchObject({ value: 1, rank: { status: 'failed' } });
  });
});

test('counts the distinct days with a heat request in each winter', async () => {
  const dates = [
    '2025-10-01T00:10:00',
    '2025-10-01T22:00:00',
    '2026-05-31T23:50:00',
    '2026-06-01',
    '2024-12-25',
    '2027-01-02',
  ];
  const serviceRequests = dates.map((date) =>
    createRequestRow({ complaint_type: 'HEAT/HOT WATER', created_date: date }),
  );

  const row = findRow(
    await loadReportOfRows({ serviceRequests: [...serviceRequests, createRequestRow()] }),
    'heatDays',
  );

  expect(row.metric).toMatchObject({ value: 2, detail: 'Reported on 2 days last winter, up from 1' });
  expect(row.visual.bars.map(({ label, value }) => `${label}: ${value}`)).toEqual([
    '22–23: 0',
    '23–24: 0',
    '24–25: 1',
    '25–26: 2',
    'So far: 1',
  ]);
});

test('names this winter’s heat days once they exceed last winter’s', async () => {
  const serviceRequests = ['2026-12-01', '2027-01-02'].map((date) =>
    createRequestRow({ complaint_type: 'HEAT/HOT WATER', created_date: date }),
  );

  expect(getMetric(await loadReportOfRows({ serviceRequests }), 'heatDays').detail).toBe(
    'No reports last winter · Already 2 days this winter',
  );
});

describe('bedbugs', () => {
  test('counts the infestations of five years, open or closed, and no paperwork', async () => {
    const violations = [
      { ordernumber: '570', inspectiondate: '2022-01-11' },
      { ordernumber: '870', violationstatus: 'Close' },
      { ordernumber: '570', inspectiondate: '2022-01-10' },
      { ordernumber: '1507' },
    ].map(createViolationRow);

    expect(getMetric(await loadReportOfRows({ violations }), 'bedbugFindings').value).toBe(2);
  });

  test.each([
    ['Not filed', []],
    ['Filed zero', [{ ...FILING, infested_dwelling_unit_count: 0 }]],
    ['3 homes', [{ ...FILING, infested_dwelling_unit_count: 3 }]],
    ['Unclear', [{ ...FILING, infested_dwelling_unit_count: 414_754 }]],
  ])('shows the owner’s filing as “%s”', async (valueText, bedbugFilings) => {
    expect(findRow(await loadReportOfRows({ bedbugFilings }), 'bedbugFiling').valueText).toBe(valueText);
  });

  test('says when nothing was filed after an old filing', async () => {
    const bedbugFilings = [
      { ...FILING, filling_period_end_date: '2024-10-31', infested_dwelling_unit_count: 0 },
    ];

    expect(findRow(await loadReportOfRows({ bedbugFilings }), 'bedbugFiling').detail).toContain(
      'Nothing filed since',
    );
  });

  test('expects no filing from a two-family house', async () => {
    expect(
      findRow(await loadReportOfRows({ pluto: [createLotRow({ unitsres: 2 })] }), 'bedbugFiling'),
    ).toBeUndefined();
  });
});

describe('rats', () => {
  const createInspection = (result, date = '2025-06-01') => ({
    bbl: TEST_BBL,
    result,
    inspection_date: date,
  });

  test('counts the inspections that failed for rats', async () => {
    const results = [
      'Failed for Rat Activity',
      'Failed for Rat Activity and Other Reason',
      'Failed for Other Reason',
      'Passed',
      'Bait applied',
    ];

    const report = await loadReportOfRows({
      rodentInspections: results.map((result) => createInspection(result)),
    });

    expect(getMetric(report, 'failedRatInspections')).toMatchObject({
      value: 2,
      detail: 'In 2 of 4 inspections since 2023',
      rank: { status: 'ranked' },
    });
  });

  test.each([
    ['Never inspected', []],
    ['None since 2019', [createInspection('Passed', '2019-04-02')]],
  ])('shows “%s” as a fact and not as a pass', async (valueText, rodentInspections) => {
    expect(findRow(await loadReportOfRows({ rodentInspections }), 'ratInspections')).toMatchObject({
      kind: 'fact',
      valueText,
    });
  });
});

test.each([
  ['a 12-home rental of 1928', {}, 'May be rent stabilized'],
  ['a building of 1974', { yearbuilt: 1974 }, undefined],
  ['a building of unknown age', { yearbuilt: 0 }, undefined],
  ['five homes', { unitsres: 5 }, undefined],
  ['a cooperative', { bldgclass: 'D4' }, undefined],
  ['a condominium', { bldgclass: 'R4' }, undefined],
  ['public housing', { ownername: 'NYC HOUSING AUTHORITY' }, undefined],
])('applies the rent stabilization rule to %s', async (_, lotRow, label) => {
  expect(findRow(await loadReportOfRows({ pluto: [createLotRow(lotRow)] }), 'rentStabilization')?.label).toBe(
    label,
  );
});

test('links to the official records of the lot', async () => {
  expect((await loadReportOfRows({})).officialLinks.map((link) => link.href)).toEqual([
    'https://hpdonline.nyc.gov/hpdonline/building/search-results?boroId=3&block=5001&lot=10',
    'https://a810-bisweb.nyc.gov/bisweb/PropertyProfileOverviewServlet?boro=3&block=5001&lot=10',
    'https://a836-acris.nyc.gov/bblsearch/bblsearch.asp?borough=3&block=5001&lot=10',
    'https://portal.311.nyc.gov/',
  ]);
});
