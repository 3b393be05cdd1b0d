import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import type { Action } from './action';
import { Button } from './button';
import { Text } from './text';
import { radii, spacing } from './theme';
import { useBottomInset } from './use-bottom-inset';
import { createThemedStyles } from './use-theme';

const DISMISS_TIMEOUT_MS = 8000;

interface SnackbarProps {
  message: string;
  action?: Action;
  /** Called after `DISMISS_TIMEOUT_MS`. */
  onDismiss: () => void;
}

/** A transient message over the bottom of the screen. Render it after the screen's frame, as its sibling. */
export function Snackbar({ message, action, onDismiss }: SnackbarProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const dismissSnackbar = useEffectEvent(onDismiss);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timeoutId = setTimeout(() => dismissSnackbar(), DISMISS_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [message]);

  return (
    <View style={[styles.snackbar, { bottom: bottomInset + spacing.md }]}>
      <Text role="alert" color="onPrimary" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="text" color="onPrimary" {...action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  snackbar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.primary,
    boxShadow: '0 4px 16px #00000033',
  },
  message: { flex: 1, paddingVertical: 14, paddingRight: spacing.sm },
}));
