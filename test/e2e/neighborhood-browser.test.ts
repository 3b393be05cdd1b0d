import { findButton, findHeading, openTab } from './driver/app-actions';
import { sharePreview } from './share-preview';

const openPage = sharePreview();

test('the map leads to the ranked list, whose filtered row opens a ZIP report', async () => {
  const { page } = await openPage('/');
  await openTab(page, 'Maps');
  await openTab(page, 'Flood');
  await findButton(page, 'List').click();

  await page.getByRole('searchbox').fill('11226');
  await findButton(page, /^11226/).click();

  await findHeading(page, '11226').waitFor();
  expect(await findButton(page, /^Open violations/).innerText()).toMatch(/of NYC ZIP codes/);
});

test('a tap on the map selects an area, whose report can be opened', async () => {
  const { page } = await openPage('/maps?area=11226');
  await findButton(page, 'Close').click();

  // The map is centered on the linked area, and accepts taps only once it has drawn.
  const reportButton = findButton(page, 'Open ZIP report');
  while (!(await reportButton.isVisible()))
    await page.locator('canvas').click({ position: { x: 195, y: 310 }, delay: 500 });
  await reportButton.click();

  await findHeading(page, 'What stands out').waitFor();
  expect(page.url()).toContain('/zip/11226');
});

test('the crime layer by precinct is listed from the highest rate down', async () => {
  const { page } = await openPage('/maps');
  await openTab(page, 'Crime');
  await page.getByRole('radio', { name: 'Precinct' }).click();
  await findButton(page, 'List').click();

  const rows = page.getByRole('button', { name: /per 1,000 residents/ });
  await rows.nth(5).waitFor();
  const labels = await rows.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
  const rates = labels.map((label) => Number(/([\d.]+) per 1,000/.exec(label)[1]));
  expect(rates).toEqual([...rates].sort((first, second) => second - first));
});
