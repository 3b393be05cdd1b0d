import { useMemo } from 'react';

import { LookupFrame } from '../../components/lookup/lookup-frame';
import { LookupLoading, RepeatedParameterResult, TooLongResult } from '../../components/lookup/lookup-result';
import {
  exceedsSharedTextLimit,
  extractUrl,
  MAX_SHARED_TEXT_LENGTH,
  parseSharedContent,
  type SharedContent,
} from '../../domain/share/parse-shared-content';
import { isResolvedLocation } from '../../domain/share/shared-location';
import { createSearchText, joinSharedText } from '../../domain/share/shared-text';
import { useHasTimedOut } from '../../hooks/use-has-timed-out';
import { useTextParameters } from '../../hooks/use-text-parameters';
import { LocationResult } from './location-result';
import { PageOffer } from './page-offer';

const CONTENT_TIMEOUT_MS = 3_000;

export function ShareScreen() {
  const content = useTextParameters('text', 'url', 'title');
  if (content === null) return <RepeatedParameterResult />;
  const sharedText = joinSharedText(content);
  // The key discards the page that was read for an earlier share.
  return sharedText === '' ? <PendingShare /> : <SharedContentResult key={sharedText} {...content} />;
}

/** iOS opens this route first and delivers the content afterwards. */
function PendingShare() {
  const hasTimedOut = useHasTimedOut(CONTENT_TIMEOUT_MS);

  if (!hasTimedOut) return <LookupLoading source={null} />;
  return (
    <LookupFrame
      title="Nothing came through"
      subtitle="Share a link or an address, or type it in."
      source={null}
    />
  );
}

function SharedContentResult({ text, url, title }: SharedContent) {
  const content = useMemo(() => ({ text, url, title }), [text, url, title]);
  const location = useMemo(() => parseSharedContent(content), [content]);
  const source = {
    label: 'You shared',
    text: joinSharedText(content),
    searchText: createSearchText(content, location),
  };

  if (exceedsSharedTextLimit(content))
    return <TooLongResult source={source} maxLength={MAX_SHARED_TEXT_LENGTH} />;
  if (isResolvedLocation(location)) return <LocationResult location={location} source={source} />;
  const pageUrl = extractUrl(content);
  if (pageUrl !== null) return <PageOffer url={pageUrl} source={source} />;
  return (
    <LookupFrame
      title="No address found"
      subtitle="A report needs a house number and a street, a map pin or a listing’s link."
      source={source}
    />
  );
}
