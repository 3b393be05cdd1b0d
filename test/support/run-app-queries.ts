import { createQueryRunner, type CheckResult } from '../../scripts/check-live/query-runner';
import { runChecks } from '../../scripts/check-live/run-checks';
import { bblSchema } from '../../src/domain/bbl';
import { toCalendarDate } from '../../src/domain/calendar';
import type { FakeCity } from '../fakes/fake-city';
import { TEST_POLICY } from './request-policy';

/** Runs the queries of `check:live` in process, without backoff delays or slow findings. */
export async function runAppQueries(city: FakeCity, bbl: string): Promise<CheckResult[]> {
  const results: CheckResult[] = [];
  const runner = createQueryRunner({
    fetch: city.fetch,
    policy: TEST_POLICY,
    slowThresholdMs: Infinity,
    onResult: (result) => results.push(result),
  });
  await runChecks(runner, bblSchema.parse(bbl), toCalendarDate(city.now));
  return results;
}
