import { Pressable, StyleSheet, View } from 'react-native';
import type { Action } from './action';
import { Text } from './text';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, spacing } from './theme';
import { useIsLargeText } from './use-is-large-text';

interface HeadingProps {
  title: string;
  trailingText?: string | null;
  action?: Action;
}

/** The heading of a section. It includes the space above itself and above the card that follows. */
export function SectionHeading(props: HeadingProps) {
  return <HeadingRow {...props} isSection />;
}

/** The small gray heading of a group of rows. It includes its spacing, as `SectionHeading` does. */
export function GroupLabel(props: HeadingProps) {
  return <HeadingRow {...props} isSection={false} />;
}

function HeadingRow({ title, trailingText, action, isSection }: HeadingProps & { isSection: boolean }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={!isLargeText && styles.row}>
      <Text
        role="heading"
        variant={isSection ? 'heading' : 'captionStrong'}
        color={isSection ? 'text' : 'secondary'}
        style={[styles.title, !isLargeText && styles.inlineTitle, isSection && styles.sectionTitle]}
      >
        {title}
      </Text>
      {trailingText ? (
        <Text variant="caption" style={styles.trailingText}>
          {trailingText}
        </Text>
      ) : null}
      {action && (
        <Pressable
          role="button"
          onPress={action.onPress}
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}
        >
          <Text variant="captionStrong" color="link">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  title: { paddingTop: 18, paddingBottom: spacing.sm },
  inlineTitle: { flex: 1 },
  sectionTitle: { paddingTop: 20 },
  trailingText: { paddingBottom: 9 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'flex-end',
    paddingBottom: spacing.sm,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
