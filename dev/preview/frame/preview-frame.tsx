import { useEffect, useRef } from 'react';

import { loadFonts } from '../../../src/ui/load-fonts';
import { FAKE_CITY_URL } from '../preview-settings';
import { FollowPanel } from './follow-panel';
import { FRAME_STYLES } from './frame-styles';
import { FeaturedAddresses, SampleDataNotice, useSampleCityStatus } from './sample-city-panel';
import { SharePanel } from './share-panel';

/** The page around the app: a phone-sized iframe, and controls for what only a phone or the city can do. */
export function PreviewFrame() {
  const phoneRef = useRef<HTMLIFrameElement>(null);
  const status = useSampleCityStatus(FAKE_CITY_URL);
  const getControls = () => phoneRef.current?.contentWindow?.previewControls;
  useEffect(() => void loadFonts(), []);

  return (
    <div className="frame">
      <style>{FRAME_STYLES}</style>
      <aside className="panel places" aria-label="Data">
        <h1>City Address Report</h1>
        {FAKE_CITY_URL === null && <h2>Live city data</h2>}
        {status && <SampleDataNotice status={status} />}
        {status && <FeaturedAddresses status={status} onOpen={(path) => getControls()?.openPath(path)} />}
      </aside>
      <main className="phone">
        <iframe ref={phoneRef} title="App" src={window.location.href} />
      </main>
      <aside className="panel controls" aria-label="Phone controls">
        <h2>Network</h2>
        <label>
          <input type="checkbox" onChange={(event) => getControls()?.setOffline(event.target.checked)} />{' '}
          Offline
        </label>
        <SharePanel address={status?.featuredAddresses[0]?.address} getControls={getControls} />
        <FollowPanel getControls={getControls} />
      </aside>
    </div>
  );
}
