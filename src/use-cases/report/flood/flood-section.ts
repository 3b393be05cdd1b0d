import { fetchIsInSandyArea } from '../../../api/datasets/sandy-inundation';
import type { RainfallScenario } from '../../../api/rainfall-flood-client';
import type { Coordinates } from '../../../domain/coordinates';
import type { ReportRow } from '../../../domain/report/report-model';
import { getAsOf, type ReadResource, type ResourceState } from '../../resources/resource';
import type { SectionDefinition } from '../assemble-report';
import { readLot, type BuildingContext } from '../building-context';
import { createPointResource } from '../point-resource';
import { buildPartsAtPosition, combineParts, type SectionPart } from '../section-parts';
import {
  createExtremeRainfallRow,
  createFloodplainRow,
  createRainfallRow,
  createSandyRow,
  FLOOD_SUBJECTS,
} from './flood-rows';

function createRainfallResource(scenario: RainfallScenario, origin: Coordinates) {
  return createPointResource(`rainfall-flood:${scenario}`, 1, origin, ({ rainfallFlood }) =>
    rainfallFlood.fetchFlooding(scenario, origin),
  );
}

function createSandyResource(origin: Coordinates) {
  return createPointResource('sandy-flood', 1, origin, ({ portal }) => fetchIsInSandyArea(portal, origin));
}

function createMapPart<Data>(
  subject: { key: string; label: string },
  state: ResourceState<Data>,
  createRow: (data: Data) => ReportRow,
): SectionPart {
  return state.status === 'ready'
    ? { status: 'ready', asOf: null, rows: [createRow(state.data)] }
    : { status: state.status, ...subject };
}

function buildFloodplainPart(context: BuildingContext, read: ReadResource): SectionPart {
  const lot = readLot(context, read);
  return lot.status === 'ready'
    ? { status: 'ready', asOf: getAsOf(lot, 'pluto'), rows: [createFloodplainRow(lot.data)] }
    : { status: lot.status, ...FLOOD_SUBJECTS.floodplain };
}

export const FLOOD_SECTION: SectionDefinition<BuildingContext> = {
  name: 'flood',
  buildContent(context, read) {
    const { rainfall, extremeRainfall, sandy } = FLOOD_SUBJECTS;
    const lot = readLot(context, read);
    const parts = [
      ...buildPartsAtPosition(context, read, rainfall, (origin) => [
        createMapPart(rainfall, read(createRainfallResource('moderate', origin)), createRainfallRow),
        createMapPart(
          extremeRainfall,
          read(createRainfallResource('extreme', origin)),
          createExtremeRainfallRow,
        ),
      ]),
      buildFloodplainPart(context, read),
      ...buildPartsAtPosition(context, read, sandy, (origin) => [
        createMapPart(sandy, read(createSandyResource(origin)), (isInside) =>
          createSandyRow(isInside, lot.status === 'ready' ? lot.data : null),
        ),
      ]),
    ];
    return combineParts(parts, context.today);
  },
};
