import { parseAddress } from '../../src/domain/address/parse-address';

/** Returns "<number>|<street>|<borough>|<zip>" without the absent fields, or the kind. */
export function summarizeAddress(result) {
  if (result?.kind !== 'address') return result?.zip ?? result?.kind ?? null;
  return [result.houseNumber, result.street, result.borough, result.zip].filter(Boolean).join('|');
}

/** Declares one test of `parseAddress` for each pair of a text and its expected summary. */
export function testAddressExamples(examples) {
  test.each(examples)('%j is %s', (text, expected) => {
    expect(summarizeAddress(parseAddress(text))).toBe(expected);
  });
}
