import { BUILDING_TABLES } from './table-definitions/building-tables';
import { SURROUNDINGS_TABLES } from './table-definitions/surroundings-tables';

export type { ColumnType, TableDefinition } from './table-definitions/table-definition';

/** The columns of each dataset that the fake portal serves. The contract tests compare them with the portal's schemas. */
export const TABLES = { ...BUILDING_TABLES, ...SURROUNDINGS_TABLES };

export type TableName = keyof typeof TABLES;

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];
