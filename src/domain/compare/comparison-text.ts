import { DETAIL_SEPARATOR, joinDetails } from '../format';
import { describeRank, type Metric } from '../report/metric';
import { UNAVAILABLE_TEXT } from '../report/report-text';
import type { ComparisonRow } from './compare-reports';
import type { ComparisonCell } from './comparison-cell';
import { mapPair, type Pair } from './pair';

const NO_FIGURE_TEXT = 'No figure';

const SIZE_CLASS_PATTERN = /^NYC buildings with (\S+) homes$/;

export interface CellText {
  valueText: string;
  /** "Higher than 85%", or the reason that there is no rank. */
  rankText: string | null;
  detail: string | null;
}

export interface RowText {
  /** What holds for both buildings, such as the period. */
  caption: string | null;
  cells: Pair<CellText>;
  /** Names the sets that the percentiles refer to. */
  comparisonSetText: string | null;
}

export function listRowMetrics({ cells }: ComparisonRow): Metric[] {
  return cells.flatMap((cell) => (cell.kind === 'metric' ? [cell.metric] : []));
}

function splitDetail({ detail }: Metric): string[] {
  return detail?.split(DETAIL_SEPARATOR) ?? [];
}

/** Omits a count that is equal by chance: as the row's caption, "3 found in the past year" would read as its period. */
function listSharedDetails(first: Metric, second: Metric): string[] {
  return splitDetail(first)
    .filter((part) => splitDetail(second).includes(part))
    .filter((part) => !/^\d/.test(part) || first.explanation.period.includes(part));
}

function describeShortRank({ rank }: Metric): string {
  const sentence = describeRank(rank) ?? 'Ranking…';
  return rank.status === 'ranked' ? sentence.replace(` of ${rank.comparisonSet}`, '') : sentence;
}

function describeComparisonSets(metrics: readonly Metric[]): string | null {
  const [firstSet, secondSet] = new Set(
    metrics.flatMap(({ rank }) => (rank.status === 'ranked' ? [rank.comparisonSet] : [])),
  );
  if (firstSet === undefined) return null;
  if (secondSet === undefined) return `Among ${firstSet}`;
  const [firstSize, secondSize] = [firstSet, secondSet].map((set) => SIZE_CLASS_PATTERN.exec(set)?.[1]);
  return firstSize && secondSize
    ? `Within each size: ${firstSize} and ${secondSize} homes`
    : `Among ${firstSet} and ${secondSet}`;
}

function createCellText(cell: ComparisonCell, describeDetail: (metric: Metric) => string): CellText {
  switch (cell.kind) {
    case 'metric': {
      const { metric } = cell;
      return {
        valueText: metric.valueText,
        rankText: describeShortRank(metric),
        detail: describeDetail(metric) || null,
      };
    }
    case 'fact':
      return { valueText: cell.text, rankText: null, detail: cell.detail };
    case 'unavailable':
      return { valueText: UNAVAILABLE_TEXT[cell.status], rankText: null, detail: null };
    case 'absent':
      return { valueText: NO_FIGURE_TEXT, rankText: null, detail: cell.reason };
  }
}

/** States once what both buildings share. Reports that were fetched apart can differ in period, and then each names its own. */
export function createRowText(row: ComparisonRow): RowText {
  const [firstCell, secondCell] = row.cells;
  if (firstCell.kind === 'fact' && secondCell.kind === 'fact' && firstCell.detail === secondCell.detail) {
    return {
      caption: firstCell.detail,
      cells: mapPair([firstCell, secondCell], ({ text }) => ({
        valueText: text,
        rankText: null,
        detail: null,
      })),
      comparisonSetText: null,
    };
  }

  const metrics = listRowMetrics(row);
  const [firstMetric, secondMetric] = metrics;
  const periods = new Set(metrics.map((metric) => metric.explanation.period));
  const sharedPeriod = periods.size === 1 ? firstMetric?.explanation.period : undefined;
  const sharedDetails = firstMetric && secondMetric ? listSharedDetails(firstMetric, secondMetric) : [];
  const captionParts = sharedDetails.length > 0 ? sharedDetails : [sharedPeriod];

  function describeDetail(metric: Metric): string {
    const parts = new Set(splitDetail(metric));
    if (sharedPeriod === undefined) parts.add(metric.explanation.period);
    return joinDetails(...[...parts].filter((part) => !captionParts.includes(part)));
  }

  return {
    caption: joinDetails(...captionParts) || null,
    cells: mapPair(row.cells, (cell) => createCellText(cell, describeDetail)),
    comparisonSetText: describeComparisonSets(metrics),
  };
}
