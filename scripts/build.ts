import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { findStandInSources, MAX_BUNDLE_BYTE_COUNT } from './build/bundle-checks';
import { runCommand } from './support/run-command';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const [fileName, ...otherFileNames] = readdirSync(directory).filter((name) => name.endsWith('.hbc'));
  if (fileName === undefined || otherFileNames.length > 0)
    throw new Error(`Expected one .hbc file in ${directory}`);
  const bundlePath = path.join(directory, fileName);

  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
  // If the path format changed, the stand-in check would pass without matching anything.
  if (!sources.includes('/src/start-device-app.ts'))
    throw new Error(`${bundlePath} lacks /src/start-device-app.ts`);
  const standIns = findStandInSources(sources);
  if (standIns.length > 0) throw new Error(`${bundlePath} contains stand-ins:\n${standIns.join('\n')}`);

  const byteCount = statSync(bundlePath).size;
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules, no stand-in`);
  if (byteCount > MAX_BUNDLE_BYTE_COUNT)
    throw new Error(`${bundlePath} exceeds ${MAX_BUNDLE_BYTE_COUNT} bytes`);
}

runCommand(async () => {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...platformArguments,
      '--source-maps',
      '--output-dir',
      OUTPUT_DIRECTORY,
    ],
    { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  PLATFORMS.forEach(checkBundle);
});
