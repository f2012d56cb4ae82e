import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { useAppTheme } from '../theme/useAppTheme';
import { useMeasuredWidth } from './useMeasuredWidth';

export const LABEL_HEIGHT = 16;
export const TOOLTIP_HEIGHT = 26;

/** Text positioned inside a chart. It has a fixed size; the spoken summary holds the same data. */
export function ChartLabel({ color = 'textSecondary', isStrong, position, ...props }) {
  return (
    <AppText
      variant="labelSmall"
      color={color}
      isNumeric
      allowFontScaling={false}
      style={[styles.label, isStrong && styles.strong, position]}
      {...props}
    />
  );
}

/** Pill at the top of a chart, centered on `x` as far as `chartWidth` allows. */
export const ChartTooltip = memo(function ChartTooltip({ x, chartWidth, text }) {
  const { colors } = useAppTheme();
  const [width, handleLayout] = useMeasuredWidth();
  const translateX = Math.max(0, Math.min(x - width / 2, chartWidth - width));

  return (
    <View
      onLayout={handleLayout}
      style={[
        styles.tooltip,
        {
          backgroundColor: colors.inverseSurface,
          maxWidth: chartWidth,
          opacity: width > 0 ? 1 : 0,
          transform: [{ translateX }],
        },
      ]}
    >
      <AppText
        variant="captionStrong"
        color="onInverseSurface"
        isNumeric
        allowFontScaling={false}
        numberOfLines={1}
        ellipsizeMode="middle"
      >
        {text}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  label: { position: 'absolute' },
  strong: { fontWeight: '700' },
  tooltip: {
    position: 'absolute',
    top: 0,
    left: 0,
    height: TOOLTIP_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
  },
});
