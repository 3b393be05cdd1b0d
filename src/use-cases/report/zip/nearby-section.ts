import { formatCount } from '../../../domain/format';
import { LAYER_DEFINITIONS } from '../../../domain/maps/layer-definitions';
import { MEASURES } from '../../../domain/maps/measures';
import type { PermitKind } from '../../../domain/surroundings/permit';
import { getGradeCounts, selectGradeAShare, selectPerResident } from '../../area-statistics/area-figures';
import { createAreaGradesResource } from '../../area-statistics/area-resources';
import { createZipPermitsResource, ZIP_STATIONS_RESOURCE } from '../../area-statistics/zip-resources';
import type { ReadResource } from '../../resources/resource';
import type { SectionDefinition } from '../assemble-report';
import { buildPart, combineParts, type SectionPart } from '../section-parts';
import { createZipMetricRow, type ZipContext } from './zip-metric';

const PERMIT_TEXTS: Record<PermitKind, { label: string; subject: string; method: string }> = {
  sheds: {
    label: 'Sidewalk sheds',
    subject: 'buildings with a sidewalk shed permit',
    method: 'Buildings with an active sidewalk shed permit. A permit doesn’t prove that a shed is standing.',
  },
  construction: {
    label: 'Construction permits',
    subject: 'buildings with a construction permit',
    method: 'Buildings with an active construction or demolition permit, interior work included.',
  },
};

function buildSubwayPart(context: ZipContext, read: ReadResource): SectionPart {
  const subject = { key: 'subwayStations', label: 'Subway stations' };
  return buildPart(read(ZIP_STATIONS_RESOURCE), { ...subject, asOfSource: 'subwayStations' }, (stations) => ({
    rows: [
      createZipMetricRow(context, {
        ...subject,
        measure: MEASURES.perHundredThousandResidents,
        getFigure: selectPerResident(stations.complexCount),
        describeFigure: () =>
          `${formatCount(stations.accessibleCount[context.area.zip] ?? 0)} fully accessible`,
        direction: 'higherBetter',
        // A station across the street can belong to the next ZIP code.
        standout: null,
        explanation: {
          period: 'Current stations',
          method:
            'Subway and Staten Island Railway stations inside the ZIP code’s boundary. Stations joined by a transfer count once, and one just across the boundary isn’t counted.',
          sources: ['subwayStations'],
        },
      }),
    ],
  }));
}

function buildRestaurantPart(context: ZipContext, read: ReadResource): SectionPart {
  const { title, measure, sources, describeFigure, describeMethod } = LAYER_DEFINITIONS.restaurants;
  const subject = { key: 'restaurantAShare', label: title };
  return buildPart(
    read(createAreaGradesResource('zip')),
    { ...subject, asOfSource: 'restaurantInspections' },
    (grades) => ({
      rows: [
        createZipMetricRow(context, {
          ...subject,
          measure,
          getFigure: selectGradeAShare(grades),
          describeFigure,
          direction: 'higherBetter',
          layer: 'restaurants',
          visual: { kind: 'grades', ...getGradeCounts(grades, context.area.zip) },
          standout: {
            topic: 'restaurants',
            subject: 'of graded restaurants have an A',
            canBeFavorable: true,
          },
          explanation: { period: 'Current grades', method: describeMethod('zip'), sources },
        }),
      ],
    }),
  );
}

function buildPermitPart(context: ZipContext, read: ReadResource, kind: PermitKind): SectionPart {
  const { label, subject, method } = PERMIT_TEXTS[kind];
  return buildPart(
    read(createZipPermitsResource(kind)),
    { key: kind, label, asOfSource: 'permits' },
    (counts) => ({
      rows: [
        createZipMetricRow(context, {
          key: kind,
          label,
          measure: MEASURES.perThousandResidents,
          getFigure: selectPerResident(counts),
          standout: { topic: 'permits', subject, canBeFavorable: false },
          explanation: { period: 'Active permits', method, sources: ['permits'] },
        }),
      ],
    }),
  );
}

export const ZIP_NEARBY_SECTION: SectionDefinition<ZipContext> = {
  name: 'nearby',
  buildContent: (context, read) =>
    combineParts(
      [
        buildSubwayPart(context, read),
        buildRestaurantPart(context, read),
        buildPermitPart(context, read, 'sheds'),
        buildPermitPart(context, read, 'construction'),
      ],
      context.today,
    ),
};
