import { ascending, groups, min } from 'd3-array';

import { findZipArea } from '../../domain/geo/areas';
import type { CalendarDate } from '../../domain/calendar';
import { splitIntoChunks } from '../../domain/collections';
import { getQueryStartDate, type Checkpoint } from '../../domain/follow/checkpoint';
import type { RecordSelection } from '../../domain/follow/new-item';
import type { FollowedSource, SavedPlace } from '../../domain/follow/saved-place';

/** Keeps the URL of a violations query, which names each lot twice, under 4,000 characters. */
const MAX_BATCH_LOT_COUNT = 25;

/** One dataset of one saved place. */
export interface CheckTarget {
  savedPlace: SavedPlace;
  source: FollowedSource;
  checkpoint: Checkpoint | null;
}

/** The targets that one query answers. */
export interface CheckBatch {
  source: FollowedSource;
  selection: RecordSelection;
  targets: CheckTarget[];
}

function getCheckTime(target: CheckTarget | undefined): number {
  return target?.checkpoint?.checkedAt ?? 0;
}

/** Buildings share a query. Each ZIP area has its own, since it can return thousands of rows. */
function createSourceBatches(
  source: FollowedSource,
  targets: CheckTarget[],
  today: CalendarDate,
): CheckBatch[] {
  function createBatch(batchTargets: CheckTarget[], area: RecordSelection['area']): CheckBatch {
    const startDate = min(batchTargets, ({ checkpoint }) => getQueryStartDate(checkpoint, today)) ?? today;
    return { source, selection: { area, startDate }, targets: batchTargets };
  }

  const lots = targets.flatMap((target) => {
    const { place } = target.savedPlace;
    return place.kind === 'building' ? [{ target, bbl: place.bbl }] : [];
  });
  const lotBatches = splitIntoChunks(lots, MAX_BATCH_LOT_COUNT).map((chunk) =>
    createBatch(
      chunk.map(({ target }) => target),
      { kind: 'lots', bbls: chunk.map(({ bbl }) => bbl) },
    ),
  );
  const zipBatches = targets.flatMap((target) => {
    const { place } = target.savedPlace;
    if (place.kind !== 'zip') return [];
    return [createBatch([target], { kind: 'zips', zips: findZipArea(place.zip)?.memberZips ?? [place.zip] })];
  });
  return [...lotBatches, ...zipBatches];
}

/** Puts the oldest check first, so that a place that missed one deadline leads the next check. */
export function createCheckBatches(targets: readonly CheckTarget[], today: CalendarDate): CheckBatch[] {
  const sortedTargets = [...targets].sort((first, second) =>
    ascending(getCheckTime(first), getCheckTime(second)),
  );
  return groups(sortedTargets, (target) => target.source)
    .flatMap(([source, sourceTargets]) => createSourceBatches(source, sourceTargets, today))
    .sort((first, second) => ascending(getCheckTime(first.targets[0]), getCheckTime(second.targets[0])));
}
