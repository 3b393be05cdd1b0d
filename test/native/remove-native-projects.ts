import { rmSync } from 'node:fs';

import { getProjectPath } from './native-project';

export default function removeNativeProjects() {
  rmSync(getProjectPath(), { recursive: true });
}
