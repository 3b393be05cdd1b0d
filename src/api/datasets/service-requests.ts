import { z } from 'zod';

import type { Bbl } from '../../domain/bbl';
import type { CalendarDate } from '../../domain/calendar';
import type { FollowedRecord, RecordSelection } from '../../domain/follow/new-item';
import {
  formatRequestDescriptor,
  formatRequestType,
  type RequestTypeCount,
  type ServiceRequest,
} from '../../domain/housing/service-requests';
import type { Geography } from '../../domain/maps/map-layers';
import { formatStreetAddress } from '../../domain/text/text-case';
import type { Dataset, PortalClient } from '../portal-client';
import { matchAll, soql, type SoqlExpression } from '../soql';
import { dateColumn, numberColumn, optionalBblColumn, optionalTextColumn } from './column-schemas';
import { countMatches, fetchCountsByLot, type LotCount, type PageRange } from './record-counts';
import type { DateRange } from '../../domain/reporting-period';
import { matchDateRange } from './date-range-queries';

const DATASET: Dataset = { id: 'erm2-nwe9', source: 'serviceRequests', portal: 'cityPortal' };

const IS_HEAT_REQUEST = soql`upper(complaint_type) = 'HEAT/HOT WATER'`;

/** Every query needs a date bound: one lot without it took 19 s. */
function matchCreatedIn(period: DateRange): SoqlExpression {
  return matchDateRange(soql`created_date`, period);
}

function matchLotRequests(bbl: Bbl, period: DateRange): SoqlExpression {
  return matchAll(soql`bbl = ${bbl}`, matchCreatedIn(period));
}

export function fetchRequestTypeCounts(
  portal: PortalClient,
  bbl: Bbl,
  period: DateRange,
): Promise<RequestTypeCount[]> {
  const group = ['complaint_type'];
  return portal.fetchAllRows(
    DATASET,
    {
      select: [...group, 'count(*) AS record_count'],
      where: matchLotRequests(bbl, period),
      group,
      order: group,
    },
    z
      .object({ complaint_type: optionalTextColumn, record_count: numberColumn })
      .transform((row) => ({ type: row.complaint_type, count: row.record_count })),
  );
}

/** Fetches the distinct days with a heat or hot water request. One outage can produce many requests. */
export function fetchHeatRequestDates(
  portal: PortalClient,
  bbl: Bbl,
  period: DateRange,
): Promise<CalendarDate[]> {
  const query = {
    select: ['date_trunc_ymd(created_date) AS day'],
    where: matchAll(matchLotRequests(bbl, period), IS_HEAT_REQUEST),
    group: ['day'],
    order: ['day'],
  };
  return portal.fetchAllRows(
    DATASET,
    query,
    z.object({ day: dateColumn }).transform((row) => row.day),
  );
}

export function fetchServiceRequestsByLot(
  portal: PortalClient,
  bbls: readonly Bbl[],
  period: DateRange,
): Promise<LotCount[]> {
  return fetchCountsByLot(portal, DATASET, bbls, matchCreatedIn(period));
}

export function fetchHeatDaysByLot(
  portal: PortalClient,
  bbls: readonly Bbl[],
  period: DateRange,
): Promise<LotCount[]> {
  const condition = matchAll(matchCreatedIn(period), IS_HEAT_REQUEST);
  return fetchCountsByLot(
    portal,
    DATASET,
    bbls,
    condition,
    soql`count(distinct date_trunc_ymd(created_date))`,
  );
}

const requestColumns = z.object({
  unique_key: z.string(),
  created_date: dateColumn,
  complaint_type: optionalTextColumn,
  descriptor: optionalTextColumn,
  status: optionalTextColumn,
  agency: optionalTextColumn,
  resolution_description: optionalTextColumn,
});

const requestRowSchema = requestColumns.transform((row): ServiceRequest => ({
  id: row.unique_key,
  createdOn: row.created_date,
  type: row.complaint_type,
  descriptor: row.descriptor,
  status: row.status,
  agency: row.agency,
  resolution: row.resolution_description,
}));

/** Fetches one page, newest first. */
export function fetchServiceRequests(
  portal: PortalClient,
  bbl: Bbl,
  period: DateRange,
  page: PageRange,
): Promise<ServiceRequest[]> {
  const select = Object.keys(requestColumns.shape);
  const order = ['created_date DESC', 'unique_key DESC'];
  return portal.fetchRows(
    DATASET,
    { select, where: matchLotRequests(bbl, period), order, ...page },
    requestRowSchema,
  );
}

export type AreaRequestCounts = Record<'all' | 'heat' | 'noise' | 'rodent', number>;

const areaRowSchema = z.object({
  area_code: optionalTextColumn,
  record_count: numberColumn,
  heat_count: numberColumn,
  noise_count: numberColumn,
  rodent_count: numberColumn,
});

/** `areaCode` is a postal ZIP code or a precinct number, and null for requests without one. */
export async function fetchRequestCountsByArea(
  portal: PortalClient,
  geography: Geography,
  period: DateRange,
): Promise<(AreaRequestCounts & { areaCode: string | null })[]> {
  const group = [geography === 'zip' ? 'incident_zip' : 'police_precinct'];
  const select = [
    `${group[0]} AS area_code`,
    'count(*) AS record_count',
    soql`${countMatches(IS_HEAT_REQUEST)} AS heat_count`,
    soql`${countMatches(soql`starts_with(upper(complaint_type), 'NOISE')`)} AS noise_count`,
    soql`${countMatches(soql`upper(complaint_type) = 'RODENT'`)} AS rodent_count`,
  ];
  const query = { select, where: matchCreatedIn(period), group, order: group };
  const rows = await portal.fetchAllRows(DATASET, query, areaRowSchema);
  return rows.map((row) => ({
    // A precinct reads "Precinct 71" or "Unspecified".
    areaCode: /[1-9]\d*/.exec(row.area_code ?? '')?.[0] ?? null,
    all: row.record_count,
    heat: row.heat_count,
    noise: row.noise_count,
    rodent: row.rodent_count,
  }));
}

const recentRequestColumns = requestColumns
  .pick({ unique_key: true, created_date: true, complaint_type: true, descriptor: true })
  .extend({ incident_address: optionalTextColumn, bbl: optionalBblColumn });

const recentRequestRowSchema = recentRequestColumns.transform((row): FollowedRecord => ({
  recordId: row.unique_key,
  date: row.created_date,
  bbls: row.bbl === null ? [] : [row.bbl],
  summary: {
    title: formatRequestType(row.complaint_type),
    detail: formatRequestDescriptor(row.descriptor),
    violationClass: null,
    address: row.incident_address && formatStreetAddress(row.incident_address),
    bbl: row.bbl,
  },
}));

/** Fetches every request of the selection, for an update check. */
export function fetchRecentServiceRequests(
  portal: PortalClient,
  { area, startDate }: RecordSelection,
): Promise<FollowedRecord[]> {
  const isInArea = area.kind === 'lots' ? soql`bbl in ${area.bbls}` : soql`incident_zip in ${area.zips}`;
  const query = {
    select: Object.keys(recentRequestColumns.shape),
    where: matchAll(isInArea, soql`created_date >= ${startDate}`),
    order: ['created_date', 'unique_key'],
  };
  return portal.fetchAllRows(DATASET, query, recentRequestRowSchema);
}
