import { StyleSheet, View } from 'react-native';

import { TONES } from '../../constants/tones';
import { useColor } from '../theme/useAppTheme';
import { Icon } from './Icon';

/** Icon on a tinted rounded square, or a circle with `isRound`. `tone` is a key of `TONES`. */
export function IconContainer({ name, tone = 'primary', size = 40, isRound }) {
  const backgroundColor = useColor(TONES[tone].container);
  const borderRadius = size * (isRound ? 0.5 : 0.3);

  return (
    <View style={[styles.container, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={TONES[tone].color} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
