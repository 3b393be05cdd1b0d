import { useQuery } from '@tanstack/react-query';

import type { UnavailableStatus } from '../domain/report/report-model';
import type { AddressSearchResult } from '../use-cases/search/search-addresses';
import { useIsOnline } from './use-is-online';

export type BuildingLookupState = AddressSearchResult | { status: UnavailableStatus };

/** Runs `search` at once, and again when the connection returns. `key` identifies what it searches for. */
export function useBuildingLookup(
  key: unknown,
  search: (signal: AbortSignal) => Promise<AddressSearchResult>,
) {
  const isOnline = useIsOnline();
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['buildingLookup', key],
    queryFn: ({ signal }) => search(signal),
    enabled: isOnline,
  });
  const onlineStatus = isError && !isFetching ? 'error' : 'loading';
  const state: BuildingLookupState = data ?? { status: isOnline ? onlineStatus : 'offline' };
  return { state, retry: () => void refetch() };
}
