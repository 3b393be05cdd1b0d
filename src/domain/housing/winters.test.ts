import fc from 'fast-check';

import { addCalendarDays } from '../calendar';
import { countDaysByWinter, getLastWinterPeriod } from './winters';

const anyDate = fc.nat(4_000).map((dayCount) => addCalendarDays('2020-01-01', dayCount));

test.each([
  ['2027-05-31', '2025-10-01'],
  ['2027-06-01', '2026-10-01'],
  ['2027-10-01', '2026-10-01'],
])('on %s the last complete winter began on %s', (today, startDate) => {
  expect(getLastWinterPeriod(today).startDate).toBe(startDate);
});

test('lists five complete winters in summer', () => {
  expect(
    countDaysByWinter([], '2027-07-04').map(({ startYear, isComplete }) => [startYear, isComplete]),
  ).toEqual([2022, 2023, 2024, 2025, 2026].map((startYear) => [startYear, true]));
});

test('ignores a date after today', () => {
  expect(countDaysByWinter(['2027-01-11', '2027-01-12'], '2027-01-11').at(-1).dayCount).toBe(1);
});

test('the baseline’s winter is always the newest complete one of the chart', () => {
  fc.assert(
    fc.property(anyDate, (today) => {
      const { startYear } = countDaysByWinter([], today).findLast((winter) => winter.isComplete);
      expect(getLastWinterPeriod(today).startDate).toBe(`${startYear}-10-01`);
    }),
  );
});

test('repeating the dates changes no count', () => {
  fc.assert(
    fc.property(fc.array(anyDate), anyDate, (dates, today) => {
      expect(countDaysByWinter([...dates, ...dates], today)).toEqual(countDaysByWinter(dates, today));
    }),
  );
});
