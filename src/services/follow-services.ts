import type { WidgetRow } from '../domain/follow/widget-row';
import type { DataServices } from './data-services';

/** "denied" means that only the system's settings can grant it; "undetermined" that the app can ask. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt if the permission is undetermined. */
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  dismissNotification(id: string): Promise<void>;
}

export interface SearchIndexEntry {
  /** The deep link that a tap on the result opens. It also identifies the entry. */
  url: string;
  title: string;
  subtitle: string;
}

/** An item of the menu that a long press on the app's icon opens. */
export interface QuickAction {
  kind: 'search' | 'place';
  title: string;
  path: string;
}

/** The services that starring and update checks need. They also run in the background task. */
export interface FollowServices extends DataServices {
  notifier: Notifier;
  updateWidget(rows: readonly WidgetRow[]): Promise<void>;
  replaceSearchIndex(entries: readonly SearchIndexEntry[]): Promise<void>;
  /** Android needs a current activity for this, so the background task must not call it. */
  replaceQuickActions(actions: readonly QuickAction[]): Promise<void>;
}
