import { Gesture } from 'react-native-gesture-handler';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACTION_STEPS = { increment: 1, decrement: -1 };
const ACTIVATION_DISTANCE = 5;
const FAILURE_DISTANCE = 12;

/** Creates a pan gesture that fails on vertical movement, so a parent ScrollView still scrolls. */
export function createHorizontalPan() {
  return Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-FAILURE_DISTANCE, FAILURE_DISTANCE]);
}

/** Creates a tap gesture that fails on movement. Without a limit, a quick swipe counts as a tap. */
export function createStationaryTap() {
  return Gesture.Tap().maxDistance(FAILURE_DISTANCE);
}

/** Returns View props that let a screen reader step `value` by 1 from `minimum` to `maximum`. */
export function getAdjustableProps({ label, value, valueText, minimum, maximum, onChange }) {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': minimum,
    'aria-valuemax': maximum,
    'aria-valuenow': value,
    'aria-valuetext': valueText,
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => {
      const nextValue = value + ACTION_STEPS[nativeEvent.actionName];
      if (nextValue >= minimum && nextValue <= maximum) onChange(nextValue);
    },
  };
}
