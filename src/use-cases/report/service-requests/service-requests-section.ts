import { sum } from 'd3-array';

import { formatQuantity, joinDetails } from '../../../domain/format';
import { getRecordsPath } from '../../../domain/links';
import { createMetricRow } from '../../../domain/report/metric';
import type { Count, Question, ReportRow, RowVisual } from '../../../domain/report/report-model';
import { getAsOf, type ReadResource } from '../../resources/resource';
import type { SectionContent, SectionDefinition } from '../assemble-report';
import type { BuildingContext } from '../building-context';
import { createCountMetric, describeCount, describeRatePerHome, describeRecordsLink } from '../count-metric';
import { readLotProfile, readSampleRank } from '../lot-ranks';
import { createRequestSummaryResource } from './request-summary-resource';

const MAX_BREAKDOWN_LENGTH = 5;
const MIN_QUESTION_NOISE_COUNT = 10;

function createBreakdown(typeCounts: Count[]): RowVisual | null {
  if (typeCounts.length === 0) return null;
  if (typeCounts.length <= MAX_BREAKDOWN_LENGTH) return { kind: 'breakdown', counts: typeCounts };
  const topCounts = typeCounts.slice(0, MAX_BREAKDOWN_LENGTH - 1);
  const otherCount = sum(typeCounts.slice(topCounts.length), ({ count }) => count);
  return { kind: 'breakdown', counts: [...topCounts, { label: 'Everything else', count: otherCount }] };
}

function listQuestions(typeCounts: readonly Count[]): Question[] {
  const noiseCount = sum(typeCounts, ({ label, count }) => (/noise/i.test(label) ? count : 0));
  if (noiseCount < MIN_QUESTION_NOISE_COUNT) return [];
  return [
    {
      key: 'noiseRequests',
      text: 'Where does the noise come from, and can I visit in the evening?',
      finding: `${formatQuantity(noiseCount, 'noise complaint')} in the past year`,
      priority: 42,
    },
  ];
}

function buildContent(context: BuildingContext, read: ReadResource): SectionContent {
  const summary = read(createRequestSummaryResource(context.bbl));
  const profile = readLotProfile(context, read);
  if (summary.status !== 'ready') return { status: summary.status };

  const { requestCount, typeCounts } = summary.data;
  const link =
    requestCount === 0
      ? null
      : {
          label: describeRecordsLink(requestCount, 'request'),
          href: getRecordsPath(context, 'service-requests'),
        };
  const metric = createCountMetric(profile, {
    key: 'serviceRequests',
    label: 'Requests to 311',
    value: requestCount,
    detail: joinDetails('Past year', describeRatePerHome(profile, requestCount)),
    rank: readSampleRank(profile, 'serviceRequests', requestCount, read),
    standout: {
      topic: 'serviceRequests',
      rule: 'count',
      headline: `${describeCount(requestCount, 'service request')} in the past year`,
    },
    explanation: {
      period: 'The past 365 days',
      method:
        'Complaints and requests that anyone filed with 311 at this address, including street matters such as parking. They are unconfirmed, and one person or one outage can account for many. Ranked per home.',
      sources: ['serviceRequests', 'pluto'],
    },
    link,
  });
  const rows: ReportRow[] = [createMetricRow(metric, createBreakdown(typeCounts))];
  if (link !== null) rows.push({ kind: 'link', key: 'serviceRequestsLink', ...link });
  return {
    status: requestCount === 0 ? 'empty' : 'ok',
    asOf: getAsOf(summary, 'serviceRequests'),
    rows,
    questions: listQuestions(typeCounts),
  };
}

export const SERVICE_REQUESTS_SECTION: SectionDefinition<BuildingContext> = {
  name: 'serviceRequests',
  buildContent,
};
