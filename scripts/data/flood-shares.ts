import { sum } from 'd3-array';
import { z } from 'zod';

import { roundShare } from './baselines';
import { countCellSchema, readCsvTable } from './csv-table';

const floodCountsSchema = z.object({
  point_count: countCellSchema,
  any_hazard_count: countCellSchema,
  stormwater_moderate_count: countCellSchema,
  stormwater_extreme_count: countCellSchema,
  fema_pfirm_count: countCellSchema,
  sandy_count: countCellSchema,
});
type FloodCounts = z.infer<typeof floodCountsSchema>;

export function computeFloodShares(rows: readonly FloodCounts[]) {
  const lotCount = sum(rows, (row) => row.point_count);
  const computeShare = (column: keyof FloodCounts) =>
    lotCount === 0 ? 0 : roundShare(sum(rows, (row) => row[column]) / lotCount);
  return {
    lotCount,
    anyHazard: computeShare('any_hazard_count'),
    moderateRain: computeShare('stormwater_moderate_count'),
    extremeRain: computeShare('stormwater_extreme_count'),
    floodplain: computeShare('fema_pfirm_count'),
    sandy: computeShare('sandy_count'),
  };
}

export function readZipFloodCounts(dataDirectory: string) {
  const rowSchema = floodCountsSchema.extend({ modzcta: z.string() });
  return readCsvTable(dataDirectory, 'citywide/flood_counts_by_modzcta.csv', rowSchema);
}

export function readPrecinctFloodCounts(dataDirectory: string) {
  const rowSchema = floodCountsSchema.extend({ precinct: countCellSchema });
  return readCsvTable(dataDirectory, 'citywide/flood_counts_by_precinct.csv', rowSchema);
}
