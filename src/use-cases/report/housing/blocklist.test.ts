import fc from 'fast-check';

import { buildHousingReport } from '../../../../test/support/housing-rows';
import { TEST_BBL } from '../../../../test/support/lot-rows';
import { TEST_TIME } from '../../../../test/support/test-environment';
import { countRequestsByLabel } from '../../../domain/housing/service-requests';
import { countDaysByWinter } from '../../../domain/housing/winters';

const count = fc.oneof(fc.nat(2), fc.nat(5_000));
const date = fc.constantFrom(
  '2022-12-01',
  '2025-01-05',
  '2026-01-05',
  '2026-01-06',
  '2026-02-07',
  '2026-12-24',
);
const cityText = fc
  .array(fc.oneof(fc.string(), fc.constantFrom('SAFETY', 'Unsafe', 'safe', 'DANGEROUS', 'Scaffold Safety')), {
    minLength: 1,
  })
  .chain((words) => fc.constantFrom(words.join(' '), words.join('/')));

/** The data of each resource, by the first part of its key. */
const resourceData = fc.record({
  lot: fc.record({
    unitCount: fc.option(fc.integer({ min: 1, max: 900 })),
    yearBuilt: fc.constantFrom(null, 1920, 2026),
    isPublicHousing: fc.boolean(),
    hasResidentialUse: fc.boolean(),
    buildingClass: fc.constant('C1'),
    zip: fc.constant('11226'),
  }),
  'violation-summary': fc.tuple(count, count, count, count, count).map(([A, B, C, I, other]) => ({
    recordCount: A + B + C + I + other,
    openCount: A + B + C,
    openByClass: { A, B, C, I },
    openByTopic: { lead: C, mold: B, pests: A },
    recentOpenCount: C,
    recentOpenClassCCount: C,
    bedbugFindingCount: other,
    yearlyCounts: [{ year: 2027, count: other }],
    otherBbls: other === 1 ? ['3050019001'] : [],
  })),
  'vacate-orders': fc.array(
    fc.record({
      bin: fc.constant(null),
      extent: fc.constantFrom('entire', 'partial', null),
      effectiveOn: fc.option(date),
      reason: fc.option(cityText),
    }),
  ),
  'enforcement-enrollments': fc.array(fc.record({ bin: fc.constant(null), startedOn: fc.option(date) })),
  'heat-winters': fc.array(date).map((dates) => countDaysByWinter(dates, '2027-01-11')),
  'bedbug-filing': fc.option(fc.record({ periodEndDate: date, infestedUnitCount: fc.option(count) })),
  'rat-inspections': fc.record({
    inspectionCount: count,
    failedCount: count,
    lastInspectedOn: fc.option(date),
  }),
  'court-summary': fc.record({
    recordCount: count,
    caseCount: count,
    harassmentFindingCount: count,
    harassmentAllegationCount: count,
  }),
  evictions: fc.record({ recentDates: fc.array(date), olderDates: fc.array(date) }),
  'request-summary': fc.record({
    requestCount: count,
    typeCounts: fc.array(fc.record({ type: fc.option(cityText), count })).map(countRequestsByLabel),
  }),
  distribution: fc
    .nat(100)
    .map((zeroCount) => Array.from({ length: 100 }, (_, index) => (index < zeroCount ? 0 : index / 10))),
  'zip-totals': count.map((total) => ({ 11226: total })),
});

function listTexts(value) {
  if (typeof value === 'string') return [value];
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(listTexts) : [];
}

function buildTexts(data) {
  const store = { services: { clock: { getTime: () => TEST_TIME } } };
  const read = ({ key }) => ({
    status: 'ready',
    data: data[key.split(':')[0]],
    fetchedAt: TEST_TIME,
    sources: [],
    unreadableRowCount: 0,
  });
  const { pinnedStatuses, standouts, sections, questions } = buildHousingReport(store, read, TEST_BBL);
  return listTexts({ pinnedStatuses, standouts, sections, questions });
}

test('no generated sentence contains a word of the blocklist', () => {
  fc.assert(
    fc.property(resourceData, (data) => {
      expect(buildTexts(data).filter((text) => /safe|dangerous/i.test(text))).toEqual([]);
    }),
    { numRuns: 300 },
  );
});

test('no generated sentence contains a missing or infinite value', () => {
  fc.assert(
    fc.property(resourceData, (data) => {
      const texts = buildTexts({
        ...data,
        'vacate-orders': [],
        'request-summary': { ...data['request-summary'], typeCounts: [] },
      });
      expect(texts.filter((text) => /NaN|Infinity|undefined|null/.test(text))).toEqual([]);
    }),
    { numRuns: 300 },
  );
});
