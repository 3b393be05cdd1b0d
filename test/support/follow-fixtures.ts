import { bblSchema } from '../../src/domain/bbl';
import type { BuildingPlace, Place } from '../../src/domain/place';
import type { FollowServices } from '../../src/services/follow-services';
import { listNewItems, listSavedPlaces, starPlace } from '../../src/use-cases/follow/saved-places';
import { MANUAL_CHECK, runUpdateCheck } from '../../src/use-cases/follow/update-check';
import { createFakeFollowDevice } from '../fakes/fake-follow-device';
import { TEST_BBL } from './lot-rows';
import { createTestEnvironment, type TestOptions } from './test-environment';

type Overrides = Record<string, string | number | null>;

export function createBuilding(bbl = TEST_BBL, label = '120 Alder Street'): BuildingPlace {
  return { kind: 'building', bbl: bblSchema.parse(bbl), bin: null, label, zip: '11226', coordinates: null };
}

/** Creates buildings on consecutive lots of one block. */
export function createBuildings(buildingCount: number): BuildingPlace[] {
  return Array.from({ length: buildingCount }, (_, index) =>
    createBuilding(String(3_050_020_001 + index), `${index + 1} Pipit Lane`),
  );
}

/** Creates a heat request at `TEST_BBL`, on the morning of `TEST_TIME`. */
export function createRequestRow(id: number, overrides: Overrides = {}) {
  return {
    unique_key: String(id),
    created_date: '2027-01-11T08:00:00.000',
    complaint_type: 'HEAT/HOT WATER',
    descriptor: 'ENTIRE BUILDING',
    status: 'Open',
    incident_zip: '11226',
    incident_address: '120 ALDER STREET',
    bbl: TEST_BBL,
    ...overrides,
  };
}

/** Creates a class C violation at `TEST_BBL`, approved the day before `TEST_TIME`. */
export function createViolationRow(id: number, overrides: Overrides = {}) {
  return {
    violationid: id,
    inspectiondate: '2027-01-08T00:00:00.000',
    approveddate: '2027-01-10T00:00:00.000',
    class: 'C',
    ordernumber: '670',
    apartment: '2B',
    violationstatus: 'Open',
    zip: '11226',
    bbl: TEST_BBL,
    ...overrides,
  };
}

/** Stars the places and runs their first check. */
export async function followPlaces(services: FollowServices, places: Place[]): Promise<void> {
  for (const place of places) await starPlace(services, place);
  await runUpdateCheck(services, MANUAL_CHECK);
}

/** Lists the record ids of a saved place's new items, sorted. */
export async function listNewRecordIds({ database }: FollowServices, placeId = TEST_BBL): Promise<string[]> {
  const savedPlace = (await listSavedPlaces(database)).find((entry) => entry.placeId === placeId);
  if (savedPlace === undefined) throw new RangeError(`placeId ${placeId} is not saved`);
  return (await listNewItems(database, savedPlace.id)).map((item) => item.recordId).sort();
}

/** Creates a test environment whose services can run an update check, with the permission granted. */
export async function createFollowEnvironment(options?: TestOptions) {
  const environment = await createTestEnvironment(options);
  const { services, system } = createFakeFollowDevice();
  system.setState({ permission: 'granted' });
  return { ...environment, services: { ...environment.services, ...services }, system };
}

/** Follows the default building, then publishes request 1 there. No check has read the request yet. */
export async function publishRequestAtFollowedBuilding() {
  const environment = await createFollowEnvironment();
  await followPlaces(environment.services, [createBuilding()]);
  await environment.city.insertRows('serviceRequests', [createRequestRow(1)]);
  return environment;
}
