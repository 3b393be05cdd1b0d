import { useWindowDimensions } from 'react-native';

const MAX_INLINE_FONT_SCALE = 1.3;

/** True above 130% text scale, where a label and its value stack instead of sharing a line. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
}
