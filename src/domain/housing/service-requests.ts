import { ascending, rollups, sum } from 'd3-array';

import type { CalendarDate } from '../calendar';
import { redactBlockedWords } from '../report/blocklist';
import type { Count } from '../report/report-model';
import { formatSentenceCase } from '../text/text-case';

export interface ServiceRequest {
  id: string;
  createdOn: CalendarDate;
  type: string | null;
  descriptor: string | null;
  status: string | null;
  agency: string | null;
  resolution: string | null;
}

export interface RequestTypeCount {
  type: string | null;
  count: number;
}

/** Keyed in upper case, because agencies capitalize the same type differently. */
const TYPE_LABELS = new Map([
  ['HEAT/HOT WATER', 'Heat or hot water'],
  ['UNSANITARY CONDITION', 'Pests, mold or garbage'],
  ['PAINT/PLASTER', 'Paint or plaster'],
  ['DOOR/WINDOW', 'Doors or windows'],
  ['FLOORING/STAIRS', 'Floors or stairs'],
  ['ELECTRIC', 'Electrical'],
  ['GENERAL', 'Other repairs'],
  ['SAFETY', 'Alarms, exits or window guards'],
  ['ANIMAL-ABUSE', 'Animal abuse'],
  ['BUILDING/USE', 'Illegal use or conversion'],
  ['RODENT', 'Rats or mice'],
  ['NOISE - RESIDENTIAL', 'Noise from neighbors'],
  ['NOISE - STREET/SIDEWALK', 'Street noise'],
  ['NOISE - COMMERCIAL', 'Noise from a business'],
  ['NOISE - VEHICLE', 'Vehicle noise'],
  ['NOISE - HELICOPTER', 'Helicopter noise'],
  ['NOISE', 'Construction or other noise'],
]);

/** Returns a 311 complaint type in plain words, without a word of the blocklist. */
export function formatRequestType(type: string | null): string {
  if (type === null) return 'Unspecified';
  const upperCaseType = type.toUpperCase();
  return (
    TYPE_LABELS.get(upperCaseType) ??
    redactBlockedWords(formatSentenceCase(upperCaseType.replace(/\bSAFETY\b/g, 'HAZARD')))
  );
}

/** Returns null for a missing descriptor and for the city's "N/A". */
export function formatRequestDescriptor(descriptor: string | null): string | null {
  return descriptor === null || descriptor === 'N/A' ? null : formatSentenceCase(descriptor);
}

/** Merges the types that share a label. The largest count is first. */
export function countRequestsByLabel(typeCounts: readonly RequestTypeCount[]): Count[] {
  return rollups(
    typeCounts,
    (group) => sum(group, ({ count }) => count),
    ({ type }) => formatRequestType(type),
  )
    .map(([label, count]) => ({ label, count }))
    .sort((first, second) => second.count - first.count || ascending(first.label, second.label));
}
