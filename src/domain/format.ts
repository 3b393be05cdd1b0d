import { DAY_MS, HOUR_MS, MINUTE_MS } from './calendar';

const FEET_PER_METER = 3.28084;
const FEET_PER_MILE = 5280;

/** Returns "12,345". */
export function formatCount(count: number): string {
  return String(Math.round(count)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns "1 home" or "12 homes". */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

/** Returns "128", "3.2", "0.54" or "0.004". A rate above zero never reads as zero. */
export function formatRate(rate: number): string {
  if (rate >= 100) return formatCount(rate);
  if (rate >= 1) return String(Number(rate.toFixed(1)));
  return String(Number(rate >= 0.01 ? rate.toFixed(2) : rate.toPrecision(1)));
}

/** Returns "82%" for 0.82. */
export function formatShare(share: number): string {
  return `${Math.round(share * 100)}%`;
}

/** Returns "450 ft" under a tenth of a mile, and "0.2 mi" from there. */
export function formatDistance(meters: number): string {
  const feet = meters * FEET_PER_METER;
  return feet < FEET_PER_MILE / 10
    ? `${Math.max(10, Math.round(feet / 10) * 10)} ft`
    : `${(feet / FEET_PER_MILE).toFixed(1)} mi`;
}

/** Returns "1st", "12th" or "23rd". */
export function formatOrdinal(value: number): string {
  const isTeen = value % 100 >= 11 && value % 100 <= 13;
  return `${value}${isTeen ? 'th' : (['th', 'st', 'nd', 'rd'][value % 10] ?? 'th')}`;
}

/** Returns "5 minutes", "2 hours" or "3 days", rounded down. */
export function formatDuration(durationMs: number): string {
  if (durationMs >= DAY_MS) return formatQuantity(Math.floor(durationMs / DAY_MS), 'day');
  if (durationMs >= HOUR_MS) return formatQuantity(Math.floor(durationMs / HOUR_MS), 'hour');
  if (durationMs >= MINUTE_MS) return formatQuantity(Math.floor(durationMs / MINUTE_MS), 'minute');
  return 'less than a minute';
}

/** Returns "A", "A and B" or "A, B and C". */
export function formatList(items: readonly string[]): string {
  return items.length <= 1 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export const DETAIL_SEPARATOR = ' · ';

/** Joins the parts that are present with `DETAIL_SEPARATOR`. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(DETAIL_SEPARATOR);
}
