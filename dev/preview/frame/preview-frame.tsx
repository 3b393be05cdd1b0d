import { useRef } from 'react';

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

  return (
    <div className="frame">
      <style>{FRAME_STYLES}</style>
      <iframe ref={phoneRef} className="phone" title="App" src={window.location.href} />
      <aside className="panel">
        {FAKE_CITY_URL === null && <h1>Live city data</h1>}
        {status && <SampleDataNotice status={status} />}
        <h2>Network</h2>
        <label>
          <input type="checkbox" onChange={(event) => getControls()?.setOffline(event.target.checked)} />{' '}
          Offline
        </label>
        <FollowPanel getControls={getControls} />
        <SharePanel address={status?.featuredAddresses[0]?.address} getControls={getControls} />
        {status && <FeaturedAddresses status={status} onOpen={(path) => getControls()?.openPath(path)} />}
      </aside>
    </div>
  );
}
