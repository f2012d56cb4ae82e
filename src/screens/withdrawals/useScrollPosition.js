import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

/** Returns a shared `offset`, and the `onScroll` handler of a vertical scroll view that sets it. */
export function useScrollPosition() {
  const offset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    offset.set(contentOffset.y);
  });
  return { offset, onScroll };
}
