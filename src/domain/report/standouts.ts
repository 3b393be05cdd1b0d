import { deduplicateBy } from '../collections';
import { formatRate } from '../format';
import { redactBlockedWords } from './blocklist';
import type { Metric, Ranking, StandoutTemplate } from './metric';
import { formatPercentOfSet } from './ranking';
import type { SectionName, Standout } from './report-model';

export interface StandoutCandidate {
  sectionName: SectionName;
  metric: Metric;
}

type Qualification = 'high' | 'rareFinding' | 'lowPercentile' | 'lowRatio';

const MAX_STANDOUT_COUNT = 5;
const MIN_HIGH_COUNT = 3;
const HIGH_RATIO = 3;
const LOW_RATIO = 0.33;
const MIN_STATED_RATIO = 2;
/** A ratio over fewer records than this is mostly chance. */
const MIN_RATIO_RECORD_COUNT = 20;
const TAIL_PERCENT = 10;

/** The middle of the run of equal values. A zero that most buildings share has a midrank near 50. */
function computeMidrank({ percentile, percentAtOrBelow }: Ranking): number {
  return (percentile + percentAtOrBelow) / 2;
}

function findQualification(
  value: number,
  rule: StandoutTemplate['rule'],
  rank: Ranking,
): Qualification | null {
  const { percentile, areaComparison: area } = rank;
  if (rule === 'finding' && value > 0 && rank.percentAboveZero <= TAIL_PERCENT) return 'rareFinding';

  const hasHighRatio = area !== null && area.ratio >= HIGH_RATIO && percentile >= 50;
  const hasEnoughRecords = rule === 'rate' || value >= MIN_HIGH_COUNT;
  if ((percentile >= 100 - TAIL_PERCENT || hasHighRatio) && hasEnoughRecords) return 'high';

  const hasLowRatio =
    area !== null && area.ratio <= LOW_RATIO && area.expectedCount >= MIN_RATIO_RECORD_COUNT;
  if (hasLowRatio && computeMidrank(rank) <= 25) return 'lowRatio';
  return rank.percentAtOrBelow <= TAIL_PERCENT ? 'lowPercentile' : null;
}

function describeComparison(qualification: Qualification, value: number, rank: Ranking) {
  const area = rank.areaComparison;
  if (area !== null && area.areaRecordCount >= MIN_RATIO_RECORD_COUNT && value > 0) {
    const isStatedHigh = qualification !== 'lowPercentile' && area.ratio >= MIN_STATED_RATIO;
    if (isStatedHigh || qualification === 'lowRatio') {
      const ratioText = `${formatRate(area.ratio)}×`;
      return { ratioText, comparison: `${ratioText} ${area.rateName}` };
    }
  }
  if (qualification !== 'rareFinding') return { ratioText: null, comparison: rank.sentence };
  const share = formatPercentOfSet(rank.percentAboveZero);
  return { ratioText: null, comparison: `True of ${share} of ${rank.comparisonSet}` };
}

function createStandout({ sectionName, metric }: StandoutCandidate): { topic: string; standout: Standout }[] {
  const { rank, standout: template, value } = metric;
  if (template === null || rank.status !== 'ranked') return [];
  const qualification = findQualification(value, template.rule, rank);
  if (qualification === null) return [];

  const isHigh = qualification === 'high' || qualification === 'rareFinding';
  const polarity = isHigh === (metric.direction === 'higherBetter') ? 'good' : 'bad';
  if (polarity === 'good' && !template.canBeFavorable) return [];

  const description = describeComparison(qualification, value, rank);
  const headline = redactBlockedWords(template.headline);
  const comparison = redactBlockedWords(description.comparison);
  const standout: Standout = {
    metricKey: metric.key,
    sectionName,
    badgeText: description.ratioText ?? template.badgeText,
    headline,
    comparison,
    text: `${headline}. ${comparison}.`,
    score: Math.abs(computeMidrank(rank) - 50),
    polarity,
    isHazard: metric.isHazard && polarity === 'bad',
  };
  return [{ topic: template.topic, standout }];
}

/** Returns at most five standouts, one per topic, highest score first. A high class C count is always included. */
export function selectStandouts(candidates: readonly StandoutCandidate[]): Standout[] {
  const entries = candidates
    .flatMap(createStandout)
    .sort(
      ({ standout: first }, { standout: second }) =>
        Number(second.isHazard) - Number(first.isHazard) || second.score - first.score,
    );
  return deduplicateBy(entries, (entry) => entry.topic)
    .slice(0, MAX_STANDOUT_COUNT)
    .map((entry) => entry.standout)
    .sort((first, second) => second.score - first.score);
}
