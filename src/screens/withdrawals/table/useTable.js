import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { useSelector } from 'react-redux';

import { useMeasuredWidth } from '../../../components/charts/useMeasuredWidth';
import { selectDollarMode } from '../../../store';
import { createTableLayout } from './tableLayout';

/** Returns the props of a horizontal scroll view that sets `offset` and moves `linkedRef` along. */
function useLinkedScrollProps(ref, linkedRef, offset) {
  const onScroll = useAnimatedScrollHandler(({ contentOffset: { x } }) => {
    // The event that scrollTo causes in the linked view repeats the offset, and must not bounce back.
    if (Math.abs(x - offset.get()) < 1) return;
    offset.set(x);
    scrollTo(linkedRef, x, 0, false);
  });
  return {
    ref,
    onScroll,
    horizontal: true,
    bounces: false,
    showsHorizontalScrollIndicator: false,
    scrollEventThrottle: 16,
  };
}

/** Returns the state that the header, the body and the scroll hint of one annual table share. */
export function useTable(plan, projection) {
  const dollarMode = useSelector(selectDollarMode);
  const { fontScale } = useWindowDimensions();
  const layout = useMemo(
    () => createTableLayout({ plan, projection, dollarMode, fontScale }),
    [plan, projection, dollarMode, fontScale],
  );
  const [viewportWidth, onViewportLayout] = useMeasuredWidth();
  const horizontalOffset = useSharedValue(0);
  const headerRef = useAnimatedRef();
  const bodyRef = useAnimatedRef();

  return {
    people: plan.people,
    dollarMode,
    layout,
    viewportWidth,
    onViewportLayout,
    horizontalOffset,
    headerScrollProps: useLinkedScrollProps(headerRef, bodyRef, horizontalOffset),
    bodyScrollProps: useLinkedScrollProps(bodyRef, headerRef, horizontalOffset),
    scrollToLastColumn: () => bodyRef.current.scrollToEnd(),
  };
}
