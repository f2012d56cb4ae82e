import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations, radii, shadows, sizes } from '../../constants/theme';
import { createHorizontalPan } from '../charts/adjustable';
import { useMeasuredWidth } from '../charts/useMeasuredWidth';
import { useAppTheme } from '../theme/useAppTheme';

export const SLIDER_AGES = { min: 50, max: 75 };

const AGE_SPAN = SLIDER_AGES.max - SLIDER_AGES.min;
const TICK_AGES = [55, 60, 65, 70];
const THUMB_RADIUS = sizes.sliderThumb / 2;
const RAIL_HEIGHT = 6;
const TICK_SIZE = 3;

/** Returns the distance in points from the first thumb position to that of `age`. */
function getOffset(age, travel) {
  'worklet';
  return clamp((age - SLIDER_AGES.min) / AGE_SPAN, 0, 1) * travel;
}

/**
 * Rail, thumb and gestures of `AgeSlider`. The thumb follows the finger on the UI thread, and
 * `onStep(age)` runs on the JavaScript thread each time the nearest whole year changes.
 */
export function AgeSliderTrack({ value, lowestAge, color, onStep, onStart, onEnd, testID }) {
  const { colors } = useAppTheme();
  const [width, handleLayout] = useMeasuredWidth();
  const [isSliding, setIsSliding] = useState(false);
  const thumbAge = useSharedValue(value);
  const reportedAge = useSharedValue(value);
  const travel = Math.max(width - sizes.sliderThumb, 1);

  useEffect(() => {
    if (isSliding) return;
    reportedAge.set(value);
    thumbAge.set(withTiming(value, { duration: durations.press }));
  }, [isSliding, reportedAge, thumbAge, value]);

  const gesture = useMemo(() => {
    const startSliding = () => {
      setIsSliding(true);
      onStart?.();
    };
    const endSliding = (age) => {
      setIsSliding(false);
      onEnd?.(age);
    };
    const getAgeAt = (x) => {
      'worklet';
      const age = SLIDER_AGES.min + ((x - THUMB_RADIUS) / travel) * AGE_SPAN;
      return clamp(age, lowestAge, SLIDER_AGES.max);
    };
    const reportAge = (age) => {
      'worklet';
      if (Math.round(age) === reportedAge.get()) return;
      reportedAge.set(Math.round(age));
      scheduleOnRN(onStep, Math.round(age));
    };

    const pan = createHorizontalPan()
      .withTestId(`${testID}-pan`)
      .onStart(() => {
        'worklet';
        scheduleOnRN(startSliding);
      })
      .onUpdate(({ x }) => {
        'worklet';
        thumbAge.set(getAgeAt(x));
        reportAge(getAgeAt(x));
      })
      .onEnd(() => {
        'worklet';
        scheduleOnRN(endSliding, reportedAge.get());
      });
    const tap = Gesture.Tap()
      .withTestId(`${testID}-tap`)
      .onStart(({ x }) => {
        'worklet';
        reportAge(getAgeAt(x));
        scheduleOnRN(endSliding, reportedAge.get());
      });
    return Gesture.Race(pan, tap);
  }, [lowestAge, onEnd, onStart, onStep, reportedAge, testID, thumbAge, travel]);

  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getOffset(thumbAge.get(), travel) }],
  }));
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getOffset(thumbAge.get(), travel) + THUMB_RADIUS - width }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View testID={testID} collapsable={false} onLayout={handleLayout} style={styles.track}>
        <View style={[styles.rail, { backgroundColor: colors.divider }]}>
          {width > 0 && (
            <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, fillStyle]} />
          )}
          {TICK_AGES.map((age) => (
            <View
              key={age}
              style={[
                styles.tick,
                {
                  left: getOffset(age, travel) + THUMB_RADIUS - TICK_SIZE / 2,
                  backgroundColor: age <= value ? colors.surface : colors.outline,
                },
              ]}
            />
          ))}
        </View>
        {width > 0 && (
          <Animated.View
            style={[
              styles.thumb,
              { backgroundColor: colors[color], borderColor: colors.onGradient },
              thumbStyle,
            ]}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  rail: {
    height: RAIL_HEIGHT,
    borderRadius: radii.full,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  fill: { height: RAIL_HEIGHT },
  tick: { position: 'absolute', width: TICK_SIZE, height: TICK_SIZE, borderRadius: radii.full },
  thumb: {
    position: 'absolute',
    width: sizes.sliderThumb,
    height: sizes.sliderThumb,
    borderRadius: THUMB_RADIUS,
    borderWidth: 5,
    ...shadows.control,
  },
});
