import type { PreviewPage } from '../../test/e2e/driver/preview-driver';
import type { FakeCity } from '../../test/fakes/fake-city';
import type { RequestTarget } from '../../test/fakes/faults';

/** One state of one screen, reached from a fresh install. */
export interface Scene {
  /** "<screen>-<state>". It starts the names of the scene's files. */
  name: string;
  /** A function finds the path of a generated record. Without a path, the scene stays where `setUp` leaves it. */
  path?: string | ((city: FakeCity) => Promise<string>);
  /** Runs on the Search tab, before `condition` applies and `path` opens. */
  setUp?: (preview: PreviewPage) => Promise<unknown>;
  /** "loading" leaves every request pending, and "error" fails it. `failing` fails only the listed services. */
  condition?: 'loading' | 'error' | 'offline' | { failing: RequestTarget[] };
  /** Services that never respond, while the others do. */
  pendingTargets?: RequestTarget[];
  /** Runs after `path` opens. */
  interact?: (preview: PreviewPage) => Promise<unknown>;
  /** The scene fails unless this text shows. Without it, the screen must show a progress indicator. */
  expectedText?: string | RegExp;
  /** Adds a capture of the screen's whole length. */
  isLong?: boolean;
  isFirstLaunch?: boolean;
}

/** Returns the loading, error and offline scenes of a screen that fetches its data. */
export function createRequestScenes(screenName: string, options: Pick<Scene, 'path' | 'interact'>): Scene[] {
  return [
    { ...options, name: `${screenName}-loading`, condition: 'loading' },
    {
      ...options,
      name: `${screenName}-error`,
      condition: 'error',
      expectedText: /Couldn’t|isn’t responding/,
    },
    { ...options, name: `${screenName}-offline`, condition: 'offline', expectedText: /offline/ },
  ];
}
