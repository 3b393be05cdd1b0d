import { fetchLot, fetchLotCount, fetchSampleLots } from '../../src/api/datasets/pluto';
import type { Bbl } from '../../src/domain/bbl';
import type { CalendarDate } from '../../src/domain/calendar';
import { computeSampleModulus } from '../../src/domain/report/sample-modulus';
import { checkCitywideQueries, checkSurroundingsQueries } from './area-checks';
import type { CheckTarget } from './check-target';
import { checkBaselineQueries, checkLotQueries, checkOwnerQueries } from './housing-checks';
import type { QueryRunner } from './query-runner';

/** The length of the longest list of lots that the app sends. */
const BATCH_LOT_COUNT = 300;

// When a query fails, those that depend on its result still run, on these values.
const FALLBACK_LOT = {
  address: '530 PARKSIDE AVENUE',
  zip: '11226',
  coordinates: { lat: 40.656, lon: -73.953 },
};
const FALLBACK_LOT_COUNT = 750_000;

async function checkOtherServices({ runRequest }: QueryRunner, { address, coordinates }: CheckTarget) {
  await runRequest('GeoSearch search', ({ geocoder }) => geocoder.search(address));
  await runRequest('GeoSearch autocomplete', ({ geocoder }) => geocoder.autocomplete(address));
  await runRequest('GeoSearch reverse', ({ geocoder }) => geocoder.reverse(coordinates));
  for (const scenario of ['moderate', 'extreme'] as const) {
    await runRequest(`Rainfall flooding, ${scenario}`, ({ rainfallFlood }) =>
      rainfallFlood.fetchFlooding(scenario, coordinates),
    );
  }
}

/** Runs each of the app's queries once and in sequence, so that none delays another. */
export async function runChecks(runner: QueryRunner, bbl: Bbl, today: CalendarDate): Promise<void> {
  const lot = await runner.runQuery(fetchLot, bbl);
  const lotCount = (await runner.runBulkQuery(fetchLotCount, 'all')) ?? FALLBACK_LOT_COUNT;
  const sampleLots = await runner.runBulkQuery(fetchSampleLots, 'all', computeSampleModulus(lotCount));
  const target: CheckTarget = {
    bbl,
    batchBbls: [...new Set([bbl, ...(sampleLots ?? []).map((sampleLot) => sampleLot.bbl)])].slice(
      0,
      BATCH_LOT_COUNT,
    ),
    address: lot?.address ?? FALLBACK_LOT.address,
    zip: lot?.zip ?? FALLBACK_LOT.zip,
    coordinates: lot?.coordinates ?? FALLBACK_LOT.coordinates,
    today,
  };

  await checkOtherServices(runner, target);
  await checkLotQueries(runner, target);
  await checkOwnerQueries(runner, target);
  await checkSurroundingsQueries(runner, target);
  await checkBaselineQueries(runner, target);
  await checkCitywideQueries(runner, target);
}
