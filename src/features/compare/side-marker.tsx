import { View } from 'react-native';

import type { Side } from '../../domain/compare/pair';
import { radii } from '../../ui/theme';
import { useTheme } from '../../ui/use-theme';

interface SideMarkerProps {
  side: Side;
  size?: number;
  isOnBand?: boolean;
}

/** A dot for the first building and an outlined diamond for the second. A color would suggest better and worse. */
export function SideMarker({ side, size = 12, isOnBand = false }: SideMarkerProps) {
  const { colors } = useTheme();
  const color = isOnBand ? colors.onBand : colors.text;
  const dotStyle = { borderRadius: radii.pill, backgroundColor: color };
  const diamondStyle = {
    borderRadius: size / 6,
    borderWidth: Math.max(2, size / 6),
    borderColor: color,
    backgroundColor: isOnBand ? colors.band : colors.card,
    transform: [{ rotate: '45deg' }, { scale: 0.88 }],
  };
  return <View aria-hidden style={[{ width: size, height: size }, side === 0 ? dotStyle : diamondStyle]} />;
}
