import { isPublicHttpsUrl } from '../domain/share/public-url';

const MAX_PAGE_BYTE_COUNT = 1_000_000;
const PAGE_TIMEOUT_MS = 5_000;
const MAX_REDIRECT_COUNT = 5;
const BLOCKING_STATUSES = [401, 403, 405, 429, 451];

export type PageFailure = 'refused' | 'blocked' | 'timeout' | 'error';

export type PageResult =
  /** `url` is the last URL of the redirects. `html` is empty when that URL was not requested or is no web page. */
  { status: 'ok'; url: string; html: string; isTruncated: boolean } | { status: PageFailure };

/** Returns true for a redirect target that already tells the caller enough. It is then not requested. */
export type UrlPredicate = (url: string) => boolean;

export interface PageClient {
  /** Reads the start of a public web page, without cookies. Never rejects. */
  fetchPage(url: string, isSufficientUrl: UrlPredicate): Promise<PageResult>;
}

type PageResponse = Pick<Response, 'ok' | 'status' | 'headers' | 'body'>;

export type PageFetch = (
  url: string,
  init: { signal: AbortSignal; redirect: 'manual'; credentials: 'omit'; headers: Record<string, string> },
) => Promise<PageResponse>;

async function readHtml({ body, headers }: PageResponse): Promise<{ html: string; isTruncated: boolean }> {
  if (body === null || !/html/i.test(headers.get('content-type') ?? 'text/html')) {
    return { html: '', isTruncated: false };
  }
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let html = '';
  let byteCount = 0;
  while (byteCount <= MAX_PAGE_BYTE_COUNT) {
    const { done, value } = await reader.read();
    if (done) return { html, isTruncated: false };
    html += decoder.decode(value.subarray(0, MAX_PAGE_BYTE_COUNT - byteCount), { stream: true });
    byteCount += value.length;
  }
  return { html, isTruncated: true };
}

/** `timeoutMs` covers all redirects and the body. */
export function createPageClient(fetch: PageFetch, timeoutMs = PAGE_TIMEOUT_MS): PageClient {
  /** Follows redirects itself, so that each target is checked before it is requested. */
  async function followRedirects(
    firstUrl: URL,
    isSufficientUrl: UrlPredicate,
    signal: AbortSignal,
  ): Promise<PageResult> {
    let url = firstUrl;
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
      if (!isPublicHttpsUrl(url)) return { status: 'refused' };
      const headers = { Accept: 'text/html' };
      const response = await fetch(url.href, { signal, redirect: 'manual', credentials: 'omit', headers });
      if (response.ok) return { status: 'ok', url: url.href, ...(await readHtml(response)) };

      const location = response.status < 400 ? response.headers.get('location') : null;
      if (location === null)
        return { status: BLOCKING_STATUSES.includes(response.status) ? 'blocked' : 'error' };
      url = new URL(location, url);
      if (isSufficientUrl(url.href)) return { status: 'ok', url: url.href, html: '', isTruncated: false };
    }
    return { status: 'error' };
  }

  return {
    async fetchPage(url, isSufficientUrl) {
      const controller = new AbortController();
      const timeoutId = setTimeout(() => controller.abort(), timeoutMs);
      try {
        return await followRedirects(new URL(url), isSufficientUrl, controller.signal);
      } catch {
        return { status: controller.signal.aborted ? 'timeout' : 'error' };
      } finally {
        clearTimeout(timeoutId);
        // Stops the download of any body that was not read to its end.
        controller.abort();
      }
    },
  };
}
