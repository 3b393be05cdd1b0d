import { screen, waitFor } from '@testing-library/react-native';
import { like } from 'drizzle-orm/sql';

import { MAX_CACHE_LENGTH, writeCacheEntry } from '../../src/storage/cache-repository';
import { insertSavedPlace, listSavedPlaces } from '../../src/storage/saved-place-repository';
import { cacheEntries } from '../../src/storage/schema';
import { writeSettings } from '../../src/storage/settings-repository';
import { createEnvironmentWithRows, createViolationRow, repeatRow } from '../support/housing-rows';
import { TEST_BBL } from '../support/lot-rows';
import { openReport, withinSection } from '../support/report-screen';
import { pressButton } from '../support/screen-actions';
import { TEST_TIME } from '../support/test-environment';

const REPORT_PATH = `/building/${TEST_BBL}`;
const STARRED_ZIP = { kind: 'zip', zip: '10463' };

async function createEnvironment() {
  const environment = await createEnvironmentWithRows({
    violations: repeatRow(2, () => createViolationRow()),
  });
  const { database } = environment.services;
  await writeSettings(database, { isOnboardingComplete: true });
  await insertSavedPlace(database, STARRED_ZIP, TEST_TIME);
  return { ...environment, database };
}

/** A new row can fit into a page that exists, so a trigger makes each insert into `tableName` need new pages. */
async function fillDisk({ orm }, tableName) {
  await orm.run('CREATE TABLE padding (bytes BLOB)');
  await orm.run(
    `CREATE TRIGGER pad AFTER INSERT ON ${tableName} BEGIN INSERT INTO padding VALUES (zeroblob(20000)); END`,
  );
  // SQLite raises the limit to the current page count.
  await orm.run('PRAGMA max_page_count = 1');
}

function writeOldEntry(database, key, payloadLength) {
  return writeCacheEntry(database, { key, version: 1, storedAt: 0, payload: 'x'.repeat(payloadLength) });
}

async function listStarredPlaces(database) {
  return (await listSavedPlaces(database)).map(({ place }) => place);
}

function findOpenViolations() {
  return screen.findByLabelText(/^Open violations: 2\./);
}

describe('on a full disk', () => {
  test('a report shows its figures and says that it will not open offline', async () => {
    const environment = await createEnvironment();
    await fillDisk(environment.database, 'cache_entries');

    await openReport(environment, REPORT_PATH);

    expect(await findOpenViolations()).toBeOnTheScreen();
    expect(screen.getByText(/couldn’t store the report, so it won’t open offline/)).toBeOnTheScreen();
    expect(await listStarredPlaces(environment.database)).toEqual([STARRED_ZIP]);
  });

  test('starring succeeds by evicting cached data', async () => {
    const environment = await createEnvironment();
    await writeOldEntry(environment.database, 'old', 600_000);
    await openReport(environment, REPORT_PATH);
    await fillDisk(environment.database, 'saved_places');

    await pressButton('Star');

    await waitFor(async () =>
      expect(await listStarredPlaces(environment.database)).toMatchObject([{ bbl: TEST_BBL }, STARRED_ZIP]),
    );
    expect(await screen.findByRole('button', { name: 'Unstar' })).toBeOnTheScreen();
  });

  test('with nothing to evict, starring says why it failed and keeps the starred places', async () => {
    const environment = await createEnvironment();
    await openReport(environment, REPORT_PATH);
    await environment.database.orm.delete(cacheEntries);
    await environment.database.orm.run('VACUUM');
    await fillDisk(environment.database, 'saved_places');

    await pressButton('Star');

    expect(await screen.findByText(/Check that this phone has free storage/)).toBeOnTheScreen();
    expect(await listStarredPlaces(environment.database)).toEqual([STARRED_ZIP]);
  });
});

describe.each([
  ['is cut off', (payload) => payload.slice(0, 20)],
  ['has the wrong shape', (payload) => JSON.stringify({ ...JSON.parse(payload), data: 7 })],
])('a cache entry that %s', (_, corruptPayload) => {
  async function createCorruptEnvironment() {
    const environment = await createEnvironment();
    (await openReport(environment, REPORT_PATH)).unmount();
    const { orm } = environment.database;
    const isViolationEntry = like(cacheEntries.key, 'violation-summary%');
    const [{ payload }] = await orm.select().from(cacheEntries).where(isViolationEntry);
    await orm
      .update(cacheEntries)
      .set({ payload: corruptPayload(payload) })
      .where(isViolationEntry);
    return environment;
  }

  test('is replaced, and the starred places stay', async () => {
    const environment = await createCorruptEnvironment();

    await openReport(environment, REPORT_PATH);

    expect(await findOpenViolations()).toBeOnTheScreen();
    expect(await listStarredPlaces(environment.database)).toEqual([STARRED_ZIP]);
  });

  test('makes its section unavailable offline, while the others open', async () => {
    const environment = await createCorruptEnvironment();
    environment.setOffline(true);

    await openReport(environment, REPORT_PATH);

    expect(withinSection('housing').getByText('Not available offline')).toBeOnTheScreen();
    expect(withinSection('court').getByText(/^As of /)).toBeOnTheScreen();
  });
});

test('a report that overflows the cache evicts the oldest entry, and keeps the starred places', async () => {
  const environment = await createEnvironment();
  const { database } = environment;
  await writeOldEntry(database, 'old', MAX_CACHE_LENGTH);

  await openReport(environment, REPORT_PATH);

  const [[totalLength]] = await database.orm.values('SELECT sum(length(payload)) FROM cache_entries');
  expect(totalLength).toBeGreaterThan(0);
  expect(totalLength).toBeLessThan(MAX_CACHE_LENGTH);
  expect(await listStarredPlaces(database)).toEqual([STARRED_ZIP]);
});
