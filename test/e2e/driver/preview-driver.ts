import type { BrowserContext, Page, ViewportSize } from 'playwright-core';

import { startFakeCityServer } from '../../../dev/portal/server';
import { launchChromium } from '../../../scripts/support/launch-chromium';
import { createFakeCity, type FakeCity } from '../../fakes/fake-city';

export const PHONE_VIEWPORT: ViewportSize = { width: 390, height: 844 };

/** The fake city's date and the start of each page's clock. */
const PREVIEW_TIME = Date.parse('2027-01-11T12:00:00-05:00');

const ACTION_TIMEOUT_MS = 60_000;
const PAGE_LOAD_TIMEOUT_MS = 180_000;
const RENDERED_SELECTOR = '#root [role], #root iframe';
const EXTERNAL_URL_PATTERN = /^https?:\/\/(?!127\.0\.0\.1:\d+\/)/;

export interface PageOptions {
  viewport?: ViewportSize;
  /** True starts at Onboarding. */
  isFirstLaunch?: boolean;
}

/** A fresh install of the app: its database is in the page's memory. */
export interface PreviewPage {
  page: Page;
  city: FakeCity;
  /** Console errors, uncaught exceptions and requests to hosts other than loopback, which are blocked. */
  errors: string[];
  /** Closes the page and clears the faults that were injected into the city. */
  close(): Promise<void>;
}

export interface PreviewDriver {
  openPage(path: string, options?: PageOptions): Promise<PreviewPage>;
  close(): Promise<void>;
}

async function collectErrors(context: BrowserContext): Promise<string[]> {
  const errors: string[] = [];
  context.on('console', (message) => {
    if (message.type() === 'error') errors.push(`Console error: ${message.text()}`);
  });
  context.on('weberror', (webError) => errors.push(`Uncaught exception: ${webError.error().stack}`));
  await context.route(EXTERNAL_URL_PATTERN, (route) => {
    errors.push(`Request to an external host: ${route.request().url()}`);
    return route.abort();
  });
  return errors;
}

/** Starts Chromium and a sample city for the preview at `previewUrl`. Pages share the city's rows and faults. */
export async function startPreviewDriver(previewUrl: string): Promise<PreviewDriver> {
  const city = await createFakeCity({ now: PREVIEW_TIME });
  const cityServer = await startFakeCityServer(city, { port: 0 });
  const browser = await launchChromium();

  async function openPage(path: string, options: PageOptions = {}): Promise<PreviewPage> {
    const { viewport = PHONE_VIEWPORT, isFirstLaunch = false } = options;
    const context = await browser.newContext({ viewport, reducedMotion: 'reduce' });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const errors = await collectErrors(context);
    // Metro's sockets stay unconnected, so that a file saved during a run does not reload the page.
    await context.routeWebSocket(/./, () => undefined);
    const overrides: Window['previewOverrides'] = {
      fakeCityUrl: cityServer.url,
      clockOffsetMs: PREVIEW_TIME - Date.now(),
      isFirstLaunch,
    };
    await context.addInitScript(`window.previewOverrides = ${JSON.stringify(overrides)}`);
    // The print dialog pauses the page, and nothing can close it in a headless browser.
    await context.addInitScript('window.print = () => {}');

    const page = await context.newPage();
    try {
      await page.goto(previewUrl + path, { timeout: PAGE_LOAD_TIMEOUT_MS });
      // After an error, such as a bundle that failed to build, nothing may ever render.
      if (errors.length === 0)
        await page.locator(RENDERED_SELECTOR).filter({ visible: true }).first().waitFor();
      if (errors.length > 0) throw new Error(errors.join('\n'));
    } catch (error) {
      await context.close();
      throw new Error(`The preview did not start at ${path}: ${String(error)}`, { cause: error });
    }

    async function close(): Promise<void> {
      await context.close();
      city.clearFaults();
    }
    return { page, city, errors, close };
  }

  return {
    openPage,
    async close() {
      await browser.close();
      await cityServer.close();
      await city.close();
    },
  };
}
