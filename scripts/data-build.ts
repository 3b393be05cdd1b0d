import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { buildLocalAssets } from './data/local-assets';

const { values } = parseArgs({
  options: { from: { type: 'string' }, output: { type: 'string', default: 'assets/data' } },
});
if (values.from === undefined) throw new Error('--from <data directory> is required');

mkdirSync(values.output, { recursive: true });
for (const [fileName, content] of Object.entries(buildLocalAssets(values.from))) {
  writeFileSync(path.join(values.output, fileName), `${JSON.stringify(content)}\n`);
}
