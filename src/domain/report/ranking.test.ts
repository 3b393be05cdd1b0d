import fc from 'fast-check';

import { compareWithArea, computeRanking, computeSampleRank, sortAscending } from './ranking';

const comparisonSet = 'NYC buildings with 6–19 homes';
const valuesArbitrary = fc.array(fc.nat(20), { minLength: 1, maxLength: 400 });

function rankAmong(values, value) {
  return computeRanking({ value, sortedValues: sortAscending(values), comparisonSet });
}

test('the percentile is the rounded share of the set with a lower value', () => {
  fc.assert(
    fc.property(valuesArbitrary, fc.nat(21), (values, value) => {
      const lowerCount = values.filter((other) => other < value).length;

      expect(
        Math.abs(rankAmong(values, value).percentile - (100 * lowerCount) / values.length),
      ).toBeLessThanOrEqual(0.5);
    }),
  );
});

test('no sentence claims 0% or 100%', () => {
  fc.assert(
    fc.property(valuesArbitrary, fc.nat(21), (values, value) => {
      expect(rankAmong(values, value).sentence).not.toMatch(/\b(0|100)%/);
    }),
  );
});

test('a zero states how common it is', () => {
  expect(rankAmong([0, 1, 2], 0).sentence).toBe('None, like 33% of NYC buildings with 6–19 homes');
});

test('the top reads "Higher than 99%"', () => {
  expect(rankAmong([0, 1, 2], 3).sentence).toBe('Higher than 99% of NYC buildings with 6–19 homes');
});

test.each([
  [99, 'withheld'],
  [100, 'ranked'],
])('with a sample of %i lots the figure is %s', (lotCount, status) => {
  expect(computeSampleRank({ value: 1, sortedValues: Array(lotCount).fill(0), comparisonSet }).status).toBe(
    status,
  );
});

test('the area ratio compares rates, not counts', () => {
  const comparison = compareWithArea(
    { recordCount: 30, denominator: 10 },
    { recordCount: 500, denominator: 1000 },
    '',
  );

  expect(comparison).toMatchObject({ ratio: 6, expectedCount: 5 });
});

test('an area without records gives no ratio', () => {
  expect(
    compareWithArea({ recordCount: 3, denominator: 10 }, { recordCount: 0, denominator: 1000 }, ''),
  ).toBeNull();
});
