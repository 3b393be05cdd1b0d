import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { radii, spacing, typeScale } from './theme';
import { createThemedStyles, useTheme } from './use-theme';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  isOnBand?: boolean;
  ref?: Ref<TextInput>;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, isOnBand = false, style, ...inputProps }: SearchFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <View style={[styles.field, isOnBand && styles.bandField, style]}>
      <Icon icon={Search} color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        placeholderTextColor={colors.secondary}
        maxFontSizeMultiplier={1.6}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={CircleX}
          label="Clear text"
          color="secondary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: spacing.xxs,
    borderRadius: radii.control,
    borderCurve: 'continuous',
    backgroundColor: colors.card,
  },
  bandField: { backgroundColor: colors.bandField },
  // No lineHeight: it shifts single-line input text off center on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 10,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
