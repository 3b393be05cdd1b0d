import { mkdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { startPreviewDriver } from '../test/e2e/driver/preview-driver';
import { startPreviewServer } from '../test/e2e/driver/preview-server';
import { captureScene } from './screenshots/capture-scene';
import { FOLLOW_SCENES } from './screenshots/follow-scenes';
import { MAP_SCENES } from './screenshots/map-scenes';
import { REPORT_SCENES } from './screenshots/report-scenes';
import type { Scene } from './screenshots/scene';
import { SEARCH_SCENES } from './screenshots/search-scenes';
import { runCommand } from './support/run-command';

// Usage: screenshots.ts [<name filter>]…
// Captures the scenes whose names contain a filter, or all of them. PREVIEW_URL reuses a running preview.

const SCENES = [...SEARCH_SCENES, ...REPORT_SCENES, ...MAP_SCENES, ...FOLLOW_SCENES];
const OUTPUT_DIRECTORY = resolve(__dirname, '../screenshots');
/** Each worker has its own browser and sample city, because a scene's faults apply to its whole city. */
const MAX_WORKER_COUNT = 2;

/** Takes scenes from the shared `queue` until it is empty, and returns the names of those that failed. */
async function captureQueuedScenes(previewUrl: string, queue: Scene[]): Promise<string[]> {
  const driver = await startPreviewDriver(previewUrl);
  const failedNames: string[] = [];
  try {
    for (let scene = queue.shift(); scene !== undefined; scene = queue.shift()) {
      try {
        await captureScene(driver, scene, OUTPUT_DIRECTORY);
        console.log(scene.name);
      } catch (error) {
        console.error(`${scene.name} failed: ${String(error)}`);
        failedNames.push(scene.name);
      }
    }
  } finally {
    await driver.close();
  }
  return failedNames;
}

runCommand(async () => {
  const { positionals: filters } = parseArgs({ allowPositionals: true });
  const scenes = SCENES.filter(
    ({ name }) => filters.length === 0 || filters.some((filter) => name.includes(filter)),
  );
  if (scenes.length === 0) {
    throw new Error(
      `No scene name contains "${filters.join('" or "')}". Scenes: ${SCENES.map(({ name }) => name).join(', ')}`,
    );
  }

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const server = await startPreviewServer();
  try {
    const queue = [...scenes];
    const workers = Array.from({ length: Math.min(MAX_WORKER_COUNT, scenes.length) }, () =>
      captureQueuedScenes(server.url, queue),
    );
    const failedNames = (await Promise.all(workers)).flat();
    if (failedNames.length > 0) throw new Error(`Failed scenes: ${failedNames.join(' ')}`);
    console.log(`Saved ${scenes.length} scenes in ${OUTPUT_DIRECTORY}`);
  } finally {
    await server.stop();
  }
});
