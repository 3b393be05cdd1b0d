import { descending } from 'd3-array';

import { deduplicateBy } from '../collections';
import { combineFreshness } from '../report/freshness';
import {
  listSectionMetrics,
  listSectionRows,
  type Failure,
  type Freshness,
  type Report,
  type SectionName,
} from '../report/report-model';
import { createCell, getPercentile, OWNER_KEY, type ComparisonCell } from './comparison-cell';
import { mapPair, type Pair } from './pair';

interface Subject {
  key: string;
  label: string;
  sectionName: SectionName;
}

export interface ComparisonRow extends Subject {
  cells: Pair<ComparisonCell>;
}

export interface ComparedBuilding extends Pick<
  Report,
  'place' | 'isTitleLoading' | 'pinnedStatuses' | 'coverageNotes'
> {
  /** The address, with its area when the other building has the same address. */
  name: string;
  /** The sections and parts of sections that did not load. */
  failedParts: { label: string; failure: Failure }[];
}

/** It has no total, grade or winner: the metrics have different units. */
export interface Comparison {
  buildings: Pair<ComparedBuilding>;
  /** Every figure that either report has, the largest difference first. */
  metricRows: ComparisonRow[];
  /** Statements that have no rank, in a fixed order. */
  factRows: ComparisonRow[];
  /** True while a figure or a rank is loading, so that the order of `metricRows` can still change. */
  isLoading: boolean;
  /** True when a figure or a rank failed, so that a retry can complete the comparison. */
  hasFailure: boolean;
  freshness: Freshness;
}

const FACT_SUBJECTS: Subject[] = [
  { key: OWNER_KEY, label: 'Owner', sectionName: 'owner' },
  { key: 'linkedBuildings', label: 'The owner’s other buildings', sectionName: 'owner' },
  { key: 'bedbugFiling', label: 'Owner’s bedbug report', sectionName: 'housing' },
  { key: 'extremeRainfallFlood', label: 'Extreme rain in 2080', sectionName: 'flood' },
];

/** Below the smallest gap between two percentiles, and above no gap. */
const UNRANKED_SORT_VALUE = 0.5;

function listMetricSubjects(reports: Pair<Report>): Subject[] {
  const subjects = reports.flatMap(({ sections }) =>
    sections.flatMap((section) =>
      listSectionMetrics(section).map(({ key, label }) => ({ key, label, sectionName: section.name })),
    ),
  );
  return deduplicateBy(subjects, (subject) => subject.key);
}

function createRow(reports: Pair<Report>, subject: Subject): ComparisonRow {
  const cells = mapPair(reports, ({ sections }) =>
    createCell(
      sections.find((section) => section.name === subject.sectionName),
      subject.key,
    ),
  );
  return { ...subject, cells };
}

/** Percentiles are compared because raw figures differ in unit and grow with the size of a building. */
function getSortValue({ cells }: ComparisonRow): number {
  const [first, second] = cells;
  const [firstPercentile, secondPercentile] = mapPair(cells, getPercentile);
  const gap =
    firstPercentile === null || secondPercentile === null ? 0 : Math.abs(firstPercentile - secondPercentile);
  if (gap > 0) return gap;
  const hasEqualValues =
    first.kind === 'metric' && second.kind === 'metric' && first.metric.value === second.metric.value;
  return hasEqualValues ? 0 : UNRANKED_SORT_VALUE;
}

function listUnavailableParts({ sections }: Report) {
  return sections.flatMap((section) =>
    'rows' in section
      ? listSectionRows(section).flatMap((row) => (row.kind === 'unavailable' ? [row] : []))
      : [{ label: section.title, status: section.status }],
  );
}

function createBuilding(report: Report, hasSharedTitle: boolean): ComparedBuilding {
  const { place, title, isTitleLoading, subtitle, pinnedStatuses, coverageNotes } = report;
  return {
    place,
    isTitleLoading,
    name: hasSharedTitle ? `${title}, ${subtitle}` : title,
    pinnedStatuses,
    coverageNotes,
    failedParts: listUnavailableParts(report).flatMap(({ label, status }) =>
      status === 'loading' ? [] : [{ label, failure: status }],
    ),
  };
}

/** Puts two reports side by side, subject by subject. */
export function compareReports(first: Report, second: Report): Comparison {
  const reports: Pair<Report> = [first, second];
  const statuses = reports.flatMap((report) => [
    ...listUnavailableParts(report).map((part) => part.status),
    ...report.sections.flatMap(listSectionMetrics).map((metric) => metric.rank.status),
  ]);
  return {
    buildings: mapPair(reports, (report) => createBuilding(report, first.title === second.title)),
    metricRows: listMetricSubjects(reports)
      .map((subject) => createRow(reports, subject))
      .sort((firstRow, secondRow) => descending(getSortValue(firstRow), getSortValue(secondRow))),
    factRows: FACT_SUBJECTS.map((subject) => createRow(reports, subject)).filter((row) =>
      row.cells.some((cell) => cell.kind === 'fact'),
    ),
    isLoading: statuses.includes('loading'),
    hasFailure: statuses.includes('error') || statuses.includes('failed'),
    freshness: combineFreshness([first.freshness, second.freshness]),
  };
}

/** Orders `rows` as `keys` lists them, with the rows that `keys` lacks at the end. */
export function orderRowsByKeys(rows: readonly ComparisonRow[], keys: readonly string[]): ComparisonRow[] {
  const knownRows = keys.flatMap((key) => rows.filter((row) => row.key === key));
  return [...knownRows, ...rows.filter((row) => !keys.includes(row.key))];
}
