import { useWindowDimensions } from 'react-native';

/** Above this scale, side-by-side text no longer fits a 360 pt screen. */
const LARGE_FONT_SCALE = 1.3;

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
