import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 760;

// The upper bound of Material Design's compact height class.
const COMPACT_HEIGHT_LIMIT = 480;

/**
 * `isNarrow` and `isShort` divide the window size by the font scale, so large text also sets them.
 * `hasCompactHeight` is true for a phone in landscape.
 */
export function useSizeClass() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    isShort: height / fontScale < MIN_REGULAR_HEIGHT,
    hasCompactHeight: height < COMPACT_HEIGHT_LIMIT,
  };
}
