import type { CalendarDate } from '../../domain/calendar';
import type { DataSourceKey } from '../../domain/data-sources';
import type { Question, ReportRow } from '../../domain/report/report-model';
import { getAsOf, type ResourceState } from '../resources/resource';
import type { SectionPart } from './section-parts';

/** The rows and questions that one request contributes to a section. */
export interface PartContent {
  rows: ReportRow[];
  questions: Question[];
}

export const NO_CONTENT: PartContent = { rows: [], questions: [] };

export function createReadyPart(content: PartContent, asOf: CalendarDate | null = null): SectionPart {
  return { status: 'ready', asOf, ...content };
}

/** `key` and `label` name the part while its data is missing. A part with a `datingSource` dates its section. */
export function buildPart<Data>(
  state: ResourceState<Data>,
  { key, label, datingSource }: { key: string; label: string; datingSource?: DataSourceKey },
  buildContent: (data: Data) => PartContent,
): SectionPart {
  if (state.status !== 'ready') return { status: state.status, key, label };
  return createReadyPart(buildContent(state.data), datingSource && getAsOf(state, datingSource));
}
