import {
  createBuilding,
  createFollowEnvironment,
  createRequestRow,
  createViolationRow,
  followPlaces,
} from '../../../test/support/follow-fixtures';
import { getMetric, loadBuildingReport } from '../../../test/support/load-report';
import { createLotRow, TEST_BBL } from '../../../test/support/lot-rows';
import { MANUAL_CHECK, runUpdateCheck } from '../follow/update-check';
import { createCourtSummaryResource } from '../report/court/court-resources';
import { createRequestSummaryResource } from '../report/service-requests/request-summary-resource';
import { registerResourceStore } from './expire-place-resources';

const REQUEST_SUMMARY = createRequestSummaryResource(TEST_BBL);

/** Follows a building and caches its report. */
async function createEnvironment() {
  const environment = await createFollowEnvironment();
  await environment.city.insertRows('pluto', [createLotRow()]);
  await followPlaces(environment.services, [createBuilding()]);
  await loadBuildingReport(environment.store, TEST_BBL);
  return environment;
}

async function findNewRequest({ city, services }) {
  await city.insertRows('serviceRequests', [createRequestRow(1)]);
  await runUpdateCheck(services, MANUAL_CHECK);
  city.requests.length = 0;
}

test('after a restart, the report counts a request that the check found', async () => {
  const environment = await createEnvironment();
  await findNewRequest(environment);

  const report = await loadBuildingReport(environment.createStore(), TEST_BBL);

  expect(getMetric(report, 'serviceRequests').value).toBe(1);
});

test('a report in memory counts a violation that the check found', async () => {
  const { city, services, store } = await createEnvironment();
  const unregisterStore = registerResourceStore(store);
  await city.insertRows('violations', [createViolationRow(1, { violationstatus: 'Open', class: 'B' })]);
  await runUpdateCheck(services, MANUAL_CHECK);
  unregisterStore();

  const report = await loadBuildingReport(store, TEST_BBL);

  expect(getMetric(report, 'openViolations').value).toBe(1);
});

test('an expired copy still opens offline', async () => {
  const environment = await createEnvironment();
  await findNewRequest(environment);
  environment.setOffline(true);

  const { data } = await environment.createStore().load(REQUEST_SUMMARY);

  expect(data.requestCount).toBe(0);
});

test('the copies of other datasets stay fresh', async () => {
  const environment = await createEnvironment();
  await findNewRequest(environment);

  await environment.createStore().load(createCourtSummaryResource(TEST_BBL));

  expect(environment.city.requests).toEqual([]);
});

test('a check that finds nothing expires nothing', async () => {
  const { city, services, createStore } = await createEnvironment();
  await runUpdateCheck(services, MANUAL_CHECK);
  city.requests.length = 0;

  await createStore().load(REQUEST_SUMMARY);

  expect(city.requests).toEqual([]);
});
