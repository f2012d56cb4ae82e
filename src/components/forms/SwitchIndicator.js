import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { durations, radii, shadows } from '../../constants/theme';
import { useAppTheme } from '../theme/useAppTheme';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

/** The drawing of a switch, for a row that has the role `switch` and handles the press. */
export function SwitchIndicator({ isOn }) {
  const { colors } = useAppTheme();
  const transitionDuration = useReducedMotion() ? 0 : durations.fade;

  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.outline }]}>
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: isOn ? colors.onPrimary : colors.onGradient,
            transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
            transitionProperty: 'transform',
            transitionDuration,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
  },
  thumb: { ...shadows.control, width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.full },
});
