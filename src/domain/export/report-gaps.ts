import { formatList } from '../format';
import {
  listSectionMetrics,
  listSectionRows,
  type Report,
  type Section,
  type UnavailableStatus,
} from '../report/report-model';
import { UNAVAILABLE_TEXT } from '../report/report-text';

/** A section, or a part of one, that an export made now would lack. */
export interface ReportGap {
  label: string;
  status: UnavailableStatus;
}

const STATUS_ORDER: UnavailableStatus[] = ['error', 'offline', 'loading'];

function listSectionGaps(section: Section): ReportGap[] {
  if (!('rows' in section)) return [{ label: section.title, status: section.status }];
  const statuses = listSectionRows(section).flatMap((row) =>
    row.kind === 'unavailable' ? [row.status] : [],
  );
  return [...new Set(statuses)].map((status) => ({ label: `part of ${section.title}`, status }));
}

export function listReportGaps({ sections }: Pick<Report, 'sections'>): ReportGap[] {
  const gaps = sections.flatMap(listSectionGaps);
  const rankStatuses = sections.flatMap(listSectionMetrics).map((metric) => metric.rank.status);
  if (rankStatuses.includes('failed')) gaps.push({ label: 'some ranks', status: 'error' });
  if (rankStatuses.includes('loading')) gaps.push({ label: 'some ranks', status: 'loading' });
  return gaps;
}

/** Returns "Couldn’t load: Flood and Schools. Still loading: some ranks.", or null without gaps. */
export function describeReportGaps(gaps: readonly ReportGap[]): string | null {
  const sentences = STATUS_ORDER.flatMap((status) => {
    const labels = gaps.filter((gap) => gap.status === status).map((gap) => gap.label);
    return labels.length === 0 ? [] : [`${UNAVAILABLE_TEXT[status]}: ${formatList(labels)}.`];
  });
  return sentences.length === 0 ? null : sentences.join(' ');
}

/** Returns the share of sections, from 0 to 1, that have nothing left to load. */
export function computeLoadProgress({ sections }: Pick<Report, 'sections'>): number {
  const settledSections = sections.filter((section) =>
    listReportGaps({ sections: [section] }).every((gap) => gap.status !== 'loading'),
  );
  return sections.length === 0 ? 1 : settledSections.length / sections.length;
}
