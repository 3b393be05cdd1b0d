import { setItems } from 'expo-quick-actions';

import type { QuickAction } from '../services/follow-services';

/** Names of the icons that iOS provides. Android has no such drawables, and shows its default icon. */
const ICON_NAMES = { search: 'search', place: 'favorite' } as const;

export function replaceQuickActions(actions: readonly QuickAction[]): Promise<void> {
  return setItems(
    actions.map(({ kind, title, path }) => ({ id: path, title, icon: ICON_NAMES[kind], params: { path } })),
  );
}
