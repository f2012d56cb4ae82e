import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../theme/useAppTheme';
import { ChartLabel, LABEL_HEIGHT } from './ChartLabel';
import { selectXLabels, X_LABEL_WIDTH } from './plot';

const X_LABEL_GAP = 6;

/**
 * Grid lines and axis labels of `plot`. `firstValue` is always a candidate x label, printed as
 * `firstLabel` when given. `highlightedValue` is printed in bold.
 */
export const ChartAxes = memo(function ChartAxes({
  plot,
  firstValue,
  firstLabel,
  highlightedValue,
}) {
  const { colors } = useAppTheme();
  const priorityValues = [highlightedValue, firstValue].filter(Number.isFinite);
  const getLabelPosition = (value) => ({
    top: plot.bottom + X_LABEL_GAP,
    left: Math.min(plot.getX(value) - X_LABEL_WIDTH / 2, plot.width - X_LABEL_WIDTH + X_LABEL_GAP),
    width: X_LABEL_WIDTH,
  });

  return (
    <>
      {plot.yTicks.map(({ y, label }) => (
        <View key={label} style={[styles.gridRow, { top: y - LABEL_HEIGHT / 2 }]}>
          <ChartLabel>{label}</ChartLabel>
          <View style={{ height: 1, marginLeft: plot.left, backgroundColor: colors.divider }} />
        </View>
      ))}
      {selectXLabels(plot, priorityValues).map((value) => (
        <ChartLabel
          key={value}
          align="center"
          color={value === highlightedValue ? 'text' : 'textSecondary'}
          isStrong={value === highlightedValue}
          position={getLabelPosition(value)}
        >
          {value === firstValue && firstLabel ? firstLabel : value}
        </ChartLabel>
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  gridRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: LABEL_HEIGHT,
    justifyContent: 'center',
  },
});
