import { max } from 'd3-array';

import { formatList } from '../format';
import {
  listSectionMetrics,
  listSectionRows,
  type Section,
  type StandoutSummary,
  type UnavailableStatus,
} from './report-model';
import { selectStandouts } from './standouts';

interface SummaryInput {
  sections: readonly Section[];
  hasPinnedStatus: boolean;
  /** True when rows about the place were unreadable, so that a finding can be missing. */
  hasUnreadableRows?: boolean;
  /** "the ZIP" for a building, "the city" for a ZIP area. */
  comparisonArea: string;
}

function hasStatus(section: Section, status: UnavailableStatus): boolean {
  return (
    section.status === status ||
    listSectionRows(section).some((row) => row.kind === 'unavailable' && row.status === status)
  );
}

function hasRankStatus(section: Section, status: 'loading' | 'failed'): boolean {
  return listSectionMetrics(section).some((metric) => metric.rank.status === status);
}

function describeFailures(sections: readonly Section[]): string | null {
  const failedSections = sections.filter(
    (section) => hasStatus(section, 'error') || hasStatus(section, 'offline'),
  );
  if (failedSections.length === 0) {
    return sections.some((section) => hasRankStatus(section, 'failed')) ? 'Some ranks couldn’t load.' : null;
  }
  const isPlural = failedSections.length > 1;
  const subject =
    failedSections.length > 3
      ? `${failedSections.length} sections`
      : `The ${formatList(failedSections.map((section) => section.title))} section${isPlural ? 's' : ''}`;
  return failedSections.every((section) => hasStatus(section, 'offline'))
    ? `${subject} ${isPlural ? 'aren’t' : 'isn’t'} available offline.`
    : `${subject} couldn’t load.`;
}

export function summarizeStandouts({
  sections,
  hasPinnedStatus,
  hasUnreadableRows = false,
  comparisonArea,
}: SummaryInput): StandoutSummary {
  const items = selectStandouts(
    sections.flatMap((section) =>
      listSectionMetrics(section).map((metric) => ({ sectionName: section.name, metric })),
    ),
  );
  const isLoading = sections.some(
    (section) => hasStatus(section, 'loading') || hasRankStatus(section, 'loading'),
  );
  const failureText =
    describeFailures(sections) ?? (hasUnreadableRows ? 'Some of the city’s data couldn’t be read.' : null);

  function createMessage(): string | null {
    if (failureText !== null) {
      return items.length > 0
        ? failureText
        : `Nothing ${hasPinnedStatus ? 'else ' : ''}so far. ${failureText}`;
    }
    if (isLoading) return 'Still comparing with the rest of the city…';
    if (items.length > 0) return null;
    return `Nothing ${hasPinnedStatus ? 'else' : 'unusual'} stands out compared with ${comparisonArea}.`;
  }

  const asOf = max(sections, (section) => ('asOf' in section ? section.asOf : undefined)) ?? null;
  return { items, isLoading, message: createMessage(), asOf };
}
