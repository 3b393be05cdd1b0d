import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radii, TONE_COLORS, type ColorToken, type Tone } from './theme';
import { useTheme } from './use-theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  isFilled?: boolean;
}

/** A decorative icon. The control or the text beside it carries the label. */
export function Icon({ icon: Glyph, size = 20, color = 'text', isFilled = false }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}

export const ICON_TILE_SIZE = 38;

export function IconTile({ icon, tone = 'neutral' }: { icon: LucideIcon; tone?: Tone }) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size={19} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
