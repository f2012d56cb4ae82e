import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAnimatedRef, useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSelector } from 'react-redux';

import { useMeasuredWidth } from '../../../components/charts/useMeasuredWidth';
import { selectDollarMode } from '../../../store';
import { createTableLayout } from './tableLayout';

/** Returns a shared value, and the `onScroll` handler that writes the offset on `axis` to it. */
export function useScrollPosition(axis) {
  const offset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler((event) => {
    offset.set(event.contentOffset[axis]);
  });
  return { offset, onScroll };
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

  return {
    people: plan.people,
    dollarMode,
    layout,
    viewportWidth,
    onViewportLayout,
    columnsRef: useAnimatedRef(),
    horizontalScroll: useScrollPosition('x'),
  };
}
