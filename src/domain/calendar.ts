import { tzOffset } from '@date-fns/tz/tzOffset';
import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';

/** A day in New York, as `YYYY-MM-DD`. Values sort and compare as strings. */
export type CalendarDate = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** Each call of `tzOffset` formats a date with `Intl`, which Hermes passes to the operating system. */
const offsetsMsByEpochHour = new Map<number, number>();

/** New York's offset from UTC changes only on the hour. */
function getNewYorkOffsetMs(epochMs: number): number {
  const epochHour = Math.floor(epochMs / HOUR_MS);
  const offsetMs =
    offsetsMsByEpochHour.get(epochHour) ?? tzOffset('America/New_York', new Date(epochMs)) * MINUTE_MS;
  offsetsMsByEpochHour.set(epochHour, offsetMs);
  return offsetMs;
}

/** Returns the New York wall-clock time as `YYYY-MM-DDTHH:mm:ss.sss`, the portal's floating timestamp. */
export function toFloatingTimestamp(epochMs: number): string {
  return new Date(epochMs + getNewYorkOffsetMs(epochMs)).toISOString().slice(0, -1);
}

export function toCalendarDate(epochMs: number): CalendarDate {
  return toFloatingTimestamp(epochMs).slice(0, 10);
}

/** Uses noon in the device's time zone, so that no daylight saving change moves the day. */
function toLocalNoon(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return lightFormat(addDays(toLocalNoon(date), dayCount), 'yyyy-MM-dd');
}

export function addCalendarYears(date: CalendarDate, yearCount: number): CalendarDate {
  return lightFormat(addYears(toLocalNoon(date), yearCount), 'yyyy-MM-dd');
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(toLocalNoon(endDate), toLocalNoon(startDate));
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

function formatMonthName(date: CalendarDate): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '';
}

/** Returns "Apr 2026". */
export function formatMonth(date: CalendarDate): string {
  return `${formatMonthName(date)} ${getYear(date)}`;
}

/** Returns "Apr 17, 2026". */
export function formatDate(date: CalendarDate): string {
  return `${formatMonthName(date)} ${Number(date.slice(8, 10))}, ${getYear(date)}`;
}

/** Returns "Apr 17" for a date in the six months up to `today`, and "Apr 17, 2026" otherwise. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  const ageDays = countDaysBetween(date, today);
  return ageDays >= 0 && ageDays <= 183 ? formatDate(date).replace(/, \d+$/, '') : formatDate(date);
}

/** Returns "9:39 AM", in New York time. */
export function formatTime(epochMs: number): string {
  const timestamp = toFloatingTimestamp(epochMs);
  const hour = Number(timestamp.slice(11, 13));
  return `${hour % 12 || 12}:${timestamp.slice(14, 16)} ${hour < 12 ? 'AM' : 'PM'}`;
}
