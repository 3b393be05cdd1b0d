import { count, group, sum } from 'd3-array';

import { getSizeClass, type SizeClass } from '../../src/domain/size-class';
import type { InspectedLot, ResidentialLot } from './residential-lots';

const CUTOFF_COUNT = 100;
const RAT_INSPECTION_START_DATE = '2023-01-01';

export function roundShare(share: number): number {
  return Number(share.toFixed(4));
}

/**
 * Each cutoff is one of `values`, unrounded, so that an equal value ties with it. The number of cutoffs
 * strictly below a value equals the percentage of `values` strictly below it, rounded half up.
 */
export function computeDistribution(values: readonly number[]) {
  if (values.length === 0) throw new RangeError('values is empty: a distribution needs at least one lot');
  const sortedValues = Float64Array.from(values).sort();
  const cutoffs = Array.from({ length: CUTOFF_COUNT }, (_, cutoffIndex) => {
    const rank = Math.ceil(((cutoffIndex + 0.5) * values.length) / CUTOFF_COUNT);
    return sortedValues[rank - 1] ?? 0;
  });
  const zeroCount = count(values, (value) => (value === 0 ? value : null));
  return { lotCount: values.length, zeroShare: roundShare(zeroCount / values.length), cutoffs };
}

function computeSizeClassDistributions<Lot extends ResidentialLot>(
  lots: readonly Lot[],
  getValue: (lot: Lot) => number,
) {
  const lotsBySizeClass = group(lots, (lot) => getSizeClass(lot.unitCount));
  const computeFor = (sizeClass: SizeClass) =>
    computeDistribution((lotsBySizeClass.get(sizeClass) ?? []).map(getValue));
  return {
    '1-2': computeFor('1-2'),
    '3-5': computeFor('3-5'),
    '6-19': computeFor('6-19'),
    '20-49': computeFor('20-49'),
    '50+': computeFor('50+'),
  };
}

function computeViolationDistributions(
  lots: readonly ResidentialLot[],
  countKey: 'openViolations' | 'openClassCViolations',
) {
  return {
    bySizeClass: computeSizeClassDistributions(lots, (lot) => lot[countKey] / lot.unitCount),
    allBuildings: computeDistribution(lots.map((lot) => lot[countKey])),
  };
}

function computeTotals(lots: readonly ResidentialLot[]) {
  return {
    lotCount: lots.length,
    unitCount: sum(lots, (lot) => lot.unitCount),
    openViolations: sum(lots, (lot) => lot.openViolations),
    openClassCViolations: sum(lots, (lot) => lot.openClassCViolations),
  };
}

function computeAreaTotals(lots: readonly ResidentialLot[], areaKey: 'zip' | 'precinct') {
  const lotsByArea = group(lots, (lot) => lot[areaKey]);
  lotsByArea.delete(null);
  return Object.fromEntries([...lotsByArea].map(([areaId, areaLots]) => [areaId, computeTotals(areaLots)]));
}

export function computeViolationBaselines(lots: readonly ResidentialLot[], asOf: string) {
  return {
    asOf,
    openViolations: computeViolationDistributions(lots, 'openViolations'),
    openClassCViolations: computeViolationDistributions(lots, 'openClassCViolations'),
    totals: {
      city: computeTotals(lots),
      byZip: computeAreaTotals(lots, 'zip'),
      byPrecinct: computeAreaTotals(lots, 'precinct'),
    },
  };
}

/** The values are counts per building, not per home: an inspection covers the whole lot. */
export function computeRatInspectionBaselines(lots: readonly InspectedLot[], asOf: string) {
  return {
    asOf,
    startDate: RAT_INSPECTION_START_DATE,
    bySizeClass: computeSizeClassDistributions(lots, (lot) => lot.failedRatInspections),
    allBuildings: computeDistribution(lots.map((lot) => lot.failedRatInspections)),
  };
}
