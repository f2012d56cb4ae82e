import { StyleSheet, View } from 'react-native';

import { SIGNAL_ICONS } from '../../constants/icons';
import { radii, sizes } from '../../constants/theme';
import { TONES } from '../../constants/tones';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { useAppTheme } from '../theme/useAppTheme';
import { useNarrowLayout } from '../theme/useNarrowLayout';

const GAP_PADDING = 1.5;
const RING_WIDTH = 2;

/** Gray square for a cell that has no result yet. */
export function PendingCell() {
  const { colors } = useAppTheme();

  return (
    <View style={styles.cell}>
      <View style={[styles.face, { backgroundColor: colors.surfaceVariant }]} />
    </View>
  );
}

/** One square of `RetirementAgeGrid`. The touch target includes the gap around the square. */
export function RetirementAgeCell({ signal, text, label, isSelected, onPress }) {
  const { colors } = useAppTheme();
  const isNarrow = useNarrowLayout();
  const tone = TONES[signal];
  const contentColor = isSelected ? 'onPerson' : tone.color;

  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      feedback="fade"
      hitSlop={0}
      onPress={onPress}
      style={[styles.cell, isSelected && styles.selectedCell]}
    >
      {isSelected && <View style={[styles.ring, { borderColor: colors.text }]} />}
      <View
        style={[styles.face, { backgroundColor: colors[isSelected ? tone.color : tone.container] }]}
      >
        <Icon name={SIGNAL_ICONS[signal]} size={14} color={contentColor} />
        <AppText
          variant="labelSmall"
          color={contentColor}
          allowFontScaling={false}
          style={[styles.text, isNarrow && styles.narrowText]}
        >
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, height: sizes.touchTarget + 2 * GAP_PADDING, padding: GAP_PADDING },
  selectedCell: { zIndex: 1 },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1, borderRadius: 10 },
  ring: {
    position: 'absolute',
    inset: -RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderRadius: radii.button,
  },
  text: { fontWeight: '600', letterSpacing: -0.4 },
  narrowText: { fontSize: 11, letterSpacing: -0.5 },
});
