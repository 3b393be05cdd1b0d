// The violations dataset's individual records. Its counts are in violations.ts.
import { z } from 'zod';

import type { Bbl } from '../../domain/bbl';
import {
  COUNTED_CLASSES,
  VIOLATION_CLASSES,
  type Violation,
  type ViolationFilter,
} from '../../domain/housing/violations';
import type { PortalClient } from '../portal-client';
import { matchAll, soql, type SoqlExpression } from '../soql';
import { numberColumn, optionalDateColumn, optionalTextColumn } from './column-schemas';
import type { PageRange } from './record-counts';
import { VIOLATIONS_DATASET, matchLot, matchTopic, statusColumn } from './violations';

function matchFilter(
  bbl: Bbl,
  { status, violationClass, topic, apartment }: ViolationFilter,
): SoqlExpression {
  return matchAll(
    matchLot(bbl),
    status === 'all' ? null : soql`violationstatus = ${status === 'open' ? 'Open' : 'Close'}`,
    soql`class in ${violationClass === null ? COUNTED_CLASSES : [violationClass]}`,
    topic === null ? null : matchTopic(topic),
    apartment === null ? null : soql`apartment in ${listApartmentSpellings(apartment)}`,
  );
}

/** Inspectors write one apartment as "6J", "6-J" or "6 J". */
function listApartmentSpellings(apartment: string): string[] {
  return [
    ...new Set(['', '-', ' '].map((separator) => apartment.replace(/^(\d+)([A-Z]+)$/, `$1${separator}$2`))),
  ];
}

export const apartmentColumn = optionalTextColumn.transform((text) =>
  text === null || text === 'N/A' ? null : text.replace(/^(\d+)[- ]([A-Z]+)$/, '$1$2'),
);

/** The city's text has U+001A in place of an apostrophe. */
export const descriptionColumn = optionalTextColumn.transform(
  (text) => text?.replaceAll('\u001a', '’') ?? null,
);

const violationColumns = z.object({
  violationid: z.string(),
  class: z.enum(VIOLATION_CLASSES),
  violationstatus: statusColumn,
  inspectiondate: optionalDateColumn,
  apartment: apartmentColumn,
  ordernumber: optionalTextColumn,
  novdescription: descriptionColumn,
  currentstatus: optionalTextColumn,
  buildingid: optionalTextColumn,
});

const violationRowSchema = violationColumns.transform((row): Violation => ({
  id: row.violationid,
  violationClass: row.class,
  isOpen: row.violationstatus === 'Open',
  inspectedOn: row.inspectiondate,
  apartment: row.apartment,
  orderNumber: row.ordernumber,
  description: row.novdescription,
  workflowStatus: row.currentstatus,
  buildingId: row.buildingid,
}));

/** Fetches one page, newest first. */
export function fetchViolations(
  portal: PortalClient,
  bbl: Bbl,
  filter: ViolationFilter,
  page: PageRange,
): Promise<Violation[]> {
  const select = Object.keys(violationColumns.shape);
  const order = ['inspectiondate DESC', 'violationid DESC'];
  return portal.fetchRows(
    VIOLATIONS_DATASET,
    { select, where: matchFilter(bbl, filter), order, ...page },
    violationRowSchema,
  );
}

/** Counts the violations that match `filter` in each apartment. An apartment can have several entries. */
export function fetchViolationCountsByApartment(
  portal: PortalClient,
  bbl: Bbl,
  filter: ViolationFilter,
): Promise<{ apartment: string | null; count: number }[]> {
  const group = ['apartment'];
  return portal.fetchAllRows(
    VIOLATIONS_DATASET,
    {
      select: ['apartment', 'count(*) AS record_count'],
      where: matchFilter(bbl, filter),
      group,
      order: group,
    },
    z
      .object({ apartment: apartmentColumn, record_count: numberColumn })
      .transform((row) => ({ apartment: row.apartment, count: row.record_count })),
  );
}
