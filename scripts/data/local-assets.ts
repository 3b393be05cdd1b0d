import { buildAreas, readZipCrosswalk } from './areas';
import { computeRatInspectionBaselines, computeViolationBaselines } from './baselines';
import { buildPopulation } from './population';
import { readResidentialLots } from './residential-lots';

/** Computes the content of each file of assets/data, by file name, from the tables in `dataDirectory`. */
export function buildLocalAssets(dataDirectory: string) {
  const { asOf, lots } = readResidentialLots(dataDirectory, readZipCrosswalk(dataDirectory));
  return {
    'population.json': buildPopulation(dataDirectory),
    'areas.json': buildAreas(dataDirectory, lots),
    'baselines.json': {
      ...computeViolationBaselines(lots, asOf),
      failedRatInspections: computeRatInspectionBaselines(lots, asOf),
    },
  };
}
