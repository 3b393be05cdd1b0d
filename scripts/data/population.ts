import { z } from 'zod';

import { countCellSchema, readCsvTable } from './csv-table';

const zipRowSchema = z.object({ modzcta: z.string(), portal_pop_est: countCellSchema });
const precinctRowSchema = z.object({ precinct: countCellSchema, acs_2020_2024: countCellSchema });

/** Both tables are American Community Survey 5-year estimates, of different years. */
export function buildPopulation(dataDirectory: string) {
  const zipRows = readCsvTable(dataDirectory, 'geography/modzcta_population.csv', zipRowSchema);
  const precinctRows = readCsvTable(dataDirectory, 'geography/precinct_population.csv', precinctRowSchema);
  return {
    vintage: { zip: 'ACS 2014–2018', precinct: 'ACS 2020–2024' },
    byZip: Object.fromEntries(zipRows.map((row) => [row.modzcta, row.portal_pop_est])),
    byPrecinct: Object.fromEntries(precinctRows.map((row) => [row.precinct, row.acs_2020_2024])),
  };
}
