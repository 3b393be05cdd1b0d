import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ScreenFrame, type ScreenOptions } from './screen-frame';
import { spacing } from './theme';

/** A screen whose children scroll under the header, inside the side margins. */
export function ScrollScreen({ children, ...options }: ScreenOptions & { children: ReactNode }) {
  return (
    <ScreenFrame
      {...options}
      renderContent={({ header, scrollProps }) => (
        <ScrollView {...scrollProps}>
          {header}
          <View style={styles.content}>{children}</View>
        </ScrollView>
      )}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.lg } });
