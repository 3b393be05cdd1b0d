import fc from 'fast-check';

import { findCurrentGrade, POSTED_GRADES } from './restaurant';

test('an ungraded inspection does not replace the earlier grade', () => {
  const inspections = [
    { date: '2026-09-01', grade: null },
    { date: '2025-08-01', grade: 'A' },
    { date: '2024-07-01', grade: 'C' },
  ];

  expect(findCurrentGrade(inspections)).toEqual({ grade: 'A', inspectedOn: '2025-08-01' });
});

test('a restaurant with only ungraded inspections is not yet graded', () => {
  expect(findCurrentGrade([{ date: '2026-09-01', grade: null }])).toEqual({
    grade: 'ungraded',
    inspectedOn: '2026-09-01',
  });
});

test('a restaurant with only the placeholder row is not yet inspected', () => {
  expect(findCurrentGrade([{ date: null, grade: null }])).toEqual({
    grade: 'uninspected',
    inspectedOn: null,
  });
});

test('the order of the rows does not change the grade', () => {
  const inspection = fc.record({
    date: fc.constantFrom(null, '2025-01-01', '2026-01-01'),
    grade: fc.constantFrom(null, ...POSTED_GRADES),
  });
  fc.assert(
    fc.property(fc.array(inspection), (inspections) => {
      expect(findCurrentGrade([...inspections].reverse())).toEqual(findCurrentGrade(inspections));
    }),
  );
});
