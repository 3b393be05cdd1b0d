import type { ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

import { ChipRow } from '../../ui/chip-row';
import { ProgressBar } from '../../ui/progress-bar';
import { spacing } from '../../ui/theme';
import { createThemedStyles } from '../../ui/use-theme';
import { useBlockNavigation } from './use-block-navigation';

const CHIPS_CHILD_INDEX = 1;

export interface Block {
  key: string;
  chipLabel: string;
  content: ReactNode;
}

interface SectionedScrollViewProps extends ScrollViewProps {
  header: ReactNode;
  blocks: Block[];
  /** From 0 to 1 while the blocks load, and null afterwards. */
  loadProgress: number | null;
}

/** A header, sticky chips that follow the scroll position and jump, and one block per chip. */
export function SectionedScrollView(props: SectionedScrollViewProps) {
  const { header, blocks, loadProgress, onScroll, ...scrollProps } = props;
  const styles = useStyles();
  const {
    scrollViewRef,
    activeIndex,
    setHeaderHeight,
    setBlockHeight,
    jumpToBlock,
    cancelJump,
    trackScroll,
  } = useBlockNavigation(blocks.map(({ key }) => key));

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="report-scroll-view"
      {...scrollProps}
      onScroll={(event) => {
        onScroll?.(event);
        trackScroll(event.nativeEvent);
      }}
      onScrollBeginDrag={cancelJump}
      stickyHeaderIndices={[CHIPS_CHILD_INDEX]}
      // Anchors the block being read while content above it grows, and the header at the top of the report.
      // The index counts native children, among which the sticky chips come last because of their zIndex.
      maintainVisibleContentPosition={{ minIndexForVisible: activeIndex === 0 ? 0 : activeIndex + 1 }}
    >
      <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>{header}</View>
      <View style={styles.chips}>
        <ChipRow
          label="Report sections"
          options={blocks.map(({ key, chipLabel }) => ({ value: key, label: chipLabel }))}
          selectedValue={blocks[activeIndex]?.key ?? ''}
          onSelect={jumpToBlock}
        />
        {loadProgress !== null && (
          <View style={styles.progress}>
            <ProgressBar label="Report progress" progress={loadProgress} isFullBleed />
          </View>
        )}
      </View>
      {blocks.map(({ key, content }) => (
        <View
          key={key}
          style={styles.block}
          onLayout={(event) => setBlockHeight(key, event.nativeEvent.layout.height)}
        >
          {content}
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chips: { paddingVertical: spacing.xs, backgroundColor: colors.ground },
  progress: { position: 'absolute', top: 0, left: 0, right: 0 },
  block: { paddingHorizontal: spacing.lg },
}));
