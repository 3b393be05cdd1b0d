import { findRow, getMetric, getSection } from '../../../../test/support/load-report';
import { createLotRow } from '../../../../test/support/lot-rows';
import { createInspectionRow, loadSections, offsetPosition } from '../../../../test/support/surroundings';
import { createTestEnvironment } from '../../../../test/support/test-environment';
import { NEARBY_SECTION } from './nearby-section';

function createStation(complexId, northMeters, overrides = {}) {
  const { latitude, longitude } = offsetPosition(northMeters);
  return {
    gtfs_stop_id: `${complexId}-${northMeters}`,
    complex_id: String(complexId),
    stop_name: `Station ${complexId}`,
    daytime_routes: 'B Q',
    gtfs_latitude: latitude,
    gtfs_longitude: longitude,
    ada: '0',
    ada_notes: 'NaN',
    ...overrides,
  };
}

const DISTANT_STATIONS = Array.from({ length: 400 }, (_, index) => createStation(100 + index, 9000 + index));

function createPermit(overrides = {}) {
  return {
    bin: '3000001',
    work_type: 'Sidewalk Shed',
    permit_status: 'Permit Issued',
    expired_date: '2027-06-01T00:00:00.000',
    ...offsetPosition(100),
    ...overrides,
  };
}

function createRestaurants(grades) {
  return grades.map((grade, index) => createInspectionRow({ camis: String(index + 1), grade }));
}

/** 100 lots of the same size class, every 10 m from 1 km to 1,990 m south. With the test lot, the sample has 101. */
const SIMILAR_LOTS = Array.from({ length: 100 }, (_, index) =>
  createLotRow({ bbl: String(3060010001 + index), ...offsetPosition(-1000 - index * 10) }),
);

async function loadNearby(rowsByTable, failingTarget) {
  const { city, store } = await createTestEnvironment();
  await city.insertRows('pluto', [createLotRow()]);
  for (const [table, rows] of Object.entries(rowsByTable)) await city.insertRows(table, rows);
  if (failingTarget) city.injectFault({ target: failingTarget, fault: { status: 500 } });
  return loadSections(store, [NEARBY_SECTION]);
}

describe('subway', () => {
  test('lists the three nearest complexes, each once', async () => {
    const nearStations = [
      createStation(1, 100),
      createStation(1, 120),
      createStation(2, 500),
      createStation(3, 300),
    ];
    const report = await loadNearby({ subwayStations: [...DISTANT_STATIONS, ...nearStations] });

    expect(getSection(report, 'nearby').rows.filter((row) => row.kind === 'station')).toMatchObject([
      { name: 'Station 1', distanceText: '330 ft' },
      { name: 'Station 3', distanceText: '0.2 mi' },
      { name: 'Station 2', distanceText: '0.3 mi' },
    ]);
  });

  test.each([
    [[{ ada: '1' }], 'Accessible'],
    [[{ ada: '0' }], 'Not accessible'],
    [[{ ada: '2', ada_notes: 'Uptown only' }], 'Partly accessible: Uptown only'],
    [[{ ada: '2' }], 'Partly accessible: some platforms'],
    [[{ ada: '1' }, { ada: '0', daytime_routes: '4 5' }], 'Partly accessible: B and Q'],
  ])('a complex of stations %j reads "%s"', async (members, accessibilityText) => {
    const stations = members.map((overrides, index) => createStation(1, 100 + index, overrides));
    const report = await loadNearby({ subwayStations: [...DISTANT_STATIONS, ...stations] });

    expect(findRow(report, 'station:1').accessibilityText).toBe(accessibilityText);
  });

  test.each([
    [100, 'Closer than 99% of NYC buildings with 6–19 homes'],
    [-1500, 'Farther than 99% of NYC buildings with 6–19 homes'],
  ])('with a station at %d m north, the rank reads "%s"', async (northMeters, sentence) => {
    const subwayStations = [...DISTANT_STATIONS, createStation(1, northMeters)];
    const report = await loadNearby({ pluto: SIMILAR_LOTS, subwayStations });

    expect(getMetric(report, 'subwayDistance').rank.sentence).toBe(sentence);
  });

  test('a truncated station table is a failure', async () => {
    const report = await loadNearby({ subwayStations: [createStation(1, 100)] });

    expect(findRow(report, 'subwayDistance').kind).toBe('unavailable');
  });
});

describe('restaurants', () => {
  test('counts each restaurant once, by its newest grade', async () => {
    const restaurantInspections = [
      createInspectionRow({ grade: 'A', inspection_date: '2025-01-01T00:00:00.000' }),
      createInspectionRow({ grade: 'B', inspection_date: '2026-01-01T00:00:00.000' }),
      createInspectionRow({ grade: null, inspection_date: '2026-12-01T00:00:00.000' }),
    ];

    expect(findRow(await loadNearby({ restaurantInspections }), 'restaurantAShare').visual).toEqual({
      kind: 'grades',
      gradeACount: 0,
      gradeBCount: 1,
      gradeCCount: 0,
      pendingCount: 0,
    });
  });

  test('the share includes pending grades and leaves out ungraded restaurants', async () => {
    const report = await loadNearby({
      restaurantInspections: createRestaurants(['A', 'A', 'C', 'Z', 'P', 'N', null]),
    });

    expect(getMetric(report, 'restaurantAShare')).toMatchObject({ value: 40, valueText: '2 of 5' });
  });

  test('links to the list of every restaurant, graded or not', async () => {
    const report = await loadNearby({ restaurantInspections: createRestaurants(['A', 'N']) });

    expect(findRow(report, 'restaurantList')).toMatchObject({
      label: 'See all 2 restaurants',
      href: '/building/3050010010/restaurants',
    });
  });

  test('leaves out a restaurant in the corner of the bounding box', async () => {
    const report = await loadNearby({
      restaurantInspections: [createInspectionRow(offsetPosition(200, 200))],
    });

    expect(findRow(report, 'restaurantAShare').valueText).toBe('None recorded');
  });

  test('withholds the rank of nine graded restaurants', async () => {
    const report = await loadNearby({ restaurantInspections: createRestaurants(Array(9).fill('A')) });

    expect(getMetric(report, 'restaurantAShare').rank.reason).toBe(
      'Not ranked: fewer than 10 graded restaurants',
    );
  });
});

describe('permits', () => {
  test('counts a building once for all its permits of a kind', async () => {
    const permits = [
      createPermit(),
      createPermit({ expired_date: '2027-09-01T00:00:00.000', ...offsetPosition(110) }),
      createPermit({ work_type: 'Foundation' }),
      createPermit({ work_type: 'Structural' }),
      createPermit({ work_type: 'Structural', bin: '3000002' }),
    ];
    const report = await loadNearby({ permits });

    expect(['sheds', 'construction'].map((key) => getMetric(report, key).value)).toEqual([1, 2]);
  });

  test('tells buildings with a placeholder BIN apart by position', async () => {
    const permits = [100, 150].map((northMeters) =>
      createPermit({ bin: '3000000', ...offsetPosition(northMeters) }),
    );

    expect(getMetric(await loadNearby({ permits }), 'sheds').value).toBe(2);
  });

  test.each([
    [{ expired_date: '2027-01-11T00:00:00.000' }, 1],
    [{ expired_date: '2027-01-10T05:00:00.000' }, 0],
    [{ permit_status: 'Signed-off' }, 0],
    [offsetPosition(200, 200), 0],
  ])('a permit with %j counts as %d', async (overrides, expectedCount) => {
    expect(getMetric(await loadNearby({ permits: [createPermit(overrides)] }), 'sheds').value).toBe(
      expectedCount,
    );
  });

  test('edge case 20: impossible positions in the citywide points do not fail the rank', async () => {
    const positions = [
      { longitude: -201.2371 },
      { latitude: 0, longitude: 0 },
      { latitude: null, longitude: null },
    ];
    const permits = positions.map((position, index) =>
      createPermit({ bin: `300000${index + 1}`, ...position }),
    );
    const report = await loadNearby({ pluto: SIMILAR_LOTS, permits });

    expect(getMetric(report, 'sheds').rank.sentence).toBe(
      'None, like over 99% of NYC buildings with 6–19 homes',
    );
  });

  test('a failed request is unavailable, not zero', async () => {
    expect(findRow(await loadNearby({}, 'permits'), 'permits').kind).toBe('unavailable');
  });

  test('a failed baseline leaves the raw figure', async () => {
    const isCitywideQuery = (url) => url.includes('rbx6-tga4') && !url.includes('BETWEEN');
    const report = await loadNearby({ permits: [createPermit()] }, isCitywideQuery);

    expect(getMetric(report, 'sheds')).toMatchObject({ value: 1, rank: { status: 'failed' } });
  });
});
