import { ascending } from 'd3-array';

import { deduplicateBy } from '../collections';
import { DATA_SOURCES } from '../data-sources';
import type { SourceDate } from './report-model';

const SOURCE_ORDER = Object.keys(DATA_SOURCES);

/** Keeps the oldest date of each source, in the order of `DATA_SOURCES`. */
export function mergeSourceDates(sourceDates: readonly SourceDate[]): SourceDate[] {
  const sortedDates = [...sourceDates].sort(
    (first, second) =>
      SOURCE_ORDER.indexOf(first.source) - SOURCE_ORDER.indexOf(second.source) ||
      ascending(first.asOf, second.asOf),
  );
  return deduplicateBy(sortedDates, (entry) => entry.source);
}
