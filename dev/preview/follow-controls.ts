import { splitBbl } from '../../src/domain/bbl';
import { toFloatingTimestamp } from '../../src/domain/calendar';
import type { FollowedSource, SavedPlace } from '../../src/domain/follow/saved-place';
import type { Place } from '../../src/domain/place';
import type { FollowServices } from '../../src/services/follow-services';
import { listSavedPlaces } from '../../src/use-cases/follow/saved-places';
import { BACKGROUND_CHECK, runUpdateCheck, type CheckOutcome } from '../../src/use-cases/follow/update-check';
import { FAKE_CITY_URL } from './preview-settings';

export interface FollowControls {
  listSavedPlaces(): Promise<SavedPlace[]>;
  /** Publishes one record, dated now, at the saved place `placeId`. It needs the sample city. */
  addRecord(placeId: string, source: FollowedSource): Promise<void>;
  /** Runs the background check as the system would once the interval has elapsed. */
  runBackgroundCheck(): Promise<CheckOutcome>;
}

function createRow(place: Place, source: FollowedSource, recordId: number, timestamp: string) {
  const bbl = place.kind === 'building' ? place.bbl : null;
  if (source === 'serviceRequests') {
    return {
      unique_key: String(recordId),
      created_date: timestamp,
      agency: 'HPD',
      complaint_type: 'HEAT/HOT WATER',
      descriptor: 'ENTIRE BUILDING',
      status: 'Open',
      incident_zip: place.zip,
      bbl,
    };
  }
  const parts = bbl && splitBbl(bbl);
  return {
    violationid: recordId,
    inspectiondate: timestamp,
    approveddate: timestamp,
    class: 'C',
    ordernumber: '670',
    novdescription: '§ 27-2031 HMC: MAKE EVERY HOT TAP RUN HOT',
    apartment: '2B',
    violationstatus: 'Open',
    zip: place.zip,
    bbl,
    boroid: parts?.boroughCode,
    block: parts?.block,
    lot: parts?.lot,
  };
}

export function createFollowControls(services: FollowServices): FollowControls {
  // The sample city outlives a reload of the page, so the ids start from the time.
  let nextRecordId = Date.now();

  return {
    listSavedPlaces: () => listSavedPlaces(services.database),
    async addRecord(placeId, source) {
      const savedPlace = (await listSavedPlaces(services.database)).find(
        (entry) => entry.placeId === placeId,
      );
      if (savedPlace === undefined) throw new RangeError(`placeId ${placeId} is not saved`);
      const row = createRow(
        savedPlace.place,
        source,
        nextRecordId++,
        toFloatingTimestamp(services.clock.getTime()),
      );
      const response = await fetch(`${FAKE_CITY_URL}/control/rows`, {
        method: 'POST',
        body: JSON.stringify({ tableName: source, rows: [row] }),
      });
      if (!response.ok) throw new Error(`POST /control/rows returned status ${response.status}`);
    },
    runBackgroundCheck: () => runUpdateCheck(services, { ...BACKGROUND_CHECK, isForced: true }),
  };
}
