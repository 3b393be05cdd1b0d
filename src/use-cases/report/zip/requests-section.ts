import { describeResidents, LAYER_DEFINITIONS } from '../../../domain/maps/layer-definitions';
import { MEASURES } from '../../../domain/maps/measures';
import type { ReportRow } from '../../../domain/report/report-model';
import type { AreaCounts } from '../../area-statistics/area-counts';
import { selectPerResident, selectPerZipHome } from '../../area-statistics/area-figures';
import { createAreaRequestsResource, type AreaRequests } from '../../area-statistics/area-resources';
import { ZIP_TOTALS } from '../../baselines/zip-totals';
import type { ResourceState } from '../../resources/resource';
import type { SectionDefinition } from '../assemble-report';
import { buildPart, combineParts } from '../section-parts';
import { isMostlyHouses } from './housing-sections';
import { createZipMetricRow, type ZipContext } from './zip-metric';

const SUBJECT = { key: 'serviceRequests', label: 'Requests to 311, past year' };
const HEAT_SUBJECT = { key: 'heatRequests', label: 'Heat or hot water' };

function createExplanation(method: string) {
  return { period: 'Past 365 days', method, sources: LAYER_DEFINITIONS.requests.sources };
}

function createHeatRow(
  context: ZipContext,
  requests: AreaRequests,
  homes: ResourceState<AreaCounts>,
): ReportRow {
  if (homes.status !== 'ready') return { kind: 'unavailable', ...HEAT_SUBJECT, status: homes.status };
  return createZipMetricRow(context, {
    ...HEAT_SUBJECT,
    measure: MEASURES.perThousandHomes,
    getFigure: selectPerZipHome(requests.heat, homes.data),
    standout: {
      topic: 'heat',
      subject: 'heat or hot water requests in a year',
      canBeFavorable: !isMostlyHouses(context.area),
    },
    explanation: createExplanation(
      '311 requests about missing heat or hot water, ranked per 1,000 homes. One outage can produce many requests.',
    ),
  });
}

function createRequestRows(
  context: ZipContext,
  requests: AreaRequests,
  homes: ResourceState<AreaCounts>,
): ReportRow[] {
  const measure = MEASURES.perThousandResidents;
  return [
    createZipMetricRow(context, {
      ...SUBJECT,
      measure,
      getFigure: selectPerResident(requests.all),
      layer: 'requests',
      standout: { topic: 'requests', subject: 'service requests in a year', canBeFavorable: true },
      explanation: createExplanation(LAYER_DEFINITIONS.requests.describeMethod('zip')),
    }),
    createHeatRow(context, requests, homes),
    createZipMetricRow(context, {
      key: 'noiseRequests',
      label: 'Noise',
      measure,
      getFigure: selectPerResident(requests.noise),
      standout: { topic: 'requests', subject: 'noise requests in a year', canBeFavorable: true },
      explanation: createExplanation(
        `311 requests about noise of any kind. One person can file many. ${describeResidents('zip')}`,
      ),
    }),
    createZipMetricRow(context, {
      key: 'rodentRequests',
      label: 'Rats or mice',
      measure,
      getFigure: selectPerResident(requests.rodent),
      standout: { topic: 'requests', subject: 'rat or mouse requests in a year', canBeFavorable: true },
      explanation: createExplanation(
        `311 requests to the Health Department about rats or mice. ${describeResidents('zip')}`,
      ),
    }),
  ];
}

export const ZIP_REQUESTS_SECTION: SectionDefinition<ZipContext> = {
  name: 'serviceRequests',
  buildContent(context, read) {
    const homes = read(ZIP_TOTALS.homes);
    const part = buildPart(
      read(createAreaRequestsResource('zip')),
      { ...SUBJECT, asOfSource: 'serviceRequests' },
      (requests) => ({ rows: createRequestRows(context, requests, homes) }),
    );
    return combineParts([part], context.today);
  },
};
