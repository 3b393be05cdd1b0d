import { fetchIsInSandyArea } from '../../../api/datasets/sandy-inundation';
import type { RainfallScenario } from '../../../api/rainfall-flood-client';
import type { Coordinates } from '../../../domain/coordinates';
import type { SectionDefinition } from '../assemble-report';
import { readLot, type BuildingContext } from '../building-context';
import { createPointResource } from '../place-resources';
import { buildPart, buildPartsAtPosition, combineParts } from '../section-parts';
import {
  createExtremeRainfallRow,
  createFloodplainRow,
  createRainfallRow,
  createSandyRow,
  FLOOD_SUBJECTS,
} from './flood-rows';

function createRainfallResource(scenario: RainfallScenario, origin: Coordinates) {
  return createPointResource(`rainfall-flood:${scenario}`, origin, ({ rainfallFlood }) =>
    rainfallFlood.fetchFlooding(scenario, origin),
  );
}

function createSandyResource(origin: Coordinates) {
  return createPointResource('sandy-flood', origin, ({ portal }) => fetchIsInSandyArea(portal, origin));
}

export const FLOOD_SECTION: SectionDefinition<BuildingContext> = {
  name: 'flood',
  buildContent(context, read) {
    const { rainfall, extremeRainfall, floodplain, sandy } = FLOOD_SUBJECTS;
    const lot = readLot(context, read);
    const parts = [
      ...buildPartsAtPosition(context, read, rainfall, (origin) => [
        buildPart(read(createRainfallResource('moderate', origin)), rainfall, (flooding) => ({
          rows: [createRainfallRow(flooding)],
        })),
        buildPart(read(createRainfallResource('extreme', origin)), extremeRainfall, (flooding) => ({
          rows: [createExtremeRainfallRow(flooding)],
        })),
      ]),
      buildPart(lot, { ...floodplain, asOfSource: 'pluto' }, (data) => ({
        rows: [createFloodplainRow(data)],
      })),
      ...buildPartsAtPosition(context, read, sandy, (origin) => [
        buildPart(read(createSandyResource(origin)), sandy, (isInside) => ({
          rows: [createSandyRow(isInside, lot.status === 'ready' ? lot.data : null)],
        })),
      ]),
    ];
    return combineParts(parts, context.today);
  },
};
