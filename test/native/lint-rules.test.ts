import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { REPOSITORY_ROOT } from './native-project';

/** Lints `source` as if it were the file at `filePath`. ESLint's API needs dynamic import, which Jest lacks. */
function listRestrictionErrors(filePath, source) {
  const eslintPath = path.join(REPOSITORY_ROOT, 'node_modules/eslint/bin/eslint.js');
  const { stdout } = spawnSync(
    process.execPath,
    [eslintPath, '--format', 'json', '--stdin', '--stdin-filename', filePath],
    { cwd: REPOSITORY_ROOT, input: source, encoding: 'utf8' },
  );
  return JSON.parse(stdout)[0].messages.filter(({ ruleId }) => /restricted/.test(ruleId));
}

function listRejectedLines(filePath, lines) {
  return listRestrictionErrors(filePath, lines.join('\n')).map(({ line }) => lines[line - 1]);
}

test.each([
  {
    name: 'the APIs that a phone lacks',
    filePath: 'src/domain/example.ts',
    forbiddenLines: [
      '[2, 1].toSorted();',
      'Object.groupBy([], String);',
      'new Map().values().map(String);',
      'new Intl.ListFormat();',
      'Temporal.Now.instant();',
      'new AbortController().signal.throwIfAborted();',
      'crypto.randomUUID();',
      'document.title;',
      "Platform.OS === 'web';",
    ],
    allowedLines: ['Object.values({}).map(String);', '[...new Map().values()].map(String);'],
  },
  {
    name: 'imports of a higher layer, React, Node and test code in the domain',
    filePath: 'src/domain/example.ts',
    forbiddenLines: [
      "import '../api/soql';",
      "import 'react';",
      "import 'node:fs';",
      "import '../../test/fakes/fake-city';",
    ],
    allowedLines: ["import './calendar';"],
  },
  {
    name: 'imports of adapters, device libraries, barrels and other features in a feature',
    filePath: 'src/features/search/example.ts',
    forbiddenLines: [
      "import '../../adapters/device-haptics';",
      "import 'expo-notifications';",
      "import 'lucide-react-native';",
      "import '../saved/item-list';",
    ],
    allowedLines: ["import '../../ui/theme';"],
  },
])('ESLint rejects $name', ({ filePath, forbiddenLines, allowedLines }) => {
  expect(listRejectedLines(filePath, [...forbiddenLines, ...allowedLines])).toEqual(forbiddenLines);
});
