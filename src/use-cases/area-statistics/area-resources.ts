import { groups } from 'd3-array';

import { fetchMajorFelonyCells } from '../../api/datasets/complaints';
import { fetchRequestCountsByArea, type AreaRequestCounts } from '../../api/datasets/service-requests';
import { mapInSlices } from '../../domain/collections';
import { splitCrimePeriod, type CrimePeriod } from '../../domain/surroundings/crime';
import { getPastYear } from '../../domain/housing/periods';
import type { Geography } from '../../domain/maps/map-layers';
import type { GradeCountName } from '../../domain/restaurants/restaurant';
import { combineScores, type School, type Score } from '../../domain/schools/school';
import { RESTAURANT_POINTS_RESOURCE } from '../citywide/city-points';
import { PRECINCT_CRIME_RESOURCE } from '../citywide/precinct-crime';
import { SCHOOL_DIRECTORY_RESOURCE } from '../citywide/school-directory';
import type { Resource } from '../resources/resource';
import {
  listPointZipAreas,
  locatePoints,
  sumByArea,
  sumPointsByArea,
  toZipAreaId,
  type AreaCounts,
} from './area-counts';
import { createBoundariesResource, locateItems } from './boundaries';

// Each resource reduces a citywide download to a few numbers per area, so that a cached layer opens at once.

export type AreaRequests = Record<keyof AreaRequestCounts, AreaCounts>;

export function createAreaRequestsResource(geography: Geography): Resource<AreaRequests> {
  return {
    key: `area-requests:${geography}`,
    version: 1,
    scope: 'baseline',
    async fetch({ portal, today }) {
      const rows = await fetchRequestCountsByArea(portal, geography, getPastYear(today));
      const areaIds = rows.map(({ areaCode }) => (geography === 'zip' ? toZipAreaId(areaCode) : areaCode));
      const sumCounts = (name: keyof AreaRequestCounts) =>
        sumByArea(
          areaIds,
          rows.map((row) => row[name]),
        );
      return {
        all: await sumCounts('all'),
        heat: await sumCounts('heat'),
        noise: await sumCounts('noise'),
        rodent: await sumCounts('rodent'),
      };
    },
  };
}

export type AreaGrades = Record<GradeCountName, AreaCounts>;

export function createAreaGradesResource(geography: Geography): Resource<AreaGrades> {
  return {
    key: `area-grades:${geography}`,
    version: 1,
    scope: 'baseline',
    async fetch({ load }) {
      const [points, shapes] = await Promise.all([
        load(RESTAURANT_POINTS_RESOURCE),
        geography === 'zip' ? null : load(createBoundariesResource(geography)),
      ]);
      const areaIds = await (shapes === null ? listPointZipAreas(points) : locatePoints(points, shapes));
      return {
        gradeACount: await sumPointsByArea(points, areaIds, 'gradeACount'),
        gradeBCount: await sumPointsByArea(points, areaIds, 'gradeBCount'),
        gradeCCount: await sumPointsByArea(points, areaIds, 'gradeCCount'),
        pendingCount: await sumPointsByArea(points, areaIds, 'pendingCount'),
      };
    },
  };
}

export interface AreaSchools {
  schoolYear: string;
  /** `studentCount` of `tests` counts a student once for reading and once for math. */
  scoresByArea: Record<string, { tests: Score | null; graduation: Score | null; dbns: string[] }>;
}

function combineSchoolScores(schools: readonly School[]) {
  const results = schools.flatMap((school) => school.results);
  return {
    tests: combineScores(results.map(({ level, overall }) => (level === 'high' ? null : overall))),
    graduation: combineScores(results.map(({ level, overall }) => (level === 'high' ? overall : null))),
    dbns: schools.map((school) => school.dbn),
  };
}

export function createAreaSchoolsResource(geography: Geography): Resource<AreaSchools> {
  return {
    key: `area-schools:${geography}`,
    version: 1,
    scope: 'baseline',
    async fetch({ load }) {
      // Schools are located by position: the city's list predates the 116th Precinct.
      const [directory, shapes] = await Promise.all([
        load(SCHOOL_DIRECTORY_RESOURCE),
        load(createBoundariesResource(geography)),
      ]);
      const schools = directory.schools.filter((school) => school.results.length > 0);
      const areaIds = await locateItems(shapes, schools, (school) => school.coordinates);
      const entries = await mapInSlices(
        groups(schools, (_, index) => areaIds[index]),
        ([areaId, areaSchools]) => (areaId ? [[areaId, combineSchoolScores(areaSchools)] as const] : []),
      );
      return { schoolYear: directory.schoolYear, scoresByArea: Object.fromEntries(entries.flat()) };
    },
  };
}

export interface AreaCrime {
  period: CrimePeriod;
  majorFelonyCounts: AreaCounts;
}

/** An estimate: complaints have no ZIP code, so each grid cell counts toward the area at its center. */
export const ZIP_CRIME_RESOURCE: Resource<AreaCrime> = {
  key: 'area-crime:zip',
  version: 1,
  scope: 'baseline',
  async fetch({ portal, load }) {
    const [{ period }, shapes] = await Promise.all([
      load(PRECINCT_CRIME_RESOURCE),
      load(createBoundariesResource('zip')),
    ]);
    const { current, historic } = splitCrimePeriod(period.endDate);
    const [currentCells, historicCells] = await Promise.all([
      fetchMajorFelonyCells(portal, 'current', current),
      historic === null ? [] : fetchMajorFelonyCells(portal, 'historic', historic),
    ]);
    const cells = currentCells.concat(historicCells);
    const areaIds = await locateItems(shapes, cells, (cell) => cell.center);
    const counts = cells.map((cell) => cell.complaintCount);
    return { period, majorFelonyCounts: await sumByArea(areaIds, counts) };
  },
};
