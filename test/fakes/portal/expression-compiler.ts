import type { Expr, ExprBinary, ExprCall, ExprCast, ExprUnary } from 'pgsql-ast-parser';

import { createMalformedError } from './soql-error';
import { compileFunction, type FindRowIdsAt } from './soql-functions';
import {
  coerceType,
  createMismatchError,
  createNumberLiteral,
  quoteText,
  unifyTypes,
  type TypedSql,
} from './typed-sql';

export interface ExpressionScope {
  resolveName(name: string): TypedSql;
  findRowIdsAt: FindRowIdsAt;
}

function createCondition(sql: string): TypedSql {
  return { sql: `(${sql})`, type: 'boolean' };
}

/** The portal computes in decimal. With binary fractions, `x - x % 0.003` would split one grid cell. */
function compileArithmetic(operator: string, leftSql: string, rightSql: string): TypedSql {
  const sql =
    operator === '*' || operator === '/'
      ? `round(${leftSql} ${operator} ${rightSql}, 10)`
      : `CAST(CAST(${leftSql} AS DECIMAL(18, 8)) ${operator} CAST(${rightSql} AS DECIMAL(18, 8)) AS DOUBLE)`;
  return { sql, type: 'number' };
}

function compileBinary({ op: operator, left, right }: ExprBinary, scope: ExpressionScope): TypedSql {
  const operation = `op$${operator}`;
  const leftValue = compileExpression(left, scope);
  if (operator === 'IN' || operator === 'NOT IN') {
    // The parser reads a list of one value as a parenthesized expression.
    const items = (right.type === 'list' ? right.expressions : [right]).map((item) =>
      compileExpression(item, scope),
    );
    const [leftSql, ...itemSqlTexts] = unifyTypes([leftValue, ...items], operation).sqlTexts;
    return createCondition(`${leftSql} ${operator} (${itemSqlTexts.join(',')})`);
  }

  const operands = [leftValue, compileExpression(right, scope)];
  switch (operator) {
    case 'AND':
    case 'OR':
      return createCondition(
        operands.map((value) => coerceType(value, 'boolean', operation)).join(` ${operator} `),
      );
    case 'LIKE':
    case 'NOT LIKE':
      return createCondition(
        operands.map((value) => coerceType(value, 'text', operation)).join(` ${operator} `),
      );
    case '=':
    case '!=':
    case '<':
    case '<=':
    case '>':
    case '>=':
      return createCondition(unifyTypes(operands, operation).sqlTexts.join(` ${operator} `));
    case '+':
    case '-':
    case '*':
    case '/':
    case '%': {
      const [leftSql = '', rightSql = ''] = operands.map((value) => coerceType(value, 'number', operation));
      return compileArithmetic(operator, leftSql, rightSql);
    }
    default:
      throw createMalformedError(`unsupported operator ${operator}`);
  }
}

function compileUnary({ op: operator, operand }: ExprUnary, scope: ExpressionScope): TypedSql {
  const value = compileExpression(operand, scope);
  switch (operator) {
    case 'IS NULL':
    case 'IS NOT NULL':
      return createCondition(`${value.sql} ${operator}`);
    case 'NOT':
      return createCondition(`NOT ${coerceType(value, 'boolean', 'op$NOT')}`);
    case '-':
      return { sql: `(- ${coerceType(value, 'number', 'op$-')})`, type: 'number' };
    default:
      throw createMalformedError(`unsupported operator ${operator}`);
  }
}

function compileCast({ operand, to: target }: ExprCast, scope: ExpressionScope): TypedSql {
  const value = compileExpression(operand, scope);
  const type = 'name' in target ? target.name : target.kind;
  if (type === value.type) return value;
  if (type === 'number' && value.type === 'text') return { sql: `CAST(${value.sql} AS DOUBLE)`, type };
  if (type === 'text' && value.type === 'number') {
    return { sql: `regexp_replace(CAST(${value.sql} AS VARCHAR), '\\.0$', '')`, type };
  }
  throw createMismatchError(`cast$${type}`, value.type);
}

function compileCall({ function: { name }, args, distinct }: ExprCall, scope: ExpressionScope): TypedSql {
  const [argument] = args;
  if (name === 'count' && argument && args.length === 1) {
    const isStar = argument.type === 'ref' && argument.name === '*';
    const argumentSql = isStar ? '*' : compileExpression(argument, scope).sql;
    return { sql: `count(${distinct ? 'DISTINCT ' : ''}${argumentSql})`, type: 'number' };
  }
  if (distinct) throw createMalformedError(`DISTINCT is unsupported in ${name}`);
  const values = args.map((expression) => compileExpression(expression, scope));
  return compileFunction(name, values, scope.findRowIdsAt);
}

/** Type-checks a SoQL expression and translates it to DuckDB SQL. Throws a `SoqlError`. */
export function compileExpression(expression: Expr, scope: ExpressionScope): TypedSql {
  switch (expression.type) {
    case 'ref':
      return scope.resolveName(expression.name);
    case 'string':
      return { sql: quoteText(expression.value), type: 'text', literal: expression.value };
    case 'integer':
    case 'numeric':
      return createNumberLiteral(expression.value);
    case 'boolean':
      return { sql: String(expression.value), type: 'boolean' };
    case 'null':
      return { sql: 'NULL', type: 'null' };
    case 'binary':
      return compileBinary(expression, scope);
    case 'unary':
      return compileUnary(expression, scope);
    case 'cast':
      return compileCast(expression, scope);
    case 'call':
      return compileCall(expression, scope);
    case 'ternary': {
      const values = [expression.value, expression.lo, expression.hi].map((item) =>
        compileExpression(item, scope),
      );
      const [valueSql, lowSql, highSql] = unifyTypes(values, `op$${expression.op}`).sqlTexts;
      return createCondition(`${valueSql} ${expression.op} ${lowSql} AND ${highSql}`);
    }
    default:
      throw createMalformedError(`unsupported expression ${expression.type}`);
  }
}
