import type { CalendarDate } from '../calendar';
import type { DataSourceKey } from '../data-sources';
import type { Place } from '../place';
import type { Metric } from './metric';

// The one model behind the Report screen, the comparison, the exports and the command line. It is plain JSON.

export const SECTION_TITLES = {
  housing: 'Housing',
  owner: 'Owner',
  court: 'Court & Evictions',
  serviceRequests: 'Service Requests',
  crime: 'Crime & Crashes',
  flood: 'Flood',
  schools: 'Schools',
  nearby: 'Nearby',
};

export type SectionName = keyof typeof SECTION_TITLES;

export type Failure = 'error' | 'offline';
export type UnavailableStatus = 'loading' | Failure;

export type RowIcon = 'rain' | 'floodplain' | 'hurricane' | 'school' | 'owner' | 'info';

export interface ChartBar {
  label: string;
  value: number;
  isIncomplete: boolean;
  isHighlighted: boolean;
}

export interface Count {
  label: string;
  count: number;
}

export type RowVisual =
  /** Bars from zero, one per period. */
  | { kind: 'trend'; bars: ChartBar[] }
  /** Labeled counts, in display order. */
  | { kind: 'breakdown'; counts: Count[] }
  | { kind: 'grades'; gradeACount: number; gradeBCount: number; gradeCCount: number; pendingCount: number };

/** A path inside the app (see `links.ts`), or an https URL. */
export interface ReportLink {
  label: string;
  href: string;
}

/** `key` is unique within the report. */
export type ReportRow = { key: string } & (
  | { kind: 'metric'; metric: Metric; visual: RowVisual | null }
  /** A yes-or-no metric, shown with an icon and no track. */
  | { kind: 'status'; metric: Metric; icon: RowIcon }
  /** An unranked statement. `valueText` is a few words at most. */
  | {
      kind: 'fact';
      icon: RowIcon | null;
      label: string;
      detail: string | null;
      valueText: string | null;
      href: string | null;
    }
  /** An unranked chart under a one-sentence finding. */
  | { kind: 'chart'; label: string; finding: string; visual: RowVisual }
  | {
      kind: 'station';
      name: string;
      distanceText: string;
      accessibility: 'full' | 'partial' | 'none';
      accessibilityText: string;
      routes: string[];
    }
  | { kind: 'heading'; text: string }
  | { kind: 'note'; text: string }
  | ({ kind: 'link' } & ReportLink)
  /** A part of a loaded section whose own data is missing. */
  | { kind: 'unavailable'; label: string; status: UnavailableStatus }
);

export type Section = { name: SectionName; title: string } & (
  | { status: UnavailableStatus }
  | {
      /** "empty" means that the queries succeeded and found no record. */
      status: 'ok' | 'empty';
      /** Null when the figures come from maps without a publication date. */
      asOf: CalendarDate | null;
      rows: ReportRow[];
    }
);

/** An official status that outranks every figure, such as a vacate order. */
export interface PinnedStatus {
  key: string;
  title: string;
  detail: string;
}

export interface Standout {
  metricKey: string;
  sectionName: SectionName;
  /** The ratio ("4.3×") or the raw figure. */
  badgeText: string;
  headline: string;
  comparison: string;
  /** `headline` and `comparison` as one text. */
  text: string;
  score: number;
  polarity: 'good' | 'bad';
  isHazard: boolean;
}

export interface StandoutSummary {
  items: Standout[];
  /** True while a section or baseline is loading. */
  isLoading: boolean;
  /** Says that nothing stands out, or what is missing. */
  message: string | null;
  asOf: CalendarDate | null;
}

export interface Question {
  key: string;
  text: string;
  /** The finding of this report that prompts the question. */
  finding: string;
  /** A higher priority is listed first. */
  priority: number;
}

export interface SourceDate {
  source: DataSourceKey;
  asOf: CalendarDate;
}

export interface Freshness {
  /** When the oldest of the place's own data was fetched, in epoch milliseconds. */
  fetchedAt: number | null;
  isRefreshing: boolean;
  refreshFailure: Failure | null;
  /** False when the device refused to store a part of the report, so that it will not open offline. */
  isStored: boolean;
}

export interface Report {
  place: Place;
  title: string;
  /** True while a building's address loads. Until then `title` is its block and lot. */
  isTitleLoading: boolean;
  /** "Greenpoint, Brooklyn 11222" */
  subtitle: string;
  /** "12 homes (size 6–19)", "Built 1928" */
  headerFacts: string[];
  pinnedStatuses: PinnedStatus[];
  /** What the figures cover, and why few records may exist. */
  coverageNotes: string[];
  standouts: StandoutSummary;
  sections: Section[];
  questions: Question[];
  /** Other screens about this place, such as the report of its ZIP area. */
  relatedLinks: ReportLink[];
  officialLinks: ReportLink[];
  sources: SourceDate[];
  freshness: Freshness;
}

export function listSectionRows(section: Section): ReportRow[] {
  return 'rows' in section ? section.rows : [];
}

export function listSectionMetrics(section: Section): Metric[] {
  return listSectionRows(section).flatMap((row) => ('metric' in row ? [row.metric] : []));
}
