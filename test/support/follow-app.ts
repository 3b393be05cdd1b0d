import { act, fireEvent, screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../src/domain/calendar';
import type { Place } from '../../src/domain/place';
import type { NotificationPermission } from '../../src/services/follow-services';
import { BACKGROUND_CHECK, runUpdateCheck } from '../../src/use-cases/follow/update-check';
import { createFakeDevice } from '../fakes/fake-device';
import { followPlaces } from './follow-fixtures';
import { createLotRow } from './lot-rows';
import { renderApp } from './render-app';
import { createTestEnvironment } from './test-environment';

interface FollowAppOptions {
  /** These are starred and have had their first check. */
  places?: Place[];
  permission?: NotificationPermission;
  now?: number;
}

/** Prepares a phone and a city with the default lot. The app has no screens until `startApp`. */
export async function createFollowApp({ places = [], permission = 'granted', now }: FollowAppOptions = {}) {
  const environment = await createTestEnvironment({ now });
  const device = createFakeDevice();
  const services = { ...environment.services, ...device.services };
  device.system.setState({ permission });
  await environment.city.insertRows('pluto', [createLotRow()]);
  await followPlaces(services, places);

  return {
    ...environment,
    services,
    device,
    system: device.system,
    startApp: (initialUrl: string, isFirstLaunch = false) =>
      renderApp(environment, { initialUrl, device, isFirstLaunch }),
    /** Advances the clock, then runs the check as the background task does. */
    async runBackgroundCheck(elapsedHours = 12) {
      environment.clock.advance(elapsedHours * HOUR_MS);
      await act(() => runUpdateCheck(services, BACKGROUND_CHECK));
    },
  };
}

export async function openTab(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByLabelText(name));
}
