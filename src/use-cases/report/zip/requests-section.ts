import { describeResidents, LAYER_DEFINITIONS } from '../../../domain/maps/layer-definitions';
import { MEASURES } from '../../../domain/maps/measures';
import type { ReportRow } from '../../../domain/report/report-model';
import { selectPerResident, selectPerZipHome } from '../../area-statistics/area-figures';
import { createAreaRequestsResource, type AreaRequests } from '../../area-statistics/area-resources';
import type { SectionDefinition } from '../assemble-report';
import { combineParts } from '../section-parts';
import { isMostlyHouses } from './housing-sections';
import { buildResourcePart, createZipMetricRow, type ZipContext } from './zip-metric';

const SUBJECT = { key: 'serviceRequests', label: 'Requests to 311, past year' };

function createRequestRows(context: ZipContext, requests: AreaRequests): ReportRow[] {
  const explain = (method: string) => ({
    period: 'Past 365 days',
    method,
    sources: LAYER_DEFINITIONS.requests.sources,
  });
  const measure = MEASURES.perThousandResidents;
  return [
    createZipMetricRow(context, {
      ...SUBJECT,
      measure,
      getFigure: selectPerResident(requests.all),
      layer: 'requests',
      standout: { topic: 'requests', subject: 'service requests in a year', canBeFavorable: true },
      explanation: explain(LAYER_DEFINITIONS.requests.describeMethod('zip')),
    }),
    createZipMetricRow(context, {
      key: 'heatRequests',
      label: 'Heat or hot water',
      measure: MEASURES.perThousandHomes,
      getFigure: selectPerZipHome(requests.heat),
      standout: {
        topic: 'heat',
        subject: 'heat or hot water requests in a year',
        canBeFavorable: !isMostlyHouses(context.area),
      },
      explanation: explain(
        '311 requests about missing heat or hot water, ranked per 1,000 homes. One outage can produce many requests.',
      ),
    }),
    createZipMetricRow(context, {
      key: 'noiseRequests',
      label: 'Noise',
      measure,
      getFigure: selectPerResident(requests.noise),
      standout: { topic: 'requests', subject: 'noise requests in a year', canBeFavorable: true },
      explanation: explain(
        `311 requests about noise of any kind. One person can file many. ${describeResidents('zip')}`,
      ),
    }),
    createZipMetricRow(context, {
      key: 'rodentRequests',
      label: 'Rats or mice',
      measure,
      getFigure: selectPerResident(requests.rodent),
      standout: { topic: 'requests', subject: 'rat or mouse requests in a year', canBeFavorable: true },
      explanation: explain(
        `311 requests to the Health Department about rats or mice. ${describeResidents('zip')}`,
      ),
    }),
  ];
}

export const ZIP_REQUESTS_SECTION: SectionDefinition<ZipContext> = {
  name: 'serviceRequests',
  buildContent(context, read) {
    const part = buildResourcePart(
      read(createAreaRequestsResource('zip')),
      'serviceRequests',
      SUBJECT,
      (requests) => createRequestRows(context, requests),
    );
    return combineParts([part], context.today);
  },
};
