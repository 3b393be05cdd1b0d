import { parseArgs } from 'node:util';

import { createClients, type Clients } from '../src/api/create-clients';
import { parseZip } from '../src/domain/address/zip-code';
import { toCalendarDate } from '../src/domain/calendar';
import { createNetworkSwitch } from '../src/services/network-switch';
import { buildBuildingReport } from '../src/use-cases/report/building-report';
import { buildZipReport } from '../src/use-cases/report/zip/zip-report';
import { resolveModel } from '../src/use-cases/resources/model-observer';
import { createResourceStore } from '../src/use-cases/resources/resource-store';
import { createFakeCity } from '../test/fakes/fake-city';
import { openMemoryDatabase } from '../test/fakes/memory-database';
import { describeSampleSources } from '../test/fakes/sample-sources';
import { resolveTarget } from './report/resolve-target';
import { toReportJson } from './report/report-json';
import { formatReportText } from './report/report-text';
import { CITY_OPTIONS, parseCityOptions } from './support/city-options';
import { readAppToken, readLiveEndpoints } from './support/live-endpoints';
import { runCommand } from './support/run-command';

const USAGE =
  'Usage: npm run report -- <address, BBL or ZIP code> [--json] [--data <directory>]… [--now <ISO time>] [--live]';

async function loadReport(clients: Clients, query: string, now: number) {
  const database = await openMemoryDatabase();
  const store = createResourceStore({
    ...clients,
    database,
    clock: { getTime: () => now },
    network: createNetworkSwitch(),
  });
  const today = toCalendarDate(now);
  const zip = parseZip(query);
  if (zip !== null) {
    const zipResult = await resolveModel(store, (read) => buildZipReport({ zip, today }, read));
    if (zipResult.status === 'notFound')
      throw new Error(`${zip} is not a residential New York City ZIP code.`);
    return zipResult.report;
  }
  const context = { ...(await resolveTarget(clients.geocoder, query)), today };
  const result = await resolveModel(store, (read) => buildBuildingReport(context, read));
  if (result.status === 'notFound') throw new Error(`The city lists no tax lot with BBL ${context.bbl}.`);
  return result.report;
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { ...CITY_OPTIONS, json: { type: 'boolean' } },
  });
  const query = positionals.join(' ').trim();
  if (query === '') throw new Error(USAGE);
  const { now, dataDirectories, isLive } = parseCityOptions(values);

  const city = isLive ? null : await createFakeCity({ now, dataDirectories });
  try {
    const clients = createClients(
      city
        ? { fetch: city.fetch }
        : { fetch, endpoints: readLiveEndpoints(process.env), appToken: readAppToken(process.env) },
    );
    const report = await loadReport(clients, query, now);
    if (values.json) {
      console.log(
        JSON.stringify({ ...toReportJson(report), sampleDatasets: city?.sampleTableNames ?? [] }, null, 2),
      );
      return;
    }
    if (city) console.log(`Sample data. ${describeSampleSources(city.sampleTableNames)}\n`);
    console.log(formatReportText(report));
  } finally {
    await city?.close();
  }
});
