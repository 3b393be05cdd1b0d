import { fetchCourtCases } from '../../api/datasets/litigations';
import { formatDate, type CalendarDate } from '../../domain/calendar';
import { formatCount, joinDetails } from '../../domain/format';
import { formatCaseType, type CourtCase } from '../../domain/housing/court-cases';
import { createHpdLotLink } from '../../domain/housing/official-links';
import { getPastFiveYears, isInPeriod } from '../../domain/housing/periods';
import { formatSentenceCase } from '../../domain/text/text-case';
import { describeCount } from '../report/count-metric';
import { createCourtSummaryResource, createEvictionsResource } from '../report/court/court-resources';
import { readPagedList } from './paged-list';
import { createCompleteList, type RecordEntry, type RecordListDefinition } from './record-list';

const RECENT_GROUP = 'Past 5 years';
const OLDER_GROUP = 'Older';
/** Earlier dates in the dataset are typos, such as the year 0204. */
const MIN_CASE_DATE = '1950-01-01';

const HARASSMENT_TEXTS = {
  found: null,
  dismissed: 'The court found no harassment',
  alleged: 'No finding on record',
};

function createCaseEntry(courtCase: CourtCase, today: CalendarDate): RecordEntry {
  const { id, type, status, harassment, penaltyDollars } = courtCase;
  const openedOn = isInPeriod(courtCase.openedOn, { startDate: MIN_CASE_DATE, endDate: today })
    ? courtCase.openedOn
    : null;
  const datedGroup = isInPeriod(openedOn, getPastFiveYears(today)) ? RECENT_GROUP : OLDER_GROUP;
  return {
    id,
    title: harassment === 'found' ? 'Court found tenant harassment' : formatCaseType(type),
    subtitle: joinDetails(
      openedOn !== null && `Opened ${formatDate(openedOn)}`,
      status !== null && formatSentenceCase(status),
      harassment !== null && HARASSMENT_TEXTS[harassment],
      penaltyDollars !== null && `$${formatCount(penaltyDollars)} penalty`,
    ),
    groupLabel: openedOn === null ? 'Date unknown' : datedGroup,
    badge: harassment === 'found' ? { label: 'Finding', isHazard: true } : undefined,
    destination: null,
  };
}

export const COURT_CASE_LIST: RecordListDefinition = {
  title: 'Court cases',
  emptyMessage: 'The city lists no housing court case against an owner of this tax lot.',
  footnote:
    'Cases that tenants or the city brought against an owner, who may have changed since. A case is not a ruling. Cases against tenants are not in the city’s data.',
  getOfficialLink: createHpdLotLink,
  readList({ bbl }, read, pageCount) {
    const summary = read(createCourtSummaryResource(bbl));
    return readPagedList(read, {
      key: `court-cases:${bbl}`,
      source: 'litigations',
      pageCount,
      summary:
        summary.status === 'ready' ? `${describeCount(summary.data.caseCount, 'case')} in 5 years` : null,
      fetchPage: async ({ portal, today }, page) =>
        (await fetchCourtCases(portal, bbl, page)).map((courtCase) => createCaseEntry(courtCase, today)),
    });
  },
};

function listEvictionEntries(dates: readonly CalendarDate[], groupLabel: string): RecordEntry[] {
  return dates.map((date, index) => ({
    id: `${groupLabel}:${index}`,
    title: formatDate(date),
    subtitle: null,
    groupLabel,
    destination: null,
  }));
}

export const EVICTION_LIST: RecordListDefinition = {
  title: 'Evictions',
  emptyMessage: 'The city lists no eviction from a home at this tax lot since 2017.',
  footnote:
    'Evictions from homes that a city marshal carried out. Only dates are shown, to protect the households. Records begin in 2017, and almost no evictions took place from March 2020 to January 2022.',
  readList({ bbl }, read) {
    const history = read(createEvictionsResource(bbl));
    if (history.status !== 'ready') return history;
    const { recentDates, olderDates } = history.data;
    return createCompleteList(history, 'evictions', {
      entries: [
        ...listEvictionEntries(recentDates, RECENT_GROUP),
        ...listEvictionEntries(olderDates, OLDER_GROUP),
      ],
      summary: `${describeCount(recentDates.length, 'eviction')} in 5 years`,
    });
  },
};
