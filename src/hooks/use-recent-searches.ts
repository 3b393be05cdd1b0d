import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../services/services-context';
import {
  clearRecentSearches,
  listRecentSearches,
  listVisitedBuildings,
} from '../use-cases/search/recent-searches';

/** The prefix of the query keys of recent searches and visited buildings. */
export const HISTORY_QUERY_KEY = ['history'];

/** `data` lists the newest search first. */
export function useRecentSearches() {
  const { database } = useServices();
  return useQuery({
    queryKey: [...HISTORY_QUERY_KEY, 'searches'],
    queryFn: () => listRecentSearches(database),
  });
}

export function useVisitedBuildings() {
  const { database } = useServices();
  return useQuery({
    queryKey: [...HISTORY_QUERY_KEY, 'buildings'],
    queryFn: () => listVisitedBuildings(database),
  });
}

export function useClearRecentSearches() {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => clearRecentSearches(database),
    onSettled: () => queryClient.invalidateQueries({ queryKey: HISTORY_QUERY_KEY }),
  });
}
