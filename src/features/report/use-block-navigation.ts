import { useRef, useState } from 'react';
import type { NativeScrollEvent, ScrollView } from 'react-native';

import { spacing } from '../../ui/theme';
import { useIsMotionReduced } from '../../ui/use-is-motion-reduced';
import { findActiveBlockIndex, getBlockOffset } from './block-offsets';

/** A jump hides this much of the space above a block's heading. */
const JUMP_OVERSHOOT = spacing.md;

/** The destination of the latest jump. It holds until the user scrolls. */
interface Jump {
  blockKey: string;
  targetOffset: number;
  /** The distance to `targetOffset` and the content height at the latest scroll event. */
  distance: number;
  contentHeight: number;
}

/** Tracks which block of a scroll view is being read, and scrolls to a block on request. */
export function useBlockNavigation(blockKeys: string[]) {
  const isMotionReduced = useIsMotionReduced();
  const scrollViewRef = useRef<ScrollView>(null);
  const jumpRef = useRef<Jump | null>(null);
  // Only event handlers read the heights. As state, they would render the report again after each layout.
  const headerHeightRef = useRef(0);
  const heightsByKeyRef = useRef(new Map<string, number>());
  const [activeKey, setActiveKey] = useState<string | undefined>();

  function getLayout() {
    const blockHeights = blockKeys.map((key) => heightsByKeyRef.current.get(key) ?? 0);
    return { headerHeight: headerHeightRef.current, blockHeights };
  }

  function scrollToBlock(blockKey: string, animated: boolean) {
    const blockIndex = blockKeys.indexOf(blockKey);
    const y = blockIndex <= 0 ? 0 : getBlockOffset(getLayout(), blockIndex) + JUMP_OVERSHOOT;
    jumpRef.current = { blockKey, targetOffset: y, distance: Infinity, contentHeight: 0 };
    scrollViewRef.current?.scrollTo({ y, animated });
  }

  /** A section that loads during or after a jump moves the destination. */
  function realignJump() {
    if (jumpRef.current !== null) scrollToBlock(jumpRef.current.blockKey, false);
  }

  function setHeaderHeight(height: number) {
    headerHeightRef.current = height;
    realignJump();
  }

  function setBlockHeight(key: string, height: number) {
    heightsByKeyRef.current.set(key, height);
    realignJump();
  }

  function jumpToBlock(blockKey: string) {
    setActiveKey(blockKey);
    scrollToBlock(blockKey, !isMotionReduced);
  }

  function cancelJump() {
    jumpRef.current = null;
  }

  function trackScroll({ contentOffset, contentSize }: NativeScrollEvent) {
    const jump = jumpRef.current;
    if (jump !== null) {
      const distance = Math.abs(contentOffset.y - jump.targetOffset);
      jumpRef.current = { ...jump, distance, contentHeight: contentSize.height };
      // Only the user scrolls away from the target while the content keeps its height, as with a screen reader.
      if (distance <= jump.distance || contentSize.height !== jump.contentHeight) return;
    }
    cancelJump();
    setActiveKey(blockKeys[findActiveBlockIndex(getLayout(), contentOffset.y)]);
  }

  return {
    scrollViewRef,
    activeIndex: Math.max(
      0,
      blockKeys.findIndex((key) => key === activeKey),
    ),
    setHeaderHeight,
    setBlockHeight,
    jumpToBlock,
    cancelJump,
    trackScroll,
  };
}
