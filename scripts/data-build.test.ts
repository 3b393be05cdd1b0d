import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startFakeCityServer } from '../dev/portal/server';
import { VIOLATION_BASELINES } from '../src/domain/housing/violation-baselines';
import { createFakeCity } from '../test/fakes/fake-city';
import { runScript } from '../test/support/run-script';

const LOTS = [
  { bbl: 3000010001, zipcode: 11211, policeprct: 90, unitsres: 2 },
  { bbl: 3000010002, zipcode: 11249, policeprct: 94, unitsres: 3 },
  { bbl: 1000010002, zipcode: 10002, policeprct: 7, unitsres: 12 },
  { bbl: 2000050001, zipcode: 10467, policeprct: 52, unitsres: 30 },
  { bbl: 5000070001, unitsres: 100 },
  { bbl: 4000090001, zipcode: 11372, policeprct: 115, unitsres: 0 },
];

const VIOLATIONS = [
  { boroid: 3, block: 1, lot: 1, class: 'A', violationstatus: 'Open' },
  { boroid: 3, block: 1, lot: 2, class: 'B', violationstatus: 'Open' },
  { boroid: 3, block: 1, lot: 2, class: 'C', violationstatus: 'Open' },
  { boroid: 3, block: 1, lot: 2, class: 'C', violationstatus: 'Open' },
  { boroid: 3, block: 1, lot: 2, class: 'C', violationstatus: 'Close' },
  { boroid: 3, block: 1, lot: 2, class: 'I', violationstatus: 'Open' },
  { boroid: 5, block: 7, lot: 1, class: 'B', violationstatus: 'Open' },
  { boroid: 4, block: 9, lot: 1, class: 'C', violationstatus: 'Open' },
].map((row, index) => ({ violationid: index + 1, ...row }));

let city;
let server;
let outputDirectory;

async function startCity({ lots, violations }) {
  city = await createFakeCity({ now: Date.parse('2027-01-05T12:00:00-05:00'), scale: 'empty' });
  server = await startFakeCityServer(city, { port: 0 });
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'data-build-'));
  await city.insertRows('pluto', lots);
  await city.insertRows('violations', violations);
}

async function stopCity() {
  await server.close();
  await city.close();
  rmSync(outputDirectory, { recursive: true });
}

function runDataBuild(...args) {
  return runScript('data-build', ['--output', outputDirectory, ...args], server.url);
}

describe('from the portal', () => {
  let baselines;

  beforeAll(async () => {
    await startCity({ lots: LOTS, violations: VIOLATIONS });
    expect(await runDataBuild()).toMatchObject({ exitCode: 0 });
    baselines = JSON.parse(readFileSync(path.join(outputDirectory, 'baselines.json'), 'utf8'));
  });
  afterAll(stopCity);

  test('the city total counts open class A, B and C violations on residential lots', () => {
    expect(baselines.totals.city).toEqual({
      lotCount: 5,
      unitCount: 147,
      openViolations: 5,
      openClassCViolations: 2,
    });
  });

  test('a ZIP area sums its member ZIPs', () => {
    expect(baselines.totals.byZip['11211']).toEqual({
      lotCount: 2,
      unitCount: 5,
      openViolations: 4,
      openClassCViolations: 2,
    });
  });

  test('a lot without a ZIP or precinct belongs to no area', () => {
    expect(Object.keys(baselines.totals.byZip)).toEqual(['10002', '10467', '11211']);
    expect(Object.keys(baselines.totals.byPrecinct)).toEqual(['7', '52', '90', '94']);
  });

  test('size class cutoffs are per home', () => {
    expect(baselines.openClassCViolations.bySizeClass['3-5'].cutoffs).toEqual(Array(100).fill(2 / 3));
  });

  test('the cutoffs of all buildings are raw counts', () => {
    const expectedCutoffs = [0, 0, 1, 1, 3].flatMap((count) => Array(20).fill(count));

    expect(baselines.openViolations.allBuildings).toEqual({
      lotCount: 5,
      zeroShare: 0.4,
      cutoffs: expectedCutoffs,
    });
  });

  test("the date is the dataset's publication date", () => {
    expect(baselines.asOf).toBe('2027-01-05');
  });

  test('the rat inspection baselines are kept', () => {
    expect(baselines.failedRatInspections).toEqual(VIOLATION_BASELINES.failedRatInspections);
  });
});

describe('a failed build writes nothing', () => {
  afterEach(stopCity);

  async function expectFailure(message, ...args) {
    expect(await runDataBuild(...args)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(message),
    });
    expect(existsSync(path.join(outputDirectory, 'baselines.json'))).toBe(false);
  }

  test('when one query is rejected', async () => {
    await startCity({ lots: LOTS, violations: VIOLATIONS });
    city.injectFault({ target: 'violations', fault: { status: 400 }, count: 1 });

    await expectFailure(/400/);
  });

  test('when a row is unreadable', async () => {
    await startCity({ lots: [...LOTS, { bbl: 0, unitsres: 4 }], violations: VIOLATIONS });

    await expectFailure(/1 unreadable/);
  });

  test('when no violation matches a lot', async () => {
    await startCity({ lots: LOTS, violations: VIOLATIONS.slice(-1) });

    await expectFailure(/None of the 5 residential lots/);
  });

  test('when the --from directory lacks a table', async () => {
    await startCity({ lots: LOTS, violations: VIOLATIONS });

    await expectFailure(/ENOENT.*\.csv/, '--from', outputDirectory);
  });
});
