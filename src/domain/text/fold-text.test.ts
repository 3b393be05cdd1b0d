import { foldText } from './fold-text';

test.each([
  ['  Katz’s   CAFÉ ', "katz's cafe"],
  ['“Bed–Stuy”', '"bed-stuy"'],
  ['\ufeffPark\u00a0Slo\u200bpe\n', 'park slope'],
  ['ＰＳ ３２１', 'ps 321'],
])('foldText(%j) is %j', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});
