import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/text';
import { radii } from '../../ui/theme';
import { useTheme } from '../../ui/use-theme';
import { getSubwayRouteColors } from './subway-route-colors';

export function SubwayRouteDisc({ route }: { route: string }) {
  const { scheme } = useTheme();
  const { background, foreground } = getSubwayRouteColors(route);
  return (
    <View style={[styles.disc, { backgroundColor: background }, scheme === 'dark' && styles.outlined]}>
      <Text
        variant="heading"
        allowFontScaling={false}
        style={[route.length > 1 ? styles.abbreviation : styles.letter, { color: foreground }]}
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
