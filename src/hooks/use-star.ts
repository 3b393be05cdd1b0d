import { useEffect, useEffectEvent } from 'react';

import { isAddressUnknown } from '../domain/follow/saved-place';
import { getPlaceId, type Place } from '../domain/place';
import { useServices } from '../services/services-context';
import { starPlace, unstarPlace, updatePlaceAddress } from '../use-cases/follow/saved-places';
import { MANUAL_CHECK, runUpdateCheck } from '../use-cases/follow/update-check';
import { requestPermissionOnce } from '../use-cases/settings/settings';
import { useFollowMutation, useSavedPlaces } from './use-saved-places';

/** A building that was starred before its address loaded takes the address once `place` has it. */
function useAddressUpdate(storedPlace: Place | undefined, place: Place): void {
  const update = useFollowMutation(updatePlaceAddress);
  const startUpdate = useEffectEvent(() => update.mutate(place));
  const isUpdateNeeded =
    storedPlace !== undefined && isAddressUnknown(storedPlace) && !isAddressUnknown(place);
  useEffect(() => {
    if (isUpdateNeeded) startUpdate();
  }, [isUpdateNeeded]);
}

/** `failure` describes the last toggle until `clearFailure` or the next toggle. */
export function useStar(place: Place) {
  const { haptics } = useServices();
  const placeId = getPlaceId(place);
  const storedPlace = useSavedPlaces().data?.find((savedPlace) => savedPlace.placeId === placeId)?.place;
  useAddressUpdate(storedPlace, place);
  const permissionRequest = useFollowMutation(requestPermissionOnce);

  const toggle = useFollowMutation(async (services, shouldStar: boolean) => {
    if (!shouldStar) return unstarPlace(services, placeId);
    const outcome = await starPlace(services, place);
    if (outcome === 'saved') {
      haptics.playSuccess();
      permissionRequest.mutate();
      // If this fails, as when offline, the place stays due and the next check is its first.
      void runUpdateCheck(services, { ...MANUAL_CHECK, places: { placeId } });
    }
    return outcome;
  });

  const isStarred = toggle.isPending ? toggle.variables : storedPlace !== undefined;
  const saveFailure = toggle.isError ? 'saveFailed' : null;
  return {
    isStarred,
    failure: toggle.data === 'limitReached' ? toggle.data : saveFailure,
    clearFailure: toggle.reset,
    toggleStar() {
      if (isStarred) haptics.playSelection();
      toggle.mutate(!isStarred);
    },
  } as const;
}
