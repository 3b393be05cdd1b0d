import { useEffect, useState } from 'react';

import { createWidgetLines } from '../../../src/adapters/widget/widget-lines';
import type { FollowedSource, SavedPlace } from '../../../src/domain/follow/saved-place';
import { APP_SCHEME } from '../../../src/domain/links';
import { getPlaceLabel } from '../../../src/domain/place';
import type { NotificationPermission } from '../../../src/services/follow-services';
import type { FakeSystemState } from '../../../test/fakes/fake-follow-device';
import type { PreviewControls } from '../preview-services';
import { FAKE_CITY_URL } from '../preview-settings';

const POLL_INTERVAL_MS = 300;

const PERMISSION_LABELS: [NotificationPermission, string][] = [
  ['granted', 'Granted'],
  ['denied', 'Denied'],
];
const RECORD_NAMES: [FollowedSource, string][] = [
  ['serviceRequests', 'service request'],
  ['violations', 'violation'],
];

interface PhoneState {
  controls: PreviewControls;
  system: FakeSystemState;
  savedPlaces: SavedPlace[];
}

/** Polls, because the app in the iframe starts after the frame and can reload. */
function usePhoneState(getControls: () => PreviewControls | undefined): PhoneState | null {
  const [state, setState] = useState<PhoneState | null>(null);
  useEffect(() => {
    const intervalId = setInterval(async () => {
      const controls = getControls();
      if (controls === undefined) return;
      const savedPlaces = await controls.listSavedPlaces();
      setState({ controls, savedPlaces, system: controls.device.system.getState() });
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [getControls]);
  return state;
}

function CheckControls({ controls, system, savedPlaces }: PhoneState) {
  const [selectedPlaceId, setSelectedPlaceId] = useState<string | null>(null);
  const [statusText, setStatusText] = useState('');
  const savedPlace = savedPlaces.find(({ placeId }) => placeId === selectedPlaceId) ?? savedPlaces[0];
  if (savedPlace === undefined) return <p>Star a place in the app, add a record, then run the check.</p>;

  function showResult(result: Promise<string>) {
    setStatusText('Working…');
    result.then(setStatusText, (error: unknown) => setStatusText(String(error)));
  }

  async function runCheck(): Promise<string> {
    const outcome = await controls.runBackgroundCheck();
    return system.permission === 'granted'
      ? `Check of the places with notifications on: ${outcome}.`
      : 'No place was checked: a background check needs the notification permission.';
  }

  return (
    <>
      <select
        aria-label="Starred place"
        value={savedPlace.placeId}
        onChange={(event) => setSelectedPlaceId(event.target.value)}
      >
        {savedPlaces.map(({ placeId, place }) => (
          <option key={placeId} value={placeId}>
            {getPlaceLabel(place)}
          </option>
        ))}
      </select>
      {FAKE_CITY_URL !== null &&
        RECORD_NAMES.map(([source, name]) => (
          <button
            key={source}
            onClick={() =>
              showResult(
                controls.addRecord(savedPlace.placeId, source).then(() => `The city published a ${name}.`),
              )
            }
          >
            Add a {name}
          </button>
        ))}
      <button onClick={() => showResult(runCheck())}>Run the background check</button>
      <p role="status">{statusText}</p>
    </>
  );
}

function Notifications({ controls, system }: PhoneState) {
  return (
    <section aria-label="Notifications">
      <h2>Notification permission</h2>
      {PERMISSION_LABELS.map(([permission, label]) => (
        <label key={permission} className="choice">
          <input
            type="radio"
            name="permission"
            checked={system.permission === permission}
            onChange={() => controls.setNotificationPermission(permission)}
          />{' '}
          {label}
        </label>
      ))}
      {system.systemSettingsOpenCount > 0 && <p>The app opened the system’s settings.</p>}
      {system.visibleNotifications.map((notification) => (
        <button key={notification.id} onClick={() => controls.device.system.tapNotification(notification)}>
          {notification.title}
          <small>{notification.body}</small>
        </button>
      ))}
    </section>
  );
}

function Widget({ controls, system }: PhoneState) {
  const lines = createWidgetLines(system.widgetRows);
  return (
    <section aria-label="Widget">
      <h2>Home screen widget</h2>
      <div className="widget">
        {lines.length === 0 && 'Star an address or ZIP to follow it.'}
        {lines.map(({ label, url, statusText, hasNewItems }) => (
          <button
            key={url}
            onClick={() => controls.device.system.openPath(url.replace(`${APP_SCHEME}:/`, ''))}
          >
            {label} <span className={hasNewItems ? 'count' : 'status'}>{statusText}</span>
          </button>
        ))}
      </div>
    </section>
  );
}

/** Stands in for the city's new records, the system's scheduler, its notification list and the widget. */
export function FollowPanel({ getControls }: { getControls: () => PreviewControls | undefined }) {
  const state = usePhoneState(getControls);
  if (state === null) return null;
  return (
    <>
      <h2>Follow a place</h2>
      <CheckControls {...state} />
      <Notifications {...state} />
      <Widget {...state} />
    </>
  );
}
