import fc from 'fast-check';

import { getLandlordId, identifyLandlord, parseLandlord, serializeLandlord } from './landlord';
import { listNameFragments, toNameKey } from './owner-name';

const CONTACT = {
  role: 'owner',
  corporationName: null,
  firstName: null,
  lastName: null,
  businessZip: '11219',
  isCondoOrCoop: false,
};

test.each([
  ['a placeholder company name', { corporationName: 'N/A' }],
  ['a person without a business ZIP', { firstName: 'Alex', lastName: 'Example', businessZip: null }],
  ['a last name alone', { lastName: 'Example' }],
])('%s identifies no landlord', (_, fields) => {
  expect(identifyLandlord([{ ...CONTACT, ...fields }])).toBeNull();
});

test('different house numbers in a company name stay different', () => {
  expect(toNameKey('12 3 AVE LLC')).not.toBe(toNameKey('123 AVE LLC'));
});

test('the id ignores the order, case and spacing of names', () => {
  expect(getLandlordId(parseLandlord({ company: 'Oak  LLC|Elm, Inc.' }))).toBe(
    getLandlordId(parseLandlord({ company: 'ELM INC|OAK L.L.C.' })),
  );
});

test('any landlord survives its route parameters', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), fc.string(), (corporationName, firstName, lastName) => {
      const landlord = identifyLandlord([
        { ...CONTACT, corporationName },
        { ...CONTACT, firstName, lastName },
      ]);
      fc.pre(landlord !== null);

      expect(parseLandlord(serializeLandlord(landlord))).toEqual(landlord);
    }),
  );
});

test('the fragments of a name hold no wildcard', () => {
  fc.assert(fc.property(fc.string(), (name) => !/[%_\\]/.test(listNameFragments(name).join(''))));
});
