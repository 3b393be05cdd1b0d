import { z } from 'zod';

import type { Coordinates } from '../../domain/coordinates';
import { parseDbn, type ZoneLevel } from '../../domain/school';
import type { Dataset, PortalClient } from '../portal-client';
import { RequestError } from '../request-error';
import { matchPolygonAt } from '../soql';
import { optionalTextColumn } from './column-schemas';

/** The school year of `DATASETS`. Each edition has new ids, and the city withdraws the previous one. */
export const SCHOOL_ZONE_EDITION = '2024–25';

const DATASETS: Record<ZoneLevel, Dataset> = {
  elementary: { id: 'cmjf-yawu', source: 'elementaryZones', portal: 'cityPortal' },
  middle: { id: 't26j-jbq7', source: 'middleZones', portal: 'cityPortal' },
  high: { id: 'ruu9-egea', source: 'highZones', portal: 'cityPortal' },
};

const MAX_OVERLAPPING_ZONE_COUNT = 20;

/** `dbns` is empty where students choose their school, and in parks. */
export type ZoneLookup = { status: 'found'; dbns: string[]; remarks: string[] } | { status: 'withdrawn' };

const zoneColumns = z.object({
  // Up to five schools share a zone, with or without a space after the comma.
  dbn: optionalTextColumn.transform((text) => text?.split(',').flatMap((part) => parseDbn(part) ?? []) ?? []),
  remarks: optionalTextColumn,
});

function listRemarks(rows: readonly { remarks: string | null }[]): string[] {
  return [...new Set(rows.flatMap((row) => row.remarks ?? []))];
}

function recoverFromWithdrawal(error: unknown): { status: 'withdrawn' } {
  if (error instanceof RequestError && error.status === 404) return { status: 'withdrawn' };
  throw error;
}

/** Fetches the schools of `level` that are zoned for `point`. */
export function fetchZoneAt(portal: PortalClient, level: ZoneLevel, point: Coordinates): Promise<ZoneLookup> {
  const query = {
    select: ['dbn', 'remarks'],
    where: matchPolygonAt(point),
    order: ['dbn'],
    limit: MAX_OVERLAPPING_ZONE_COUNT,
  };
  return portal.fetchRows(DATASETS[level], query, zoneColumns).then(
    (rows) => ({
      status: 'found',
      dbns: [...new Set(rows.flatMap((row) => row.dbn))],
      remarks: listRemarks(rows),
    }),
    recoverFromWithdrawal,
  );
}
