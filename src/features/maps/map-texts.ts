import type { CalendarDate } from '../../domain/calendar';
import { formatQuantity } from '../../domain/format';
import {
  describePosition,
  sortStatistics,
  type AreaRanking,
  type AreaStatistic,
} from '../../domain/maps/area-ranking';
import { LAYER_DEFINITIONS } from '../../domain/maps/layer-definitions';
import { GEOGRAPHY_NAMES } from '../../domain/maps/map-areas';
import type { Geography, MapLayer } from '../../domain/maps/map-layers';
import { describeAsOf } from '../../domain/report/report-text';
import type { ReadyLayer } from '../../use-cases/area-statistics/layer-model';

export interface LayerChoice {
  layer: MapLayer;
  geography: Geography;
}

export function getLayerTitle({ layer, geography }: LayerChoice): string {
  const { title } = LAYER_DEFINITIONS[layer];
  return layer === 'crime' && geography === 'zip' ? `${title} (estimate)` : title;
}

/** Returns "As of Oct 5", or the period where the figures cover one. */
export function describeLayerDate({ periodText, asOf }: ReadyLayer, today: CalendarDate): string {
  return periodText ?? describeAsOf(asOf, today);
}

/** Returns "16th highest of 177 ZIP codes", or why the area has no rank. */
export function describeAreaRank(
  { rank }: AreaStatistic,
  ranking: AreaRanking,
  geography: Geography,
): string {
  if (rank.status === 'unranked') return rank.reason;
  return `${describePosition(rank, ranking)} ${GEOGRAPHY_NAMES[geography].plural}`;
}

/** The map in words: its highest and lowest area and the city's figure. */
export function summarizeRanking({ statistics, cityFigure }: AreaRanking, { layer, geography }: LayerChoice) {
  const { formatRatio } = LAYER_DEFINITIONS[layer].measure;
  const rankedAreas = sortStatistics(statistics, 'highest').flatMap(({ area, rank }) =>
    rank.status === 'ranked' ? [{ title: area.title, ratio: rank.ratio }] : [],
  );
  function describeExtreme(label: string, extreme: (typeof rankedAreas)[number]) {
    const tiedCount = rankedAreas.filter(({ ratio }) => ratio === extreme.ratio).length;
    const title = geography === 'zip' ? `ZIP ${extreme.title}` : extreme.title;
    const areaText = tiedCount > 1 ? formatQuantity(tiedCount, GEOGRAPHY_NAMES[geography].singular) : title;
    return { label, areaText, valueText: formatRatio(extreme.ratio) };
  }
  const [highest] = rankedAreas;
  const lowest = rankedAreas.at(-1);
  if (highest === undefined || lowest === undefined || cityFigure.ratio === null) return [];
  return [
    describeExtreme('Lowest', lowest),
    { label: 'Citywide', areaText: null, valueText: formatRatio(cityFigure.ratio) },
    describeExtreme('Highest', highest),
  ];
}

export function describeMap(choice: LayerChoice): string {
  return `Map: ${getLayerTitle(choice)} by ${GEOGRAPHY_NAMES[choice.geography].singular}`;
}

/** Says why the figures on screen are old or incomplete. */
export function describeLayerProblem({ refreshFailure, unreadableRowCount }: ReadyLayer): string | null {
  if (refreshFailure === 'offline') return 'You’re offline. These are the last saved figures.';
  if (refreshFailure === 'error') return 'Couldn’t update. These are the last saved figures.';
  if (unreadableRowCount === 0) return null;
  return `${formatQuantity(unreadableRowCount, 'entry', 'entries')} in the city’s data couldn’t be read, so some figures may be off.`;
}
