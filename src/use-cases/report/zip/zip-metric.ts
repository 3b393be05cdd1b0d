import type { ZipArea } from '../../../domain/geo/areas';
import type { CalendarDate } from '../../../domain/calendar';
import { formatCount, formatShare, joinDetails } from '../../../domain/format';
import { getMapPath } from '../../../domain/links';
import { rankAreas, type AreaRanking, type AreaStatistic } from '../../../domain/maps/area-ranking';
import type { MapLayer } from '../../../domain/maps/map-layers';
import type { AreaFigure, Measure } from '../../../domain/maps/measures';
import {
  createMetricRow,
  hasRecords,
  NONE_RECORDED,
  type Metric,
  type Rank,
} from '../../../domain/report/metric';
import {
  compareWithArea,
  computeRanking,
  COUNT_WORDING,
  SHARE_WORDING,
} from '../../../domain/report/ranking';
import type { ReportRow, RowVisual } from '../../../domain/report/report-model';
import type { GetFigure } from '../../area-statistics/area-figures';

export interface ZipContext {
  area: ZipArea;
  today: CalendarDate;
}

export interface ZipMetricOptions {
  key: string;
  label: string;
  /** A share shows its ratio as the raw figure. Any other measure shows its count. */
  measure: Measure;
  getFigure: GetFigure;
  explanation: Metric['explanation'];
  /** Null for a figure that is never a standout. `subject` follows the raw figure in the headline. */
  standout: { topic: string; subject: string; canBeFavorable: boolean } | null;
  direction?: Metric['direction'];
  /** A part of the detail line. */
  describeFigure?(figure: AreaFigure): string;
  isEstimate?: boolean;
  isHazard?: boolean;
  /** The map that draws this figure. */
  layer?: MapLayer;
  visual?: RowVisual;
}

function isShare({ unitText }: Measure): boolean {
  return unitText === '';
}

function createRank({ figure, rank }: AreaStatistic, ranking: AreaRanking, options: ZipMetricOptions): Rank {
  if (rank.status === 'unranked') return { status: 'withheld', reason: rank.reason };
  const { measure, direction } = options;
  const { cityFigure, sortedRatios } = ranking;
  return computeRanking({
    value: rank.ratio,
    sortedValues: sortedRatios,
    comparisonSet: 'NYC ZIP codes',
    wording: isShare(measure) && direction === 'higherBetter' ? SHARE_WORDING : COUNT_WORDING,
    areaComparison: compareWithArea(
      { recordCount: figure.count, denominator: figure.denominator },
      { recordCount: cityFigure.count, denominator: cityFigure.denominator },
      isShare(measure) ? 'the city’s share' : 'the city’s rate',
    ),
  });
}

/** `headline` reads "56,786 open violations, 2.03 per home" or "61.0% of lots are in a flood area". */
function formatFigure(figure: AreaFigure, cityFigure: AreaFigure, options: ZipMetricOptions) {
  const { measure, standout, isEstimate } = options;
  const subject = standout?.subject ?? '';
  const cityText = cityFigure.ratio !== null && `NYC ${measure.formatRatio(cityFigure.ratio)}`;
  if (figure.ratio === null || (figure.count === 0 && !isShare(measure))) {
    const detail = cityText ? `${cityText} ${measure.unitText}`.trim() : null;
    return { value: 0, valueText: NONE_RECORDED, detail, headline: `No ${subject}`, badgeText: '0' };
  }
  const ratioText = measure.formatRatio(figure.ratio);
  const basisText = options.describeFigure?.(figure);
  if (isShare(measure)) {
    return {
      value: Math.round(figure.ratio * 1000) / 10,
      valueText: ratioText,
      detail: joinDetails(basisText, cityText),
      headline: `${ratioText} ${subject}`,
      badgeText: formatShare(figure.ratio),
    };
  }
  const countText = formatCount(figure.count);
  const rateText = `${ratioText} ${measure.unitText}`;
  return {
    value: figure.count,
    valueText: countText,
    detail: joinDetails(`${rateText} (${cityText})`, basisText),
    headline: `${isEstimate ? 'About ' : ''}${countText} ${subject}, ${rateText}`,
    badgeText: ratioText,
  };
}

/** Ranks a figure of the report's ZIP area among all ZIP areas, and compares it with the city's rate. */
export function createZipMetricRow({ area }: ZipContext, options: ZipMetricOptions): ReportRow {
  const { key, label, measure, standout, layer, explanation } = options;
  const ranking = rankAreas('zip', measure, options.getFigure, area.zip);
  const [statistic] = ranking.statistics;
  if (statistic === undefined) throw new RangeError(`ZIP area ${area.zip} has no statistic`);
  const { headline, badgeText, ...figureFields } = formatFigure(
    statistic.figure,
    ranking.cityFigure,
    options,
  );

  const metric: Metric = {
    key,
    label,
    ...figureFields,
    direction: options.direction ?? 'higherWorse',
    isHazard: options.isHazard ?? false,
    rank: createRank(statistic, ranking, options),
    standout: standout && {
      topic: standout.topic,
      canBeFavorable: standout.canBeFavorable,
      rule: isShare(measure) ? 'rate' : 'count',
      headline,
      badgeText,
    },
    explanation,
    link: layer
      ? { label: 'See it on the map', href: getMapPath({ layer, geography: 'zip', area: area.zip }) }
      : null,
  };
  return createMetricRow(metric, hasRecords(metric) ? options.visual : null);
}
