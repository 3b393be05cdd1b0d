import { z } from 'zod';

import { startPreviewDriver, type PreviewDriver, type PreviewPage } from './driver/preview-driver';

/**
 * Starts a browser and a sample city once for the calling test file, and returns the function that opens a page.
 * A test fails when one of its pages recorded an error.
 */
export function sharePreview(): PreviewDriver['openPage'] {
  let driver: PreviewDriver;
  const openedPages: PreviewPage[] = [];

  beforeAll(async () => {
    driver = await startPreviewDriver(z.url().parse(process.env.PREVIEW_URL));
  });
  afterEach(async () => {
    const pages = openedPages.splice(0);
    const errors = pages.flatMap((page) => page.errors);
    for (const page of pages) await page.close();
    expect(errors).toEqual([]);
  });
  afterAll(() => driver.close());

  return async (path, options) => {
    const page = await driver.openPage(path, options);
    openedPages.push(page);
    return page;
  };
}
