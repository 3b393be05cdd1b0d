import type { PageSummary } from '../../api/portal-client';
import { toCalendarDate } from '../../domain/calendar';
import { mergeSourceDates } from '../../domain/report/source-dates';
import type { SourceDate } from '../../domain/report/report-model';
import type { DataServices } from '../../services/data-services';
import { DEFAULT_MAX_AGE_MS, type Resource, type Snapshot } from './resource';

interface FetchOptions {
  signal: AbortSignal | undefined;
  loadSnapshot<Data>(resource: Resource<Data>): Promise<Snapshot<Data>>;
  onPage(page: PageSummary): void;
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

  return { data, fetchedAt, expiresAt, sources: mergeSourceDates(sources), unreadableRowCount };
}
