import { useState } from 'react';

import { orderRowsByKeys, type Comparison, type ComparisonRow } from '../../domain/compare/compare-reports';
import { useHasTimedOut } from '../../hooks/use-has-timed-out';

/** How long the rows wait for the ranks that order them. */
const RANK_TIMEOUT_MS = 4000;

export type RowOrder =
  | { status: 'waiting' }
  /** "provisional" while ranks load; "outdated" once they would put the rows in another order. */
  | { status: 'sorted' | 'provisional' | 'outdated'; rows: ComparisonRow[]; sortRows: () => void };

/** Fixes the order of the rows when they first show. Only `sortRows` changes it, so rows do not move while they are read. */
export function useRowOrder({ metricRows, isLoading }: Comparison): RowOrder {
  const hasTimedOut = useHasTimedOut(RANK_TIMEOUT_MS);
  const [shownKeys, setShownKeys] = useState<string[]>([]);

  const isWaiting = isLoading && shownKeys.length === 0 && (!hasTimedOut || metricRows.length === 0);
  if (isWaiting) return { status: 'waiting' };

  const rows = orderRowsByKeys(metricRows, shownKeys);
  if (rows.some((row) => !shownKeys.includes(row.key))) setShownKeys(rows.map((row) => row.key));
  const sortRows = () => setShownKeys(metricRows.map((row) => row.key));
  if (isLoading) return { status: 'provisional', rows, sortRows };
  const isSorted = rows.every((row, index) => row === metricRows[index]);
  return { status: isSorted ? 'sorted' : 'outdated', rows, sortRows };
}
