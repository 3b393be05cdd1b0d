import { FEATURED_LOTS } from '../fakes/sample-city/featured-lots';
import { EXPECTED_SECTION_TITLES } from '../support/section-titles';
import { findButton, findHeading, findText, getControls, selectAddress } from './driver/app-actions';
import { sharePreview } from './share-preview';

const openPage = sharePreview();
const { troubled, clean } = FEATURED_LOTS;
const REPORT_PATH = `/building/${troubled.bbl}`;

test('a new user passes Onboarding, searches an address and gets its whole report', async () => {
  const { page } = await openPage('/', { isFirstLaunch: true });

  await findButton(page, 'Get started').click();
  await selectAddress(page, troubled.address);

  await findText(page, '14 open class C violations').waitFor();
  expect(await page.getByRole('heading').allInnerTexts()).toEqual(
    expect.arrayContaining(['120 Alder Street', ...Object.values(EXPECTED_SECTION_TITLES)]),
  );
});

test('a figure opens its explanation, which leads to the records behind it', async () => {
  const { page } = await openPage(REPORT_PATH);

  await findButton(page, /^Open violations: 38/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'See all 38 open violations' }).click();
  await findHeading(page, '38 open violations').waitFor();
  await findButton(page, /Class C, immediately hazardous/).click();

  expect(await page.getByRole('dialog').innerText()).toMatch(/immediately hazardous/i);
});

test('Export hands the share sheet a PDF with every section', async () => {
  const { page } = await openPage(REPORT_PATH);

  await findButton(page, 'Export').click();
  await findButton(page, /^PDF/).click();

  const controls = await getControls(page);
  await page.waitForFunction(({ device }) => device.services.exporter.sharedFiles.length > 0, controls);
  const [pdfText] = await controls.evaluate(({ device }) =>
    device.services.exporter.sharedFiles.map(
      (file) =>
        file.format === 'pdf' && new DOMParser().parseFromString(file.html, 'text/html').body.textContent,
    ),
  );
  for (const title of Object.values(EXPECTED_SECTION_TITLES)) expect(pdfText).toContain(title);
});

test('Export saves an image that is named after the address', async () => {
  const { page } = await openPage(REPORT_PATH);
  await findButton(page, 'Export').click();

  const [download] = await Promise.all([page.waitForEvent('download'), findButton(page, /^Image/).click()]);

  expect(download.suggestedFilename()).toMatch(/120.Alder.Street.*\.png$/i);
});

test('a report is compared with a second address', async () => {
  const { page } = await openPage(REPORT_PATH);

  await findButton(page, 'Compare with another building').click();
  await selectAddress(page, clean.address);

  expect(await findButton(page, /^Open violations, /).innerText()).toMatch(
    /38.*None recorded.*6–19 and 20–49 homes/s,
  );
});
