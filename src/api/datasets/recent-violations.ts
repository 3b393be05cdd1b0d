import { z } from 'zod';

import type { FollowedRecord, RecordSelection } from '../../domain/follow/new-item';
import { getViolationTitle } from '../../domain/housing/violation-title';
import { VIOLATION_CLASSES } from '../../domain/housing/violations';
import type { PortalClient } from '../portal-client';
import { matchAll, matchAny, soql } from '../soql';
import {
  dateColumn,
  formatAddressColumns,
  optionalBblColumn,
  optionalNumberColumn,
  optionalTextColumn,
} from './column-schemas';
import { apartmentColumn, descriptionColumn } from './violation-records';
import { VIOLATIONS_DATASET, listRowBbls, matchLot } from './violations';

// Only the id and the date are required: a row that fails the schema would never be reported.
const columns = z.object({
  violationid: z.string(),
  approveddate: dateColumn,
  class: z.enum(VIOLATION_CLASSES).nullable().catch(null),
  ordernumber: optionalTextColumn,
  novdescription: descriptionColumn,
  apartment: apartmentColumn,
  housenumber: optionalTextColumn,
  streetname: optionalTextColumn,
  bbl: optionalBblColumn,
  boroid: optionalNumberColumn,
  block: optionalNumberColumn,
  lot: optionalNumberColumn,
});

const rowSchema = columns.transform((row): FollowedRecord => {
  const bbls = listRowBbls(row);
  return {
    recordId: row.violationid,
    date: row.approveddate,
    bbls,
    summary: {
      title: getViolationTitle({ orderNumber: row.ordernumber, description: row.novdescription }),
      detail: row.apartment && `Apt ${row.apartment}`,
      violationClass: row.class,
      address: formatAddressColumns(row.housenumber, row.streetname),
      bbl: bbls[0] ?? null,
    },
  };
});

/** Selects by `approveddate`, which precedes publication by a day. The inspection can be months earlier. */
export function fetchRecentViolations(
  portal: PortalClient,
  { area, startDate }: RecordSelection,
): Promise<FollowedRecord[]> {
  const isInArea = area.kind === 'lots' ? matchAny(...area.bbls.map(matchLot)) : soql`zip in ${area.zips}`;
  const query = {
    select: Object.keys(columns.shape),
    where: matchAll(isInArea, soql`approveddate >= ${startDate}`),
    order: ['approveddate', 'violationid'],
  };
  return portal.fetchAllRows(VIOLATIONS_DATASET, query, rowSchema);
}
