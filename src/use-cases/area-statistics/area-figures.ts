import { findPrecinct, findZipArea, type FloodShares } from '../../domain/geo/areas';
import type { MapArea } from '../../domain/maps/map-areas';
import type { Geography } from '../../domain/maps/map-layers';
import { createFigure, createShareFigure, type AreaFigure } from '../../domain/maps/measures';
import { countGraded, type GradeCounts } from '../../domain/restaurants/restaurant';
import { VIOLATION_BASELINES, type ViolationTotals } from '../../domain/housing/violation-baselines';
import type { PrecinctCrime } from '../citywide/precinct-crime';
import type { AreaCounts } from './area-counts';
import type { AreaGrades, AreaSchools } from './area-resources';

// The maps and the ZIP report both take their figures from these functions, so they agree.

export type GetFigure = (area: MapArea) => AreaFigure | null;

export function getViolationTotals(geography: Geography, areaId: string): ViolationTotals {
  const { byZip, byPrecinct } = VIOLATION_BASELINES.totals;
  const totals = (geography === 'zip' ? byZip : byPrecinct)[areaId];
  return totals ?? { lotCount: 0, unitCount: 0, openViolations: 0, openClassCViolations: 0 };
}

export function selectViolations(
  geography: Geography,
  name: 'openViolations' | 'openClassCViolations',
): GetFigure {
  return ({ id }) => {
    const totals = getViolationTotals(geography, id);
    return createFigure(totals[name], totals.unitCount);
  };
}

export function selectFloodShare(
  geography: Geography,
  name: Exclude<keyof FloodShares, 'lotCount'>,
): GetFigure {
  return ({ id }) => {
    const area = geography === 'zip' ? findZipArea(id) : findPrecinct(Number(id));
    return createShareFigure(area?.flood[name] ?? 0, area?.flood.lotCount ?? 0);
  };
}

export function selectPerResident(counts: AreaCounts): GetFigure {
  return ({ id, population }) => createFigure(counts[id] ?? 0, population);
}

/** A precinct without a single complaint of any kind is missing from the data, so its figure is null, not zero. */
export function selectPrecinctFelonies(precincts: readonly PrecinctCrime[]): GetFigure {
  return ({ id, population }) => {
    const crime = precincts.find(({ precinct }) => String(precinct) === id);
    return crime ? createFigure(crime.majorFelonyCount, population) : null;
  };
}

/** `unitCounts` comes from the portal, as `counts` does and as in a building's comparison with its ZIP. */
export function selectPerZipHome(counts: AreaCounts, unitCounts: AreaCounts): GetFigure {
  return ({ id }) => createFigure(counts[id] ?? 0, unitCounts[id] ?? 0);
}

export function getGradeCounts(grades: AreaGrades, areaId: string): GradeCounts {
  return {
    gradeACount: grades.gradeACount[areaId] ?? 0,
    gradeBCount: grades.gradeBCount[areaId] ?? 0,
    gradeCCount: grades.gradeCCount[areaId] ?? 0,
    pendingCount: grades.pendingCount[areaId] ?? 0,
  };
}

export function selectGradeAShare(grades: AreaGrades): GetFigure {
  return ({ id }) => {
    const counts = getGradeCounts(grades, id);
    return createFigure(counts.gradeACount, countGraded(counts));
  };
}

export function selectSchoolShare({ scoresByArea }: AreaSchools, name: 'tests' | 'graduation'): GetFigure {
  return ({ id }) => {
    const score = scoresByArea[id]?.[name];
    return createShareFigure(score?.share ?? 0, score?.studentCount ?? 0);
  };
}
