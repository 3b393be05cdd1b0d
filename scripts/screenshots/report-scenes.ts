import { DAY_MS } from '../../src/domain/calendar';
import { RECORD_KINDS } from '../../src/domain/links';
import { advanceClock, findButton, getControls, openPath } from '../../test/e2e/driver/app-actions';
import type { PreviewPage } from '../../test/e2e/driver/preview-driver';
import { FEATURED_LOTS, type FeaturedLotName } from '../../test/fakes/sample-city/featured-lots';
import { createRequestScenes, type Scene } from './scene';
import { getLotPath, pressButtons, typeText, visitLots } from './scene-steps';

const TROUBLED_PATH = getLotPath('troubled');
const STANDOUTS_TITLE = 'What stands out';

const REPORT_LOTS: Record<string, FeaturedLotName> = {
  full: 'troubled',
  empty: 'clean',
  'long-text': 'longNames',
  largest: 'largest',
  vacated: 'vacated',
  harassment: 'harassment',
  flooded: 'flooded',
  'public-housing': 'publicHousing',
  'two-family': 'twoFamily',
  'two-buildings': 'twoBuildings',
  'non-residential': 'nonResidential',
};

function getPairPath(first: FeaturedLotName, second: FeaturedLotName): string {
  return `/compare?first=${FEATURED_LOTS[first].bbl}&second=${FEATURED_LOTS[second].bbl}`;
}

/** Loads `path` into the cache, and leaves its screen open. */
function cacheReport(path: string): Pick<Scene, 'setUp'> {
  return { setUp: ({ page }) => openPath(page, path) };
}

function reopenPath(path: string, elapsedMs = 0) {
  return async ({ page }: PreviewPage) => {
    await findButton(page, 'Back').click();
    await advanceClock(page, elapsedMs);
    await openPath(page, path);
  };
}

async function failExport(preview: PreviewPage): Promise<void> {
  const controls = await getControls(preview.page);
  await controls.evaluate(({ device }) => device.services.exporter.setFailing(true));
  await pressButtons('Export', /^PDF/)(preview);
}

const BUILDING_SCENES: Scene[] = [
  ...Object.entries(REPORT_LOTS).map(([state, lotName]) => ({
    name: `report-${state}`,
    path: getLotPath(lotName),
    expectedText: STANDOUTS_TITLE,
    isLong: true,
  })),
  ...createRequestScenes('report', { path: TROUBLED_PATH }),
  {
    name: 'report-partial-loading',
    path: TROUBLED_PATH,
    pendingTargets: ['permits', 'crashes', 'schoolResults'],
    expectedText: '14 open class C violations',
  },
  {
    name: 'report-partial-error',
    path: TROUBLED_PATH,
    condition: { failing: ['litigations', 'schoolResults', 'vacateOrders'] },
    expectedText: /Couldn’t load/,
    isLong: true,
  },
  {
    name: 'report-offline-cached',
    ...cacheReport(TROUBLED_PATH),
    condition: 'offline',
    interact: reopenPath(TROUBLED_PATH, 2 * DAY_MS),
    expectedText: '2 days old',
  },
  {
    name: 'report-refresh-error',
    ...cacheReport(TROUBLED_PATH),
    condition: 'error',
    interact: reopenPath(TROUBLED_PATH, 2 * DAY_MS),
    expectedText: 'Couldn’t refresh',
  },
  { name: 'report-unknown-lot', path: '/building/3999990001', expectedText: 'no such lot' },
  { name: 'report-invalid-link', path: '/building/12', expectedText: 'doesn’t name a building' },
  {
    name: 'metric-sheet-full',
    path: TROUBLED_PATH,
    interact: pressButtons(/^Open violations: /),
    expectedText: 'About this figure',
  },
  {
    name: 'export-sheet-full',
    path: TROUBLED_PATH,
    interact: pressButtons('Export'),
    expectedText: 'Export this report',
  },
  {
    name: 'export-sheet-loading',
    path: TROUBLED_PATH,
    condition: 'loading',
    interact: pressButtons('Export', /^PDF/),
    expectedText: 'Finishing the report first',
  },
  {
    name: 'export-sheet-offline',
    path: TROUBLED_PATH,
    condition: 'offline',
    interact: pressButtons('Export'),
    expectedText: 'The export says what is missing',
  },
  { name: 'export-sheet-error', path: TROUBLED_PATH, interact: failExport, expectedText: 'Couldn’t export' },
];

const ZIP_SCENES: Scene[] = [
  { name: 'zip-report-full', path: '/zip/11226', expectedText: STANDOUTS_TITLE, isLong: true },
  { name: 'zip-report-merged', path: '/zip/11249', expectedText: STANDOUTS_TITLE },
  { name: 'zip-report-empty', path: '/zip/07030', expectedText: 'No report for 07030' },
  ...createRequestScenes('zip-report', { path: '/zip/11226' }),
];

const RECORD_SCENES: Scene[] = [
  ...RECORD_KINDS.map((kind) => ({
    name: `records-${kind}`,
    path: getLotPath('troubled', `/${kind}`),
    expectedText: 'As of',
  })),
  { name: 'records-empty', path: getLotPath('clean', '/violations'), expectedText: 'None recorded' },
  {
    name: 'records-long-text',
    path: getLotPath('longNames', '/violations'),
    expectedText: 'Featherstonehaugh',
  },
  {
    name: 'records-sheet',
    path: getLotPath('troubled', '/violations'),
    interact: pressButtons(/Class C/),
    expectedText: 'HPD Online',
  },
  {
    name: 'records-filter',
    path: getLotPath('troubled', '/violations'),
    interact: pressButtons('Topic'),
    expectedText: /mold/i,
  },
  ...createRequestScenes('records', { path: getLotPath('troubled', '/violations') }),
];

const PAIR_PATH = getPairPath('troubled', 'clean');
const PICKER_PATH = `/compare?first=${FEATURED_LOTS.troubled.bbl}`;

/** The first visit caches the ranks, so that the second opens with its rows in order. */
function createComparisonScene(state: string, path: string): Scene {
  return {
    name: `compare-${state}`,
    ...cacheReport(path),
    interact: reopenPath(path),
    expectedText: 'Largest differences first',
    isLong: true,
  };
}

const COMPARE_SCENES: Scene[] = [
  createComparisonScene('full', PAIR_PATH),
  createComparisonScene('notices', getPairPath('publicHousing', 'vacated')),
  createComparisonScene('long-text', getPairPath('longNames', 'largest')),
  createComparisonScene('same-address', getPairPath('troubled', 'sameAddress')),
  ...createRequestScenes('compare', { path: PAIR_PATH }),
  {
    name: 'compare-partial-error',
    ...cacheReport(TROUBLED_PATH),
    condition: { failing: ['violations'] },
    path: PAIR_PATH,
    expectedText: 'Couldn’t load',
  },
  {
    name: 'compare-offline-cached',
    ...cacheReport(TROUBLED_PATH),
    condition: 'offline',
    path: PAIR_PATH,
    expectedText: 'Not available offline',
  },
  {
    name: 'compare-sheet',
    path: PAIR_PATH,
    interact: pressButtons(/^Open violations, /),
    expectedText: 'About this figure',
  },
  { name: 'compare-empty', path: '/compare', expectedText: 'side by side' },
  {
    name: 'compare-recents',
    setUp: visitLots(['clean', 'longNames']),
    path: PICKER_PATH,
    expectedText: 'Recent',
  },
  {
    name: 'compare-search',
    path: PICKER_PATH,
    interact: typeText('120 Alder Street'),
    expectedText: 'Addresses',
  },
  {
    name: 'compare-change',
    path: PAIR_PATH,
    interact: pressButtons(/^First building/),
    expectedText: 'Cancel',
  },
  { name: 'compare-same-lot', path: getPairPath('troubled', 'troubled'), expectedText: 'same tax lot' },
];

export const REPORT_SCENES = [...BUILDING_SCENES, ...ZIP_SCENES, ...RECORD_SCENES, ...COMPARE_SCENES];
