import { fetchActiveEnrollments } from '../../src/api/datasets/alternative-enforcement';
import { fetchBedbugFilings } from '../../src/api/datasets/bedbug-filings';
import * as evictions from '../../src/api/datasets/evictions';
import * as litigations from '../../src/api/datasets/litigations';
import { fetchLotSummaries, fetchUnitCountsByZip } from '../../src/api/datasets/pluto';
import { fetchRecentViolations } from '../../src/api/datasets/recent-violations';
import * as contacts from '../../src/api/datasets/registration-contacts';
import * as registrations from '../../src/api/datasets/registrations';
import { fetchRatInspectionSummary } from '../../src/api/datasets/rodent-inspections';
import * as serviceRequests from '../../src/api/datasets/service-requests';
import { fetchActiveVacateOrders } from '../../src/api/datasets/vacate-orders';
import { fetchViolationCountsByApartment, fetchViolations } from '../../src/api/datasets/violation-records';
import * as violations from '../../src/api/datasets/violations';
import { binSchema } from '../../src/domain/bbl';
import { addCalendarDays } from '../../src/domain/calendar';
import type { RecordSelection } from '../../src/domain/follow/new-item';
import { getPastFiveYears, getPastYear } from '../../src/domain/housing/periods';
import type { ViolationFilter } from '../../src/domain/housing/violations';
import { getFiveWinterPeriod, getLastWinterPeriod } from '../../src/domain/housing/winters';
import type { CheckTarget } from './check-target';
import type { QueryRunner } from './query-runner';

const FIRST_PAGE = { offset: 0, limit: 50 };
const UPDATE_WINDOW_DAY_COUNT = 14;
const PORTFOLIO_BATCH_LOT_COUNT = 200;
const MOST_CITED_LOT_COUNT = 5;

const OPEN_FILTER: ViolationFilter = { status: 'open', violationClass: null, topic: null, apartment: null };
/** Sets every condition that the violation list can send. */
const NARROW_FILTER: ViolationFilter = {
  status: 'closed',
  violationClass: 'B',
  topic: 'pests',
  apartment: '2A',
};

const FALLBACK_REGISTRATION = { registrationId: 1, buildingId: 1 };
const EXAMPLE_BIN = binSchema.parse('1000001');
const EXAMPLE_LANDLORD = {
  corporationNames: ['PARKSIDE LLC'],
  people: [{ firstName: 'DAVID', lastName: 'SMITH', businessZip: '11219' }],
};

export async function checkLotQueries(
  { runQuery, runBulkQuery }: QueryRunner,
  { bbl, zip, today }: CheckTarget,
) {
  const pastYear = getPastYear(today);
  const pastFiveYears = getPastFiveYears(today);

  await runQuery(violations.fetchViolationSummary, bbl, today);
  await runQuery(fetchViolations, bbl, OPEN_FILTER, FIRST_PAGE);
  await runQuery(fetchViolationCountsByApartment, bbl, NARROW_FILTER);
  await runBulkQuery(violations.fetchMostCitedLots, [zip], MOST_CITED_LOT_COUNT);
  await runQuery(fetchActiveVacateOrders, bbl);
  await runQuery(fetchActiveEnrollments, bbl);
  await runQuery(fetchBedbugFilings, bbl, pastFiveYears);
  await runQuery(fetchRatInspectionSummary, bbl, pastFiveYears);
  await runQuery(litigations.fetchCourtSummary, bbl, pastFiveYears);
  await runQuery(litigations.fetchCourtCases, bbl, FIRST_PAGE);
  await runQuery(evictions.fetchEvictionDates, bbl, today);
  await runQuery(serviceRequests.fetchRequestTypeCounts, bbl, pastYear);
  await runQuery(serviceRequests.fetchHeatRequestDates, bbl, getFiveWinterPeriod(today));
  await runQuery(serviceRequests.fetchServiceRequests, bbl, pastYear, FIRST_PAGE);

  const startDate = addCalendarDays(today, -UPDATE_WINDOW_DAY_COUNT);
  const areas: RecordSelection['area'][] = [
    { kind: 'lots', bbls: [bbl] },
    { kind: 'zips', zips: [zip] },
  ];
  for (const area of areas) {
    await runQuery(fetchRecentViolations, { area, startDate });
    await runQuery(serviceRequests.fetchRecentServiceRequests, { area, startDate });
  }
}

export async function checkOwnerQueries({ runQuery }: QueryRunner, { bbl, batchBbls }: CheckTarget) {
  const lotRegistrations = await runQuery(registrations.fetchLotRegistrations, bbl, EXAMPLE_BIN);
  const { registrationId, buildingId } =
    lotRegistrations?.find((row) => row.bbl === bbl) ?? FALLBACK_REGISTRATION;
  const portfolioBbls = batchBbls.slice(0, PORTFOLIO_BATCH_LOT_COUNT);

  await runQuery(registrations.fetchRegistrationsById, [registrationId]);
  await runQuery(registrations.fetchRegistrationsByBuilding, [buildingId]);
  await runQuery(contacts.fetchRegistrationContacts, [registrationId]);
  await runQuery(contacts.fetchSimilarContacts, EXAMPLE_LANDLORD);
  await runQuery(contacts.fetchCorporationsByName, { words: ['REALTY'], typedText: 'realty' });
  await runQuery(contacts.fetchPeopleByName, { words: ['SMITH'], typedText: 'smith' });
  await runQuery(fetchLotSummaries, portfolioBbls);
  await runQuery(violations.fetchOpenViolationCountsByLot, portfolioBbls);
}

export async function checkBaselineQueries({ runBulkQuery }: QueryRunner, { batchBbls, today }: CheckTarget) {
  const pastFiveYears = getPastFiveYears(today);

  await runBulkQuery(serviceRequests.fetchServiceRequestsByLot, batchBbls, getPastYear(today));
  await runBulkQuery(serviceRequests.fetchHeatDaysByLot, batchBbls, getLastWinterPeriod(today));
  await runBulkQuery(violations.fetchBedbugFindingsByLot, batchBbls, pastFiveYears);
  await runBulkQuery(litigations.fetchCourtCasesByLot, batchBbls, pastFiveYears);
  await runBulkQuery(litigations.fetchHarassmentFindingsByLot, batchBbls);
  await runBulkQuery(evictions.fetchEvictionsByLot, batchBbls, pastFiveYears);

  await runBulkQuery(fetchUnitCountsByZip);
  await runBulkQuery(violations.fetchBedbugFindingsByZip, pastFiveYears);
  await runBulkQuery(litigations.fetchCourtCasesByZip, pastFiveYears);
  await runBulkQuery(litigations.fetchHarassmentFindingsByZip);
  await runBulkQuery(evictions.fetchEvictionsByZip, pastFiveYears);
}
