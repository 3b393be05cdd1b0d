const lightMapColors = {
  land: '#E0E5E9',
  water: '#CBD3DA',
  road: '#FFFFFF',
  label: '#3C3F45',
  labelHalo: '#FFFFFF',
  areaBorder: '#B4B7BD',
  noData: '#93969D',
  selection: '#141416',
  selectionHalo: '#FFFFFF',
};

const darkMapColors: typeof lightMapColors = {
  land: '#0E0F11',
  water: '#000000',
  road: '#3A3D43',
  label: '#F3F2EE',
  labelHalo: '#111214',
  areaBorder: '#111214',
  noData: '#4A4D54',
  selection: '#FFFFFF',
  selectionHalo: '#000000',
};

export const MAP_COLORS = { light: lightMapColors, dark: darkMapColors };

/** Five classes from low to high, distinguishable with each kind of color blindness. */
export const COLOR_RAMPS = {
  orange: ['#FFF3C4', '#FED98E', '#FE9929', '#D95F0E', '#993404'],
  purple: ['#F3FAFD', '#B3CDE3', '#8C96C6', '#8856A7', '#810F7C'],
  green: ['#FFFFCC', '#A1DAB4', '#41B6C4', '#2C7FB8', '#253494'],
  blue: ['#F5F8FF', '#BDD7E7', '#6BAED6', '#3182BD', '#08519C'],
  /** Every layer in dark mode, where a higher value is brighter. */
  viridis: ['#463480', '#2F6C8E', '#1E9C89', '#5EC962', '#DFE318'],
} as const;
