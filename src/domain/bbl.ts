import { z } from 'zod';

export const BOROUGHS = ['Manhattan', 'Bronx', 'Brooklyn', 'Queens', 'Staten Island'] as const;
export type Borough = (typeof BOROUGHS)[number];

/** A tax lot id: borough (1 digit), block (5) and lot (4). */
export const bblSchema = z
  .string()
  .regex(/^[1-5](?!0{5})\d{9}$/)
  .brand<'Bbl'>();
export type Bbl = z.infer<typeof bblSchema>;

/** A building id. A borough digit followed by six zeros is a placeholder shared by unrelated buildings. */
export const binSchema = z
  .string()
  .regex(/^[1-5](?!0{6})\d{6}$/)
  .brand<'Bin'>();
export type Bin = z.infer<typeof binSchema>;

export interface BblParts {
  boroughCode: number;
  block: number;
  lot: number;
}

export function parseBbl(text: unknown): Bbl | null {
  return bblSchema.safeParse(text).data ?? null;
}

/** Returns null for a missing, malformed or placeholder BIN. */
export function parseBin(text: unknown): Bin | null {
  return binSchema.safeParse(text).data ?? null;
}

export function joinBbl({ boroughCode, block, lot }: BblParts): Bbl | null {
  return parseBbl(`${boroughCode}${String(block).padStart(5, '0')}${String(lot).padStart(4, '0')}`);
}

export function splitBbl(bbl: Bbl): BblParts {
  return { boroughCode: Number(bbl[0]), block: Number(bbl.slice(1, 6)), lot: Number(bbl.slice(6)) };
}

export function getBorough(bbl: Bbl): Borough {
  const borough = BOROUGHS[splitBbl(bbl).boroughCode - 1];
  if (borough === undefined) throw new RangeError(`bbl ${bbl} has no borough code from 1 to 5`);
  return borough;
}
