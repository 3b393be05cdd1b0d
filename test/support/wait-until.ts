import { setImmediate } from 'node:timers/promises';

let abortController = new AbortController();

// After a test's timeout, its polling would otherwise keep Jest running.
afterEach(() => {
  abortController.abort();
  abortController = new AbortController();
});

/** Calls `predicate` once per task until it returns true. Works under fake timers too. */
export async function waitUntil(predicate: () => boolean | Promise<boolean>): Promise<void> {
  const { signal } = abortController;
  while (!(await predicate())) await setImmediate(undefined, { signal });
}
