import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { radii, spacing } from '../../ui/theme';
import { createThemedStyles } from '../../ui/use-theme';

/** A sheet at the bottom of the map. It is not modal, so that another area can be tapped. */
export function MapPanel({
  onHeightChange,
  children,
}: {
  onHeightChange(height: number): void;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)} style={styles.panel}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View aria-live="polite">{children}</View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    maxHeight: '50%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: '0 -2px 12px #00000014',
  },
  content: { padding: spacing.lg },
}));
