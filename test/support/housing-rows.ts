import { bblSchema } from '../../src/domain/bbl';
import { toCalendarDate } from '../../src/domain/calendar';
import { assembleReport } from '../../src/use-cases/report/assemble-report';
import { buildBuildingHeader } from '../../src/use-cases/report/building-report';
import { COURT_SECTION } from '../../src/use-cases/report/court/court-section';
import { HOUSING_SECTION } from '../../src/use-cases/report/housing/housing-section';
import { SERVICE_REQUESTS_SECTION } from '../../src/use-cases/report/service-requests/service-requests-section';
import type { Report } from '../../src/domain/report/report-model';
import { resolveModel } from '../../src/use-cases/resources/model-observer';
import type { ReadResource } from '../../src/use-cases/resources/resource';
import type { ResourceStore } from '../../src/use-cases/resources/resource-store';
import type { TableName } from '../fakes/tables';
import { createLotRow, TEST_BBL } from './lot-rows';
import { createTestEnvironment, type TestEnvironment } from './test-environment';

type Row = Record<string, string | number | null>;

let lastRowId = 0;

function createRowId(): number {
  lastRowId += 1;
  return lastRowId;
}

/** By default an open class B violation for plaster at `TEST_BBL`. */
export function createViolationRow(overrides: Row = {}) {
  return {
    violationid: createRowId(),
    buildingid: 4321,
    bbl: TEST_BBL,
    zip: '11226',
    class: 'B',
    violationstatus: 'Open',
    ordernumber: '508',
    novdescription: '§ 27-2005 REPAIR CRACKED PLASTER IN THE PANTRY',
    inspectiondate: '2026-06-15',
    ...overrides,
  };
}

export function createCaseRow(overrides: Row = {}) {
  const defaults = { casetype: 'Tenant Action', caseopendate: '2025-03-10', casestatus: 'CLOSED' };
  return { litigationid: createRowId(), bbl: TEST_BBL, zip: '11226', ...defaults, ...overrides };
}

export function createEvictionRow(overrides: Row = {}) {
  return {
    bbl: TEST_BBL,
    eviction_zip: '11226',
    executed_date: '2025-05-20',
    residential_commercial_ind: 'Residential',
    court_index_number: `${createRowId()}/24`,
    eviction_apt_num: '4B',
    ...overrides,
  };
}

export function createRequestRow(overrides: Row = {}) {
  const defaults = { created_date: '2026-11-02T09:30:00', complaint_type: 'PLUMBING', status: 'Closed' };
  return { unique_key: String(createRowId()), bbl: TEST_BBL, ...defaults, ...overrides };
}

export function repeatRow<Result>(count: number, createRow: (index: number) => Result): Result[] {
  return Array.from({ length: count }, (_, index) => createRow(index));
}

/** Creates a city with `rowsByTable`. Without PLUTO rows it holds the default lot. */
export async function createEnvironmentWithRows(
  rowsByTable: Partial<Record<TableName, Row[]>>,
): Promise<TestEnvironment> {
  const environment = await createTestEnvironment();
  for (const [tableName, rows] of Object.entries({ pluto: [createLotRow()], ...rowsByTable })) {
    await environment.city.insertRows(tableName as TableName, rows);
  }
  return environment;
}

/** Builds a report of the Housing, Court and Service Requests sections alone. */
export function buildHousingReport(store: ResourceStore, read: ReadResource, bbl = TEST_BBL): Report {
  const today = toCalendarDate(store.services.clock.getTime());
  const context = { bbl: bblSchema.parse(bbl), bin: null, searchedPlace: null, today };
  const sections = [HOUSING_SECTION, COURT_SECTION, SERVICE_REQUESTS_SECTION];
  return assembleReport(buildBuildingHeader(context, read), sections, context, read).report;
}

export function loadHousingReport({ store }: { store: ResourceStore }, bbl = TEST_BBL): Promise<Report> {
  return resolveModel(store, (read) => buildHousingReport(store, read, bbl));
}

export async function loadReportOfRows(rowsByTable: Partial<Record<TableName, Row[]>>): Promise<Report> {
  return loadHousingReport(await createEnvironmentWithRows(rowsByTable));
}
