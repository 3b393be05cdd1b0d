import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { createHttpClient, DEFAULT_REQUEST_POLICY } from '../src/api/http-client';
import { createPortalClient } from '../src/api/portal-client';
import { formatCount } from '../src/domain/format';
import { buildLocalAssets } from './data/local-assets';
import { buildPortalAssets } from './data/portal-assets';
import { readAppToken, readLiveEndpoints } from './support/live-endpoints';
import { runCommand } from './support/run-command';

const DEFAULT_OUTPUT_DIRECTORY = path.join(__dirname, '../assets/data');

async function fetchAssets() {
  const endpoints = readLiveEndpoints(process.env);
  const portal = createPortalClient({
    http: createHttpClient(fetch),
    endpoints,
    policy: DEFAULT_REQUEST_POLICY,
    appToken: readAppToken(process.env),
  });
  console.log(`Fetching per-lot counts from ${endpoints.cityPortal}`);
  const abortController = new AbortController();
  // After one query fails, the others would otherwise keep paging and delay the exit by minutes.
  return buildPortalAssets(portal, abortController.signal).finally(() => abortController.abort());
}

runCommand(async () => {
  const { values } = parseArgs({
    options: { from: { type: 'string' }, output: { type: 'string', default: DEFAULT_OUTPUT_DIRECTORY } },
  });
  const assets = values.from === undefined ? await fetchAssets() : buildLocalAssets(values.from);

  mkdirSync(values.output, { recursive: true });
  for (const [fileName, content] of Object.entries(assets)) {
    const filePath = path.join(values.output, fileName);
    const text = `${JSON.stringify(content)}\n`;
    writeFileSync(filePath, text);
    console.log(`Wrote ${filePath} (${formatCount(Buffer.byteLength(text))} bytes)`);
  }
});
