import { parseBbl, parseBin, type Bbl, type Bin } from '../bbl';
import type { Pair, Side } from './pair';

export type SelectionProblem = 'invalidId' | 'sameLot' | 'notFound';

export interface EmptySelection {
  status: 'empty';
  /** Why the building that was named cannot be compared. Null when none was named. */
  problem: SelectionProblem | null;
}

export type Selection = { status: 'selected'; bbl: Bbl; bin: Bin | null } | EmptySelection;

function parseSelection(bblText: unknown, binText: unknown): Selection {
  const bbl = parseBbl(bblText);
  if (bbl !== null) return { status: 'selected', bbl, bin: parseBin(binText) };
  return { status: 'empty', problem: bblText ? 'invalidId' : null };
}

/** Reads the parameters of `getComparePath`. Figures cover a whole tax lot, so one lot cannot be on both sides. */
export function parseSelections(parameters: Record<string, unknown>): Pair<Selection> {
  const first = parseSelection(parameters.first, parameters.firstBin);
  const second = parseSelection(parameters.second, parameters.secondBin);
  const isSameLot = first.status === 'selected' && second.status === 'selected' && first.bbl === second.bbl;
  return [first, isSameLot ? { status: 'empty', problem: 'sameLot' } : second];
}

/** Returns the route parameters of one side. An undefined BIN removes that of the previous building. */
export function createSelectionParameters(side: Side, { bbl, bin }: { bbl: Bbl; bin: Bin | null }) {
  return side === 0
    ? { first: bbl, firstBin: bin ?? undefined }
    : { second: bbl, secondBin: bin ?? undefined };
}
