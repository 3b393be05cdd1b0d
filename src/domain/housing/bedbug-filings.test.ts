import { summarizeBedbugFilings } from './bedbug-filings';

const FILING = {
  buildingId: '1',
  filedOn: '2025-12-01',
  periodEndDate: '2025-10-31',
  unitCount: 10,
  infestedUnitCount: 4,
};

test('a later filing for a building replaces its earlier one', () => {
  const correction = { ...FILING, filedOn: '2026-02-01', infestedUnitCount: 1 };

  expect(summarizeBedbugFilings([FILING, correction]).infestedUnitCount).toBe(1);
});

test('sums the buildings of the newest period only', () => {
  const filings = [
    FILING,
    { ...FILING, buildingId: '2' },
    { ...FILING, buildingId: '3', periodEndDate: '2024-10-31' },
  ];

  expect(summarizeBedbugFilings(filings)).toEqual({ periodEndDate: '2025-10-31', infestedUnitCount: 8 });
});

test('a filing without a count is not a zero', () => {
  expect(summarizeBedbugFilings([{ ...FILING, infestedUnitCount: null }]).infestedUnitCount).toBeNull();
});
