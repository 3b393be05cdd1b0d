import { bblSchema } from '../../src/domain/bbl';
import { toCalendarDate } from '../../src/domain/calendar';
import {
  SECTION_TITLES,
  type Report,
  type ReportRow,
  type Section,
  type SectionName,
} from '../../src/domain/report/report-model';
import { TEST_BBL } from './lot-rows';

const FETCH_TIME = Date.parse('2027-01-11T12:00:00-05:00');

export function createSection(rows: ReportRow[], name: SectionName = 'housing'): Section {
  return { name, title: SECTION_TITLES[name], status: 'ok', asOf: toCalendarDate(FETCH_TIME), rows };
}

/** Creates a building's report with only the given fields filled. */
export function createReport(overrides: Partial<Report> = {}): Report {
  const title = overrides.title ?? '120 Alder Street';
  return {
    place: {
      kind: 'building',
      bbl: bblSchema.parse(TEST_BBL),
      bin: null,
      label: title,
      zip: '11226',
      coordinates: null,
    },
    title,
    isTitleLoading: false,
    subtitle: 'Flatbush, Brooklyn 11226',
    headerFacts: [],
    pinnedStatuses: [],
    coverageNotes: [],
    standouts: { items: [], isLoading: false, message: null, asOf: null },
    sections: [],
    questions: [],
    relatedLinks: [],
    officialLinks: [],
    sources: [],
    freshness: { fetchedAt: FETCH_TIME, isRefreshing: false, refreshFailure: null, isStored: true },
    ...overrides,
  };
}
