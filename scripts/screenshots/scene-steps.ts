import { findButton, findHeading, selectAddress, typeSearchText } from '../../test/e2e/driver/app-actions';
import type { PreviewPage } from '../../test/e2e/driver/preview-driver';
import type { FakeCity } from '../../test/fakes/fake-city';
import { FEATURED_LOTS, type FeaturedLotName } from '../../test/fakes/sample-city/featured-lots';

type Step = (preview: PreviewPage) => Promise<unknown>;

export function getLotPath(lotName: FeaturedLotName, suffix = ''): string {
  return `/building/${FEATURED_LOTS[lotName].bbl}${suffix}`;
}

/** Returns the first column of the first row of `sql`. */
export async function queryText(city: FakeCity, sql: string): Promise<string> {
  const [row] = await city.runSql(sql);
  if (row === undefined) throw new Error(`The sample city has no row for: ${sql}`);
  return String(Object.values(row)[0]);
}

export function pressButtons(...names: (string | RegExp)[]): Step {
  return async ({ page }) => {
    for (const name of names) await findButton(page, name).click();
  };
}

export function typeText(text: string): Step {
  return ({ page }) => typeSearchText(page, text);
}

/** Opens each lot's report from Search, runs `onReport` there, and returns to the empty Search tab. */
export function visitLots(lotNames: FeaturedLotName[], onReport?: Step): Step {
  return async (preview) => {
    const { page } = preview;
    for (const lotName of lotNames) {
      await selectAddress(page, FEATURED_LOTS[lotName].address);
      await findHeading(page, 'What stands out').waitFor();
      await onReport?.(preview);
      await pressButtons('Back', 'Cancel')(preview);
    }
  };
}
