import type { DuckDBConnection } from '@duckdb/node-api';

import { quoteText } from '../portal/typed-sql';
import type { TableName } from '../tables';

/** One SELECT per portal table, whose column names are those of the table. Omitted columns stay NULL. */
export type TableQueries = Partial<Record<TableName, string>>;

type WorkingRow = Record<string, string | number>;

export function toSqlList(values: readonly string[]): string {
  return `[${values.map(quoteText).join(', ')}]`;
}

/** Creates a working table with a VARCHAR, BIGINT or DOUBLE column for each property of `rows`. */
export async function createWorkingTable(connection: DuckDBConnection, name: string, rows: WorkingRow[]) {
  const columnTypes = Object.entries(rows[0] ?? {}).map(([column, value]) => {
    if (typeof value === 'string') return [column, 'VARCHAR'];
    return [column, rows.every((row) => Number.isInteger(row[column])) ? 'BIGINT' : 'DOUBLE'];
  });
  const structure = JSON.stringify([Object.fromEntries(columnTypes)]);
  await connection.run(
    `CREATE TABLE ${name} AS SELECT unnest(from_json($1, '${structure}'), recursive := true)`,
    [JSON.stringify(rows)],
  );
}

/**
 * Every random value is a hash of a row key, a salt and the seed, so that it does not depend on the order
 * in which threads process rows.
 */
export function buildMacroSql(seed: number, today: string): string {
  return `
    CREATE MACRO draw_uniform(key, salt) AS (hash(hash(key, salt, ${seed})) % 1000003)::DOUBLE / 1000003;
    CREATE MACRO draw_integer(key, salt, low, high) AS
      (low + floor(draw_uniform(key, salt) * (high - low + 1)))::INTEGER;
    CREATE MACRO draw_item(key, salt, items) AS items[draw_integer(key, salt, 1, len(items))];
    -- Favors the first items of the list.
    CREATE MACRO draw_skewed_item(key, salt, items) AS
      items[1 + floor(pow(draw_uniform(key, salt), 2) * len(items))::INTEGER];
    -- Rounds up or down at random, so that the expected count equals mean.
    CREATE MACRO draw_count(key, salt, mean) AS floor(mean + draw_uniform(key, salt))::INTEGER;
    CREATE MACRO get_today() AS DATE '${today}';
    CREATE MACRO draw_past_date(key, salt, min_age_days, max_age_days) AS
      get_today() - draw_integer(key, salt, min_age_days, max_age_days);
    CREATE MACRO draw_apartment(key, unit_count) AS
      draw_integer(key, 'story', 1, least(ceil(unit_count / 3), 6))
        || draw_item(key, 'door', ['A', 'B', 'C']);
    CREATE MACRO get_borough_name(borough_code) AS
      ['Manhattan', 'Bronx', 'Brooklyn', 'Queens', 'Staten Island'][borough_code];
    CREATE MACRO to_title_case(words) AS
      array_to_string([word[1] || lower(word[2:]) FOR word IN string_split(words, ' ')], ' ');
  `;
}
