import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import Papa from 'papaparse';
import { z, type ZodType } from 'zod';

export const countCellSchema = z.string().regex(/^\d+$/).transform(Number);
export const decimalCellSchema = z.string().min(1).transform(Number).pipe(z.number());

/** Reads a CSV file with a header row, gzipped or not. Throws on the first row that fails `rowSchema`. */
export function readCsvTable<Row>(directory: string, relativePath: string, rowSchema: ZodType<Row>): Row[] {
  const fileBytes = readFileSync(path.join(directory, relativePath));
  const text = (relativePath.endsWith('.gz') ? gunzipSync(fileBytes) : fileBytes).toString('utf8');
  const rows: Row[] = [];
  Papa.parse(text, {
    header: true,
    skipEmptyLines: true,
    step({ data }) {
      const result = rowSchema.safeParse(data);
      if (!result.success) {
        throw new Error(`${relativePath}, row ${rows.length + 1}: ${z.prettifyError(result.error)}`);
      }
      rows.push(result.data);
    },
  });
  return rows;
}
