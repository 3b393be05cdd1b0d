import { execFile } from 'node:child_process';
import path from 'node:path';

import { createLoopbackEndpoints } from '../../dev/portal/endpoints';

export interface ScriptResult {
  exitCode: number;
  stdout: string;
  stderr: string;
}

/** Runs `scripts/<name>.ts` with every base URL set to the fake city at `serverUrl`, so it never reaches the city. */
export function runScript(name: string, args: readonly string[], serverUrl: string): Promise<ScriptResult> {
  const endpoints = createLoopbackEndpoints(serverUrl);
  const env = {
    ...process.env,
    CITY_PORTAL_URL: endpoints.cityPortal,
    STATE_PORTAL_URL: endpoints.statePortal,
    GEOSEARCH_URL: endpoints.geoSearch,
    RAINFALL_FLOOD_URL: endpoints.rainfallFlood,
    EXPO_PUBLIC_SOCRATA_APP_TOKEN: '',
  };
  const command = ['--import', 'tsx', path.join(__dirname, '../../scripts', `${name}.ts`), ...args];
  return new Promise((resolve) => {
    execFile(process.execPath, command, { env }, (error, stdout, stderr) =>
      resolve({ exitCode: error === null ? 0 : Number(error.code ?? -1), stdout, stderr }),
    );
  });
}
