export type ColumnType = 'floating_timestamp' | 'location' | 'multipolygon' | 'number' | 'text';

export interface TableDefinition {
  /** The portal's dataset id, which is also the DuckDB table name. */
  id: string;
  domain: string;
  columns: Record<string, ColumnType>;
}
