import { createFakeRainfallFlood } from './fake-rainfall-flood';

const SQUARE = {
  type: 'Polygon',
  coordinates: [
    [
      [-74, 40.7],
      [-73.99, 40.7],
      [-73.99, 40.71],
      [-74, 40.71],
      [-74, 40.7],
    ],
  ],
};

function queryModerateLayer(overrides) {
  const rainfallFlood = createFakeRainfallFlood();
  rainfallFlood.addFlood('moderate', 2, SQUARE);
  rainfallFlood.addFlood('extreme', 1, SQUARE);
  const parameters = new URLSearchParams({
    f: 'json',
    geometry: '-73.995,40.705',
    geometryType: 'esriGeometryPoint',
    inSR: '4326',
    distance: '30',
    units: 'esriSRUnit_Meter',
    outFields: 'Flooding_C',
    returnGeometry: 'false',
    ...overrides,
  });
  const { status, bodyText } = rainfallFlood.handleQuery('Moderate_Flood_Map_Current_Sea_Levels', parameters);
  return { status, ...JSON.parse(bodyText) };
}

test.each([
  ['inside', 40.705, [2]],
  ['22 m from', 40.6998, [2]],
  ['44 m from', 40.6996, []],
])('a point %s the flood, at latitude %p, has the categories %j', (_, lat, expectedCategories) => {
  const { features } = queryModerateLayer({ geometry: `-73.995,${lat}` });

  expect(features.map((feature) => feature.attributes.Flooding_C)).toEqual(expectedCategories);
});

test('an invalid parameter is an error body with status 200', () => {
  expect(queryModerateLayer({ outFields: 'Depth' })).toMatchObject({ status: 200, error: { code: 400 } });
});
