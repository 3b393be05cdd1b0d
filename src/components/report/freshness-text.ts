import { formatShortDate, formatTime, toCalendarDate } from '../../domain/calendar';
import { formatDuration } from '../../domain/format';
import type { Freshness } from '../../domain/report/report-model';

export interface FreshnessNotice {
  kind: 'offline' | 'refreshFailed' | 'notStored';
  message: string;
}

/** Returns "Updated 9:39 AM" on the day of the fetch and "Updated Jan 9" later. Null before the first fetch. */
export function describeUpdateTime({ fetchedAt, isRefreshing }: Freshness, now: number): string | null {
  if (isRefreshing) return 'Updating…';
  if (fetchedAt === null) return null;
  const fetchDate = toCalendarDate(fetchedAt);
  const today = toCalendarDate(now);
  return `Updated ${fetchDate === today ? formatTime(fetchedAt) : formatShortDate(fetchDate, today)}`;
}

/** Returns the notice under the header, or null when the report is current. */
export function createFreshnessNotice(
  { fetchedAt, refreshFailure, isStored }: Freshness,
  { now, isOnline }: { now: number; isOnline: boolean },
): FreshnessNotice | null {
  const age = fetchedAt === null ? null : `This copy is ${formatDuration(now - fetchedAt)} old.`;
  if (!isOnline) {
    return {
      kind: 'offline',
      message: `You’re offline. ${age ?? 'Anything missing loads when you reconnect.'}`,
    };
  }
  if (refreshFailure !== null && age !== null) {
    return { kind: 'refreshFailed', message: `Couldn’t refresh. ${age}` };
  }
  return isStored
    ? null
    : { kind: 'notStored', message: 'This phone couldn’t store the report, so it won’t open offline.' };
}
