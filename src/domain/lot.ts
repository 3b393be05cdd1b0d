import { splitBbl, type Bbl } from './bbl';
import { getYear, type CalendarDate } from './calendar';
import type { Coordinates } from './coordinates';
import { formatCount } from './format';
import type { ComparisonGroup } from './report/ranking';
import { getSizeClass } from './size-class';
import { formatStreetAddress } from './text/text-case';

/** A tax lot, as PLUTO records it. */
export interface Lot {
  bbl: Bbl;
  /** In the city's capitals. */
  address: string | null;
  zip: string | null;
  precinct: number | null;
  coordinates: Coordinates | null;
  /** Null when the recorded count is zero, missing or implausible. */
  unitCount: number | null;
  hasResidentialUse: boolean;
  buildingCount: number | null;
  buildingClass: string | null;
  yearBuilt: number | null;
  ownerName: string | null;
  isPublicHousing: boolean;
  isIn2007Floodplain: boolean;
  isIn2015Floodplain: boolean;
}

/** A reason that the city's housing records say little about a lot. */
export type CoverageGap = 'publicHousing' | 'smallHouse' | 'newBuilding' | 'nonResidential' | 'unlistedLot';

const COVERAGE_NOTES: Record<CoverageGap, string> = {
  publicHousing:
    'This is public housing. Repair requests go to the Housing Authority and are missing from these records, so low counts say little and housing figures are not ranked.',
  smallHouse:
    'One- and two-family homes are rarely inspected, and owners who live in them need not register, so a clean record says little.',
  newBuilding: 'This building is new, so it has had little time to collect records.',
  nonResidential: 'The city lists no homes on this lot, so few housing records exist.',
  unlistedLot:
    'The city’s tax lot table has no entry for this lot. It may be new or renumbered, and older records may be filed under another lot.',
};

export function listCoverageGaps(lot: Lot | null, today: CalendarDate): CoverageGap[] {
  if (lot === null) return ['unlistedLot'];
  const gaps: CoverageGap[] = [];
  if (lot.isPublicHousing) gaps.push('publicHousing');
  if (lot.unitCount !== null && lot.unitCount <= 2) gaps.push('smallHouse');
  // PLUTO has only the year, so this includes every building that can be under two years old.
  if (lot.yearBuilt !== null && getYear(today) - lot.yearBuilt <= 2) gaps.push('newBuilding');
  if (!lot.hasResidentialUse) gaps.push('nonResidential');
  return gaps;
}

export function listCoverageNotes(lot: Lot | null, today: CalendarDate): string[] {
  const notes = listCoverageGaps(lot, today).map((gap) => COVERAGE_NOTES[gap]);
  const buildingCount = lot?.buildingCount ?? 1;
  if (buildingCount > 1) {
    notes.push(
      `This tax lot has ${formatCount(buildingCount)} buildings. Homes and counts cover the whole lot.`,
    );
  }
  if (lot?.hasResidentialUse && lot.unitCount === null) {
    notes.push('The number of homes is unknown, so counts are compared with all NYC buildings of any size.');
  }
  return notes;
}

export function getComparisonGroup(lot: Lot | null): ComparisonGroup {
  return lot?.unitCount ? getSizeClass(lot.unitCount) : 'all';
}

/** Returns the street address in title case, or "Block 5001, Lot 10" for a lot without one. */
export function formatLotLabel(bbl: Bbl, address: string | null): string {
  if (address !== null) return formatStreetAddress(address);
  const { block, lot } = splitBbl(bbl);
  return `Block ${block}, Lot ${lot}`;
}
