import { formatCount, formatQuantity, joinDetails } from '../../../domain/format';
import { formatWinter, type Winter } from '../../../domain/housing/winters';
import { createMetricRow } from '../../../domain/report/metric';
import type { Question, RowVisual } from '../../../domain/report/report-model';
import type { ReadResource } from '../../resources/resource';
import { createCountMetric } from '../count-metric';
import { readSampleRank, type LotProfile } from '../lot-ranks';
import type { PartContent } from '../section-parts';

export const HEAT_LABEL = 'No heat or hot water';

const MIN_QUESTION_DAY_COUNT = 3;

function describeChange(dayCount: number, previousDayCount: number): string {
  if (dayCount === previousDayCount) return dayCount === 0 ? '' : ', as in the winter before';
  const previousText = previousDayCount === 0 ? 'none' : formatCount(previousDayCount);
  return `, ${dayCount > previousDayCount ? 'up' : 'down'} from ${previousText}`;
}

function createChart(winters: readonly Winter[], lastWinter: Winter | undefined): RowVisual | null {
  if (winters.every((winter) => winter.dayCount === 0)) return null;
  const bars = winters.map((winter) => ({
    label: winter.isComplete ? formatWinter(winter.startYear) : 'So far',
    value: winter.dayCount,
    isIncomplete: !winter.isComplete,
    isHighlighted: winter === lastWinter,
  }));
  return { kind: 'trend', bars };
}

function listQuestions(lastDayCount: number, currentDayCount: number): Question[] {
  const dayCount = Math.max(lastDayCount, currentDayCount);
  if (dayCount < MIN_QUESTION_DAY_COUNT) return [];
  return [
    {
      key: 'heatDays',
      text: 'What went wrong with the heat or hot water, and has the boiler been repaired or replaced?',
      finding: `Heat or hot water complaints on ${formatQuantity(dayCount, 'day')} ${dayCount === lastDayCount ? 'last' : 'this'} winter`,
      priority: 70,
    },
  ];
}

/** The figure is that of the last complete winter, so that it does not depend on today's date. */
export function buildHeatPart(
  winters: readonly Winter[],
  profile: LotProfile,
  read: ReadResource,
): PartContent {
  const [lastWinter, previousWinter] = winters.filter((winter) => winter.isComplete).reverse();
  const dayCount = lastWinter?.dayCount ?? 0;
  const currentDayCount = winters.find((winter) => !winter.isComplete)?.dayCount ?? 0;
  const daysText = formatQuantity(dayCount, 'day');
  const change = describeChange(dayCount, previousWinter?.dayCount ?? 0);
  const metric = createCountMetric(profile, {
    key: 'heatDays',
    label: HEAT_LABEL,
    value: dayCount,
    detail: joinDetails(
      `${dayCount === 0 ? 'No reports' : `Reported on ${daysText}`} last winter${change}`,
      // Last winter's figure alone would hide a boiler that is failing now.
      currentDayCount > dayCount && `Already ${formatQuantity(currentDayCount, 'day')} this winter`,
    ),
    rank: readSampleRank(profile, 'heatDays', dayCount, read),
    standout: {
      topic: 'heat',
      rule: 'count',
      headline:
        dayCount === 0
          ? 'No heat or hot water complaints last winter'
          : `Heat or hot water complaints on ${daysText} last winter`,
    },
    explanation: {
      period: 'The last complete winter, October 1 to May 31',
      method:
        'Days with at least one 311 complaint about heat or hot water. Several complaints on one day count once, and inspectors have not confirmed them. Ranked by days per building.',
      sources: ['serviceRequests', 'pluto'],
    },
    link: null,
  });
  return {
    rows: [createMetricRow(metric, createChart(winters, lastWinter))],
    questions: listQuestions(dayCount, currentDayCount),
  };
}
