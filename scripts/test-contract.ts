import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';

const USAGE = 'Usage: npm run test:contract -- <data directory> [Jest arguments]';

const [dataDirectory, ...jestArguments] = process.argv.slice(2);

if (!dataDirectory || !statSync(dataDirectory, { throwIfNoEntry: false })?.isDirectory()) {
  console.error(dataDirectory ? `${dataDirectory} is not a directory.\n${USAGE}` : USAGE);
  process.exit(2);
}

const { status } = spawnSync(
  process.execPath,
  [require.resolve('jest/bin/jest'), '--config', 'test/contract/jest.config.js', ...jestArguments],
  { stdio: 'inherit', env: { ...process.env, CONTRACT_DATA_DIRECTORY: path.resolve(dataDirectory) } },
);
process.exit(status ?? 1);
