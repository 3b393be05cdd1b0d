import type { CalendarDate } from '../../domain/calendar';
import type { DataSourceKey } from '../../domain/data-sources';
import { combineFreshness } from '../../domain/report/freshness';
import type { Freshness, ReportLink, UnavailableStatus } from '../../domain/report/report-model';
import type { BuildingContext } from '../report/building-context';
import { getAsOf, type ReadResource, type ReadyState } from '../resources/resource';

export interface RecordDetails {
  fields: { label: string; text: string }[];
  officialLink: ReportLink | null;
}

/** One row of a record list, in the words that users see. It is plain JSON. */
export interface RecordEntry {
  id: string;
  title: string;
  subtitle: string | null;
  /** Consecutive entries with the same label form one card under it. */
  groupLabel?: string;
  tag?: { kind: 'violationClass' | 'grade'; letter: string; name: string };
  /** A short status, such as "Open". */
  badge?: { label: string; isHazard: boolean };
  /** What a tap shows: the record's details, or another screen. */
  destination: { details: RecordDetails } | { path: string } | null;
}

export interface LoadedRecordList {
  status: 'ready';
  entries: RecordEntry[];
  /** States the total, which does not depend on the loaded pages. Null until it is known. */
  summary: string | null;
  /** "available" means that more records exist and have not been requested. */
  nextPage: 'none' | 'available' | UnavailableStatus;
  asOf: CalendarDate;
  freshness: Freshness;
  unreadableRowCount: number;
}

/** "noPosition" means that a list of nearby records has no point to start from. */
export type RecordList = LoadedRecordList | { status: UnavailableStatus | 'noPosition' };

export interface RecordListDefinition {
  title: string;
  emptyMessage: string;
  /** What the list covers and what it leaves out. */
  footnote: string;
  getOfficialLink?(context: BuildingContext): ReportLink;
  readList(context: BuildingContext, read: ReadResource, pageCount: number): RecordList;
}

/** Creates a list whose entries all come from one resource. */
export function createCompleteList(
  state: ReadyState<unknown>,
  source: DataSourceKey,
  content: Pick<LoadedRecordList, 'entries' | 'summary'>,
): LoadedRecordList {
  return {
    status: 'ready',
    ...content,
    nextPage: 'none',
    asOf: getAsOf(state, source),
    freshness: combineFreshness([state]),
    unreadableRowCount: state.unreadableRowCount,
  };
}

/** Keeps the fields that have a text. */
export function createDetails(
  texts: Record<string, string | null>,
  officialLink: ReportLink | null,
): { details: RecordDetails } {
  const fields = Object.entries(texts).flatMap(([label, text]) => (text === null ? [] : [{ label, text }]));
  return { details: { fields, officialLink } };
}
