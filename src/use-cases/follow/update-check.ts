import pLimit from 'p-limit';

import { fetchRecentViolations } from '../../api/datasets/recent-violations';
import { fetchRecentServiceRequests } from '../../api/datasets/service-requests';
import { RequestError } from '../../api/request-error';
import { HOUR_MS, toCalendarDate, type CalendarDate } from '../../domain/calendar';
import { isCheckDue, type RecordFetch } from '../../domain/follow/checkpoint';
import { FOLLOWED_SOURCES } from '../../domain/follow/saved-place';
import type { FollowServices } from '../../services/follow-services';
import { commitRecordFetch, listCheckpoints } from '../../storage/checkpoint-repository';
import { listSavedPlaces } from '../../storage/saved-place-repository';
import { readSettings } from '../../storage/settings-repository';
import { expirePlaceResources } from '../resources/expire-place-resources';
import { createCheckBatches, type CheckBatch, type CheckTarget } from './check-batches';
import { canSendNotifications, deliverPendingNotifications } from './notifications';
import { publishNewCounts } from './publish-changes';

const CONCURRENCY_PER_SOURCE = 4;
const FETCHERS = { violations: fetchRecentViolations, serviceRequests: fetchRecentServiceRequests };

export interface CheckOptions {
  places: 'all' | 'withNotifications' | { placeId: string };
  /** True also checks the places whose interval has not elapsed. */
  isForced: boolean;
  /** After this time, requests are canceled. What has been committed stays. */
  deadlineMs: number;
}

/** iOS can end a background task after about 30 seconds. */
export const BACKGROUND_CHECK: CheckOptions = {
  places: 'withNotifications',
  isForced: false,
  deadlineMs: 25_000,
};
export const FOREGROUND_CHECK: CheckOptions = { places: 'all', isForced: false, deadlineMs: 90_000 };
export const MANUAL_CHECK: CheckOptions = { ...FOREGROUND_CHECK, isForced: true };

/** After "incomplete", at least one place keeps its old checkpoint, and the next check covers the gap. */
export type CheckOutcome = 'complete' | 'incomplete' | 'offline';

async function listDueTargets(
  services: FollowServices,
  { places, isForced }: CheckOptions,
): Promise<CheckTarget[]> {
  const { database, clock } = services;
  if (places === 'withNotifications' && !(await canSendNotifications(services))) return [];
  const [savedPlaces, checkpoints, settings] = await Promise.all([
    listSavedPlaces(database),
    listCheckpoints(database),
    readSettings(database),
  ]);
  const intervalMs = isForced ? 0 : settings.checkIntervalHours * HOUR_MS;

  return savedPlaces
    .filter(({ placeId, isNotificationEnabled }) => {
      if (places === 'withNotifications') return isNotificationEnabled;
      return places === 'all' || places.placeId === placeId;
    })
    .flatMap((savedPlace) =>
      FOLLOWED_SOURCES.map((source) => {
        const checkpoint = checkpoints.find(
          (row) => row.savedPlaceId === savedPlace.id && row.source === source,
        );
        return { savedPlace, source, checkpoint: checkpoint ?? null };
      }),
    )
    .filter(({ checkpoint }) => isCheckDue(checkpoint, clock.getTime(), intervalMs));
}

async function fetchBatch(
  { portal, clock }: FollowServices,
  { source, selection }: CheckBatch,
  signal: AbortSignal,
): Promise<RecordFetch> {
  const startedAt = clock.getTime();
  const publicationDates = new Set<CalendarDate | null>();
  const scopedPortal = portal.withScope({ signal, onPage: ({ asOf }) => publicationDates.add(asOf) });
  const records = await FETCHERS[source](scopedPortal, selection);
  // Row offsets differ between replicas, so pages from two of them can skip rows.
  if (publicationDates.size > 1) {
    throw new RequestError('malformed', `Pages of ${source} have ${publicationDates.size} publication dates`);
  }
  const [asOf = null] = publicationDates;
  return { startedAt, startDate: selection.startDate, asOf, records };
}

async function checkBatch(services: FollowServices, batch: CheckBatch, signal: AbortSignal): Promise<void> {
  const recordFetch = await fetchBatch(services, batch, signal);
  for (const { savedPlace, source } of batch.targets) {
    const { id, place } = savedPlace;
    const records = recordFetch.records.filter(
      (record) => place.kind === 'zip' || record.bbls.includes(place.bbl),
    );
    const newRecordCount = await commitRecordFetch(
      services.database,
      { savedPlaceId: id, source },
      { ...recordFetch, records },
    );
    // Otherwise the cached report and record lists would lack what What's New shows.
    if (newRecordCount > 0) await expirePlaceResources(services.database, place, source);
  }
}

async function checkDuePlaces(services: FollowServices, options: CheckOptions): Promise<CheckOutcome> {
  const targets = await listDueTargets(services, options);
  if (targets.length === 0) return 'complete';
  if (!services.network.isOnline()) return 'offline';

  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), options.deadlineMs);
  // Separate queues keep the retries of one failing dataset from using the other's time.
  const queues = {
    violations: pLimit(CONCURRENCY_PER_SOURCE),
    serviceRequests: pLimit(CONCURRENCY_PER_SOURCE),
  };
  const batches = createCheckBatches(targets, toCalendarDate(services.clock.getTime()));
  const results = await Promise.allSettled(
    batches.map((batch) => queues[batch.source](() => checkBatch(services, batch, controller.signal))),
  );
  clearTimeout(timeoutId);
  if (results.every(({ status }) => status === 'fulfilled')) return 'complete';
  return services.network.isOnline() ? 'incomplete' : 'offline';
}

/** Finds the new records of the saved places, then updates notifications, screens and the widget. It never rejects. */
export async function runUpdateCheck(services: FollowServices, options: CheckOptions): Promise<CheckOutcome> {
  const outcome = await checkDuePlaces(services, options).catch((): CheckOutcome => 'incomplete');
  // A notification that fails stays pending for the next check.
  await deliverPendingNotifications(services).catch(() => undefined);
  await publishNewCounts(services);
  return outcome;
}
