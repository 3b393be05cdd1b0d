import { z } from 'zod';

import { bblSchema, parseBbl, parseBin } from '../../domain/bbl';
import { formatStreetAddress } from '../../domain/text/text-case';

// The portal sends every number as a string and omits null columns.

export const numberColumn = z
  .string()
  .regex(/^-?\d*\.?\d+(e[-+]?\d+)?$/i)
  .transform(Number);

export const optionalNumberColumn = numberColumn.optional().transform((value) => value ?? null);

/** Trims the text and collapses runs of spaces. Blank text is null. */
export const optionalTextColumn = z
  .string()
  .optional()
  .transform((text) => text?.replace(/\s+/g, ' ').trim() || null);

/** Reads the day of a floating timestamp, such as `2026-04-17T00:00:00.000`. */
export const dateColumn = z
  .string()
  .regex(/^\d{4}-\d\d-\d\dT/)
  .transform((timestamp) => timestamp.slice(0, 10));

export const optionalDateColumn = dateColumn.optional().transform((date) => date ?? null);

/** A numeric BBL column can carry a fraction: "2023700005.00000000". */
function removeFraction(text: string): string {
  return text.replace(/\.0*$/, '');
}

export const bblColumn = z.string().transform(removeFraction).pipe(bblSchema);

/** A missing or placeholder BBL is null. */
export const optionalBblColumn = z
  .string()
  .optional()
  .transform((text) => (text ? parseBbl(removeFraction(text)) : null));

/** A missing or placeholder BIN is null. */
export const optionalBinColumn = z.string().optional().transform(parseBin);

/** Joins a row's house number and street columns in title case. Returns null without a street. */
export function formatAddressColumns(houseNumber: string | null, street: string | null): string | null {
  return street === null ? null : formatStreetAddress(`${houseNumber ?? ''} ${street}`);
}
