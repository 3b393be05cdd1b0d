import {
  createBuilding,
  createBuildings,
  createFollowEnvironment,
  createRequestRow,
  followPlaces,
  listNewRecordIds,
} from '../../../test/support/follow-fixtures';
import { writeCacheEntry } from '../../storage/cache-repository';
import { listVisitedBuildings } from '../../storage/visited-building-repository';
import { starPlace } from '../follow/saved-places';
import { MANUAL_CHECK, runUpdateCheck } from '../follow/update-check';
import { recordOpenedResult } from '../search/recent-searches';
import { clearCache, readLatestSourceDates } from './cache';

test('a resource is fetched again after the cache is cleared', async () => {
  const { store } = await createFollowEnvironment();
  const fetch = jest.fn().mockResolvedValueOnce('old').mockResolvedValueOnce('new');
  const resource = { key: 'example', version: 1, scope: 'place', fetch } as const;
  await store.load(resource);

  await clearCache(store);

  expect(await store.load(resource)).toMatchObject({ data: 'new' });
});

test('clearing the cache keeps the new items and makes no old record new', async () => {
  const { city, services, store } = await createFollowEnvironment();
  await city.insertRows('serviceRequests', [createRequestRow(1)]);
  await followPlaces(services, [createBuilding()]);
  await city.insertRows('serviceRequests', [createRequestRow(2)]);
  await runUpdateCheck(services, MANUAL_CHECK);

  await clearCache(store);
  await runUpdateCheck(services, MANUAL_CHECK);

  expect(await listNewRecordIds(services)).toEqual(['2']);
});

test('clearing the cache keeps only the addresses of starred and recent buildings', async () => {
  const { services, store } = await createFollowEnvironment();
  const [starred, searched, browsed] = createBuildings(3);
  await starPlace(services, starred);
  await recordOpenedResult(services, searched, true);
  await recordOpenedResult(services, browsed, false);

  await clearCache(store);

  const labels = (await listVisitedBuildings(services.database)).map(({ label }) => label);
  expect(labels.sort()).toEqual(['1 Pipit Lane', '2 Pipit Lane']);
});

test('a source’s date is the newest among the readable cache entries', async () => {
  const { database } = (await createFollowEnvironment()).services;
  const payloads = [
    '{"sources":[{"source":"violations","asOf":"2027-01-10"}]}',
    '{"sources":[{"source":"violations","asOf":"2027-01-02"},{"source":"pluto","asOf":"2026-09-01"}]}',
    '{"sources":[{"sou',
  ];
  for (const payload of payloads)
    await writeCacheEntry(database, { key: payload, version: 1, storedAt: 0, payload });

  expect(Object.fromEntries(await readLatestSourceDates(database))).toEqual({
    violations: '2027-01-10',
    pluto: '2026-09-01',
  });
});
