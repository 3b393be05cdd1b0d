import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';

import { CITY_OPTIONS, parseCityOptions } from '../scripts/support/city-options';
import { readLiveEndpoints } from '../scripts/support/live-endpoints';
import { runCommand } from '../scripts/support/run-command';
import { createFakeCity } from '../test/fakes/fake-city';
import { startFakeCityServer } from './portal/server';

// Usage: start.ts preview|device [--live] [--data <directory>]… [--now <ISO time>] [--port <n>] [--host <address>]

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { ...CITY_OPTIONS, port: { type: 'string' }, host: { type: 'string' } },
  });
  const { now, dataDirectories, isLive } = parseCityOptions(values);
  const clockOffsetMs = values.now === undefined ? 0 : now - Date.now();

  async function createDataEnvironment(): Promise<Record<string, string>> {
    if (isLive) return { EXPO_PUBLIC_LIVE_ENDPOINTS: JSON.stringify(readLiveEndpoints(process.env)) };
    const city = await createFakeCity({ now, dataDirectories });
    const { url } = await startFakeCityServer(city, { port: 0, host: values.host });
    console.log(`Sample city: ${url}`);
    return { EXPO_PUBLIC_FAKE_CITY_URL: url, EXPO_OFFLINE: '1' };
  }

  const isDevice = positionals[0] === 'device';
  const entryArguments = isDevice ? ['dev/device', '--dev-client'] : ['dev/preview', '--web'];
  const portArguments = values.port === undefined ? [] : ['--port', values.port];
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', ...entryArguments, ...portArguments],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        ...(await createDataEnvironment()),
        EXPO_PUBLIC_CLOCK_OFFSET_MS: String(clockOffsetMs),
        EXPO_NO_TELEMETRY: '1',
        // Otherwise Expo downloads React Native DevTools, even offline. The browser has its own.
        ...(!isDevice && { EXPO_UNSTABLE_HEADLESS: '1' }),
      },
    },
  );
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
});
