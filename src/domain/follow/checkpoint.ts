import { addCalendarDays, toCalendarDate, type CalendarDate } from '../calendar';
import { deduplicateBy } from '../collections';
import type { FollowedRecord } from './new-item';

/** The city publishes a record days after its date, so each query overlaps the previous one by this much. */
const PUBLICATION_DELAY_DAYS = 14;
/** The first fetch reaches further back, since the age of the replica that will answer is unknown. */
const MAX_REPLICA_AGE_DAYS = 7;
/** An id stays known this long after it leaves the window, in case the city corrects the record's date. */
const KNOWN_ID_RETENTION_DAYS = 30;

/** The progress of one dataset for one saved place. */
export interface Checkpoint {
  checkedAt: number;
  /** Where the next query starts. It never moves back, so a pruned id is never compared again. */
  windowStart: CalendarDate;
}

export interface RecordFetch {
  startedAt: number;
  startDate: CalendarDate;
  /** The publication date of the replica that answered, if it stated one. */
  asOf: CalendarDate | null;
  records: readonly FollowedRecord[];
}

/** `checkpoint` is null before the first successful fetch. */
export function getQueryStartDate(checkpoint: Checkpoint | null, today: CalendarDate): CalendarDate {
  return checkpoint?.windowStart ?? addCalendarDays(today, -PUBLICATION_DELAY_DAYS - MAX_REPLICA_AGE_DAYS);
}

/** `checkpoint` is the value at commit time: an overlapping check may have advanced it since `recordFetch` started. */
export function advanceCheckpoint(checkpoint: Checkpoint | null, recordFetch: RecordFetch): Checkpoint {
  const fetchDate = toCalendarDate(recordFetch.startedAt);
  // A stale replica lacks what was published after its own date.
  const coveredDate =
    recordFetch.asOf !== null && recordFetch.asOf < fetchDate ? recordFetch.asOf : fetchDate;
  const nextStart = addCalendarDays(coveredDate, -PUBLICATION_DELAY_DAYS);
  const currentStart = checkpoint?.windowStart ?? recordFetch.startDate;
  const isWindowCovered = recordFetch.startDate <= currentStart;
  return {
    checkedAt: recordFetch.startedAt,
    windowStart: isWindowCovered && nextStart > currentStart ? nextStart : currentStart,
  };
}

/** The first fetch has no new records: it only establishes the known ids. */
export function selectNewRecords(
  checkpoint: Checkpoint | null,
  records: readonly FollowedRecord[],
  knownIds: Pick<ReadonlySet<string>, 'has'>,
): FollowedRecord[] {
  if (checkpoint === null) return [];
  return deduplicateBy(records, (record) => record.recordId).filter(
    (record) => record.date >= checkpoint.windowStart && !knownIds.has(record.recordId),
  );
}

/** Known ids dated before the result can be deleted. */
export function getPruneDate({ windowStart }: Checkpoint): CalendarDate {
  return addCalendarDays(windowStart, -KNOWN_ID_RETENTION_DAYS);
}

/** A checkpoint in the future, after the clock was set back, counts as due. */
export function isCheckDue(checkpoint: Checkpoint | null, now: number, intervalMs: number): boolean {
  return checkpoint === null || now < checkpoint.checkedAt || now - checkpoint.checkedAt >= intervalMs;
}
