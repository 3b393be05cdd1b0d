import { createFreshnessNotice, describeUpdateTime } from './freshness-text';

const NOW = Date.parse('2027-01-11T12:00:00-05:00');
const THIS_MORNING = Date.parse('2027-01-11T09:39:00-05:00');
const TWO_DAYS_AGO = Date.parse('2027-01-09T09:39:00-05:00');

function createFreshness(overrides = {}) {
  return { fetchedAt: THIS_MORNING, isRefreshing: false, refreshFailure: null, isStored: true, ...overrides };
}

test.each([
  ['the time of a fetch made today', {}, 'Updated 9:39 AM'],
  ['the date of an earlier fetch', { fetchedAt: TWO_DAYS_AGO }, 'Updated Jan 9'],
  ['a refresh in progress', { isRefreshing: true }, 'Updating…'],
  ['nothing before the first fetch', { fetchedAt: null }, null],
])('the header states %s', (_, overrides, expectedText) => {
  expect(describeUpdateTime(createFreshness(overrides), NOW)).toBe(expectedText);
});

test('a current report has no notice', () => {
  expect(createFreshnessNotice(createFreshness(), { now: NOW, isOnline: true })).toBeNull();
});

test.each([
  [
    'the age of a copy offline',
    { fetchedAt: TWO_DAYS_AGO },
    false,
    'You’re offline. This copy is 2 days old.',
  ],
  [
    'no age without a copy',
    { fetchedAt: null },
    false,
    'You’re offline. Anything missing loads when you reconnect.',
  ],
  ['a failed refresh', { refreshFailure: 'error' }, true, 'Couldn’t refresh. This copy is 2 hours old.'],
  [
    'a failed write',
    { isStored: false },
    true,
    'This phone couldn’t store the report, so it won’t open offline.',
  ],
])('the notice states %s', (_, overrides, isOnline, expectedMessage) => {
  expect(createFreshnessNotice(createFreshness(overrides), { now: NOW, isOnline }).message).toBe(
    expectedMessage,
  );
});
