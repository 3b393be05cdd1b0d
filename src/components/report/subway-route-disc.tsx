import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/text';
import { radii } from '../../ui/theme';
import { useTheme } from '../../ui/use-theme';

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

export function SubwayRouteDisc({ route }: { route: string }) {
  const { scheme } = useTheme();
  const backgroundColor = LINES.find((line) => line.routes.includes(route))?.color ?? GRAY;
  return (
    <View style={[styles.disc, { backgroundColor }, scheme === 'dark' && styles.outlined]}>
      <Text
        variant="heading"
        allowFontScaling={false}
        style={[
          route.length > 1 ? styles.abbreviation : styles.letter,
          { color: backgroundColor === YELLOW ? '#000000' : '#FFFFFF' },
        ]}
      >
        {route}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: 28, height: 28, borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
  outlined: { borderWidth: 1, borderColor: '#FFFFFF59' },
  // Bold at 19 is large text, for which white has the required contrast of 3 on every line color.
  letter: { fontSize: 19, lineHeight: 24, letterSpacing: 0 },
  abbreviation: { fontSize: 11, lineHeight: 14 },
});
