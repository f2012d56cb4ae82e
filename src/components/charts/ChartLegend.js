import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, typography } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { useAppTheme } from '../theme/useAppTheme';

const DEFAULT_COLORS = {
  line: ['chartPrimary'],
  dashed: ['chartBaseline', 'chartBaseline', 'chartBaseline'],
};

/** Key of a series. `shape` is `line`, `dashed`, `square` or `dot`; `colors` are tokens. */
export function LegendSwatch({ shape, colors: tokens = DEFAULT_COLORS[shape] }) {
  const { colors } = useAppTheme();

  return (
    <View style={styles.swatch}>
      {tokens.map((token, index) => (
        <View key={index} style={[styles[shape], { backgroundColor: colors[token] }]} />
      ))}
    </View>
  );
}

function LegendItem({ label, shape, colors, value, onPress }) {
  const { t } = useTranslation('common');
  const content = (
    <>
      <LegendSwatch shape={shape} colors={colors} />
      <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {value && (
        <AppText variant="captionStrong" isNumeric>
          {value}
        </AppText>
      )}
    </>
  );
  if (!onPress) return <View style={styles.item}>{content}</View>;

  return (
    <Touchable
      label={`${label}, ${value}`}
      accessibilityHint={t('explainHint')}
      feedback="fade"
      onPress={onPress}
      style={[styles.item, styles.button]}
    >
      {content}
      <Icon name="information-outline" size={14} style={styles.infoIcon} />
    </Touchable>
  );
}

/**
 * Wrapping row of `{ label, shape, colors, value, onPress }` items. `value` is optional bold text,
 * and `onPress` opens its explanation.
 */
export function ChartLegend({ items, style }) {
  return (
    <View style={[styles.legend, style]}>
      {items.map((item) => (
        <LegendItem key={`${item.shape}:${item.label}`} {...item} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: 5, flexShrink: 1 },
  // The touch target extends beyond the row instead of raising it.
  button: { marginVertical: (typography.caption.lineHeight - sizes.touchTarget) / 2 },
  infoIcon: { marginLeft: -3 },
  label: { flexShrink: 1 },
  swatch: { flexDirection: 'row', gap: 2.5 },
  line: { width: 18, height: 3, borderRadius: radii.full },
  dashed: { width: 4.5, height: 2, borderRadius: radii.full },
  square: { width: 10, height: 10, borderRadius: 3 },
  dot: { width: 10, height: 10, borderRadius: radii.full },
});
