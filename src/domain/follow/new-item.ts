import type { Bbl } from '../bbl';
import type { CalendarDate } from '../calendar';
import type { ViolationClass } from '../housing/violations';
import type { FollowedSource } from './saved-place';

/** New items are stored in this shape, so a change to it needs a migration. */
export interface RecordSummary {
  /** What the record is about, in plain words. */
  title: string;
  /** The apartment of a violation, or the descriptor of a service request. */
  detail: string | null;
  violationClass: ViolationClass | null;
  address: string | null;
  bbl: Bbl | null;
}

/** A violation or a service request, as an update check reads it. */
export interface FollowedRecord {
  recordId: string;
  /** The date by which the check selects the record. The city's data has a few future dates. */
  date: CalendarDate;
  /** Every lot number that the record carries. A renumbered lot has two. */
  bbls: Bbl[];
  summary: RecordSummary;
}

export interface NewItem extends RecordSummary {
  /** Increases in the order in which items are found. */
  id: number;
  source: FollowedSource;
  recordId: string;
  /** The record's date, or the day it was found if that is earlier. */
  date: CalendarDate;
}

/** The records to fetch: those of some lots or postal ZIP codes, dated `startDate` or later. */
export interface RecordSelection {
  area: { kind: 'lots'; bbls: readonly Bbl[] } | { kind: 'zips'; zips: readonly string[] };
  startDate: CalendarDate;
}
