import { spawnSync } from 'node:child_process';
import { chromium, type Browser } from 'playwright-core';

/** Launches `CHROMIUM_PATH`, or the `chromium` on PATH. playwright-core downloads no browser of its own. */
export function launchChromium(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ?? spawnSync('which', ['chromium'], { encoding: 'utf8' }).stdout?.trim();
  if (!executablePath)
    throw new Error('No `chromium` on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return chromium.launch({ executablePath });
}
