import { min } from 'd3-array';

import type { CalendarDate } from '../../domain/calendar';
import type { Coordinates } from '../../domain/coordinates';
import type { Question, ReportRow, UnavailableStatus } from '../../domain/report/report-model';
import type { ReadResource } from '../resources/resource';
import type { SectionContent } from './assemble-report';
import { readCoordinates, type BuildingContext } from './building-context';

/** Rows that load and fail together. `asOf` is null for rows from a fixed map, whose age does not date the section. */
export type SectionPart =
  | { status: 'ready'; asOf: CalendarDate | null; rows: ReportRow[]; questions?: Question[] }
  | { status: UnavailableStatus; key: string; label: string };

const STATUS_PRECEDENCE: UnavailableStatus[] = ['loading', 'offline', 'error'];

export function createNotePart(key: string, text: string): SectionPart {
  return { status: 'ready', asOf: null, rows: [{ kind: 'note', key, text }] };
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
  subject: { key: string; label: string },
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
