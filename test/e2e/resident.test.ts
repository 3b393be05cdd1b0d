import { FEATURED_LOTS } from '../fakes/sample-city/featured-lots';
import {
  findButton,
  findText,
  getControls,
  openTab,
  selectAddress,
  starOpenPlace,
} from './driver/app-actions';
import { sharePreview } from './share-preview';

const openPage = sharePreview();
const { troubled } = FEATURED_LOTS;

test('a new record at a starred home sends a notification that opens What’s New', async () => {
  const { page } = await openPage('/');
  const controls = await getControls(page);
  await selectAddress(page, troubled.address);
  await starOpenPlace(page);
  await findButton(page, 'Back').click();

  await controls.evaluate((value, bbl) => value.addRecord(bbl, 'serviceRequests'), troubled.bbl);
  await controls.evaluate((value) => value.runBackgroundCheck());

  const { sentNotifications } = await controls.evaluate(({ device }) => device.system.getState());
  expect(sentNotifications.map((notification) => notification.title)).toEqual([
    '1 new item at 120 Alder Street',
  ]);
  await openTab(page, 'Saved, 1 new');

  await controls.evaluate(
    ({ device }, notification) => device.system.tapNotification(notification),
    sentNotifications[0],
  );
  await findText(page, /What’s new since/).waitFor();
  await findButton(page, 'Mark all seen').click();
  await findText(page, 'You’re all caught up').waitFor();
});
