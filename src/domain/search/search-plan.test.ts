import fc from 'fast-check';

import { parseTypedBbl } from './parse-typed-bbl';
import { planSearch } from './search-plan';

test.each([
  ['120 Alder Street, Brooklyn', ['address']],
  ['35-30 Vernon Blvd Apt 4B', ['address']],
  ['530 parkside', ['address']],
  ['3-05001-0010', ['address']],
  ['11215', ['zip']],
  ['112', ['zip']],
  ['PS 321', ['school']],
  ['p.s. 321', ['school']],
  ['15K321', ['school']],
  ['1048 Washington LLC', ['landlord', 'restaurant']],
  ['120 Alder Street LLC', ['landlord', 'restaurant']],
  ['Parkside 530 L.L.C.', ['landlord', 'restaurant']],
  ['al', ['neighborhood']],
  ['%_%', ['neighborhood']],
])('%s goes only to %j', (text, sources) => {
  expect(planSearch(text).sources).toEqual(sources);
});

test.each([
  ['stuyvesant high school', 'school', 'address'],
  ['joes pizza', 'restaurant', 'address'],
  ['alder', 'address', 'landlord'],
])('for "%s", %s is likelier than %s', (text, likelierSource, otherSource) => {
  const sources = planSearch(text).sources.filter((source) => [likelierSource, otherSource].includes(source));

  expect(sources).toEqual([likelierSource, otherSource]);
});

test('a person whose first name is a state still reaches the landlords', () => {
  expect(planSearch('Example, Virginia').sources).toContain('landlord');
});

test('a half-typed address never goes to the landlords', () => {
  const address = '530 Ocean Parkway, Brooklyn, NY 11218';
  for (let length = 1; length <= address.length; length += 1)
    expect(planSearch(address.slice(0, length)).sources ?? []).not.toContain('landlord');
});

test.each([
  ['  ', { kind: 'blank' }],
  ['a'.repeat(200), { kind: 'sources' }],
  ['a'.repeat(201), { kind: 'tooLong', maxLength: 200 }],
  [`${'Sunny room. '.repeat(100)} https://www.example.com/1`, { kind: 'link', host: 'example.com' }],
  [`${'a '.repeat(5000)} https://example.com/1`, { kind: 'tooLong', maxLength: 10_000 }],
])('classifies text %#', (text, expectedPlan) => {
  expect(planSearch(text)).toMatchObject(expectedPlan);
});

test('any text has a plan', () => {
  fc.assert(fc.property(fc.string({ unit: 'binary', maxLength: 300 }), (text) => 'kind' in planSearch(text)));
});

test.each([
  '3050010010',
  '3050010010.00000000',
  'BBL: 3050010010',
  '3-05001-0010',
  '3/5001/10',
  '3 5001 10',
  'Brooklyn, Block 5001, Lot 10',
  'Block 5001 Lot 10, Brooklyn',
  'Borough: 3 Block: 5001 Lot: 10',
  'Brooklyn (Borough 3) | Block 5001 | Lot 10',
])('reads "%s" as a BBL', (text) => {
  expect(parseTypedBbl(text)).toBe('3050010010');
});

test.each(['7185550100', 'Block 5001 Lot 10', '3-12 45 St', '11215-1234'])('"%s" is no BBL', (text) => {
  expect(parseTypedBbl(text)).toBeNull();
});
