import { MEASURES } from './measures';

test.each([
  ['perHome', 1.4, '1.40'],
  ['perHome', 0.0004, '0.0004'],
  ['perThousandResidents', 0.0123, '12.3'],
  ['perThousandResidents', 1.2345, '1,235'],
  ['restaurantShare', 1, '100%'],
  ['lotShare', 0.9999, '99.9%'],
  ['lotShare', 0.0003, '0.03%'],
  ['lotShare', 0, '0%'],
])('%s writes the ratio %d as %s', (name, ratio, expectedText) => {
  expect(MEASURES[name].formatRatio(ratio)).toBe(expectedText);
});
