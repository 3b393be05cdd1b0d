import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = path.join(__dirname, '../..');
export const TEST_APPLE_TEAM_ID = 'TESTTEAM00';

/** Returns a path in the temporary project that holds the prebuild output. */
export function getProjectPath(relativePath = '.') {
  const projectDirectory = process.env.NATIVE_PROJECT_DIRECTORY;
  if (!projectDirectory) throw new Error('NATIVE_PROJECT_DIRECTORY is not set. Run: npm run test:native');
  return path.join(projectDirectory, relativePath);
}

export function readProjectFile(relativePath: string) {
  return readFileSync(getProjectPath(relativePath), 'utf8');
}

/** Runs a script of an installed package offline and returns its standard output. */
export function runPackageScript(scriptPath: string, args: string[], cwd: string) {
  return execFileSync(process.execPath, [path.join(REPOSITORY_ROOT, 'node_modules', scriptPath), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      APPLE_TEAM_ID: TEST_APPLE_TEAM_ID,
    },
  });
}
