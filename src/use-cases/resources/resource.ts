import type { PortalClient } from '../../api/portal-client';
import type { RainfallFloodClient } from '../../api/rainfall-flood-client';
import { DAY_MS, toCalendarDate, type CalendarDate } from '../../domain/calendar';
import type { DataSourceKey } from '../../domain/data-sources';
import type { Failure, SourceDate, UnavailableStatus } from '../../domain/report/report-model';

/**
 * - "place": about one place. Canceled when its screen closes.
 * - "citywide": one copy that gives many places their raw figures, such as crime by precinct.
 * - "baseline": a large download for ranks and maps. It starts after the place's own requests.
 */
export type ResourceScope = 'place' | 'citywide' | 'baseline';

export const DEFAULT_MAX_AGE_MS: Record<ResourceScope, number> = {
  place: DAY_MS,
  citywide: 7 * DAY_MS,
  baseline: 7 * DAY_MS,
};

export interface FetchContext {
  /** Records the date and the unreadable rows of each response. */
  portal: PortalClient;
  rainfallFlood: RainfallFloodClient;
  today: CalendarDate;
  signal: AbortSignal | undefined;
  /** Loads another resource through the cache. The result expires when that resource does. */
  load<Data>(resource: Resource<Data>): Promise<Data>;
}

/** A unit of data that is fetched, cached and retried as a whole. `Data` must be plain JSON. */
export interface Resource<Data> {
  /** Identifies the data. It holds no date, so that an old copy still opens offline. */
  key: string;
  /** Increment it when the shape or meaning of `Data` changes. */
  version: number;
  scope: ResourceScope;
  maxAgeMs?: number;
  fetch(context: FetchContext): Promise<Data>;
}

export interface Snapshot<Data> {
  data: Data;
  fetchedAt: number;
  expiresAt: number;
  sources: SourceDate[];
  unreadableRowCount: number;
  isStored: boolean;
}

export interface ReadyState<Data> extends Snapshot<Data> {
  status: 'ready';
  isRefreshing: boolean;
  /** Why the latest refresh failed. `data` is then the last good copy. */
  refreshFailure: Failure | null;
}

export type ResourceState<Data> = ReadyState<Data> | { status: UnavailableStatus };

/** Returns the current state of a resource. The observer of the model then loads that resource. */
export type ReadResource = <Data>(resource: Resource<Data>) => ResourceState<Data>;

/** Returns the publication date of `source`, or the fetch date when its responses state none. */
export function getAsOf(snapshot: Snapshot<unknown>, source: DataSourceKey): CalendarDate {
  return (
    snapshot.sources.find((entry) => entry.source === source)?.asOf ?? toCalendarDate(snapshot.fetchedAt)
  );
}
