import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

export interface Bundle {
  platform: string;
  bundlePath: string;
  byteCount: number;
  /** The paths of the bundled modules, relative to the project root. */
  sources: string[];
}

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readBundle(platform: string): Bundle {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const [fileName, ...otherFileNames] = readdirSync(directory).filter((name) => name.endsWith('.hbc'));
  if (fileName === undefined || otherFileNames.length > 0)
    throw new Error(`Expected one .hbc file in ${directory}`);
  const bundlePath = path.join(directory, fileName);
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
  return { platform, bundlePath, byteCount: statSync(bundlePath).size, sources };
}

/** Writes the production Hermes bundle of each platform to `dist/`. */
export function exportBundles(): Bundle[] {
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
    // Expo's log goes to stderr, so that stdout holds only the caller's results.
    {
      stdio: ['inherit', process.stderr, 'inherit'],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  return PLATFORMS.map(readBundle);
}
