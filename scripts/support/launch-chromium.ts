import { execFileSync } from 'node:child_process';
import { chromium, type Browser } from 'playwright-core';

/** Launches the `chromium` on PATH. playwright-core downloads no browser of its own. */
export function launchChromium(): Promise<Browser> {
  const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  return chromium.launch({ executablePath });
}
