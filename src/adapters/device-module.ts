import { requireOptionalNativeModule } from 'expo';
import pLimit from 'p-limit';

import type { SearchIndexEntry } from '../services/follow-services';

interface DeviceIntegrationModule {
  replaceSearchIndex(entries: readonly SearchIndexEntry[]): Promise<void>;
  excludeFromBackup(path: string): void;
}

/** Null on Android, where the manifest excludes all app data from backups and shortcuts serve system search. */
const deviceModule = requireOptionalNativeModule<DeviceIntegrationModule>('DeviceIntegration');

// A replacement deletes and then inserts, so two overlapping ones could keep an unstarred place.
const scheduleIndexUpdate = pLimit(1);

/** Makes `entries` the app's only Spotlight results. */
export async function replaceSearchIndex(entries: readonly SearchIndexEntry[]): Promise<void> {
  await scheduleIndexUpdate(() => deviceModule?.replaceSearchIndex(entries));
}

/** Excludes a directory from iOS backups. `path` is an absolute path or a file URL; throws if it does not exist. */
export function excludeFromBackup(path: string): void {
  deviceModule?.excludeFromBackup(path);
}
