import { useShareIntent } from 'expo-share-intent';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { getSharePath } from '../domain/links';

/** On Android the forwarding Activity opens the share link itself, and the library is not linked. */
const OPTIONS = { disabled: Platform.OS !== 'ios', resetOnBackground: false };

/** Passes the content of the iOS share extension to the share route, which is already open and waits for it. */
export function useSharedContent(onOpenPath: (path: string) => void): void {
  const { hasShareIntent, shareIntent, resetShareIntent } = useShareIntent(OPTIONS);

  const openSharedContent = useEffectEvent(() => {
    // `text` holds the whole URL, whereas `webUrl` stops at a comma. Only Safari supplies `meta`.
    const { text, meta } = shareIntent;
    onOpenPath(getSharePath({ text, title: meta?.title || meta?.['og:title'] }));
    // Without a reset, the library delivers the same content each time the app becomes active.
    resetShareIntent();
  });

  useEffect(() => {
    if (hasShareIntent) openSharedContent();
  }, [hasShareIntent, shareIntent]);
}
