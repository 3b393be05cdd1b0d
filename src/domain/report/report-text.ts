import { formatShortDate, type CalendarDate } from '../calendar';
import { DETAIL_SEPARATOR, formatCount, formatQuantity } from '../format';
import type { ChartBar, Count, RowVisual, UnavailableStatus } from './report-model';

export const UNAVAILABLE_TEXT: Record<UnavailableStatus, string> = {
  loading: 'Still loading',
  error: 'Couldn’t load',
  offline: 'Not available offline',
};

function formatCounts(counts: readonly Count[]): string {
  return counts.map(({ label, count }) => `${label}: ${formatCount(count)}`).join(', ');
}

export function listTrendCounts(bars: readonly ChartBar[]): Count[] {
  return bars.map(({ label, value }) => ({ label, count: value }));
}

/** Returns the text equivalent of a chart. */
export function describeVisual(visual: RowVisual): string {
  switch (visual.kind) {
    case 'trend':
      return formatCounts(listTrendCounts(visual.bars));
    case 'breakdown':
      return formatCounts(visual.counts);
    case 'grades':
      return [
        { label: 'A', count: visual.gradeACount },
        { label: 'B', count: visual.gradeBCount },
        { label: 'C', count: visual.gradeCCount },
        { label: 'pending', count: visual.pendingCount },
      ]
        .flatMap(({ label, count }) => (count > 0 ? [`${formatCount(count)} ${label}`] : []))
        .join(DETAIL_SEPARATOR);
  }
}

export function describeUnreadableRows(unreadableRowCount: number): string {
  return `${formatQuantity(unreadableRowCount, 'entry', 'entries')} in the city’s data couldn’t be read, so these figures may be too low.`;
}

/** Returns "As of Apr 17", with the year for a date over six months before `today`. */
export function describeAsOf(asOf: CalendarDate, today: CalendarDate): string {
  return `As of ${formatShortDate(asOf, today)}`;
}
