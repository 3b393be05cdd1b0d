import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, Switch, View } from 'react-native';
import { ListRow } from './list-row';
import { useTheme } from './use-theme';

interface SwitchRowProps {
  title: string;
  subtitle?: string | null;
  icon?: LucideIcon;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch, for a thumb and for a screen reader. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      hasChevron={false}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            trackColor={{ false: colors.chartMark, true: colors.link }}
            thumbColor={colors.onBand}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
