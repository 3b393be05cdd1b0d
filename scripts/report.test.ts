import { FEATURED_LOTS } from '../test/fakes/sample-city/featured-lots';
import { runScript } from '../test/support/run-script';
import { EXPECTED_SECTION_TITLES } from '../test/support/section-titles';
import { serveSampleCity } from '../test/support/serve-sample-city';
import { TEST_TIME } from '../test/support/test-environment';

const { troubled } = FEATURED_LOTS;

const { getCity, getServerUrl } = serveSampleCity();

function runReport(...args) {
  return runScript('report', ['--now', new Date(TEST_TIME).toISOString(), ...args], getServerUrl());
}

test('without --live, the text is labeled as sample data and no request is sent', async () => {
  const { exitCode, stdout } = await runReport(troubled.address);

  expect(stdout).toMatch(/^Sample data\./);
  expect(stdout).toContain('120 Alder Street\nFlatbush, Brooklyn 11226');
  expect(stdout).toContain('  Open violations: 38\n');
  expect(getCity().requests).toEqual([]);
  expect(exitCode).toBe(0);
});

describe('--live', () => {
  test('--json prints the documented shape', async () => {
    const report = JSON.parse((await runReport(troubled.bbl, '--live', '--json')).stdout);

    expect(Object.keys(report.sections)).toEqual(Object.keys(EXPECTED_SECTION_TITLES));
    expect(report).toMatchObject({
      place: { kind: 'building', bbl: troubled.bbl },
      standouts: expect.arrayContaining([
        { metricKey: 'openClassCViolations', text: expect.any(String), polarity: 'bad' },
      ]),
      sampleDatasets: [],
    });
    expect(report.sections.housing).toMatchObject({
      status: 'ok',
      asOf: '2027-01-11',
      metrics: expect.arrayContaining([
        expect.objectContaining({ key: 'openViolations', value: 38, percentile: expect.any(Number) }),
      ]),
    });
  });

  test('a ZIP code prints the report of its area', async () => {
    expect((await runReport('11226', '--live')).stdout).toMatch(/^11226\nFlatbush/);
  });

  test.each([
    ['a renamed column', 'missingColumn'],
    ['status 500', { status: 500 }],
  ])('%s leaves its section without figures', async (_, fault) => {
    getCity().injectFault({
      target: (url) => url.includes('wvxf-dwi5') && url.includes('trend_year'),
      fault,
    });

    const { sections, standoutMessage } = JSON.parse(
      (await runReport(troubled.bbl, '--live', '--json')).stdout,
    );

    expect(sections.housing).toMatchObject({ status: 'error', metrics: [] });
    expect(standoutMessage).toContain('The Housing section couldn’t load.');
  });

  test('slow responses give a complete report', async () => {
    getCity().setLatencyMs(300);

    const { stdout } = await runReport(troubled.address, '--live').finally(() => getCity().setLatencyMs(0));

    expect(stdout).toContain('  Open violations: 38\n');
    expect(stdout).not.toMatch(/couldn’t|loading/i);
  });

  test('a near miss lists the closest addresses and prints no report', async () => {
    const { exitCode, stdout, stderr } = await runReport('121 Alder Street, Brooklyn', '--live');

    expect(stderr).toMatch(/^No exact match\. Closest:\n[^]*120 Alder Street, Brooklyn \(BBL 3200010001\)/);
    expect({ exitCode, stdout }).toEqual({ exitCode: 1, stdout: '' });
  });

  test('an address in two boroughs asks for the borough', async () => {
    expect((await runReport('120 Alder Street', '--live')).stderr).toMatch(/^Several buildings match/);
  });

  test('an address outside the city is refused before any request', async () => {
    const result = await runReport('120 Alder Street, Hoboken, NJ', '--live');

    expect(result).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: 'Only New York City addresses are supported.\n',
    });
    expect(getCity().requests).toEqual([]);
  });
});

test.each([
  [[], /^Usage: npm run report/],
  [['11226', '--pdf'], /Unknown option '--pdf'/],
  [['11226', '--now', 'soon'], /^--now must be an ISO time, received "soon"/],
  [['11226', '--data', 'missing-directory'], /^--data directory "missing-directory" does not exist/],
  [['11226', '--live', '--data', '.'], /^--live and --data exclude each other/],
])('the arguments %j are refused', async (args, messagePattern) => {
  expect(await runReport(...args)).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringMatching(messagePattern),
  });
});
