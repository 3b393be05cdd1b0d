import { addCalendarDays, formatMonth, type CalendarDate } from '../../../domain/calendar';
import { formatQuantity, joinDetails } from '../../../domain/format';
import type { BedbugFilingSummary } from '../../../domain/housing/bedbug-filings';
import { getRecordsPath } from '../../../domain/links';
import { createFactRow } from '../../../domain/report/fact-row';
import { createMetricRow } from '../../../domain/report/metric';
import type { Question, ReportRow } from '../../../domain/report/report-model';
import type { ReadResource } from '../../resources/resource';
import type { BuildingContext } from '../building-context';
import { createCountMetric, describeRatePerHome } from '../count-metric';
import { readSampleRank, type LotProfile } from '../lot-ranks';
import { NO_CONTENT, type PartContent } from '../section-parts';
import { BEDBUG_FILING_YEAR_COUNT } from './housing-resources';

export const BEDBUG_FILING_LABEL = 'Owner’s bedbug report';

/** A year, then the filing month of December, then the city's delay in publishing. */
const OVERDUE_FILING_AGE_DAYS = 540;

function createQuestion(key: string, finding: string, priority: number): Question {
  return {
    key,
    text: 'Can I see the bedbug history of this apartment and the ones next to it?',
    finding,
    priority,
  };
}

export function buildBedbugFindingPart(
  count: number,
  context: BuildingContext,
  profile: LotProfile,
  read: ReadResource,
): PartContent {
  // A standout compares the fact of a finding, so the count is in parentheses.
  const headline =
    count === 0
      ? 'No bedbug findings in 5 years'
      : `Inspectors found bedbugs in the past 5 years (${formatQuantity(count, 'finding')})`;
  const metric = createCountMetric(profile, {
    key: 'bedbugFindings',
    label: 'Bedbugs found by inspectors',
    value: count,
    detail: joinDetails('Past 5 years', describeRatePerHome(profile, count)),
    rank: readSampleRank(profile, 'bedbugFindings', count, read),
    standout: { topic: 'bedbugs', rule: 'finding', headline },
    explanation: {
      period: 'The past 5 years',
      method:
        'Violations for a bedbug infestation that a city inspector saw, open or closed. Violations for a missing bedbug report or notice are not counted. Ranked per home.',
      sources: ['violations', 'pluto'],
    },
    link:
      count === 0
        ? null
        : {
            label: 'See bedbug violations',
            href: getRecordsPath(context, 'violations', { topic: 'bedbugs', status: 'all' }),
          },
  });
  return {
    rows: [createMetricRow(metric)],
    questions: count > 0 ? [createQuestion('bedbugFindings', headline, 68)] : [],
  };
}

function createFilingRow(valueText: string, detail: string): ReportRow {
  return createFactRow('bedbugFiling', BEDBUG_FILING_LABEL, { detail, valueText });
}

function describeInfestedUnits(infestedUnitCount: number | null): string {
  if (infestedUnitCount === null) return 'Unclear';
  return infestedUnitCount === 0 ? 'Filed zero' : formatQuantity(infestedUnitCount, 'home');
}

interface FilingOptions {
  profile: LotProfile;
  today: CalendarDate;
  /** The findings of inspectors already prompt the same question. */
  hasFindings: boolean;
}

export function buildBedbugFilingPart(
  filing: BedbugFilingSummary | null,
  { profile, today, hasFindings }: FilingOptions,
): PartContent {
  if (filing === null) {
    // Small houses, new buildings, public housing and lots without homes have nothing to file.
    if (profile.status !== 'ready' || profile.hasCoverageGap) return NO_CONTENT;
    const detail = `Required every year; none on file for the past ${BEDBUG_FILING_YEAR_COUNT} years`;
    return {
      rows: [createFilingRow('Not filed', detail)],
      questions: hasFindings
        ? []
        : [createQuestion('bedbugFiling', 'No recent bedbug report from the owner is on file', 25)],
    };
  }
  const { infestedUnitCount, periodEndDate } = filing;
  const periodText = `the year to ${formatMonth(periodEndDate)}`;
  const detail = joinDetails(
    infestedUnitCount === null
      ? `The count filed for ${periodText} is missing or impossible`
      : `Homes with bedbugs in ${periodText}. Self-reported, so not ranked`,
    periodEndDate < addCalendarDays(today, -OVERDUE_FILING_AGE_DAYS) && 'Nothing filed since',
  );
  const valueText = describeInfestedUnits(infestedUnitCount);
  return {
    rows: [createFilingRow(valueText, detail)],
    questions:
      infestedUnitCount && !hasFindings
        ? [createQuestion('bedbugFiling', `The owner reported bedbugs in ${valueText} in ${periodText}`, 52)]
        : [],
  };
}
