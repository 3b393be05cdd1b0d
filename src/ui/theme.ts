// Design tokens as plain data. Exports and widgets read them too, so this module imports nothing.

const lightColors = {
  ground: '#F7F5F0',
  card: '#FFFFFF',
  /** Icon tiles and other insets on a card. */
  tile: '#F7F5F0',
  /** Tracks, skeletons and neutral banners. */
  fill: '#E7E4DC',
  hairline: '#E7E4DC',
  pressed: '#EFECE5',
  scrim: '#14141673',

  text: '#1B1B1D',
  secondary: '#5C5F66',
  link: '#0B5CAD',
  primary: '#1B1B1D',
  onPrimary: '#FFFFFF',
  /** The thumb of a segmented control, which lies on `fill`. */
  raised: '#FFFFFF',

  band: '#141416',
  bandPressed: '#34353A',
  bandField: '#FFFFFF',
  onBand: '#FFFFFF',
  onBandSecondary: '#C4C6CC',
  star: '#F6BC26',
  onStar: '#141416',

  better: '#0B5CAD',
  betterTint: '#E3EEFA',
  worse: '#B4410A',
  worseTint: '#FCEDE2',
  hazard: '#B3123A',
  hazardTint: '#FBE6EB',
  onHazard: '#FFFFFF',

  chartMark: '#85888F',
  gradeA: '#0B5CAD',
  gradeB: '#25784A',
  gradeC: '#B4410A',
};

export type ColorToken = keyof typeof lightColors;

const darkColors: Record<ColorToken, string> = {
  ground: '#111214',
  card: '#1C1D20',
  tile: '#27292D',
  fill: '#2E3034',
  hairline: '#2E3034',
  pressed: '#2A2C30',
  scrim: '#000000A6',

  text: '#F3F2EE',
  secondary: '#A6A9B1',
  link: '#7DB8FF',
  primary: '#F3F2EE',
  onPrimary: '#111214',
  raised: '#4A4D54',

  band: '#000000',
  bandPressed: '#2A2C30',
  bandField: '#27292D',
  onBand: '#FFFFFF',
  onBandSecondary: '#C4C6CC',
  star: '#F6BC26',
  onStar: '#141416',

  better: '#7DB8FF',
  betterTint: '#16283F',
  worse: '#FFA066',
  worseTint: '#3A2416',
  hazard: '#FF8FA3',
  hazardTint: '#3C1A23',
  onHazard: '#111214',

  chartMark: '#74777F',
  gradeA: '#7DB8FF',
  gradeB: '#6FCF97',
  gradeC: '#FFA066',
};

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<ColorToken, string>;
}

export const lightTheme: Theme = { scheme: 'light', colors: lightColors };
export const darkTheme: Theme = { scheme: 'dark', colors: darkColors };

/** The meaning of a color. Only a notable figure has a tone other than `neutral`. */
export type Tone = 'neutral' | 'better' | 'worse' | 'hazard';

export const TONE_COLORS = {
  neutral: { foreground: 'text', background: 'tile' },
  better: { foreground: 'better', background: 'betterTint' },
  worse: { foreground: 'worse', background: 'worseTint' },
  hazard: { foreground: 'hazard', background: 'hazardTint' },
} as const satisfies Record<Tone, { foreground: ColorToken; background: ColorToken }>;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radii = { tag: 6, tile: 10, control: 14, card: 16, sheet: 22, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.6;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

export const typeScale = {
  display: { fontFamily: fontFamilies.extraBold, fontSize: 32, lineHeight: 36, letterSpacing: -0.9 },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 26, lineHeight: 31, letterSpacing: -0.6 },
  value: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 25, letterSpacing: -0.3 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 18, letterSpacing: -0.05 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18, letterSpacing: -0.15 },
  micro: { fontFamily: fontFamilies.regular, fontSize: 11, lineHeight: 14 },
  microStrong: { fontFamily: fontFamilies.bold, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof typeScale;
