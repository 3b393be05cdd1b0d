import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { MINUTE_MS } from '../domain/calendar';
import type { UnavailableStatus } from '../domain/report/report-model';
import { useServices } from '../services/services-context';
import type { AddressSearchResult } from '../use-cases/search/search-addresses';
import { searchBuildings } from '../use-cases/search/search-buildings';
import { useIsOnline } from './use-is-online';

export const SEARCH_DEBOUNCE_MS = 300;
const RESULT_MAX_AGE_MS = 5 * MINUTE_MS;

export type RemoteSearchState<Data> = { status: 'ready'; data: Data } | { status: UnavailableStatus };

export interface RemoteSearch<Data> {
  state: RemoteSearchState<Data>;
  /** Searches at once, or joins the running request. Resolves to undefined when the search fails. */
  searchNow: () => Promise<Data | undefined>;
}

/**
 * Runs `search` once `text` has been unchanged for the debounce time. The state always belongs to the current
 * `text`, and a change cancels the running request. A null `text` sends nothing.
 */
export function useRemoteSearch<Data>(
  sourceName: string,
  text: string | null,
  search: (text: string, signal: AbortSignal) => Promise<Data>,
): RemoteSearch<Data> {
  const isOnline = useIsOnline();
  const [debouncedText, setDebouncedText] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['search', sourceName, text],
    queryFn: ({ signal }) => search(text ?? '', signal),
    enabled: text !== null && text === debouncedText && isOnline,
    staleTime: RESULT_MAX_AGE_MS,
  });

  const searchNow = async () => data ?? (await refetch({ cancelRefetch: false })).data;
  if (data !== undefined) return { state: { status: 'ready', data }, searchNow };
  if (!isOnline) return { state: { status: 'offline' }, searchNow };
  return { state: { status: isError && !isFetching ? 'error' : 'loading' }, searchNow };
}

export function useAddressSearch(text: string | null): RemoteSearch<AddressSearchResult> {
  const services = useServices();
  return useRemoteSearch('addresses', text, (query, signal) => searchBuildings(services, query, signal));
}
