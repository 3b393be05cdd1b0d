import { createClients } from '../../src/api/create-clients';
import { fetchIsInSandyArea } from '../../src/api/datasets/sandy-inundation';
import { fetchRestaurantDetails, fetchRestaurantPoints } from '../../src/api/datasets/restaurant-inspections';
import { fetchSchoolZone, fetchZoneAt } from '../../src/api/datasets/school-zones';
import { getCountColumn } from '../../src/domain/geo/city-points';
import { findFindingTitle } from '../../src/domain/restaurants/restaurant-findings';
import { combineScores, ZONE_LEVELS } from '../../src/domain/schools/school';
import { findNearestComplexes } from '../../src/domain/surroundings/subway';
import { SCHOOL_DIRECTORY_RESOURCE } from '../../src/use-cases/citywide/school-directory';
import { STATIONS_RESOURCE } from '../../src/use-cases/citywide/stations';
import { createTestEnvironment, shareSampleCity } from '../support/test-environment';
import { getDataPath, readDataJson } from './data-directory';

const ANY_POINT = { lat: 40.7, lon: -73.9 };

describe('recorded flood responses', () => {
  const recordings = readDataJson('recorded', 'flood.json');

  function replayRecordings(urlPart, readResponse) {
    const matches = recordings.filter(({ url }) => url.includes(urlPart));
    return Promise.all(
      matches.map(({ body }) => readResponse(createClients({ fetch: async () => Response.json(body) }))),
    );
  }

  test('reads each category of the extreme rainfall layer', async () => {
    const results = await replayRecordings('Extreme_Flood', ({ rainfallFlood }) =>
      rainfallFlood.fetchFlooding('extreme', ANY_POINT),
    );

    expect(results.map(({ depth, isInFutureHighTide }) => [depth, isInFutureHighTide])).toEqual([
      ['shallow', false],
      ['deep', false],
      ['none', true],
      ['none', false],
      ['none', false],
      ['none', true],
    ]);
  });

  test('reads the empty responses of the moderate rainfall layer', async () => {
    const results = await replayRecordings('Current_Sea_Levels', ({ rainfallFlood }) =>
      rainfallFlood.fetchFlooding('moderate', ANY_POINT),
    );

    expect(results.map(({ depth }) => depth)).toEqual(['none', 'none', 'none']);
  });

  test('reads a Sandy row whose id is "0.0" as inside', async () => {
    expect(
      await replayRecordings('5xsi-dfpx', ({ portal }) => fetchIsInSandyArea(portal, ANY_POINT)),
    ).toEqual([false, false, true]);
  });
});

describe('real rows', () => {
  const getCity = shareSampleCity({ scale: 'empty', dataDirectories: [getDataPath('rows')] });
  const createEnvironment = () => createTestEnvironment({ city: getCity() });

  test.each([
    [-73.998943, 40.7206287, [['02M130'], ['02M131'], []]],
    [-73.979, 40.6725, [['15K321'], [], []]],
    [-73.982, 40.724, [[], [], []]],
    [-74.0255, 40.6297, [['20K030'], ['20K030'], ['20K490']]],
  ])('the zones at %d, %d are %j', async (lon, lat, expectedDbns) => {
    const { portal } = (await createEnvironment()).services;

    const zones = await Promise.all(ZONE_LEVELS.map((level) => fetchZoneAt(portal, level, { lat, lon })));

    expect(zones.map((zone) => zone.dbns)).toEqual(expectedDbns);
  });

  test('finds the zone of a school that shares it', async () => {
    const { portal } = (await createEnvironment()).services;

    const { zone } = await fetchSchoolZone(portal, 'elementary', '21K097');

    expect(zone.remarks.join(' ')).toContain('share a zone');
  });

  test('reads every school row', async () => {
    const { store } = await createEnvironment();

    expect(await store.load(SCHOOL_DIRECTORY_RESOURCE)).toMatchObject({
      unreadableRowCount: 0,
      data: { schoolYear: '2024–25' },
    });
  });

  test('the student-weighted means are 59.1% in reading, 59.6% in math and 89.7% for graduation', async () => {
    const { store } = await createEnvironment();
    const results = (await store.load(SCHOOL_DIRECTORY_RESOURCE)).data.schools.flatMap(
      (school) => school.results,
    );

    const scoreLists = [
      results.map((result) => result.reading),
      results.map((result) => result.math),
      results.map((result) => (result.level === 'high' ? result.overall : null)),
    ];

    expect(scoreLists.map((scores) => combineScores(scores).share.toFixed(3))).toEqual([
      '0.591',
      '0.596',
      '0.897',
    ]);
  });

  test('Union Square is one complex, accessible on some routes', async () => {
    const { store } = await createEnvironment();
    const { data: stations } = await store.load(STATIONS_RESOURCE);

    const complexes = findNearestComplexes(stations, { lat: 40.7353, lon: -73.9903 }, 3);

    expect(complexes.filter(({ name }) => name.includes('Union Sq'))).toMatchObject([
      { accessibility: 'partial' },
    ]);
    expect(complexes[0].routes).toEqual(expect.arrayContaining(['4', '5', '6']));
    expect(complexes[0].accessibilityText).toMatch(/^Partly accessible: ([LNQRW](, | and |$)){5}$/);
  });

  test('the citywide query gives each restaurant the grade that its own screen shows', async () => {
    const { portal } = (await createEnvironment()).services;
    const ids = new Set(readDataJson('rows', '43nn-pn8j.json').map((row) => row.camis));
    const restaurants = await Promise.all([...ids].map((id) => fetchRestaurantDetails(portal, id)));
    const countRestaurants = (grade) => restaurants.filter((restaurant) => restaurant.grade === grade).length;

    const points = await fetchRestaurantPoints(portal);

    const countPoints = (countName) =>
      getCountColumn(points, countName).filter((count) => count === 1).length;
    expect(['gradeACount', 'gradeBCount', 'gradeCCount', 'pendingCount'].map(countPoints)).toEqual(
      ['A', 'B', 'C', 'pending'].map(countRestaurants),
    );
  });
});

test('at least 95% of real restaurant findings get a plain-language title', () => {
  const texts = readDataJson('rows', '43nn-pn8j.json').flatMap((row) => row.violation_description ?? []);

  expect(
    texts.filter((text) => findFindingTitle(text) !== null).length / texts.length,
  ).toBeGreaterThanOrEqual(0.95);
});
