import { useWindowDimensions } from 'react-native';

// The upper bound of Material Design's compact height class.
const COMPACT_HEIGHT_LIMIT = 480;

/** True for a phone in landscape, where a fixed footer and the keyboard would cover a form. */
export function useIsWindowShort() {
  return useWindowDimensions().height < COMPACT_HEIGHT_LIMIT;
}
