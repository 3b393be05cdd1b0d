import { fetchBoundaries } from '../../src/api/datasets/boundaries';
import * as complaints from '../../src/api/datasets/complaints';
import * as crashes from '../../src/api/datasets/crashes';
import { fetchNearbyPermitSites, fetchPermitPoints } from '../../src/api/datasets/permits';
import { fetchResidentialLotsInBox } from '../../src/api/datasets/pluto';
import * as restaurants from '../../src/api/datasets/restaurant-inspections';
import { fetchIsInSandyArea } from '../../src/api/datasets/sandy-inundation';
import { fetchSchoolLocations } from '../../src/api/datasets/school-locations';
import { fetchLatestSchoolYear, fetchSchoolResults } from '../../src/api/datasets/school-results';
import { fetchSchoolZone, fetchZoneAt } from '../../src/api/datasets/school-zones';
import { fetchRequestCountsByArea } from '../../src/api/datasets/service-requests';
import { fetchStations } from '../../src/api/datasets/subway-stations';
import { getYear } from '../../src/domain/calendar';
import { computeBoundingBox, NEARBY_RADIUS_METERS } from '../../src/domain/coordinates';
import { splitCrimePeriod } from '../../src/domain/surroundings/crime';
import { getPastYear } from '../../src/domain/housing/periods';
import { createYearEndingOn } from '../../src/domain/reporting-period';
import type { CheckTarget } from './check-target';
import type { QueryRunner } from './query-runner';

const FALLBACK_RESTAURANT_ID = '1';
const FALLBACK_DBN = '15K321';

export async function checkSurroundingsQueries(
  { runQuery }: QueryRunner,
  { coordinates, today }: CheckTarget,
) {
  const box = computeBoundingBox(coordinates, NEARBY_RADIUS_METERS);

  await runQuery(fetchIsInSandyArea, coordinates);
  await runQuery(fetchNearbyPermitSites, coordinates, today);
  await runQuery(crashes.fetchNearbyCrashCounts, coordinates, getPastYear(today));
  await runQuery(fetchResidentialLotsInBox, box);

  const nearbyRestaurants = await runQuery(restaurants.fetchRestaurantsInBox, box);
  await runQuery(restaurants.fetchRestaurantDetails, nearbyRestaurants?.[0]?.id ?? FALLBACK_RESTAURANT_ID);
  await runQuery(restaurants.fetchRestaurantsByName, { words: ['PIZZA'], typedText: 'pizza' });

  for (const level of ['elementary', 'middle', 'high'] as const) {
    const zone = await runQuery(fetchZoneAt, level, coordinates);
    const dbn = zone?.status === 'found' ? zone.dbns[0] : undefined;
    await runQuery(fetchSchoolZone, level, dbn ?? FALLBACK_DBN);
  }
}

async function checkComplaintQueries({ runBulkQuery }: QueryRunner, { today }: CheckTarget) {
  const latestDate = (await runBulkQuery(complaints.fetchLatestComplaintDate, today)) ?? today;
  const ranges = splitCrimePeriod(latestDate);
  for (const table of ['current', 'historic'] as const) {
    // A period that ends on December 31 has no historic part, but the next release needs that table again.
    const range = ranges[table] ?? ranges.current;
    await runBulkQuery(complaints.fetchComplaintGroups, table, range);
    await runBulkQuery(complaints.fetchMajorFelonyCells, table, range);
  }
}

export async function checkCitywideQueries(runner: QueryRunner, target: CheckTarget) {
  const { runBulkQuery } = runner;
  const { today } = target;

  await checkComplaintQueries(runner, target);
  const latestCrashDate = (await runBulkQuery(crashes.fetchLatestCrashDate, today)) ?? today;
  await runBulkQuery(crashes.fetchCrashPoints, createYearEndingOn(latestCrashDate));
  await runBulkQuery(restaurants.fetchRestaurantPoints);
  await runBulkQuery(fetchPermitPoints, 'sheds', today);
  await runBulkQuery(fetchPermitPoints, 'construction', today);
  await runBulkQuery(fetchStations);
  await runBulkQuery(fetchSchoolLocations);
  await runBulkQuery(fetchSchoolResults, (await runBulkQuery(fetchLatestSchoolYear)) ?? getYear(today));

  for (const geography of ['zip', 'precinct'] as const) {
    await runBulkQuery(fetchBoundaries, geography);
    await runBulkQuery(fetchRequestCountsByArea, geography, getPastYear(today));
  }
}
