import { sum } from 'd3-array';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import { filterZoneStreets, type SchoolZone, type ZoneLot } from '../../domain/schools/school-zone';
import { useModel } from '../../hooks/use-model';
import type { ReadResource } from '../../use-cases/resources/resource';
import { createZoneStreetsResource } from '../../use-cases/school/zone-resources';

export interface ZoneAddress {
  lot: ZoneLot;
  streetName: string;
}

/** Loads and filters the addresses of `zone`. A high school's zone takes megabytes, so it waits for `requestAddresses`. */
export function useZoneAddresses(dbn: string, zone: SchoolZone | null) {
  const [isRequested, setIsRequested] = useState(false);
  const [filterText, setFilterText] = useState('');
  const loadedZone = isRequested || zone?.level !== 'high' ? zone : null;
  const { model: state, retry } = useModel(
    useCallback(
      (read: ReadResource) => loadedZone && read(createZoneStreetsResource(dbn, loadedZone)),
      [dbn, loadedZone],
    ),
  );

  const streets = state?.status === 'ready' ? state.data : null;
  const appliedFilterText = useDeferredValue(filterText);
  const addresses = useMemo(
    () =>
      filterZoneStreets(streets ?? [], appliedFilterText).flatMap((street) =>
        street.lots.map((lot): ZoneAddress => ({ lot, streetName: street.name })),
      ),
    [streets, appliedFilterText],
  );

  return {
    status: state?.status ?? ('notRequested' as const),
    totalCount: sum(streets ?? [], (street) => street.lots.length),
    addresses,
    filterText,
    setFilterText,
    requestAddresses: () => setIsRequested(true),
    retry: () => void retry(),
  };
}

export type ZoneAddresses = ReturnType<typeof useZoneAddresses>;
