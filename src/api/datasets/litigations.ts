import { sum } from 'd3-array';
import { z } from 'zod';

import type { Bbl } from '../../domain/bbl';
import type { CourtCase, CourtSummary } from '../../domain/housing/court-cases';
import type { Dataset, PortalClient } from '../portal-client';
import { matchAll, matchAny, soql, type SoqlExpression } from '../soql';
import { numberColumn, optionalDateColumn, optionalTextColumn } from './column-schemas';
import {
  countMatches,
  fetchCountsByLot,
  fetchCountsByZip,
  type LotCount,
  type PageRange,
  type ZipCount,
} from './record-counts';
import type { DateRange } from '../../domain/reporting-period';
import { matchDateRange } from './date-range-queries';

const DATASET: Dataset = { id: '59kj-x8nc', source: 'litigations', portal: 'cityPortal' };

/** The portal misspells this value. */
const HARASSMENT_CASE_TYPE = 'Tenant Action/Harrassment';
const HARASSMENT_FINDINGS = ['After Inquest', 'After Trial'];

/** A CONH row is an application for a certificate of no harassment, not a lawsuit. */
const IS_CASE = soql`casetype IS NULL OR casetype != 'CONH'`;
const HAS_FINDING = soql`findingofharassment in ${HARASSMENT_FINDINGS}`;

function matchCases(period: DateRange): SoqlExpression {
  return matchAll(IS_CASE, matchDateRange(soql`caseopendate`, period));
}

function matchLotRecords(bbl: Bbl): SoqlExpression {
  return matchAll(soql`bbl = ${bbl}`, matchAny(IS_CASE, HAS_FINDING));
}

const typeRowSchema = z.object({
  casetype: optionalTextColumn,
  record_count: numberColumn,
  period_count: numberColumn,
  finding_count: numberColumn,
});

export async function fetchCourtSummary(
  portal: PortalClient,
  bbl: Bbl,
  period: DateRange,
): Promise<CourtSummary> {
  const select = [
    'casetype',
    'count(*) AS record_count',
    soql`${countMatches(matchCases(period))} AS period_count`,
    soql`${countMatches(HAS_FINDING)} AS finding_count`,
  ];
  const query = { select, where: matchLotRecords(bbl), group: ['casetype'], order: ['casetype'] };
  const rows = await portal.fetchAllRows(DATASET, query, typeRowSchema);
  return {
    recordCount: sum(rows, (row) => row.record_count),
    caseCount: sum(rows, (row) => row.period_count),
    harassmentFindingCount: sum(rows, (row) => row.finding_count),
    harassmentAllegationCount: sum(rows, (row) =>
      row.casetype === HARASSMENT_CASE_TYPE ? row.record_count - row.finding_count : 0,
    ),
  };
}

export function fetchCourtCasesByLot(
  portal: PortalClient,
  bbls: readonly Bbl[],
  period: DateRange,
): Promise<LotCount[]> {
  return fetchCountsByLot(portal, DATASET, bbls, matchCases(period));
}

export function fetchCourtCasesByZip(portal: PortalClient, period: DateRange): Promise<ZipCount[]> {
  return fetchCountsByZip(portal, DATASET, 'zip', matchCases(period));
}

export function fetchHarassmentFindingsByLot(
  portal: PortalClient,
  bbls: readonly Bbl[],
): Promise<LotCount[]> {
  return fetchCountsByLot(portal, DATASET, bbls, HAS_FINDING);
}

export function fetchHarassmentFindingsByZip(portal: PortalClient): Promise<ZipCount[]> {
  return fetchCountsByZip(portal, DATASET, 'zip', HAS_FINDING);
}

const caseColumns = z.object({
  litigationid: z.string(),
  caseopendate: optionalDateColumn,
  casetype: optionalTextColumn,
  casestatus: optionalTextColumn,
  findingofharassment: optionalTextColumn,
  penalty: optionalTextColumn,
});

function readHarassment({
  casetype,
  findingofharassment,
}: z.infer<typeof caseColumns>): CourtCase['harassment'] {
  if (HARASSMENT_FINDINGS.includes(findingofharassment ?? '')) return 'found';
  if (casetype !== HARASSMENT_CASE_TYPE) return null;
  return findingofharassment === 'No Harassment' ? 'dismissed' : 'alleged';
}

const caseRowSchema = caseColumns.transform((row): CourtCase => ({
  id: row.litigationid,
  openedOn: row.caseopendate,
  type: row.casetype,
  status: row.casestatus,
  harassment: readHarassment(row),
  penaltyDollars: Number(row.penalty) || null,
}));

/** Fetches one page of the lot's cases of any date, newest first. */
export function fetchCourtCases(portal: PortalClient, bbl: Bbl, page: PageRange): Promise<CourtCase[]> {
  const select = Object.keys(caseColumns.shape);
  const order = ['caseopendate DESC', 'litigationid DESC'];
  return portal.fetchRows(DATASET, { select, where: matchLotRecords(bbl), order, ...page }, caseRowSchema);
}
