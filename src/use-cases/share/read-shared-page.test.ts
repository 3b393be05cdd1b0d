import { createFakeWeb } from '../../../test/fakes/fake-web';
import { createPageClient } from '../../api/page-client';
import { readSharedPage } from './read-shared-page';

const SHORT_URL = 'https://maps.app.goo.gl/a1';

async function readPage(page, url = SHORT_URL) {
  const web = createFakeWeb();
  web.pagesByUrl.set(SHORT_URL, page);
  const result = await readSharedPage(createPageClient(web.fetch), url);
  return { result, requestedUrls: web.requests.map((request) => request.url) };
}

test('the target of a short link is not requested when its URL holds the address', async () => {
  const redirectUrl = 'https://www.google.com/maps/place/120+Alder+St,+Brooklyn,+NY+11226';

  expect(await readPage({ redirectUrl })).toMatchObject({
    result: { status: 'found', location: { houseNumber: '120', street: 'ALDER STREET' } },
    requestedUrls: [SHORT_URL],
  });
});

test('an http link is requested over https', async () => {
  const { requestedUrls } = await readPage({ html: '' }, 'http://maps.app.goo.gl/a1');

  expect(requestedUrls).toEqual([SHORT_URL]);
});

test.each([
  ['blocked', '<title>Just a moment...</title>'],
  ['noAddress', '<title>Apartments for rent</title>'],
  ['tooLarge', `${' '.repeat(1_000_000)}<title>120 Alder St, Brooklyn</title>`],
  ['found', `<title>120 Alder St, Brooklyn</title>${' '.repeat(1_000_000)}`],
])('a page can have status %s', async (status, html) => {
  expect((await readPage({ html })).result.status).toBe(status);
});
