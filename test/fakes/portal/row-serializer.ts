import { simplify } from '@turf/simplify';

import { toMultiPolygon } from '../polygons';
import { TABLES } from '../tables';
import type { OutputColumn } from './query-compiler';

/** The numeric columns that the portal prints with a fixed count of fraction digits, by dataset id. */
const FRACTION_DIGITS: Record<string, Record<string, number>> = {
  [TABLES.pluto.id]: { bbl: 8 },
  [TABLES.sandyInundation.id]: { id: 1 },
};

function serializeValue(datasetId: string, column: OutputColumn, value: unknown): unknown {
  switch (column.type) {
    case 'number': {
      const digitCount = FRACTION_DIGITS[datasetId]?.[column.columnName ?? ''];
      return digitCount === undefined ? String(value) : Number(value).toFixed(digitCount);
    }
    case 'multipolygon': {
      const geometry = toMultiPolygon(JSON.parse(String(value)));
      const tolerance = column.simplifyTolerance;
      return tolerance ? simplify(geometry, { tolerance, mutate: true }) : geometry;
    }
    case 'location':
      return JSON.parse(String(value));
    case 'row_identifier':
      return `row-${value}`;
    default:
      return value;
  }
}

/** Returns the portal's JSON for a result row: numbers are strings, and null columns are omitted. */
export function serializeRow(datasetId: string, columns: OutputColumn[], values: unknown[]) {
  return Object.fromEntries(
    columns.flatMap((column, index) =>
      values[index] === null ? [] : [[column.name, serializeValue(datasetId, column, values[index])]],
    ),
  );
}
