import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

import type { Standout, StandoutSummary } from '../../domain/report/report-model';

/** How many standouts the card has space for while the report loads. */
export const RESERVED_STANDOUT_COUNT = 3;

/** Keeps `shownItems` at their indexes, and appends new items up to the reserved count. A hazard is always appended. */
function appendStandouts(shownItems: Standout[], items: Standout[]): Standout[] {
  const updatedItems = shownItems.map(
    (shownItem) => items.find((item) => item.metricKey === shownItem.metricKey) ?? shownItem,
  );
  const addedItems = items
    .filter((item) => !updatedItems.includes(item))
    .sort((first, second) => Number(second.isHazard) - Number(first.isHazard))
    .filter((item, index) => item.isHazard || shownItems.length + index < RESERVED_STANDOUT_COUNT);
  return [...updatedItems, ...addedItems];
}

/** Returns the standouts in order of arrival while ranks load, and in the summary's order once all have loaded. */
export function useStableStandouts({ items, isLoading }: StandoutSummary): Standout[] {
  const [shownItems, setShownItems] = useState<Standout[]>([]);
  const nextItems = replaceEqualDeep(shownItems, isLoading ? appendStandouts(shownItems, items) : items);
  if (nextItems !== shownItems) setShownItems(nextItems);
  return nextItems;
}
