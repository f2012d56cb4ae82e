import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { AppText, Icon, Touchable } from '../common';
import { announceOnIos } from '../common/useAnnouncement';
import { useHaptics } from '../theme/haptics';
import { useAppTheme } from '../theme/useAppTheme';

function StepButton({ icon, ...touchableProps }) {
  const { colors } = useAppTheme();
  const { isDisabled } = touchableProps;
  const backgroundColor = isDisabled ? colors.surfaceVariant : colors.primaryContainer;

  return (
    <Touchable style={[styles.button, { backgroundColor }]} {...touchableProps}>
      <Icon name={icon} color={isDisabled ? 'outline' : 'primary'} />
    </Touchable>
  );
}

/** A whole number from `min` to `max`, with minus and plus buttons. It is not bound to a form. */
export function Stepper({ label, value, min, max, caption, color = 'primary', onChange }) {
  const { t } = useTranslation('forms');
  const haptics = useHaptics();

  function changeBy(step) {
    const nextValue = Math.min(max, Math.max(min, value + step));
    haptics.playSelection();
    onChange(nextValue);
    announceOnIos(String(nextValue));
  }

  return (
    <View style={styles.row}>
      <StepButton
        icon="minus"
        label={t('stepper.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => changeBy(-1)}
      />
      <View accessible aria-live="polite" style={styles.readout}>
        <AppText variant="display" color={color} isNumeric>
          {value}
        </AppText>
        {caption && <AppText color="textSecondary">{caption}</AppText>}
      </View>
      <StepButton
        icon="plus"
        label={t('stepper.increase', { label })}
        isDisabled={value >= max}
        onPress={() => changeBy(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
  readout: { alignItems: 'center', minWidth: 110 },
  button: {
    width: sizes.touchTarget,
    borderRadius: radii.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
