import { memo, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '../../constants/theme';
import { useColor } from '../theme/useAppTheme';

const STROKE_MARGIN = 4;

/**
 * Covers the area of `plot` in the card's color and shrinks to the right on mount, which draws the
 * curve from left to right. Reanimated skips the animation under Reduce Motion.
 */
export const RevealCover = memo(function RevealCover({ plot }) {
  const backgroundColor = useColor('surface');
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: scale.get() }] }));
  const bounds = { left: plot.left - STROKE_MARGIN, height: plot.bottom + STROKE_MARGIN };

  useEffect(() => {
    scale.set(withTiming(0, { duration: durations.curve, easing: Easing.out(Easing.cubic) }));
  }, [scale]);

  return <Animated.View style={[styles.cover, bounds, { backgroundColor }, animatedStyle]} />;
});

const styles = StyleSheet.create({
  cover: { position: 'absolute', top: 0, right: 0, transformOrigin: 'right' },
});
