import type { Question, ReportRow } from '../../domain/report/report-model';
import type { ResourceState } from '../resources/resource';

/** The rows and questions that one request contributes to a section. */
export interface ReportPart {
  rows: ReportRow[];
  questions: Question[];
}

export const EMPTY_PART: ReportPart = { rows: [], questions: [] };

/** Builds the part from its data. Without the data it is one "unavailable" row, which never reads as a zero. */
export function buildPart<Data>(
  state: ResourceState<Data>,
  placeholder: { key: string; label: string },
  buildFromData: (data: Data) => ReportPart,
): ReportPart {
  if (state.status === 'ready') return buildFromData(state.data);
  return { rows: [{ kind: 'unavailable', ...placeholder, status: state.status }], questions: [] };
}

export function mergeParts(parts: readonly ReportPart[]): ReportPart & { status: 'ok' | 'empty' } {
  const rows = parts.flatMap((part) => part.rows);
  const isEmpty = rows.every((row) => row.kind === 'metric' && row.metric.value === 0);
  return { status: isEmpty ? 'empty' : 'ok', rows, questions: parts.flatMap((part) => part.questions) };
}
