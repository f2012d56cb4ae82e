import { useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations, sizes } from '../../constants/theme';
import { createHorizontalPan, createStationaryTap } from '../charts/adjustable';

export const SLIDER_AGES = { min: 50, max: 75 };

const AGE_SPAN = SLIDER_AGES.max - SLIDER_AGES.min;
const THUMB_WIDTH = sizes.sliderThumb;

/** Returns the x of the thumb's center at `age`, on a track that is `width` points wide. */
export function getThumbCenter(age, width) {
  'worklet';
  const fraction = clamp((age - SLIDER_AGES.min) / AGE_SPAN, 0, 1);
  return THUMB_WIDTH / 2 + fraction * (width - THUMB_WIDTH);
}

/**
 * Returns the slider's `gesture` and the shared value `thumbAge`, which follows the finger on the UI
 * thread and `value` otherwise. The callbacks run on the JavaScript thread: `onStep(age)` when the
 * nearest whole year changes, and `onEnd(age)` after a drag or a tap.
 */
export function useSliderGesture({ value, minimumAge, width, onStep, onEnd, testID }) {
  const [isSliding, setIsSliding] = useState(false);
  const thumbAge = useSharedValue(value);
  const reportedAge = useSharedValue(value);

  useEffect(() => {
    if (isSliding) return;
    reportedAge.set(value);
    thumbAge.set(withTiming(value, { duration: durations.press }));
  }, [isSliding, reportedAge, thumbAge, value]);

  const gesture = useMemo(() => {
    const endSliding = (age) => {
      setIsSliding(false);
      onEnd?.(age);
    };
    const getAgeAt = (x) => {
      'worklet';
      const age = SLIDER_AGES.min + ((x - THUMB_WIDTH / 2) / (width - THUMB_WIDTH)) * AGE_SPAN;
      return clamp(age, Math.max(minimumAge, SLIDER_AGES.min), SLIDER_AGES.max);
    };
    const reportAge = (age) => {
      'worklet';
      if (Math.round(age) === reportedAge.get()) return;
      reportedAge.set(Math.round(age));
      scheduleOnRN(onStep, Math.round(age));
    };
    const isEnabled = minimumAge <= SLIDER_AGES.max;

    const pan = createHorizontalPan()
      .withTestId(`${testID}-pan`)
      .enabled(isEnabled)
      .onStart(() => {
        'worklet';
        scheduleOnRN(setIsSliding, true);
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
    const tap = createStationaryTap()
      .withTestId(`${testID}-tap`)
      .enabled(isEnabled)
      .onStart(({ x }) => {
        'worklet';
        reportAge(getAgeAt(x));
        scheduleOnRN(endSliding, reportedAge.get());
      });
    return Gesture.Race(pan, tap);
  }, [minimumAge, onEnd, onStep, reportedAge, testID, thumbAge, width]);

  return { gesture, thumbAge };
}
