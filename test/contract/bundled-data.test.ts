import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PRECINCTS } from '../../src/domain/geo/areas';
import { SIZE_CLASSES } from '../../src/domain/size-class';
import { VIOLATION_BASELINES } from '../../src/domain/housing/violation-baselines';
import { getDataPath, readDataJson } from './data-directory';

const REPOSITORY_ROOT = path.join(__dirname, '../..');
const recorded = readDataJson('citywide/distributions.json');

function readFiles(directory) {
  return readdirSync(directory).map((name) => [name, readFileSync(path.join(directory, name), 'utf8')]);
}

describe.each([
  ['openViolations', 'open_violations_per_unit'],
  ['openClassCViolations', 'open_class_c_per_unit'],
])('%s', (metricKey, recordedKey) => {
  test.each(SIZE_CLASSES)('the cutoffs for %s homes equal the recorded ones', (sizeClass) => {
    const { lotCount, zeroShare, cutoffs } = recorded.metrics[recordedKey][sizeClass];

    expect(VIOLATION_BASELINES[metricKey].bySizeClass[sizeClass]).toEqual({ lotCount, zeroShare, cutoffs });
  });

  test('the city total equals the recorded one', () => {
    const { lotCount, unitCount, total } = recorded.metrics[recordedKey].all;

    expect(VIOLATION_BASELINES.totals.city).toMatchObject({ lotCount, unitCount, [metricKey]: total });
  });
});

test.each(SIZE_CLASSES)(
  'the share of lots with %s homes and no failed rat inspection is as recorded',
  (sizeClass) => {
    const { lotCount, zeroShare } = recorded.metrics.failed_rat_inspections_since_2023_per_unit[sizeClass];

    expect(VIOLATION_BASELINES.failedRatInspections.bySizeClass[sizeClass]).toMatchObject({
      lotCount,
      zeroShare,
    });
  },
);

test.each([
  ['11216', 2.03, 1],
  ['11226', 1.45, 16],
])('%s has %d open violations per home, rank %i of 177', (zip, expectedRate, expectedRank) => {
  const { byZip } = VIOLATION_BASELINES.totals;
  const rates = Object.values(byZip).map((totals) => totals.openViolations / totals.unitCount);
  const rate = byZip[zip].openViolations / byZip[zip].unitCount;

  expect(rate).toBeCloseTo(expectedRate, 2);
  expect([rates.filter((other) => other >= rate).length, rates.length]).toEqual([expectedRank, 177]);
});

test("each precinct's center is inside its boundary", () => {
  const boundaries = readDataJson('boundaries/y76i-bdw7.json');
  const enclosingPrecincts = PRECINCTS.map(({ center }) =>
    Number(boundaries.find((row) => booleanPointInPolygon([center.lon, center.lat], row.the_geom))?.precinct),
  );

  expect(enclosingPrecincts).toEqual(PRECINCTS.map(({ precinct }) => precinct));
});

test('the committed assets equal a fresh build', () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'bundled-data-'));
  try {
    const args = [
      '--import',
      'tsx',
      'scripts/data-build.ts',
      '--from',
      getDataPath(),
      '--output',
      outputDirectory,
    ];
    execFileSync(process.execPath, args, { cwd: REPOSITORY_ROOT });

    expect(readFiles(outputDirectory)).toEqual(readFiles(path.join(REPOSITORY_ROOT, 'assets/data')));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
});
