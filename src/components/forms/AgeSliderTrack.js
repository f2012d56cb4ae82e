import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { radii, shadows, sizes, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { useAppTheme } from '../theme/useAppTheme';
import { getThumbCenter, SLIDER_AGES } from './useSliderGesture';

const TICK_AGES = [55, 60, 65, 70];
const THUMB_RADIUS = sizes.sliderThumb / 2;
const RAIL_HEIGHT = 6;
const TICK_SIZE = 3;

function renderTicks(width, backgroundColor) {
  return TICK_AGES.map((age) => (
    <View key={age} style={[styles.tick, { left: getThumbCenter(age, width), backgroundColor }]} />
  ));
}

function renderEndLabel(age) {
  return (
    <AppText variant="caption" color="textSecondary" isNumeric>
      {age}
    </AppText>
  );
}

/** The drawing of `AgeSlider`. It follows the shared value `thumbAge`, so a drag never renders it. */
export const AgeSliderTrack = memo(function AgeSliderTrack({
  gesture,
  thumbAge,
  width,
  color,
  onLayout,
  testID,
}) {
  const { colors } = useAppTheme();
  const fillColor = { backgroundColor: colors[color] };
  // Transforms need no layout pass. The fill slides, and its ticks slide back by the same distance.
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getThumbCenter(thumbAge.get(), width) - width }],
  }));
  const fillTicksStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: width - getThumbCenter(thumbAge.get(), width) }],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getThumbCenter(thumbAge.get(), width) - THUMB_RADIUS }],
  }));

  return (
    <View style={styles.row}>
      {renderEndLabel(SLIDER_AGES.min)}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          testID={testID}
          collapsable={false}
          onLayout={onLayout}
          style={[styles.track, width === 0 && styles.unmeasured]}
        >
          <View style={[styles.rail, { backgroundColor: colors.divider }]}>
            {renderTicks(width, colors.outline)}
            <Animated.View style={[styles.rail, fillColor, fillStyle]}>
              <Animated.View style={[styles.rail, fillTicksStyle]}>
                {renderTicks(width, colors.surface)}
              </Animated.View>
            </Animated.View>
          </View>
          <Animated.View
            style={[styles.thumb, fillColor, { borderColor: colors.onGradient }, thumbStyle]}
          />
        </View>
      </GestureDetector>
      {renderEndLabel(SLIDER_AGES.max)}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  unmeasured: { opacity: 0 },
  rail: {
    height: RAIL_HEIGHT,
    borderRadius: radii.full,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  tick: {
    position: 'absolute',
    width: TICK_SIZE,
    height: TICK_SIZE,
    marginLeft: -TICK_SIZE / 2,
    borderRadius: radii.full,
  },
  thumb: {
    ...shadows.control,
    position: 'absolute',
    width: sizes.sliderThumb,
    height: sizes.sliderThumb,
    borderRadius: THUMB_RADIUS,
    borderWidth: 5,
  },
});
