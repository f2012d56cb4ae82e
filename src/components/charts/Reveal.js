import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '../../constants/theme';

/** Uncovers `children` from left to right on mount. Reanimated skips this under Reduce Motion. */
export function Reveal({ width, height, children }) {
  const progress = useSharedValue(0);
  const clipStyle = useAnimatedStyle(() => ({ width: progress.get() * width }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: durations.curve, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  return (
    <Animated.View style={[styles.clip, clipStyle]}>
      <View style={{ width, height }}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
