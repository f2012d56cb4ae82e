import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText, LineIcon } from '../common';

const ERROR_ICON = { name: 'alert-circle', color: 'signalRed' };

/** The line below a field: `error` if there is one, else `hint`. `hintIcon` has `Icon` props. */
export function FieldMessage({ error, hint, hintIcon, counter }) {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  if (!error && !hint && !counter) return null;
  const icon = error ? ERROR_ICON : hintIcon;

  return (
    <View style={styles.row}>
      {icon && <LineIcon variant="caption" size={16} {...icon} />}
      <AppText
        variant="caption"
        color={error ? 'signalRed' : 'textSecondary'}
        role={error ? 'alert' : undefined}
        style={styles.text}
      >
        {error ?? hint}
      </AppText>
      {counter && (
        <AppText variant="caption" color="textSecondary" isNumeric>
          {counter}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, marginTop: 6, paddingHorizontal: spacing.xs },
  text: { flex: 1 },
});
