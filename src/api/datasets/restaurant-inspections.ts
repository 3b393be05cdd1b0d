import { greatest, groups } from 'd3-array';
import { z } from 'zod';

import { BOROUGHS } from '../../domain/bbl';
import { appendCityPoint, createCityPoints, type CityPoints } from '../../domain/geo/city-points';
import { toCityCoordinates, type BoundingBox } from '../../domain/coordinates';
import {
  countGrades,
  findCurrentGrade,
  GRADE_COUNT_NAMES,
  POSTED_GRADES,
  type GradeCountName,
  type GradedInspection,
  type PostedGrade,
  type Restaurant,
} from '../../domain/restaurants/restaurant';
import {
  groupInspections,
  type InspectionOutcome,
  type RestaurantDetails,
} from '../../domain/restaurants/restaurant-inspection';
import { formatName } from '../../domain/text/text-case';
import type { Dataset, PortalClient } from '../portal-client';
import { matchBoundingBox, soql } from '../soql';
import {
  dateColumn,
  formatAddressColumns,
  optionalBblColumn,
  optionalNumberColumn,
  optionalTextColumn,
} from './column-schemas';
import { matchNameWords, type NameQuery } from './name-conditions';
import { pointColumns, POSITION_ALIASES, readPoint } from './point-columns';

// One row per violation. `camis` identifies the restaurant, and only open restaurants are listed.
const DATASET: Dataset = { id: '43nn-pn8j', source: 'restaurantInspections', portal: 'cityPortal' };

const UNINSPECTED_DATE = '1900-01-01';

const GRADE_CODES: Record<PostedGrade, string[]> = {
  A: ['A'],
  B: ['B'],
  C: ['C'],
  pending: ['Z', 'P'],
  ungraded: ['N'],
};

function parseGrade(code: string | undefined): PostedGrade | null {
  return POSTED_GRADES.find((grade) => GRADE_CODES[grade].includes(code ?? '')) ?? null;
}

const inspectionDateColumn = dateColumn.transform((date) => (date === UNINSPECTED_DATE ? null : date));
const gradeColumn = z.string().optional().transform(parseGrade);

const restaurantColumns = z.object({
  camis: z.string(),
  dba: optionalTextColumn,
  building: optionalTextColumn,
  street: optionalTextColumn,
  cuisine_description: optionalTextColumn,
  latitude: optionalNumberColumn,
  longitude: optionalNumberColumn,
});

function createRestaurant(
  row: z.infer<typeof restaurantColumns>,
  inspections: readonly GradedInspection[],
): Restaurant {
  return {
    id: row.camis,
    name: row.dba === null ? 'Unnamed restaurant' : formatName(row.dba),
    address: formatAddressColumns(row.building, row.street),
    cuisine: row.cuisine_description,
    coordinates: toCityCoordinates(row.latitude, row.longitude),
    ...findCurrentGrade(inspections),
  };
}

const GRADE_GROUP = [...Object.keys(restaurantColumns.shape), 'grade'];
const GRADE_SELECT = [...GRADE_GROUP, 'max(inspection_date) AS latest'];
const gradeRowSchema = restaurantColumns.extend({ grade: gradeColumn, latest: inspectionDateColumn });

function mergeGradeRows(rows: readonly z.infer<typeof gradeRowSchema>[]): Restaurant[] {
  return groups(rows, (row) => row.camis).flatMap(([, restaurantRows]) => {
    const inspections = restaurantRows.map(({ latest, grade }) => ({ date: latest, grade }));
    return restaurantRows.slice(0, 1).map((row) => createRestaurant(row, inspections));
  });
}

/** Fetches every restaurant in `box` with its current grade. */
export async function fetchRestaurantsInBox(portal: PortalClient, box: BoundingBox): Promise<Restaurant[]> {
  const query = {
    select: GRADE_SELECT,
    where: matchBoundingBox(box),
    group: GRADE_GROUP,
    order: GRADE_GROUP,
  };
  return mergeGradeRows(await portal.fetchAllRows(DATASET, query, gradeRowSchema));
}

const SEARCH_ROW_COUNT = 150;

/** Fetches restaurants whose names contain the words. The shortest names, which are the closest, come first. */
export async function fetchRestaurantsByName(portal: PortalClient, name: NameQuery): Promise<Restaurant[]> {
  const query = {
    select: [...GRADE_SELECT, 'length(dba) AS name_length'],
    where: matchNameWords([soql`dba`], name),
    group: GRADE_GROUP,
    order: ['name_length', 'camis'],
    limit: SEARCH_ROW_COUNT,
  };
  const rows = await portal.fetchRows(DATASET, query, gradeRowSchema);
  // The limit can cut off the last restaurant's newest grade.
  return mergeGradeRows(rows).slice(0, rows.length === SEARCH_ROW_COUNT ? -1 : undefined);
}

const inspectionColumns = restaurantColumns.extend({
  boro: optionalTextColumn,
  zipcode: optionalTextColumn,
  bbl: optionalBblColumn,
  inspection_date: inspectionDateColumn,
  inspection_type: optionalTextColumn,
  action: optionalTextColumn,
  violation_description: optionalTextColumn,
  critical_flag: optionalTextColumn,
  score: optionalNumberColumn,
  grade: gradeColumn,
});

function parseOutcome(action: string | null): InspectionOutcome | null {
  if (/closed by/i.test(action ?? '')) return 'closed';
  return /re-opened/i.test(action ?? '') ? 'reopened' : null;
}

/** Fetches a restaurant with all its inspections. Returns null when the city lists no such restaurant. */
export async function fetchRestaurantDetails(
  portal: PortalClient,
  id: string,
): Promise<RestaurantDetails | null> {
  const query = { select: Object.keys(inspectionColumns.shape), where: soql`camis = ${id}`, order: [':id'] };
  const rows = await portal.fetchAllRows(DATASET, query, inspectionColumns);
  const newestRow = greatest(rows, (row) => row.inspection_date ?? '');
  if (newestRow === undefined) return null;
  const records = rows.map((row) => ({
    date: row.inspection_date,
    grade: row.grade,
    score: row.score,
    type: row.inspection_type,
    outcome: parseOutcome(row.action),
    findingText: row.violation_description,
    isCritical: row.critical_flag === 'Critical',
  }));
  return {
    ...createRestaurant(newestRow, records),
    borough: BOROUGHS.find((borough) => borough === newestRow.boro) ?? null,
    zip: newestRow.zipcode,
    bbl: newestRow.bbl,
    inspections: groupInspections(records),
  };
}

function matchNewestGrade(grade: PostedGrade) {
  return soql`max(inspection_date) = max(case(grade IN ${GRADE_CODES[grade]}, inspection_date))`;
}

/** `findCurrentGrade` on the server, which sends one short row per restaurant. It is null for "N". */
const CURRENT_GRADE = soql`case(${matchNewestGrade('A')}, 'A', ${matchNewestGrade('B')}, 'B',
  ${matchNewestGrade('C')}, 'C', ${matchNewestGrade('pending')}, 'Z')`;

const restaurantPointSchema = z.object({ ...pointColumns, g: z.enum(['A', 'B', 'C', 'Z']) });

const COUNTS_BY_GRADE_CODE = {
  A: countGrades(['A']),
  B: countGrades(['B']),
  C: countGrades(['C']),
  Z: countGrades(['pending']),
};

/** Fetches one point for each restaurant of the city whose current grade is A, B, C or pending. */
export async function fetchRestaurantPoints(portal: PortalClient): Promise<CityPoints<GradeCountName>> {
  const group = ['latitude', 'longitude', 'zipcode', 'camis'];
  const query = {
    select: [...POSITION_ALIASES, 'zipcode AS z', soql`${CURRENT_GRADE} AS g`],
    where: soql`grade IN ${Object.values(GRADE_CODES).flat()}`,
    group,
    having: soql`${CURRENT_GRADE} IS NOT NULL`,
    order: group,
  };
  const points = createCityPoints(GRADE_COUNT_NAMES);
  await portal.visitAllRows(DATASET, query, restaurantPointSchema, (row) =>
    appendCityPoint(points, readPoint(row, COUNTS_BY_GRADE_CODE[row.g])),
  );
  return points;
}
