import { summarizeAddress } from '../../../test/support/address-examples';
import { findAddress } from './parse-address';

test.each([
  ['Open house Sunday 2:30 at 70 Clark St in Brooklyn Heights, $3,400', '70|CLARK STREET|Brooklyn'],
  ['2 bed 1 bath at 70 Clark St is nicer than anything in Hoboken', '70|CLARK STREET'],
  ['meet me at 70 Clark St ok', '70|CLARK STREET'],
  ['3 beds on Kent Ave', null],
  ['got 2 Broadway tickets', null],
  ['$2,500 Bedford Ave studio', null],
  ['only 2 blocks from Ocean Parkway', null],
  ['480 Parkside', null],
])('the address in the message %j is %s', (text, expected) => {
  expect(summarizeAddress(findAddress(text))).toBe(expected);
});
