import { fetchActiveEnrollments } from '../../../api/datasets/alternative-enforcement';
import { fetchBedbugFilings } from '../../../api/datasets/bedbug-filings';
import { fetchRatInspectionSummary } from '../../../api/datasets/rodent-inspections';
import { fetchHeatRequestDates } from '../../../api/datasets/service-requests';
import { fetchActiveVacateOrders } from '../../../api/datasets/vacate-orders';
import { fetchViolationSummary } from '../../../api/datasets/violations';
import type { Bbl } from '../../../domain/bbl';
import { addCalendarYears } from '../../../domain/calendar';
import { summarizeBedbugFilings } from '../../../domain/housing/bedbug-filings';
import { countDaysByWinter, getFiveWinterPeriod } from '../../../domain/housing/winters';
import { VIOLATION_BASELINES } from '../../../domain/housing/violation-baselines';
import { createLotRecordsResource } from '../place-resources';

export const BEDBUG_FILING_YEAR_COUNT = 3;

/** The start of the bundled baseline that ranks the count. */
export const RAT_INSPECTION_START_DATE = VIOLATION_BASELINES.failedRatInspections.startDate;

export function createViolationSummaryResource(bbl: Bbl) {
  return createLotRecordsResource('violation-summary', bbl, ({ portal, today }) =>
    fetchViolationSummary(portal, bbl, today),
  );
}

export function createVacateOrdersResource(bbl: Bbl) {
  return createLotRecordsResource('vacate-orders', bbl, ({ portal }) => fetchActiveVacateOrders(portal, bbl));
}

export function createEnrollmentsResource(bbl: Bbl) {
  return createLotRecordsResource('enforcement-enrollments', bbl, ({ portal }) =>
    fetchActiveEnrollments(portal, bbl),
  );
}

export function createWintersResource(bbl: Bbl) {
  return createLotRecordsResource('heat-winters', bbl, async ({ portal, today }) =>
    countDaysByWinter(await fetchHeatRequestDates(portal, bbl, getFiveWinterPeriod(today)), today),
  );
}

export function createBedbugFilingResource(bbl: Bbl) {
  return createLotRecordsResource('bedbug-filing', bbl, async ({ portal, today }) => {
    const period = { startDate: addCalendarYears(today, -BEDBUG_FILING_YEAR_COUNT), endDate: today };
    return summarizeBedbugFilings(await fetchBedbugFilings(portal, bbl, period));
  });
}

export function createRatInspectionsResource(bbl: Bbl) {
  return createLotRecordsResource('rat-inspections', bbl, ({ portal, today }) =>
    fetchRatInspectionSummary(portal, bbl, { startDate: RAT_INSPECTION_START_DATE, endDate: today }),
  );
}
