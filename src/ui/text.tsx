import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { typeScale, type ColorToken, type TextVariant } from './theme';
import { useTheme } from './use-theme';

/** Keeps the height of a line that has no text yet. */
export const NO_BREAK_SPACE = '\u00A0';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `secondary` for `caption` and `micro`, and to `text` otherwise. */
  color?: ColorToken;
  /** Gives all digits one width, so that figures align in a column. */
  isTabular?: boolean;
}

/** Large variants scale less, as the system's do, so that a long word still fits a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.35,
  title: 1.5,
  value: 1.75,
  heading: 1.75,
};

export function Text({ variant = 'body', color, isTabular = false, style, ...textProps }: TextProps) {
  const { colors } = useTheme();
  const defaultColor = variant === 'caption' || variant === 'micro' ? 'secondary' : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        typeScale[variant],
        { color: colors[color ?? defaultColor] },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
