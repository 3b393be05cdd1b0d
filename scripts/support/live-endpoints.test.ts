import { readAppToken, readLiveEndpoints } from './live-endpoints';

test('each variable sets its own base URL', () => {
  const env = { CITY_PORTAL_URL: 'a', STATE_PORTAL_URL: 'b', GEOSEARCH_URL: 'c', RAINFALL_FLOOD_URL: 'd' };

  expect(readLiveEndpoints(env)).toEqual({
    cityPortal: 'a',
    statePortal: 'b',
    geoSearch: 'c',
    rainfallFlood: 'd',
  });
});

test('an unset variable defaults to the real service', () => {
  expect(readLiveEndpoints({}).cityPortal).toBe('https://data.cityofnewyork.us');
});

test('an empty app token is no token', () => {
  expect(readAppToken({ EXPO_PUBLIC_SOCRATA_APP_TOKEN: '' })).toBeUndefined();
});
