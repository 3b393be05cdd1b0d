import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { SectionName } from '../../src/domain/report/report-model';
import { renderApp } from './render-app';
import type { TestEnvironment } from './test-environment';

/** Each poll walks the whole report, on the thread that also loads it. */
const POLL_INTERVAL_MS = 250;

/** Returns the queries for one section of the report on screen. */
export function withinSection(name: SectionName | 'standouts') {
  return within(screen.getByTestId(`section-${name}`));
}

export async function waitForReport(): Promise<void> {
  await waitFor(
    () => {
      // A failed `getBy` query or assertion on elements would serialize the whole tree on every poll.
      expect(screen.queryAllByText('What stands out').length).toBe(1);
      expect(screen.queryAllByText(/^Updating…|Still comparing|^Comparing/).length).toBe(0);
      expect(screen.queryAllByLabelText(/^Loading |: loading$/).length).toBe(0);
    },
    { interval: POLL_INTERVAL_MS },
  );
}

/** Starts the app on a report, and waits until no section or rank is loading. */
export async function openReport(environment: TestEnvironment, path: string) {
  const app = await renderApp(environment, { initialUrl: path });
  await waitForReport();
  return app;
}

export function pullToRefresh(): void {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}
