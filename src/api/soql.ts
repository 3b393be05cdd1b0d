import type { BoundingBox, Coordinates } from '../domain/coordinates';

/** SoQL text in which every value is escaped. Create it with the `soql` tag. */
export interface SoqlExpression {
  readonly soqlText: string;
}

type SoqlValue = string | number | SoqlExpression | readonly (string | number)[];

/** `select`, `group` and `order` hold constant text only. Values belong in a `SoqlExpression`. */
export interface SoqlQuery {
  select: readonly (string | SoqlExpression)[];
  where?: SoqlExpression;
  group?: readonly string[];
  having?: SoqlExpression;
  order?: readonly string[];
  limit: number;
  offset?: number;
}

function serializeValue(value: SoqlValue): string {
  if (typeof value === 'string') return `'${value.replaceAll("'", "''")}'`;
  if (typeof value === 'number') {
    if (!Number.isFinite(value)) throw new RangeError(`SoQL number must be finite, received ${value}`);
    return String(value);
  }
  if ('soqlText' in value) return value.soqlText;
  if (value.length === 0) throw new RangeError('SoQL list must have at least one value');
  return `(${value.map(serializeValue).join(',')})`;
}

/** Template tag: a string becomes a quoted literal, an array a parenthesized list, and an expression nests. */
export function soql(fragments: TemplateStringsArray, ...values: SoqlValue[]): SoqlExpression {
  const soqlText = fragments.reduce((text, fragment, index) => {
    const value = values[index];
    return text + fragment.replace(/\s+/g, ' ') + (value === undefined ? '' : serializeValue(value));
  }, '');
  return { soqlText };
}

function joinConditions(operator: 'AND' | 'OR', conditions: readonly (SoqlExpression | null)[]) {
  const texts = conditions.flatMap((condition) => (condition?.soqlText ? [`(${condition.soqlText})`] : []));
  return { soqlText: texts.join(` ${operator} `) };
}

/** Joins the non-null conditions with AND. */
export function matchAll(...conditions: (SoqlExpression | null)[]): SoqlExpression {
  return joinConditions('AND', conditions);
}

/** Joins the non-null conditions with OR. Nest the result with `matchAll`, which adds parentheses. */
export function matchAny(...conditions: (SoqlExpression | null)[]): SoqlExpression {
  const expression = joinConditions('OR', conditions);
  // An empty expression would drop the filter and match every row.
  if (!expression.soqlText) throw new RangeError('matchAny requires at least one non-null condition');
  return expression;
}

/** Matches rows of a dataset with numeric `latitude` and `longitude` columns. */
export function matchBoundingBox({ south, west, north, east }: BoundingBox): SoqlExpression {
  return soql`latitude BETWEEN ${south} AND ${north} AND longitude BETWEEN ${west} AND ${east}`;
}

/** Matches rows whose `the_geom` polygon contains the point. */
export function matchPolygonAt({ lat, lon }: Coordinates): SoqlExpression {
  return soql`intersects(the_geom, ${`POINT(${lon} ${lat})`})`;
}

function listSelectTexts(query: SoqlQuery): string[] {
  return query.select.map((column) => (typeof column === 'string' ? column : column.soqlText));
}

/** Returns the name that each selected column has in a response row: its alias, or its own name. */
export function listOutputNames(query: SoqlQuery): string[] {
  return listSelectTexts(query).flatMap((text) => /(?:^| AS )(\w+)$/.exec(text)?.[1] ?? []);
}

/** Returns the SODA 2.1 URL parameters of `query`. */
export function serializeQuery(query: SoqlQuery): Record<string, string> {
  const parameters = {
    $select: listSelectTexts(query).join(','),
    $where: query.where?.soqlText,
    $group: query.group?.join(','),
    $having: query.having?.soqlText,
    $order: query.order?.join(','),
    $limit: String(query.limit),
    $offset: query.offset ? String(query.offset) : undefined,
  };
  return Object.fromEntries(
    Object.entries(parameters).flatMap(([name, text]) => (text ? [[name, text]] : [])),
  );
}
