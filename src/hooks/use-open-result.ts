import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useCallback } from 'react';

import { getResultPath, type SearchResult } from '../domain/search/search-result';
import { useServices } from '../services/services-context';
import { recordOpenedResult } from '../use-cases/search/recent-searches';
import { HISTORY_QUERY_KEY } from './use-recent-searches';

interface OpenOptions {
  /** False keeps the result out of the recent searches, as for a row of a list. */
  isSearch?: boolean;
  /** Replaces the current screen, so that Back skips it. */
  shouldReplace?: boolean;
}

/** Returns a function that opens a place or any other search result. A building's report shows its address. */
export function useOpenResult({ isSearch = true, shouldReplace = false }: OpenOptions = {}) {
  const services = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    (result: SearchResult): void => {
      void recordOpenedResult(services, result, isSearch).then(() => {
        // Unlike `push`, `navigate` opens one screen for a double tap.
        if (shouldReplace) router.replace(getResultPath(result));
        else router.navigate(getResultPath(result));
        return queryClient.invalidateQueries({ queryKey: HISTORY_QUERY_KEY });
      });
    },
    [services, queryClient, isSearch, shouldReplace],
  );
}
