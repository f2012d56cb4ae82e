import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * `label` on the left and a formatted `value` on the right, which wraps below when both do not fit.
 * With `onPress` it shows an info icon and is one 44 pt button named "`label`, `value`".
 */
export function KeyValueRow({ label, value, valueColor = 'text', onPress }) {
  const { t } = useTranslation('common');
  const content = (
    <>
      <View style={styles.labelGroup}>
        <AppText color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        {onPress && <Icon name="information-outline" size={17} />}
      </View>
      <AppText variant="bodyStrong" color={valueColor} align="right" isNumeric style={styles.value}>
        {value}
      </AppText>
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }

  return (
    <Touchable
      label={`${label}, ${value}`}
      accessibilityHint={t('explainHint')}
      feedback="fade"
      onPress={onPress}
      style={[styles.row, styles.pressableRow]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
  },
  pressableRow: { paddingVertical: spacing.sm },
  labelGroup: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, flexShrink: 1 },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
});
