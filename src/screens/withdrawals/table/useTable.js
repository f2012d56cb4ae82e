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

/**
 * Returns the props of the horizontal scroll view `name`, which sets `offset` and moves `linkedRef`
 * along. `draggedName` holds the name of the view that the user is dragging or has flung, or null.
 */
function useLinkedScrollProps(name, ref, linkedRef, { offset, draggedName }) {
  const onScroll = useAnimatedScrollHandler({
    onBeginDrag: () => draggedName.set(name),
    onMomentumEnd: () => {
      if (draggedName.get() === name) draggedName.set(null);
    },
    onScroll: ({ contentOffset: { x } }) => {
      // scrollTo causes an event in the linked view. On Android that event can be a frame late,
      // and applying its stale offset to the dragged view would cancel the fling.
      const isFollowing = draggedName.get() !== null && draggedName.get() !== name;
      if (isFollowing || Math.abs(x - offset.get()) < 1) return;
      offset.set(x);
      scrollTo(linkedRef, x, 0, false);
    },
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
  const draggedName = useSharedValue(null);
  const scrollState = { offset: horizontalOffset, draggedName };
  const headerRef = useAnimatedRef();
  const bodyRef = useAnimatedRef();

  return {
    people: plan.people,
    dollarMode,
    layout,
    viewportWidth,
    onViewportLayout,
    horizontalOffset,
    headerScrollProps: useLinkedScrollProps('header', headerRef, bodyRef, scrollState),
    bodyScrollProps: useLinkedScrollProps('body', bodyRef, headerRef, scrollState),
    scrollToLastColumn() {
      draggedName.set(null);
      bodyRef.current.scrollToEnd();
    },
  };
}
