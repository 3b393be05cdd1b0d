import type { Bbl } from '../../src/domain/bbl';
import type { CalendarDate } from '../../src/domain/calendar';
import type { Coordinates } from '../../src/domain/coordinates';

/** The lot that the queries ask about. */
export interface CheckTarget {
  bbl: Bbl;
  /** `bbl` and lots of the comparison sample, for the queries that group by lot. */
  batchBbls: Bbl[];
  address: string;
  zip: string;
  coordinates: Coordinates;
  today: CalendarDate;
}
