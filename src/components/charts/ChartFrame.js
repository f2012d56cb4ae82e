import { View } from 'react-native';

/** Returns View props that present a chart to screen readers as one image named `summary`. */
export function getImageProps(summary) {
  return { accessible: true, accessibilityRole: 'image', 'aria-label': summary };
}

/**
 * Container of a chart. `children` and the touchable `overlay` render once `width` is measured.
 * Other props go to the View.
 */
export function ChartFrame({ width, height, overlay, children, ...viewProps }) {
  return (
    <View style={{ height }} {...viewProps}>
      {width > 0 && (
        <View aria-hidden style={{ height, pointerEvents: 'none' }}>
          {children}
        </View>
      )}
      {width > 0 && overlay}
    </View>
  );
}
