import { bisectLeft, bisectRight, quantileSorted, range, sum } from 'd3-array';

import { formatOrdinal } from '../format';
import { sortAscending } from '../report/ranking';
import { capitalizeFirstLetter } from '../text/text-case';
import { MAP_AREAS, type MapArea } from './map-areas';
import type { Geography } from './map-layers';
import { createFigure, findUnrankedReason, type AreaFigure, type Measure } from './measures';

const COLOR_CLASS_COUNT = 5;

export interface AreaRank {
  status: 'ranked';
  ratio: number;
  /** 1 is the highest ratio. Equal ratios share a position, and the next position is skipped. */
  position: number;
  isTied: boolean;
  /** The share of ranked areas with a lower ratio, from 0 to 100. */
  percentile: number;
  /** The quantile class, from 0 for the lowest fifth. */
  classIndex: number;
}

export interface AreaStatistic {
  area: MapArea;
  figure: AreaFigure;
  rank: AreaRank | { status: 'unranked'; reason: string };
}

export interface AreaRanking {
  /** One per area, in the order of their ids. */
  statistics: AreaStatistic[];
  /** The ratios of the ranked areas, in ascending order. */
  sortedRatios: number[];
  /** The highest ratio of each class but the last. Empty when no area is ranked. */
  classThresholds: number[];
  /** The sum over all areas. */
  cityFigure: AreaFigure;
}

/**
 * `getFigure` returns null for an area that its source omits. With `onlyAreaId`, `statistics` holds that area
 * alone, because a ZIP report ranks two dozen figures on each update.
 */
export function rankAreas(
  geography: Geography,
  measure: Measure,
  getFigure: (area: MapArea) => AreaFigure | null,
  onlyAreaId?: string,
): AreaRanking {
  const entries = MAP_AREAS[geography].map((area) => {
    const figure = getFigure(area);
    if (figure === null)
      return { area, figure: createFigure(0, 0), reason: 'Not ranked: no figures published' };
    return { area, figure, reason: findUnrankedReason(figure, measure) };
  });
  const sortedRatios = sortAscending(
    entries.filter(({ reason }) => reason === null).map(({ figure }) => figure.ratio ?? 0),
  );
  const rankedCount = sortedRatios.length;
  const classThresholds = range(1, COLOR_CLASS_COUNT).flatMap(
    (classCount) => quantileSorted(sortedRatios, classCount / COLOR_CLASS_COUNT) ?? [],
  );

  function computeRank(ratio: number): AreaRank {
    const lowerCount = bisectLeft(sortedRatios, ratio);
    const atOrBelowCount = bisectRight(sortedRatios, ratio);
    return {
      status: 'ranked',
      ratio,
      position: rankedCount - atOrBelowCount + 1,
      isTied: atOrBelowCount - lowerCount > 1,
      percentile: Math.round((lowerCount * 100) / rankedCount),
      // A ratio on a threshold takes the lower class. Otherwise a common zero would take a dark color.
      classIndex: bisectLeft(classThresholds, ratio),
    };
  }

  return {
    statistics: entries
      .filter(({ area }) => onlyAreaId === undefined || area.id === onlyAreaId)
      .map(({ area, figure, reason }) => ({
        area,
        figure,
        rank: reason === null ? computeRank(figure.ratio ?? 0) : { status: 'unranked', reason },
      })),
    sortedRatios,
    classThresholds,
    cityFigure: createFigure(
      sum(entries, ({ figure }) => figure.count),
      sum(entries, ({ figure }) => figure.denominator),
    ),
  };
}

/** Returns "16th highest of 177", "Highest of 177" or "Tied for lowest of 77". */
export function describePosition(rank: AreaRank, { sortedRatios }: AreaRanking): string {
  const isLowest = rank.ratio === sortedRatios[0];
  const ordinalText = rank.position === 1 ? 'highest' : `${formatOrdinal(rank.position)} highest`;
  const text = `${rank.isTied ? 'tied for ' : ''}${isLowest ? 'lowest' : ordinalText} of ${sortedRatios.length}`;
  return capitalizeFirstLetter(text);
}

export const SORT_ORDERS = ['highest', 'lowest', 'number'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

/** Unranked areas come last, except in the order of numbers. Ties keep the order of their ids. */
export function sortStatistics(statistics: readonly AreaStatistic[], order: SortOrder): AreaStatistic[] {
  function getSortKey({ area, rank }: AreaStatistic): number {
    if (order === 'number') return Number(area.id);
    if (rank.status === 'unranked') return statistics.length + 1;
    return order === 'highest' ? rank.position : -rank.position;
  }
  return [...statistics].sort(
    (first, second) =>
      getSortKey(first) - getSortKey(second) || Number(first.area.id) - Number(second.area.id),
  );
}
