import type { ColumnType } from '../tables';
import { SoqlError } from './soql-error';

export type SoqlType = ColumnType | 'boolean' | 'null' | 'row_identifier';

/** A DuckDB expression with the SoQL type of its value. */
export interface TypedSql {
  sql: string;
  type: SoqlType;
  /** The value of a literal. A string literal can also be read as a number or a timestamp. */
  literal?: string | number;
  /** The column that the expression reads unchanged. */
  columnName?: string;
  /** The tolerance in degrees by which a geometry is simplified after the query. */
  simplifyTolerance?: number;
}

const NUMBER_TEXT = /^-?\d*\.?\d+$/;
const TIMESTAMP_TEXT = /^\d{4}-\d\d-\d\d(T\d\d:\d\d(:\d\d(\.\d{1,3})?)?)?$/;

export function quoteText(text: string): string {
  return `'${text.replaceAll("'", "''")}'`;
}

export function createNumberLiteral(value: number): TypedSql {
  return { sql: `CAST('${value}' AS DOUBLE)`, type: 'number', literal: value };
}

export function createMismatchError(operation: string, type: SoqlType): SoqlError {
  return new SoqlError('query.soql.type-mismatch', `Type mismatch for ${operation}, is ${type}`, {
    function: operation,
    type,
  });
}

/** Returns the SQL of `value` as `expectedType`. Only NULL and string literals convert implicitly. */
export function coerceType(value: TypedSql, expectedType: SoqlType, operation: string): string {
  if (value.type === expectedType || value.type === 'null') return value.sql;
  if (typeof value.literal === 'string') {
    if (expectedType === 'number' && NUMBER_TEXT.test(value.literal)) {
      return createNumberLiteral(Number(value.literal)).sql;
    }
    if (expectedType === 'floating_timestamp' && TIMESTAMP_TEXT.test(value.literal)) {
      return `CAST(${value.sql} AS TIMESTAMP)`;
    }
  }
  throw createMismatchError(operation, value.type);
}

/** Converts `values` to their one common type, which must have an ordering. */
export function unifyTypes(values: TypedSql[], operation: string): { type: SoqlType; sqlTexts: string[] } {
  const type =
    values.find((value) => value.type !== 'null' && typeof value.literal !== 'string')?.type ?? 'text';
  if (type === 'multipolygon' || type === 'location') throw createMismatchError(operation, type);
  return { type, sqlTexts: values.map((value) => coerceType(value, type, operation)) };
}
