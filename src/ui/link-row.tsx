import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import type { Action } from './action';
import { Icon } from './icon';
import { RowContainer } from './row-container';
import { Text } from './text';
import { spacing } from './theme';

interface LinkRowProps extends Action {
  subtitle?: string | null;
  /** The destination is outside the app. */
  isExternal?: boolean;
}

export function LinkRow({ label, subtitle, onPress, isExternal = false }: LinkRowProps) {
  return (
    <RowContainer role="link" onPress={onPress} style={styles.row}>
      <View style={styles.texts}>
        <Text variant="bodyStrong" color="link">
          {label}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      <Icon icon={isExternal ? ArrowUpRight : ChevronRight} size={18} color="secondary" />
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
