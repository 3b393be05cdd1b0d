import fc from 'fast-check';

import { getViolationTitle } from './violation-title';

test.each([
  ['570', 'Bedbugs'],
  ['1507', 'Yearly bedbug report not filed'],
  ['970', 'No hot water'],
])('titles order %s by its number', (orderNumber, title) => {
  expect(getViolationTitle({ orderNumber, description: null })).toBe(title);
});

test.each([
  ['PROPERLY RESTORE A DEFECTIVE ***OAK FLOOR*** IN THE PANTRY', 'Broken flooring'],
  ['PROPERLY SECURE THE LOOSE HANDRAIL AT PUBLIC HALL STAIRS', 'Loose railing'],
  ['PROPERLY REPAIR THE BROKEN OUTLET AT WINDOW WALL', 'Broken outlet, switch or wiring'],
  ['REPLACE WITH NEW THE MISSING DOOR HANDLE', 'Missing knob or handle'],
])('titles the general order “%s” by its object', (text, title) => {
  expect(getViolationTitle({ orderNumber: '501', description: `§ 27-2005 ADM CODE ${text}` })).toBe(title);
});

test('falls back to the city’s text in sentence case, without the citation and the location', () => {
  const description = '§ 12 M/D LAW DISCONTINUE RAISING OF PIGEONS IN THE PANTRY LOCATED AT APT 3F';

  expect(getViolationTitle({ orderNumber: '57', description })).toBe('Discontinue raising of pigeons');
});

test('returns a short title for any text', () => {
  fc.assert(
    fc.property(fc.option(fc.string({ size: 'large' })), (description) => {
      expect(getViolationTitle({ orderNumber: null, description })).toMatch(/^.{1,91}$/);
    }),
  );
});
