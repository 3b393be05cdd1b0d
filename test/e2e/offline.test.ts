import { DAY_MS } from '../../src/domain/calendar';
import { FEATURED_LOTS } from '../fakes/sample-city/featured-lots';
import {
  advanceClock,
  findButton,
  findText,
  openPath,
  selectAddress,
  setOffline,
} from './driver/app-actions';
import { sharePreview } from './share-preview';

const openPage = sharePreview();
const { troubled, clean } = FEATURED_LOTS;

test('a report that was read before opens offline from the recents, with its age', async () => {
  const { page } = await openPage('/');
  await selectAddress(page, troubled.address);
  await findButton(page, /^Open violations: 38/).waitFor();
  await findButton(page, 'Back').click();
  await findButton(page, 'Cancel').click();

  await setOffline(page, true);
  await advanceClock(page, 2 * DAY_MS);
  await findButton(page, /^120 Alder Street/).click();

  await findText(page, 'You’re offline. This copy is 2 days old.').waitFor();
  expect(await findButton(page, /^Open violations/).innerText()).toContain('38');
});

test('a report that was never read shows no figure offline, and loads on reconnecting', async () => {
  const { page } = await openPage('/');
  await setOffline(page, true);

  await openPath(page, `/building/${clean.bbl}`);
  await findText(page, 'Not available offline').waitFor();
  expect(await page.getByText('None recorded').count()).toBe(0);

  await setOffline(page, false);
  await findButton(page, /^Open violations: None recorded/).waitFor();
});
