import type { JSHandle, Locator, Page } from 'playwright-core';

import type { PreviewControls } from '../../../dev/preview/preview-services';

const FIRST_CHECK_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;

/** Returns the controls that stand in for the phone: its network, clock, notifications and share sheet. */
export function getControls(page: Page): Promise<JSHandle<PreviewControls>> {
  return page.evaluateHandle(() => {
    if (window.previewControls === undefined) throw new Error('window.previewControls is undefined');
    return window.previewControls;
  });
}

/** Opens `path` as a deep link would, without reloading the page. */
export async function openPath(page: Page, path: string): Promise<void> {
  await (await getControls(page)).evaluate((controls, value) => controls.openPath(value), path);
}

export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  await (await getControls(page)).evaluate((controls, value) => controls.setOffline(value), isOffline);
}

export async function advanceClock(page: Page, durationMs: number): Promise<void> {
  await (await getControls(page)).evaluate((controls, value) => controls.advanceClock(value), durationMs);
}

/** Screens lower in the stack stay in the document, hidden. */
export function findText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

/** A string must equal the whole accessible name. */
export function findButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).first();
}

export function findHeading(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', { name, exact: true }).first();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export function typeSearchText(page: Page, text: string): Promise<void> {
  return page.getByRole('searchbox').fill(text);
}

/** Searches in the current screen's search field, and presses the result whose title starts `address`. */
export async function selectAddress(page: Page, address: string): Promise<void> {
  await typeSearchText(page, address);
  await findHeading(page, 'Addresses').waitFor();
  await findButton(page, new RegExp(`^${address.split(',')[0]}`)).click();
}

/** Stars the open report, and waits for the first check, which records the existing records as known. */
export async function starOpenPlace(page: Page): Promise<void> {
  await findButton(page, 'Star').click();
  await findButton(page, 'Unstar').waitFor();
  const controls = await getControls(page);
  const deadline = Date.now() + FIRST_CHECK_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const savedPlaces = await controls.evaluate((value) => value.listSavedPlaces());
    if (savedPlaces.length > 0 && savedPlaces.every((place) => place.lastCheckedAt !== null)) return;
    await page.waitForTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`The first update check did not finish within ${FIRST_CHECK_TIMEOUT_MS} ms`);
}
