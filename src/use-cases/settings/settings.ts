import type { FollowServices, NotificationPermission } from '../../services/follow-services';
import { readSettings, writeSettings } from '../../storage/settings-repository';

export { readSettings, writeSettings };

/**
 * Android reports a permission that it has never asked for in the same way as one that was refused once,
 * so the app remembers that it has asked.
 */
export async function getNotificationPermission({
  database,
  notifier,
}: FollowServices): Promise<NotificationPermission> {
  const [settings, permission] = await Promise.all([readSettings(database), notifier.getPermission()]);
  return permission === 'undetermined' && settings.hasRequestedPermission ? 'denied' : permission;
}

/** Turns the app's setting on, and asks for the system's permission if needed. Returns whether it is granted. */
export async function enableNotifications({ database, notifier }: FollowServices): Promise<boolean> {
  const permission = await notifier.requestPermission();
  // Also after a refusal, so that a later grant in the system's settings takes effect without another step.
  await writeSettings(database, { areNotificationsEnabled: true, hasRequestedPermission: true });
  return permission === 'granted';
}

/** Asks when the first place is starred, unless the user has already answered. */
export async function requestPermissionOnce(services: FollowServices): Promise<void> {
  if ((await getNotificationPermission(services)) === 'undetermined') await enableNotifications(services);
}
