import { bblSchema } from '../../src/domain/bbl';
import { toCalendarDate } from '../../src/domain/calendar';
import type { Report } from '../../src/domain/report/report-model';
import { assembleReport, type SectionDefinition } from '../../src/use-cases/report/assemble-report';
import type { BuildingContext } from '../../src/use-cases/report/building-context';
import { buildBuildingHeader } from '../../src/use-cases/report/building-report';
import { resolveModel } from '../../src/use-cases/resources/model-observer';
import type { ResourceStore } from '../../src/use-cases/resources/resource-store';
import { createLotRow, TEST_BBL } from './lot-rows';

const { latitude, longitude } = createLotRow();
const METERS_PER_DEGREE_NORTH = 111_195;
const METERS_PER_DEGREE_EAST = 84_368;

/** Returns the position at the given offset from the lot of `createLotRow()`. */
export function offsetPosition(northMeters: number, eastMeters = 0) {
  return {
    latitude: Number((latitude + northMeters / METERS_PER_DEGREE_NORTH).toFixed(6)),
    longitude: Number((longitude + eastMeters / METERS_PER_DEGREE_EAST).toFixed(6)),
  };
}

/** Creates a polygon from corners given as [north, east] meters from the lot of `createLotRow()`. */
export function createPolygon(corners: readonly (readonly [number, number])[]) {
  const ring = [...corners, ...corners.slice(0, 1)]
    .map(([northMeters, eastMeters]) => offsetPosition(northMeters, eastMeters))
    .map((position) => [position.longitude, position.latitude]);
  return { type: 'MultiPolygon' as const, coordinates: [[ring]] };
}

/** A 200 m square around the lot of `createLotRow()`. */
export const SQUARE_AROUND_LOT = createPolygon([
  [-100, -100],
  [-100, 100],
  [100, 100],
  [100, -100],
]);

/** Loads a building report that has only `sections`. */
export function loadSections(
  store: ResourceStore,
  sections: readonly SectionDefinition<BuildingContext>[],
  overrides: Partial<BuildingContext> = {},
  onUpdate?: (report: Report) => void,
): Promise<Report> {
  const today = toCalendarDate(store.services.clock.getTime());
  const context = { bbl: bblSchema.parse(TEST_BBL), bin: null, searchedPlace: null, today, ...overrides };
  return resolveModel(
    store,
    (read) => assembleReport(buildBuildingHeader(context, read), sections, context, read).report,
    onUpdate,
  );
}

/** Creates the rows of one school's results. `shares` is [reading, math], or [graduation] for a high school. */
export function createSchoolResultRows(dbn: string, schoolType: string, shares: number[], overrides = {}) {
  const isHighSchool = schoolType === 'High School';
  const metricNames = isHighSchool ? ['grad_pct_4_all'] : ['prof_pct_ela_all', 'prof_pct_mth_all'];
  return metricNames.map((metricName, index) => ({
    dbn,
    school_name: `P.S. ${dbn.slice(3)} Alder`,
    school_year: 2024,
    report_type: isHighSchool ? 'HS' : 'EMS',
    school_type: schoolType,
    metric_variable_name: metricName,
    metric_value: shares[index],
    number_of_students: 100,
    ...overrides,
  }));
}

export function createSchoolLocationRow(dbn: string, northMeters: number, overrides = {}) {
  const position = offsetPosition(northMeters);
  return {
    system_code: dbn,
    location_name: `Former name of ${dbn}`,
    grades_final_text: '0K,01,02,03,04,05,SE',
    primary_address_line_1: '10 ALDER STREET',
    status_descriptions: 'Open',
    police_precinct: '70',
    latitude: String(position.latitude),
    longitude: String(position.longitude),
    ...overrides,
  };
}

export function createInspectionRow(overrides = {}) {
  return {
    camis: '50000001',
    dba: "ALDER'S PIZZA",
    boro: 'Brooklyn',
    building: '124',
    street: 'ALDER   STREET',
    zipcode: '11226',
    cuisine_description: 'Pizza',
    inspection_date: '2026-06-01T00:00:00.000',
    inspection_type: 'Cycle Inspection / Initial Inspection',
    score: 9,
    grade: 'A',
    bbl: TEST_BBL,
    ...offsetPosition(50),
    ...overrides,
  };
}
