import { join } from 'node:path';
import type { Page, Request } from 'playwright-core';

import { darkTheme, lightTheme, type Theme } from '../../src/ui/theme';
import { findText, openPath, setOffline } from '../../test/e2e/driver/app-actions';
import { PHONE_VIEWPORT, type PreviewDriver, type PreviewPage } from '../../test/e2e/driver/preview-driver';
import type { Scene } from './scene';

const VIEWPORTS = [PHONE_VIEWPORT, { width: 320, height: 568 }];
const MAX_FULL_LENGTH = 9000;
/** Longer than the search debounce, and than the pause between a response and the request that depends on it. */
const IDLE_INTERVAL_MS = 400;
const IDLE_TIMEOUT_MS = 120_000;
/** Lists and maps lay out again a few frames after a resize. */
const LAYOUT_DELAY_MS = 250;

/** Starts counting requests, and returns a function that waits until none is running and nothing shows as loading. */
function watchRequests(page: Page): () => Promise<void> {
  const pendingRequests = new Set<Request>();
  let startedCount = 0;
  page.on('request', (request) => {
    startedCount += 1;
    pendingRequests.add(request);
  });
  // A request whose body is never read has no "requestfinished" event.
  page.on('response', (response) => pendingRequests.delete(response.request()));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  return async function waitUntilIdle() {
    const deadline = Date.now() + IDLE_TIMEOUT_MS;
    while (Date.now() < deadline) {
      const previousCount = startedCount;
      await page.waitForTimeout(IDLE_INTERVAL_MS);
      const isLoading = (await page.getByRole('progressbar').count()) > 0;
      if (!isLoading && pendingRequests.size === 0 && startedCount === previousCount) return;
    }
    throw new Error(`The page was still loading after ${IDLE_TIMEOUT_MS} ms`);
  };
}

async function applyCondition({ page, city }: PreviewPage, condition: Scene['condition']): Promise<void> {
  if (condition === undefined) return;
  if (condition === 'offline') return setOffline(page, true);
  if (condition === 'loading') return city.injectFault({ target: 'all', fault: 'timeout' });
  // Unlike an error status, a malformed body fails without retry delays or a console error.
  for (const target of condition === 'error' ? (['all'] as const) : condition.failing) {
    city.injectFault({ target, fault: 'malformedBody' });
  }
}

async function enterScene(preview: PreviewPage, scene: Scene): Promise<void> {
  const { page, city } = preview;
  const waitUntilIdle = watchRequests(page);
  if (scene.setUp) {
    await scene.setUp(preview);
    await waitUntilIdle();
  }
  await applyCondition(preview, scene.condition);
  for (const target of scene.pendingTargets ?? []) city.injectFault({ target, fault: 'timeout' });
  if (scene.path) await openPath(page, typeof scene.path === 'string' ? scene.path : await scene.path(city));
  if (scene.interact) {
    if (scene.condition !== 'loading') await waitUntilIdle();
    await scene.interact(preview);
  }
  const indicator = scene.expectedText
    ? findText(page, scene.expectedText)
    : page.getByRole('progressbar').first();
  await indicator.waitFor();
  if (scene.condition !== 'loading' && !scene.pendingTargets) await waitUntilIdle();
  await page.mouse.move(0, 0);
}

/** Returns how much of the longest visible scroll view lies outside it. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto',
    );
    return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
  });
}

/** Switches the color scheme, and waits until the screen's background has the theme's color. */
async function applyTheme(page: Page, { scheme, colors }: Theme): Promise<void> {
  await page.emulateMedia({ colorScheme: scheme });
  await page.waitForFunction((groundColor) => {
    const { style } = document.createElement('div');
    style.color = groundColor;
    return [...document.querySelectorAll('div')].some(
      (element) => getComputedStyle(element).backgroundColor === style.color,
    );
  }, colors.ground);
}

/** Saves the scene in each color scheme and viewport. Rejects when the page reports an error. */
export async function captureScene(
  driver: PreviewDriver,
  scene: Scene,
  outputDirectory: string,
): Promise<void> {
  const preview = await driver.openPage('/', { isFirstLaunch: scene.isFirstLaunch });
  const { page, errors } = preview;

  try {
    await enterScene(preview, scene);
    const sizes = VIEWPORTS.map((viewport) => ({ viewport, name: `${viewport.width}x${viewport.height}` }));
    if (scene.isLong) {
      const height = Math.min(MAX_FULL_LENGTH, PHONE_VIEWPORT.height + (await measureOverflow(page)));
      sizes.push({ viewport: { ...PHONE_VIEWPORT, height }, name: 'full' });
    }
    for (const theme of [lightTheme, darkTheme]) {
      await applyTheme(page, theme);
      for (const { viewport, name } of sizes) {
        await page.setViewportSize(viewport);
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await page.screenshot({ path: join(outputDirectory, `${scene.name}.${name}.${theme.scheme}.png`) });
      }
    }
    if (errors.length > 0) throw new Error(errors.join('\n'));
  } finally {
    await preview.close();
  }
}
