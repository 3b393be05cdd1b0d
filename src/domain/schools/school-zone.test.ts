import { filterZoneStreets, splitHouseNumber } from './school-zone';
import { toSearchWords } from '../search/name-match';

function createStreet(name, houseNumbers) {
  return { name, words: toSearchWords(name), lots: houseNumbers.map((houseNumber) => ({ houseNumber })) };
}

const STREETS = [
  createStreet('5th Avenue', ['12', '120']),
  createStreet('51st Street', ['34-12']),
  createStreet('Alder Road', ['5', '12']),
];

test.each([
  ['34-12 31 AVENUE', '34-12', '31 AVENUE'],
  ['12 1/2 ALDER STREET', '12 1/2', 'ALDER STREET'],
  ['12 AVENUE J', '12', 'AVENUE J'],
  ['31 AVENUE', '', '31 AVENUE'],
  ['ALDER STREET', '', 'ALDER STREET'],
])('splits %s into "%s" and "%s"', (address, houseNumber, street) => {
  expect(splitHouseNumber(address)).toEqual({ houseNumber, street });
});

test.each([
  ['5 ave', ['12 5th Avenue', '120 5th Avenue']],
  ['  5TH Av. ', ['12 5th Avenue', '120 5th Avenue']],
  ['120 5th', ['120 5th Avenue']],
  ['12 alder rd', ['12 Alder Road']],
  ['3412 51 st', ['34-12 51st Street']],
  ['34-12', ['34-12 51st Street']],
  ['birch', []],
])('the filter "%s" keeps %j', (text, expectedAddresses) => {
  const addresses = filterZoneStreets(STREETS, text).flatMap(({ name, lots }) =>
    lots.map((lot) => `${lot.houseNumber} ${name}`),
  );

  expect(addresses).toEqual(expectedAddresses);
});
