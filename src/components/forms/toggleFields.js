import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { AppText, Icon, Touchable } from '../common';
import { FieldMessage } from './FieldMessage';
import { SwitchIndicator } from './SwitchIndicator';
import { useField } from './useField';

export function SwitchField({ name, label, hint }) {
  const { value, onChange } = useField(name);

  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={Boolean(value)}
      feedback="fade"
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="titleSmall">{label}</AppText>
        {hint && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )}
      </View>
      <SwitchIndicator isOn={Boolean(value)} />
    </Touchable>
  );
}

export function CheckboxField({ name, label, hint }) {
  const { value, onChange, error, viewRef } = useField(name);
  const uncheckedColor = error ? 'signalRed' : 'outline';

  return (
    <View ref={viewRef}>
      <Touchable
        role="checkbox"
        label={label}
        aria-checked={Boolean(value)}
        feedback="fade"
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <Icon
          name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={28}
          color={value ? 'primary' : uncheckedColor}
        />
        <AppText variant="bodyStrong" style={styles.text}>
          {label}
        </AppText>
      </Touchable>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1 },
});
