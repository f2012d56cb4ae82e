import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { durations, sizes } from '../../constants/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_TRANSITION = { transitionProperty: 'transform', transitionDuration: durations.press };
const RESTING_SCALE = { transform: [{ scale: 1 }] };
const PRESSED_SCALE = { transform: [{ scale: 0.97 }] };

function ScalingPressable({ style, ...props }) {
  const [isPressed, setIsPressed] = useState(false);

  return (
    <AnimatedPressable
      {...props}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, PRESS_TRANSITION, isPressed ? PRESSED_SCALE : RESTING_SCALE]}
    />
  );
}

function FadingPressable({ style, ...props }) {
  return <Pressable {...props} style={({ pressed }) => [style, pressed && styles.faded]} />;
}

/**
 * Pressable with press feedback and a 44 pt minimum size, which `hitSlop` replaces when set.
 * `label` is the accessible name. `feedback` is `scale` or `fade`; `fade` mounts no animated
 * component, so it suits rows and table cells. Other props go to `Pressable`.
 */
export function Touchable({
  role = 'button',
  label,
  feedback = 'scale',
  isDisabled = false,
  style,
  ...props
}) {
  const isMotionReduced = useReducedMotion();
  const Component = feedback === 'scale' && !isMotionReduced ? ScalingPressable : FadingPressable;

  return (
    <Component
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={[props.hitSlop === undefined && styles.target, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  faded: { opacity: 0.55 },
});
