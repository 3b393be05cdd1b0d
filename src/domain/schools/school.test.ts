import { combineScores, formatSchoolName, parseDbn } from './school';

test.each([
  ['P.S. 015 Roberto Clemente', 'P.S. 15 Roberto Clemente'],
  ['P.S.002', 'P.S.2'],
  ['P.S. 100 The Coney Island School', 'P.S. 100 The Coney Island School'],
  ['P.S./M.S. 08X071', 'P.S./M.S. 08X071'],
])('formats %s as %s', (name, expectedName) => {
  expect(formatSchoolName(name)).toBe(expectedName);
});

test.each([
  [' 15k321 ', '15K321'],
  ['15K32%', null],
  [['15K321'], null],
])('parses the DBN %j as %s', (text, expectedDbn) => {
  expect(parseDbn(text)).toBe(expectedDbn);
});

test('weights scores by their students', () => {
  const scores = [{ share: 0.2, studentCount: 300 }, null, { share: 0.6, studentCount: 100 }];

  expect(combineScores(scores)).toEqual({ share: 0.3, studentCount: 400 });
});
