const TARGET_SAMPLE_LOT_COUNT = 900;
/** Lot numbers cluster on multiples of 2, 3 and 5, so those primes would bias the sample. */
const MIN_MODULUS = 7;

function isPrime(value: number): boolean {
  for (let divisor = 2; divisor * divisor <= value; divisor += 1) {
    if (value % divisor === 0) return false;
  }
  return true;
}

/** Returns the largest prime up to `lotCount` ÷ 900, or 1 (every lot) when that is under 7. */
export function computeSampleModulus(lotCount: number): number {
  for (let value = Math.floor(lotCount / TARGET_SAMPLE_LOT_COUNT); value >= MIN_MODULUS; value -= 1) {
    if (isPrime(value)) return value;
  }
  return 1;
}
