import { render, screen } from '@testing-library/react-native';

import { DetailText, preventNumberBreaks } from './detail-text';

test.each([
  ['3 blocks (820 ft)', '3 blocks (820\u00A0ft)'],
  ['with 50+ homes', 'with 50+\u00A0homes'],
  ['8 class A, 14 class C', '8\u00A0class\u00A0A, 14\u00A0class\u00A0C'],
  ['6,123 misdemeanors in 2024–25', '6,123 misdemeanors in 2024–25'],
])('preventNumberBreaks joins only the number phrases of "%s"', (text, expectedText) => {
  expect(preventNumberBreaks(text)).toBe(expectedText);
});

test('a stacked caption has one line per part and no separator', () => {
  render(<DetailText text="70th Precinct · Past year" isStacked />);

  expect(screen.getByText(/Precinct/).props.children).toBe('70th Precinct\nPast year');
});
