import { sum } from 'd3-array';

import { getBorough, type Bbl, type Bin } from '../bbl';
import { formatQuantity, formatRate, joinDetails } from '../format';
import { VIOLATION_BASELINES } from '../housing/violation-baselines';
import { LINK_REASON_TEXT, type Landlord, type LinkReason } from './landlord';

/** A tax lot with a building that is registered under one of the landlord's names. Figures cover the whole lot. */
export interface LinkedLot {
  bbl: Bbl;
  /** The linked building, so that its report shows this landlord. */
  bin: Bin | null;
  /** The street address in title case. */
  label: string;
  /** False when PLUTO has no row for the lot. */
  isListed: boolean;
  unitCount: number | null;
  openViolationCount: number;
  openClassCCount: number;
  reason: LinkReason;
}

export interface PortfolioTotals {
  lotCount: number;
  unitCount: number;
  unknownUnitLotCount: number;
  openViolationCount: number;
  openClassCCount: number;
  /** Over the lots with a known unit count. Null when there is none. */
  violationsPerUnit: number | null;
}

export interface Portfolio {
  /** The names that were matched. For a corporation given alone, they include its head officers. */
  landlord: Landlord;
  /** Most open violations first. */
  lots: LinkedLot[];
  totals: PortfolioTotals;
}

const { city: cityTotals } = VIOLATION_BASELINES.totals;

export const CITY_VIOLATIONS_PER_UNIT = cityTotals.openViolations / cityTotals.unitCount;

/** Most open violations first, then most class C, then by BBL. */
export function compareLinkedLots(first: LinkedLot, second: LinkedLot): number {
  return (
    second.openViolationCount - first.openViolationCount ||
    second.openClassCCount - first.openClassCCount ||
    (first.bbl < second.bbl ? -1 : 1)
  );
}

export function computePortfolioTotals(lots: readonly LinkedLot[]): PortfolioTotals {
  const lotsWithUnits = lots.filter((lot) => lot.unitCount !== null);
  const unitCount = sum(lotsWithUnits, (lot) => lot.unitCount);
  return {
    lotCount: lots.length,
    unitCount,
    unknownUnitLotCount: lots.length - lotsWithUnits.length,
    openViolationCount: sum(lots, (lot) => lot.openViolationCount),
    openClassCCount: sum(lots, (lot) => lot.openClassCCount),
    violationsPerUnit: unitCount > 0 ? sum(lotsWithUnits, (lot) => lot.openViolationCount) / unitCount : null,
  };
}

/** Returns "Brooklyn · 12 homes · Same name". */
export function describeLinkedLot({ bbl, unitCount, reason }: LinkedLot): string {
  const unitText = unitCount === null ? 'Homes unknown' : formatQuantity(unitCount, 'home');
  return joinDetails(getBorough(bbl), unitText, LINK_REASON_TEXT[reason]);
}

/** Returns "2.4× the city’s rate of 0.71 per home". A ratio under 2 is stated in words. */
export function compareWithCityRate(violationsPerUnit: number): string {
  const ratio = violationsPerUnit / CITY_VIOLATIONS_PER_UNIT;
  const cityRateText = `the city’s rate of ${formatRate(CITY_VIOLATIONS_PER_UNIT)} per home`;
  if (ratio >= 2) return `${formatRate(ratio)}× ${cityRateText}`;
  if (ratio > 1.1) return `Above ${cityRateText}`;
  return `${ratio < 0.9 ? 'Below' : 'About'} ${cityRateText}`;
}
