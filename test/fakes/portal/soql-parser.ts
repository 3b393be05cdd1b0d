import { parse, type SelectFromStatement } from 'pgsql-ast-parser';

import { createMalformedError } from './soql-error';

export interface ParsedQuery {
  statement: SelectFromStatement;
  limit: number;
  offset: number;
}

const DEFAULT_LIMIT = 1_000;
const PARAMETER_NAMES = ['$select', '$where', '$group', '$having', '$order', '$limit', '$offset'];
const KEYWORDS = /^(and|as|asc|between|desc|distinct|false|in|is|like|not|null|or|true)$/;
const TOKEN = /'(?:[^']|'')*'|\d*\.?\d+(?:e[-+]?\d+)?|::|:id\b|[a-z_]\w*|<=|>=|<>|!=|--|\S/gi;
const PUNCTUATION = /^(::|<=|>=|<>|!=|[-+*/%=<>(),])$/;

/**
 * Quoting every other word lets PostgreSQL's grammar read `case(…)` and `:id`, and makes its own
 * keywords, such as WHEN, JOIN and SELECT, syntax errors.
 */
function translateToken(token: string): string {
  if (/^'.*'$/s.test(token) || PUNCTUATION.test(token)) return token;
  if (/^\.?\d/.test(token)) return /e/i.test(token) ? Number(token).toFixed(20) : token;
  if (!/^(:id|[a-z_]\w*)$/i.test(token)) throw createMalformedError(`unexpected token ${token}`);
  const word = token.toLowerCase();
  return KEYWORDS.test(word) ? word : `"${word}"`;
}

function translateClause(keyword: string, text: string | null): string {
  if (text === null) return '';
  const tokens = (text.match(TOKEN) ?? []).map(translateToken);
  // PostgreSQL reads a name that follows a value as an alias. SoQL requires AS.
  if (tokens.some((token, index) => token.startsWith('"') && /["')\d]$/.test(tokens[index - 1] ?? ''))) {
    throw createMalformedError(`expected an operator, a comma or AS in ${text}`);
  }
  return `${keyword} ${tokens.join(' ')}`;
}

function readRowCount(parameters: URLSearchParams, name: string, defaultCount: number): number {
  const text = parameters.get(name);
  if (text === null) return defaultCount;
  if (!/^\d{1,15}$/.test(text))
    throw createMalformedError(`${name} must be a whole number, received ${text}`);
  return Number(text);
}

function parseSelect(sql: string): SelectFromStatement {
  try {
    const [statement] = parse(sql);
    if (statement?.type === 'select' && statement.columns?.length) return statement;
  } catch {
    // The parser's message lists its whole grammar, so the error below quotes the query instead.
  }
  throw createMalformedError(sql);
}

export function parseQuery(parameters: URLSearchParams): ParsedQuery {
  parameters.forEach((_, name) => {
    if (!PARAMETER_NAMES.includes(name)) throw createMalformedError(`unsupported parameter ${name}`);
  });
  if (parameters.has('$having') && !parameters.has('$group')) {
    throw createMalformedError('$having requires $group');
  }
  const sql = [
    translateClause('SELECT', parameters.get('$select') ?? '*'),
    'FROM dataset',
    translateClause('WHERE', parameters.get('$where')),
    translateClause('GROUP BY', parameters.get('$group')),
    translateClause('HAVING', parameters.get('$having')),
    translateClause('ORDER BY', parameters.get('$order')),
  ].join(' ');
  return {
    statement: parseSelect(sql),
    limit: readRowCount(parameters, '$limit', DEFAULT_LIMIT),
    offset: readRowCount(parameters, '$offset', 0),
  };
}
