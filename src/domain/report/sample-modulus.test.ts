import { computeSampleModulus } from './sample-modulus';

test.each([
  [595_078, 661],
  [104_016, 113],
  [11_822, 13],
  [6_300, 7],
  [6_299, 1],
  [0, 1],
])('%i lots are sampled with modulus %i', (lotCount, expectedModulus) => {
  expect(computeSampleModulus(lotCount)).toBe(expectedModulus);
});
