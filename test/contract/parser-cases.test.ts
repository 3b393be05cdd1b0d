import { readFileSync } from 'node:fs';

import { parseAddress } from '../../src/domain/address/parse-address';
import { parseSharedContent } from '../../src/domain/share/parse-shared-content';
import { getDataPath } from './data-directory';

const MIN_CORRECT_SHARE = 0.97;
const COORDINATE_TOLERANCE_DEGREES = 1e-6;

/** An optional field that `expected` omits is not scored. */
function matchesExpected(actual, expected) {
  return Object.entries(expected).every(([field, value]) =>
    typeof value === 'number'
      ? Math.abs(actual[field] - value) <= COORDINATE_TOLERANCE_DEGREES
      : actual[field] === value,
  );
}

describe.each([
  ['address-cases.jsonl', parseAddress],
  ['share-cases.jsonl', parseSharedContent],
])('%s', (fileName, parseInput) => {
  const lines = readFileSync(getDataPath('cases', fileName), 'utf8').trim().split('\n');
  const cases = lines.map((line) => JSON.parse(line));
  const failedCases = cases.filter(({ input, expected }) => !matchesExpected(parseInput(input), expected));

  test('at least 97% of the model-labelled cases are right', () => {
    expect(1 - failedCases.length / cases.length).toBeGreaterThanOrEqual(MIN_CORRECT_SHARE);
  });

  test('every input from outside the city is rejected', () => {
    expect(failedCases.filter(({ expected }) => expected.kind === 'outsideNyc')).toEqual([]);
  });
});
