import fc from 'fast-check';
import pLimit from 'p-limit';

import { NAMED_FAULTS } from '../fakes/faults';
import { FEATURED_LOTS } from '../fakes/sample-city/featured-lots';
import { createJsonResponse } from '../fakes/service-response';
import { shareSampleCity } from '../support/test-environment';
import { createFaultyDevice, expireCacheRow, isIncomplete } from './faulty-device';
import { memoizeResponses } from './faulty-fetch';
import { hasUnreadableRows, hasVisibleFailure, isSameReport, listReportErrors } from './report-oracle';

const REPORT_COUNT = 500;
const RUN_TIMEOUT_MS = 900_000;
const CONCURRENCY = 6;
const RANDOM_LOT_COUNT = 8;
const ZIPS = ['11226', '10463', '10004', '11691'];
const FAULTS = [...[202, 408, 429, 500, 502, 503].map((status) => ({ status })), ...NAMED_FAULTS];

const getCity = shareSampleCity();
let getResponse;
let oracles;
let results;

async function listTargets() {
  const rows = await getCity().runSql(
    `SELECT bbl::BIGINT::VARCHAR AS bbl FROM "64uk-42ks" WHERE unitsres > 2 ORDER BY md5(bbl::VARCHAR) LIMIT ${RANDOM_LOT_COUNT}`,
  );
  return [
    ...[...Object.values(FEATURED_LOTS), ...rows].map(({ bbl }) => ({ bbl })),
    ...ZIPS.map((zip) => ({ zip })),
  ];
}

/** Loads each place without faults. Its rows are the cache entries that its report reads. */
async function loadOracles() {
  const device = await createFaultyDevice(getResponse);
  const loads = [];
  for (const target of await listTargets()) {
    const screen = device.openReport(target);
    const report = await screen.waitUntilSettled();
    screen.close();
    loads.push({ target, report, scopesByKey: screen.scopesByKey });
  }
  const cacheRows = await device.readCache();
  return loads.map(({ target, report, scopesByKey }) => {
    const rows = cacheRows.filter(({ key }) => scopesByKey.has(key));
    const isPlaceRow = ({ key }) => scopesByKey.get(key) === 'place';
    return {
      target,
      report,
      placeRows: rows.filter(isPlaceRow),
      sharedRows: rows.filter((row) => !isPlaceRow(row)),
    };
  });
}

const CACHE_STATES = {
  cold: () => [],
  baselinesOnly: ({ sharedRows }) => sharedRows,
  placeExpired: ({ sharedRows, placeRows }) => [...sharedRows, ...placeRows.map(expireCacheRow)],
  allExpired: ({ sharedRows, placeRows }) => [...sharedRows, ...placeRows].map(expireCacheRow),
  warm: ({ sharedRows, placeRows }) => [...sharedRows, ...placeRows],
};

function createScenarioArbitrary(oracleCount) {
  const weighCacheState = (weight, name) => ({ weight, arbitrary: fc.constant(name) });
  return fc.noBias(
    fc.record({
      oracleIndex: fc.nat(oracleCount - 1),
      // A warm report is refreshed, because it would otherwise send no request.
      cacheState: fc.oneof(
        weighCacheState(2, 'cold'),
        weighCacheState(22, 'baselinesOnly'),
        weighCacheState(5, 'placeExpired'),
        weighCacheState(1, 'allExpired'),
        weighCacheState(5, 'warm'),
      ),
      plan: fc.record({
        seed: fc.nat(),
        faults: fc.subarray(FAULTS, { minLength: 1 }),
        faultRate: fc.constantFrom(0.05, 0.15, 0.4, 0.8, 1),
        offlineRequestIndex: fc.oneof(
          { weight: 4, arbitrary: fc.constant(null) },
          { weight: 1, arbitrary: fc.nat(40) },
        ),
      }),
    }),
  );
}

function removeExpiry(payload) {
  return payload.replace(/"expiresAt":\d+/, '');
}

/** A newer copy with unreadable rows can replace an entry, because the report then says so. */
function listLostKeys(rowsBefore, rowsAfter) {
  const rowsByKey = new Map(rowsAfter.map((row) => [row.key, row]));
  return rowsBefore.flatMap(({ key, payload }) => {
    const row = rowsByKey.get(key);
    const isKept =
      row &&
      (row.payload === payload || isIncomplete(row) || removeExpiry(row.payload) === removeExpiry(payload));
    return isKept ? [] : [key];
  });
}

async function runScenario(oracle, { cacheState, plan }, getScenarioResponse = getResponse) {
  const device = await createFaultyDevice(getScenarioResponse);
  const rowsBefore = CACHE_STATES[cacheState](oracle);
  await device.writeCache(rowsBefore);

  device.connection.setPlan(plan);
  const screen = device.openReport(oracle.target);
  const firstReport = await screen.waitUntilSettled();
  const report = cacheState === 'warm' ? await screen.refresh() : firstReport;
  await screen.waitUntilIdle();
  const rowsAfter = await device.readCache();

  device.connection.setPlan(null);
  device.network.setOnline(true);
  let recoveredReport = await screen.retry();
  screen.close();
  const incompleteRows = (await device.readCache()).filter(isIncomplete);
  if (incompleteRows.length > 0) {
    // Unreadable rows have no retry button. Their copies expire within a day.
    await device.writeCache(incompleteRows.map(expireCacheRow));
    const nextScreen = device.openReport(oracle.target);
    recoveredReport = await nextScreen.waitUntilSettled();
    nextScreen.close();
  }

  return {
    scenario: JSON.stringify({ ...oracle.target, cacheState, plan }),
    cacheState,
    reportErrors: listReportErrors(report, oracle.report),
    hasVisibleFailure: hasVisibleFailure(report),
    isComplete: isSameReport(report, oracle.report) || hasUnreadableRows(report),
    lostKeys: listLostKeys(rowsBefore, rowsAfter),
    maxAttemptCount: Math.max(0, ...device.connection.attemptCountsByUrl.values()),
    isRecovered: isSameReport(recoveredReport, oracle.report),
  };
}

// A report that crashes or never settles fails this hook.
beforeAll(async () => {
  getResponse = memoizeResponses(getCity());
  oracles = await loadOracles();
  expect(oracles.filter(({ report }) => hasVisibleFailure(report))).toEqual([]);
  const scenarios = fc.sample(createScenarioArbitrary(oracles.length), REPORT_COUNT);
  results = await pLimit(CONCURRENCY).map(scenarios, (scenario) =>
    runScenario(oracles[scenario.oracleIndex], scenario),
  );
}, RUN_TIMEOUT_MS);

function listFailures(predicate) {
  return results.filter(predicate).slice(0, 5);
}

describe(`${REPORT_COUNT} reports under seeded faults`, () => {
  test('the faults reach more than a third of the reports', () => {
    expect(results.filter((result) => result.hasVisibleFailure).length).toBeGreaterThan(REPORT_COUNT / 3);
  });

  test('every figure, rank and pinned status is right or visibly missing', () => {
    expect(listFailures((result) => result.reportErrors.length > 0)).toEqual([]);
  });

  test('a report that was cached stays complete', () => {
    const cachedStates = ['placeExpired', 'allExpired', 'warm'];

    expect(listFailures((result) => cachedStates.includes(result.cacheState) && !result.isComplete)).toEqual(
      [],
    );
  });

  test('no good cache entry is lost', () => {
    expect(listFailures((result) => result.lostKeys.length > 0)).toEqual([]);
  });

  // One load has 4 attempts, and several baselines can each load the same failed dependency.
  test('no request is repeated in a loop', () => {
    expect(listFailures((result) => result.maxAttemptCount > 20)).toEqual([]);
  });

  test('a retry after the faults end gives the fault-free report', () => {
    expect(listFailures((result) => !result.isRecovered)).toEqual([]);
  });
});

test.each([
  ['a failure that reads as no records', 'troubled', 'wvxf-dwi5', /^Row openViolations/],
  ['a lost vacate order', 'vacated', 'tb8q-a3ar', /^The report differs without a visible failure/],
])('the oracle detects %s', async (_, lotName, datasetId, expectedError) => {
  const oracle = oracles.find(({ target }) => target.bbl === FEATURED_LOTS[lotName].bbl);
  const getScenarioResponse = async (url) =>
    url.includes(datasetId) ? createJsonResponse(200, []) : getResponse(url);

  const { reportErrors } = await runScenario(
    oracle,
    { cacheState: 'baselinesOnly', plan: null },
    getScenarioResponse,
  );

  expect(reportErrors).toContainEqual(expect.stringMatching(expectedError));
});
