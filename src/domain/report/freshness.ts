import { min } from 'd3-array';

import type { Freshness } from './report-model';

/** Returns the freshness of the whole: the oldest fetch time, and any refresh, failure or unstored part. */
export function combineFreshness(parts: readonly Freshness[]): Freshness {
  return {
    fetchedAt: min(parts, (part) => part.fetchedAt) ?? null,
    isRefreshing: parts.some((part) => part.isRefreshing),
    refreshFailure: parts.find((part) => part.refreshFailure !== null)?.refreshFailure ?? null,
    isStored: parts.every((part) => part.isStored),
  };
}
