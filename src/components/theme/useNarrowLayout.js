import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Whether the window is as narrow as the smallest phones. */
export function useNarrowLayout() {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
