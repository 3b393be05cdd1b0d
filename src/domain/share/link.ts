export interface Link {
  href: string;
  isGeoUri: boolean;
  /** Lower case, without "www.". */
  host: string;
  /** The decoded path, without a trailing slash. */
  path: string;
  /** The decoded, non-empty parts of the path. A "+" is a space. */
  segments: string[];
  parameters: URLSearchParams;
}

const SCHEME_PATTERN = /https?:\/\/|\bgeo:(?=-?\d)/i;
const SCHEMELESS_URL_PATTERN = /^(?:[a-z\d-]{1,40}\.){1,4}(?:com|org|net|gov|gl|in|google|apple|ly|co)\//i;
/** Mail and social apps wrap a link in a redirect that holds the target in a parameter. */
const REDIRECT_PATTERN =
  /^(google\.[a-z.]+\/url|consent\.google\.[a-z.]+\/.*|lm?\.(facebook|instagram|messenger)\.com\/.*|.*\.safelinks\.protection\.outlook\.com\/)$/;

function decodeSegment(segment: string): string {
  const text = segment.replace(/\+/g, ' ');
  try {
    return decodeURIComponent(text);
  } catch {
    return text.replace(/%20/g, ' ');
  }
}

function parseUrl(text: string): URL | null {
  try {
    const url = new URL(SCHEMELESS_URL_PATTERN.test(text) ? `https://${text}` : text);
    return /^(https?|geo):$/.test(url.protocol) ? url : null;
  } catch {
    return null;
  }
}

/** Returns the host name without "www.". */
export function getDisplayHost(url: URL): string {
  return url.hostname.replace(/^www\./, '');
}

function createLink(url: URL): Link {
  const segments = url.pathname.split('/').filter(Boolean).map(decodeSegment);
  return {
    href: url.href,
    isGeoUri: url.protocol === 'geo:',
    host: getDisplayHost(url),
    path: `/${segments.join('/')}`,
    segments,
    parameters: url.searchParams,
  };
}

/** Returns null unless `text` is a web or `geo:` URL. */
export function parseLink(text: string): Link | null {
  const url = parseUrl(text.trim());
  if (!url) return null;
  const link = createLink(url);
  if (!REDIRECT_PATTERN.test(link.host + link.path)) return link;
  const [targetUrl] = ['url', 'u', 'q', 'continue'].flatMap(
    (name) => parseUrl(link.parameters.get(name) ?? '') ?? [],
  );
  return targetUrl ? createLink(targetUrl) : link;
}

/** Separates the links in `text` from its other words. */
export function splitLinks(text: string): { links: Link[]; prose: string } {
  // Only a whole `geo:` URI can hold unescaped spaces.
  const geoLink = /^geo:[^\n]*$/i.test(text.trim()) ? parseLink(text) : null;
  if (geoLink) return { links: [geoLink], prose: '' };

  const links: Link[] = [];
  const prose = text.replace(/[^\s<>"“”]+/g, (word) => {
    const startIndex = SCHEMELESS_URL_PATTERN.test(word) ? 0 : word.search(SCHEME_PATTERN);
    const link = startIndex < 0 ? null : parseLink(word.slice(startIndex).replace(/[.,;:!?)\]'’]{1,4}$/, ''));
    if (!link) return word;
    links.push(link);
    return `${word.slice(0, startIndex)}\n`;
  });
  return { links, prose };
}

/** Returns whether `link` is on `domain` or one of its subdomains. */
export function isOnDomain({ host }: Link, domain: string): boolean {
  return host === domain || host.endsWith(`.${domain}`);
}
