import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { REPOSITORY_ROOT, runPackageScript } from './native-project';

const PREBUILD_INPUTS = [
  'package.json',
  'app.config.ts',
  'plugins',
  'modules',
  'app-intents',
  'assets/images',
];

/** Runs prebuild on a temporary copy: it writes ios/ and android/, and can edit package.json. */
export default function generateNativeProjects() {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'native-project-'));
  process.env.NATIVE_PROJECT_DIRECTORY = projectDirectory;
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  runPackageScript('expo/bin/cli', ['prebuild', '--no-install'], projectDirectory);
}
