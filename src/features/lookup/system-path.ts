import { APP_SCHEME, getSharePath } from '../../domain/links';

const APP_LINK_PATTERN = new RegExp(`^${APP_SCHEME}:[/\\\\\\s]*([^?]*)(?:\\?([^]*))?$`, 'i');

/**
 * Keeps what a person types into a link as text: a "%" that starts no escape, an "&" that starts no parameter, and
 * every "#", since no route has a fragment.
 */
function escapeLiteralDelimiters(query: string): string {
  return query.replace(/%(?![\da-f]{2})|&(?!\w{1,40}=|$)|#/gi, encodeURIComponent);
}

/**
 * Maps a URL from the system to a route. It never throws. The result is root-relative because the router decodes the
 * query of a URL with a scheme, which turns an encoded "&" or "#" into a delimiter.
 */
export function redirectSystemPath({ path }: { path: string }): string {
  if (/^geo:/i.test(path)) return getSharePath({ text: path });
  const match = APP_LINK_PATTERN.exec(path);
  const [, route = '', query] = match ?? [];
  if (match === null || route.startsWith('expo-development-client')) return path;
  // The iOS share extension passes its content separately: see `useSharedContent`.
  if (route.startsWith('dataUrl=')) return getSharePath();

  const pathname = `/${route.replace(/#[^]*/, '')}`;
  return query ? `${pathname}?${escapeLiteralDelimiters(query)}` : pathname;
}
