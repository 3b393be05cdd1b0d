import type { Bbl } from '../bbl';
import type { CalendarDate } from '../calendar';
import type { ViolationTopic } from './violation-topics';

export const VIOLATION_CLASSES = ['C', 'B', 'A', 'I'] as const;
export type ViolationClass = (typeof VIOLATION_CLASSES)[number];

/** Class I is listed, but is part of no count or rank. */
export const COUNTED_CLASSES = ['A', 'B', 'C'] as const;

export const VIOLATION_CLASS_NAMES: Record<ViolationClass, string> = {
  C: 'Immediately hazardous',
  B: 'Hazardous',
  A: 'Not hazardous',
  I: 'Information order',
};

/** The counts of one lot. Class I is in `openByClass` and `recordCount` only. */
export interface ViolationSummary {
  recordCount: number;
  openCount: number;
  openByClass: Record<ViolationClass, number>;
  openByTopic: Record<Extract<ViolationTopic, 'lead' | 'mold' | 'pests'>, number>;
  /** Open violations that were found in the past year. */
  recentOpenCount: number;
  recentOpenClassCCount: number;
  /** Open or closed, in the past five years. */
  bedbugFindingCount: number;
  /** Open or closed, by the year of the inspection. The last year is incomplete. */
  yearlyCounts: { year: number; count: number }[];
  /** Other lot numbers that the same violations carry, as after a renumbering. */
  otherBbls: Bbl[];
}

export interface Violation {
  id: string;
  violationClass: ViolationClass;
  isOpen: boolean;
  inspectedOn: CalendarDate | null;
  apartment: string | null;
  orderNumber: string | null;
  /** The city's legal text. */
  description: string | null;
  /** HPD's workflow status, such as "NOV SENT OUT". */
  workflowStatus: string | null;
  /** HPD's own id of the building. */
  buildingId: string | null;
}

/** A null `violationClass` selects the counted classes: A, B and C. */
export interface ViolationFilter {
  status: 'open' | 'closed' | 'all';
  violationClass: ViolationClass | null;
  topic: ViolationTopic | null;
  apartment: string | null;
}
