import { POPULATION_VINTAGE } from '../geo/areas';
import type { DataSourceKey } from '../data-sources';
import { formatCount, formatQuantity } from '../format';
import type { Geography, MapLayer } from './map-layers';
import { MEASURES, type AreaFigure, type Measure } from './measures';

export interface LayerDefinition {
  /** One word, for the layer picker. */
  label: string;
  title: string;
  measure: Measure;
  sources: DataSourceKey[];
  /** States the raw counts behind an area's ratio. */
  describeFigure(figure: AreaFigure): string;
  describeMethod(geography: Geography): string;
}

export function describeResidents(geography: Geography): string {
  return `Residents are the Census Bureau’s estimate (${POPULATION_VINTAGE[geography]}). Visitors and workers aren’t counted as residents, so business districts and airports run high.`;
}

export const LAYER_DEFINITIONS: Record<MapLayer, LayerDefinition> = {
  violations: {
    label: 'Violations',
    title: 'Open violations per home',
    measure: MEASURES.perHome,
    sources: ['violations'],
    describeFigure: ({ count, denominator }) =>
      `${formatQuantity(count, 'open violation')} in ${formatQuantity(denominator, 'home')}`,
    describeMethod: () =>
      'Open class A, B and C housing code violations, divided by the number of homes. Inspectors mostly visit rental buildings after a complaint, so areas of houses, co-ops and public housing run low.',
  },
  requests: {
    label: 'Requests',
    title: 'Service requests per 1,000 residents',
    measure: MEASURES.perThousandResidents,
    sources: ['serviceRequests'],
    describeFigure: ({ count }) => `${formatQuantity(count, 'request')} to 311 in the past year`,
    describeMethod: (geography) =>
      `Every 311 request of the past 365 days, about homes, streets and businesses alike. One person can file many. ${describeResidents(geography)}`,
  },
  restaurants: {
    label: 'Restaurants',
    title: 'Restaurants graded A',
    measure: MEASURES.restaurantShare,
    sources: ['restaurantInspections'],
    describeFigure: ({ count, denominator }) =>
      `${formatCount(count)} of ${formatQuantity(denominator, 'graded restaurant')}`,
    describeMethod: () =>
      `Restaurants whose newest grade is A, out of those with an A, B, C or pending grade. An area needs ${MEASURES.restaurantShare.minDenominator} to be ranked.`,
  },
  schools: {
    label: 'Schools',
    title: 'Students at grade level',
    measure: MEASURES.testShare,
    sources: ['schoolResults', 'schoolLocations'],
    describeFigure: ({ denominator }) => `Of ${formatQuantity(denominator, 'state reading and math test')}`,
    describeMethod: () =>
      'The share of state reading and math tests in grades 3 to 8 scored at grade level or above, at the public and charter schools located in the area. Their students can live elsewhere.',
  },
  flood: {
    label: 'Flood',
    title: 'Lots in a flood area',
    measure: MEASURES.lotShare,
    sources: ['rainfallFlood', 'sandyInundation'],
    describeFigure: ({ denominator }) => `Of ${formatQuantity(denominator, 'lot')}`,
    describeMethod: () =>
      'The share of tax lots that touch modeled flooding in heavy rain, the federal floodplain of 2015 or the area that Hurricane Sandy flooded. Lots outside these maps can flood too.',
  },
  crime: {
    label: 'Crime',
    title: 'Major felonies per 1,000 residents',
    measure: MEASURES.perThousandResidents,
    sources: ['currentComplaints', 'historicComplaints'],
    describeFigure: ({ count }) => `${formatQuantity(count, 'major felony', 'major felonies')} reported`,
    describeMethod: (geography) =>
      [
        'Reported murder, rape, robbery, felony assault, burglary, grand larceny and vehicle theft.',
        ...(geography === 'zip'
          ? [
              'This is an estimate: the police report by precinct, so reports are assigned to ZIP codes by their approximate position.',
            ]
          : []),
        describeResidents(geography),
      ].join(' '),
  },
};
