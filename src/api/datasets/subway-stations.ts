import { z } from 'zod';

import { toCityCoordinates } from '../../domain/coordinates';
import type { Station } from '../../domain/surroundings/subway';
import type { Dataset, PortalClient } from '../portal-client';
import { RequestError } from '../request-error';
import { optionalNumberColumn, optionalTextColumn } from './column-schemas';

const DATASET: Dataset = { id: '39hk-dx4f', source: 'subwayStations', portal: 'statePortal' };

/** The table has 496 rows and has been published truncated, which would name the wrong nearest station. */
const MIN_STATION_COUNT = 400;

const ACCESSIBILITY_BY_CODE = { 0: 'none', 1: 'full', 2: 'partial' } as const;

const stationColumns = z.object({
  complex_id: z.string(),
  stop_name: z.string(),
  daytime_routes: optionalTextColumn,
  gtfs_latitude: optionalNumberColumn,
  gtfs_longitude: optionalNumberColumn,
  ada: z.enum(['0', '1', '2']),
  ada_notes: optionalTextColumn,
});

const stationSchema = stationColumns.transform((row): Station => ({
  complexId: row.complex_id,
  name: row.stop_name,
  routes: row.daytime_routes?.split(' ') ?? [],
  coordinates: toCityCoordinates(row.gtfs_latitude, row.gtfs_longitude),
  accessibility: ACCESSIBILITY_BY_CODE[row.ada],
  accessibilityNote: row.ada_notes === 'NaN' ? null : row.ada_notes,
}));

/** Fetches every subway and Staten Island Railway station that has a position. */
export async function fetchStations(portal: PortalClient): Promise<Station[]> {
  const query = { select: Object.keys(stationColumns.shape), order: ['gtfs_stop_id'] };
  const rows = await portal.fetchAllRows(DATASET, query, stationSchema);
  const stations = rows.filter((station) => station.coordinates !== null);
  if (stations.length < MIN_STATION_COUNT) {
    throw new RequestError(
      'malformed',
      `Expected at least ${MIN_STATION_COUNT} stations, received ${stations.length}`,
    );
  }
  return stations;
}
