import type { PageClient, PageFailure } from '../../api/page-client';
import { parsePage } from '../../domain/share/parse-page';
import { parseSharedContent } from '../../domain/share/parse-shared-content';
import { isResolvedLocation, type ResolvedLocation } from '../../domain/share/shared-location';

export type PageReadFailure = PageFailure | 'tooLarge' | 'noAddress';

export type PageReadResult = { status: 'found'; location: ResolvedLocation } | { status: PageReadFailure };

/** Finds the location behind a shared link. It contacts a third party, so call it only after the user's tap. */
export async function readSharedPage(pageClient: PageClient, url: string): Promise<PageReadResult> {
  const page = await pageClient.fetchPage(url.replace(/^http:/, 'https:'), (redirectUrl) =>
    isResolvedLocation(parseSharedContent({ url: redirectUrl })),
  );
  if (page.status !== 'ok') return page;

  const location = parsePage(page.html, page.url);
  if (location.kind === 'blocked') return { status: 'blocked' };
  if (isResolvedLocation(location)) return { status: 'found', location };
  return { status: page.isTruncated ? 'tooLarge' : 'noAddress' };
}
