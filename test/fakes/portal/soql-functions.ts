import type { Coordinates } from '../../../src/domain/coordinates';
import { SoqlError } from './soql-error';
import { coerceType, createMismatchError, unifyTypes, type SoqlType, type TypedSql } from './typed-sql';

/** Returns the row ids of the queried table whose polygon contains `point`. */
export type FindRowIdsAt = (point: Coordinates) => number[];

interface FunctionSignature {
  parameterTypes: SoqlType[];
  resultType: SoqlType;
  /** DuckDB SQL in which `$1` stands for the first argument. */
  template: string;
}

function defineFunction(
  parameterTypes: SoqlType[],
  resultType: SoqlType,
  template: string,
): FunctionSignature {
  return { parameterTypes, resultType, template };
}

const SIGNATURES = new Map<string, FunctionSignature>([
  ['sum', defineFunction(['number'], 'number', 'sum($1)')],
  ['avg', defineFunction(['number'], 'number', 'avg($1)')],
  ['upper', defineFunction(['text'], 'text', 'upper($1)')],
  ['length', defineFunction(['text'], 'number', 'length($1)')],
  // The portal compiles starts_with to LIKE, so % and _ in the prefix are wildcards.
  ['starts_with', defineFunction(['text', 'text'], 'boolean', "($1 LIKE ($2 || '%'))")],
  ['date_trunc_y', defineFunction(['floating_timestamp'], 'floating_timestamp', "date_trunc('year', $1)")],
  ['date_trunc_ym', defineFunction(['floating_timestamp'], 'floating_timestamp', "date_trunc('month', $1)")],
  ['date_trunc_ymd', defineFunction(['floating_timestamp'], 'floating_timestamp', "date_trunc('day', $1)")],
  ['date_extract_y', defineFunction(['floating_timestamp'], 'number', 'year($1)')],
  ['date_extract_m', defineFunction(['floating_timestamp'], 'number', 'month($1)')],
  [
    'within_circle',
    defineFunction(
      ['location', 'number', 'number', 'number'],
      'boolean',
      '(compute_distance_meters(latitude, longitude, $2, $3) <= $4)',
    ),
  ],
]);

const WKT_POINT = /^POINT ?\((-?[\d.]+) (-?[\d.]+)\)$/;

/** `case(condition, value, …)` yields the value of the first true condition. */
function compileCase(values: TypedSql[]): TypedSql {
  const conditions = values.filter((_, index) => index % 2 === 0);
  const { type, sqlTexts } = unifyTypes(
    values.filter((_, index) => index % 2 === 1),
    'case',
  );
  const branches = conditions.map(
    (condition, index) => `WHEN ${coerceType(condition, 'boolean', 'case')} THEN ${sqlTexts[index]}`,
  );
  return { sql: `(CASE ${branches.join(' ')} END)`, type };
}

function compileIntersects(geometry: TypedSql, point: TypedSql, findRowIdsAt: FindRowIdsAt): TypedSql {
  coerceType(geometry, 'multipolygon', 'intersects');
  const match = WKT_POINT.exec(String(point.literal));
  if (!match) throw createMismatchError('intersects', point.type);
  const rowIds = findRowIdsAt({ lon: Number(match[1]), lat: Number(match[2]) });
  return { sql: rowIds.length > 0 ? `(rowid IN (${rowIds.join(',')}))` : 'false', type: 'boolean' };
}

function compileSimplify(geometry: TypedSql, tolerance: TypedSql): TypedSql {
  const name = 'simplify_preserve_topology';
  if (typeof tolerance.literal !== 'number') throw createMismatchError(name, tolerance.type);
  const sql = coerceType(geometry, 'multipolygon', name);
  return { sql, type: 'multipolygon', simplifyTolerance: tolerance.literal };
}

/** Compiles a call of any supported function except `count`, whose syntax differs. */
export function compileFunction(name: string, values: TypedSql[], findRowIdsAt: FindRowIdsAt): TypedSql {
  const [first, second] = values;
  if (name === 'case' && first && values.length % 2 === 0) return compileCase(values);
  if ((name === 'min' || name === 'max') && first && values.length === 1) {
    const { type } = unifyTypes(values, name);
    return { sql: `${name}(${first.sql})`, type, columnName: first.columnName };
  }
  if (first && second && values.length === 2) {
    if (name === 'intersects') return compileIntersects(first, second, findRowIdsAt);
    if (name === 'simplify_preserve_topology') return compileSimplify(first, second);
  }

  const signature = SIGNATURES.get(name);
  if (signature?.parameterTypes.length !== values.length) {
    throw new SoqlError('query.soql.no-such-function', `No such function '${name}'; arity=${values.length}`);
  }
  const sqlTexts = values.map((value, index) =>
    coerceType(value, signature.parameterTypes[index] ?? 'null', name),
  );
  const sql = signature.template.replace(/\$(\d)/g, (_, position) => sqlTexts[Number(position) - 1] ?? '');
  return { sql, type: signature.resultType };
}
