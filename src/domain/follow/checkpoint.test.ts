import { advanceCheckpoint, selectNewRecords } from './checkpoint';

const STARTED_AT = Date.parse('2027-01-20T12:00:00-05:00');
const CHECKPOINT = { checkedAt: 0, windowStart: '2027-01-01' };

function createFetch(overrides = {}) {
  return { startedAt: STARTED_AT, startDate: '2027-01-01', asOf: '2027-01-20', records: [], ...overrides };
}

function createRecord(recordId: string, date: string) {
  const summary = { title: 'Rats or mice', detail: null, violationClass: null, address: null, bbl: null };
  return { recordId, date, bbls: [], summary };
}

test.each([
  ['a current replica', { asOf: '2027-01-20' }, '2027-01-06'],
  ['a stale replica', { asOf: '2027-01-18' }, '2027-01-04'],
  ['a replica without a date', { asOf: null }, '2027-01-06'],
  ['a replica with a future date', { asOf: '2027-03-01' }, '2027-01-06'],
  ['a replica older than the last one', { asOf: '2027-01-10' }, '2027-01-01'],
  ['a query that started inside the window', { startDate: '2027-01-02' }, '2027-01-01'],
])('the window’s start after %s (%j) is %s', (_, overrides, expectedStart) => {
  expect(advanceCheckpoint(CHECKPOINT, createFetch(overrides)).windowStart).toBe(expectedStart);
});

test('a record before the window is not new, since its id may be pruned', () => {
  expect(selectNewRecords(CHECKPOINT, [createRecord('1', '2026-12-31')], new Set())).toEqual([]);
});

test('a record that a response repeats is new once', () => {
  const record = createRecord('1', '2027-01-01');

  expect(selectNewRecords(CHECKPOINT, [record, record], new Set())).toEqual([record]);
});
