import fc from 'fast-check';

import { computeDistribution } from './baselines';

const rateArbitrary = fc
  .tuple(fc.nat(12), fc.integer({ min: 1, max: 7 }))
  .map(([count, units]) => count / units);

test('the number of cutoffs below a value is the rounded percentage of lots below it', () => {
  fc.assert(
    fc.property(
      fc.array(rateArbitrary, { minLength: 1, maxLength: 400, size: 'max' }),
      rateArbitrary,
      (rates, rate) => {
        const expectedPercentile = Math.round(
          (100 * rates.filter((other) => other < rate).length) / rates.length,
        );

        expect(computeDistribution(rates).cutoffs.filter((cutoff) => cutoff < rate)).toHaveLength(
          expectedPercentile,
        );
      },
    ),
  );
});

test('a cutoff still equals its count divided by its units after a JSON round trip', () => {
  const { cutoffs } = JSON.parse(JSON.stringify(computeDistribution([55 / 3])));

  expect(cutoffs[0]).toBe(110 / 6);
});

test('a distribution of no lots is refused', () => {
  expect(() => computeDistribution([])).toThrow('at least one lot');
});
