import fc from 'fast-check';

import {
  addCalendarDays,
  addCalendarYears,
  countDaysBetween,
  formatShortDate,
  formatTime,
  toCalendarDate,
} from './calendar';

test.each([
  ['2027-01-02T04:59:59Z', '2027-01-01'],
  ['2027-01-02T05:00:00Z', '2027-01-02'],
  ['2026-07-02T04:00:00Z', '2026-07-02'],
])('%s is %s in New York', (instant, expectedDate) => {
  expect(toCalendarDate(Date.parse(instant))).toBe(expectedDate);
});

test('counting days inverts adding days', () => {
  fc.assert(
    fc.property(fc.integer({ min: -4000, max: 4000 }), (dayCount) => {
      expect(countDaysBetween('2027-01-11', addCalendarDays('2027-01-11', dayCount))).toBe(dayCount);
    }),
  );
});

test('a year before February 29 is February 28', () => {
  expect(addCalendarYears('2028-02-29', -1)).toBe('2027-02-28');
});

test.each([
  ['2026-11-23', 'Nov 23'],
  ['2026-04-09', 'Apr 9, 2026'],
])('on January 11, 2027, %s reads "%s"', (date, expectedText) => {
  expect(formatShortDate(date, '2027-01-11')).toBe(expectedText);
});

test('midnight reads 12 AM', () => {
  expect(formatTime(Date.parse('2027-01-11T00:05:00-05:00'))).toBe('12:05 AM');
});
