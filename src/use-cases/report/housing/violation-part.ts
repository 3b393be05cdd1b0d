import { splitBbl } from '../../../domain/bbl';
import { formatMonth } from '../../../domain/calendar';
import { formatCount, formatList, formatQuantity, joinDetails } from '../../../domain/format';
import { COUNTED_CLASSES, type ViolationSummary } from '../../../domain/housing/violations';
import { getRecordsPath } from '../../../domain/links';
import { createFactRow } from '../../../domain/report/fact-row';
import { createMetricRow, type Metric } from '../../../domain/report/metric';
import type { Question, ReportLink, ReportRow } from '../../../domain/report/report-model';
import { VIOLATION_BASELINES } from '../../../domain/housing/violation-baselines';
import type { BuildingContext } from '../building-context';
import { createCountMetric, describeCount, describeRatePerHome, describeRecordsLink } from '../count-metric';
import { rankOpenViolations, type LotProfile } from '../lot-ranks';
import type { PartContent } from '../section-parts';

const OPEN_PERIOD = 'Open today, whenever they were found';
const RANK_METHOD = `Ranked per home, against the city’s buildings as of ${formatMonth(VIOLATION_BASELINES.asOf)}.`;
const HEALTH_TOPICS = [
  { topic: 'lead', name: 'lead paint' },
  { topic: 'mold', name: 'mold' },
  { topic: 'pests', name: 'pests' },
] as const;

function createListLink(summary: ViolationSummary, context: BuildingContext): ReportLink | null {
  if (summary.openCount > 0) {
    return {
      label: describeRecordsLink(summary.openCount, 'open violation'),
      href: getRecordsPath(context, 'violations'),
    };
  }
  if (summary.recordCount === 0) return null;
  return { label: 'See past violations', href: getRecordsPath(context, 'violations', { status: 'all' }) };
}

function describeClasses({ openByClass }: ViolationSummary): string {
  return COUNTED_CLASSES.flatMap((name) =>
    openByClass[name] > 0 ? [`${formatCount(openByClass[name])} class ${name}`] : [],
  ).join(', ');
}

function createOpenMetric(summary: ViolationSummary, context: BuildingContext, profile: LotProfile): Metric {
  const { openCount } = summary;
  return createCountMetric(profile, {
    key: 'openViolations',
    label: 'Open violations',
    value: openCount,
    detail: joinDetails(describeRatePerHome(profile, openCount), describeClasses(summary)),
    rank: rankOpenViolations(profile, 'openViolations', openCount),
    standout: {
      topic: 'violations',
      rule: 'count',
      headline: describeCount(openCount, 'open housing violation'),
    },
    explanation: {
      period: OPEN_PERIOD,
      method: `Housing code violations that city inspectors recorded and have not closed: class A (not hazardous), B (hazardous) and C (immediately hazardous). An open record may already have been repaired. ${RANK_METHOD}`,
      sources: ['violations', 'pluto'],
    },
    link: createListLink(summary, context),
  });
}

function createClassCMetric(
  summary: ViolationSummary,
  context: BuildingContext,
  profile: LotProfile,
): Metric {
  const count = summary.openByClass.C;
  const recentCount = summary.recentOpenClassCCount;
  return createCountMetric(profile, {
    key: 'openClassCViolations',
    label: 'Immediately hazardous',
    value: count,
    isHazard: true,
    detail: joinDetails(
      describeRatePerHome(profile, count),
      count > 0 &&
        (recentCount > 0 ? `${formatCount(recentCount)} found in the past year` : 'Found over a year ago'),
    ),
    rank: rankOpenViolations(profile, 'openClassCViolations', count),
    standout: {
      topic: 'violations',
      rule: 'count',
      headline: `${describeCount(count, 'open class C violation')}, the most hazardous kind`,
    },
    explanation: {
      period: OPEN_PERIOD,
      method: `Class C violations, such as no heat or hot water, peeling lead paint, mice or a fire door that doesn’t close. They are part of the open violations. ${RANK_METHOD}`,
      sources: ['violations', 'pluto'],
    },
    link:
      count === 0
        ? null
        : {
            label: describeRecordsLink(count, 'class C violation'),
            href: getRecordsPath(context, 'violations', { class: 'C' }),
          },
  });
}

function createHealthRow({ openByTopic }: ViolationSummary, context: BuildingContext): ReportRow | null {
  const topics = HEALTH_TOPICS.filter(({ topic }) => openByTopic[topic] > 0);
  if (topics.length === 0) return null;
  const countTexts = topics.map(({ topic, name }) => `${formatCount(openByTopic[topic])} for ${name}`);
  return createFactRow('openHealthViolations', 'Lead paint, mold and pests', {
    detail: joinDetails(
      `Open: ${formatList(countTexts)}`,
      'Counted in the open violations, not ranked apart',
    ),
    href: getRecordsPath(context, 'violations', { topic: topics.length === 1 ? topics[0]?.topic : null }),
  });
}

function describeAges({ openCount, recentOpenCount }: ViolationSummary): string {
  const olderCount = openCount - recentOpenCount;
  if (openCount === 0) return 'The city has closed every one of these.';
  if (olderCount === 0) return 'Every open violation was found in the past year.';
  if (recentOpenCount === 0) return 'Every open violation is over a year old and may have been repaired.';
  const verb = recentOpenCount === 1 ? 'was' : 'were';
  return `${formatQuantity(recentOpenCount, 'open violation')} ${verb} found in the past year; the ${formatQuantity(olderCount, 'older one')} may have been repaired.`;
}

function createTrendRow(summary: ViolationSummary): ReportRow | null {
  const { yearlyCounts } = summary;
  const key = 'violationsByYear';
  if (yearlyCounts.every(({ count }) => count === 0)) {
    if (summary.openCount === 0) return null;
    return { kind: 'note', key, text: describeAges(summary) };
  }
  const lastIndex = yearlyCounts.length - 1;
  const bars = yearlyCounts.map(({ year, count }, index) => ({
    label: index === lastIndex ? 'So far' : String(year),
    value: count,
    isIncomplete: index === lastIndex,
    isHighlighted: false,
  }));
  return {
    kind: 'chart',
    key,
    label: 'Violations found each year',
    finding: describeAges(summary),
    visual: { kind: 'trend', bars },
  };
}

function createScopeNote({ openByClass, otherBbls }: ViolationSummary): ReportRow | null {
  const sentences: string[] = [];
  if (openByClass.I > 0) {
    sentences.push(
      `Not counted: ${formatQuantity(openByClass.I, 'open information order')} (class I), such as for a missed registration.`,
    );
  }
  if (otherBbls.length > 0) {
    const lotNames = otherBbls.map(splitBbl).map(({ block, lot }) => `block ${block}, lot ${lot}`);
    sentences.push(
      `The city also files this building under ${formatList(lotNames)}. The violations include those, but other records filed there are missing from this report.`,
    );
  }
  return sentences.length === 0 ? null : { kind: 'note', key: 'violationScope', text: sentences.join(' ') };
}

function listQuestions({ openCount, openByClass, openByTopic }: ViolationSummary): Question[] {
  const candidates = [
    {
      key: 'openClassCViolations',
      count: openByClass.C,
      noun: 'open class C violation',
      text: 'Is any immediately hazardous violation in this apartment, and has it been repaired?',
      priority: 80,
    },
    {
      key: 'openLeadViolations',
      count: openByTopic.lead,
      noun: 'open lead paint violation',
      text: 'Has this apartment been tested for lead paint, and can I see the results?',
      priority: 72,
    },
    {
      key: 'openMoldViolations',
      count: openByTopic.mold,
      noun: 'open mold violation',
      text: 'What caused the mold, and has the source been fixed?',
      priority: 55,
    },
    {
      key: 'openPestViolations',
      count: openByTopic.pests,
      noun: 'open pest violation',
      text: 'How often does an exterminator come, and when was this apartment last treated?',
      priority: 48,
    },
    {
      key: 'openViolations',
      count: openByClass.C > 0 ? 0 : openCount,
      noun: 'open violation',
      text: 'Is any open violation in this apartment, and will it be repaired before I move in?',
      priority: 40,
    },
  ];
  return candidates.flatMap(({ count, noun, ...question }) =>
    count > 0 ? [{ ...question, finding: formatQuantity(count, noun) }] : [],
  );
}

export function buildViolationPart(
  summary: ViolationSummary,
  context: BuildingContext,
  profile: LotProfile,
): PartContent {
  const link = createListLink(summary, context);
  const rows: (ReportRow | null)[] = [
    createMetricRow(createOpenMetric(summary, context, profile)),
    createMetricRow(createClassCMetric(summary, context, profile)),
    createHealthRow(summary, context),
    createTrendRow(summary),
    createScopeNote(summary),
    link && { kind: 'link', key: 'violationsLink', ...link },
  ];
  return { rows: rows.filter((row) => row !== null), questions: listQuestions(summary) };
}
