import { sum } from 'd3-array';

import type { PageSummary } from '../../api/portal-client';
import { RequestError } from '../../api/request-error';
import { DAY_MS, toCalendarDate } from '../../domain/calendar';
import { mergeSourceDates } from '../../domain/report/source-dates';
import type { SourceDate } from '../../domain/report/report-model';
import type { DataServices } from '../../services/data-services';
import { DEFAULT_MAX_AGE_MS, type Resource, type Snapshot } from './resource';

interface FetchOptions {
  signal: AbortSignal | undefined;
  loadSnapshot<Data>(resource: Resource<Data>): Promise<Snapshot<Data>>;
  onPage(page: PageSummary): void;
}

/**
 * A row that is missing from a baseline counts as zero in every rank. This share moves a percentile by at most
 * 0.2 points, and tolerates no unreadable row in a table of ZIP or precinct totals.
 */
const MAX_UNREADABLE_BASELINE_SHARE = 1 / 500;

/** A copy with unreadable rows expires early, because the next download can be complete. */
const MAX_INCOMPLETE_AGE_MS = DAY_MS;

function verifyBaselinePages(key: string, pages: readonly PageSummary[]): void {
  const rowCount = sum(pages, (page) => page.rowCount);
  const unreadableRowCount = sum(pages, (page) => page.unreadableRowCount);
  if (unreadableRowCount > rowCount * MAX_UNREADABLE_BASELINE_SHARE) {
    throw new RequestError(
      'malformed',
      `Baseline ${key} has ${unreadableRowCount} unreadable rows of ${rowCount}`,
    );
  }
}

/** Fetches `resource` from the network, and records the dates and unreadable rows of everything it read. */
export async function fetchSnapshot<Data>(
  { portal, rainfallFlood, clock }: DataServices,
  resource: Resource<Data>,
  { signal, loadSnapshot, onPage }: FetchOptions,
): Promise<Omit<Snapshot<Data>, 'isStored'>> {
  const fetchedAt = clock.getTime();
  const today = toCalendarDate(fetchedAt);
  const sources: SourceDate[] = [];
  const pages: PageSummary[] = [];
  let expiresAt = fetchedAt + (resource.maxAgeMs ?? DEFAULT_MAX_AGE_MS[resource.scope]);
  let unreadableRowCount = 0;

  const data = await resource.fetch({
    today,
    signal,
    portal: portal.withScope({
      signal,
      hasLongTimeout: resource.scope !== 'place',
      isBulk: resource.scope === 'baseline',
      onPage(page) {
        sources.push({ source: page.source, asOf: page.asOf ?? today });
        unreadableRowCount += page.unreadableRowCount;
        pages.push(page);
        onPage(page);
      },
    }),
    rainfallFlood: {
      fetchFlooding(scenario, point) {
        // The service states no date, so its date is that of the request.
        sources.push({ source: 'rainfallFlood', asOf: today });
        return rainfallFlood.fetchFlooding(scenario, point, signal);
      },
    },
    async load(dependency) {
      const snapshot = await loadSnapshot(dependency);
      sources.push(...snapshot.sources);
      unreadableRowCount += snapshot.unreadableRowCount;
      expiresAt = Math.min(expiresAt, snapshot.expiresAt);
      return snapshot.data;
    },
  });

  if (resource.scope === 'baseline') verifyBaselinePages(resource.key, pages);
  if (unreadableRowCount > 0) expiresAt = Math.min(expiresAt, fetchedAt + MAX_INCOMPLETE_AGE_MS);
  return { data, fetchedAt, expiresAt, sources: mergeSourceDates(sources), unreadableRowCount };
}
