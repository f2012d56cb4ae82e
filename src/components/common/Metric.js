import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const METRIC_SIZES = {
  small: { labelVariant: 'caption', valueVariant: 'titleMedium', iconSize: 14 },
  medium: { labelVariant: 'body', valueVariant: 'titleLarge', iconSize: 17 },
  large: { labelVariant: 'body', valueVariant: 'display', iconSize: 17 },
};

/**
 * `label` above a formatted `value` and an optional `suffix`. With `onPress` it shows an info icon
 * and is one button named "`label`, `value`". `size` is `small`, `medium` or `large`.
 */
export function Metric({
  label,
  value,
  suffix,
  size = 'medium',
  color = 'text',
  isCentered,
  onPress,
  style,
}) {
  const { t } = useTranslation('common');
  const { labelVariant, valueVariant, iconSize } = METRIC_SIZES[size];
  const align = isCentered ? 'center' : undefined;
  const content = (
    <>
      <View style={[styles.labelRow, isCentered && styles.centered]}>
        <AppText variant={labelVariant} color="textSecondary" align={align} style={styles.label}>
          {label}
        </AppText>
        {onPress && <Icon name="information-outline" size={iconSize} />}
      </View>
      <View style={[styles.valueRow, isCentered && styles.centered]}>
        <AppText variant={valueVariant} color={color} align={align} isNumeric style={styles.value}>
          {value}
        </AppText>
        {Boolean(suffix) && (
          <AppText variant={labelVariant} color="textSecondary" style={styles.label}>
            {suffix}
          </AppText>
        )}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  }

  return (
    <Touchable
      label={[label, value, suffix].filter(Boolean).join(', ')}
      accessibilityHint={t('explainHint')}
      feedback="fade"
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  centered: { justifyContent: 'center' },
  label: { flexShrink: 1 },
  value: { flexShrink: 1, fontWeight: '700' },
});
