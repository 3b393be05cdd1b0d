import { isInsideCity } from './city-limits';

test.each([
  ['Times Square', 40.758, -73.9855],
  ['Tottenville', 40.505, -74.245],
  ['City Island', 40.847, -73.786],
  ['Far Rockaway', 40.603, -73.752],
  ['Liberty Island', 40.6892, -74.0445],
])('%s is inside the city', (_, lat, lon) => {
  expect(isInsideCity({ lat, lon })).toBe(true);
});

test.each([
  ['Hoboken', 40.737, -74.028],
  ['Jersey City', 40.716, -74.033],
  ['Bayonne', 40.648, -74.135],
  ['Weehawken', 40.776, -74.012],
  ['Fort Lee', 40.851, -73.97],
  ['Perth Amboy', 40.507, -74.265],
  ['Yonkers', 40.918, -73.89],
  ['Mount Vernon', 40.908, -73.833],
  ['Great Neck', 40.787, -73.727],
  ['Elmont', 40.701, -73.713],
  ['Valley Stream', 40.664, -73.708],
  ['Inwood, Nassau County', 40.622, -73.747],
])('%s is outside the city', (_, lat, lon) => {
  expect(isInsideCity({ lat, lon })).toBe(false);
});
