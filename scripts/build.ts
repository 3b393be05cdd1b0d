import { findStandInSources, MAX_BUNDLE_BYTE_COUNT } from './build/bundle-checks';
import { exportBundles, type Bundle } from './build/export-bundles';
import { runCommand } from './support/run-command';

function checkBundle({ platform, bundlePath, byteCount, sources }: Bundle): void {
  // If the path format changed, the stand-in check would pass without matching anything.
  if (!sources.includes('/src/start-device-app.ts'))
    throw new Error(`${bundlePath} lacks /src/start-device-app.ts`);
  const standIns = findStandInSources(sources);
  if (standIns.length > 0) throw new Error(`${bundlePath} contains stand-ins:\n${standIns.join('\n')}`);

  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules, no stand-in`);
  if (byteCount > MAX_BUNDLE_BYTE_COUNT)
    throw new Error(`${bundlePath} exceeds ${MAX_BUNDLE_BYTE_COUNT} bytes`);
}

runCommand(async () => exportBundles().forEach(checkBundle));
