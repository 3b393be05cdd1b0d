import type { ZipArea } from '../../../domain/areas';
import type { CalendarDate } from '../../../domain/calendar';
import type { DataSourceKey } from '../../../domain/data-sources';
import { formatCount, joinDetails } from '../../../domain/format';
import { getMapPath } from '../../../domain/links';
import { describePosition, rankAreas } from '../../../domain/maps/area-ranking';
import type { MapLayer } from '../../../domain/maps/map-layers';
import type { AreaFigure, Measure } from '../../../domain/maps/measures';
import { createMetricRow, NONE_RECORDED, type Metric } from '../../../domain/report/metric';
import {
  compareWithArea,
  computeRanking,
  COUNT_WORDING,
  SHARE_WORDING,
} from '../../../domain/report/ranking';
import type { ReportRow, RowVisual } from '../../../domain/report/report-model';
import type { GetFigure } from '../../area-statistics/area-figures';
import { getAsOf, type ResourceState } from '../../resources/resource';
import type { SectionPart } from '../section-parts';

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
  /** Null for a figure that is neither good nor bad news. `subject` follows the raw figure in the headline. */
  standout: { topic: string; subject: string; canBeFavorable: boolean } | null;
  direction?: Metric['direction'];
  /** Ends the detail line. */
  describeFigure?(figure: AreaFigure): string;
  isEstimate?: boolean;
  isHazard?: boolean;
  /** The map that draws this figure. */
  layer?: MapLayer;
  visual?: RowVisual;
}

/** Ranks a figure of the report's ZIP area among all ZIP areas, and compares it with the city's rate. */
export function createZipMetricRow({ area }: ZipContext, options: ZipMetricOptions): ReportRow {
  const { key, label, measure, standout, layer, direction = 'higherWorse', isHazard = false } = options;
  const ranking = rankAreas('zip', measure, options.getFigure);
  const statistic = ranking.statistics.find((candidate) => candidate.area.id === area.zip);
  if (statistic === undefined) throw new RangeError(`ZIP area ${area.zip} has no statistic`);
  const { figure, rank } = statistic;
  const { cityFigure, sortedRatios } = ranking;

  const isShare = measure.unitText === '';
  const ratioText = figure.ratio === null ? null : measure.formatRatio(figure.ratio);
  const figureText = isShare ? (ratioText ?? NONE_RECORDED) : formatCount(figure.count);
  const hasRecords = isShare ? figure.ratio !== null : figure.count > 0;
  const cityText = cityFigure.ratio !== null && `NYC ${measure.formatRatio(cityFigure.ratio)}`;
  const rateText =
    !isShare && hasRecords && ratioText !== null
      ? `${ratioText} ${measure.unitText} (${cityText})`
      : cityText && `${cityText} ${measure.unitText}`.trim();

  const metric: Metric = {
    key,
    label,
    value: isShare ? Math.round((figure.ratio ?? 0) * 1000) / 10 : figure.count,
    valueText: hasRecords ? figureText : NONE_RECORDED,
    detail:
      joinDetails(
        rateText,
        rank.status === 'ranked' && figure.count > 0 && describePosition(rank, ranking),
        hasRecords && options.describeFigure?.(figure),
      ) || null,
    direction,
    isHazard,
    rank:
      rank.status === 'unranked'
        ? { status: 'withheld', reason: rank.reason }
        : computeRanking({
            value: rank.ratio,
            sortedValues: sortedRatios,
            comparisonSet: 'NYC ZIP codes',
            wording: isShare && direction === 'higherBetter' ? SHARE_WORDING : COUNT_WORDING,
            areaComparison: compareWithArea(
              { recordCount: figure.count, denominator: figure.denominator },
              { recordCount: cityFigure.count, denominator: cityFigure.denominator },
              isShare ? 'the city’s share' : `the city’s rate ${measure.unitText}`,
            ),
          }),
    standout: standout && {
      topic: standout.topic,
      canBeFavorable: standout.canBeFavorable,
      rule: isShare ? 'rate' : 'count',
      headline: createHeadline(options, hasRecords ? ratioText : null, standout.subject),
      badgeText: ratioText ?? figureText,
    },
    explanation: options.explanation,
    link: layer
      ? { label: 'See it on the map', href: getMapPath({ layer, geography: 'zip', area: area.zip }) }
      : null,
  };
  return createMetricRow(metric, hasRecords ? options.visual : null);
}

/** Returns "2.03 open violations per home", "No evictions" or "61.0% of lots are in a flood area". */
function createHeadline(
  { measure, isEstimate }: ZipMetricOptions,
  ratioText: string | null,
  subject: string,
) {
  if (ratioText === null) return `No ${subject}`;
  return [isEstimate && 'About', ratioText, subject, measure.unitText].filter(Boolean).join(' ');
}

/** Builds the rows that one resource gives. `subject` names them while the resource is missing. */
export function buildResourcePart<Data>(
  state: ResourceState<Data>,
  source: DataSourceKey,
  subject: { key: string; label: string },
  createRows: (data: Data) => ReportRow[],
): SectionPart {
  return state.status === 'ready'
    ? { status: 'ready', asOf: getAsOf(state, source), rows: createRows(state.data) }
    : { status: state.status, ...subject };
}
