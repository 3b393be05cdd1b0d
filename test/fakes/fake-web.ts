import type { PageFetch } from '../../src/api/page-client';

export type FakePage =
  | { html: string; status?: number; contentType?: string }
  | { redirectUrl: string }
  | { fault: 'network' | 'noResponse' };

/** Listing sites commonly respond to an app with a challenge page. */
const BLOCKED_PAGE = { html: '<title>Error 403: Access Denied</title>', status: 403 };

/** Stands in for listing sites and link shorteners. A URL that is not in `pagesByUrl` is blocked. */
export function createFakeWeb() {
  const pagesByUrl = new Map<string, FakePage>();
  const requests: { url: string; credentials: string }[] = [];

  const fetch: PageFetch = async (url, { signal, credentials }) => {
    requests.push({ url, credentials });
    const page: FakePage = pagesByUrl.get(url) ?? BLOCKED_PAGE;
    if ('redirectUrl' in page)
      return new Response(null, { status: 302, headers: { location: page.redirectUrl } });
    if ('html' in page) {
      const { html, status = 200, contentType = 'text/html; charset=utf-8' } = page;
      return new Response(html, { status, headers: { 'content-type': contentType } });
    }
    if (page.fault === 'noResponse')
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
    throw new TypeError(`GET ${url} failed with fault ${page.fault}`);
  };

  return { fetch, pagesByUrl, requests };
}
