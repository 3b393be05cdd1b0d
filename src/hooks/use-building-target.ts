import { useQuery } from '@tanstack/react-query';

import type { Bbl, Bin } from '../domain/bbl';
import { useServices } from '../services/services-context';
import type { BuildingTarget } from '../use-cases/report/building-context';
import { loadBuildingTarget } from '../use-cases/report/building-target';

/** Returns null for the few milliseconds in which the stored address loads. */
export function useBuildingTarget(bbl: Bbl, bin: Bin | null): BuildingTarget | null {
  const { database } = useServices();
  const { data } = useQuery({
    queryKey: ['buildingTarget', bbl, bin],
    queryFn: () => loadBuildingTarget(database, bbl, bin),
    // The next visit can be under another address of the same building.
    gcTime: 0,
  });
  return data ?? null;
}
