import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { resolve } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

const PROJECT_DIRECTORY = resolve(__dirname, '../../..');
const STARTUP_TIMEOUT_MS = 600_000;
const POLL_INTERVAL_MS = 500;

/** `CI` turns off file watching. Without the headless variable, Expo downloads its developer tools. */
const EXPO_ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
  // Jest sets "test", under which Babel compiles the app for Jest instead of for a browser.
  NODE_ENV: 'development',
} as const;

async function findFreePort(): Promise<number> {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const address = server.address();
  await once(server.close(), 'close');
  if (typeof address !== 'object' || address === null) throw new Error('The server has no TCP address');
  return address.port;
}

async function waitForIndexPage(url: string, signal: AbortSignal): Promise<string> {
  for (;;) {
    const response = await fetch(url, { signal }).catch(() => null);
    if (response?.ok) return response.text();
    await delay(POLL_INTERVAL_MS, undefined, { signal });
  }
}

/** Metro builds the bundle on its first request, which must not count against a page's timeout. */
async function buildBundle(url: string, signal: AbortSignal): Promise<void> {
  const [, bundlePath] = /<script src="([^"]+)"/.exec(await waitForIndexPage(url, signal)) ?? [];
  if (bundlePath === undefined) throw new Error(`The page at ${url} has no script tag`);
  const response = await fetch(new URL(bundlePath, url), { signal });
  const body = await response.text();
  if (!response.ok) throw new Error(`The bundle request returned ${response.status}: ${body.slice(0, 1000)}`);
}

/** Starts the browser preview on a free loopback port. With `PREVIEW_URL` set, reuses the preview running there. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const runningUrl = process.env.PREVIEW_URL;
  if (runningUrl) return { url: runningUrl, stop: () => Promise.resolve() };

  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev/preview', '--web', '--localhost', '--port', String(port)],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, ...EXPO_ENVIRONMENT },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const exitController = new AbortController();
  const exited = once(expo, 'exit').then(() => exitController.abort());

  async function stop(): Promise<void> {
    expo.kill();
    await exited;
  }

  try {
    await buildBundle(url, AbortSignal.any([exitController.signal, AbortSignal.timeout(STARTUP_TIMEOUT_MS)]));
  } catch (error) {
    await stop();
    throw new Error(`The preview did not start at ${url}: ${String(error)}`, { cause: error });
  }
  return { url, stop };
}
