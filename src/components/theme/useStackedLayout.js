import { useWindowDimensions } from 'react-native';

const MAX_COLUMN_FONT_SCALE = 1.3;

/** Returns true when the system font scale is so large that columns must stack vertically. */
export function useStackedLayout() {
  return useWindowDimensions().fontScale > MAX_COLUMN_FONT_SCALE;
}
