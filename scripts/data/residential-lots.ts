import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { countCellSchema, readCsvTable } from './csv-table';

/** A tax lot with at least one home. `openViolations` counts classes A, B and C. */
export interface ResidentialLot {
  /** The id of the lot's ZIP area, or null when its postal ZIP belongs to none. */
  zip: string | null;
  precinct: number | null;
  unitCount: number;
  openViolations: number;
  openClassCViolations: number;
}

export interface InspectedLot extends ResidentialLot {
  failedRatInspections: number;
}

const lotRowSchema = z.object({
  zip: z.string(),
  precinct: z.union([countCellSchema, z.literal('').transform(() => null)]),
  units: countCellSchema,
  open_class_a: countCellSchema,
  open_class_b: countCellSchema,
  open_class_c: countCellSchema,
  failed_rat_inspections_since_2023: countCellSchema,
});

/** Reads the per-lot table and the date of its counts. `areaIdByZip` maps postal ZIPs to ZIP area ids. */
export function readResidentialLots(dataDirectory: string, areaIdByZip: ReadonlyMap<string, string>) {
  const metadataText = readFileSync(path.join(dataDirectory, 'citywide/distributions.json'), 'utf8');
  const { asOf } = z.object({ asOf: z.iso.date() }).parse(JSON.parse(metadataText));
  const lotSchema = lotRowSchema.transform((row): InspectedLot => ({
    zip: areaIdByZip.get(row.zip) ?? null,
    precinct: row.precinct,
    unitCount: row.units,
    openViolations: row.open_class_a + row.open_class_b + row.open_class_c,
    openClassCViolations: row.open_class_c,
    failedRatInspections: row.failed_rat_inspections_since_2023,
  }));
  return { asOf, lots: readCsvTable(dataDirectory, 'citywide/lots.csv.gz', lotSchema) };
}
