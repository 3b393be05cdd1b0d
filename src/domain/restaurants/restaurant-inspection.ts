import { descending, groups, max } from 'd3-array';

import type { Bbl, Borough } from '../bbl';
import type { CalendarDate } from '../calendar';
import { deduplicateBy } from '../collections';
import { POSTED_GRADES, type GradedInspection, type PostedGrade, type Restaurant } from './restaurant';

export type InspectionOutcome = 'closed' | 'reopened';

/** One row of the city's table: an inspection with at most one of its findings. */
export interface InspectionRecord extends GradedInspection {
  score: number | null;
  type: string | null;
  outcome: InspectionOutcome | null;
  findingText: string | null;
  isCritical: boolean;
}

export interface Finding {
  /** The city's own wording. */
  text: string;
  /** Likely to contribute to foodborne illness. */
  isCritical: boolean;
}

export interface Inspection {
  date: CalendarDate;
  typeName: string;
  /** Violation points. Null for an inspection of signs and paperwork. */
  score: number | null;
  grade: PostedGrade | null;
  outcome: InspectionOutcome | null;
  /** Critical findings come first. */
  findings: Finding[];
}

export interface RestaurantDetails extends Restaurant {
  borough: Borough | null;
  zip: string | null;
  bbl: Bbl | null;
  /** Newest first. */
  inspections: Inspection[];
}

const TYPE_NAMES: [RegExp, string][] = [
  [/Reopening/i, 'Reopening inspection'],
  [/Re-inspection/i, 'Re-inspection'],
  [/Compliance/i, 'Compliance inspection'],
  [/^Pre-permit/i, 'New restaurant inspection'],
  [/^Cycle/i, 'Routine inspection'],
];

/** Returns null unless `text` is a restaurant's id, the health department's CAMIS number. */
export function parseRestaurantId(text: unknown): string | null {
  return typeof text === 'string' && /^\d{1,10}$/.test(text.trim()) ? text.trim() : null;
}

function createInspection(date: CalendarDate, records: readonly InspectionRecord[]): Inspection {
  // One visit can be filed under several types. The scored one is the food inspection.
  const type = (records.find((record) => record.score !== null) ?? records[0])?.type ?? '';
  const findings = records
    .flatMap(({ findingText, isCritical }) =>
      findingText === null ? [] : [{ text: findingText, isCritical }],
    )
    .sort((first, second) => Number(second.isCritical) - Number(first.isCritical));
  return {
    date,
    typeName: TYPE_NAMES.find(([pattern]) => pattern.test(type))?.[1] ?? 'Other inspection',
    score: max(records, (record) => record.score) ?? null,
    grade: POSTED_GRADES.find((grade) => records.some((record) => record.grade === grade)) ?? null,
    outcome: records.find((record) => record.outcome !== null)?.outcome ?? null,
    findings: deduplicateBy(findings, (finding) => finding.text),
  };
}

/** Merges the records of each day into one inspection, newest first. */
export function groupInspections(records: readonly InspectionRecord[]): Inspection[] {
  return groups(records, (record) => record.date)
    .flatMap(([date, dayRecords]) => (date === null ? [] : [createInspection(date, dayRecords)]))
    .sort((first, second) => descending(first.date, second.date));
}

/** Returns the date of the newest closure, unless the restaurant was reopened or scored after it. */
export function findOpenClosureDate(inspections: readonly Inspection[]): CalendarDate | null {
  const newest = inspections.find(({ outcome, score }) => outcome !== null || score !== null);
  return newest?.outcome === 'closed' ? newest.date : null;
}

/** Returns the newest scored inspection when it came after the one that gave the current grade. */
export function findInspectionAfterGrade({ inspections, inspectedOn }: RestaurantDetails): Inspection | null {
  const newest = inspections.find(({ score }) => score !== null);
  return newest !== undefined && inspectedOn !== null && newest.date > inspectedOn ? newest : null;
}
