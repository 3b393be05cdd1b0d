import type { RequestPolicy } from '../../src/api/http-client';
import { HOUR_MS } from '../../src/domain/calendar';

/** The timeouts exceed Jest's `testTimeout`, so that no request fails because the machine is slow. */
export const TEST_POLICY: RequestPolicy = {
  timeoutMs: HOUR_MS,
  bulkTimeoutMs: HOUR_MS,
  geocoderTimeoutMs: HOUR_MS,
  retryDelaysMs: [1, 1, 1],
};
