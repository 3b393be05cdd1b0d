import { z } from 'zod';

import type { Bbl } from '../../domain/bbl';
import type { Dataset, PortalClient } from '../portal-client';
import { matchAll, soql, type SoqlExpression } from '../soql';
import { bblColumn, numberColumn, optionalTextColumn } from './column-schemas';

// Query parts that the housing datasets share.

export interface LotCount {
  bbl: Bbl;
  count: number;
}

export interface ZipCount {
  /** A postal ZIP code. It is null for the records that have none. */
  zip: string | null;
  count: number;
}

export interface PageRange {
  offset: number;
  limit: number;
}

const ROW_COUNT = soql`count(*)`;

/** Counts the rows of a group that match `condition`. */
export function countMatches(condition: SoqlExpression): SoqlExpression {
  return soql`sum(case(${condition}, 1, true, 0))`;
}

/** Lots without a matching record are absent from the result. `bbls` holds at most 300 lots. */
export function fetchCountsByLot(
  portal: PortalClient,
  dataset: Dataset,
  bbls: readonly Bbl[],
  condition: SoqlExpression,
  aggregate = ROW_COUNT,
): Promise<LotCount[]> {
  return portal.fetchRows(
    dataset,
    {
      select: ['bbl', soql`${aggregate} AS record_count`],
      where: matchAll(soql`bbl in ${bbls}`, condition),
      group: ['bbl'],
      limit: bbls.length,
    },
    z
      .object({ bbl: bblColumn, record_count: numberColumn })
      .transform((row) => ({ bbl: row.bbl, count: row.record_count })),
  );
}

export const zipCountRowSchema = z
  .object({ postal_zip: optionalTextColumn, record_count: numberColumn })
  .transform((row): ZipCount => ({ zip: row.postal_zip, count: row.record_count }));

export function fetchCountsByZip(
  portal: PortalClient,
  dataset: Dataset,
  zipColumn: string,
  where: SoqlExpression,
  aggregate = ROW_COUNT,
): Promise<ZipCount[]> {
  const select = [`${zipColumn} AS postal_zip`, soql`${aggregate} AS record_count`];
  return portal.fetchAllRows(
    dataset,
    { select, where, group: [zipColumn], order: [zipColumn] },
    zipCountRowSchema,
  );
}
