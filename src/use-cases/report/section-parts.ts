import { min } from 'd3-array';

import type { CalendarDate } from '../../domain/calendar';
import type { Coordinates } from '../../domain/coordinates';
import type { DataSourceKey } from '../../domain/data-sources';
import type { Question, ReportRow, UnavailableStatus } from '../../domain/report/report-model';
import { getAsOf, type ReadResource, type ResourceState } from '../resources/resource';
import type { SectionContent } from './assemble-report';
import { readCoordinates, type BuildingContext } from './building-context';

/** The rows and questions that one resource contributes to a section. */
export interface PartContent {
  rows: ReportRow[];
  questions?: Question[];
}

/** Names a part while its data is missing. */
export interface PartSubject {
  key: string;
  label: string;
}

/** Rows that load and fail together. `asOf` is null for rows from a fixed map, whose age does not date the section. */
export type SectionPart =
  | ({ status: 'ready'; asOf: CalendarDate | null } & PartContent)
  | ({ status: UnavailableStatus } & PartSubject);

export const NO_CONTENT: PartContent = { rows: [] };

const STATUS_PRECEDENCE: UnavailableStatus[] = ['loading', 'offline', 'error'];

export function createReadyPart(content: PartContent, asOf: CalendarDate | null = null): SectionPart {
  return { status: 'ready', asOf, ...content };
}

export function createNotePart(key: string, text: string): SectionPart {
  return createReadyPart({ rows: [{ kind: 'note', key, text }] });
}

/** Builds the part of one resource. The publication date of `asOfSource`, if given, dates the section. */
export function buildPart<Data>(
  state: ResourceState<Data>,
  { key, label, asOfSource }: PartSubject & { asOfSource?: DataSourceKey },
  buildContent: (data: Data) => PartContent,
): SectionPart {
  if (state.status !== 'ready') return { status: state.status, key, label };
  return createReadyPart(buildContent(state.data), asOfSource && getAsOf(state, asOfSource));
}

/** The section is unavailable only when every part is. Otherwise each missing part is one row. */
export function combineParts(parts: readonly SectionPart[], today: CalendarDate): SectionContent {
  const readyParts = parts.filter((part) => part.status === 'ready');
  if (readyParts.length === 0) {
    return {
      status: STATUS_PRECEDENCE.find((status) => parts.some((part) => part.status === status)) ?? 'error',
    };
  }
  return {
    status: 'ok',
    asOf: min(readyParts, (part) => part.asOf) ?? today,
    questions: readyParts.flatMap((part) => part.questions ?? []),
    rows: parts.flatMap((part): ReportRow[] =>
      part.status === 'ready' ? part.rows : [{ kind: 'unavailable', ...part }],
    ),
  };
}

/** Builds the parts that need the building's position. `subject` names them when there is none. */
export function buildPartsAtPosition(
  context: BuildingContext,
  read: ReadResource,
  subject: PartSubject,
  buildParts: (origin: Coordinates) => SectionPart[],
): SectionPart[] {
  const position = readCoordinates(context, read);
  if (position.status !== 'ready') return [{ status: position.status, ...subject }];
  if (position.coordinates !== null) return buildParts(position.coordinates);
  return [
    createNotePart(
      subject.key,
      `${subject.label}: unknown, because the city has no map position for this lot.`,
    ),
  ];
}
