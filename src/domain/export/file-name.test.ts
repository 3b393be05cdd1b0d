import fc from 'fast-check';

import { createFileName } from './file-name';

const createName = (subject) =>
  createFileName({ subject, contentName: 'report', date: '2027-01-11', extension: 'pdf' });

test.each([
  ['34-12 Juniper Court', '34-12-Juniper-Court-report-2027-01-11.pdf'],
  ['12 1/2 O’Plover Café', '12-1-2-OPlover-Cafe-report-2027-01-11.pdf'],
  ['../', 'report-2027-01-11.pdf'],
])('"%s" is named %s', (subject, expectedName) => {
  expect(createName(subject)).toBe(expectedName);
});

test('any subject gives one short path segment', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ size: 'large' }), fc.string16bits({ size: 'large' })), (subject) => {
      expect(createName(subject)).toMatch(/^[a-z\d][a-z\d-]{0,100}\.pdf$/i);
    }),
  );
});
