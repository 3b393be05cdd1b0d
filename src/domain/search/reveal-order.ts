import type { SearchSource } from './search-plan';

const LOCAL_SOURCES: readonly SearchSource[] = ['zip', 'neighborhood', 'school'];

interface RevealInput {
  revealedSources: readonly SearchSource[];
  /** The likeliest first. */
  plannedSources: readonly SearchSource[];
  settledSources: readonly SearchSource[];
  /** True once a slow source must no longer delay the sources after it. */
  hasTimedOut: boolean;
}

/**
 * Returns the groups to show, in order. Groups are only appended, so a row never moves once it can be tapped.
 * A remote group waits briefly for the likelier groups, and a local group never waits.
 */
export function appendRevealedSources(input: RevealInput): SearchSource[] {
  const { revealedSources, plannedSources, settledSources, hasTimedOut } = input;
  const newSources = plannedSources.filter((source, index) => {
    if (revealedSources.includes(source) || !settledSources.includes(source)) return false;
    if (hasTimedOut || LOCAL_SOURCES.includes(source)) return true;
    return plannedSources
      .slice(0, index)
      .every(
        (earlierSource) => settledSources.includes(earlierSource) || revealedSources.includes(earlierSource),
      );
  });
  return [...revealedSources, ...newSources];
}
