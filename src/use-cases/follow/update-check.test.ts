import {
  createBuilding,
  createBuildings,
  createFollowEnvironment,
  createRequestRow,
  createViolationRow,
  followPlaces,
  listNewRecordIds,
} from '../../../test/support/follow-fixtures';
import { TEST_BBL } from '../../../test/support/lot-rows';
import { waitUntil } from '../../../test/support/wait-until';
import { DAY_MS, HOUR_MS } from '../../domain/calendar';
import { knownRecords } from '../../storage/schema';
import { writeSettings } from '../settings/settings';
import { listNewItems, listSavedPlaces, starPlace, writePlaceNotification } from './saved-places';
import { BACKGROUND_CHECK, FOREGROUND_CHECK, MANUAL_CHECK, runUpdateCheck } from './update-check';

async function followBuilding() {
  const environment = await createFollowEnvironment();
  await followPlaces(environment.services, [createBuilding()]);
  environment.city.requests.length = 0;
  return environment;
}

describe('new records', () => {
  test('the records that exist at the first check are not new', async () => {
    const { city, services } = await createFollowEnvironment();
    await city.insertRows('serviceRequests', [createRequestRow(1)]);
    await city.insertRows('violations', [createViolationRow(2)]);
    await followPlaces(services, [createBuilding()]);

    await runUpdateCheck(services, MANUAL_CHECK);

    expect(await listNewRecordIds(services)).toEqual([]);
  });

  test('a place that was starred offline takes its known records from the first check online', async () => {
    const { city, services, setOffline } = await createFollowEnvironment();
    await city.insertRows('serviceRequests', [createRequestRow(1)]);
    setOffline(true);
    await starPlace(services, createBuilding());
    expect(await runUpdateCheck(services, FOREGROUND_CHECK)).toBe('offline');

    setOffline(false);
    await runUpdateCheck(services, FOREGROUND_CHECK);
    await city.insertRows('serviceRequests', [createRequestRow(2)]);
    await runUpdateCheck(services, MANUAL_CHECK);

    expect(await listNewRecordIds(services)).toEqual(['2']);
  });

  test('a violation approved months after its inspection is new', async () => {
    const { city, services } = await followBuilding();
    await city.insertRows('violations', [
      createViolationRow(1, { inspectiondate: '2026-06-01T00:00:00.000' }),
    ]);

    await runUpdateCheck(services, MANUAL_CHECK);

    expect(await listNewRecordIds(services)).toEqual(['1']);
  });

  test('a violation without a bbl is matched by its block and lot', async () => {
    const { city, services } = await followBuilding();
    await city.insertRows('violations', [
      createViolationRow(1, { bbl: null, boroid: 3, block: 5001, lot: 10 }),
    ]);

    await runUpdateCheck(services, MANUAL_CHECK);

    expect(await listNewRecordIds(services)).toEqual(['1']);
  });

  test('a violation of an unknown class is still reported', async () => {
    const { city, services } = await followBuilding();
    await city.insertRows('violations', [createViolationRow(1, { class: 'Z' })]);

    await runUpdateCheck(services, MANUAL_CHECK);

    expect(await listNewRecordIds(services)).toEqual(['1']);
  });

  test('a record with a future date is listed under the day it was found', async () => {
    const { city, services } = await followBuilding();
    await city.insertRows('serviceRequests', [
      createRequestRow(1, { created_date: '2072-01-11T08:00:00.000' }),
    ]);

    await runUpdateCheck(services, MANUAL_CHECK);

    const [{ id }] = await listSavedPlaces(services.database);
    expect(await listNewItems(services.database, id)).toMatchObject([{ date: '2027-01-11' }]);
  });

  test('buildings that share a request each get only their own records', async () => {
    const { city, services } = await createFollowEnvironment();
    const [first, second] = createBuildings(2);
    await followPlaces(services, [first, second]);
    await city.insertRows('serviceRequests', [
      createRequestRow(1, { bbl: first.bbl }),
      createRequestRow(2, { bbl: second.bbl }),
    ]);

    await runUpdateCheck(services, MANUAL_CHECK);

    expect(await listNewRecordIds(services, first.bbl)).toEqual(['1']);
    expect(await listNewRecordIds(services, second.bbl)).toEqual(['2']);
  });

  test('a ZIP area includes the postal ZIP codes that it merges', async () => {
    const { city, services } = await createFollowEnvironment();
    await followPlaces(services, [{ kind: 'zip', zip: '10001' }]);
    await city.insertRows('violations', [createViolationRow(1, { zip: '10001' })]);
    await city.insertRows('serviceRequests', [
      createRequestRow(2, { incident_zip: '10118', bbl: null }),
      createRequestRow(3, { incident_zip: '10002' }),
    ]);

    await runUpdateCheck(services, MANUAL_CHECK);

    expect(await listNewRecordIds(services, 'zip:10001')).toEqual(['1', '2']);
  });

  test('a result longer than one page is read in full', async () => {
    const { city, services } = await createFollowEnvironment();
    await followPlaces(services, [{ kind: 'zip', zip: '11226' }]);
    await city.insertRows(
      'serviceRequests',
      Array.from({ length: 10_050 }, (_, index) => createRequestRow(index)),
    );

    await runUpdateCheck(services, MANUAL_CHECK);

    expect(await listSavedPlaces(services.database)).toMatchObject([{ newCount: 10_050 }]);
  });

  test('known ids are pruned after they leave the window', async () => {
    const firstEnvironment = await followBuilding();
    const { database } = firstEnvironment.services;
    await firstEnvironment.city.insertRows('serviceRequests', [createRequestRow(1)]);
    await runUpdateCheck(firstEnvironment.services, MANUAL_CHECK);
    expect(await database.orm.select().from(knownRecords)).toHaveLength(1);

    const laterEnvironment = await createFollowEnvironment({
      now: firstEnvironment.clock.getTime() + 60 * DAY_MS,
    });
    await runUpdateCheck({ ...laterEnvironment.services, database }, MANUAL_CHECK);

    expect(await database.orm.select().from(knownRecords)).toEqual([]);
  });
});

describe('schedule', () => {
  test.each([6, 12, 24] as const)('a check waits for an interval of %i hours', async (checkIntervalHours) => {
    const { city, clock, services } = await followBuilding();
    await writeSettings(services.database, { checkIntervalHours });

    clock.advance(checkIntervalHours * HOUR_MS - 1);
    await runUpdateCheck(services, BACKGROUND_CHECK);
    expect(city.requests).toHaveLength(0);

    clock.advance(1);
    await runUpdateCheck(services, BACKGROUND_CHECK);
    expect(city.requests).toHaveLength(2);
  });

  test('a check is due after the clock is set back', async () => {
    const { city, clock, services } = await followBuilding();
    clock.advance(-DAY_MS);

    await runUpdateCheck(services, BACKGROUND_CHECK);

    expect(city.requests).toHaveLength(2);
  });

  test('only a foreground check covers a place with notifications off', async () => {
    const { city, clock, services } = await followBuilding();
    await writePlaceNotification(services.database, TEST_BBL, false);
    await city.insertRows('serviceRequests', [createRequestRow(1)]);
    clock.advance(DAY_MS);

    await runUpdateCheck(services, BACKGROUND_CHECK);
    expect(city.requests).toHaveLength(0);

    await runUpdateCheck(services, FOREGROUND_CHECK);
    expect(await listNewRecordIds(services)).toEqual(['1']);
  });

  test('a background check sends no request when the permission is denied', async () => {
    const { city, clock, services, system } = await followBuilding();
    system.setState({ permission: 'denied' });
    clock.advance(DAY_MS);

    await runUpdateCheck(services, BACKGROUND_CHECK);

    expect(city.requests).toHaveLength(0);
  });

  test('a background check of 20 buildings sends one request for each dataset', async () => {
    const { city, clock, services } = await createFollowEnvironment();
    await followPlaces(services, createBuildings(20));
    city.requests.length = 0;
    clock.advance(DAY_MS);

    await runUpdateCheck(services, BACKGROUND_CHECK);

    expect(city.requests.map(({ target }) => target).sort()).toEqual(['serviceRequests', 'violations']);
  });

  test('the URLs of a check of 100 buildings stay under 4,000 characters', async () => {
    const { city, services } = await createFollowEnvironment();

    await followPlaces(services, createBuildings(100));

    expect(city.requests.map(({ status }) => status)).toEqual(Array(8).fill(200));
    expect(Math.max(...city.requests.map(({ url }) => url.length))).toBeLessThan(4_000);
  });

  test('the deadline cancels a pending request, and keeps the results of the completed ones', async () => {
    const { city, services, system } = await followBuilding();
    await city.insertRows('violations', [createViolationRow(1)]);
    city.injectFault({ target: 'serviceRequests', fault: 'timeout' });
    jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'setImmediate', 'queueMicrotask'] });

    const check = runUpdateCheck(services, { ...BACKGROUND_CHECK, isForced: true });
    await waitUntil(async () => (await listNewRecordIds(services)).length > 0);
    await jest.advanceTimersByTimeAsync(25_000);
    jest.useRealTimers();

    expect(await check).toBe('incomplete');
    expect(system.getState().sentNotifications).toHaveLength(1);
  });

  test('a background check leaves the quick actions alone', async () => {
    const { clock, services } = await followBuilding();
    const replaceQuickActions = jest.fn();
    clock.advance(DAY_MS);

    await runUpdateCheck({ ...services, replaceQuickActions }, BACKGROUND_CHECK);

    expect(replaceQuickActions).not.toHaveBeenCalled();
  });
});
