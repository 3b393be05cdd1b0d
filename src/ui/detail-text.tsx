import { StyleSheet, View } from 'react-native';

import { NO_BREAK_SPACE, Text, type TextProps } from './text';
import { useIsLargeText } from './use-is-large-text';

const SEPARATOR = ' · ';
const SEPARATOR_WIDTH = 10;
/** A caption of this length fits one line of a row with an icon on the narrowest screen. */
const MAX_SINGLE_LINE_LENGTH = 28;
const NUMBER_PHRASE_PATTERN = /\d (ft|mi|class [A-C])\b|\+ homes|(reading|math) \d/g;

/** Prevents a line break inside phrases such as "820 ft", "14 class C" and "50+ homes". */
export function preventNumberBreaks(text: string): string {
  return text.replace(NUMBER_PHRASE_PATTERN, (phrase) => phrase.replaceAll(' ', NO_BREAK_SPACE));
}

interface DetailTextProps extends Pick<TextProps, 'color'> {
  text: string;
  /** Puts each part on its own line, as large text sizes always do. */
  isStacked?: boolean;
}

/** A caption from `joinDetails`. It wraps between its parts, and no line starts or ends with a separator. */
export function DetailText({ text, color, isStacked = false }: DetailTextProps) {
  const hasLinePerPart = useIsLargeText() || isStacked;
  const parts = preventNumberBreaks(text).split(SEPARATOR);
  if (hasLinePerPart || parts.length === 1 || text.length <= MAX_SINGLE_LINE_LENGTH) {
    return (
      <Text variant="caption" color={color}>
        {parts.join(hasLinePerPart ? '\n' : SEPARATOR)}
      </Text>
    );
  }
  return (
    <View style={styles.clip}>
      <View style={styles.parts}>
        {parts.map((part, index) => (
          <View key={index} style={styles.part}>
            <Text aria-hidden variant="caption" color={color} style={styles.separator}>
              ·
            </Text>
            <Text variant="caption" color={color} style={styles.partText}>
              {part}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Every part has a leading separator. The negative margin moves the first one of each line outside `clip`.
  clip: { overflow: 'hidden' },
  parts: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -SEPARATOR_WIDTH },
  part: { flexDirection: 'row', maxWidth: '100%' },
  separator: { width: SEPARATOR_WIDTH, flexShrink: 0, textAlign: 'center' },
  partText: { flexShrink: 1 },
});
