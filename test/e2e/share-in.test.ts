import { createPath } from '../../src/domain/links';
import { FEATURED_LOTS } from '../fakes/sample-city/featured-lots';
import { findButton, findHeading, getControls, openPath } from './driver/app-actions';
import { sharePreview } from './share-preview';

const openPage = sharePreview();
const LISTING_URL = 'https://listings.example.com/rental/4821907';

test('a shared message with an address is confirmed and opens its report', async () => {
  const text = `What about this one? ${FEATURED_LOTS.troubled.address} ${LISTING_URL}`;
  const { page } = await openPage(createPath('/share', { text }));

  await findHeading(page, '120 Alder Street').waitFor();
  await findButton(page, 'Open the report').click();

  await findHeading(page, 'What stands out').waitFor();
  expect(page.url()).toContain(`/building/${FEATURED_LOTS.troubled.bbl}`);
});

test('a link without an address is identified from its page after a tap', async () => {
  const { page } = await openPage('/');
  const listing = { url: LISTING_URL, html: `<title>${FEATURED_LOTS.clean.address} | Listings</title>` };
  await (
    await getControls(page)
  ).evaluate(({ device }, { url, html }) => void device.web.pagesByUrl.set(url, { html }), listing);

  await openPath(page, createPath('/share', { url: LISTING_URL }));
  await findButton(page, 'Get the address from listings.example.com').click();
  await findButton(page, 'Open the report').click();

  await findHeading(page, 'What stands out').waitFor();
  expect(page.url()).toContain(`/building/${FEATURED_LOTS.clean.bbl}`);
});
