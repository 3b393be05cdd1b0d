import { z } from 'zod';

import type { Bbl, Bin } from '../../domain/bbl';
import type { CalendarDate } from '../../domain/calendar';
import type { Dataset, PortalClient } from '../portal-client';
import { soql } from '../soql';
import { optionalBinColumn, optionalDateColumn, optionalTextColumn } from './column-schemas';

const DATASET: Dataset = { id: 'tb8q-a3ar', source: 'vacateOrders', portal: 'cityPortal' };

export interface VacateOrder {
  bin: Bin | null;
  extent: 'entire' | 'partial' | null;
  effectiveOn: CalendarDate | null;
  reason: string | null;
}

const EXTENTS = new Map<string | null, VacateOrder['extent']>([
  ['Entire Building', 'entire'],
  ['Partial', 'partial'],
]);

const orderColumns = z.object({
  bin: optionalBinColumn,
  vacate_type: optionalTextColumn,
  vacate_effective_date: optionalDateColumn,
  primary_vacate_reason: optionalTextColumn,
});

const orderRowSchema = orderColumns.transform((row): VacateOrder => ({
  bin: row.bin,
  extent: EXTENTS.get(row.vacate_type) ?? null,
  effectiveOn: row.vacate_effective_date,
  reason: row.primary_vacate_reason,
}));

/** Fetches the orders that have not been rescinded, newest first. */
export function fetchActiveVacateOrders(portal: PortalClient, bbl: Bbl): Promise<VacateOrder[]> {
  const query = {
    select: Object.keys(orderColumns.shape),
    where: soql`bbl = ${bbl} AND actual_rescind_date IS NULL`,
    order: ['vacate_effective_date DESC', ':id'],
  };
  return portal.fetchAllRows(DATASET, query, orderRowSchema);
}
