import { useCallback, useState } from 'react';

/** Returns `[width, onLayout]`. `width` is 0 until the view that takes `onLayout` is measured. */
export function useMeasuredWidth() {
  const [width, setWidth] = useState(0);
  const handleLayout = useCallback(({ nativeEvent: { layout } }) => {
    // A hidden screen reports a width of 0. Ignoring it keeps the drawing mounted.
    if (layout.width > 0) setWidth(layout.width);
  }, []);
  return [width, handleLayout];
}
