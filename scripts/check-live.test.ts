import { FEATURED_LOTS } from '../test/fakes/sample-city/featured-lots';
import { runScript } from '../test/support/run-script';
import { serveSampleCity } from '../test/support/serve-sample-city';
import { TEST_TIME } from '../test/support/test-environment';

const { getCity, getServerUrl } = serveSampleCity();

afterEach(() => getCity().setLatencyMs(0));

function runCheckLive(...args) {
  return runScript('check-live', ['--now', new Date(TEST_TIME).toISOString(), ...args], getServerUrl());
}

test('healthy services pass every query', async () => {
  const { exitCode, stdout } = await runCheckLive('--address', FEATURED_LOTS.troubled.address);

  expect(stdout).toContain(`Checking BBL ${FEATURED_LOTS.troubled.bbl} on http://127.0.0.1:`);
  expect(stdout).toMatch(/\n0 of \d\d queries failed\.\n$/);
  expect(exitCode).toBe(0);
});

test('a renamed column is named, and fails the command', async () => {
  getCity().injectFault({ target: 'vacateOrders', fault: 'missingColumn' });

  const { exitCode, stdout } = await runCheckLive();

  expect(stdout).toContain(
    'Renamed or removed columns\n  fetchActiveVacateOrders (tb8q-a3ar): Dataset tb8q-a3ar has no column renamed_column',
  );
  expect(exitCode).toBe(1);
});

test('status 500 is listed with the portal’s message, and fails the command', async () => {
  getCity().injectFault({ target: 'subwayStations', fault: { status: 500 } });

  const { exitCode, stdout } = await runCheckLive('--bbl', FEATURED_LOTS.clean.bbl);

  expect(stdout).toMatch(
    /Errors\n {2}fetchStations \(39hk-dx4f\): GET .* returned status 500: Injected status 500/,
  );
  expect(stdout).toMatch(/\n1 of \d\d queries failed/);
  expect(exitCode).toBe(1);
});

test('a slow response is listed, and does not fail the command', async () => {
  getCity().setLatencyMs(20);

  const { exitCode, stdout } = await runCheckLive('--slow-ms', '5');

  expect(stdout).toMatch(/Slow responses\n {2}fetchLot \(64uk-42ks\): \d+ ms/);
  expect(exitCode).toBe(0);
});

test.each([
  [['--bbl', '12'], '--bbl must be a 10-digit BBL, received "12"'],
  [['--slow-ms', 'soon'], '--slow-ms must be a whole number, received "soon"'],
  [['--bbl', '3200010001', '--address', '1 Main Street'], '--bbl and --address exclude each other'],
])('the options %j are refused before any request', async (args, message) => {
  expect(await runCheckLive(...args)).toEqual({ exitCode: 1, stdout: '', stderr: `${message}\n` });
  expect(getCity().requests).toEqual([]);
});
