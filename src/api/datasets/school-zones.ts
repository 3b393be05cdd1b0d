import { z } from 'zod';

import type { Coordinates } from '../../domain/coordinates';
import { parseDbn, type ZoneLevel } from '../../domain/schools/school';
import type { SchoolZone } from '../../domain/schools/school-zone';
import type { Dataset, PortalClient } from '../portal-client';
import { RequestError } from '../request-error';
import { matchPolygonAt, soql } from '../soql';
import { optionalTextColumn } from './column-schemas';
import { readGeometry, shapeColumn } from './geometry-column';

// Each edition has new ids, and the city withdraws the previous one. Change `SCHOOL_ZONE_EDITION` with them.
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

/** About 3 m. Zones end at street centerlines, so no lot's center changes sides. */
const SIMPLIFY_TOLERANCE_DEGREES = 0.00003;

const zoneShapeSchema = zoneColumns.extend({ shape: shapeColumn });

/** Fetches the zone of the school `dbn` at `level`. `zone` is null when it has none. */
export function fetchSchoolZone(
  portal: PortalClient,
  level: ZoneLevel,
  dbn: string,
): Promise<{ status: 'found'; zone: SchoolZone | null } | { status: 'withdrawn' }> {
  const query = {
    select: [
      'dbn',
      'remarks',
      soql`simplify_preserve_topology(the_geom, ${SIMPLIFY_TOLERANCE_DEGREES}) AS shape`,
    ],
    where: soql`dbn LIKE ${`%${dbn}%`}`,
    order: [':id'],
  };
  return portal.fetchAllRows(DATASETS[level], query, zoneShapeSchema).then((rows) => {
    const coordinates = rows.flatMap(({ shape }) => readGeometry(dbn, shape).coordinates);
    const zone: SchoolZone = {
      level,
      geometry: { type: 'MultiPolygon', coordinates },
      remarks: listRemarks(rows),
    };
    return { status: 'found', zone: coordinates.length === 0 ? null : zone };
  }, recoverFromWithdrawal);
}
