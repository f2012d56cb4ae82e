import { useReducedMotion } from 'react-native-reanimated';

const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const REDUCED_MOTION_OPTIONS = { ...STACK_OPTIONS, animation: 'fade' };

export function useStackOptions() {
  return useReducedMotion() ? REDUCED_MOTION_OPTIONS : STACK_OPTIONS;
}
