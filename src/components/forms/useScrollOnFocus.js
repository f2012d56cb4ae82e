import { createContext, useContext, useImperativeHandle, useRef } from 'react';

const TOP_MARGIN = 96;

/** Holds the ref of the scroll view around the fields, or null outside a `FormScreen`. */
export const FormScrollContext = createContext(null);

/**
 * For a control that cannot take keyboard focus: returns a ref for its view, which scrolls into
 * the viewport when the form focuses `fieldRef`.
 */
export function useScrollOnFocus(fieldRef) {
  const scrollRef = useContext(FormScrollContext);
  const viewRef = useRef(null);

  useImperativeHandle(fieldRef, () => ({
    focus() {
      const scrollView = scrollRef?.current;
      if (!scrollView) return;
      viewRef.current?.measureLayout(scrollView.getInnerViewRef(), (x, y) =>
        scrollView.scrollTo({ y: Math.max(0, y - TOP_MARGIN) }),
      );
    },
  }));

  return viewRef;
}
