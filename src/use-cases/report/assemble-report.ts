import { descending, sum } from 'd3-array';

import type { CalendarDate } from '../../domain/calendar';
import { redactBlockedWords } from '../../domain/report/blocklist';
import { combineFreshness } from '../../domain/report/freshness';
import {
  SECTION_TITLES,
  type PinnedStatus,
  type Question,
  type Report,
  type ReportRow,
  type Section,
  type SectionName,
  type SourceDate,
  type UnavailableStatus,
} from '../../domain/report/report-model';
import { describeUnreadableRows } from '../../domain/report/report-text';
import { mergeSourceDates } from '../../domain/report/source-dates';
import { summarizeStandouts } from '../../domain/report/standout-summary';
import type { ReadResource, ReadyState, ResourceScope, ResourceState } from '../resources/resource';

export type SectionContent = {
  /** A status can be pinned even when the rest of its section is unavailable. */
  pinnedStatuses?: PinnedStatus[];
} & (
  | { status: UnavailableStatus }
  | {
      status: 'ok' | 'empty';
      asOf: CalendarDate | null;
      rows: ReportRow[];
      questions?: Question[];
      /** The dates of bundled figures. Those of fetched resources are collected from `read`. */
      bundledSources?: SourceDate[];
    }
);

export interface SectionDefinition<Context> {
  name: SectionName;
  buildContent(context: Context, read: ReadResource): SectionContent;
}

export type ReportHeader = Pick<
  Report,
  | 'place'
  | 'title'
  | 'isTitleLoading'
  | 'subtitle'
  | 'headerFacts'
  | 'coverageNotes'
  | 'relatedLinks'
  | 'officialLinks'
>;

export interface AssembledReport {
  report: Report;
  /** The keys of the resources that each section read, to retry that section alone. */
  resourceKeysBySection: Partial<Record<SectionName, string[]>>;
}

interface ResourceRead {
  scope: ResourceScope;
  state: ResourceState<unknown>;
}

const MAX_QUESTION_COUNT = 5;

function listReadyStates(reads: Iterable<ResourceRead>, scopes: ResourceScope[]): ReadyState<unknown>[] {
  return [...reads].flatMap(({ scope, state }) =>
    state.status === 'ready' && scopes.includes(scope) ? [state] : [],
  );
}

function countUnreadableRows(reads: Iterable<ResourceRead>, scopes: ResourceScope[]): number {
  return sum(listReadyStates(reads, scopes), (state) => state.unreadableRowCount);
}

/** A figure that can be too low is never a favorable standout. */
function withholdFavorableStandout(row: ReportRow): ReportRow {
  if (!('metric' in row) || row.metric.standout === null) return row;
  return { ...row, metric: { ...row.metric, standout: { ...row.metric.standout, canBeFavorable: false } } };
}

function createSection(name: SectionName, content: SectionContent, unreadableRowCount: number): Section {
  const title = SECTION_TITLES[name];
  if (!('rows' in content)) return { name, title, status: content.status };
  if (unreadableRowCount === 0)
    return { name, title, status: content.status, asOf: content.asOf, rows: content.rows };
  const note: ReportRow = {
    kind: 'note',
    key: `${name}UnreadableRows`,
    text: describeUnreadableRows(unreadableRowCount),
  };
  return {
    name,
    title,
    status: 'ok',
    asOf: content.asOf,
    rows: [...content.rows.map(withholdFavorableStandout), note],
  };
}

function selectQuestions(questions: Question[]): Question[] {
  return questions
    .sort((first, second) => descending(first.priority, second.priority))
    .slice(0, MAX_QUESTION_COUNT)
    .map((question) => ({
      ...question,
      text: redactBlockedWords(question.text),
      finding: redactBlockedWords(question.finding),
    }));
}

/** Builds each section, and derives the standouts, questions, source dates and age from what they read. */
export function assembleReport<Context>(
  header: ReportHeader,
  definitions: readonly SectionDefinition<Context>[],
  context: Context,
  read: ReadResource,
): AssembledReport {
  const isBuilding = header.place.kind === 'building';
  // A building's raw figures never come from a baseline, so an older baseline does not date them.
  const figureScopes: ResourceScope[] = isBuilding
    ? ['place', 'citywide']
    : ['place', 'citywide', 'baseline'];

  const results = definitions.map(({ name, buildContent }) => {
    const reads = new Map<string, ResourceRead>();
    const content = buildContent(context, (resource) => {
      const state = read(resource);
      reads.set(resource.key, { scope: resource.scope, state });
      return state;
    });
    const unreadableRowCount = countUnreadableRows(reads.values(), figureScopes);
    return { content, reads, section: createSection(name, content, unreadableRowCount) };
  });

  const sections = results.map(({ section }) => section);
  const loadedContents = results.flatMap(({ content }) => ('rows' in content ? [content] : []));
  const allReads = results.flatMap(({ reads }) => [...reads.values()]);
  const pinnedStatuses = results.flatMap(({ content }) => content.pinnedStatuses ?? []);

  return {
    report: {
      ...header,
      pinnedStatuses,
      sections,
      standouts: summarizeStandouts({
        sections,
        hasPinnedStatus: pinnedStatuses.length > 0,
        hasUnreadableRows: countUnreadableRows(allReads, figureScopes) > 0,
        comparisonArea: isBuilding ? 'the ZIP' : 'the city',
      }),
      questions: selectQuestions(loadedContents.flatMap((content) => content.questions ?? [])),
      sources: mergeSourceDates([
        ...listReadyStates(allReads, figureScopes).flatMap((state) => state.sources),
        ...loadedContents.flatMap((content) => content.bundledSources ?? []),
      ]),
      freshness: combineFreshness(listReadyStates(allReads, ['place'])),
    },
    resourceKeysBySection: Object.fromEntries(
      results.map(({ section, reads }) => [section.name, [...reads.keys()]]),
    ),
  };
}
