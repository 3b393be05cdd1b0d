import { z } from 'zod';

import { toCityCoordinates, type Coordinates } from '../../domain/coordinates';
import { parseDbn } from '../../domain/schools/school';
import type { Dataset, PortalClient } from '../portal-client';
import { soql } from '../soql';
import { optionalTextColumn } from './column-schemas';

// The 2019-20 list is the newest table that has both DBNs and positions.
const DATASET: Dataset = { id: 'wg9x-4ke6', source: 'schoolLocations', portal: 'cityPortal' };

export interface SchoolLocation {
  dbn: string;
  name: string | null;
  gradeRange: string | null;
  /** In the city's capitals. */
  address: string | null;
  coordinates: Coordinates | null;
}

/** Returns "K–5" for "0K,01,02,03,04,05,SE". */
function formatGradeRange(gradeList: string | undefined): string | null {
  const codes = gradeList?.split(',') ?? [];
  const numbers = codes.map(Number).filter((grade) => grade >= 1 && grade <= 12);
  const grades = [
    ...(codes.includes('PK') ? ['Pre-K'] : []),
    ...(codes.includes('0K') || codes.includes('K') ? ['K'] : []),
    ...numbers.map(String),
  ];
  return grades.length <= 1 ? (grades[0] ?? null) : `${grades[0]}–${grades.at(-1)}`;
}

// Positions are text, and can be "0" or "NULL".
const locationSchema = z
  .object({
    dbn: z.string().transform(parseDbn).pipe(z.string()),
    name: optionalTextColumn,
    grades: z.string().optional(),
    street: z.string().optional(),
    latitude: z.string().optional(),
    longitude: z.string().optional(),
  })
  .transform((row): SchoolLocation => ({
    dbn: row.dbn,
    name: row.name,
    gradeRange: formatGradeRange(row.grades),
    address: row.street ?? null,
    coordinates: toCityCoordinates(Number(row.latitude), Number(row.longitude)),
  }));

/** A DBN can have several rows. */
export function fetchSchoolLocations(portal: PortalClient): Promise<SchoolLocation[]> {
  const select = [
    'system_code AS dbn',
    'location_name AS name',
    'grades_final_text AS grades',
    'primary_address_line_1 AS street',
    'latitude',
    'longitude',
  ];
  const query = { select, where: soql`status_descriptions = 'Open'`, order: [':id'] };
  return portal.fetchAllRows(DATASET, query, locationSchema);
}
