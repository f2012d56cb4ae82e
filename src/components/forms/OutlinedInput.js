import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { radii, sizes, spacing } from '../../constants/theme';
import { Icon, Touchable } from '../common';
import { useAppTheme } from '../theme/useAppTheme';
import { FIELD_MAX_FONT_SCALE, FIELD_TEXT_STYLE, FieldFrame } from './FieldFrame';

const MULTILINE_HEIGHT = 120;

/**
 * A labeled text input that is not bound to a form. `action` is a trailing button:
 * `{ icon, label, onPress }`. Other props go to Paper's `TextInput`.
 */
export function OutlinedInput({
  label,
  hint,
  hintIcon,
  error,
  counter,
  action,
  onBlur,
  ...inputProps
}) {
  const { colors, isDark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame {...{ label, hint, hintIcon, error, counter, isFocused }}>
      <View>
        <TextInput
          mode="outlined"
          aria-label={label}
          accessibilityHint={error ?? hint}
          error={Boolean(error)}
          maxFontSizeMultiplier={FIELD_MAX_FONT_SCALE}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          outlineStyle={styles.outline}
          style={[
            FIELD_TEXT_STYLE,
            !inputProps.multiline && styles.singleLine,
            { backgroundColor: colors.surface },
          ]}
          contentStyle={[action && styles.withAction, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <Icon name={action.icon} size={22} />
          </Touchable>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radii.field },
  singleLine: { height: sizes.control },
  multiline: { minHeight: MULTILINE_HEIGHT, paddingTop: spacing.lg, paddingBottom: spacing.md },
  withAction: { paddingRight: sizes.control },
  action: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
