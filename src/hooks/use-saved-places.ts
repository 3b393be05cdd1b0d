import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useId } from 'react';

import type { FollowServices } from '../services/follow-services';
import { useServices } from '../services/services-context';
import { listSavedPlaces } from '../use-cases/follow/saved-places';

/** The prefix of the query keys of saved places, new items, settings and the notification permission. */
export const FOLLOW_QUERY_KEY = ['follow'];

/** `data` is a list of `SavedPlace`, with the most recently starred place first. */
export function useSavedPlaces() {
  const { database } = useServices();
  return useQuery({ queryKey: [...FOLLOW_QUERY_KEY, 'places'], queryFn: () => listSavedPlaces(database) });
}

/** A mutation that stays pending until the queries under `FOLLOW_QUERY_KEY` show its result. */
export function useFollowMutation<Result, Input = void>(
  applyChange: (services: FollowServices, input: Input) => Promise<Result>,
) {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    // Mutations of one scope run in order, so the last of several quick taps decides the result.
    scope: { id: useId() },
    mutationFn: (input: Input) => applyChange(services, input),
    onSettled: () => queryClient.invalidateQueries({ queryKey: FOLLOW_QUERY_KEY }),
  });
}
