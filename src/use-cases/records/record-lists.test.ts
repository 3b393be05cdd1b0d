import {
  createCaseRow,
  createEnvironmentWithRows,
  createRequestRow,
  createViolationRow,
  repeatRow,
} from '../../../test/support/housing-rows';
import { createLotRow, TEST_BBL } from '../../../test/support/lot-rows';
import { resolveModel } from '../resources/model-observer';
import { COURT_CASE_LIST } from './court-lists';
import { SHED_LIST } from './nearby-lists';
import { SERVICE_REQUEST_LIST } from './service-request-list';
import { defineViolationList } from './violation-list';

const CONTEXT = { bbl: TEST_BBL, bin: null, searchedPlace: null, today: '2027-01-11' };

function loadList({ store }, definition, pageCount = 1) {
  return resolveModel(store, (read) => definition.readList(CONTEXT, read, pageCount));
}

function loadViolations(environment, filter = {}, pageCount = 1) {
  const definition = defineViolationList({
    status: 'open',
    violationClass: null,
    topic: null,
    apartment: null,
    ...filter,
  });
  return loadList(environment, definition, pageCount);
}

describe('paging', () => {
  const createEnvironment = () =>
    createEnvironmentWithRows({ violations: repeatRow(250, () => createViolationRow()) });

  test('states the total with the first page', async () => {
    const list = await loadViolations(await createEnvironment());

    expect([list.entries.length, list.summary, list.nextPage]).toEqual([
      100,
      '250 open violations',
      'available',
    ]);
  });

  test('yields every record once when all share a date', async () => {
    const list = await loadViolations(await createEnvironment(), {}, 9);

    expect([list.entries.length, list.nextPage]).toEqual([250, 'none']);
  });

  test('keeps the loaded pages when the next one fails', async () => {
    const environment = await createEnvironment();
    environment.city.injectFault({ target: (url) => url.includes('offset=100'), fault: { status: 500 } });

    const list = await loadViolations(environment, {}, 2);

    expect([list.entries.length, list.nextPage]).toEqual([100, 'error']);
  });

  test('opens a list that was seen offline after a restart', async () => {
    const environment = await createEnvironment();
    await loadViolations(environment);
    environment.setOffline(true);

    expect((await loadViolations({ store: environment.createStore() })).entries).toHaveLength(100);
  });
});

describe('violation filters', () => {
  const violations = [
    { ordernumber: '550', apartment: '6J', inspectiondate: '2026-05-01' },
    { ordernumber: '569', apartment: '6-J', inspectiondate: '2026-04-01', class: 'C' },
    { ordernumber: '583', apartment: "O'B", inspectiondate: '2026-03-01', violationstatus: 'Close' },
    { ordernumber: '780', class: 'I' },
  ].map(createViolationRow);

  test.each([
    [{}, ['Mold', 'Mice'], '2 open violations'],
    [{ status: 'closed' }, ['Water leak'], '1 closed violation'],
    [{ status: 'all' }, ['Mold', 'Mice', 'Water leak'], '3 violations'],
    [{ violationClass: 'C' }, ['Mice'], '1 open violation'],
    [{ violationClass: 'I' }, ['Building not registered'], '1 open violation'],
    [{ topic: 'pests' }, ['Mice'], '1 open violation'],
    [{ apartment: '6J' }, ['Mold', 'Mice'], '2 open violations'],
    [{ apartment: "O'B", status: 'all' }, ['Water leak'], '1 violation'],
  ])('selects by %j', async (filter, titles, summary) => {
    const list = await loadViolations(await createEnvironmentWithRows({ violations }), filter);

    expect([list.entries.map((entry) => entry.title), list.summary]).toEqual([titles, summary]);
  });
});

test('groups court cases by period, and never shows an impossible date', async () => {
  const litigations = ['2025-03-10', '2010-03-10', '0204-03-10'].map((caseopendate) =>
    createCaseRow({ caseopendate }),
  );

  const list = await loadList(await createEnvironmentWithRows({ litigations }), COURT_CASE_LIST);

  expect(list.summary).toBe('1 case in 5 years');
  expect(list.entries.map(({ groupLabel, subtitle }) => [groupLabel, subtitle])).toEqual([
    ['Past 5 years', 'Opened Mar 10, 2025 · Closed'],
    ['Older', 'Opened Mar 10, 2010 · Closed'],
    ['Date unknown', 'Closed'],
  ]);
});

test('labels a harassment allegation as one', async () => {
  const litigations = [null, 'After Trial'].map((findingofharassment) =>
    createCaseRow({ casetype: 'Tenant Action/Harrassment', findingofharassment }),
  );

  const list = await loadList(await createEnvironmentWithRows({ litigations }), COURT_CASE_LIST);

  expect(list.entries.map((entry) => entry.title)).toEqual([
    'Court found tenant harassment',
    'Tenant alleged harassment',
  ]);
});

test('lists the service requests of the past year and marks those in progress', async () => {
  const serviceRequests = [
    { status: 'In Progress', created_date: '2027-01-03' },
    {},
    { created_date: '2025-01-01' },
  ].map(createRequestRow);

  const list = await loadList(await createEnvironmentWithRows({ serviceRequests }), SERVICE_REQUEST_LIST);

  expect(list.entries.map(({ groupLabel, badge }) => [groupLabel, badge?.label])).toEqual([
    ['Jan 2027', 'In progress'],
    ['Nov 2026', undefined],
  ]);
});

test('does not show an empty nearby list for a lot without a position', async () => {
  const environment = await createEnvironmentWithRows({
    pluto: [createLotRow({ latitude: 0, longitude: 0 })],
  });

  expect(await loadList(environment, SHED_LIST)).toEqual({ status: 'noPosition' });
});
