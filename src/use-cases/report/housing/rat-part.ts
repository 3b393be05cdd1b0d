import type { RatInspectionSummary } from '../../../api/datasets/rodent-inspections';
import { formatMonth, getYear } from '../../../domain/calendar';
import { formatCount, formatQuantity } from '../../../domain/format';
import { createFactRow } from '../../../domain/report/fact-row';
import { createMetricRow } from '../../../domain/report/metric';
import type { ReportRow } from '../../../domain/report/report-model';
import { createCountMetric, describeCount } from '../count-metric';
import { rankFailedRatInspections, type LotProfile } from '../lot-ranks';
import type { PartContent } from '../section-parts';
import { RAT_INSPECTION_START_DATE } from './housing-resources';

export const RAT_LABEL = 'Rat inspections';

const START_YEAR = getYear(RAT_INSPECTION_START_DATE);

function createUninspectedRow({ lastInspectedOn }: RatInspectionSummary): ReportRow {
  return createFactRow('ratInspections', RAT_LABEL, {
    detail:
      lastInspectedOn === null
        ? 'That is not the same as passing'
        : `Last inspected ${formatMonth(lastInspectedOn)}`,
    valueText: lastInspectedOn === null ? 'Never inspected' : `None since ${getYear(lastInspectedOn)}`,
  });
}

export function buildRatPart(summary: RatInspectionSummary, profile: LotProfile): PartContent {
  const { inspectionCount, failedCount } = summary;
  if (inspectionCount === 0) return { rows: [createUninspectedRow(summary)], questions: [] };

  const headline = `${describeCount(failedCount, 'failed rat inspection')} since ${START_YEAR}`;
  const metric = createCountMetric(profile, {
    key: 'failedRatInspections',
    label: 'Rats found by inspectors',
    value: failedCount,
    detail: `In ${formatCount(failedCount)} of ${formatQuantity(inspectionCount, 'inspection')} since ${START_YEAR}`,
    rank: rankFailedRatInspections(profile, failedCount),
    standout: { topic: 'rats', rule: 'count', headline },
    explanation: {
      period: `Since January ${START_YEAR}`,
      method:
        'Health Department inspections that failed for signs of rats. Ranked by failures per building; buildings that were not inspected count as having none.',
      sources: ['rodentInspections', 'pluto'],
    },
    link: null,
  });
  const text = 'Where is the trash kept, and what has been done about rats?';
  return {
    rows: [createMetricRow(metric)],
    questions:
      failedCount > 0 ? [{ key: 'failedRatInspections', text, finding: headline, priority: 45 }] : [],
  };
}
