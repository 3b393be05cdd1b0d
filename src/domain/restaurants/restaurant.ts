import { descending, least } from 'd3-array';

import type { CalendarDate } from '../calendar';
import type { Coordinates } from '../coordinates';

/** When inspections of one day disagree, the earlier entry applies. */
export const POSTED_GRADES = ['A', 'B', 'C', 'pending', 'ungraded'] as const;
export type PostedGrade = (typeof POSTED_GRADES)[number];
export type RestaurantGrade = PostedGrade | 'uninspected';

export const RESTAURANT_GRADE_LABELS: Record<RestaurantGrade, string> = {
  A: 'Grade A',
  B: 'Grade B',
  C: 'Grade C',
  pending: 'Grade pending',
  ungraded: 'Not yet graded',
  uninspected: 'Not yet inspected',
};

/** An A-share over fewer restaurants is mostly chance. */
export const MIN_RANKED_RESTAURANT_COUNT = 10;

export interface GradedInspection {
  /** Null on the placeholder row of a restaurant that awaits its first inspection. */
  date: CalendarDate | null;
  grade: PostedGrade | null;
}

export interface CurrentGrade {
  grade: RestaurantGrade;
  /** The date of the inspection that gave the grade or, without one, of the newest inspection. */
  inspectedOn: CalendarDate | null;
}

export interface Restaurant extends CurrentGrade {
  id: string;
  name: string;
  address: string | null;
  cuisine: string | null;
  coordinates: Coordinates | null;
}

export const GRADE_COUNT_NAMES = ['gradeACount', 'gradeBCount', 'gradeCCount', 'pendingCount'] as const;
export type GradeCountName = (typeof GRADE_COUNT_NAMES)[number];
export type GradeCounts = Record<GradeCountName, number>;

/** Returns the grade of the newest inspection that has one. A first inspection is graded only when it earns an A. */
export function findCurrentGrade(inspections: readonly GradedInspection[]): CurrentGrade {
  const datedInspections = inspections.flatMap(({ date, grade }) => (date === null ? [] : [{ date, grade }]));
  const gradedInspections = datedInspections.filter(({ grade }) => grade !== null);
  const newest = least(
    gradedInspections.length > 0 ? gradedInspections : datedInspections,
    (first, second) =>
      descending(first.date, second.date) ||
      POSTED_GRADES.indexOf(first.grade ?? 'ungraded') - POSTED_GRADES.indexOf(second.grade ?? 'ungraded'),
  );
  if (newest === undefined) return { grade: 'uninspected', inspectedOn: null };
  return { grade: newest.grade ?? 'ungraded', inspectedOn: newest.date };
}

export function isLetterGrade(grade: string | undefined): grade is 'A' | 'B' | 'C' {
  return grade === 'A' || grade === 'B' || grade === 'C';
}

export function countGrades(grades: readonly RestaurantGrade[]): GradeCounts {
  const counts = { A: 0, B: 0, C: 0, pending: 0, ungraded: 0, uninspected: 0 };
  for (const grade of grades) counts[grade] += 1;
  return {
    gradeACount: counts.A,
    gradeBCount: counts.B,
    gradeCCount: counts.C,
    pendingCount: counts.pending,
  };
}

/** Returns the denominator of the A-share, which includes pending grades. */
export function countGraded(counts: GradeCounts): number {
  return counts.gradeACount + counts.gradeBCount + counts.gradeCCount + counts.pendingCount;
}
