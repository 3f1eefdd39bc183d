import { useWindowDimensions } from 'react-native';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.2;

/** True if the system font scale is so large that the parts of a row must stack. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
}
