import { useState } from 'react';

import { PERMISSION_REQUIRED_TEXT, SAVE_FAILURE_TEXT } from '../../components/settings-messages';
import { MAX_SAVED_PLACE_COUNT, type SavedPlace } from '../../domain/follow/saved-place';
import { getPlaceLabel } from '../../domain/place';
import { useFollowMutation } from '../../hooks/use-saved-places';
import type { FollowServices } from '../../services/follow-services';
import { useServices } from '../../services/services-context';
import type { Action } from '../../ui/action';
import {
  deleteRemovedPlaces,
  removePlace,
  restorePlace,
  writePlaceNotification,
} from '../../use-cases/follow/saved-places';
import { enableNotifications } from '../../use-cases/settings/settings';

interface Notice {
  message: string;
  action?: Action;
  /** The place that `action` restores. Its data is deleted when the notice ends. */
  removedPlaceId?: string;
}

/** A command resolves to the notice that reports its result, if any. */
type Command = (services: FollowServices) => Promise<Notice | null>;

/** The commands of the Saved list, and the one notice that reports the latest of them. */
export function useSavedCommands() {
  const { database, haptics } = useServices();
  const [notice, setNotice] = useState<Notice | null>(null);
  const mutation = useFollowMutation((services, command: Command) =>
    command(services).then(setNotice, () => setNotice({ message: SAVE_FAILURE_TEXT })),
  );

  function dismissNotice() {
    // After a failure the place stays hidden, and the next launch deletes it.
    if (notice?.removedPlaceId) deleteRemovedPlaces(database, notice.removedPlaceId).catch(() => undefined);
    setNotice(null);
  }

  function runCommand(command: Command) {
    dismissNotice();
    haptics.playSelection();
    mutation.mutate(command);
  }

  function undoRemoval(placeId: string) {
    setNotice(null);
    mutation.mutate(async (services) =>
      (await restorePlace(services, placeId)) === 'limitReached'
        ? { message: `You can star up to ${MAX_SAVED_PLACE_COUNT} places.` }
        : null,
    );
  }

  function deletePlace({ placeId, place }: SavedPlace) {
    runCommand(async (services) => {
      await removePlace(services, placeId);
      const action = { label: 'Undo', onPress: () => undoRemoval(placeId) };
      return { message: `Deleted ${getPlaceLabel(place)}`, action, removedPlaceId: placeId };
    });
  }

  function setPlaceNotification({ placeId }: SavedPlace, isEnabled: boolean) {
    runCommand(async (services) => {
      if (isEnabled && !(await enableNotifications(services))) {
        const action = { label: 'Open', onPress: () => void services.notifier.openSystemSettings() };
        return { message: PERMISSION_REQUIRED_TEXT, action };
      }
      await writePlaceNotification(database, placeId, isEnabled);
      return null;
    });
  }

  return { notice, dismissNotice, deletePlace, setPlaceNotification };
}
