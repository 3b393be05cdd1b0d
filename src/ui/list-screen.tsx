import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenFrame, type ScreenOptions } from './screen-frame';
import { spacing } from './theme';

interface ListScreenProps<Item> extends ScreenOptions {
  /** Items span the screen; wrap each in a `CardListItem`. */
  list: Omit<FlashListProps<Item>, 'ListHeaderComponent' | 'onScroll' | 'contentContainerStyle'>;
  /** Content between the header and the first item, inside the side margins. */
  children?: ReactNode;
}

/** A screen with a virtualized list under the header. */
export function ListScreen<Item>({ list, children, ...options }: ListScreenProps<Item>) {
  return (
    <ScreenFrame
      {...options}
      renderContent={({ header, scrollProps }) => (
        <FlashList
          {...scrollProps}
          // FlashList otherwise follows the first visible item when a sort or filter moves it.
          maintainVisibleContentPosition={{ disabled: true }}
          {...list}
          ListHeaderComponent={
            <>
              {header}
              <View style={styles.content}>{children}</View>
            </>
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.lg } });
