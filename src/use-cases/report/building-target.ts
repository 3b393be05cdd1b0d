import type { Bbl, Bin } from '../../domain/bbl';
import type { Database } from '../../storage/database';
import { findVisitedBuilding } from '../../storage/visited-building-repository';
import type { BuildingTarget } from './building-context';

/** A route carries only ids, so that no link can put one building's records under another's address. */
export async function loadBuildingTarget(
  database: Database,
  bbl: Bbl,
  bin: Bin | null,
): Promise<BuildingTarget> {
  // Without the stored address, the report still opens under the lot's own address.
  const searchedPlace = await findVisitedBuilding(database, bbl, bin).catch(() => null);
  return { bbl, bin, searchedPlace };
}
