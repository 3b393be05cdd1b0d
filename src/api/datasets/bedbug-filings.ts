import { z } from 'zod';

import type { Bbl } from '../../domain/bbl';
import type { BedbugFiling } from '../../domain/housing/bedbug-filings';
import type { Dataset, PortalClient } from '../portal-client';
import { matchAll, soql } from '../soql';
import { dateColumn, optionalDateColumn, optionalNumberColumn, optionalTextColumn } from './column-schemas';
import type { DateRange } from '../../domain/reporting-period';
import { matchDateRange } from './date-range-queries';

const DATASET: Dataset = { id: 'wz6d-d3jb', source: 'bedbugFilings', portal: 'cityPortal' };

const filingColumns = z.object({
  building_id: optionalTextColumn,
  filing_date: optionalDateColumn,
  // The portal misspells this column.
  filling_period_end_date: dateColumn,
  of_dwelling_units: optionalNumberColumn,
  infested_dwelling_unit_count: optionalNumberColumn,
});

const filingRowSchema = filingColumns.transform((row): BedbugFiling => ({
  buildingId: row.building_id,
  filedOn: row.filing_date,
  periodEndDate: row.filling_period_end_date,
  unitCount: row.of_dwelling_units,
  infestedUnitCount: row.infested_dwelling_unit_count,
}));

/** Fetches the filings whose reporting year ended in `period`. */
export function fetchBedbugFilings(
  portal: PortalClient,
  bbl: Bbl,
  period: DateRange,
): Promise<BedbugFiling[]> {
  const where = matchAll(soql`bbl = ${bbl}`, matchDateRange(soql`filling_period_end_date`, period));
  const query = { select: Object.keys(filingColumns.shape), where, order: [':id'] };
  return portal.fetchAllRows(DATASET, query, filingRowSchema);
}
