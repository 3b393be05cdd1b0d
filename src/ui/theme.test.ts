import { darkTheme, lightTheme } from './theme';

const SURFACES = ['ground', 'card', 'tile', 'pressed'];

/** Each text color, with the backgrounds that it is drawn on. */
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...SURFACES, 'fill', 'raised', 'bandField', 'hazardTint'],
  secondary: [...SURFACES, 'fill', 'bandField'],
  link: [...SURFACES, 'fill', 'hazardTint'],
  better: [...SURFACES, 'betterTint'],
  worse: [...SURFACES, 'worseTint'],
  hazard: [...SURFACES, 'hazardTint'],
  gradeA: SURFACES,
  gradeB: SURFACES,
  gradeC: SURFACES,
  onPrimary: ['primary'],
  onHazard: ['hazard'],
  onStar: ['star'],
  onBand: ['band', 'bandPressed'],
  onBandSecondary: ['band'],
};

// Relative luminance and contrast ratio as defined by WCAG 2.2.
function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor, secondColor) {
  const luminances = [computeLuminance(firstColor), computeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([lightTheme, darkTheme])('$scheme theme', ({ colors }) => {
  test.each(Object.entries(BACKGROUNDS_BY_TEXT_COLOR))(
    '%s text has a contrast of 4.5 on each of its backgrounds',
    (textColor, backgrounds) => {
      const failingBackgrounds = backgrounds.filter(
        (background) => !(computeContrast(colors[textColor], colors[background]) >= 4.5),
      );

      expect(failingBackgrounds).toEqual([]);
    },
  );

  test('chart marks have a contrast of 3 on a card', () => {
    expect(computeContrast(colors.chartMark, colors.card)).toBeGreaterThanOrEqual(3);
  });
});
