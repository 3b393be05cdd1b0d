import { createComplaintRows, createGeometry, createSquareRing } from '../../../test/support/area-rows';
import { createTestEnvironment } from '../../../test/support/test-environment';
import { fetchBoundaries } from './boundaries';
import { fetchMajorFelonyCells } from './complaints';

test('a part with an impossible position is dropped, and the area keeps its other parts', async () => {
  const { city, services } = await createTestEnvironment();
  const the_geom = createGeometry(createSquareRing(40.5, -74), createSquareRing(0, 0));
  await city.insertRows('precinctBoundaries', [{ precinct: 70, the_geom }]);

  expect(await fetchBoundaries(services.portal, 'precinct')).toEqual([
    {
      id: '70',
      geometry: createGeometry([
        [-74, 40.5],
        [-73.98, 40.5],
        [-73.98, 40.52],
        [-74, 40.52],
        [-74, 40.5],
      ]),
    },
  ]);
});

test('an empty boundary table is a failure', async () => {
  const { services } = await createTestEnvironment();

  await expect(fetchBoundaries(services.portal, 'zip')).rejects.toThrow('has no boundary');
});

test('a complaint counts at the center of the grid cell that holds it', async () => {
  const { city, services } = await createTestEnvironment();
  await city.insertRows(
    'currentComplaints',
    createComplaintRows(2, { latitude: 40.6501, longitude: -73.9519 }),
  );

  const cells = await fetchMajorFelonyCells(services.portal, 'current', {
    startDate: '2026-01-01',
    endDate: '2026-12-31',
  });

  expect(cells).toEqual([
    { center: { lat: expect.closeTo(40.651, 6), lon: expect.closeTo(-73.951, 6) }, complaintCount: 2 },
  ]);
});
