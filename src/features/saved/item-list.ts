import { descending, groups } from 'd3-array';

import { countDaysBetween, formatShortDate, type CalendarDate } from '../../domain/calendar';
import type { NewItem } from '../../domain/follow/new-item';
import { FOLLOWED_SOURCES, type FollowedSource } from '../../domain/follow/saved-place';
import { VIOLATION_CLASS_NAMES, VIOLATION_CLASSES } from '../../domain/housing/violations';

const SOURCE_TITLES: Record<FollowedSource, string> = {
  violations: 'Violations',
  serviceRequests: 'Service requests',
};

interface HeadingEntry {
  kind: 'heading';
  key: string;
  title: string;
  itemCount: number;
}

export interface TypeRow {
  kind: 'type';
  key: string;
  title: string;
  /** Gives the row its tag or icon. */
  firstItem: NewItem;
  itemCount: number;
  isExpanded: boolean;
}

interface ItemRow {
  kind: 'item';
  key: string;
  item: NewItem;
}

/** One element of the virtualized list. The rows after a heading form one card. */
export type ListEntry = HeadingEntry | TypeRow | ItemRow;

function toItemRow(item: NewItem): ItemRow {
  return { kind: 'item', key: `item:${item.id}`, item };
}

function formatDay(date: CalendarDate, today: CalendarDate): string {
  return ['Today', 'Yesterday'][countDaysBetween(date, today)] ?? formatShortDate(date, today);
}

/** Class C is 0. Service requests come after every class. */
function getSeverityIndex({ violationClass }: NewItem): number {
  return violationClass === null ? VIOLATION_CLASSES.length : VIOLATION_CLASSES.indexOf(violationClass);
}

function compareSeverity(first: NewItem, second: NewItem): number {
  return getSeverityIndex(first) - getSeverityIndex(second);
}

/** Lists the latest day first, and the most serious item first within a day. */
export function listEntriesByDay(items: readonly NewItem[], today: CalendarDate): ListEntry[] {
  return groups(items, (item) => item.date)
    .sort(([firstDate], [secondDate]) => descending(firstDate, secondDate))
    .flatMap(([date, dayItems]) => [
      { kind: 'heading', key: date, title: formatDay(date, today), itemCount: dayItems.length } as const,
      ...dayItems.sort(compareSeverity).map(toItemRow),
    ]);
}

function getTypeTitle({ violationClass, title }: NewItem): string {
  return violationClass === null ? title : VIOLATION_CLASS_NAMES[violationClass];
}

/** Lists violations by class and service requests by type, most frequent first. An expanded row lists its items. */
export function listEntriesByType(items: readonly NewItem[], expandedKey: string | null): ListEntry[] {
  return FOLLOWED_SOURCES.flatMap((source): ListEntry[] => {
    const sourceItems = items.filter((item) => item.source === source);
    if (sourceItems.length === 0) return [];
    const rows = groups(sourceItems, getTypeTitle)
      .flatMap(([title, typeItems]) => (typeItems[0] ? [{ title, typeItems, firstItem: typeItems[0] }] : []))
      .sort(
        (first, second) =>
          compareSeverity(first.firstItem, second.firstItem) ||
          second.typeItems.length - first.typeItems.length,
      )
      .flatMap(({ title, typeItems, firstItem }): ListEntry[] => {
        const key = `${source}:${title}`;
        const isExpanded = key === expandedKey;
        const row: TypeRow = { kind: 'type', key, title, firstItem, itemCount: typeItems.length, isExpanded };
        return isExpanded ? [row, ...typeItems.map(toItemRow)] : [row];
      });
    return [
      { kind: 'heading', key: source, title: SOURCE_TITLES[source], itemCount: sourceItems.length },
      ...rows,
    ];
  });
}
