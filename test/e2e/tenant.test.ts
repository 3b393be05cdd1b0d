import { FEATURED_LOTS } from '../fakes/sample-city/featured-lots';
import { findButton, findHeading, findText, typeSearchText } from './driver/app-actions';
import { sharePreview } from './share-preview';

const openPage = sharePreview();

test('a landlord search lists the buildings, and a row opens its report', async () => {
  const { page } = await openPage('/');

  await typeSearchText(page, 'harbor lantern realty');
  await findButton(page, /^Harbor Lantern Realty LLC/).click();
  await findText(page, 'Most open violations first').waitFor();
  await findButton(page, /^120 Alder Street/).click();

  await findHeading(page, 'What stands out').waitFor();
  expect(page.url()).toContain(`/building/${FEATURED_LOTS.troubled.bbl}`);
});
