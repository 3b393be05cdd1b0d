import { useState } from 'react';

import { appendRevealedSources } from '../../domain/search/reveal-order';
import type { SearchSource } from '../../domain/search/search-plan';
import { useHasTimedOut } from '../../hooks/use-has-timed-out';
import { SEARCH_DEBOUNCE_MS } from '../../hooks/use-remote-search';

/** One usual round trip after the debounce. */
const REVEAL_TIMEOUT_MS = SEARCH_DEBOUNCE_MS + 300;

/** Returns the groups to show, in an order that only grows. Remount the caller when the search text changes. */
export function useRevealedSources(plannedSources: SearchSource[], settledSources: SearchSource[]) {
  const [previousSources, setPreviousSources] = useState<SearchSource[]>([]);
  const hasTimedOut = useHasTimedOut(REVEAL_TIMEOUT_MS);

  const revealedSources = appendRevealedSources({
    revealedSources: previousSources,
    plannedSources,
    settledSources,
    hasTimedOut,
  });
  if (revealedSources.length > previousSources.length) setPreviousSources(revealedSources);
  return revealedSources;
}
