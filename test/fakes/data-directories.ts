import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { FeatureCollection } from 'geojson';

import type { CityDatabase, InputRow } from './database';
import type { FakeRainfallFlood, RainfallScenario } from './flood/fake-rainfall-flood';
import type { Area } from './polygons';
import { TABLE_NAMES, TABLES, type TableName } from './tables';

/** The datasets that were read from files. */
export interface LoadedData {
  tableNames: TableName[];
  rainfallScenarios: RainfallScenario[];
}

/** Loads `<dataset id>.json` and `arcgis-stormwater-<scenario>*.geojson`. The first directory with a file wins. */
export async function loadDataDirectories(
  directories: readonly string[],
  database: CityDatabase,
  rainfallFlood: FakeRainfallFlood,
): Promise<LoadedData> {
  const filePaths = directories.flatMap((directory) =>
    readdirSync(directory).map((fileName) => path.join(directory, fileName)),
  );
  const loadedData: LoadedData = { tableNames: [], rainfallScenarios: [] };

  for (const tableName of TABLE_NAMES) {
    const filePath = filePaths.find(
      (candidate) => path.basename(candidate) === `${TABLES[tableName].id}.json`,
    );
    if (!filePath) continue;
    const rows: InputRow[] = JSON.parse(readFileSync(filePath, 'utf8'));
    // Exports of the Sandy dataset lack its id column.
    await database.appendRows(
      tableName,
      tableName === 'sandyInundation' ? rows.map((row) => ({ id: 0, ...row })) : rows,
    );
    loadedData.tableNames.push(tableName);
  }

  for (const scenario of ['moderate', 'extreme'] as const) {
    const pattern = new RegExp(`^arcgis-stormwater-${scenario}.*\\.geojson$`);
    const filePath = filePaths.find((candidate) => pattern.test(path.basename(candidate)));
    if (!filePath) continue;
    const layer: FeatureCollection<Area, { Flooding_C: number }> = JSON.parse(readFileSync(filePath, 'utf8'));
    for (const { properties, geometry } of layer.features) {
      rainfallFlood.addFlood(scenario, properties.Flooding_C, geometry);
    }
    loadedData.rainfallScenarios.push(scenario);
  }
  return loadedData;
}
