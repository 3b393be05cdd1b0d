import fc from 'fast-check';

import type { FakeCity } from '../../../test/fakes/fake-city';
import { createFakeClock } from '../../../test/fakes/fake-clock';
import { createFakeFollowDevice } from '../../../test/fakes/fake-follow-device';
import { createMemoryConnection } from '../../../test/fakes/memory-database';
import { createBuilding, createRequestRow, createViolationRow } from '../../../test/support/follow-fixtures';
import { TEST_POLICY } from '../../../test/support/request-policy';
import { shareSampleCity, TEST_TIME } from '../../../test/support/test-environment';
import { waitUntil } from '../../../test/support/wait-until';
import { createClients } from '../../api/create-clients';
import { addCalendarDays, HOUR_MS, toCalendarDate } from '../../domain/calendar';
import { FOLLOWED_SOURCES, type FollowedSource } from '../../domain/follow/saved-place';
import { createNetworkSwitch } from '../../services/network-switch';
import { openDatabase } from '../../storage/database';
import { listNewItems, listSavedPlaces, markItemsSeen, starPlace } from './saved-places';
import { MANUAL_CHECK, runUpdateCheck } from './update-check';

const getCity = shareSampleCity({ scale: 'empty' });

const outcomeArbitrary = fc.record({
  replicaAgeHours: fc.constantFrom(0, 0, 3, 30, 72),
  /** "interrupted" fails the last statement of the commit, as when the process ends there. */
  result: fc.constantFrom('ok', 'ok', 'ok', 'failed', 'interrupted'),
});
type Outcome = { replicaAgeHours: number; result: string };
type Outcomes = Record<FollowedSource, Outcome>;

const stepArbitrary = fc.record({
  /** Each is published this long before the step's check. A negative delay is a future date. */
  records: fc.array(
    fc.record({
      source: fc.constantFrom(...FOLLOWED_SOURCES),
      ageHours: fc.integer({ min: 0, max: 100 }),
      delayDays: fc.oneof(
        fc.constant(14),
        fc.integer({ min: -90, max: 14 }),
        fc.integer({ min: 0, max: 30 }),
      ),
    }),
    { maxLength: 4 },
  ),
  outcomes: fc.record({ violations: outcomeArbitrary, serviceRequests: outcomeArbitrary }),
  /** The number of later steps whose checks start before this one's responses arrive. */
  overlapStepCount: fc.constantFrom(0, 0, 1, 3),
  isMarkedSeen: fc.boolean(),
  gapHours: fc.oneof(fc.integer({ min: 1, max: 48 }), fc.integer({ min: 200, max: 2_500 })),
});

const OK: Outcome = { replicaAgeHours: 0, result: 'ok' };
let lastId = 0;

/** One followed building, over a portal whose replicas hold only the rows published by their own time. */
async function createSimulation(city: FakeCity) {
  const bbl = String(3_060_000_000 + ++lastId);
  const clock = createFakeClock(TEST_TIME);
  const publicationTimesById = new Map<string, number>();
  const firstReplicaTimes = new Map<FollowedSource, number>();
  let interruptedSources: string[] = [];

  const executeSql = await createMemoryConnection();
  const database = await openDatabase(async (statement, parameters) => {
    const isInterrupted =
      statement.startsWith('insert into "checkpoints"') && interruptedSources.includes(String(parameters[1]));
    if (isInterrupted) throw new Error('Process ended');
    return executeSql(statement, parameters);
  });

  function createServices(fetch: typeof city.fetch) {
    const clients = createClients({
      fetch,
      policy: { ...TEST_POLICY, retryDelaysMs: [] },
    });
    return {
      ...clients,
      ...createFakeFollowDevice().services,
      database,
      clock,
      network: createNetworkSwitch(),
    };
  }
  const services = createServices(city.fetch);
  await starPlace(services, createBuilding(bbl));

  async function publishRecord(source: FollowedSource, publishedAt: number, delayDays: number) {
    const id = ++lastId;
    const timestamp = `${addCalendarDays(toCalendarDate(publishedAt), -delayDays)}T00:00:00.000`;
    const row =
      source === 'violations'
        ? createViolationRow(id, { bbl, approveddate: timestamp })
        : createRequestRow(id, { bbl, created_date: timestamp });
    await city.insertRows(source, [row]);
    publicationTimesById.set(String(id), publishedAt);
    return { id: String(id), source, publishedAt, delayDays };
  }

  /** Resolves once both requests are sent, to the function that delivers their responses and awaits the check. */
  async function startCheck(outcomes: Outcomes) {
    const startedAt = clock.getTime();
    const getReplicaTime = (source: FollowedSource) => startedAt - outcomes[source].replicaAgeHours * HOUR_MS;
    const releaseCallbacks: (() => void)[] = [];

    const check = runUpdateCheck(
      createServices(async (url) => {
        await new Promise<void>((resolve) => releaseCallbacks.push(resolve));
        const source = String(url).includes('wvxf-dwi5') ? 'violations' : 'serviceRequests';
        if (outcomes[source].result === 'failed') return new Response('{}', { status: 503 });
        const rows: Record<string, string>[] = await (await city.fetch(url)).json();
        const replicaRows = rows.filter(
          (row) =>
            Number(publicationTimesById.get(row.violationid ?? row.unique_key)) <= getReplicaTime(source),
        );
        return Response.json(replicaRows, {
          headers: { 'Last-Modified': new Date(getReplicaTime(source)).toUTCString() },
        });
      }),
      MANUAL_CHECK,
    );
    await waitUntil(() => releaseCallbacks.length >= FOLLOWED_SOURCES.length);

    return async function finishCheck() {
      interruptedSources = FOLLOWED_SOURCES.filter((source) => outcomes[source].result === 'interrupted');
      releaseCallbacks.forEach((release) => release());
      await check;
      for (const source of FOLLOWED_SOURCES) {
        const isFirstSuccess = outcomes[source].result === 'ok' && !firstReplicaTimes.has(source);
        if (isFirstSuccess) firstReplicaTimes.set(source, getReplicaTime(source));
      }
    };
  }

  /** Marks the new items as seen, and returns their record ids. */
  async function takeNewRecordIds(): Promise<string[]> {
    const [savedPlace] = await listSavedPlaces(database);
    const items = await listNewItems(database, savedPlace.id);
    await markItemsSeen(services, savedPlace, items);
    return items.map((item) => item.recordId);
  }

  return { clock, firstReplicaTimes, publishRecord, startCheck, takeNewRecordIds };
}

test('each record published within 14 days of its date becomes one new item, unless the first fetch had it', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 3, maxLength: 10 }), async (steps) => {
      const simulation = await createSimulation(getCity());
      const records = [];
      let stepTime = TEST_TIME;
      for (const step of steps) {
        for (const { source, ageHours, delayDays } of step.records) {
          records.push(await simulation.publishRecord(source, stepTime - ageHours * HOUR_MS, delayDays));
        }
        stepTime += step.gapHours * HOUR_MS;
      }

      const reportedIds: string[] = [];
      const runningChecks = [];
      for (const [stepIndex, step] of steps.entries()) {
        const finishIndex = Math.min(stepIndex + step.overlapStepCount, steps.length - 1);
        runningChecks.unshift({ finishIndex, finishCheck: await simulation.startCheck(step.outcomes) });
        for (const check of runningChecks) if (check.finishIndex === stepIndex) await check.finishCheck();
        if (step.isMarkedSeen) reportedIds.push(...(await simulation.takeNewRecordIds()));
        simulation.clock.advance(step.gapHours * HOUR_MS);
      }
      const finishLastCheck = await simulation.startCheck({ violations: OK, serviceRequests: OK });
      await finishLastCheck();
      reportedIds.push(...(await simulation.takeNewRecordIds()));

      for (const { id, source, publishedAt, delayDays } of records) {
        const reportCount = reportedIds.filter((reportedId) => reportedId === id).length;
        const isAfterFirstFetch = publishedAt > Number(simulation.firstReplicaTimes.get(source));
        if (!isAfterFirstFetch) expect(reportCount).toBe(0);
        else if (delayDays <= 14) expect(reportCount).toBe(1);
        else expect(reportCount).toBeLessThanOrEqual(1);
      }
    }),
    { numRuns: 60 },
  );
});
