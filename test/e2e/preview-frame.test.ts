import { FEATURED_LOTS } from '../fakes/sample-city/featured-lots';
import { sharePreview } from './share-preview';

const openPage = sharePreview();

test('a wide window shows the frame, whose sample address opens a report in the phone', async () => {
  const { page } = await openPage('/', { viewport: { width: 1280, height: 900 } });
  const phone = page.frameLocator('iframe');
  await page.getByRole('heading', { name: 'Sample data' }).waitFor();
  await phone.getByRole('heading').first().waitFor();

  await page.getByRole('button', { name: FEATURED_LOTS.vacated.address }).click();

  await phone.getByRole('heading', { name: '34-12 Juniper Court' }).waitFor();
  expect(await phone.getByRole('alert').first().innerText()).toMatch(/vacate order/i);
});
