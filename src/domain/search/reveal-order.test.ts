import fc from 'fast-check';

import { appendRevealedSources } from './reveal-order';

const plannedSources = ['address', 'restaurant', 'school', 'landlord'];
const START = { revealedSources: [], plannedSources, hasTimedOut: false };

test('a local group shows at once', () => {
  expect(appendRevealedSources({ ...START, settledSources: ['school'] })).toEqual(['school']);
});

test('a remote group waits for a likelier one', () => {
  expect(appendRevealedSources({ ...START, settledSources: ['restaurant'] })).toEqual([]);
});

test('a remote group stops waiting when the hold expires', () => {
  expect(appendRevealedSources({ ...START, settledSources: ['landlord'], hasTimedOut: true })).toEqual([
    'landlord',
  ]);
});

test('a shown group keeps its position', () => {
  const sources = fc.shuffledSubarray(plannedSources);
  fc.assert(
    fc.property(sources, sources, fc.boolean(), (revealedSources, settledSources, hasTimedOut) => {
      const result = appendRevealedSources({
        revealedSources,
        plannedSources,
        settledSources,
        hasTimedOut,
      });

      expect(result.slice(0, revealedSources.length)).toEqual(revealedSources);
    }),
  );
});
