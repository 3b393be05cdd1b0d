import { useRef, useState, type ReactNode } from 'react';
import {
  ScrollView,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewProps,
} from 'react-native';

import { ChipRow } from '../../ui/chip-row';
import { spacing } from '../../ui/theme';
import { useIsMotionReduced } from '../../ui/use-is-motion-reduced';
import { createThemedStyles } from '../../ui/use-theme';
import { findActiveBlockIndex, getBlockOffset, type BlockLayout } from './block-offsets';

/** The chips ignore scroll events for this long after a jump, instead of stepping through each block. */
const JUMP_DURATION_MS = 700;
const CHIPS_CHILD_INDEX = 1;
/** A jump hides this much of the space above a block's heading. */
const JUMP_OVERSHOOT = spacing.md;

export interface Block {
  key: string;
  chipLabel: string;
  content: ReactNode;
}

interface SectionedScrollViewProps extends ScrollViewProps {
  header: ReactNode;
  blocks: Block[];
}

/** A header, sticky chips that follow the scroll position and jump, and one block per chip. */
export function SectionedScrollView({ header, blocks, onScroll, ...scrollProps }: SectionedScrollViewProps) {
  const styles = useStyles();
  const isMotionReduced = useIsMotionReduced();
  const scrollViewRef = useRef<ScrollView>(null);
  const headerHeightRef = useRef(0);
  const heightByKeyRef = useRef(new Map<string, number>());
  const jumpEndTimeRef = useRef(0);
  const [activeKey, setActiveKey] = useState('');
  const activeIndex = Math.max(
    0,
    blocks.findIndex((block) => block.key === activeKey),
  );

  function getLayout(): BlockLayout {
    return {
      headerHeight: headerHeightRef.current,
      blockHeights: blocks.map((block) => heightByKeyRef.current.get(block.key) ?? 0),
    };
  }

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    onScroll?.(event);
    if (Date.now() < jumpEndTimeRef.current) return;
    setActiveKey(blocks[findActiveBlockIndex(getLayout(), event.nativeEvent.contentOffset.y)]?.key ?? '');
  }

  function jumpToBlock(blockIndex: number) {
    jumpEndTimeRef.current = Date.now() + JUMP_DURATION_MS;
    setActiveKey(blocks[blockIndex]?.key ?? '');
    scrollViewRef.current?.scrollTo({
      y: blockIndex === 0 ? 0 : getBlockOffset(getLayout(), blockIndex) + JUMP_OVERSHOOT,
      animated: !isMotionReduced,
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="report-scroll-view"
      {...scrollProps}
      onScroll={handleScroll}
      stickyHeaderIndices={[CHIPS_CHILD_INDEX]}
      // Anchors the block being read while content above it grows, and the header at the top of the report.
      // The index counts native children, among which the sticky chips come last because of their zIndex.
      maintainVisibleContentPosition={{ minIndexForVisible: activeIndex === 0 ? 0 : activeIndex + 1 }}
    >
      <View
        onLayout={(event) => {
          headerHeightRef.current = event.nativeEvent.layout.height;
        }}
      >
        {header}
      </View>
      <View style={styles.chips}>
        <ChipRow
          label="Report sections"
          options={blocks.map((block, index) => ({ value: index, label: block.chipLabel }))}
          selectedValue={activeIndex}
          onSelect={jumpToBlock}
        />
      </View>
      {blocks.map(({ key, content }) => (
        <View
          key={key}
          style={styles.block}
          onLayout={(event) => heightByKeyRef.current.set(key, event.nativeEvent.layout.height)}
        >
          {content}
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chips: { paddingVertical: spacing.xs, backgroundColor: colors.ground },
  block: { paddingHorizontal: spacing.lg },
}));
