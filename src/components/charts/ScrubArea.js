import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createHorizontalPan, createStationaryTap } from './adjustable';

/** Transparent layer that reports the year of `plot` nearest to a tap or a horizontal drag. */
export const ScrubArea = memo(function ScrubArea({ plot: { getX, left, right }, onSelectYear }) {
  const selectYearAt = ({ x }) =>
    onSelectYear(Math.round(getX.invert(Math.max(left, Math.min(x, right)))));
  const gesture = Gesture.Race(
    createHorizontalPan().withTestId('chart-scrub').runOnJS(true).onUpdate(selectYearAt),
    createStationaryTap().runOnJS(true).onStart(selectYearAt),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});
