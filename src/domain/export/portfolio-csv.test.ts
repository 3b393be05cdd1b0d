import fc from 'fast-check';
import Papa from 'papaparse';

import { createPortfolioCsv } from './portfolio-csv';

const LOT = {
  bbl: '3012340056',
  unitCount: null,
  openViolationCount: 3,
  openClassCCount: 0,
  reason: 'headOfficer',
};

const exportRows = (label) =>
  Papa.parse(createPortfolioCsv([{ ...LOT, label }], '2027-01-10'), { delimiter: ',', newline: '\r\n' }).data;

test('a lot is one row, with an empty cell for an unknown number of homes', () => {
  expect(exportRows('12 "A", Alder Street')[1]).toEqual([
    '12 "A", Alder Street',
    'Brooklyn',
    '3012340056',
    '',
    '3',
    '0',
    'Same head officer',
    '2027-01-10',
  ]);
});

test('no address becomes a formula or another cell', () => {
  const labels = fc.stringOf(fc.constantFrom(...'=+-@\t\r\n ,"1A'));
  fc.assert(
    fc.property(labels, (label) => {
      const rows = exportRows(label);

      expect(rows.map((row) => row.length)).toEqual([8, 8]);
      expect(rows[1][0].trimStart()).not.toMatch(/^[=+\-@]/);
      expect(rows[1][0].replace(/^'/, '')).toBe(label);
    }),
    { numRuns: 500 },
  );
});
