const YELLOW = '#F6BC26';
const GRAY = '#7C858C';

/** The MTA's line colors. The L and the shuttles are gray, as is a route that this table lacks. */
const LINES = [
  { routes: ['1', '2', '3'], color: '#D82233' },
  { routes: ['4', '5', '6'], color: '#009952' },
  { routes: ['7'], color: '#9A38A1' },
  { routes: ['A', 'C', 'E'], color: '#0062CF' },
  { routes: ['B', 'D', 'F', 'M'], color: '#EB6800' },
  { routes: ['G'], color: '#799534' },
  { routes: ['J', 'Z'], color: '#8E5C33' },
  { routes: ['N', 'Q', 'R', 'W'], color: YELLOW },
  { routes: ['SIR'], color: '#08179C' },
];

export function getSubwayRouteColors(route: string): { background: string; foreground: string } {
  const background = LINES.find((line) => line.routes.includes(route))?.color ?? GRAY;
  return { background, foreground: background === YELLOW ? '#000000' : '#FFFFFF' };
}
