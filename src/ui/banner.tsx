import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Action } from './action';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { radii, spacing } from './theme';
import { useIsLargeText } from './use-is-large-text';
import { createThemedStyles } from './use-theme';

interface BannerProps {
  message: string;
  title?: string;
  tone?: 'neutral' | 'hazard';
  icon?: LucideIcon;
  action?: Action;
  /** Square corners, for a strip that spans the screen. */
  isFullBleed?: boolean;
  style?: StyleProp<ViewStyle>;
}

const MAX_INLINE_ACTION_LENGTH = 10;

export function Banner({ message, title, tone = 'neutral', icon, action, isFullBleed, style }: BannerProps) {
  const styles = useStyles();
  const isHazard = tone === 'hazard';
  const color = isHazard ? 'hazard' : 'text';
  const isActionStacked = useIsLargeText() || (action?.label.length ?? 0) > MAX_INLINE_ACTION_LENGTH;
  return (
    <View style={[styles[tone], !isFullBleed && styles.rounded, !isActionStacked && styles.row, style]}>
      <View
        accessible
        role="alert"
        style={[styles.content, !isActionStacked && styles.fill, title !== undefined && styles.titledContent]}
      >
        <Icon icon={icon ?? (isHazard ? TriangleAlert : Info)} size={title ? 22 : 18} color={color} />
        <View style={styles.fill}>
          {title ? (
            <Text variant="bodyStrong" color={color}>
              {title}
            </Text>
          ) : null}
          <Text variant="caption" color="text">
            {message}
          </Text>
        </View>
      </View>
      {action && (
        <Button variant="text" {...action} style={isActionStacked ? styles.stackedAction : styles.action} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  neutral: { backgroundColor: colors.fill },
  hazard: { backgroundColor: colors.hazardTint },
  rounded: { borderRadius: radii.card, borderCurve: 'continuous' },
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flexDirection: 'row', gap: 10, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titledContent: { paddingVertical: 14 },
  fill: { flex: 1 },
  action: { marginRight: spacing.sm },
  stackedAction: { alignSelf: 'flex-start', marginLeft: 36, marginTop: -spacing.md },
}));
