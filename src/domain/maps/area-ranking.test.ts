import fc from 'fast-check';

import { describePosition, rankAreas, sortStatistics } from './area-ranking';
import { MAP_AREAS } from './map-areas';
import { createFigure, MEASURES } from './measures';

/** Gives the first precincts `counts` per 1,000 residents, and the others no residents. */
function rankCounts(counts) {
  return rankAreas('precinct', MEASURES.perThousandResidents, (area) => {
    const count = counts[MAP_AREAS.precinct.indexOf(area)];
    return count === undefined ? createFigure(0, 0) : createFigure(count, 1000);
  });
}

function listRanks(counts) {
  return rankCounts(counts)
    .statistics.slice(0, counts.length)
    .map(({ rank }) => rank);
}

const countsArbitrary = fc.array(fc.nat(20), { minLength: 1, maxLength: 78 });

test('ties share a position and the next position is skipped', () => {
  expect(listRanks([5, 9, 5, 1]).map((rank) => rank.position)).toEqual([2, 1, 2, 4]);
});

test('a position is one more than the number of higher areas', () => {
  fc.assert(
    fc.property(countsArbitrary, (counts) => {
      expect(listRanks(counts).map((rank) => rank.position)).toEqual(
        counts.map((count) => counts.filter((other) => other > count).length + 1),
      );
    }),
  );
});

test('a higher ratio never has a lower color class, and equal ratios have the same one', () => {
  fc.assert(
    fc.property(countsArbitrary, (counts) => {
      const ranks = listRanks(counts).sort((first, second) => first.ratio - second.ratio);
      ranks.slice(1).forEach((rank, index) => {
        const step = rank.classIndex - ranks[index].classIndex;
        expect(rank.ratio === ranks[index].ratio ? step === 0 : step >= 0).toBe(true);
      });
    }),
  );
});

test('distinct ratios fill five classes whose sizes differ by at most one', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(10_000), { minLength: 5, maxLength: 78 }), (counts) => {
      const ranks = listRanks(counts);
      for (const classIndex of [0, 1, 2, 3, 4]) {
        const size = ranks.filter((rank) => rank.classIndex === classIndex).length;
        expect(Math.abs(size - counts.length / 5)).toBeLessThanOrEqual(1);
      }
    }),
  );
});

test('a zero that most areas share has the lightest color', () => {
  expect(listRanks([0, 0, 0, 0, 0, 0, 0, 0, 0, 3]).map((rank) => rank.classIndex)).toEqual([
    0, 0, 0, 0, 0, 0, 0, 0, 0, 4,
  ]);
});

test.each([
  [0, 'Not ranked: no graded restaurants'],
  [1, 'Not ranked: only 1 graded restaurant'],
  [9, 'Not ranked: only 9 graded restaurants'],
])('a denominator of %d is unranked, with the reason', (denominator, reason) => {
  const ranking = rankAreas('zip', MEASURES.restaurantShare, () => createFigure(denominator, denominator));

  expect(ranking.statistics[0].rank).toEqual({ status: 'unranked', reason });
});

test('positions read as highest, ordinal, tied and lowest among the ranked areas', () => {
  const ranking = rankCounts([9, 7, 5, 5, 1]);

  expect(ranking.statistics.slice(0, 5).map(({ rank }) => describePosition(rank, ranking))).toEqual([
    'Highest of 5',
    '2nd highest of 5',
    'Tied for 3rd highest of 5',
    'Tied for 3rd highest of 5',
    'Lowest of 5',
  ]);
});

test.each([
  ['highest', [9, 5, 1, 0]],
  ['lowest', [1, 5, 9, 0]],
  ['number', [5, 9, 1, 0]],
])('the order "%s" lists the counts %j, with unranked areas after them', (order, expectedCounts) => {
  const statistics = sortStatistics(rankCounts([5, 9, 1]).statistics, order);

  expect(statistics.slice(0, 4).map(({ figure }) => figure.count)).toEqual(expectedCounts);
});
