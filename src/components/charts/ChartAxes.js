import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../theme/useAppTheme';
import { ChartLabel, LABEL_HEIGHT } from './ChartLabel';
import { selectXLabels, X_LABEL_WIDTH } from './plot';

const X_LABEL_GAP = 6;

/**
 * Grid lines and axis labels of `plot`. `firstValue` and `lastValue` take priority over the ticks,
 * and `firstLabel` replaces the text of the former. `highlightedValue` is printed in bold.
 */
export const ChartAxes = memo(function ChartAxes({
  plot,
  firstValue,
  firstLabel,
  lastValue,
  highlightedValue,
}) {
  const { colors } = useAppTheme();
  const priorityValues = [highlightedValue, firstValue, lastValue].filter(Number.isFinite);

  return (
    <>
      {plot.yTicks.map(({ y, label }) => (
        <View key={label} style={[styles.gridRow, { top: y - LABEL_HEIGHT / 2 }]}>
          <ChartLabel>{label}</ChartLabel>
          <View style={{ height: 1, marginLeft: plot.left, backgroundColor: colors.divider }} />
        </View>
      ))}
      {selectXLabels(plot, priorityValues).map(({ value, x }) => (
        <ChartLabel
          key={value}
          align="center"
          color={value === highlightedValue ? 'text' : 'textSecondary'}
          isStrong={value === highlightedValue}
          position={{
            top: plot.bottom + X_LABEL_GAP,
            left: x - X_LABEL_WIDTH / 2,
            width: X_LABEL_WIDTH,
          }}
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
