import { findRow, getMetric, getSection } from '../../../../test/support/load-report';
import { createLotRow } from '../../../../test/support/lot-rows';
import { loadSections, offsetPosition } from '../../../../test/support/surroundings';
import { createTestEnvironment } from '../../../../test/support/test-environment';
import { CRIME_SECTION } from './crime-section';

function createComplaints(count, date, overrides = {}) {
  const row = {
    rpt_dt: `${date}T00:00:00.000`,
    addr_pct_cd: 70,
    law_cat_cd: 'FELONY',
    ky_cd: 105,
    ...overrides,
  };
  return Array.from({ length: count }, () => row);
}

function createCrash(date, overrides = {}) {
  const casualties = { number_of_persons_injured: 0, number_of_persons_killed: 0 };
  return { crash_date: `${date}T00:00:00.000`, ...offsetPosition(100), ...casualties, ...overrides };
}

async function loadCrime({
  lot = {},
  current = createComplaints(1, '2026-09-30'),
  historic = createComplaints(1, '2025-12-31'),
  crashes = [createCrash('2027-01-08')],
  failingTables = [],
} = {}) {
  const { city, store } = await createTestEnvironment();
  await city.insertRows('pluto', [createLotRow(lot)]);
  await city.insertRows('currentComplaints', current);
  await city.insertRows('historicComplaints', historic);
  await city.insertRows('crashes', crashes);
  for (const target of failingTables) city.injectFault({ target, fault: { status: 500 } });
  return loadSections(store, [CRIME_SECTION]);
}

describe('crime', () => {
  test('sums both tables over the 12 months that end at the newest record', async () => {
    const report = await loadCrime({
      current: [...createComplaints(1, '2026-01-01'), ...createComplaints(2, '2026-09-30')],
      historic: [
        ...createComplaints(16, '2025-09-30'),
        ...createComplaints(4, '2025-10-01'),
        ...createComplaints(8, '2025-12-31'),
      ],
    });

    expect(getMetric(report, 'majorFelonies')).toMatchObject({
      value: 15,
      detail: expect.stringContaining('12 months to Sep 30, 2026'),
    });
  });

  test('ignores a complaint dated in the future', async () => {
    const current = [...createComplaints(1, '2026-09-30'), ...createComplaints(5, '9181-02-01')];

    expect(getMetric(await loadCrime({ current }), 'majorFelonies').value).toBe(2);
  });

  test('reads only the current table when it holds a whole year', async () => {
    const current = createComplaints(3, '2026-12-31');
    const report = await loadCrime({ current, failingTables: ['historicComplaints'] });

    expect(getMetric(report, 'majorFelonies').value).toBe(3);
  });

  test('names the shorter period when the historic table lacks last year', async () => {
    const report = await loadCrime({ historic: createComplaints(1, '2024-12-31') });

    expect(getMetric(report, 'majorFelonies').detail).toContain('Jan 1, 2026 to Sep 30, 2026');
  });

  test('names the missing days when the historic table ends early', async () => {
    const report = await loadCrime({ historic: createComplaints(1, '2025-11-15') });

    expect(findRow(report, 'crimeNote').text).toContain('haven’t published Nov 16, 2025 to Dec 31, 2025');
  });

  test('counts every complaint by level, and only the seven major felonies as major', async () => {
    const report = await loadCrime({
      current: [
        ...createComplaints(2, '2026-09-30', { ky_cd: 121 }),
        ...createComplaints(4, '2026-09-30', { ky_cd: 341, law_cat_cd: 'MISDEMEANOR' }),
        ...createComplaints(1, '2026-09-30', { ky_cd: 578, law_cat_cd: 'VIOLATION' }),
      ],
    });

    expect(getMetric(report, 'majorFelonies').value).toBe(1);
    expect(findRow(report, 'allComplaints')).toMatchObject({
      valueText: '8',
      detail: expect.stringContaining('3 felonies · 4 misdemeanors · 1 lesser offense'),
    });
  });

  test('ranks the rate per resident, not the count', async () => {
    // Precinct 14 has 24,070 residents and precinct 105 has 124,423.
    const current = [
      ...createComplaints(10, '2026-09-30', { addr_pct_cd: 14 }),
      ...createComplaints(20, '2026-09-30', { addr_pct_cd: 105 }),
      ...createComplaints(30, '2026-09-30', { addr_pct_cd: 22 }),
    ];
    const report = await loadCrime({ lot: { policeprct: 14 }, current, historic: [] });

    expect(getMetric(report, 'majorFelonies')).toMatchObject({
      detail: expect.stringContaining('0.42 per 1,000 residents'),
      rank: { sentence: 'Higher than 50% of NYC precincts' },
    });
  });

  test('ranks all complaints by their own rate per resident', async () => {
    // Precinct 14 has the higher rate of major felonies, and precinct 105 the higher rate of complaints.
    const current = [
      ...createComplaints(1, '2026-09-30', { addr_pct_cd: 14 }),
      ...createComplaints(9, '2026-09-30', { addr_pct_cd: 105, ky_cd: 341, law_cat_cd: 'MISDEMEANOR' }),
    ];
    const report = await loadCrime({ lot: { policeprct: 105 }, current, historic: [] });

    expect(findRow(report, 'allComplaints').detail).toContain('Higher than 50% of NYC precincts');
  });

  test('gives Central Park a count and no rate', async () => {
    const current = createComplaints(3, '2026-09-30', { addr_pct_cd: 22 });
    const report = await loadCrime({ lot: { policeprct: 22 }, current });

    expect(getMetric(report, 'majorFelonies')).toMatchObject({
      value: 3,
      detail: 'Central Park Precinct · 12 months to Sep 30, 2026',
      rank: { status: 'withheld' },
    });
  });

  test.each([14, 18, 113])('says that visitors raise the rate of precinct %d', async (precinct) => {
    const current = createComplaints(1, '2026-09-30', { addr_pct_cd: precinct });

    expect(findRow(await loadCrime({ lot: { policeprct: precinct }, current }), 'crimeNote').text).toContain(
      'visitors',
    );
  });

  test('says so when the lot has no precinct', async () => {
    const report = await loadCrime({ lot: { policeprct: null } });

    expect(findRow(report, 'majorFelonies').text).toContain('no police precinct');
  });

  test('shows no partial count when one table fails', async () => {
    const report = await loadCrime({ failingTables: ['historicComplaints'] });

    expect(findRow(report, 'majorFelonies')).toMatchObject({ kind: 'unavailable', status: 'error' });
  });
});

describe('crashes', () => {
  test('counts crashes and casualties within 250 m', async () => {
    const crashes = [
      createCrash('2026-06-14', { ...offsetPosition(245), number_of_persons_injured: 2 }),
      createCrash('2026-06-14', { number_of_persons_injured: 1, number_of_persons_killed: 1 }),
      createCrash('2026-06-14', { ...offsetPosition(200, 200), number_of_persons_injured: 9 }),
    ];

    expect(getMetric(await loadCrime({ crashes }), 'crashes')).toMatchObject({
      value: 2,
      detail: '3 injured, 1 killed · Within about 3 blocks (820 ft) · 12 months to Jun 14, 2026',
    });
  });

  test('ends the period at the newest crash that is not in the future', async () => {
    const crashes = ['2025-06-14', '2025-06-15', '2026-06-14', '2072-01-01'].map((date) => createCrash(date));

    expect(getMetric(await loadCrime({ crashes }), 'crashes').value).toBe(2);
  });

  test('reads "None recorded" without a crash nearby', async () => {
    const crashes = [createCrash('2027-01-08', offsetPosition(900))];

    expect(getMetric(await loadCrime({ crashes }), 'crashes').valueText).toBe('None recorded');
  });

  test('a failure leaves the crime figures in place', async () => {
    const report = await loadCrime({ failingTables: ['crashes'] });

    expect(findRow(report, 'crashes').kind).toBe('unavailable');
    expect(getMetric(report, 'majorFelonies').value).toBe(2);
  });
});

test('the section fails when both of its parts do', async () => {
  const report = await loadCrime({ failingTables: ['crashes', 'currentComplaints'] });

  expect(getSection(report, 'crime').status).toBe('error');
});
