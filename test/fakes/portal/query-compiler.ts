import type { Expr, SelectedColumn } from 'pgsql-ast-parser';

import type { TableDefinition } from '../tables';
import { compileExpression } from './expression-compiler';
import { createMalformedError, createMissingColumnError, SoqlError } from './soql-error';
import type { FindRowIdsAt } from './soql-functions';
import type { ParsedQuery } from './soql-parser';
import { coerceType, type TypedSql } from './typed-sql';

export type OutputColumn = TypedSql & { name: string };

export interface CompiledQuery {
  sql: string;
  columns: OutputColumn[];
}

/** The portal names an expression without an alias after its words: `count`, `max_rpt_dt`. */
function deriveColumnName(expression: Expr): string {
  if (expression.type === 'ref') return expression.name;
  if (expression.type !== 'call') return 'expression';
  const argumentNames = expression.args.map(deriveColumnName).filter((name) => name !== '*');
  return [expression.function.name, ...argumentNames].join('_');
}

function expandStar(selectedColumns: SelectedColumn[], table: TableDefinition): SelectedColumn[] {
  return selectedColumns.flatMap((column) =>
    column.expr.type === 'ref' && column.expr.name === '*'
      ? Object.keys(table.columns).map((name): SelectedColumn => ({ expr: { type: 'ref', name } }))
      : [column],
  );
}

function resolveColumn(table: TableDefinition, name: string): TypedSql {
  if (name === ':id') return { sql: 'rowid', type: 'row_identifier' };
  const type = Object.hasOwn(table.columns, name) ? table.columns[name] : undefined;
  if (!type) throw createMissingColumnError(name);
  if (type !== 'location') return { sql: `"${name}"`, type, columnName: name };
  return { sql: `('{"latitude":"' || latitude || '","longitude":"' || longitude || '"}')`, type };
}

function formatOutput({ sql, type }: TypedSql): string {
  return type === 'floating_timestamp' ? `strftime(${sql}, '%Y-%m-%dT%H:%M:%S.%g')` : sql;
}

export function compileQuery(
  { statement, limit, offset }: ParsedQuery,
  table: TableDefinition,
  findRowIdsAt: FindRowIdsAt,
): CompiledQuery {
  const selectedColumns = expandStar(statement.columns ?? [], table);

  /** An alias hides the column of the same name in every clause, except inside its own definition. */
  function compile(expression: Expr, enclosingAliases: string[] = []): TypedSql {
    function resolveName(name: string): TypedSql {
      const aliased = selectedColumns.find((column) => column.alias?.name === name);
      return aliased && !enclosingAliases.includes(name)
        ? compile(aliased.expr, [...enclosingAliases, name])
        : resolveColumn(table, name);
    }
    return compileExpression(expression, { resolveName, findRowIdsAt });
  }

  const columns = selectedColumns.map(({ expr, alias }) => ({
    ...compile(expr, alias ? [alias.name] : []),
    name: alias?.name ?? deriveColumnName(expr),
  }));
  const duplicate = columns.find(
    ({ name }, index) => columns.findIndex((other) => other.name === name) < index,
  );
  if (duplicate) throw new SoqlError('query.soql.duplicate-alias', `Duplicate alias ${duplicate.name}`);

  const { distinct, where, groupBy, having, orderBy } = statement;
  const sortKeys = (orderBy ?? []).map(({ by, order }) => {
    const { sql } = compile(by);
    if (distinct && !columns.some((column) => column.sql === sql)) {
      throw createMalformedError('with DISTINCT, every $order expression must be selected');
    }
    return `${sql} ${order === 'DESC' ? 'DESC NULLS FIRST' : 'ASC NULLS LAST'}`;
  });
  // Ties are shuffled differently for each offset, so paging without a unique order loses rows, as it can live.
  const shuffleKey = `hash(concat(${columns.map(({ sql }) => sql).join(',')}, ${offset}))`;

  const clauses = [
    `SELECT ${distinct ? 'DISTINCT' : ''}`,
    columns.map((column, index) => `${formatOutput(column)} AS output_${index}`).join(','),
    `FROM "${table.id}"`,
    where && `WHERE ${coerceType(compile(where), 'boolean', 'WHERE')}`,
    groupBy && `GROUP BY ${groupBy.map((expression) => compile(expression).sql).join(',')}`,
    having && `HAVING ${coerceType(compile(having), 'boolean', 'HAVING')}`,
    `ORDER BY ${[...sortKeys, shuffleKey].join(',')} LIMIT ${limit} OFFSET ${offset}`,
  ];
  return { sql: clauses.filter(Boolean).join(' '), columns };
}
