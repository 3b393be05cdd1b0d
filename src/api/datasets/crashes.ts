import { z } from 'zod';

import type { CalendarDate } from '../../domain/calendar';
import { appendCityPoint, createCityPoints, type CityPoints } from '../../domain/geo/city-points';
import { NEARBY_RADIUS_METERS, type Coordinates } from '../../domain/coordinates';
import type { DateRange } from '../../domain/reporting-period';
import type { Dataset, PortalClient } from '../portal-client';
import { RequestError } from '../request-error';
import { matchAll, soql } from '../soql';
import { numberColumn, optionalNumberColumn } from './column-schemas';
import { fetchLatestDate, matchDateRange } from './date-range-queries';
import { optionalCountText, pointColumns, POSITION_ALIASES, readPoint } from './point-columns';

const DATASET: Dataset = { id: 'h9gi-nx95', source: 'crashes', portal: 'cityPortal' };
const CRASH_DATE = soql`crash_date`;

const CRASH_COUNT_NAMES = ['crashCount', 'injuredCount', 'killedCount'] as const;
export type CrashCountName = (typeof CRASH_COUNT_NAMES)[number];
export type CrashCounts = Record<CrashCountName, number>;

export function fetchLatestCrashDate(portal: PortalClient, today: CalendarDate): Promise<CalendarDate> {
  return fetchLatestDate(portal, DATASET, CRASH_DATE, today);
}

// The sums are absent only when no row matches.
const crashCountsSchema = z
  .object({
    crash_count: numberColumn,
    injured_count: optionalNumberColumn,
    killed_count: optionalNumberColumn,
  })
  .refine((row) => row.crash_count === 0 || row.injured_count !== null)
  .transform((row): CrashCounts => ({
    crashCount: row.crash_count,
    injuredCount: row.injured_count ?? 0,
    killedCount: row.killed_count ?? 0,
  }));

export async function fetchNearbyCrashCounts(
  portal: PortalClient,
  { lat, lon }: Coordinates,
  range: DateRange,
): Promise<CrashCounts> {
  const select = [
    'count(*) AS crash_count',
    'sum(number_of_persons_injured) AS injured_count',
    'sum(number_of_persons_killed) AS killed_count',
  ];
  const where = matchAll(
    soql`within_circle(location, ${lat}, ${lon}, ${NEARBY_RADIUS_METERS})`,
    matchDateRange(CRASH_DATE, range),
  );
  const [counts] = await portal.fetchRows(DATASET, { select, where, limit: 1 }, crashCountsSchema);
  if (counts === undefined) throw new RequestError('malformed', 'The crash count query returned no row');
  return counts;
}

/** The pages of one query arrive in sequence, so the download is split into three queries of similar size. */
const LATITUDE_BANDS = [
  soql`latitude IS NULL OR latitude < 40.68`,
  soql`latitude >= 40.68 AND latitude < 40.76`,
  soql`latitude >= 40.76`,
];

const crashPointSchema = z.object({
  ...pointColumns,
  n: optionalCountText,
  i: optionalCountText,
  k: optionalCountText,
});

function readCrashPoint(row: z.infer<typeof crashPointSchema>) {
  return readPoint(row, {
    crashCount: Number(row.n ?? 1),
    injuredCount: Number(row.i ?? 0),
    killedCount: Number(row.k ?? 0),
  });
}

/** Fetches the city's crashes of `range`, counted by position. About a third have no ZIP code. */
export async function fetchCrashPoints(
  portal: PortalClient,
  range: DateRange,
): Promise<CityPoints<CrashCountName>> {
  const group = ['latitude', 'longitude', 'zip_code'];
  // The portal omits null columns, so the commonest values (one crash, no one hurt) cost no bytes.
  const select = [
    ...POSITION_ALIASES,
    'zip_code AS z',
    'case(count(*) > 1, count(*)) AS n',
    'sum(case(number_of_persons_injured > 0, number_of_persons_injured)) AS i',
    'sum(case(number_of_persons_killed > 0, number_of_persons_killed)) AS k',
  ];
  const points = createCityPoints(CRASH_COUNT_NAMES);
  await Promise.all(
    LATITUDE_BANDS.map((band) => {
      const where = matchAll(matchDateRange(CRASH_DATE, range), band);
      return portal.visitAllRows(DATASET, { select, where, group, order: group }, crashPointSchema, (row) =>
        appendCityPoint(points, readCrashPoint(row)),
      );
    }),
  );
  return points;
}
