import { useState, type FormEvent } from 'react';

import { createPath } from '../../../src/domain/links';
import type { PreviewControls } from '../preview-services';

const LISTING_URL = 'https://listings.example.com/rental/4821907';
const BLOCKED_URL = 'https://listings.example.com/rental/1000403';

interface SharePanelProps {
  /** An address of the sample city for the examples. */
  address: string | undefined;
  getControls(): PreviewControls | undefined;
}

/** Stands in for another app's share sheet. The preview never requests a shared link: see `createFakeWeb`. */
export function SharePanel({ address, getControls }: SharePanelProps) {
  const [text, setText] = useState('');
  const shareText = (sharedText: string) =>
    getControls()?.openPath(createPath('/share', { text: sharedText }));

  function handleSubmit(event: FormEvent) {
    event.preventDefault();
    shareText(text);
  }

  function shareListing() {
    getControls()?.device.web.pagesByUrl.set(LISTING_URL, {
      html: `<title>${address} | Sample Listings</title>`,
    });
    shareText(LISTING_URL);
  }

  return (
    <>
      <h2>Share to the app</h2>
      <form onSubmit={handleSubmit}>
        <input
          type="text"
          aria-label="Link or text to share"
          placeholder="A link or an address"
          value={text}
          onChange={(event) => setText(event.target.value)}
        />
        <button>Share</button>
      </form>
      {address && (
        <>
          <button onClick={() => shareText(`What about this one? ${address} ${LISTING_URL}`)}>
            A message with an address
          </button>
          <button onClick={shareListing}>A listing link with no address</button>
        </>
      )}
      <button onClick={() => shareText(BLOCKED_URL)}>
        A listing that blocks apps
        <small>The preview reads no real page. Any other link acts like this one.</small>
      </button>
    </>
  );
}
