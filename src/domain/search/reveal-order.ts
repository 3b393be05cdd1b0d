import type { SearchSource } from './search-plan';

const LOCAL_SOURCES: readonly SearchSource[] = ['zip', 'neighborhood', 'school'];

interface RevealInput {
  revealedSources: readonly SearchSource[];
  /** The likeliest first. */
  plannedSources: readonly SearchSource[];
  settledSources: readonly SearchSource[];
  /** True once a slow source must no longer hold back the sources after it. */
  hasHoldExpired: boolean;
}

/**
 * Returns the groups to show, in order. Groups are only appended, so a row never moves once it can be tapped.
 * A remote group waits briefly for the likelier groups, and a local group never waits.
 */
export function appendRevealedSources(input: RevealInput): SearchSource[] {
  const { revealedSources, plannedSources, settledSources, hasHoldExpired } = input;
  const newSources = plannedSources.filter((source, index) => {
    if (revealedSources.includes(source) || !settledSources.includes(source)) return false;
    if (hasHoldExpired || LOCAL_SOURCES.includes(source)) return true;
    return plannedSources
      .slice(0, index)
      .every((likelier) => settledSources.includes(likelier) || revealedSources.includes(likelier));
  });
  return [...revealedSources, ...newSources];
}
