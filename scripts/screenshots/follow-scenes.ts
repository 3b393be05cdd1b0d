import { MAX_SAVED_PLACE_COUNT, type FollowedSource } from '../../src/domain/follow/saved-place';
import { ZIP_AREAS } from '../../src/domain/geo/areas';
import { ABOUT_PATH, DATA_SOURCES_PATH, getWhatsNewPath, SAVED_PATH } from '../../src/domain/links';
import { getControls, starOpenPlace } from '../../test/e2e/driver/app-actions';
import type { PreviewPage } from '../../test/e2e/driver/preview-driver';
import { FEATURED_LOTS, type FeaturedLotName } from '../../test/fakes/sample-city/featured-lots';
import type { Scene } from './scene';
import { getLotPath, pressButtons, visitLots } from './scene-steps';

// Added records stay in the sample city, so they go to lots whose reports no other scene shows.
const HOME_LOT: FeaturedLotName = 'ordinarySmall';
const HOME_PATH = getWhatsNewPath(FEATURED_LOTS[HOME_LOT].bbl);

function starLots(...lotNames: FeaturedLotName[]) {
  return visitLots(lotNames, ({ page }) => starOpenPlace(page));
}

/** Stars the lots, publishes `recordCount` records at the home lot, and runs the background check. */
function followWithRecords(recordCount: number, ...otherLotNames: FeaturedLotName[]) {
  return async (preview: PreviewPage) => {
    await starLots(...otherLotNames, HOME_LOT)(preview);
    const controls = await getControls(preview.page);
    for (let index = 0; index < recordCount; index += 1) {
      const source: FollowedSource = index % 2 === 0 ? 'violations' : 'serviceRequests';
      const record = { placeId: FEATURED_LOTS[HOME_LOT].bbl, source };
      await controls.evaluate((value, input) => value.addRecord(input.placeId, input.source), record);
    }
    await controls.evaluate((value) => value.runBackgroundCheck());
  };
}

async function denyNotifications({ page }: PreviewPage): Promise<void> {
  await (await getControls(page)).evaluate((controls) => controls.setNotificationPermission('denied'));
}

/** Runs `statement` in the app's database, which the screens do not notice until they next use it. */
function runSql(statement: string) {
  return async ({ page }: PreviewPage) => {
    const controls = await getControls(page);
    await controls.evaluate(({ services }, text) => services.database.orm.run(text), statement);
  };
}

function runSteps(...steps: ((preview: PreviewPage) => Promise<unknown>)[]) {
  return async (preview: PreviewPage) => {
    for (const step of steps) await step(preview);
  };
}

const FULL_LIST_ROWS = ZIP_AREAS.slice(0, MAX_SAVED_PLACE_COUNT).map(
  ({ zip }) => `(NULL, '${zip}', '${JSON.stringify({ kind: 'zip', zip })}', 0, 0, 0)`,
);
const fillSavedList = runSql(`INSERT INTO saved_places VALUES ${FULL_LIST_ROWS.join(', ')}`);
const rejectWrites = runSql('PRAGMA query_only = ON');

const STORAGE_FAILURE_SCENES: Scene[] = [
  {
    name: 'star-limit-reached',
    setUp: fillSavedList,
    path: getLotPath(HOME_LOT),
    interact: pressButtons('Star'),
    expectedText: 'Your list is full',
  },
  {
    name: 'star-write-error',
    path: getLotPath(HOME_LOT),
    interact: runSteps(rejectWrites, pressButtons('Star')),
    expectedText: 'Couldn’t save that',
  },
  {
    name: 'saved-write-error',
    setUp: starLots(HOME_LOT),
    path: SAVED_PATH,
    interact: runSteps(rejectWrites, pressButtons('Edit', /^Delete 231/)),
    expectedText: 'Couldn’t save that change',
  },
  {
    name: 'whats-new-read-error',
    setUp: runSteps(starLots(HOME_LOT), runSql('DROP TABLE new_items')),
    path: HOME_PATH,
    expectedText: 'Couldn’t read the new items',
  },
  {
    name: 'data-sources-read-error',
    setUp: runSql('DROP TABLE cache_entries'),
    path: DATA_SOURCES_PATH,
    expectedText: 'Couldn’t read the dates',
  },
];

export const FOLLOW_SCENES: Scene[] = [
  { name: 'onboarding', isFirstLaunch: true, expectedText: 'Get started' },

  { name: 'search-starred', setUp: followWithRecords(3, 'vacated'), expectedText: '3 new' },
  { name: 'saved-empty', path: SAVED_PATH, expectedText: 'Star an address or ZIP' },
  {
    name: 'saved-full',
    setUp: followWithRecords(3, 'longNames', 'vacated'),
    path: SAVED_PATH,
    expectedText: '2 violations',
  },
  {
    name: 'saved-editing',
    setUp: starLots('longNames', HOME_LOT),
    path: SAVED_PATH,
    interact: pressButtons('Edit', /^Delete 231/),
    expectedText: 'Undo',
  },
  {
    name: 'saved-loading',
    setUp: starLots(HOME_LOT),
    condition: 'loading',
    path: SAVED_PATH,
    interact: pressButtons('Check now'),
    expectedText: 'Checking…',
  },
  {
    name: 'saved-error',
    setUp: starLots(HOME_LOT),
    condition: 'error',
    path: SAVED_PATH,
    interact: pressButtons('Check now'),
    expectedText: 'didn’t answer',
  },
  {
    name: 'saved-offline',
    setUp: starLots(HOME_LOT),
    condition: 'offline',
    path: SAVED_PATH,
    expectedText: 'You’re offline',
  },
  {
    name: 'saved-notifications-denied',
    setUp: starLots(HOME_LOT),
    path: SAVED_PATH,
    interact: denyNotifications,
    expectedText: /notifications/i,
  },

  { name: 'whats-new-full', setUp: followWithRecords(3), path: HOME_PATH, expectedText: 'Mark all seen' },
  { name: 'whats-new-summarized', setUp: followWithRecords(40), path: HOME_PATH, expectedText: 'By type' },
  { name: 'whats-new-empty', setUp: starLots(HOME_LOT), path: HOME_PATH, expectedText: 'all caught up' },
  {
    name: 'whats-new-long-text',
    setUp: starLots('longNames'),
    path: getWhatsNewPath(FEATURED_LOTS.longNames.bbl),
    expectedText: 'all caught up',
  },
  { name: 'whats-new-not-starred', path: HOME_PATH, expectedText: 'isn’t starred' },

  { name: 'settings-full', path: '/settings', expectedText: 'Clear cache', isLong: true },
  {
    name: 'settings-notifications-denied',
    path: '/settings',
    interact: denyNotifications,
    expectedText: /system settings|blocked|are off/i,
  },
  {
    name: 'settings-clear-cache',
    path: '/settings',
    interact: pressButtons(/^Clear cache/),
    expectedText: 'Clear the cache?',
  },
  { name: 'data-sources-empty', path: DATA_SOURCES_PATH, expectedText: 'No copy on this phone' },
  {
    name: 'data-sources-full',
    setUp: starLots(HOME_LOT),
    path: DATA_SOURCES_PATH,
    expectedText: 'As of',
    isLong: true,
  },
  { name: 'about', path: ABOUT_PATH, expectedText: 'What leaves this phone', isLong: true },
  ...STORAGE_FAILURE_SCENES,
];
