import Papa from 'papaparse';

import { getBorough } from '../bbl';
import type { CalendarDate } from '../calendar';
import { LINK_REASON_TEXT } from '../owner/landlord';
import type { LinkedLot } from '../owner/portfolio';

/** Without it, Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** The library's default pattern misses a cell with a line break, and spreadsheets skip leading spaces. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

const COLUMN_NAMES = [
  'Address',
  'Borough',
  'Tax lot (BBL)',
  'Homes',
  'Open violations',
  'Open class C violations',
  'Linked by',
  'As of',
];

/** Returns one row per lot. An unknown number of homes is an empty cell. */
export function createPortfolioCsv(lots: readonly LinkedLot[], asOf: CalendarDate): string {
  const rows = lots.map((lot) => [
    lot.label,
    getBorough(lot.bbl),
    lot.bbl,
    lot.unitCount,
    lot.openViolationCount,
    lot.openClassCCount,
    LINK_REASON_TEXT[lot.reason],
    asOf,
  ]);
  return BYTE_ORDER_MARK + Papa.unparse([COLUMN_NAMES, ...rows], { escapeFormulae: FORMULA_PATTERN });
}
