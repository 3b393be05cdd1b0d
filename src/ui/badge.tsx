import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { radii, spacing, type ColorToken } from './theme';
import { useTheme } from './use-theme';

const BADGE_COLORS = {
  hazard: { foreground: 'onHazard', background: 'hazard' },
  neutral: { foreground: 'text', background: 'fill' },
} as const;

/** A pill with a count or a short status, such as "3 new". */
export function Badge({ label, tone = 'hazard' }: { label: string; tone?: keyof typeof BADGE_COLORS }) {
  const { colors } = useTheme();
  const { foreground, background } = BADGE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="captionStrong" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

interface LetterTagProps {
  letter: string;
  color?: ColorToken;
  isFilled?: boolean;
  size?: 'small' | 'large';
}

/** A square tag with one letter, such as a class or a grade. */
export function LetterTag({ letter, color = 'secondary', isFilled = false, size = 'small' }: LetterTagProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tag,
        styles[size],
        { borderColor: colors[color] },
        isFilled && { backgroundColor: colors[color] },
      ]}
    >
      <Text
        variant={size === 'large' ? 'heading' : 'captionStrong'}
        color={isFilled ? 'card' : color}
        maxFontSizeMultiplier={1.3}
      >
        {letter}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: 7,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
  },
  tag: { alignItems: 'center', justifyContent: 'center', borderWidth: 1.5, borderRadius: radii.tag },
  small: { minWidth: 23, minHeight: 23 },
  large: { minWidth: 30, minHeight: 30 },
});
