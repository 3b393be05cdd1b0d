import type { Bin } from '../bbl';
import type { CalendarDate } from '../calendar';
import type { Coordinates } from '../coordinates';

export type PermitKind = 'sheds' | 'construction';

/** A building with at least one active permit of one kind. */
export interface PermitSite {
  /** Unique among the sites of one kind. */
  key: string;
  address: string | null;
  coordinates: Coordinates | null;
  /** In the city's words, such as "General Construction". */
  workTypes: string[];
  /** The latest issue or renewal, which is not the start of the work. */
  issuedOn: CalendarDate | null;
  expiresOn: CalendarDate | null;
}

/** Identifies a permit's building. Unrelated buildings share a placeholder BIN, so the position replaces it. */
export function getSiteKey(bin: Bin | null, coordinates: Coordinates | null): string {
  return bin ?? `${coordinates?.lat},${coordinates?.lon}`;
}
