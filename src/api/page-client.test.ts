import { createFakeWeb } from '../../test/fakes/fake-web';
import { createPageClient } from './page-client';

const PAGE_URL = 'https://listings.example.com/1';

async function fetchPage(pages, { url = PAGE_URL, timeoutMs = 5_000 } = {}) {
  const web = createFakeWeb();
  Object.entries(pages).forEach(([pageUrl, page]) => web.pagesByUrl.set(pageUrl, page));
  const result = await createPageClient(web.fetch, timeoutMs).fetchPage(url, () => false);
  return { result, requestedUrls: web.requests.map((request) => request.url) };
}

const REFUSED_URLS = [
  'http://listings.example.com/',
  'https://192.0.2.1/',
  'https://3221225985/',
  'https://[2001:db8::1]/',
  'https://localhost/',
  'https://localhost./',
  'https://app.localhost/',
  'https://printer.local/',
  'https://router/',
  'https://listings.example.com:8443/',
  'https://user:secret@listings.example.com/',
  'file:///listing.html',
];

test('a relative redirect is followed to its page', async () => {
  const { result } = await fetchPage({
    [PAGE_URL]: { redirectUrl: '/2' },
    'https://listings.example.com/2': { html: '<title>Café</title>' },
  });

  expect(result).toEqual({
    status: 'ok',
    url: 'https://listings.example.com/2',
    html: '<title>Café</title>',
    isTruncated: false,
  });
});

test.each(REFUSED_URLS)('%s is never requested', async (url) => {
  expect(await fetchPage({}, { url })).toEqual({ result: { status: 'refused' }, requestedUrls: [] });
});

test.each(REFUSED_URLS)('a redirect to %s is not followed', async (redirectUrl) => {
  expect(await fetchPage({ [PAGE_URL]: { redirectUrl } })).toEqual({
    result: { status: 'refused' },
    requestedUrls: [PAGE_URL],
  });
});

test('a redirect loop ends', async () => {
  const { result, requestedUrls } = await fetchPage({ [PAGE_URL]: { redirectUrl: PAGE_URL } });

  expect([result.status, requestedUrls.length]).toEqual(['error', 6]);
});

test('only the first megabyte is read', async () => {
  const { result } = await fetchPage({ [PAGE_URL]: { html: 'a'.repeat(1_000_001) } });

  expect([result.html.length, result.isTruncated]).toEqual([1_000_000, true]);
});

test('a body that is not HTML is not read', async () => {
  const { result } = await fetchPage({ [PAGE_URL]: { html: '%PDF', contentType: 'application/pdf' } });

  expect(result.html).toBe('');
});

test.each([
  [{ html: '', status: 403 }, 'blocked'],
  [{ html: '', status: 404 }, 'error'],
  [{ fault: 'network' }, 'error'],
])('%j has status %s', async (page, status) => {
  expect((await fetchPage({ [PAGE_URL]: page })).result).toEqual({ status });
});

test('a site that never responds times out', async () => {
  const { result } = await fetchPage({ [PAGE_URL]: { fault: 'noResponse' } }, { timeoutMs: 1 });

  expect(result).toEqual({ status: 'timeout' });
});
