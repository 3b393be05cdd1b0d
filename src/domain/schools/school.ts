import { sum } from 'd3-array';

import type { Borough } from '../bbl';
import type { Coordinates } from '../coordinates';
import type { Ranking } from '../report/metric';
import { computeRanking, SHARE_WORDING, sortAscending } from '../report/ranking';

export type SchoolLevel = 'elementary' | 'middle' | 'k8' | 'high';

export const ZONE_LEVELS = ['elementary', 'middle', 'high'] as const;
export type ZoneLevel = (typeof ZONE_LEVELS)[number];

/** The school year of the zone maps that the app queries. */
export const SCHOOL_ZONE_EDITION = '2024–25';

export const SCHOOL_LEVEL_NAMES: Record<SchoolLevel, string> = {
  elementary: 'elementary school',
  middle: 'middle school',
  k8: 'K–8 school',
  high: 'high school',
};

/** `share` is a fraction of `studentCount` students. */
export interface Score {
  share: number;
  studentCount: number;
}

/** A high school has a four-year graduation rate. The other levels have shares at grade level on state tests. */
export interface SchoolResult {
  level: SchoolLevel;
  reading: Score | null;
  math: Score | null;
  /** Graduation for a high school. Otherwise reading and math together, weighted by tests taken. */
  overall: Score;
}

export type SchoolMeasure = 'overall' | 'reading' | 'math';

export interface School {
  /** District, borough letter and number, such as "15K321". */
  dbn: string;
  name: string;
  borough: Borough;
  /** "K–5" */
  gradeRange: string | null;
  address: string | null;
  coordinates: Coordinates | null;
  /** A school with grades 6 to 12 has two results, and tests come first. Empty without published results. */
  results: SchoolResult[];
}

export interface SchoolDirectory {
  /** "2024–25" */
  schoolYear: string;
  schools: School[];
}

const BOROUGH_BY_LETTER: Record<string, Borough> = {
  M: 'Manhattan',
  X: 'Bronx',
  K: 'Brooklyn',
  Q: 'Queens',
  R: 'Staten Island',
};

/** Returns the DBN in upper case, or null when `text` is none. */
export function parseDbn(text: unknown): string | null {
  const dbn = typeof text === 'string' ? text.trim().toUpperCase() : '';
  return /^\d\d[MXKQR]\d{3}$/.test(dbn) ? dbn : null;
}

export function getSchoolBorough(dbn: string): Borough {
  const borough = BOROUGH_BY_LETTER[dbn.charAt(2)];
  if (borough === undefined) throw new RangeError(`dbn ${dbn} has no borough letter`);
  return borough;
}

/** Returns "P.S. 15 Roberto Clemente" for "P.S. 015 Roberto Clemente". */
export function formatSchoolName(name: string): string {
  return name.replace(/(^|[ .])0+(?=[1-9]\d*(?: |$))/g, '$1');
}

/** Returns "2024–25" for 2024. */
export function formatSchoolYear(startYear: number): string {
  return `${startYear}–${String(startYear + 1).slice(2)}`;
}

/** Returns the student-weighted mean, or null without students. */
export function combineScores(scores: readonly (Score | null)[]): Score | null {
  const studentCount = sum(scores, (score) => score?.studentCount);
  if (studentCount === 0) return null;
  const share = sum(scores, (score) => score && score.share * score.studentCount) / studentCount;
  return { share: Number(share.toFixed(4)), studentCount };
}

/** Returns the scores of every NYC school of `level` that has `measure`. */
export function listScores(schools: readonly School[], level: SchoolLevel, measure: SchoolMeasure): Score[] {
  const scores: Score[] = [];
  for (const { results } of schools) {
    for (const result of results) {
      const score = result[measure];
      if (result.level === level && score !== null) scores.push(score);
    }
  }
  return scores;
}

export function sortShares(scores: readonly Score[]): number[] {
  return sortAscending(scores.map((score) => score.share));
}

/** `sortedShares` holds the shares of every school of `level`. */
export function rankSchoolScore(score: Score, level: SchoolLevel, sortedShares: readonly number[]): Ranking {
  return computeRanking({
    value: score.share,
    sortedValues: sortedShares,
    comparisonSet: `NYC ${SCHOOL_LEVEL_NAMES[level]}s`,
    wording: SHARE_WORDING,
  });
}
