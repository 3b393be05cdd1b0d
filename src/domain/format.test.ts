import { formatCount, formatDistance, formatOrdinal, formatRate } from './format';

test('counts group thousands', () => {
  expect(formatCount(1234567)).toBe('1,234,567');
});

test.each([
  [3.17, '3.2'],
  [0.542, '0.54'],
  [0.0043, '0.004'],
  [1280.4, '1,280'],
])('the rate %d reads %s', (rate, expectedText) => {
  expect(formatRate(rate)).toBe(expectedText);
});

test.each([
  [100, '330 ft'],
  [644, '0.4 mi'],
])('%i m reads %s', (meters, expectedText) => {
  expect(formatDistance(meters)).toBe(expectedText);
});

test('ordinals treat the teens apart', () => {
  expect([1, 11, 22, 112, 123].map(formatOrdinal)).toEqual(['1st', '11th', '22nd', '112th', '123rd']);
});
