import { useFollowMutation } from '../../hooks/use-saved-places';
import { MANUAL_CHECK, runUpdateCheck, type CheckOptions } from '../../use-cases/follow/update-check';

const FAILURE_MESSAGES = {
  complete: null,
  incomplete: 'The city’s data didn’t answer in full. The next check will catch up.',
  offline: 'You’re offline. Reconnect to check for new items.',
};

/** `refresh` fits a screen's prop of that name. */
export function useManualCheck(places: CheckOptions['places']) {
  const check = useFollowMutation((services) => runUpdateCheck(services, { ...MANUAL_CHECK, places }));
  return {
    refresh: { isRefreshing: check.isPending, onRefresh: () => check.mutate() },
    failureMessage: check.data === undefined ? null : FAILURE_MESSAGES[check.data],
    clearFailure: check.reset,
  };
}
