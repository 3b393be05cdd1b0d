import type { DataSourceKey } from '../../../domain/data-sources';
import { LAYER_DEFINITIONS } from '../../../domain/maps/layer-definitions';
import { MEASURES } from '../../../domain/maps/measures';
import { selectFloodShare } from '../../area-statistics/area-figures';
import type { SectionDefinition } from '../assemble-report';
import { createZipMetricRow, type ZipContext } from './zip-metric';

interface FloodMap {
  key: string;
  label: string;
  shareName: Parameters<typeof selectFloodShare>[1];
  /** Follows the share in a standout. Null for a projection, which is never a standout. */
  subject: string | null;
  period: string;
  method: string;
  sources: DataSourceKey[];
}

const FLOOD_MAPS: FloodMap[] = [
  {
    key: 'anyFlood',
    label: LAYER_DEFINITIONS.flood.title,
    shareName: 'anyHazard',
    subject: 'of lots are in a flood area',
    period: 'Modeled rain at today’s sea level, FEMA’s map of 2015, and October 2012',
    method: LAYER_DEFINITIONS.flood.describeMethod('zip'),
    sources: LAYER_DEFINITIONS.flood.sources,
  },
  {
    key: 'rainfallFlood',
    label: 'Heavy rain',
    shareName: 'moderateRain',
    subject: 'of lots touch modeled flooding in heavy rain',
    period: 'Modeled at today’s sea level',
    method:
      'The share of tax lots that touch flooding of 4 inches or more in the city’s model of 2.13 inches of rain an hour.',
    sources: ['rainfallFlood'],
  },
  {
    key: 'extremeRainfallFlood',
    label: 'Extreme rain in 2080',
    shareName: 'extremeRain',
    subject: null,
    period: 'Modeled at the sea level projected for 2080',
    method: 'The share of tax lots that touch flooding in the city’s model of 3.66 inches of rain an hour.',
    sources: ['rainfallFlood'],
  },
  {
    key: 'floodplain',
    label: 'Federal floodplain',
    shareName: 'floodplain',
    subject: 'of lots are in the federal floodplain',
    period: 'FEMA’s preliminary map of 2015',
    method:
      'The share of tax lots that lie at least partly where FEMA puts the chance of a flood at 1% a year.',
    sources: [],
  },
  {
    key: 'sandyFlood',
    label: 'Hurricane Sandy, 2012',
    shareName: 'sandy',
    subject: 'of lots flooded in Hurricane Sandy',
    period: 'October 2012',
    method: 'The share of tax lots whose center lies in the area that Hurricane Sandy flooded.',
    sources: ['sandyInundation'],
  },
];

export const ZIP_FLOOD_SECTION: SectionDefinition<ZipContext> = {
  name: 'flood',
  buildContent(context) {
    const rows = FLOOD_MAPS.map(({ key, label, shareName, subject, ...explanation }) =>
      createZipMetricRow(context, {
        key,
        label,
        measure: MEASURES.lotShare,
        getFigure: selectFloodShare('zip', shareName),
        describeFigure: LAYER_DEFINITIONS.flood.describeFigure,
        layer: shareName === 'anyHazard' ? 'flood' : undefined,
        // A lot outside the maps can flood too, so a low share is not favorable.
        standout: subject === null ? null : { topic: 'flood', subject, canBeFavorable: false },
        explanation,
      }),
    );
    // The bundled shares have no publication date. Each row's period names the edition of its map.
    return { status: 'ok', asOf: null, rows };
  },
};
