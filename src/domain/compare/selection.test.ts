import { bblSchema, binSchema } from '../bbl';
import { getComparePath } from '../links';
import { parseSelections } from './selection';

const FIRST = { bbl: bblSchema.parse('3050010010'), bin: binSchema.parse('3100010') };
const SECOND = { bbl: bblSchema.parse('1000020001'), bin: null };

test('reads both buildings from the parameters of their path', () => {
  const { searchParams } = new URL(getComparePath(FIRST, SECOND), 'https://app.test');

  expect(parseSelections(Object.fromEntries(searchParams))).toEqual([
    { status: 'selected', ...FIRST },
    { status: 'selected', ...SECOND },
  ]);
});

test('a missing building is empty without a problem', () => {
  expect(parseSelections({ first: FIRST.bbl, second: '' })[1]).toEqual({ status: 'empty', problem: null });
});

test.each(['12345', '9050010010', "3050010010' or 1=1", ['3050010010', '1000020001']])(
  '%j is an invalid id',
  (first) => {
    expect(parseSelections({ first })[0]).toEqual({ status: 'empty', problem: 'invalidId' });
  },
);

test('two buildings of one lot leave the second side empty', () => {
  const selections = parseSelections({ first: FIRST.bbl, second: FIRST.bbl, secondBin: '3100011' });

  expect(selections[1]).toEqual({ status: 'empty', problem: 'sameLot' });
});

test('a placeholder BIN is dropped', () => {
  expect(parseSelections({ first: FIRST.bbl, firstBin: '3000000' })[0]).toMatchObject({ bin: null });
});
