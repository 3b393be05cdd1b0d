import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { HOUR_MS } from '../../src/domain/calendar';
import { createPath, RECORD_KINDS } from '../../src/domain/links';
import { saveRecentSearch } from '../../src/storage/recent-search-repository';
import { insertSavedPlace } from '../../src/storage/saved-place-repository';
import { BACKGROUND_CHECK, runUpdateCheck } from '../../src/use-cases/follow/update-check';
import type { FakeCity } from '../fakes/fake-city';
import type { LoggedRequest } from '../fakes/fake-network';
import { FEATURED_LOTS } from '../fakes/sample-city/featured-lots';
import { createBuilding } from '../support/follow-fixtures';
import { renderApp } from '../support/render-app';
import { pressButton, submitSearch, typeSearch } from '../support/screen-actions';
import { createTestEnvironment, TEST_TIME } from '../support/test-environment';

// These are on the phone before the run, which opens none of them. The sample city has no such lots or names.
export const EARLIER_SEARCH = createBuilding('3299980001', '7 Zebrawood Road');
export const EARLIER_STAR = createBuilding('3299990001', '9 Yellowthroat Road');

const SHARED_LINK = 'https://streeteasy.com/rental/4821907';

export interface RecordedRequest extends LoggedRequest {
  stepName: string;
  /** The URL's path and parameters, decoded and in upper case. */
  text: string;
}

const POLLING = { interval: 250 };

async function findRecordIds(city: FakeCity) {
  const [restaurant] = await city.runSql('SELECT min(camis) AS id FROM "43nn-pn8j"');
  const [school] = await city.runSql('SELECT min(dbn) AS id FROM "cmjf-yawu" WHERE length(dbn) = 6');
  return { restaurantId: restaurant?.id, dbn: school?.id };
}

function pushPath(path: string): void {
  act(() => router.push(path));
}

function navigateToTab(path: string): void {
  act(() => router.navigate(path));
}

/** Uses every feature through the real routes, and returns everything that left the app. */
export async function recordFullRun(city: FakeCity) {
  const environment = await createTestEnvironment({ city });
  const { restaurantId, dbn } = await findRecordIds(city);
  await saveRecentSearch(environment.services.database, EARLIER_SEARCH);
  await insertSavedPlace(environment.services.database, EARLIER_STAR, TEST_TIME);
  const { device, services, store, unmount } = await renderApp(environment);
  const requests: RecordedRequest[] = [];

  /** Ends when no query runs and no request has started for two polls. */
  async function runStep(stepName: string, performStep: () => unknown) {
    await performStep();
    const requestCounts: (number | null)[] = [];
    await waitFor(() => {
      const isBusy = store.queryClient.isFetching() + store.queryClient.isMutating() > 0;
      requestCounts.unshift(isBusy ? null : city.requests.length);
      expect(requestCounts.slice(0, 3)).toEqual(Array(3).fill(city.requests.length));
    }, POLLING);
    for (const request of city.requests.splice(0)) {
      const { pathname, searchParams } = new URL(request.url);
      requests.push({
        ...request,
        stepName,
        text: [pathname, ...searchParams.values()].join(' ').toUpperCase(),
      });
    }
  }

  async function visitPath(stepName: string, path: string) {
    await runStep(stepName, () => pushPath(path));
    act(() => router.back());
  }

  async function searchText(text: string) {
    await typeSearch(text);
    submitSearch();
  }

  const { troubled, clean } = FEATURED_LOTS;
  await runStep('launch', () => waitFor(() => expect(city.requests.length).toBe(2), POLLING));
  await runStep('name search', () => searchText('xanthium'));
  await runStep('ZIP search', () => typeSearch('11226'));
  await runStep('neighborhood search', () => typeSearch('flatbush'));
  await runStep('building report', async () => {
    await searchText('120 Alder Street Apt 17Q, Brooklyn');
    await screen.findByText('What stands out', {}, POLLING);
  });
  await runStep('star', async () => {
    await pressButton('Star');
    await waitFor(() => expect(city.requests.length).toBe(2), POLLING);
  });
  await runStep('export', async () => {
    await pressButton('Export');
    await pressButton(/^PDF/);
    await waitFor(() => expect(device.services.exporter.sharedFiles.length).toBe(1), POLLING);
  });
  act(() => router.back());

  for (const kind of RECORD_KINDS) await visitPath('records', `/building/${troubled.bbl}/${kind}`);
  await visitPath('landlord', '/landlord?company=ALDER%20LLC');
  await visitPath('restaurant', `/restaurant/${restaurantId}`);
  await visitPath('school', `/school/${dbn}`);
  await visitPath('compare', `/compare?first=${troubled.bbl}&second=${clean.bbl}`);
  await visitPath('ZIP report', '/zip/11226');
  await visitPath('shared address', createPath('/share', { text: 'Ottoline found 64 Plover St, Manhattan' }));
  await runStep('shared link', async () => {
    pushPath(createPath('/share', { url: SHARED_LINK }));
    await screen.findByRole('button', { name: 'Get the address from streeteasy.com' });
  });
  act(() => router.back());
  await runStep('maps', () => navigateToTab('/maps?layer=crime&geography=precinct'));
  await runStep('saved', () => navigateToTab('/saved'));
  await runStep('settings', () => navigateToTab('/settings'));
  environment.clock.advance(13 * HOUR_MS);
  await runStep('update check', () => act(() => runUpdateCheck(services, BACKGROUND_CHECK)));
  unmount();

  return { requests, pageRequests: device.web.requests, openedUrls: device.openedUrls };
}
