import { router } from 'expo-router';

import { getSearchPath } from '../domain/links';
import type { Action } from '../ui/action';

/** The action of a screen whose link names nothing to show. */
export const GO_TO_SEARCH_ACTION: Action = {
  label: 'Go to Search',
  onPress: () => router.dismissTo(getSearchPath()),
};
