// These queries cover every tax lot and take minutes. Only `npm run data:build` sends them, never the app.
import { z } from 'zod';

import { BOROUGHS, joinBbl } from '../../domain/bbl';
import { COUNTED_CLASSES } from '../../domain/housing/violations';
import type { PortalClient } from '../portal-client';
import { soql } from '../soql';
import { bblColumn, numberColumn, optionalNumberColumn } from './column-schemas';
import { PLUTO_DATASET } from './pluto';
import { VIOLATIONS_DATASET } from './violations';

const lotRowSchema = z
  .object({
    bbl: bblColumn,
    zipcode: optionalNumberColumn,
    policeprct: optionalNumberColumn,
    unitsres: numberColumn,
  })
  .transform((row) => ({
    bbl: row.bbl,
    postalZip: row.zipcode === null ? null : String(row.zipcode),
    precinct: row.policeprct,
    unitCount: row.unitsres,
  }));

const countRowSchema = z.object({
  block: optionalNumberColumn,
  lot: optionalNumberColumn,
  violation_count: numberColumn,
});

/** Fetches every tax lot that has at least one home. */
export function fetchCitywideLots(portal: PortalClient) {
  const select = ['bbl', 'zipcode', 'policeprct', 'unitsres'];
  return portal.fetchAllRows(
    PLUTO_DATASET,
    { select, where: soql`unitsres > 0`, order: ['bbl'] },
    lotRowSchema,
  );
}

async function fetchBoroughCounts(portal: PortalClient, boroughCode: number, violationClass: string) {
  // Grouped by block and lot, because some rows have no `bbl`.
  const query = {
    select: ['block', 'lot', 'count(*) AS violation_count'],
    where: soql`violationstatus = 'Open' AND boroid = ${String(boroughCode)} AND class = ${violationClass}`,
    group: ['block', 'lot'],
    order: ['block', 'lot'],
  };
  const rows = await portal.fetchAllRows(VIOLATIONS_DATASET, query, countRowSchema);
  return rows.map(({ block, lot, violation_count }) => ({
    bbl: block === null || lot === null ? null : joinBbl({ boroughCode, block, lot }),
    violationClass,
    violationCount: violation_count,
  }));
}

/** Fetches open violation counts by lot and class. One query for a borough's classes together can time out. */
export async function fetchCitywideViolationCounts(portal: PortalClient) {
  const requests = BOROUGHS.flatMap((_, boroughIndex) =>
    COUNTED_CLASSES.map((violationClass) => fetchBoroughCounts(portal, boroughIndex + 1, violationClass)),
  );
  return (await Promise.all(requests)).flat();
}
