import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Inbox from 'lucide-react-native/icons/inbox';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import type { Action } from './action';
import { Button } from './button';
import { Icon } from './icon';
import { RowContainer } from './row-container';
import { Text } from './text';
import { radii, spacing } from './theme';
import { useTheme } from './use-theme';

const DEFAULT_ICONS = { empty: Inbox, error: CloudOff, offline: WifiOff };

interface StateViewProps {
  kind: keyof typeof DEFAULT_ICONS;
  title: string;
  /** What to do next. */
  message?: string;
  icon?: LucideIcon;
  action?: Action;
}

/** The empty, error or offline state of a whole screen or list. */
export function StateView({ kind, title, message, icon, action }: StateViewProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.view}>
      <View style={[styles.disc, { backgroundColor: colors.fill }]}>
        <Icon icon={icon ?? DEFAULT_ICONS[kind]} size={28} />
      </View>
      <Text role="heading" variant="heading" style={styles.centered}>
        {title}
      </Text>
      {message ? (
        <Text color="secondary" style={styles.centered}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

/** The same states as one row of a card. With an action it reads "title — label", and the row is the button. */
export function StateRow({ kind, title, message, icon, action }: StateViewProps) {
  return (
    <RowContainer onPress={action?.onPress} style={styles.row}>
      <Icon icon={icon ?? DEFAULT_ICONS[kind]} color="secondary" />
      <View style={styles.rowTexts}>
        <Text>
          {title}
          {action && ' — '}
          {action && (
            <Text variant="bodyStrong" color="link">
              {action.label}
            </Text>
          )}
        </Text>
        {message ? <Text variant="caption">{message}</Text> : null}
      </View>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  view: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: 48 },
  disc: { padding: 18, borderRadius: radii.pill, marginBottom: spacing.sm },
  centered: { textAlign: 'center', maxWidth: 320 },
  action: { marginTop: spacing.lg, minWidth: 160 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 13 },
  rowTexts: { flex: 1 },
});
