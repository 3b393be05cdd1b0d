import type { RainfallFlooding } from '../../../api/rainfall-flood-client';
import { CITY_FLOOD_SHARES } from '../../../domain/geo/areas';
import { joinDetails } from '../../../domain/format';
import type { Lot } from '../../../domain/lot';
import { createFactRow } from '../../../domain/report/fact-row';
import type { Metric, Ranking } from '../../../domain/report/metric';
import type { ReportRow, RowIcon } from '../../../domain/report/report-model';

export const FLOOD_SUBJECTS = {
  rainfall: { key: 'rainfallFlood', label: 'Heavy rain' },
  extremeRainfall: { key: 'extremeRainfallFlood', label: 'Extreme rain in 2080' },
  floodplain: { key: 'floodplain', label: 'Federal floodplain' },
  sandy: { key: 'sandyFlood', label: 'Hurricane Sandy, 2012' },
};

/** The share of NYC lots that the 30 m test flags. The bundled share counts only lots that touch the water. */
const MODERATE_RAINFALL_LOT_SHARE = 0.075;

const DEPTH_TEXT = { shallow: 'Up to 1 foot deep, modeled', deep: '1 foot or deeper, modeled' };

interface FloodStatus extends Pick<Metric, 'key' | 'label' | 'valueText' | 'detail' | 'explanation'> {
  icon: RowIcon;
  isAffected: boolean;
  /** The fraction of NYC lots that are affected. */
  cityShare: number;
  /** Shown only when the lot is affected. */
  headline: string;
  badgeText: string;
}

function rankFloodStatus(isAffected: boolean, cityShare: number): Ranking {
  const affectedPercent = Math.round(cityShare * 100);
  const unaffectedPercent = 100 - affectedPercent;
  return {
    status: 'ranked',
    percentile: isAffected ? unaffectedPercent : 0,
    percentAtOrBelow: isAffected ? 100 : unaffectedPercent,
    percentAboveZero: affectedPercent,
    comparisonSet: 'NYC lots',
    sentence: `Like ${isAffected ? affectedPercent : unaffectedPercent}% of NYC lots`,
    areaComparison: null,
  };
}

function createStatusRow({
  icon,
  isAffected,
  cityShare,
  headline,
  badgeText,
  ...fields
}: FloodStatus): ReportRow {
  const metric: Metric = {
    ...fields,
    value: Number(isAffected),
    direction: 'higherWorse',
    isHazard: false,
    rank: rankFloodStatus(isAffected, cityShare),
    standout: isAffected
      ? { topic: 'flood', rule: 'finding', headline, badgeText, canBeFavorable: false }
      : null,
    link: null,
  };
  return { kind: 'status', key: metric.key, icon, metric };
}

export function createRainfallRow({ depth }: RainfallFlooding): ReportRow {
  return createStatusRow({
    ...FLOOD_SUBJECTS.rainfall,
    icon: 'rain',
    isAffected: depth !== 'none',
    cityShare: MODERATE_RAINFALL_LOT_SHARE,
    valueText: depth === 'none' ? 'None mapped' : 'Nearby',
    detail: depth === 'none' ? null : DEPTH_TEXT[depth],
    headline: `The city’s model shows ${depth === 'deep' ? 'a foot or more of ' : ''}flooding near this address in heavy rain`,
    badgeText: 'Rain',
    explanation: {
      period: 'A storm of about 2 inches an hour, at today’s sea level',
      method:
        'Flooding that the city’s stormwater model shows within 100 feet of the address. The model leaves out small areas and water under 4 inches, so a basement can flood where none is mapped.',
      sources: ['rainfallFlood'],
    },
  });
}

/** No share of lots is known for the 30 m test on this scenario, so the row has no rank. */
export function createExtremeRainfallRow({ depth, isInFutureHighTide }: RainfallFlooding): ReportRow {
  const details = [depth !== 'none' && DEPTH_TEXT[depth], isInFutureHighTide && 'Reached by high tides'];
  const { key, label } = FLOOD_SUBJECTS.extremeRainfall;
  return createFactRow(key, label, {
    icon: 'rain',
    detail: joinDetails(...details, 'A projection, so not ranked'),
    valueText: details.some(Boolean) ? 'Nearby' : 'None mapped',
  });
}

function describeFloodplainMaps({ isIn2007Floodplain, isIn2015Floodplain }: Lot): string | null {
  if (isIn2007Floodplain && isIn2015Floodplain) return 'On the 2007 and 2015 maps';
  if (isIn2007Floodplain) return 'On the 2007 map only';
  return isIn2015Floodplain ? 'On the 2015 map only' : null;
}

/** `lot` is null when PLUTO has no row, which says nothing about the floodplain. */
export function createFloodplainRow(lot: Lot | null): ReportRow {
  if (lot === null) {
    const detail = 'The city’s tax lot table has no entry for this lot';
    const { key, label } = FLOOD_SUBJECTS.floodplain;
    return createFactRow(key, label, { icon: 'floodplain', detail, valueText: 'Unknown' });
  }
  const detail = describeFloodplainMaps(lot);
  return createStatusRow({
    ...FLOOD_SUBJECTS.floodplain,
    icon: 'floodplain',
    isAffected: detail !== null,
    cityShare: CITY_FLOOD_SHARES.floodplain,
    valueText: detail === null ? 'Outside' : 'Inside',
    detail,
    headline: 'This lot is in the federal floodplain',
    badgeText: 'FEMA',
    explanation: {
      period: 'FEMA’s maps of 2007 and 2015',
      method:
        'Inside means that part of the lot has a 1% or greater chance of flooding each year. The 2007 map governs flood insurance, and the preliminary 2015 map governs the building code.',
      sources: ['pluto'],
    },
  });
}

/** The mapped area leaves out raised ground, so one point of a flooded lot can lie just outside it. */
export function createSandyRow(isInside: boolean, lot: Lot | null): ReportRow {
  const isInFloodplain = lot !== null && describeFloodplainMaps(lot) !== null;
  const outsideDetail = isInFloodplain ? 'At one point only. The rest of the lot may have flooded' : null;
  return createStatusRow({
    ...FLOOD_SUBJECTS.sandy,
    icon: 'hurricane',
    isAffected: isInside,
    cityShare: CITY_FLOOD_SHARES.sandy,
    valueText: isInside ? 'Inside' : 'Outside',
    detail: isInside ? 'In the area that flooded' : outsideDetail,
    headline: 'This address is in the area that Hurricane Sandy flooded in 2012',
    badgeText: '2012',
    explanation: {
      period: 'October 2012',
      method:
        'Whether the center of the building or lot lies inside the area that the city mapped as flooded by the storm’s surge.',
      sources: ['sandyInundation'],
    },
  });
}
