import { formatQuantity, joinDetails } from '../../../domain/format';
import type { CourtSummary } from '../../../domain/housing/court-cases';
import { getRecordsPath } from '../../../domain/links';
import { createMetricRow } from '../../../domain/report/metric';
import type { Question } from '../../../domain/report/report-model';
import type { ReadResource } from '../../resources/resource';
import type { BuildingContext } from '../building-context';
import { createCountMetric, describeCount, describeRatePerHome } from '../count-metric';
import { readSampleRank, type LotProfile } from '../lot-ranks';
import type { PartContent } from '../section-parts';

export const CASES_LABEL = 'Housing court cases';

export function buildCasePart(
  summary: CourtSummary,
  context: BuildingContext,
  profile: LotProfile,
  read: ReadResource,
): PartContent {
  const {
    caseCount,
    harassmentFindingCount: findingCount,
    harassmentAllegationCount: allegationCount,
  } = summary;
  const link = { label: 'See the court cases', href: getRecordsPath(context, 'court-cases') };
  const caseHeadline = `${describeCount(caseCount, 'housing court case')} against the owner in 5 years`;
  const findingHeadline =
    findingCount === 0
      ? 'No court finding of tenant harassment'
      : `A court found tenant harassment (${formatQuantity(findingCount, 'case')})`;

  const caseMetric = createCountMetric(profile, {
    key: 'courtCases',
    label: CASES_LABEL,
    value: caseCount,
    detail: joinDetails('Against the owner, past 5 years', describeRatePerHome(profile, caseCount)),
    rank: readSampleRank(profile, 'courtCases', caseCount, read),
    standout: { topic: 'court', rule: 'count', headline: caseHeadline },
    explanation: {
      period: 'Opened in the past 5 years',
      method:
        'Cases that tenants or the city brought against an owner of this building, mostly over repairs or heat. A case is not a ruling, and the owner may have changed since. Ranked per home.',
      sources: ['litigations', 'pluto'],
    },
    link: summary.recordCount > 0 ? link : null,
  });
  const harassmentMetric = createCountMetric(profile, {
    key: 'harassmentFindings',
    label: 'Harassment findings',
    value: findingCount,
    detail: joinDetails(
      'By a court, all years',
      allegationCount > 0 && `${formatQuantity(allegationCount, 'allegation')} without a finding`,
    ),
    rank: readSampleRank(profile, 'harassmentFindings', findingCount, read),
    standout: { topic: 'harassment', rule: 'finding', headline: findingHeadline },
    explanation: {
      period: 'All years on record',
      method:
        'Cases in which a judge found, after a trial or an inquest, that an owner harassed tenants. An allegation alone is not counted. Ranked by findings per building.',
      sources: ['litigations', 'pluto'],
    },
    link: findingCount + allegationCount > 0 ? link : null,
  });

  const questions: Question[] = [];
  if (findingCount > 0) {
    const text =
      'Are the owner and manager the same as in the harassment case, and can I talk to a current tenant?';
    questions.push({ key: 'harassmentFindings', text, finding: findingHeadline, priority: 85 });
  }
  if (caseCount > 0) {
    const text = 'What was the owner taken to housing court over, and has it been resolved?';
    questions.push({ key: 'courtCases', text, finding: caseHeadline, priority: 50 });
  }
  return { rows: [createMetricRow(caseMetric), createMetricRow(harassmentMetric)], questions };
}
